from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, StringConstraints

from roomcue.schemas import OMITTED, ApiModel, Name, PatchModel, ResponseModel
from roomcue.signals.models import TargetKind

Colour = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^#[0-9A-Fa-f]{6}$")
]
Urgency = Annotated[int, Field(strict=True, ge=1, le=4, description="4 is the highest.")]


class _DefaultTarget(ApiModel):
    default_target_kind: TargetKind | None = None
    default_target_member_id: UUID | None = None
    default_target_group_id: UUID | None = None


class SignalTypeCreate(_DefaultTarget):
    label: Name
    colour: Colour
    urgency: Urgency


class SignalTypeUpdate(_DefaultTarget, PatchModel):
    label: Name = OMITTED
    colour: Colour = OMITTED
    urgency: Urgency = OMITTED
    archived: StrictBool = OMITTED


class SignalTypeResponse(ResponseModel):
    id: UUID
    office_id: UUID
    label: str
    colour: str
    urgency: int
    built_in: bool
    default_target_kind: TargetKind | None
    default_target_member_id: UUID | None
    default_target_group_id: UUID | None
    archived: bool
