"""Activation and sign-in. No transaction is in progress while the mail server is called."""

import logging

from sqlalchemy import select

from roomcue.auth.codes import (
    CODE_LIFETIME,
    build_redeemable_condition,
    check_code,
    discard_undelivered_code,
    issue_codes,
)
from roomcue.auth.models import OneTimeCode
from roomcue.auth.redemption import redeem_code
from roomcue.auth.schemas import Activation, SessionResponse, Verification
from roomcue.context import AppContext
from roomcue.errors import ApiError, ErrorCode
from roomcue.invites.service import accept_invite, get_valid_invite, hash_invite_token
from roomcue.mail.mailer import MailError, UnconfirmedMailError
from roomcue.mail.messages import OfficeCode, build_code_message
from roomcue.members.models import Member
from roomcue.members.service import find_member_by_email
from roomcue.offices.models import Office
from roomcue.offices.transaction import begin_office_transaction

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
    try:
        await _send_codes(context, body.email, [OfficeCode(office.name, code)])
    except MailError as error:
        logger.warning("Activation email failed: %s", error)
        await discard_undelivered_code(context, row)
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "the mail server is unavailable") from error


async def start_sign_in(context: AppContext, email: str) -> None:
    """Email a code for each office of `email`. The result does not depend on their number.

    A code whose email fails still counts towards the limits. Otherwise only the addresses without
    an office would reach them during a mail outage.
    """
    async with context.autocommit_session_factory() as session:
        statement = (
            select(Office)
            .join(Member)
            .where(Member.email == email, Member.active, Office.active)
            .order_by(Office.name)
        )
        offices = (await session.scalars(statement)).all()
    if not offices:
        await issue_codes(context, email, [OneTimeCode(office_id=None)])
        return
    rows = [OneTimeCode(office_id=office.id) for office in offices]
    codes = await issue_codes(context, email, rows)
    office_codes = [
        OfficeCode(office.name, code) for office, code in zip(offices, codes, strict=True)
    ]
    context.background.start_task("Sign-in email", _send_codes(context, email, office_codes))


async def verify_code(context: AppContext, body: Verification) -> SessionResponse:
    checked_code = await check_code(context, body)
    assert checked_code.office_id is not None, "check_code skips the codes without an office"
    invalid_error = ApiError(ErrorCode.INVALID_CODE, "code was used or cancelled")
    async with begin_office_transaction(context, checked_code.office_id) as transaction:
        # Loaded again under the office's lock, because a concurrent call may have used it.
        code = await transaction.session.scalar(
            select(OneTimeCode).where(
                OneTimeCode.id == checked_code.id,
                build_redeemable_condition(OneTimeCode, body.client_id, transaction.now),
            )
        )
        if code is None:
            raise invalid_error
        if code.invite_token_hash and code.display_name and code.used_at is None:
            await accept_invite(transaction, code.invite_token_hash, code.display_name)
        member = await find_member_by_email(transaction, code.email)
        if member is not None and not member.active:
            raise ApiError(ErrorCode.MEMBER_DEACTIVATED, "the code's member is deactivated")
        if member is None or code.is_cancelled:
            raise invalid_error
        response = await redeem_code(transaction, code, member, body, context.token_key)
        if response is None:
            raise invalid_error
        return response


async def _send_codes(context: AppContext, email: str, codes: list[OfficeCode]) -> None:
    """Raise `MailError` only if the message is certain not to arrive."""
    try:
        await context.mailer.send(build_code_message(email, codes, CODE_LIFETIME))
    except UnconfirmedMailError as error:
        logger.warning("Code email is unconfirmed: %s", error)
