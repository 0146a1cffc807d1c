"""The two statements of a send. They are built once, because a send is the hottest path."""

from sqlalchemy import (
    ColumnElement,
    Executable,
    Uuid,
    bindparam,
    exists,
    func,
    insert,
    literal,
    null,
    select,
    true,
    update,
)

from roomcue.auth.caller import SELECT_CALLER
from roomcue.groups.models import Group, GroupMember
from roomcue.members.models import Member
from roomcue.offices.models import CatalogItem, Office
from roomcue.realtime.channel import NOTIFY_PAYLOADS
from roomcue.requests.models import IS_OPEN, RequestEvent, SignalRequest
from roomcue.requests.persistence import ROSTER_COLUMNS
from roomcue.rooms.models import Room
from roomcue.signals.models import SignalType, TargetKind

_OFFICE_ID = bindparam("office_id", type_=Uuid())
# The columns that only a receipt or a member's transition sets.
_INITIALLY_NULL_COLUMNS = {
    "assignee_id",
    "released_by_id",
    "cancelled_by_id",
    "delivered_at",
    "first_answered_at",
    "acknowledged_at",
    "released_at",
    "done_at",
}
# UPDATE and INSERT reserve the bare column names for their own parameters.
_PARAMETER_NAMES = {
    column.key: f"new_{column.key}"
    for column in SignalRequest.__table__.columns
    if column.key not in _INITIALLY_NULL_COLUMNS
}


def build_insert_parameters(request: SignalRequest) -> dict[str, object]:
    return {parameter: getattr(request, name) for name, parameter in _PARAMETER_NAMES.items()}


def _is_selectable(model: type[CatalogItem], id_parameter: str) -> ColumnElement[bool]:
    return (model.id == bindparam(id_parameter)) & (model.office_id == _OFFICE_ID) & ~model.archived


def _build_select(
    target_exists: ColumnElement[bool], is_targeted: ColumnElement[bool]
) -> Executable:
    """Select everything that a send checks, joined to each active member that it targets."""
    caller = SELECT_CALLER.add_columns(Office.version.label("office_version")).subquery()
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
    return (
        select(*ROSTER_COLUMNS, caller, checks)
        .join_from(caller, checks, true())
        .outerjoin(Member, is_targeted & (Member.office_id == _OFFICE_ID) & Member.active)
    )


def _build_insert() -> Executable:
    """Store and announce a request, and return no row if the office's version has moved."""
    values = {
        name: bindparam(parameter, type_=SignalRequest.__table__.columns[name].type)
        for name, parameter in _PARAMETER_NAMES.items()
    }
    office = (
        update(Office)
        .where(Office.id == values["office_id"], Office.version == values["version"] - 1)
        .values(version=values["version"])
        .returning(Office.id)
        .cte("office")
    )
    request = (
        insert(SignalRequest)
        .from_select(list(values), select(*values.values()).select_from(office))
        .returning(
            SignalRequest.id,
            SignalRequest.sender_id,
            SignalRequest.candidate_id,
            SignalRequest.created_at,
            SignalRequest.cancelled_at,
        )
        .cte("request")
    )
    event_keys = select(func.gen_random_uuid(), request.c.id)
    created_event = event_keys.add_columns(
        literal("created"),
        null(),
        request.c.created_at,
        request.c.sender_id,
        request.c.candidate_id,
    )
    expiry_event = event_keys.add_columns(
        literal("cancel"), literal("expired"), request.c.cancelled_at, null(), null()
    ).where(request.c.cancelled_at.is_not(None))
    events = insert(RequestEvent).from_select(
        ["id", "request_id", "kind", "reason", "at", "member_id", "subject_member_id"],
        created_event.union_all(expiry_event),
    )
    candidate = (
        update(Member)
        .where(Member.id == request.c.candidate_id)
        .values(last_active_at=bindparam("now"))
    )
    return NOTIFY_PAYLOADS.select_from(request).add_cte(
        events.cte("events"), candidate.cte("candidate")
    )


_IS_TARGET_PERSON = (Member.id == bindparam("target_member_id")) & Member.room_id.is_(None)
_GROUP_MEMBER_IDS = select(GroupMember.member_id).where(
    GroupMember.group_id == bindparam("target_group_id")
)
SELECT_SEND_STATE: dict[TargetKind, Executable] = {
    "person": _build_select(
        exists().where(_IS_TARGET_PERSON, Member.office_id == _OFFICE_ID), _IS_TARGET_PERSON
    ),
    "group": _build_select(
        exists().where(_is_selectable(Group, "target_group_id")), Member.id.in_(_GROUP_MEMBER_IDS)
    ),
    "next": _build_select(true(), Member.is_provider.expression),
}
INSERT_REQUEST_IF_UNCHANGED = _build_insert()
