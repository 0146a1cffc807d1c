"""Runs an application on Uvicorn."""

import gc
import logging

import uvicorn
from starlette.types import ASGIApp

from roomcue.limits import MAX_BODY_BYTES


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
        timeout_graceful_shutdown=5,
        ws="websockets-sansio",
        ws_max_size=MAX_BODY_BYTES,
        # Socket.IO has its own heartbeat, and compression triples the memory of a socket.
        ws_ping_interval=None,
        ws_per_message_deflate=False,
    )
    return uvicorn.Server(config)


def run_server(app: ASGIApp, host: str, port: int, log_level: int = logging.INFO) -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("roomcue").setLevel(log_level)
    # A full collection pauses for the objects of every open socket, so collections are made rare.
    gc.freeze()
    gc.set_threshold(50_000, 20, 100)
    build_server(app, host, port).run()
