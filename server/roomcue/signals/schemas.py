from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, StrictBool, StringConstraints

from roomcue.schemas import OMITTED, ApiModel, Name, PatchModel, ResponseModel
from roomcue.signals.models import (
    DEFAULT_LATE_AFTER_MINUTES,
    MAX_ALERT_DELAY_MINUTES,
    BuiltInKey,
    SignalIcon,
    TargetKind,
)


def _build_range_validator(minimum: int, maximum: int) -> BeforeValidator:
    """Pydantic's own message names only the limit that was exceeded; this one names both."""

    def check_range(value: object) -> object:
        if isinstance(value, int) and not minimum <= value <= maximum:
            raise ValueError(f"expected an integer from {minimum} to {maximum}")
        return value

    return BeforeValidator(check_range)


Colour = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^#[0-9A-Fa-f]{6}$")
]
Urgency = Annotated[
    int,
    Field(strict=True, ge=1, le=4, description="4 is the highest."),
    _build_range_validator(1, 4),
]
LateAfterMinutes = Annotated[
    int,
    Field(strict=True, ge=1, le=240, description="The wait after which a request is late."),
    _build_range_validator(1, 240),
]
AlertDelayMinutes = Annotated[
    int,
    Field(
        strict=True,
        ge=0,
        le=MAX_ALERT_DELAY_MINUTES,
        description="The time from a send until it enters the queue.",
    ),
    _build_range_validator(0, MAX_ALERT_DELAY_MINUTES),
]


class _DefaultTarget(ApiModel):
    default_target_kind: TargetKind | None = None
    default_target_member_id: UUID | None = None
    default_target_group_id: UUID | None = None


class SignalTypeCreate(_DefaultTarget):
    label: Name
    colour: Colour
    urgency: Urgency
    icon: SignalIcon = "notifications"
    late_after_minutes: LateAfterMinutes = DEFAULT_LATE_AFTER_MINUTES
    alert_delay_minutes: AlertDelayMinutes = 0


class SignalTypeUpdate(_DefaultTarget, PatchModel):
    label: Name = OMITTED
    colour: Colour = OMITTED
    urgency: Urgency = OMITTED
    icon: SignalIcon = OMITTED
    late_after_minutes: LateAfterMinutes = OMITTED
    alert_delay_minutes: AlertDelayMinutes = OMITTED
    archived: StrictBool = OMITTED


class SignalTypeResponse(ResponseModel):
    id: UUID
    office_id: UUID
    label: str
    colour: str
    urgency: int
    icon: SignalIcon
    late_after_minutes: int
    alert_delay_minutes: int
    built_in: bool
    built_in_key: BuiltInKey | None
    default_target_kind: TargetKind | None
    default_target_member_id: UUID | None
    default_target_group_id: UUID | None
    archived: bool
