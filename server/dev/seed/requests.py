"""The sample office's open requests, sent and answered through the real services."""

from typing import NamedTuple
from uuid import UUID, uuid4

from dev.accounts import sign_in_member
from dev.seed.office import GROUPS
from roomcue.auth.caller import Caller
from roomcue.auth.tokens import decode_session_token
from roomcue.context import AppContext
from roomcue.dependencies import begin_write
from roomcue.offices.transaction import begin_office_transaction
from roomcue.requests.schemas import RequestCreate, TransitionCreate
from roomcue.requests.sending import create_request
from roomcue.requests.service import apply_transition


class SampleRequest(NamedTuple):
    signal: str
    room: str
    sender: str
    # A member's name, a group's name, or None for next available.
    target: str | None
    age_seconds: int
    assignee: str | None = None
    note: str | None = None


OPEN_REQUESTS = [
    SampleRequest("Patient seated", "Room 2", "Front desk", "Doctors", 125, assignee="Dr. Haddad"),
    SampleRequest("Step out first", "Room 3", "Jordan", "Dr. Okafor", 72, assignee="Dr. Okafor"),
    SampleRequest(
        "Ready for check",
        "Hygiene 1",
        "Jordan",
        None,
        378,
        note="Polish finished, one question for you",
    ),
    SampleRequest("Urgent", "Room 4", "Maya", "Dr. Okafor", 42),
    SampleRequest("Room turnover", "Room 1", "Dr. Lindqvist", "Assistants", 20),
]


async def send_sample_request(
    context: AppContext, office_id: UUID, ids_by_name: dict[str, UUID], sample: SampleRequest
) -> None:
    target_id = ids_by_name[sample.target] if sample.target else None
    body = RequestCreate(
        client_id=uuid4(),
        signal_type_id=ids_by_name[sample.signal],
        room_id=ids_by_name[sample.room],
        note=sample.note,
        target_kind="group" if sample.target in GROUPS else "person" if target_id else "next",
        target_member_id=target_id,
        target_group_id=target_id,
        queued_seconds=sample.age_seconds,
    )
    session = await sign_in_member(context, office_id, ids_by_name[sample.sender])
    claims = decode_session_token(session.session_token, context.token_key)
    async with begin_write(context, claims) as write:
        request, _ = await create_request(write.transaction, write.caller, body)
    if sample.assignee is not None:
        assignee = Caller(uuid4(), ids_by_name[sample.assignee], office_id, False, True, None)
        transition = TransitionCreate(client_id=uuid4(), action="ack")
        async with begin_office_transaction(context, office_id) as transaction:
            await apply_transition(transaction, assignee, request.id, transition)
