"""Endpoints through which the app's tests arrange offices, presence, time and push delivery."""

from datetime import timedelta
from uuid import UUID, uuid4

from fastapi import APIRouter
from pydantic import AwareDatetime
from sqlalchemy import select, text

from dev.accounts import MemberSeed, add_signed_in_members, sign_in_member
from dev.clock import AdjustableClock, run_due_jobs
from dev.fake_push_gateway import FakePushGateway, PushMode, RecordedPush
from dev.mailbox import Mailbox
from dev.presence import set_presence
from roomcue.auth.schemas import SessionResponse
from roomcue.context import AppContext
from roomcue.database import Base
from roomcue.dependencies import Context, PathId
from roomcue.errors import build_reference_error
from roomcue.members.models import Member
from roomcue.offices import service as offices
from roomcue.offices.models import Office, Plan
from roomcue.offices.schemas import OfficeCreate, OfficeResponse, OfficeUpdate, TimeZone
from roomcue.offices.transaction import begin_office_transaction
from roomcue.schemas import ApiModel, Name, ResponseModel


class OfficeFixtureCreate(OfficeCreate):
    name: Name = "Test Office"
    plan: Plan = "pro"
    time_zone: TimeZone = "America/Chicago"
    members: list[MemberSeed]


class OfficeFixture(ResponseModel):
    office: OfficeResponse
    sessions: list[SessionResponse]


class ProvidersFixtureCreate(ApiModel):
    display_names: list[Name]


class SessionFixtureCreate(ApiModel):
    member_id: UUID


class PresenceUpdate(ApiModel):
    member_id: UUID
    is_connected: bool


class ClockUpdate(ApiModel):
    now: AwareDatetime | None = None
    advance_seconds: float = 0


class ClockState(ResponseModel):
    now: AwareDatetime


class PushUpdate(ApiModel):
    mode: PushMode
    delay_seconds: float = 10


async def _get_member(context: AppContext, member_id: UUID) -> Member:
    async with context.autocommit_session_factory() as session:
        member = await session.get(Member, member_id)
    if member is None:
        raise build_reference_error("memberId", member_id)
    return member


async def _insert_providers(context: AppContext, office_id: UUID, display_names: list[str]) -> None:
    """Insert providers without sessions. Signing in hundreds would exceed the call's deadline."""
    async with begin_office_transaction(context, office_id) as transaction:
        transaction.session.add_all(
            Member(
                office_id=office_id,
                email=f"{uuid4().hex}@example.com",
                display_name=display_name,
                role="provider",
                is_provider=True,
                is_signed_in=True,
                last_active_at=transaction.now,
                version=transaction.version,
            )
            for display_name in display_names
        )


async def _delete_all_rows(context: AppContext) -> None:
    async with context.engine.begin() as connection:
        # A job locks its office first, so the same order here prevents a deadlock with it.
        await connection.execute(select(Office.id).with_for_update())
        # Leases are saved without an office's lock.
        await connection.execute(text("LOCK TABLE presence_leases IN EXCLUSIVE MODE"))
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())


def create_fixture_router(
    clock: AdjustableClock, mailbox: Mailbox, push_gateway: FakePushGateway
) -> APIRouter:
    router = APIRouter(prefix="/fixtures")

    @router.post("/reset", status_code=204)
    async def reset_server(context: Context) -> None:
        await _delete_all_rows(context)
        clock.reset_offset()
        mailbox.clear_messages()
        push_gateway.mode = "succeed"
        push_gateway.pushes.clear()

    @router.post("/offices", status_code=201)
    async def create_office(body: OfficeFixtureCreate, context: Context) -> OfficeFixture:
        office = await offices.create_office(context, body)
        sessions = await add_signed_in_members(context, office.id, body.members)
        return OfficeFixture(office=office, sessions=sessions)

    @router.patch("/offices/{id}", response_model=OfficeResponse)
    async def update_office(office_id: PathId, body: OfficeUpdate, context: Context) -> Office:
        async with begin_office_transaction(context, office_id) as transaction:
            return await offices.update_office(transaction, body)

    @router.post("/offices/{id}/providers", status_code=204)
    async def add_providers(
        office_id: PathId, body: ProvidersFixtureCreate, context: Context
    ) -> None:
        await _insert_providers(context, office_id, body.display_names)

    @router.post("/sessions", status_code=201)
    async def create_session(body: SessionFixtureCreate, context: Context) -> SessionResponse:
        member = await _get_member(context, body.member_id)
        return await sign_in_member(context, member.office_id, member.id)

    @router.put("/presence", status_code=204)
    async def update_presence(body: PresenceUpdate, context: Context) -> None:
        member = await _get_member(context, body.member_id)
        await set_presence(context, member.office_id, member.id, is_connected=body.is_connected)

    @router.post("/clock")
    async def update_clock(body: ClockUpdate, context: Context) -> ClockState:
        if body.now is not None:
            clock.set_time(body.now)
        clock.advance_time(timedelta(seconds=body.advance_seconds))
        await run_due_jobs(context)
        return ClockState(now=clock())

    @router.put("/push", status_code=204)
    async def configure_push(body: PushUpdate) -> None:
        push_gateway.mode = body.mode
        push_gateway.delay_seconds = body.delay_seconds

    @router.get("/push")
    async def list_pushes() -> list[RecordedPush]:
        return push_gateway.pushes

    return router
