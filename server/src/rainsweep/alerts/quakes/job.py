import asyncio
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.events import insert_events, load_alerted_keys
from rainsweep.alerts.models import AlertPrefsRow
from rainsweep.alerts.quakes.revisions import revise_undelivered_events
from rainsweep.alerts.quakes.rule import QuakeRecipient, is_recent_earthquake, match_quakes
from rainsweep.alerts.recipients import ALERT_LAT, ALERT_LON, apply_default, select_recipients
from rainsweep.devices.models import DeviceRow
from rainsweep.jobs.job import Job, JobResult
from rainsweep.layers.quakes.feed import QUAKES_FEED
from rainsweep.layers.quakes.schemas import QuakeRecord
from rainsweep.runtime import Runtime


async def match_quake_alerts(runtime: Runtime, session: AsyncSession) -> JobResult:
    now = runtime.get_time()
    snapshot = await QUAKES_FEED.load_snapshot(session)
    quakes = snapshot.records if snapshot else []
    # Renewal comes first, or a quake that returns under another id would alert twice.
    withdrawn_count, renewed_count = await revise_undelivered_events(session, quakes, now)
    recent_quakes = [quake for quake in quakes if is_recent_earthquake(quake, now)]
    alert_count = renewed_count + await _insert_new_events(session, recent_quakes, now)
    counts = {"quake_count": len(recent_quakes), "alert_count": alert_count, "withdrawn_count": withdrawn_count}
    return JobResult(counts, has_new_data=alert_count > 0)


async def _insert_new_events(session: AsyncSession, quakes: list[QuakeRecord], now: datetime) -> int:
    if not quakes:
        return 0
    recipients = await _load_recipients(session, max(quake.mag for quake in quakes))
    alerted_keys = await load_alerted_keys(session, "quake", (quake_id for quake in quakes for quake_id in quake.ids))
    drafts = await asyncio.to_thread(match_quakes, quakes, recipients, alerted_keys, now)
    return await insert_events(session, drafts, now)


async def _load_recipients(session: AsyncSession, max_magnitude: float) -> list[QuakeRecipient]:
    min_magnitude = apply_default(AlertPrefsRow.quake_min_mag)
    statement = select_recipients(
        DeviceRow.id,
        ALERT_LAT,
        ALERT_LON,
        min_magnitude,
        apply_default(AlertPrefsRow.quake_radius_km),
        DeviceRow.speed_unit,
        DeviceRow.time_zone,
        DeviceRow.uses_24_hour_clock,
    ).where(apply_default(AlertPrefsRow.quake), ALERT_LAT.is_not(None), min_magnitude <= max_magnitude)
    return [QuakeRecipient(*row) for row in await session.execute(statement)]


MATCH_QUAKE_ALERTS = Job(
    "match_quake_alerts", timedelta(minutes=5), match_quake_alerts, runs_after=(QUAKES_FEED.build_job().name,)
)
