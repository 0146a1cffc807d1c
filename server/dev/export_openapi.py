"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from dev.databases import DEFAULT_DATABASE_URL
from dev.fake_push_gateway import FakePushGateway
from dev.mailbox import Mailbox
from dev.settings import build_dev_settings
from roomcue.app import create_app
from roomcue.clock import get_system_time

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    app = create_app(
        build_dev_settings(DEFAULT_DATABASE_URL),
        mailer=Mailbox(),
        push_gateway=FakePushGateway(),
        clock=get_system_time,
    )
    return json.dumps(app.openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi())
