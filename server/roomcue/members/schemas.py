from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, PlainValidator, StrictBool

from roomcue.members.models import Role
from roomcue.schemas import OMITTED, Email, Name, PatchModel, ResponseModel
from roomcue.taps import QueuedSeconds


def _parse_date_or_time(value: object) -> datetime | date:
    if not isinstance(value, str) or not value.isascii():
        raise ValueError("expected an ISO 8601 date or time")
    is_date = len(value) == len("YYYY-MM-DD")
    parsed = date.fromisoformat(value) if is_date else datetime.fromisoformat(value)
    if isinstance(parsed, datetime) and parsed.tzinfo is None:
        raise ValueError("a time requires a UTC offset")
    if not 1970 <= parsed.year <= 2999:
        raise ValueError("the year must be between 1970 and 2999")
    return parsed


DateOrTime = Annotated[
    object, PlainValidator(_parse_date_or_time, json_schema_input_type=datetime | date)
]


class _MemberUpdateBase(PatchModel):
    display_name: Name = OMITTED
    off_duty_until: DateOrTime | None = Field(
        default=None, description="A date means the start of that day in the office's time zone."
    )


class OwnMemberUpdate(_MemberUpdateBase):
    available: StrictBool = OMITTED
    busy_until: AwareDatetime | None = Field(
        default=None, description="Beside `available: false`: the end of Busy, within 12 hours."
    )
    queued_seconds: QueuedSeconds = None
    client_id: UUID | None = Field(default=None, description="A repeated one changes no status.")


class MemberUpdate(_MemberUpdateBase):
    email: Email = Field(default=OMITTED, description="Cannot be changed for another admin.")
    role: Role = OMITTED
    is_provider: StrictBool = Field(default=OMITTED, description="Applies to the admin role only.")
    active: StrictBool = OMITTED


class MemberResponse(ResponseModel):
    id: UUID
    office_id: UUID
    display_name: str
    colour_index: int | None = Field(
        description="Selects a person's avatar colour. It is unique in the office, and constant."
    )
    email: str | None
    role: Role
    is_provider: bool
    available: bool
    active: bool
    busy_until: datetime | None
    off_duty_until: datetime | None
    last_active_at: datetime
    room_id: UUID | None
    is_signed_in: bool
    is_connected: bool
    version: int
