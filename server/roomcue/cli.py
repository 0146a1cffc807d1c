"""The `roomcue` command."""

import asyncio
import sys
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from functools import wraps
from typing import Any, get_args
from uuid import UUID

import click
from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy.exc import DBAPIError

from roomcue.app import create_app
from roomcue.auth.schemas import SignIn
from roomcue.clock import get_system_time
from roomcue.context import AppContext
from roomcue.database import describe_database_error
from roomcue.deployment_checks import run_checks
from roomcue.errors import ApiError, get_validation_message
from roomcue.invites.delivery import send_invite
from roomcue.invites.schemas import InviteCreate
from roomcue.invites.service import create_invite
from roomcue.mail.smtp_mailer import SmtpMailer
from roomcue.members.administration import update_member_and_access
from roomcue.members.schemas import MemberUpdate
from roomcue.members.service import find_member_by_email
from roomcue.migrations import apply_migrations, check_schema_version
from roomcue.offices import service as offices
from roomcue.offices.models import Office, Plan
from roomcue.offices.schemas import OfficeCreate, OfficeUpdate
from roomcue.offices.transaction import begin_office_transaction
from roomcue.pairing.service import issue_pairing_code
from roomcue.server import run_server
from roomcue.settings import DatabaseSettings, Settings, SettingsError, load_settings

_PLAN = click.Choice(get_args(Plan), case_sensitive=False)
_TIME_ZONE_HELP = "An IANA name such as America/Chicago."


class _CommandGroup(click.Group):
    """Reports an expected failure in one line instead of a traceback."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except (SettingsError, ApiError) as error:
            message = str(error)
        except ValidationError as error:
            detail = error.errors()[0]
            name = to_snake(str(detail["loc"][0])).replace("_", " ")
            message = f"Invalid {name}: {get_validation_message(detail)}"
        except DBAPIError as error:
            message = f"Cannot use the database at DATABASE_URL: {describe_database_error(error)}"
        raise click.ClickException(message)


def _load_checked_settings() -> Settings:
    settings = load_settings(Settings)
    check_schema_version(settings.database_url)
    return settings


def _create_adapters(settings: Settings) -> dict[str, Any]:
    return {
        "mailer": SmtpMailer(settings),
        "clock": get_system_time,
    }


def _pass_app_context(command: Callable[..., Awaitable[None]]) -> Callable[..., None]:
    """Run an async command with an `AppContext` as its first argument."""

    async def run_in_context(settings: Settings, options: dict[str, Any]) -> None:
        async with aclosing(AppContext(settings, **_create_adapters(settings))) as context:
            await command(context, **options)

    @wraps(command)
    def run_command(**options: Any) -> None:
        asyncio.run(run_in_context(_load_checked_settings(), options))

    return run_command


@click.group(cls=_CommandGroup)
@click.version_option(package_name="roomcue")
def main() -> None:
    """Run the Roomcue server and manage its offices. Settings come from the environment."""


@main.command()
def migrate() -> None:
    """Bring the database schema up to date."""
    apply_migrations(load_settings(DatabaseSettings).database_url)
    click.echo("The database schema is up to date.")


@main.command()
@click.option("--host", default="127.0.0.1", show_default=True, help="The address to listen on.")
@click.option("--port", default=8000, show_default=True, type=click.IntRange(1, 65535))
def serve(host: str, port: int) -> None:
    """Serve the API, Socket.IO, the jobs and the web app."""
    settings = _load_checked_settings()
    click.echo(f"Starting Roomcue on {host}:{port}")
    run_server(create_app(settings, **_create_adapters(settings)), host, port)


@main.command()
@click.option("--email", required=True, help="The address that receives a test email.")
def check_deployment(email: str) -> None:
    """Try the database, the schema, the mail server, PUBLIC_URL and its WebSocket."""
    exit_status = 0
    for result in run_checks(load_settings(Settings), SignIn(email=email).email):
        label = "OK" if result.has_passed else "FAILED"
        click.echo(f"{label:8}{result.name}: {result.description}")
        if not result.has_passed:
            exit_status = 1
    sys.exit(exit_status)


@main.command()
@click.option("--name", required=True)
@click.option("--admin-email", required=True)
@click.option("--plan", required=True, type=_PLAN)
@click.option("--time-zone", required=True, help=_TIME_ZONE_HELP)
@_pass_app_context
async def create_office(context: AppContext, admin_email: str, **fields: Any) -> None:
    """Create an office and invite its first admin."""
    invite = InviteCreate(email=admin_email, role="admin")
    office = await offices.create_office(context, OfficeCreate(**fields))
    click.echo(_format_office(office))
    await _add_admin(context, office.id, invite)


@main.command()
@_pass_app_context
async def list_offices(context: AppContext) -> None:
    """Print each office's id, plan, state, time zone and name."""
    async with context.autocommit_session_factory() as session:
        for office in await offices.list_offices(session):
            click.echo(_format_office(office))


