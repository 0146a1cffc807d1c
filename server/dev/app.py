"""What the dev server and the fixture server add to the application."""

import socket
import sys

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.mailbox import Mailbox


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
