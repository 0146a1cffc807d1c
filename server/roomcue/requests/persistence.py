"""Loads the input of the routing rules, and stores and announces their output."""

from collections.abc import Sequence
from dataclasses import fields

from sqlalchemy import any_, bindparam, insert, select, update

from roomcue.groups.models import Group
from roomcue.members.models import Member
from roomcue.offices.transaction import OfficeTransaction, OfficeWrite
from roomcue.push.gateway import RequestPush
from roomcue.requests.change import RequestChange
from roomcue.requests.models import IS_OPEN, RequestEvent, SignalRequest
from roomcue.requests.roster import Roster, RosterMember
from roomcue.requests.schemas import RequestResponse

ROSTER_COLUMNS = [getattr(Member, field.name) for field in fields(RosterMember)]

_INSERT_EVENT = insert(RequestEvent)
_UPDATE_LAST_ACTIVE = (
    update(Member)
    .where(Member.id == any_(bindparam("member_ids")))
    .values(last_active_at=bindparam("now"))
)


async def load_roster(transaction: OfficeTransaction, requests: Sequence[SignalRequest]) -> Roster:
    """Load the office's active members, and the groups that `requests` are addressed to."""
    session, office_id = transaction.session, transaction.office_id
    members = await session.execute(
        select(*ROSTER_COLUMNS).where(Member.office_id == office_id, Member.active)
    )
    group_ids = {request.target_group_id for request in requests if request.target_group_id}
    groups = await session.scalars(select(Group).where(Group.id.in_(group_ids)))
    assignee_ids = await session.scalars(
        select(SignalRequest.assignee_id).where(SignalRequest.office_id == office_id, IS_OPEN)
    )
    return Roster(
        members={row.id: RosterMember(*row) for row in members},
        member_ids_by_group={group.id: group.member_ids for group in groups},
        assignee_ids=set(assignee_ids),
    )


async def save_changes(transaction: OfficeTransaction, changes: Sequence[RequestChange]) -> None:
    """Store and announce the side effects of `changes`. The session flushes the requests."""
    event_rows = [
        {**event._asdict(), "request_id": change.request.id, "at": change.now}
        for change in changes
        for event in change.events
    ]
    if event_rows:
        await transaction.connection.execute(_INSERT_EVENT, event_rows)
    member_ids = [member_id for change in changes for member_id in change.last_active_member_ids]
    if member_ids:
        parameters = {"member_ids": member_ids, "now": transaction.now}
        await transaction.connection.execute(_UPDATE_LAST_ACTIVE, parameters)
    for change in changes:
        if change.events or change.is_modified:
            announce_change(transaction, change, "request:updated")


def announce_change(write: OfficeWrite, change: RequestChange, event: str) -> RequestResponse:
    request = change.request
    request.version = write.version
    response = RequestResponse.model_validate(request)
    write.emit_event(event, response)
    payload = RequestPush(request_id=request.id, version=request.version)
    write.pushes.extend((member_id, payload) for member_id in change.alerted_member_ids)
    return response
