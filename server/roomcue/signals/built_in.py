"""The signal types that every office has."""

from typing import NamedTuple
from uuid import UUID

from roomcue.names import build_name_key
from roomcue.signals.models import (
    DEFAULT_LATE_AFTER_MINUTES,
    BuiltInKey,
    SignalIcon,
    SignalType,
    TargetKind,
)


class BuiltInSignal(NamedTuple):
    built_in_key: BuiltInKey
    label: str
    icon: SignalIcon
    colour: str
    urgency: int
    default_target_kind: TargetKind | None = None


# In display order.
BUILT_IN_SIGNALS = (
    BuiltInSignal("ready_for_check", "Ready for check", "search", "#00796B", 2, "next"),
    BuiltInSignal("patient_seated", "Patient seated", "person", "#1565C0", 1),
    BuiltInSignal("step_out_first", "Step out first", "exit", "#B45309", 3),
    BuiltInSignal("urgent", "Urgent", "alert-circle", "#C62828", 4),
)


def build_built_in_signals(office_id: UUID) -> list[SignalType]:
    return [
        SignalType(
            **signal._asdict(),
            office_id=office_id,
            name_key=build_name_key(signal.label),
            late_after_minutes=DEFAULT_LATE_AFTER_MINUTES,
            alert_delay_minutes=0,
        )
        for signal in BUILT_IN_SIGNALS
    ]
