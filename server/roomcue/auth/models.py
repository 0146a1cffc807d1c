from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from roomcue.offices.models import OfficeEntity


class AuthSession(OfficeEntity):
    """One signed-in device. Revoking the session deletes the row."""

    __tablename__ = "auth_sessions"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class OneTimeCode(OfficeEntity):
    """An emailed code that signs `email` in to one office."""

    __tablename__ = "one_time_codes"

    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    # Shared by the codes of one email message.
    batch_id: Mapped[UUID]
    # Both are set if the code completes an activation.
    invite_token_hash: Mapped[str | None]
    display_name: Mapped[str | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(index=True)
    used_at: Mapped[datetime | None]
