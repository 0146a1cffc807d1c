from uuid import UUID

from sqlalchemy import exists, select

from roomcue.auth.codes import CODE_LIFETIME, build_redeemable_condition
from roomcue.auth.redemption import redeem_code
from roomcue.auth.schemas import SessionResponse
from roomcue.auth.secret_key import hash_with_secret_key
from roomcue.context import AppContext
from roomcue.errors import ApiError, ErrorCode
from roomcue.members.models import Member
from roomcue.offices.models import Office
from roomcue.offices.transaction import OfficeTransaction, begin_office_transaction
from roomcue.pairing.code_format import format_code, generate_code
from roomcue.pairing.models import PairingCode
from roomcue.pairing.schemas import Pairing, PairingCodeResponse
from roomcue.rooms.models import Room


def issue_pairing_code(
    context: AppContext, transaction: OfficeTransaction, member: Member, *, issuer_id: UUID | None
) -> PairingCodeResponse:
    code = generate_code()
    transaction.session.add(
        PairingCode(
            office_id=transaction.office_id,
            member_id=member.id,
            issuer_id=issuer_id,
            code_hash=hash_with_secret_key(context, code),
            created_at=transaction.now,
        )
    )
    formatted_code = format_code(code)
    return PairingCodeResponse(
        code=formatted_code,
        pairing_url=f"{context.settings.public_url}app/pair#code={formatted_code}",
        expires_at=transaction.now + CODE_LIFETIME,
    )


async def pair_device(context: AppContext, body: Pairing) -> SessionResponse:
    invalid_error = ApiError(
        ErrorCode.PAIRING_CODE_INVALID, "code is unknown, used, cancelled or expired"
    )
    select_code = (
        select(PairingCode)
        .join(Office)
        .join(Member, Member.id == PairingCode.member_id)
        .where(
            PairingCode.code_hash == hash_with_secret_key(context, body.code),
            build_redeemable_condition(PairingCode, body.client_id, context.clock()),
            Office.active,
            Member.active,
            ~exists().where(Room.id == Member.room_id, Room.archived),
        )
    )
    async with context.autocommit_session_factory() as session:
        code = await session.scalar(select_code)
    if code is None:
        raise invalid_error
    async with begin_office_transaction(context, code.office_id) as transaction:
        # Loaded again under the office's lock, because a concurrent call may have used it.
        code = await transaction.session.scalar(select_code)
        if code is None:
            raise invalid_error
        member = await transaction.session.get_one(Member, code.member_id)
        response = await redeem_code(
            transaction, code, member, body, context.token_key, paired_by_id=code.issuer_id
        )
        if response is None:
            raise invalid_error
        return response
