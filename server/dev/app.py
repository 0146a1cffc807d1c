"""What the dev server and the fixture server add to the application."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.mailbox import Mailbox


def add_dev_features(app: FastAPI, mailbox: Mailbox) -> None:
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    app.add_api_route("/dev/mailbox", mailbox.list_messages)
