"""The signal types that every office has."""

from typing import NamedTuple
from uuid import UUID

from roomcue.names import build_name_key
from roomcue.signals.models import SignalType, TargetKind


class BuiltInSignal(NamedTuple):
    label: str
    colour: str
    urgency: int
    default_target_kind: TargetKind | None = None


# In display order.
BUILT_IN_SIGNALS = (
    BuiltInSignal("Ready for check", "#00796B", 2, default_target_kind="next"),
    BuiltInSignal("Patient seated", "#1565C0", 1),
    BuiltInSignal("Step out first", "#B45309", 3),
    BuiltInSignal("Urgent", "#C62828", 4),
)


def build_built_in_signals(office_id: UUID) -> list[SignalType]:
    return [
        SignalType(
            **signal._asdict(),
            office_id=office_id,
            name_key=build_name_key(signal.label),
            built_in=True,
        )
        for signal in BUILT_IN_SIGNALS
    ]
