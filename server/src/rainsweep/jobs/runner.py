"""Runs a job at most once per interval across all workers, and logs the run."""

import asyncio
import time
import zlib
from collections.abc import Sequence
from datetime import timedelta

import structlog
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.jobs.job import Job, JobResult
from rainsweep.jobs.models import JobRunRow
from rainsweep.runtime import Runtime
from rainsweep.upstream.client import UpstreamError

# PostgreSQL ends a hung worker's transaction, and so frees its lock, after this multiple of the job's timeout.
IDLE_TIMEOUT_FACTOR = 1.5

logger = structlog.get_logger()


async def run_job(runtime: Runtime, job: Job, *, is_scheduled: bool = False) -> JobResult | None:
    """Return None if the run failed or was skipped.

    A scheduled run is skipped when another worker holds the lock or has completed this interval.
    Any other run waits for the lock, because the run in progress may have read older data. It does not complete
    the interval: the next scheduled run would be up to two intervals away.
    """
    started_at = runtime.get_time()
    start_seconds = time.perf_counter()
    interval_number = int(started_at.timestamp() // job.interval.total_seconds())

    def build_run_row(result: JobResult, error: str | None) -> JobRunRow:
        return JobRunRow(
            job_name=job.name,
            interval_number=interval_number if is_scheduled else None,
            started_at=started_at,
            duration_ms=round((time.perf_counter() - start_seconds) * 1000),
            counts=dict(result.counts),
            error=error,
        )

    try:
        async with asyncio.timeout(job.timeout.total_seconds()), runtime.create_session.begin() as session:
            if not await _acquire_lock(session, job, should_wait=not is_scheduled):
                return None
            if is_scheduled and await _get_completed_interval(session, job) == interval_number:
                return None
            result = await job.run(runtime, session)
            session.add(build_run_row(result, error=None))
    except Exception as error:
        description = f"{type(error).__name__}: {error}"
        logger.error("job_failed", job=job.name, error=description, exc_info=not isinstance(error, UpstreamError))
        async with runtime.create_session.begin() as session:
            session.add(build_run_row(JobResult(), description.replace("\0", "")))
        return None
    logger.info("job_succeeded", job=job.name, **result.counts)
    return result


async def run_job_and_dependents(
    runtime: Runtime, job: Job, all_jobs: Sequence[Job], *, is_scheduled: bool = False
) -> None:
    result = await run_job(runtime, job, is_scheduled=is_scheduled)
    if result and result.has_new_data:
        await run_dependents(runtime, job, all_jobs)


async def run_dependents(runtime: Runtime, job: Job, all_jobs: Sequence[Job]) -> None:
    dependents = [other for other in all_jobs if job.name in other.runs_after]
    await asyncio.gather(*(run_job_and_dependents(runtime, dependent, all_jobs) for dependent in dependents))


async def _acquire_lock(session: AsyncSession, job: Job, *, should_wait: bool) -> bool:
    idle_timeout_ms = job.timeout * IDLE_TIMEOUT_FACTOR // timedelta(milliseconds=1)
    await session.execute(select(func.set_config("idle_in_transaction_session_timeout", str(idle_timeout_ms), True)))
    lock_key = zlib.crc32(job.name.encode())
    if should_wait:
        await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
        return True
    return bool(await session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))


async def _get_completed_interval(session: AsyncSession, job: Job) -> int | None:
    statement = (
        select(JobRunRow.interval_number)
        .where(JobRunRow.job_name == job.name, JobRunRow.error.is_(None), JobRunRow.interval_number.is_not(None))
        .order_by(JobRunRow.id.desc())
        .limit(1)
    )
    return (await session.scalars(statement)).first()
