"""The server for the app's tests. It listens on loopback and exits when its stdin closes."""

import logging
import os
import signal
import sys
import threading

import click

from dev.app import add_dev_features
from dev.clock import AdjustableClock
from dev.databases import (
    create_database,
    drop_database,
    exit_on_database_error,
    get_database_url,
    list_database_names,
)
from dev.fake_push_gateway import FakePushGateway
from dev.fixture_routes import create_fixture_router
from dev.mailbox import Mailbox
from dev.ports import exit_if_port_in_use
from dev.settings import LOOPBACK_HOST, build_dev_settings
from roomcue.app import create_app
from roomcue.migrations import apply_migrations
from roomcue.server import run_server

TEST_DATABASE_PREFIX = "roomcue_test_"


def _terminate_on_stdin_close() -> None:
    # Unbuffered: a daemon thread that holds the lock of `sys.stdin` aborts the interpreter's exit.
    while os.read(sys.stdin.fileno(), 1024):
        pass
    os.kill(os.getpid(), signal.SIGTERM)


def _serve_fixtures(database_url: str, port: int) -> None:
    settings = build_dev_settings(
        database_url, database_pool_size=4, public_url=f"http://{LOOPBACK_HOST}:{port}"
    )
    mailbox = Mailbox()
    clock = AdjustableClock()
    app = create_app(settings, mailer=mailbox, clock=clock)
    push_gateway = FakePushGateway(app.state.context.push_gateway, clock)
    app.state.context.push_gateway = push_gateway
    add_dev_features(app, mailbox)
    app.include_router(create_fixture_router(clock, mailbox, push_gateway))
    threading.Thread(target=_terminate_on_stdin_close, daemon=True).start()
    exit_if_port_in_use(LOOPBACK_HOST, port)
    run_server(app, LOOPBACK_HOST, port, logging.ERROR)


@click.command(help=__doc__)
@click.option("--database", required=True, help="A database name on DATABASE_URL's server.")
@click.option("--port", type=click.IntRange(1, 65535))
@click.option("--create", is_flag=True, help="Only create the database and print its address.")
@click.option("--drop-all", is_flag=True, help="Only drop every database with this name prefix.")
def main(database: str, port: int | None, create: bool, drop_all: bool) -> None:
    with exit_on_database_error():
        database_url = get_database_url(database)
        if drop_all:
            if not database.startswith(TEST_DATABASE_PREFIX):
                raise click.UsageError(
                    f"--database {database} must start with {TEST_DATABASE_PREFIX} for --drop-all."
                )
            for name in list_database_names(prefix=database):
                drop_database(get_database_url(name))
        elif create:
            create_database(database_url)
            click.echo(database_url)
        elif port is not None:
            create_database(database_url)
            apply_migrations(database_url)
            _serve_fixtures(database_url, port)
        else:
            raise click.UsageError("Give one of --port, --create and --drop-all.")


if __name__ == "__main__":
    main()
