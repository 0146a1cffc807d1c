from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, SmallInteger, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from roomcue.offices.models import CatalogItem

TargetKind = Literal["person", "group", "next"]


class SignalType(CatalogItem):
    __tablename__ = "signal_types"
    __table_args__ = (
        UniqueConstraint("office_id", "name_key"),
        CheckConstraint("urgency BETWEEN 1 AND 4", name="urgency"),
    )

    label: Mapped[str]
    colour: Mapped[str]
    urgency: Mapped[int] = mapped_column(SmallInteger)
    built_in: Mapped[bool] = mapped_column(default=False)
    default_target_kind: Mapped[TargetKind | None] = mapped_column(Text)
    default_target_member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    default_target_group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("groups.id"), index=True
    )
