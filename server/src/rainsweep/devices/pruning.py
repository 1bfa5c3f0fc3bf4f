"""Removes the data of inactive devices, since an app cannot report that it was uninstalled."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.database.id_sets import select_ids
from rainsweep.devices.models import DeviceRow
from rainsweep.jobs.job import Job, JobResult
from rainsweep.places.models import PlaceRow
from rainsweep.premium.models import EntitlementRow
from rainsweep.runtime import Runtime

# It must exceed the app's REFRESH_INTERVAL_MS in core/alerts/refreshServerCopy.ts.
INACTIVE_DEVICE_RETENTION = timedelta(days=180)
# A matcher that alerts one of the locked devices waits until the run ends.
BATCH_SIZE = 500
# Far below PostgreSQL's deadlock_timeout, so that a deadlock fails this job and not a matcher.
LOCK_TIMEOUT = "100ms"

IS_PREMIUM = exists().where(EntitlementRow.device_id == DeviceRow.id, EntitlementRow.premium)
HAS_ALERT_TARGET = or_(
    DeviceRow.push_token.is_not(None),
    DeviceRow.last_fix_at.is_not(None),
    exists().where(PlaceRow.device_id == DeviceRow.id),
)


async def prune_devices(runtime: Runtime, session: AsyncSession) -> JobResult:
    await session.execute(select(func.set_config("lock_timeout", LOCK_TIMEOUT, True)))
    is_inactive = DeviceRow.last_active_on < runtime.get_time().date() - INACTIVE_DEVICE_RETENTION

    free_ids = await _lock_devices(session, is_inactive, ~IS_PREMIUM)
    await session.execute(delete(DeviceRow).where(DeviceRow.id.in_(select_ids(free_ids))))

    # A premium device keeps its token and entitlement, which only the store could restore.
    premium_ids = await _lock_devices(session, is_inactive, IS_PREMIUM, HAS_ALERT_TARGET)
    await session.execute(delete(PlaceRow).where(PlaceRow.device_id.in_(select_ids(premium_ids))))
    await session.execute(
        update(DeviceRow)
        .where(DeviceRow.id.in_(select_ids(premium_ids)))
        .values(push_token=None, last_lat=None, last_lon=None, last_fix_at=None)
    )
    return JobResult({"deleted_count": len(free_ids), "cleared_count": len(premium_ids)})


async def _lock_devices(session: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[UUID]:
    """Skips a device that is locked, such as one whose app has just returned."""
    statement = select(DeviceRow.id).where(*conditions).limit(BATCH_SIZE).with_for_update(skip_locked=True)
    return (await session.scalars(statement)).all()


PRUNE_DEVICES = Job("prune_devices", timedelta(hours=1), prune_devices)
