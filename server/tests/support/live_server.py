"""A second application on Uvicorn, with its listener, scheduler and sockets running."""

import asyncio
from contextlib import AsyncExitStack, asynccontextmanager, suppress

import aiohttp
import socketio

from dev.settings import LOOPBACK_HOST
from roomcue.server import build_server
from tests.support.clients import MemberClient
from tests.support.harness import TIMEOUT_SECONDS, create_harness, wait_until


class SocketClient:
    def __init__(self, http_session):
        self.events = []
        self.rejection_code = None
        self.is_closed = False
        self.client = socketio.AsyncClient(
            reconnection=False, handle_sigint=False, http_session=http_session
        )
        self.client.on("*", lambda name, payload: self.events.append((name, payload)))
        self.client.on("connect_error", self._record_rejection)
        self.client.on("disconnect", self._record_close)

    def get_payloads(self, event_name):
        return [payload for name, payload in self.events if name == event_name]

    async def wait_for_events(self, event_name, count):
        await wait_until(lambda: len(self.get_payloads(event_name)) >= count)
        return self.get_payloads(event_name)

    async def wait_for_event(self, event_name):
        return (await self.wait_for_events(event_name, 1))[0]

    def _record_rejection(self, error):
        self.rejection_code = error["data"]["code"]

    def _record_close(self, reason):
        self.is_closed = True


class LiveServer:
    def __init__(self, harness, uvicorn_server, exit_stack):
        self.harness = harness
        self.hub = harness.app.state.hub
        self.scheduler = harness.app.state.scheduler.scheduler
        port = uvicorn_server.servers[0].sockets[0].getsockname()[1]
        self.url = f"http://{LOOPBACK_HOST}:{port}"
        self._uvicorn_server = uvicorn_server
        self._exit_stack = exit_stack

    def count_connections(self):
        return len(self._uvicorn_server.server_state.connections)

    def create_member_client(self, member):
        """Return a client that calls this server with the session of `member`."""
        session = {"sessionToken": member.token, "member": member.member}
        return MemberClient(self.harness.http_client, session)

    async def reconnect_socket(self, old_socket, member):
        """Wait until the server has closed `old_socket` and accepts sockets again, and connect."""
        await wait_until(lambda: old_socket.is_closed and self.hub.is_accepting_sockets)
        return await self.connect_socket(member)

    async def connect_socket(self, member):
        return await self.attempt_handshake({"token": member.token})

    async def attempt_handshake(self, auth):
        socket = SocketClient(await self._exit_stack.enter_async_context(aiohttp.ClientSession()))
        self._exit_stack.push_async_callback(socket.client.disconnect)
        with suppress(socketio.exceptions.ConnectionError):
            await socket.client.connect(
                self.url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
            )
        return socket


@asynccontextmanager
async def run_live_server(database_url):
    async with create_harness(database_url) as harness:
        server = build_server(harness.app, LOOPBACK_HOST, 0)
        task = asyncio.create_task(server.serve())
        try:
            await wait_until(lambda: server.started)
            async with AsyncExitStack() as exit_stack:
                yield LiveServer(harness, server, exit_stack)
        finally:
            server.should_exit = True
            await task
