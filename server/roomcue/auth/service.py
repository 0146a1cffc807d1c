"""Activation and sign-in. No transaction stays open while the mail server is called."""

import logging

from sqlalchemy import select

from roomcue.auth.codes import CODE_LIFETIME, consume_code, discard_undelivered_codes, issue_codes
from roomcue.auth.models import OneTimeCode
from roomcue.auth.schemas import Activation, SessionResponse, Verification
from roomcue.auth.sessions import create_session
from roomcue.context import AppContext
from roomcue.errors import ApiError, ErrorCode
from roomcue.invites.service import accept_invite, get_valid_invite, hash_invite_token
from roomcue.mail.mailer import MailError
from roomcue.mail.messages import OfficeCode, build_code_message
from roomcue.members.models import Member
from roomcue.members.service import find_member_by_email
from roomcue.offices.models import Office
from roomcue.offices.transaction import begin_office_transaction
from roomcue.requests.models import SignalRequest
from roomcue.requests.service import reroute_open_requests

logger = logging.getLogger(__name__)


async def start_activation(context: AppContext, body: Activation) -> None:
    token_hash = hash_invite_token(body.token)
    async with context.autocommit_session_factory() as session:
        invite, office = await get_valid_invite(session, token_hash, context.clock())
    if invite.email != body.email:
        raise ApiError(ErrorCode.EMAIL_NOT_INVITED, "email is not the invited one", field="email")
    row = OneTimeCode(
        office_id=office.id, invite_token_hash=token_hash, display_name=body.display_name
    )
    [code] = await issue_codes(context, body.email, [row])
    await _send_codes(context, row, [OfficeCode(office.name, code)])


async def start_sign_in(context: AppContext, email: str) -> None:
    """Email a code for each office of `email`. The outcome does not show if there are any."""
    async with context.autocommit_session_factory() as session:
        statement = (
            select(Office)
            .join(Member)
            .where(Member.email == email, Member.active, Office.active)
            .order_by(Office.name)
        )
        offices = (await session.scalars(statement)).all()
    rows = [OneTimeCode(office_id=office.id) for office in offices]
    try:
        codes = await issue_codes(context, email, rows)
    except ApiError as error:
        logger.info("Sign-in code withheld: %s", error.message)
        return
    if offices:
        office_codes = [
            OfficeCode(office.name, code) for office, code in zip(offices, codes, strict=True)
        ]
        context.background.start_task("Sign-in email", _send_codes(context, rows[0], office_codes))


async def verify_code(context: AppContext, body: Verification) -> SessionResponse:
    code = await consume_code(context, body.email, body.code)
    async with begin_office_transaction(context, code.office_id) as transaction:
        if code.invite_token_hash is not None and code.display_name is not None:
            await accept_invite(transaction, code.invite_token_hash, code.display_name)
        member = await find_member_by_email(transaction, code.email)
        assert member is not None, "members are never deleted"
        session = await create_session(transaction, member, context.token_key)
        # A request that has fallen back may gain a new provider or admin, or return to its target.
        await reroute_open_requests(transaction, SignalRequest.is_fallback.is_(True))
        return session


async def _send_codes(context: AppContext, row: OneTimeCode, codes: list[OfficeCode]) -> None:
    """Email the `codes` of the batch that `row` belongs to. Raise `mail_unavailable`."""
    try:
        await context.mailer.send(build_code_message(row.email, codes, CODE_LIFETIME))
    except MailError as error:
        logger.warning("Code email failed: %s", error)
        await discard_undelivered_codes(context, row)
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "the mail server is unavailable") from error
