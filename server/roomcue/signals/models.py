from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, SmallInteger, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from roomcue.offices.models import CatalogItem

TargetKind = Literal["person", "group", "next"]
BuiltInKey = Literal["ready_for_check", "patient_seated", "step_out_first", "urgent"]
# Names from the Ionicons set.
SignalIcon = Literal[
    "notifications",
    "search",
    "person",
    "exit",
    "alert-circle",
    "chatbubbles",
    "pulse",
    "thermometer",
    "water",
    "flask",
    "bandage",
    "medkit",
    "eye",
    "scan",
    "camera",
    "paw",
    "sparkles",
    "card",
]

DEFAULT_LATE_AFTER_MINUTES = 10
MAX_ALERT_DELAY_MINUTES = 120


class SignalType(CatalogItem):
    __tablename__ = "signal_types"
    __table_args__ = (
        UniqueConstraint("office_id", "name_key"),
        CheckConstraint("urgency BETWEEN 1 AND 4", name="urgency"),
        CheckConstraint("late_after_minutes BETWEEN 1 AND 240", name="late_after_minutes"),
        CheckConstraint("alert_delay_minutes BETWEEN 0 AND 120", name="alert_delay_minutes"),
    )

    label: Mapped[str]
    colour: Mapped[str]
    urgency: Mapped[int] = mapped_column(SmallInteger)
    icon: Mapped[SignalIcon] = mapped_column(Text)
    late_after_minutes: Mapped[int] = mapped_column(SmallInteger)
    alert_delay_minutes: Mapped[int] = mapped_column(SmallInteger)
    # None for a custom signal type.
    built_in_key: Mapped[BuiltInKey | None] = mapped_column(Text)
    default_target_kind: Mapped[TargetKind | None] = mapped_column(Text)
    default_target_member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    default_target_group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("groups.id"), index=True
    )

    @property
    def built_in(self) -> bool:
        return self.built_in_key is not None
