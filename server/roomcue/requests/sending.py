"""Creates a request. This is the hottest path, so it runs prebuilt Core statements."""

from datetime import timedelta
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    Executable,
    Row,
    bindparam,
    exists,
    func,
    insert,
    literal,
    select,
    true,
)

from roomcue.errors import (
    ApiError,
    ErrorCode,
    build_count_error,
    build_field_error,
    build_reference_error,
)
from roomcue.groups.models import Group, GroupMember
from roomcue.limits import MAX_ITEM_COUNT
from roomcue.members.models import Member
from roomcue.offices.models import CatalogItem
from roomcue.offices.transaction import OfficeTransaction
from roomcue.requests.change import RequestChange
from roomcue.requests.models import IS_OPEN, RequestEvent, SignalRequest
from roomcue.requests.persistence import ROSTER_COLUMNS, announce_change, record_changes
from roomcue.requests.roster import Roster, RosterMember
from roomcue.requests.schemas import RequestCreate, RequestResponse
from roomcue.requests.transitions import open_request
from roomcue.rooms.models import Room
from roomcue.signals.models import SignalType, TargetKind

# Keeps `created_at` in range. A send that waited this long arrives expired either way.
_MAX_QUEUED_SECONDS = timedelta(days=365).total_seconds()

_OFFICE_ID = bindparam("office_id", type_=SignalRequest.office_id.type)


def _is_selectable(model: type[CatalogItem], id_parameter: str) -> ColumnElement[bool]:
    return (model.id == bindparam(id_parameter)) & (model.office_id == _OFFICE_ID) & ~model.archived


def _build_context_query(
    target_exists: ColumnElement[bool], is_targeted: ColumnElement[bool]
) -> Executable:
    """Select everything that a send checks, joined to each active member that it targets."""
    stored_request_id = select(SignalRequest.id).where(
        SignalRequest.client_id == bindparam("client_id"), SignalRequest.office_id == _OFFICE_ID
    )
    urgency = select(SignalType.urgency).where(_is_selectable(SignalType, "signal_type_id"))
    assignee_ids = func.array_agg(SignalRequest.assignee_id)
    checks = (
        select(
            stored_request_id.correlate(None).scalar_subquery().label("stored_request_id"),
            urgency.scalar_subquery().label("urgency"),
            exists().where(_is_selectable(Room, "room_id")).label("room_exists"),
            target_exists.label("target_exists"),
            func.count().label("open_count"),
            assignee_ids.filter(SignalRequest.assignee_id.is_not(None)).label("assignee_ids"),
        )
        .where(SignalRequest.office_id == _OFFICE_ID, IS_OPEN)
        .subquery()
    )
    is_recipient = is_targeted & (Member.office_id == _OFFICE_ID) & Member.active
    return select(*ROSTER_COLUMNS, checks).outerjoin_from(checks, Member, is_recipient)


_IS_TARGET_PERSON = (Member.id == bindparam("target_member_id")) & Member.room_id.is_(None)
_GROUP_MEMBER_IDS = select(GroupMember.member_id).where(
    GroupMember.group_id == bindparam("target_group_id")
)
_SELECT_CONTEXT: dict[TargetKind, Executable] = {
    "person": _build_context_query(
        exists().where(_IS_TARGET_PERSON, Member.office_id == _OFFICE_ID), _IS_TARGET_PERSON
    ),
    "group": _build_context_query(
        exists().where(_is_selectable(Group, "target_group_id")), Member.id.in_(_GROUP_MEMBER_IDS)
    ),
    "next": _build_context_query(true(), Member.is_provider.expression),
}

_REQUEST_COLUMN_NAMES = SignalRequest.__table__.columns.keys()
_INSERTED_REQUEST = (
    insert(SignalRequest)
    .values({name: bindparam(f"new_{name}") for name in _REQUEST_COLUMN_NAMES})
    .returning(
        SignalRequest.id,
        SignalRequest.sender_id,
        SignalRequest.candidate_id,
        SignalRequest.created_at,
    )
    .cte()
)
_INSERT_REQUEST_WITH_EVENT = insert(RequestEvent).from_select(
    ["id", "kind", "request_id", "member_id", "subject_member_id", "at"],
    select(func.gen_random_uuid(), literal("created"), _INSERTED_REQUEST),
)


class SendResult(NamedTuple):
    request: RequestResponse
    is_created: bool


async def create_request(
    transaction: OfficeTransaction, sender_id: UUID, body: RequestCreate
) -> SendResult:
    """Store and route a new request, or return the one that already has `body.client_id`."""
    parameters = {"office_id": transaction.office_id, **dict(body)}
    result = await transaction.connection.execute(_SELECT_CONTEXT[body.target_kind], parameters)
    rows = result.all()
    checks = rows[0]
    if checks.stored_request_id is not None:
        stored_request = await transaction.session.get_one(SignalRequest, checks.stored_request_id)
        return SendResult(RequestResponse.model_validate(stored_request), is_created=False)

    _check_references(body, checks)
    members = {row.id: RosterMember(*row[: len(ROSTER_COLUMNS)]) for row in rows if row.id}
    if not members:
        message = f"the target of kind {body.target_kind!r} has no active recipient"
        raise ApiError(ErrorCode.NO_RECIPIENT, message)
    roster = Roster(members, {body.target_group_id: members.keys()}, checks.assignee_ids or ())
    request = _build_request(transaction, sender_id, body, checks.urgency)
    change = RequestChange(request, transaction.now)
    open_request(change, roster)
    if request.status == "waiting" and checks.open_count >= MAX_ITEM_COUNT:
        raise build_count_error("requests", MAX_ITEM_COUNT)

    values = {f"new_{name}": getattr(request, name) for name in _REQUEST_COLUMN_NAMES}
    await transaction.connection.execute(_INSERT_REQUEST_WITH_EVENT, values)
    await record_changes(transaction, [change])
    return SendResult(announce_change(transaction, change, "request:created"), is_created=True)


def _check_references(body: RequestCreate, checks: Row[*tuple[Any, ...]]) -> None:
    if checks.urgency is None:
        raise build_reference_error("signalTypeId", body.signal_type_id)
    if not checks.room_exists:
        raise build_reference_error("roomId", body.room_id)
    if not checks.target_exists:
        is_person = body.target_kind == "person"
        field = "targetMemberId" if is_person else "targetGroupId"
        target_id = body.target_member_id if is_person else body.target_group_id
        if target_id is None:
            raise build_field_error(field, f"required for targetKind {body.target_kind!r}")
        raise build_reference_error(field, target_id)


def _build_request(
    transaction: OfficeTransaction, sender_id: UUID, body: RequestCreate, urgency: int
) -> SignalRequest:
    queued_seconds = min(body.queued_seconds or 0, _MAX_QUEUED_SECONDS)
    return SignalRequest(
        id=uuid4(),
        office_id=transaction.office_id,
        client_id=body.client_id,
        version=transaction.version,
        signal_type_id=body.signal_type_id,
        room_id=body.room_id,
        urgency=urgency,
        note=body.note,
        sender_id=sender_id,
        target_kind=body.target_kind,
        target_member_id=body.target_member_id if body.target_kind == "person" else None,
        target_group_id=body.target_group_id if body.target_kind == "group" else None,
        recipient_ids=[],
        is_fallback=False,
        offered_member_ids=[],
        status="waiting",
        transition_client_ids=[],
        created_at=transaction.now - timedelta(seconds=queued_seconds),
    )