@main.command()
@click.argument("office_id", type=click.UUID)
@click.option("--name")
@click.option("--plan", type=_PLAN)
@click.option("--time-zone", help=_TIME_ZONE_HELP)
@click.option("--active/--inactive", default=None, help="--inactive signs every member out.")
@_pass_app_context
async def update_office(context: AppContext, office_id: UUID, **fields: Any) -> None:
    """Change an office's name, plan, time zone or state."""
    changes = {name: value for name, value in fields.items() if value is not None}
    if not changes:
        raise click.UsageError("Give at least one option to change.")
    await _get_office(context, office_id)
    async with begin_office_transaction(context, office_id) as transaction:
        office = await offices.update_office(transaction, OfficeUpdate(**changes))
    click.echo(_format_office(office))


@main.command()
@click.argument("office_id", type=click.UUID)
@click.option("--email", required=True)
@_pass_app_context
async def invite_admin(context: AppContext, office_id: UUID, email: str) -> None:
    """Invite a new admin, or promote an existing member."""
    await _require_active_office(context, office_id)
    await _add_admin(context, office_id, InviteCreate(email=email, role="admin"))


@main.command()
@click.argument("office_id", type=click.UUID)
@click.option("--email", required=True)
@_pass_app_context
async def create_pairing_code(context: AppContext, office_id: UUID, email: str) -> None:
    """Print a code and a link that sign a member in without email, once within 10 minutes."""
    email = SignIn(email=email).email
    await _require_active_office(context, office_id)
    async with begin_office_transaction(context, office_id) as transaction:
        member = await find_member_by_email(transaction, email)
        if member is None or not member.active:
            raise click.ClickException(f"No active member of the office has the address {email}.")
        pairing_code = issue_pairing_code(context, transaction, member, issuer_id=None)
    click.echo(f"Pairing code: {pairing_code.code}")
    click.echo(f"Pairing link for {email}: {pairing_code.pairing_url}")


async def _require_active_office(context: AppContext, office_id: UUID) -> None:
    office = await _get_office(context, office_id)
    if not office.active:
        raise click.ClickException("The office is inactive. Run `roomcue update-office --active`.")


async def _get_office(context: AppContext, office_id: UUID) -> Office:
    async with context.autocommit_session_factory() as session:
        return await offices.get_office(session, office_id)


async def _add_admin(context: AppContext, office_id: UUID, body: InviteCreate) -> None:
    async with begin_office_transaction(context, office_id) as transaction:
        member = await find_member_by_email(transaction, body.email)
        if member is None:
            issued = await create_invite(transaction, body, replace_valid=True)
        else:
            promotion = MemberUpdate(role="admin", active=True)
            await update_member_and_access(transaction, member, promotion)
    if member is not None:
        click.echo(f"{body.email} is now an admin and can sign in with that address.")
        return
    invite = await send_invite(context, issued)
    click.echo(f"Activation link for {invite.email}: {invite.activation_url}")
    if not invite.email_sent:
        click.echo("The email was not sent. Pass the link on, and check SMTP_HOST.", err=True)


def _format_office(office: Office) -> str:
    state = "active" if office.active else "inactive"
    return f"{office.id}  {office.plan:5}  {state:8}  {office.time_zone}  {office.name}"
