"""Finished requests for the sample office's wait-time report."""

import random
from datetime import datetime, timedelta
from uuid import uuid4

from dev.seed.actions import SampleOffice
from dev.seed.office import GROUPS, LOCATION_HINTS
from roomcue.clock import get_day_start, get_local_date
from roomcue.offices.transaction import OfficeTransaction
from roomcue.requests.models import RequestEvent, SignalRequest
from roomcue.signals.models import DEFAULT_LATE_AFTER_MINUTES

DAY_COUNT = 30
REQUESTS_PER_DAY = 60
# Label: urgency, relative frequency and typical wait in seconds.
SIGNAL_PROFILES = {
    "Ready for check": (2, 40, 150),
    "Patient seated": (1, 30, 100),
    "X-rays ready": (2, 9, 120),
    "Room turnover": (1, 8, 80),
    "Numbing": (2, 6, 110),
    "Step out first": (3, 5, 55),
    "Urgent": (4, 2, 14),
}
# Hour of the office's day: its load relative to the average.
HOURLY_LOAD = {8: 0.6, 9: 0.9, 10: 1.3, 11: 1.8, 12: 0.5, 13: 0.8, 14: 1.2, 15: 1.4, 16: 0.8}


async def add_history(transaction: OfficeTransaction, office: SampleOffice, time_zone: str) -> None:
    generator = random.Random(1)
    today = get_local_date(transaction.now, time_zone)
    day_starts = [
        get_day_start(today - timedelta(days=index), time_zone) for index in range(DAY_COUNT)
    ]
    requests = [
        _build_finished_request(transaction, office, day_start, generator)
        for day_start in day_starts
        for _ in range(REQUESTS_PER_DAY)
    ]
    past_requests = [item for item in requests if item.done_at and item.done_at < transaction.now]
    transaction.session.add_all(past_requests)
    await transaction.session.flush()
    transaction.session.add_all(
        RequestEvent(request_id=request.id, kind=kind, member_id=member_id, at=at)
        for request in past_requests
        for kind, member_id, at in [
            ("created", request.sender_id, request.created_at),
            ("ack", request.assignee_id, request.acknowledged_at),
            ("done", request.assignee_id, request.done_at),
        ]
    )


def _build_finished_request(
    transaction: OfficeTransaction,
    office: SampleOffice,
    day_start: datetime,
    generator: random.Random,
) -> SignalRequest:
    frequencies = [frequency for _, frequency, _ in SIGNAL_PROFILES.values()]
    [label] = generator.choices(list(SIGNAL_PROFILES), frequencies)
    [hour] = generator.choices(list(HOURLY_LOAD), list(HOURLY_LOAD.values()))
    urgency, _, typical_seconds = SIGNAL_PROFILES[label]
    wait_seconds = typical_seconds * HOURLY_LOAD[hour] * generator.lognormvariate(0, 0.7)
    created_at = day_start + timedelta(hours=hour + generator.random())
    answered_at = created_at + timedelta(seconds=wait_seconds)
    done_at = answered_at + timedelta(minutes=generator.uniform(1, 6))
    doctor_id = office.ids_by_name[generator.choice(GROUPS["Doctors"])]
    assistant_id = office.ids_by_name[generator.choice(GROUPS["Assistants"])]
    is_for_assistant = label == "Room turnover"
    recipient_id = assistant_id if is_for_assistant else doctor_id
    return SignalRequest(
        office_id=transaction.office_id,
        client_id=uuid4(),
        version=transaction.version,
        signal_type_id=office.ids_by_name[label],
        room_id=office.room_ids[generator.choice(list(LOCATION_HINTS))],
        urgency=urgency,
        sender_id=doctor_id if is_for_assistant else assistant_id,
        target_kind="person",
        target_member_id=recipient_id,
        recipient_ids=[recipient_id],
        receipts={recipient_id: "attended"},
        offered_member_ids=[],
        status="done",
        assignee_id=recipient_id,
        first_answered_by_id=recipient_id,
        transition_client_ids=[],
        sent_at=created_at,
        created_at=created_at,
        late_at=created_at + timedelta(minutes=DEFAULT_LATE_AFTER_MINUTES),
        last_event_at=done_at,
        delivered_at=created_at,
        first_answered_at=answered_at,
        acknowledged_at=answered_at,
        done_at=done_at,
        ended_at=done_at,
    )
