import logging

from sqlalchemy import update

from roomcue.context import AppContext
from roomcue.invites.models import Invite
from roomcue.invites.schemas import InviteResponse, IssuedInviteResponse
from roomcue.invites.service import INVITE_LIFETIME, IssuedInvite
from roomcue.mail.mailer import MailError
from roomcue.mail.messages import build_invite_message
from roomcue.offices.transaction import begin_office_transaction

logger = logging.getLogger(__name__)


async def send_invite(context: AppContext, issued: IssuedInvite) -> IssuedInviteResponse:
    """Email the activation link. Call it after the commit; the link is valid even if it fails."""
    invite, token, office_name = issued
    activation_url = f"{context.settings.public_url}app/activate#token={token}"
    message = build_invite_message(
        invite.email, office_name, activation_url, INVITE_LIFETIME, context.settings.android_app_url
    )
    try:
        await context.mailer.send(message)
    except MailError as error:
        logger.warning("Invite email failed: %s", error)
        await _record_failed_email(context, invite)
    fields = dict(InviteResponse.model_validate(invite))
    return IssuedInviteResponse(**fields, activation_url=activation_url)


async def _record_failed_email(context: AppContext, invite: Invite) -> None:
    invite.email_sent = False
    async with begin_office_transaction(context, invite.office_id) as transaction:
        # After a concurrent resend, `token_hash` matches no row.
        await transaction.session.execute(
            update(Invite).where(Invite.token_hash == invite.token_hash).values(email_sent=False)
        )
        transaction.emit_resource_update("invites")
