from uuid import UUID

from pydantic import StrictBool

from roomcue.schemas import OMITTED, ApiModel, LocationHint, Name, PatchModel, ResponseModel


class RoomCreate(ApiModel):
    name: Name
    location_hint: LocationHint = None
    allows_answers: StrictBool = False


class RoomUpdate(PatchModel):
    name: Name = OMITTED
    location_hint: LocationHint = None
    allows_answers: StrictBool = OMITTED
    archived: StrictBool = OMITTED


class RoomResponse(ResponseModel):
    id: UUID
    office_id: UUID
    name: str
    location_hint: str | None
    allows_answers: bool
    archived: bool
