"""What the dev server, the fixture server and the benchmarks share."""

import socket
import sys
from contextlib import aclosing

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fake_push_gateway import FakePushGateway
from dev.mailbox import Mailbox
from dev.settings import build_dev_settings
from roomcue.clock import get_system_time
from roomcue.context import AppContext


def open_dev_context(database_url: str) -> aclosing[AppContext]:
    """Open a context with stand-ins, for work outside a server such as seeding."""
    settings = build_dev_settings(database_url)
    return aclosing(
        AppContext(
            settings, mailer=Mailbox(), push_gateway=FakePushGateway(), clock=get_system_time
        )
    )


def add_dev_features(app: FastAPI, mailbox: Mailbox) -> None:
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    app.add_api_route("/dev/mailbox", mailbox.list_messages)


def exit_if_port_taken(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError:
        sys.exit(f"Port {port} is in use. Stop the program that uses it, or choose another port.")
