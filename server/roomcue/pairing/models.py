from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from roomcue.auth.models import SingleUseCode
from roomcue.offices.models import OfficeEntity


class PairingCode(SingleUseCode, OfficeEntity):
    """A code that signs a device in as `member_id` without email. Cancelling deletes the row."""

    __tablename__ = "pairing_codes"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    # Null if the operator issued the code.
    issuer_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    code_hash: Mapped[str] = mapped_column(unique=True)
