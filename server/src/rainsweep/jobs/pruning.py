from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.jobs.job import Job, JobResult
from rainsweep.jobs.models import JobRunRow
from rainsweep.runtime import Runtime

JOB_LOG_RETENTION = timedelta(days=7)


async def prune_job_log(runtime: Runtime, session: AsyncSession) -> JobResult:
    cutoff = runtime.get_time() - JOB_LOG_RETENTION
    deleted_ids = await session.scalars(delete(JobRunRow).where(JobRunRow.started_at < cutoff).returning(JobRunRow.id))
    return JobResult({"deleted_count": len(deleted_ids.all())})


PRUNE_JOB_LOG = Job("prune_job_log", timedelta(hours=1), prune_job_log)
