"""The application with stand-ins and a frozen clock, called in process."""

import asyncio
import re
from contextlib import aclosing, asynccontextmanager
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import httpx
from sqlalchemy import text

from dev.accounts import MemberSeed, add_signed_in_members, sign_in_member
from dev.clock import AdjustableClock, run_due_jobs
from dev.fake_push_gateway import FakePushGateway
from dev.mailbox import Mailbox
from dev.presence import set_presence
from dev.settings import build_dev_settings
from roomcue.app import create_app
from roomcue.database import Base
from roomcue.members.models import Member
from roomcue.offices import service as offices
from roomcue.offices.schemas import OfficeCreate, OfficeUpdate
from roomcue.offices.transaction import begin_office_transaction
from roomcue.presence.tracker import PresenceTracker
from roomcue.realtime.listener import LISTENER_APPLICATION_NAME
from tests.support.clients import MemberClient, OfficeClient, expect_success, get_invite_token

# 10:00 on a Monday in America/Chicago.
START_TIME = datetime(2026, 1, 12, 16, tzinfo=UTC)
TIMEOUT_SECONDS = 20


async def wait_until(get_value):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not (value := get_value()):  # noqa: ASYNC110
            await asyncio.sleep(0.01)
    return value


class Harness:
    def __init__(self, database_url, **settings):
        self.clock = AdjustableClock(lambda: START_TIME)
        self.app = create_app(
            build_dev_settings(database_url, public_url="https://clinic.example.com", **settings),
            mailer=Mailbox(),
            push_gateway=FakePushGateway(),
            clock=self.clock,
        )
        self.context = self.app.state.context
        self.http_client = httpx.AsyncClient(
            transport=httpx.ASGITransport(self.app), base_url="https://clinic.example.com"
        )

    async def reset_state(self):
        await self.context.background.drain_tasks(timeout_seconds=0.1)
        self.clock.set_time(START_TIME)
        self.context.presence = PresenceTracker(self.clock)
        self.context.mailer = Mailbox()
        self.context.push_gateway = FakePushGateway()
        async with self.context.engine.begin() as connection:
            for table in reversed(Base.metadata.sorted_tables):
                await connection.execute(table.delete())

    async def post(self, path, **body):
        return await self.http_client.post(path, json=body)

    async def execute_statement(self, statement, parameters=None):
        async with self.context.engine.begin() as connection:
            return await connection.execute(statement, parameters)

    async def terminate_listen_connections(self):
        statement = text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = :name"
        )
        await self.execute_statement(statement, {"name": LISTENER_APPLICATION_NAME})

    async def advance_time(self, **duration):
        self.clock.advance_time(timedelta(**duration))
        await run_due_jobs(self.context)

    async def wait_for_background_tasks(self):
        await self.context.background.drain_tasks(TIMEOUT_SECONDS)

    async def list_mail(self):
        await self.wait_for_background_tasks()
        return await self.context.mailer.list_messages()

    async def read_codes(self):
        """Return the codes in the latest email."""
        return re.findall(r"\b\d{6}\b", (await self.list_mail())[0].text)

    async def take_alerted_ids(self):
        """Return the member id of each push since the previous call, sorted."""
        await self.wait_for_background_tasks()
        gateway = self.context.push_gateway
        pushes, gateway.pushes = gateway.pushes, []
        return sorted(str(push.member_id) for push in pushes)

    async def post_activation(self, invite, **fields):
        body = {"token": get_invite_token(invite), "email": invite["email"], "displayName": "Sam"}
        return await self.post("/activate", **body | fields)

    async def activate_invite(self, invite):
        expect_success(await self.post_activation(invite))
        [code] = await self.read_codes()
        response = await self.post("/verify", email=invite["email"], code=code)
        return MemberClient(self.http_client, expect_success(response))

    async def request_code(self, email):
        expect_success(await self.post("/sign-in", email=email))
        return (await self.read_codes())[0]

    async def pair_device(self, pairing_code):
        response = await self.post("/pair", code=pairing_code["code"])
        return MemberClient(self.http_client, expect_success(response))

    async def add_device(self, member):
        office_id = UUID(member.member["officeId"])
        return self._create_client(await sign_in_member(self.context, office_id, UUID(member.id)))

    async def connect_member(self, member):
        """Keep `member` connected without a socket, as the members of `create_office` are."""
        office_id = UUID(member.member["officeId"])
        await set_presence(self.context, office_id, UUID(member.id), is_connected=True)

    async def disconnect_member(self, member):
        """From this call on, `member` is connected only by a real socket or poll."""
        office_id = UUID(member.member["officeId"])
        await set_presence(self.context, office_id, UUID(member.id), is_connected=False)

    async def add_room_computer(self, office):
        device = await self.add_device(office.admin)
        session = await device.create_item(f"/rooms/{office.room['id']}/computer")
        return MemberClient(self.http_client, session)

    async def insert_members(self, office, member_count):
        """Insert staff members directly, which is much faster than inviting them."""
        members = [
            Member(
                office_id=office.id,
                email=f"{uuid4().hex}@example.com",
                display_name=f"Member {index}",
                role="staff",
                is_provider=False,
                last_active_at=START_TIME,
                version=0,
            )
            for index in range(member_count)
        ]
        async with self.context.session_factory.begin() as session:
            session.add_all(members)
        return [str(member.id) for member in members]

    async def create_office(self, name="Maple Street Dental", time_zone="America/Chicago"):
        body = OfficeCreate(name=name, plan="pro", time_zone=time_zone)
        office = await offices.create_office(self.context, body)
        seeds = [
            MemberSeed(display_name="Admin", role="admin"),
            MemberSeed(display_name="Staff", role="staff"),
            MemberSeed(display_name="First Provider", role="provider"),
            MemberSeed(display_name="Second Provider", role="provider"),
        ]
        sessions = await add_signed_in_members(self.context, office.id, seeds)
        admin, staff, *providers = map(self._create_client, sessions)
        room = await admin.create_item("/rooms", name="Room 2")
        provider_ids = [provider.id for provider in providers]
        group = await admin.create_item("/groups", name="Doctors", memberIds=provider_ids)
        signal_ids = {item["label"]: item["id"] for item in await admin.fetch_json("/signals")}
        return OfficeClient(office.id, admin, staff, *providers, room, group, signal_ids)

    async def update_office(self, office, **changes):
        async with begin_office_transaction(self.context, office.id) as transaction:
            await offices.update_office(transaction, OfficeUpdate(**changes))

    def _create_client(self, session):
        return MemberClient(self.http_client, session.model_dump(mode="json"))


@asynccontextmanager
async def create_harness(database_url, **settings):
    harness = Harness(database_url, **settings)
    async with aclosing(harness.context), harness.http_client:
        yield harness
