from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from roomcue.database import Base


class PresenceLease(Base):
    """The time until which a member counts as connected.

    It is not a column of `members`, so that a process can renew it without the office's lock.
    """

    __tablename__ = "presence_leases"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    expires_at: Mapped[datetime]
