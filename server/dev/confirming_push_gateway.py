"""Lets the stand-in devices of `dev.presence` send receipts, as a phone would."""

from uuid import UUID

from sqlalchemy import select

from dev.presence import STAND_IN_LEASE_EXPIRY
from roomcue.context import AppContext
from roomcue.members.models import Member
from roomcue.offices.transaction import begin_office_transaction
from roomcue.presence.models import PresenceLease
from roomcue.push.gateway import PushGateway, PushPayload
from roomcue.requests.service import record_receipt


class ConfirmingPushGateway:
    def __init__(self, context: AppContext, delegate: PushGateway) -> None:
        self._context = context
        self._delegate = delegate

    async def register(self, token: str) -> None:
        await self._delegate.register(token)

    async def send(self, member_id: UUID, payload: PushPayload) -> None:
        await self._delegate.send(member_id, payload)
        office_id = await self._find_office_of_stand_in(member_id)
        if office_id is not None and payload.request_id is not None:
            async with begin_office_transaction(self._context, office_id) as transaction:
                await record_receipt(transaction, member_id, payload.request_id, "attended")

    async def _find_office_of_stand_in(self, member_id: UUID) -> UUID | None:
        """Return None if the member has no stand-in device."""
        statement = (
            select(Member.office_id)
            .join(PresenceLease)
            .where(Member.id == member_id, PresenceLease.expires_at == STAND_IN_LEASE_EXPIRY)
        )
        async with self._context.autocommit_engine.connect() as connection:
            return await connection.scalar(statement)
