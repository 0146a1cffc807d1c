"""Dates and orders actions by their tap, which an outbox can deliver much later."""

from datetime import datetime, timedelta
from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import Field

# Keeps a tap's time within the range of `datetime`.
_MAX_QUEUED_SECONDS = timedelta(days=365).total_seconds()
# The app's HTTP timeout, and therefore the most by which a call's transit overstates `Tap.at`.
MAX_TRANSIT_TIME = timedelta(seconds=10)

QueuedSeconds = Annotated[
    float | None,
    Field(
        ge=0,
        strict=True,
        allow_inf_nan=False,
        description="How long the action waited in the outbox. It is dated from its tap.",
    ),
]


class Tap(NamedTuple):
    at: datetime
    session_id: UUID | None

    def is_before(self, applied_tap: "Tap", now: datetime) -> bool:
        """Return True if this tap certainly precedes one that the server has already applied."""
        if applied_tap.at > now:
            # The server's clock has been set back, so the two times cannot be compared.
            return False
        # A device sends its taps in order, but the transit time of the first call can make the
        # second tap appear to be the earlier one.
        is_same_device = self.session_id == applied_tap.session_id
        tolerance = MAX_TRANSIT_TIME if is_same_device else timedelta()
        return self.at + tolerance < applied_tap.at


def build_tap(session_id: UUID, now: datetime, queued_seconds: float | None) -> Tap:
    return Tap(now - timedelta(seconds=min(queued_seconds or 0, _MAX_QUEUED_SECONDS)), session_id)
