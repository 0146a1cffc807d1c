from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from roomcue.offices.transaction import OfficeTransaction
from roomcue.prefs.models import DevicePrefs
from roomcue.prefs.schemas import DevicePrefsUpdate

# A reinstalled app or a cleared browser leaves its row behind, so the stalest rows are dropped.
MAX_DEVICE_COUNT = 50


async def list_prefs(session: AsyncSession, member_id: UUID) -> Sequence[DevicePrefs]:
    """Return the member's preferences, the most recently saved first."""
    statement = select(DevicePrefs).where(DevicePrefs.member_id == member_id)
    return (await session.scalars(statement.order_by(DevicePrefs.updated_at.desc()))).all()


async def save_prefs(
    transaction: OfficeTransaction, member_id: UUID, device_id: str, body: DevicePrefsUpdate
) -> DevicePrefs:
    session = transaction.session
    prefs_by_device = {prefs.device_id: prefs for prefs in await list_prefs(session, member_id)}
    prefs = prefs_by_device.pop(device_id, None) or DevicePrefs(
        office_id=transaction.office_id, member_id=member_id, device_id=device_id
    )
    for stale_prefs in list(prefs_by_device.values())[MAX_DEVICE_COUNT - 1 :]:
        await session.delete(stale_prefs)
    prefs.apply_changes({**dict(body), "updated_at": transaction.now})
    session.add(prefs)
    return prefs


async def delete_prefs(transaction: OfficeTransaction, member_id: UUID, device_id: str) -> None:
    await transaction.session.execute(
        delete(DevicePrefs).filter_by(member_id=member_id, device_id=device_id)
    )
