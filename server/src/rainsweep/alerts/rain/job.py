import asyncio
from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.events import AlertDraft, expire_events, insert_events
from rainsweep.alerts.models import AlertEventRow, AlertPrefsRow, RainSuppressionRow
from rainsweep.alerts.rain.revisions import revise_pending_events
from rainsweep.alerts.rain.rule import RainRecipient, match_rain
from rainsweep.alerts.rain.suppression import RainSuppression
from rainsweep.alerts.recipients import ALERT_LAT, ALERT_LON, apply_default, build_rain_condition, select_recipients
from rainsweep.database.id_sets import select_ids
from rainsweep.devices.models import DeviceRow
from rainsweep.jobs.job import Job, JobResult
from rainsweep.radar.batch import forecast_locations
from rainsweep.radar.jobs import INGEST_RADAR
from rainsweep.runtime import Runtime


async def match_rain_alerts(runtime: Runtime, session: AsyncSession) -> JobResult:
    now = runtime.get_time()
    recipients = await _load_recipients(session, now)
    lats, lons = [recipient.lat for recipient in recipients], [recipient.lon for recipient in recipients]
    forecasts = await forecast_locations(runtime, lats, lons)
    suppressions = await _load_suppressions(session)

    decision = await asyncio.to_thread(match_rain, recipients, forecasts, suppressions, now)

    # A device can have one pending rain event, so one that has run out would block the next.
    await expire_events(session, AlertEventRow.kind == "rain", AlertEventRow.expires_at <= now)
    alert_count = await insert_events(session, decision.drafts, now)
    await _store_suppression_changes(session, suppressions, decision.suppression_by_device_id)
    await _start_suppressions(session, decision.drafts)
    await revise_pending_events(session, decision.revision_by_device_id, now)
    return JobResult({"device_count": len(recipients), "alert_count": alert_count}, has_new_data=alert_count > 0)


async def _load_recipients(session: AsyncSession, now: datetime) -> list[RainRecipient]:
    statement = select_recipients(
        DeviceRow.id,
        ALERT_LAT,
        ALERT_LON,
        apply_default(AlertPrefsRow.rain_lead_min),
        apply_default(AlertPrefsRow.rain_min_intensity),
        DeviceRow.time_zone,
        DeviceRow.uses_24_hour_clock,
    ).where(build_rain_condition(now))
    return [RainRecipient(*row) for row in await session.execute(statement)]


async def _load_suppressions(session: AsyncSession) -> dict[UUID, RainSuppression]:
    statement = select(
        RainSuppressionRow.device_id,
        AlertEventRow.expires_at,
        AlertEventRow.acknowledged_at,
        RainSuppressionRow.observed_at,
        RainSuppressionRow.dry_since,
    ).join(AlertEventRow, AlertEventRow.id == RainSuppressionRow.event_id)
    return {row[0]: RainSuppression(*row[1:]) for row in await session.execute(statement)}


async def _store_suppression_changes(
    session: AsyncSession, previous: Mapping[UUID, RainSuppression], current: Mapping[UUID, RainSuppression]
) -> None:
    ended_ids = previous.keys() - current.keys()
    await session.execute(delete(RainSuppressionRow).where(RainSuppressionRow.device_id.in_(select_ids(ended_ids))))
    # Both values are frame times, so thousands of devices share a few statements.
    device_ids_by_times = defaultdict(list)
    for device_id, suppression in current.items():
        if suppression != previous[device_id]:
            device_ids_by_times[suppression.observed_at, suppression.dry_since].append(device_id)
    for (observed_at, dry_since), device_ids in device_ids_by_times.items():
        await session.execute(
            update(RainSuppressionRow)
            .where(RainSuppressionRow.device_id.in_(select_ids(device_ids)))
            .values(observed_at=observed_at, dry_since=dry_since)
        )


async def _start_suppressions(session: AsyncSession, drafts: Sequence[AlertDraft]) -> None:
    new_events = select(AlertEventRow.device_id, AlertEventRow.id, AlertEventRow.created_at).where(
        AlertEventRow.kind == "rain", AlertEventRow.source_id.in_({draft.source_id for draft in drafts})
    )
    statement = insert(RainSuppressionRow).from_select(["device_id", "event_id", "observed_at"], new_events)
    await session.execute(
        statement.on_conflict_do_update(index_elements=["device_id"], set_={"event_id": statement.excluded.event_id})
    )


MATCH_RAIN_ALERTS = Job("match_rain_alerts", timedelta(minutes=5), match_rain_alerts, runs_after=(INGEST_RADAR.name,))
