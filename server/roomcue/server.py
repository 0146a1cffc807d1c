"""Runs an application on Uvicorn."""

import gc
import logging
import math
import socket
import sys

import uvicorn
from starlette.types import ASGIApp

from roomcue.deadline import DEADLINE_SECONDS
from roomcue.limits import MAX_BODY_BYTES

# A connection is closed when its client has not read pending data, or a ping, for this long.
CLIENT_READ_TIMEOUT_SECONDS = 30
# Equal to Socket.IO's ping interval, so that a phone's radio wakes once for both pings.
WEBSOCKET_PING_INTERVAL_SECONDS = 25


class _Server(uvicorn.Server):
    async def startup(self, sockets: list[socket.socket] | None = None) -> None:
        """Set `TCP_USER_TIMEOUT` on the listening sockets, from which connections inherit it.

        Uvicorn closes a connection only after its send buffer has drained, which never happens
        if the client does not read.
        """
        await super().startup(sockets)
        if sys.platform == "linux":
            timeout_ms = round(CLIENT_READ_TIMEOUT_SECONDS * 1000)
            for server in self.servers:
                for listener in server.sockets:
                    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_USER_TIMEOUT, timeout_ms)


def build_server(app: ASGIApp, host: str, port: int) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        log_config=None,
        log_level="warning",
        access_log=False,
        server_header=False,
        backlog=4096,
        # Longer than a proxy keeps an idle connection, so that the proxy closes it first.
        timeout_keep_alive=130,
        timeout_graceful_shutdown=math.ceil(DEADLINE_SECONDS),
        ws="websockets-sansio",
        ws_max_size=MAX_BODY_BYTES,
        # Unlike Socket.IO's ping, this one has a random payload, so a pong proves that it was read.
        ws_ping_interval=WEBSOCKET_PING_INTERVAL_SECONDS,
        ws_ping_timeout=CLIENT_READ_TIMEOUT_SECONDS,
        # Compression triples the memory of a socket.
        ws_per_message_deflate=False,
    )
    return _Server(config)


def run_server(app: ASGIApp, host: str, port: int, log_level: int = logging.INFO) -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("roomcue").setLevel(log_level)
    # While a job runs longer than its interval, APScheduler would warn about each skipped run.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    # A full garbage collection traverses the objects of every socket, which blocks the event loop.
    gc.freeze()
    gc.set_threshold(50_000, 20, 100)
    build_server(app, host, port).run()
