from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator

from roomcue.groups.schemas import GroupResponse
from roomcue.members.schemas import MemberResponse
from roomcue.offices.models import Plan
from roomcue.rooms.schemas import RoomResponse
from roomcue.schemas import OMITTED, ApiModel, Name, PatchModel, ResponseModel
from roomcue.signals.schemas import SignalTypeResponse


@cache
def _index_time_zones() -> dict[str, str]:
    # PostgreSQL reads a bare name such as CET as a fixed offset, without daylight saving.
    return {name.lower(): name for name in available_timezones() if "/" in name or name == "UTC"}


def _normalize_time_zone(value: str) -> str:
    time_zone = _index_time_zones().get(value.strip().replace(" ", "_").lower())
    if time_zone is None:
        raise ValueError(f"{value!r} is not an IANA time zone such as America/Chicago")
    return time_zone


TimeZone = Annotated[str, AfterValidator(_normalize_time_zone)]


class OfficeCreate(ApiModel):
    name: Name
    plan: Plan
    time_zone: TimeZone


class OfficeUpdate(PatchModel):
    name: Name = OMITTED
    plan: Plan = OMITTED
    time_zone: TimeZone = OMITTED
    active: bool = OMITTED


class OfficeResponse(ResponseModel):
    id: UUID
    name: str
    plan: Plan
    max_custom_signals: int
    watch_enabled: bool
    time_zone: str
    created_at: datetime


class DirectoryResponse(ResponseModel):
    version: int
    office: OfficeResponse
    members: list[MemberResponse]
    rooms: list[RoomResponse]
    groups: list[GroupResponse]
    signals: list[SignalTypeResponse]
