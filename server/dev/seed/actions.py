"""Acts as the sample office's members, by name and through the real services."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from dev.seed.office import GROUPS
from roomcue.auth.caller import Caller
from roomcue.context import AppContext
from roomcue.members.models import Member
from roomcue.members.schemas import MemberUpdate, OwnMemberUpdate
from roomcue.members.service import update_member, update_own_member
from roomcue.offices.transaction import OfficeTransaction, begin_office_transaction
from roomcue.requests.models import Action, DeliveryKind
from roomcue.requests.schemas import RequestCreate, TransitionCreate
from roomcue.requests.sending import create_request
from roomcue.requests.service import apply_transition, record_receipt

NEXT_AVAILABLE = "Next available"


@dataclass
class SampleOffice:
    context: AppContext
    id: UUID
    # The members, groups and signal types. A room's computer has the name of its room.
    ids_by_name: dict[str, UUID]
    room_ids: dict[str, UUID]

    async def send_request(
        self, sender: str, signal: str, room: str, target: str, **fields: Any
    ) -> UUID:
        body = RequestCreate(
            client_id=uuid4(),
            signal_type_id=self.ids_by_name[signal],
            room_id=self.room_ids[room],
            **self.build_target_fields(target),
            **fields,
        )
        async with self._begin_write(sender) as (transaction, caller):
            return (await create_request(transaction, caller, body)).request.id

    async def apply_action(
        self, member: str, action: Action, request_id: UUID, **fields: Any
    ) -> None:
        body = TransitionCreate(client_id=uuid4(), action=action, **fields)
        async with self._begin_write(member) as (transaction, caller):
            await apply_transition(transaction, caller, request_id, body)

    async def send_receipt(
        self, member: str, request_id: UUID, delivery_kind: DeliveryKind = "attended"
    ) -> None:
        async with self._begin_write(member) as (transaction, caller):
            await record_receipt(transaction, caller.member_id, request_id, delivery_kind)

    async def update_status(self, member: str, **changes: Any) -> None:
        async with self._begin_write(member) as (transaction, caller):
            await update_own_member(transaction, caller, OwnMemberUpdate(**changes))

    async def set_active(self, member: str, *, active: bool) -> None:
        async with self._begin_write(member) as (transaction, caller):
            await update_member(transaction, caller.member_id, MemberUpdate(active=active))

    def build_target_fields(self, target: str) -> dict[str, Any]:
        if target == NEXT_AVAILABLE:
            return {"target_kind": "next"}
        if target in GROUPS:
            return {"target_kind": "group", "target_group_id": self.ids_by_name[target]}
        return {"target_kind": "person", "target_member_id": self.ids_by_name[target]}

    @asynccontextmanager
    async def _begin_write(self, name: str) -> AsyncIterator[tuple[OfficeTransaction, Caller]]:
        async with begin_office_transaction(self.context, self.id) as transaction:
            member = await transaction.session.get_one(Member, self.ids_by_name[name])
            caller = Caller(
                session_id=uuid4(),
                member_id=member.id,
                office_id=self.id,
                is_admin=member.role == "admin",
                is_provider=member.is_provider,
                room_id=member.room_id,
            )
            yield transaction, caller
