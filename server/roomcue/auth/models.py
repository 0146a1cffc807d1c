from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from roomcue.database import Entity
from roomcue.offices.models import OfficeEntity


class AuthSession(OfficeEntity):
    """One signed-in device. Revoking the session deletes the row."""

    __tablename__ = "auth_sessions"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    # The admin who paired the device. Null after an emailed code or the operator's pairing code.
    paired_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    device_id: Mapped[str | None]
    # Identifies the SECRET_KEY that signed the token. Null in a row that version 1.0.0 stored,
    # until `expire_sessions` fills it in.
    key_fingerprint: Mapped[str | None]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SingleUseCode(Entity):
    """A code that is exchanged for one session."""

    __abstract__ = True

    created_at: Mapped[datetime] = mapped_column(index=True)
    used_at: Mapped[datetime | None]
    # Both are set with `used_at`. A repeated call with this `client_id` gets the same session.
    client_id: Mapped[UUID | None]
    session_id: Mapped[UUID | None]


class OneTimeCode(SingleUseCode):
    """An emailed code that signs `email` in to one office."""

    __tablename__ = "one_time_codes"

    # Null if `email` belongs to no member. Such a code is never sent and only counts towards the
    # limits, so that they do not show which addresses have an account.
    office_id: Mapped[UUID | None] = mapped_column(ForeignKey("offices.id"))
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    # Shared by the codes of one email message.
    batch_id: Mapped[UUID]
    # Both are set if the code completes an activation.
    invite_token_hash: Mapped[str | None]
    display_name: Mapped[str | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_cancelled: Mapped[bool] = mapped_column(default=False)
