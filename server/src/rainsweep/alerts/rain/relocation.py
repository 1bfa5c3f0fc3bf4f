"""A rain alert describes one location, and a phone collects it right after a move, before the next rain check."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.events import IS_PENDING
from rainsweep.alerts.models import AlertEventRow
from rainsweep.alerts.rain.revisions import revise_pending_events
from rainsweep.alerts.recipients import ALERT_LAT, ALERT_LON, select_recipients
from rainsweep.devices.models import DeviceRow
from rainsweep.geometry import compute_distance_km

# Rain at 40 km/h covers this distance in about one interval of the rain check.
MAX_MOVE_KM = 3


@asynccontextmanager
async def withdraw_rain_alert_on_move(session: AsyncSession, device_id: UUID, now: datetime) -> AsyncIterator[None]:
    """Withdraw the pending rain alert if the block removes the alert location or moves it beyond MAX_MOVE_KM."""
    previous_location = await _find_pending_alert_location(session, device_id)
    yield
    if previous_location is None:
        return
    location = await _find_pending_alert_location(session, device_id)
    if location is None or compute_distance_km(*previous_location, *location) > MAX_MOVE_KM:
        await revise_pending_events(session, {device_id: None}, now)


async def _find_pending_alert_location(session: AsyncSession, device_id: UUID) -> tuple[float, float] | None:
    """Return the device's alert location as (lat, lon), or None if it has none or no pending rain alert."""
    statement = (
        select_recipients(ALERT_LAT, ALERT_LON)
        .join(AlertEventRow, AlertEventRow.device_id == DeviceRow.id)
        .where(DeviceRow.id == device_id, ALERT_LAT.is_not(None), AlertEventRow.kind == "rain", IS_PENDING)
    )
    row = (await session.execute(statement)).one_or_none()
    return (row.lat, row.lon) if row else None
