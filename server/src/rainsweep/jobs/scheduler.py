import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.exc import SQLAlchemyError

from rainsweep.jobs.job import Job
from rainsweep.jobs.runner import run_dependents, run_job, run_job_and_dependents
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
    wake_tasks = [
        _start_wake_task(runtime, scheduler, job, job.wake_topic, enabled_jobs)
        for job in enabled_jobs
        if job.wake_topic
    ]
    scheduler.start()
    try:
        yield
    finally:
        for task in wake_tasks:
            task.cancel()
        scheduler.shutdown(wait=False)
        # `shutdown` cancels the running jobs on the next iteration of the event loop.
        await asyncio.sleep(0)


def _start_wake_task(
    runtime: Runtime, scheduler: AsyncIOScheduler, job: Job, topic: str, all_jobs: Sequence[Job]
) -> asyncio.Task[None]:
    """Run `job` on each notification on `topic`. Those that arrive during a run cause one more run."""
    is_requested = asyncio.Event()
    runtime.notifications.subscribe_to_topic(topic, lambda payload: is_requested.set())

    async def run_on_request() -> None:
        while await is_requested.wait():
            is_requested.clear()
            # During a database outage the runner logs the failure and then fails to store it.
            with suppress(SQLAlchemyError):
                result = await run_job(runtime, job)
                # Awaiting a slow dependent would hold back the next notification's run.
                if result and result.has_new_data:
                    scheduler.add_job(run_dependents, args=(runtime, job, all_jobs), misfire_grace_time=None)

    return asyncio.create_task(run_on_request())
