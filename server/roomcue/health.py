import asyncio
from typing import Literal
from uuid import uuid4

from fastapi import APIRouter, Request
from sqlalchemy import false, select, update

from roomcue.context import AppContext
from roomcue.dependencies import Context
from roomcue.errors import ApiError, ErrorCode
from roomcue.offices.models import Office
from roomcue.realtime.channel import PROBE_TIMEOUT_SECONDS, publish_messages
from roomcue.realtime.hub import SocketHub
from roomcue.scheduler import JobScheduler
from roomcue.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: Context) -> HealthResponse:
    """Succeeds while the database responds. A proxy's health check uses this path."""
    async with context.autocommit_engine.connect() as connection:
        await connection.execute(select(1))
    return HealthResponse(status="ok")


@router.get("/health/delivery")
async def get_delivery_health(context: Context, request: Request) -> HealthResponse:
    """Succeeds while this process can write, deliver events and run its jobs."""
    scheduler: JobScheduler = request.app.state.scheduler
    await _send_probe(context, request.app.state.hub)
    if problem := scheduler.find_problem():
        raise ApiError(ErrorCode.DATABASE_UNAVAILABLE, problem)
    return HealthResponse(status="ok")


async def _send_probe(context: AppContext, hub: SocketHub) -> None:
    """Commit a write with a `ProbeMessage`, and wait until `hub` receives the message."""
    if not hub.is_accepting_sockets:
        raise ApiError(ErrorCode.DATABASE_UNAVAILABLE, "the LISTEN connection is down")
    probe_id = uuid4().hex
    hub.probe_events[probe_id] = asyncio.Event()
    try:
        async with asyncio.timeout(PROBE_TIMEOUT_SECONDS):
            async with context.engine.begin() as connection:
                # A read-only database rejects an UPDATE even if it matches no row.
                await connection.execute(update(Office).where(false()).values(version=0))
                await publish_messages(connection, [{"kind": "probe", "probe_id": probe_id}])
            await hub.probe_events[probe_id].wait()
    except TimeoutError:
        message = f"a test event was not delivered within {PROBE_TIMEOUT_SECONDS:g} s"
        raise ApiError(ErrorCode.DATABASE_UNAVAILABLE, message) from None
    finally:
        del hub.probe_events[probe_id]
