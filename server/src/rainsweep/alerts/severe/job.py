import asyncio
from collections.abc import Mapping, Set
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.events import IS_PENDING, AlertKey, expire_events, insert_events, load_alerted_source_ids
from rainsweep.alerts.models import AlertEventRow
from rainsweep.alerts.severe.recipients import load_nearby_recipients
from rainsweep.alerts.severe.revisions import load_event_versions, revise_events
from rainsweep.alerts.severe.rule import EventVersion, WarningDecision, can_notify, match_warnings
from rainsweep.alerts.severe.source_ids import collect_source_ids
from rainsweep.database.id_sets import select_ids
from rainsweep.jobs.job import Job, JobResult
from rainsweep.layers.warnings.feed import INGEST_WARNINGS
from rainsweep.layers.warnings.service import ActiveWarning, load_active_warnings
from rainsweep.layers.warnings.zones import INGEST_ZONES
from rainsweep.runtime import Runtime


async def match_severe_alerts(runtime: Runtime, session: AsyncSession) -> JobResult:
    now = runtime.get_time()
    active = await load_active_warnings(session, now)
    warnings = list(filter(can_notify, active.warnings)) if active else []
    # Once expired, the undelivered event of a warning that has been extended is renewed below.
    await expire_events(session, AlertEventRow.kind == "severe", AlertEventRow.expires_at <= now)
    source_ids = collect_source_ids(warning.message for warning in warnings)
    alerted_ids = await load_alerted_source_ids(session, "severe", source_ids)

    # A new warning goes to the sender at once. The others are matched again by the next run.
    new_warnings = [warning for warning in warnings if alerted_ids.isdisjoint(collect_source_ids([warning.message]))]
    decision = await _match_nearby_devices(session, new_warnings, {}, now)
    withdrawn_count = 0
    if not decision.drafts:
        version_by_key = await load_event_versions(session, alerted_ids)
        decision = await _match_nearby_devices(session, warnings, version_by_key, now)
        withdrawn_count = await _withdraw_uncovered_events(session, decision.covered_keys)

    alert_count = await insert_events(session, decision.drafts, now)
    revised_count = await revise_events(session, decision.revisions, now)
    counts = {
        "warning_count": len(warnings),
        "alert_count": alert_count,
        "revised_count": revised_count,
        "withdrawn_count": withdrawn_count,
    }
    return JobResult(counts, has_new_data=alert_count > 0)


async def _match_nearby_devices(
    session: AsyncSession, warnings: list[ActiveWarning], version_by_key: Mapping[AlertKey, EventVersion], now: datetime
) -> WarningDecision:
    recipients = await load_nearby_recipients(session, warnings) if warnings else []
    return await asyncio.to_thread(match_warnings, warnings, recipients, version_by_key, now)


async def _withdraw_uncovered_events(session: AsyncSession, covered_keys: Set[AlertKey]) -> int:
    """A phone that comes back online must not announce a warning that has been cancelled for its location."""
    pending_events = await session.execute(
        select(AlertEventRow.id, AlertEventRow.source_id, AlertEventRow.device_id).where(
            IS_PENDING, AlertEventRow.kind == "severe"
        )
    )
    event_ids = [
        event_id for event_id, source_id, device_id in pending_events if (source_id, device_id) not in covered_keys
    ]
    return await expire_events(session, AlertEventRow.id.in_(select_ids(event_ids)))


MATCH_SEVERE_ALERTS = Job(
    "match_severe_alerts",
    timedelta(seconds=30),
    match_severe_alerts,
    runs_after=(INGEST_WARNINGS.name, INGEST_ZONES.name),
)
