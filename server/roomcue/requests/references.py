"""Validates the room and the target of a send or a hand-over."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, exists, select

from roomcue.errors import ApiError, ErrorCode, build_field_error, build_reference_error
from roomcue.groups.models import Group
from roomcue.members.models import Member
from roomcue.offices.transaction import OfficeTransaction
from roomcue.requests.models import Target
from roomcue.requests.roster import Roster
from roomcue.rooms.models import Room
from roomcue.signals.models import TargetKind

_OFFICE_ID = bindparam("office_id", type_=Uuid())
_SELECT_REFERENCES = select(
    exists()
    .where(Room.id == bindparam("room_id"), Room.office_id == _OFFICE_ID, ~Room.archived)
    .label("room_exists"),
    exists()
    .where(Group.id == bindparam("group_id"), Group.office_id == _OFFICE_ID, ~Group.archived)
    .label("group_exists"),
    exists()
    .where(
        Member.id == bindparam("member_id"),
        Member.office_id == _OFFICE_ID,
        Member.room_id.is_(None),
    )
    .label("person_exists"),
)


def build_target(kind: TargetKind, member_id: UUID | None, group_id: UUID | None) -> Target:
    """Require the id that `kind` needs, and drop the other."""
    match kind:
        case "person" if member_id is None:
            raise build_field_error("targetMemberId", f"required for targetKind {kind!r}")
        case "person":
            return Target(kind, member_id=member_id)
        case "group" if group_id is None:
            raise build_field_error("targetGroupId", f"required for targetKind {kind!r}")
        case "group":
            return Target(kind, group_id=group_id)
        case "next":
            return Target(kind)


async def check_references(
    transaction: OfficeTransaction, roster: Roster, room_id: UUID | None, target: Target | None
) -> None:
    """Require unarchived ids of this office, and a `target` that has an active member."""
    member_id = target.member_id if target else None
    group_id = target.group_id if target else None
    ids = {"room_id": room_id, "member_id": member_id, "group_id": group_id}
    result = await transaction.connection.execute(
        _SELECT_REFERENCES, {"office_id": transaction.office_id, **ids}
    )
    row = result.one()
    if room_id is not None and not row.room_exists:
        raise build_reference_error("roomId", room_id)
    if member_id is not None and not row.person_exists:
        raise build_reference_error("targetMemberId", member_id)
    if group_id is not None and not row.group_exists:
        raise build_reference_error("targetGroupId", group_id)
    if target is not None and not roster.get_target_ids(target):
        message = f"the target of kind {target.kind!r} has no active recipient"
        raise ApiError(ErrorCode.NO_RECIPIENT, message)
