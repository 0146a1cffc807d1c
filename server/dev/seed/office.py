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
from roomcue.rooms.service import create_room
from roomcue.signals.schemas import SignalTypeCreate
from roomcue.signals.service import create_signal_type

OFFICE_NAME = "Maple Street Dental"
OWNER_EMAIL = "okafor@example.com"

MEMBERS = {
    OWNER_EMAIL: MemberSeed(display_name="Dr. Okafor", role="admin", is_provider=True),
    "haddad@example.com": MemberSeed(display_name="Dr. Haddad", role="provider"),
    "lindqvist@example.com": MemberSeed(display_name="Dr. Lindqvist", role="provider"),
    "maya@example.com": MemberSeed(display_name="Maya", role="staff"),
    "jordan@example.com": MemberSeed(display_name="Jordan", role="staff"),
    "priya@example.com": MemberSeed(display_name="Priya", role="staff"),
    "tomas@example.com": MemberSeed(display_name="Tomás", role="staff"),
    "frontdesk@example.com": MemberSeed(display_name="Front desk", role="staff"),
    "riley@example.com": MemberSeed(display_name="Riley", role="staff"),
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
# Label, colour, urgency, and the default group or None for next available.
CUSTOM_SIGNALS = [
    ("Numb and ready", "#AD1457", 2, None),
    ("Room turnover", "#546E7A", 1, "Assistants"),
    ("X-rays ready", "#5E35B1", 2, "Doctors"),
]


async def find_seeded_office_id(context: AppContext) -> UUID | None:
    """Find the office by its owner's address, which, unlike its name, cannot be edited."""
    statement = select(Office.id).join(Member).where(Member.email == OWNER_EMAIL)
    async with context.autocommit_session_factory() as session:
        return await session.scalar(statement.order_by(Office.created_at))


async def populate_office(transaction: OfficeTransaction, token_key: jwt.Key) -> None:
    member_ids = {}
    for email, seed in MEMBERS.items():
        member = await add_member(transaction, seed, email)
        member.active = seed.display_name != "Riley"
        member.available = seed.display_name != "Dr. Lindqvist"
        member_ids[seed.display_name] = member.id
        if member.active:
            # Only a provider who is signed in somewhere is offered a next-available request.
            await create_session(transaction, member, token_key)
    for name, location_hint in LOCATION_HINTS.items():
        await create_room(transaction, RoomCreate(name=name, location_hint=location_hint))
    group_ids = {}
    for name, member_names in GROUPS.items():
        group = GroupCreate(name=name, member_ids=[member_ids[key] for key in member_names])
        group_ids[name] = (await create_group(transaction, group)).id
    for label, colour, urgency, group_name in CUSTOM_SIGNALS:
        signal_type = SignalTypeCreate(
            label=label,
            colour=colour,
            urgency=urgency,
            default_target_kind="group" if group_name else "next",
            default_target_group_id=group_ids[group_name] if group_name else None,
        )
        await create_signal_type(transaction, signal_type)
    await create_invite(transaction, InviteCreate(email="sam@example.com", role="staff"))
