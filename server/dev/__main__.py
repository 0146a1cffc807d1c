"""The dev server: a seeded office, test logins, and a mailbox in place of SMTP."""

import asyncio
import logging
from uuid import UUID

import click

from dev.app import add_dev_features
from dev.context import open_dev_context
from dev.databases import create_database, exit_on_database_error, get_database_url
from dev.logins import create_login_router
from dev.mailbox import Mailbox
from dev.ports import exit_if_port_in_use
from dev.seed import seed_database
from dev.settings import build_dev_settings
from roomcue.app import create_app
from roomcue.clock import get_system_time
from roomcue.migrations import apply_migrations
from roomcue.push.socket_gateway import SocketPushGateway
from roomcue.server import run_server


async def _run_seed(database_url: str) -> UUID:
    async with open_dev_context(database_url) as context:
        return await seed_database(context)


@click.command(help=__doc__)
@click.option("--host", default="0.0.0.0", help="By default every interface, for a phone.")
@click.option("--port", default=8000, show_default=True, type=click.IntRange(1, 65535))
def main(host: str, port: int) -> None:
    exit_if_port_in_use(host, port)
    with exit_on_database_error():
        settings = build_dev_settings(get_database_url())
        create_database(settings.database_url)
        apply_migrations(settings.database_url)
        office_id = asyncio.run(_run_seed(settings.database_url))

    mailbox = Mailbox(prints_messages=True)
    push_gateway = SocketPushGateway(settings.database_url)
    app = create_app(settings, mailer=mailbox, push_gateway=push_gateway, clock=get_system_time)
    add_dev_features(app, mailbox)
    app.include_router(create_login_router(office_id))
    click.echo(f"Roomcue dev server: http://localhost:{port} (emails are printed here)")
    run_server(app, host, port, logging.WARNING)


if __name__ == "__main__":
    main()
