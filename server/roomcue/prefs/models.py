from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from roomcue.offices.models import OfficeEntity

DeviceKind = Literal["phone", "watch", "desktop", "web"]
Vibration = Literal["off", "short", "long", "pulse"]
Tone = Literal["chime", "bell", "marimba", "ping"]


class DevicePrefs(OfficeEntity):
    __tablename__ = "device_prefs"
    __table_args__ = (UniqueConstraint("member_id", "device_id"),)

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    device_id: Mapped[str]
    device_kind: Mapped[DeviceKind] = mapped_column(Text)
    notify: Mapped[bool]
    vibration: Mapped[Vibration] = mapped_column(Text)
    tone: Mapped[Tone] = mapped_column(Text)
    sound: Mapped[bool]
    reduced_motion: Mapped[bool]
    push_token: Mapped[str | None]
    updated_at: Mapped[datetime]
