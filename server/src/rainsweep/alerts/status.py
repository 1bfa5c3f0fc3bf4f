"""Whether the server can alert a device right now. Silence must not be mistaken for good weather."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.jobs import SEND_ALERTS
from rainsweep.alerts.rain.job import MATCH_RAIN_ALERTS
from rainsweep.alerts.recipients import MAX_RAIN_FIX_AGE
from rainsweep.alerts.schemas import AlertLocation, AlertStatus
from rainsweep.alerts.severe.job import MATCH_SEVERE_ALERTS
from rainsweep.devices.models import DeviceRow
from rainsweep.jobs.job import Job
from rainsweep.jobs.models import JobRunRow
from rainsweep.layers.warnings.feed import INGEST_WARNINGS
from rainsweep.layers.warnings.zones import INGEST_ZONES
from rainsweep.places.models import PlaceRow
from rainsweep.radar.minute_forecast import find_current_precipitation
from rainsweep.runtime import Runtime

MAX_JOB_DELAY = timedelta(minutes=5)


async def build_alert_status(runtime: Runtime, session: AsyncSession, device: DeviceRow) -> AlertStatus:
    now = runtime.get_time()
    location = await _find_alert_location(session, device, now)
    return AlertStatus(
        location=location,
        has_radar=bool(location and await find_current_precipitation(runtime, location.lat, location.lon)),
        is_checking_rain=await _have_run_recently(session, now, MATCH_RAIN_ALERTS, SEND_ALERTS),
        is_checking_warnings=await _have_run_recently(
            session, now, INGEST_WARNINGS, INGEST_ZONES, MATCH_SEVERE_ALERTS, SEND_ALERTS
        ),
    )


async def _find_alert_location(session: AsyncSession, device: DeviceRow, now: datetime) -> AlertLocation | None:
    if device.use_saved_place_id and (place := await session.get(PlaceRow, device.use_saved_place_id)):
        return AlertLocation(lat=place.lat, lon=place.lon, place_name=place.name, is_outdated=False)
    if device.last_fix_at is None:
        return None
    is_outdated = now - device.last_fix_at > MAX_RAIN_FIX_AGE
    return AlertLocation(lat=device.last_lat, lon=device.last_lon, place_name=None, is_outdated=is_outdated)


async def _have_run_recently(session: AsyncSession, now: datetime, *jobs: Job) -> bool:
    for job in jobs:
        succeeded_at = await session.scalar(
            select(JobRunRow.started_at)
            .where(JobRunRow.job_name == job.name, JobRunRow.error.is_(None))
            .order_by(JobRunRow.id.desc())
            .limit(1)
        )
        if succeeded_at is None or now - succeeded_at > job.interval + MAX_JOB_DELAY:
            return False
    return True
