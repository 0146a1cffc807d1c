"""Loads the input of the request rules, and saves their output."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select, update

from roomcue.groups.models import GroupMember
from roomcue.members.models import Member
from roomcue.offices.transaction import OfficeTransaction
from roomcue.push.gateway import RequestPush
from roomcue.requests.change import EventDraft, RequestChange
from roomcue.requests.models import IS_OPEN, RequestEvent, SignalRequest, Target
from roomcue.requests.roster import Roster, RosterMember
from roomcue.requests.schemas import RequestResponse

_ASSIGNEE_IDS = select(SignalRequest.assignee_id).where(
    SignalRequest.office_id == bindparam("office_id"),
    IS_OPEN,
    SignalRequest.assignee_id.is_not(None),
)
_GROUP_IDS = select(GroupMember.group_id).where(
    GroupMember.group_id == any_(bindparam("group_ids")), GroupMember.member_id == Member.id
)
_SELECT_ROSTER = select(
    Member.id,
    Member.role,
    Member.is_provider,
    Member.available,
    Member.is_signed_in,
    Member.is_connected,
    Member.off_duty_until,
    Member.last_active_at,
    Member.id.in_(_ASSIGNEE_IDS).label("is_assignee"),
    func.array(_GROUP_IDS.scalar_subquery()).label("group_ids"),
).where(Member.office_id == bindparam("office_id"), Member.active)

_UPDATE_LAST_ACTIVE = (
    update(Member)
    .where(Member.id == any_(bindparam("member_ids")))
    .values(last_active_at=bindparam("now"))
)


async def load_roster(transaction: OfficeTransaction, targets: Iterable[Target]) -> Roster:
    """Load the office's active members, with their membership of the groups in `targets`."""
    group_ids = list({target.group_id for target in targets if target.group_id})
    rows = await transaction.connection.execute(
        _SELECT_ROSTER, {"office_id": transaction.office_id, "group_ids": group_ids}
    )
    return Roster({row.id: RosterMember(**row._asdict()) for row in rows})


async def save_change(transaction: OfficeTransaction, change: RequestChange) -> RequestResponse:
    """Store the request with its events, and queue its emit and its pushes."""
    request, session = change.request, transaction.session
    if change.is_modified:
        request.version = transaction.version
    if change.is_new:
        session.add(request)
        await session.flush()
    session.add_all(_build_event(request.id, *event) for event in change.events)
    if change.last_active_member_ids:
        parameters = {"member_ids": list(change.last_active_member_ids), "now": change.now}
        await transaction.connection.execute(_UPDATE_LAST_ACTIVE, parameters)

    response = RequestResponse.model_validate(request)
    if change.is_modified:
        transaction.emit_event("request:created" if change.is_new else "request:updated", response)
    payload = RequestPush(request_id=request.id, version=request.version)
    transaction.pushes.extend((member_id, payload) for member_id in change.alerted_member_ids)
    return response


def _build_event(request_id: UUID, draft: EventDraft, event_time: datetime) -> RequestEvent:
    actor, target = draft.actor, draft.target
    return RequestEvent(
        request_id=request_id,
        kind=draft.kind,
        reason=draft.reason,
        at=event_time,
        subject_member_id=draft.subject_member_id,
        room_id=draft.room_id,
        member_id=actor.member_id if actor else None,
        tapped_at=actor.tap.at if actor else None,
        session_id=actor.tap.session_id if actor else None,
        computer_room_id=actor.computer_room_id if actor else None,
        target_kind=target.kind if target else None,
        target_member_id=target.member_id if target else None,
        target_group_id=target.group_id if target else None,
    )
