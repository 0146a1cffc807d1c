"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.routing import WebSocketRoute

from roomcue.auth.router import router as auth_router
from roomcue.clock import Clock
from roomcue.context import AppContext
from roomcue.error_responses import add_error_handlers, describe_errors
from roomcue.groups.router import router as groups_router
from roomcue.health import router as health_router
from roomcue.invites.router import router as invites_router
from roomcue.mail.mailer import Mailer
from roomcue.members.router import router as members_router
from roomcue.middleware import HttpPolicyMiddleware
from roomcue.offices.router import router as offices_router
from roomcue.pairing.router import router as pairing_router
from roomcue.prefs.router import router as prefs_router
from roomcue.push.gateway import PushGateway
from roomcue.realtime.hub import SocketHub
from roomcue.realtime.listener import run_listener
from roomcue.reports.router import router as reports_router
from roomcue.requests.router import router as requests_router
from roomcue.rooms.router import router as rooms_router
from roomcue.scheduler import JobScheduler
from roomcue.server_info import SERVER_VERSION
from roomcue.server_info import router as server_info_router
from roomcue.settings import Settings
from roomcue.signals.router import router as signals_router
from roomcue.web import mount_web_app

# Routes are matched in this order, so the most frequently called routers are first.
_ROUTERS = (
    requests_router,
    server_info_router,
    offices_router,
    members_router,
    prefs_router,
    auth_router,
    pairing_router,
    invites_router,
    rooms_router,
    groups_router,
    signals_router,
    reports_router,
    health_router,
)


def create_app(
    settings: Settings, *, mailer: Mailer, clock: Clock, push_gateway: PushGateway | None = None
) -> FastAPI:
    context = AppContext(settings, mailer=mailer, push_gateway=push_gateway, clock=clock)
    hub = SocketHub(context)
    scheduler = JobScheduler(context)

    @asynccontextmanager
    async def run_services(app: FastAPI) -> AsyncIterator[None]:
        async with (
            aclosing(context),
            run_listener(context.autocommit_engine, hub),
            scheduler.run_jobs(),
        ):
            yield
            await hub.server.shutdown()

    app = FastAPI(
        title="Roomcue",
        version=SERVER_VERSION,
        lifespan=run_services,
        responses=describe_errors(503),
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The documentation pages would load their scripts from a third party's host.
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = context
    app.state.hub = hub
    app.state.scheduler = scheduler
    app.add_middleware(HttpPolicyMiddleware)
    add_error_handlers(app)
    app.router.routes.append(WebSocketRoute("/socket.io/", hub.asgi_app))
    for router in _ROUTERS:
        app.include_router(router)
    if settings.web_directory is not None:
        mount_web_app(app, settings.web_directory)
    return app
