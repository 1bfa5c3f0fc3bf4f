from datetime import timedelta

from sqlalchemy import delete, exists
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.models import AlertEventRow, BulletinRow, StormStateRow
from rainsweep.alerts.severe.source_ids import collect_source_ids
from rainsweep.jobs.job import Job, JobResult
from rainsweep.layers.warnings.feed import WARNINGS_FEED
from rainsweep.layers.warnings.lifecycle import select_snapshot_messages
from rainsweep.runtime import Runtime

ALERT_RETENTION = timedelta(days=30)


async def prune_alerts(runtime: Runtime, session: AsyncSession) -> JobResult:
    now = runtime.get_time()
    cutoff = now - ALERT_RETENTION
    snapshot = await WARNINGS_FEED.load_snapshot(session)
    # The event is what stops a long warning from alerting again, also for a device that left it and returns.
    active_ids = collect_source_ids(select_snapshot_messages(snapshot, now) if snapshot else [])
    deleted_numbers = await session.scalars(
        delete(AlertEventRow)
        .where(AlertEventRow.expires_at < cutoff, AlertEventRow.source_id.not_in(active_ids))
        .returning(AlertEventRow.sequence_number)
    )
    deleted_count = len(deleted_numbers.all())
    is_quoted = exists().where(AlertEventRow.bulletin_digest == BulletinRow.digest)
    await session.execute(delete(BulletinRow).where(BulletinRow.created_at < cutoff, ~is_quoted))
    await session.execute(delete(StormStateRow).where(StormStateRow.advisory_time < cutoff))
    return JobResult({"deleted_count": deleted_count})


PRUNE_ALERTS = Job("prune_alerts", timedelta(hours=1), prune_alerts)
