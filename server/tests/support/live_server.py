"""A second application on Uvicorn, with its listener, scheduler and sockets running."""

import asyncio
from contextlib import AsyncExitStack, asynccontextmanager, suppress

import aiohttp
import socketio

from dev.settings import LOOPBACK_HOST
from roomcue.server import build_server
from tests.support.harness import TIMEOUT_SECONDS, open_harness, wait_until


class SocketClient:
    def __init__(self, http_session):
        self.events = []
        self.refusal_code = None
        self.is_closed = False
        self.client = socketio.AsyncClient(
            reconnection=False, handle_sigint=False, http_session=http_session
        )
        self.client.on("*", lambda name, payload: self.events.append((name, payload)))
        self.client.on("connect_error", self._record_refusal)
        self.client.on("disconnect", self._record_close)

    def get_payloads(self, event_name):
        return [payload for name, payload in self.events if name == event_name]

    async def wait_for_events(self, event_name, count):
        await wait_until(lambda: len(self.get_payloads(event_name)) >= count)
        return self.get_payloads(event_name)

    async def wait_for_event(self, event_name):
        return (await self.wait_for_events(event_name, 1))[0]

    def _record_refusal(self, error):
        self.refusal_code = error["data"]["code"]

    def _record_close(self, reason):
        self.is_closed = True


class LiveServer:
    def __init__(self, harness, url, exit_stack):
        self.harness = harness
        self.hub = harness.app.state.hub
        self.url = url
        self._exit_stack = exit_stack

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
    async with open_harness(database_url) as harness:
        server = build_server(harness.app, LOOPBACK_HOST, 0)
        task = asyncio.create_task(server.serve())
        try:
            await wait_until(lambda: server.started)
            port = server.servers[0].sockets[0].getsockname()[1]
            async with AsyncExitStack() as exit_stack:
                yield LiveServer(harness, f"http://{LOOPBACK_HOST}:{port}", exit_stack)
        finally:
            server.should_exit = True
            await task
