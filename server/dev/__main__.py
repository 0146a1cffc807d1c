"""The dev server: a seeded office, test logins, and a mailbox in place of SMTP."""

import asyncio
import logging
from uuid import UUID

import click

from dev.app import add_dev_features
from dev.confirming_push_gateway import ConfirmingPushGateway
from dev.context import create_dev_context
from dev.databases import create_database, exit_on_database_error, get_database_url
from dev.logins import create_login_router
from dev.mailbox import Mailbox
from dev.ports import exit_if_port_in_use
from dev.presence import set_presence
from dev.seed import seed_database
from dev.seed.office import MEMBERS
from dev.settings import build_dev_settings
from roomcue.app import create_app
from roomcue.clock import get_system_time
from roomcue.context import AppContext
from roomcue.members.service import list_members
from roomcue.migrations import apply_migrations
from roomcue.server import run_server


async def _run_seed(database_url: str) -> UUID:
    async with create_dev_context(database_url) as context:
        office_id = await seed_database(context)
        await _connect_stand_in_devices(context, office_id)
        return office_id


async def _connect_stand_in_devices(context: AppContext, office_id: UUID) -> None:
    """Connect the sample teammates, also in a database that an earlier run has seeded."""
    async with context.autocommit_session_factory() as session:
        members = await list_members(session, office_id)
    for member in members:
        if member.email in MEMBERS and MEMBERS[member.email].is_connected:
            await set_presence(context, office_id, member.id, is_connected=True)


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
    app = create_app(settings, mailer=mailbox, clock=get_system_time)
    context: AppContext = app.state.context
    context.push_gateway = ConfirmingPushGateway(context, context.push_gateway)
    add_dev_features(app, mailbox)
    app.include_router(create_login_router(office_id))
    click.echo(f"Roomcue dev server: http://localhost:{port} (emails are printed here)")
    run_server(app, host, port, logging.WARNING)


if __name__ == "__main__":
    main()
