import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from rainsweep.jobs.job import Job
from rainsweep.jobs.runner import run_job_and_dependents
from rainsweep.runtime import Runtime


@asynccontextmanager
async def schedule_jobs(runtime: Runtime, jobs: Sequence[Job]) -> AsyncIterator[None]:
    enabled_jobs = [job for job in jobs if job.is_enabled(runtime.settings)]
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in enabled_jobs:
        scheduler.add_job(
            run_job_and_dependents,
            "interval",
            args=(runtime, job, enabled_jobs),
            kwargs={"is_scheduled": True},
            name=job.name,
            seconds=job.interval.total_seconds(),
            # By default APScheduler waits one interval before the first run and skips a run that is 1 s late.
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
            # A slow dependent must not suppress the next poll. The advisory lock prevents overlapping runs.
            max_instances=10,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
        # `shutdown` cancels the running jobs on the next iteration of the event loop.
        await asyncio.sleep(0)
