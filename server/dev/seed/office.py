"""The sample office: its people, rooms, groups and custom signals."""

from uuid import UUID

import jwt
from sqlalchemy import select

from dev.accounts import MemberSeed, add_member
from roomcue.auth.sessions import create_session
from roomcue.context import AppContext
from roomcue.groups.schemas import GroupCreate
from roomcue.groups.service import create_group
from roomcue.invites.schemas import InviteCreate
from roomcue.invites.service import create_invite
from roomcue.members.models import Member
from roomcue.offices.models import Office
from roomcue.offices.transaction import OfficeTransaction
from roomcue.rooms.schemas import RoomCreate
from roomcue.rooms.service import activate_computer, create_room
from roomcue.signals.schemas import SignalTypeCreate
from roomcue.signals.service import create_signal_type

OFFICE_NAME = "Maple Street Dental"
OWNER_EMAIL = "okafor@example.com"
# The one active member whom no stand-in device keeps connected.
DISCONNECTED_MEMBER = "Tomás"
DEACTIVATED_MEMBER = "Riley"
COMPUTER_ROOM = "Room 2"

MEMBERS = {
    OWNER_EMAIL: MemberSeed(display_name="Dr. Okafor", role="admin", is_provider=True),
    "haddad@example.com": MemberSeed(display_name="Dr. Haddad", role="provider"),
    "lindqvist@example.com": MemberSeed(display_name="Dr. Lindqvist", role="provider"),
    "maya@example.com": MemberSeed(display_name="Maya", role="staff"),
    "jordan@example.com": MemberSeed(display_name="Jordan", role="staff"),
    "priya@example.com": MemberSeed(display_name="Priya", role="staff"),
    "tomas@example.com": MemberSeed(
        display_name=DISCONNECTED_MEMBER, role="staff", is_connected=False
    ),
    "frontdesk@example.com": MemberSeed(display_name="Front desk", role="staff"),
    "riley@example.com": MemberSeed(
        display_name=DEACTIVATED_MEMBER, role="staff", is_connected=False
    ),
}
GROUPS = {
    "Assistants": ["Maya", "Jordan", "Priya", "Tomás"],
    "Doctors": ["Dr. Okafor", "Dr. Haddad", "Dr. Lindqvist"],
}
LOCATION_HINTS = {
    "Consult": "Upstairs",
    "Hygiene 1": "By reception",
    "Hygiene 2": "By reception",
    "Room 1": "Front hall",
    "Room 2": "Front hall",
    "Room 3": "Back hall",
    "Room 4": "Back hall",
    "Room 10": "Upstairs",
}


async def find_seeded_office_id(context: AppContext) -> UUID | None:
    """Find the office by its owner's address, which, unlike its name, cannot be edited."""
    statement = select(Office.id).join(Member).where(Member.email == OWNER_EMAIL)
    async with context.autocommit_session_factory() as session:
        return await session.scalar(statement.order_by(Office.created_at))


async def populate_office(transaction: OfficeTransaction, token_key: jwt.Key) -> None:
    member_ids = await _add_members(transaction, token_key)
    await _add_rooms(transaction, token_key)
    group_ids = {}
    for name, member_names in GROUPS.items():
        group = GroupCreate(name=name, member_ids=[member_ids[key] for key in member_names])
        group_ids[name] = (await create_group(transaction, group)).id
    for signal_type in _build_custom_signals(group_ids):
        await create_signal_type(transaction, signal_type)
    await create_invite(transaction, InviteCreate(email="sam@example.com", role="staff"))


async def _add_members(transaction: OfficeTransaction, token_key: jwt.Key) -> dict[str, UUID]:
    member_ids = {}
    for email, seed in MEMBERS.items():
        member = await add_member(transaction, seed, email)
        member.active = seed.display_name != DEACTIVATED_MEMBER
        member_ids[seed.display_name] = member.id
        if member.active:
            # Only a member who is signed in is reachable.
            await create_session(transaction, member, token_key)
    return member_ids


async def _add_rooms(transaction: OfficeTransaction, token_key: jwt.Key) -> None:
    for name, location_hint in LOCATION_HINTS.items():
        has_computer = name == COMPUTER_ROOM
        body = RoomCreate(name=name, location_hint=location_hint, allows_answers=has_computer)
        room = await create_room(transaction, body)
        if has_computer:
            computer = await activate_computer(transaction, room.id)
            await create_session(transaction, computer, token_key)


def _build_custom_signals(group_ids: dict[str, UUID]) -> list[SignalTypeCreate]:
    return [
        SignalTypeCreate(
            label="Numbing",
            colour="#AD1457",
            icon="water",
            urgency=2,
            alert_delay_minutes=10,
            default_target_kind="next",
        ),
        SignalTypeCreate(
            label="Room turnover",
            colour="#546E7A",
            icon="sparkles",
            urgency=1,
            default_target_kind="group",
            default_target_group_id=group_ids["Assistants"],
        ),
        SignalTypeCreate(
            label="X-rays ready",
            colour="#5E35B1",
            icon="scan",
            urgency=2,
            default_target_kind="group",
            default_target_group_id=group_ids["Doctors"],
        ),
    ]
