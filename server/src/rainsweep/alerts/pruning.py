from datetime import timedelta

from sqlalchemy import delete, exists
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.alerts.models import AlertEventRow, BulletinRow, StormStateRow
from rainsweep.jobs.job import Job, JobResult
from rainsweep.runtime import Runtime

ALERT_RETENTION = timedelta(days=30)


async def prune_alerts(runtime: Runtime, session: AsyncSession) -> JobResult:
    cutoff = runtime.get_time() - ALERT_RETENTION
    # Counted from the expiry, because the event is what stops a long warning from alerting again.
    deleted_numbers = await session.scalars(
        delete(AlertEventRow).where(AlertEventRow.expires_at < cutoff).returning(AlertEventRow.sequence_number)
    )
    deleted_count = len(deleted_numbers.all())
    is_quoted = exists().where(AlertEventRow.bulletin_digest == BulletinRow.digest)
    await session.execute(delete(BulletinRow).where(BulletinRow.created_at < cutoff, ~is_quoted))
    await session.execute(delete(StormStateRow).where(StormStateRow.advisory_time < cutoff))
    return JobResult({"deleted_count": deleted_count})


PRUNE_ALERTS = Job("prune_alerts", timedelta(hours=1), prune_alerts)
