import asyncio
import time
from dataclasses import replace
from datetime import timedelta
from unittest.mock import AsyncMock

from rainsweep.database.notifications import publish_notification
from rainsweep.jobs.job import Job, JobResult
from rainsweep.jobs.scheduler import schedule_jobs
from tests.support.polling import wait_until


def build_hourly_job():
    return Job("hourly", timedelta(hours=1), AsyncMock(return_value=JobResult()))


async def publish_wake_notification(runtime):
    async with runtime.create_session.begin() as session:
        await publish_notification(session, "wake")


async def test_first_run_does_not_wait_for_an_interval(runtime):
    job = build_hourly_job()

    async with schedule_jobs(runtime, [job]):
        assert await wait_until(lambda: job.run.await_count) == 1


async def test_run_is_not_skipped_when_the_event_loop_was_blocked(runtime):
    job = build_hourly_job()

    async with schedule_jobs(runtime, [job]):
        time.sleep(1.3)  # noqa: ASYNC251
        assert await wait_until(lambda: job.run.await_count) == 1


async def test_hung_job_does_not_delay_another_job(runtime):
    hung_job = Job("hung", timedelta(hours=1), lambda runtime, session: asyncio.Event().wait())
    job = build_hourly_job()

    async with schedule_jobs(runtime, [hung_job, job]):
        assert await wait_until(lambda: job.run.await_count) == 1


async def test_notification_on_the_wake_topic_starts_the_job_within_its_interval(runtime):
    job = replace(build_hourly_job(), wake_topic="wake")

    async with schedule_jobs(runtime, [job]):
        await wait_until(lambda: job.run.await_count)
        await publish_wake_notification(runtime)

        assert await wait_until(lambda: job.run.await_count == 2)


async def test_hung_dependent_does_not_delay_the_next_notification(runtime):
    async def wait_forever(runtime, session):
        await asyncio.Event().wait()

    job = replace(build_hourly_job(), wake_topic="wake")
    job.run.side_effect = [JobResult(), JobResult(has_new_data=True), JobResult()]
    dependent = Job("hung", timedelta(hours=1), wait_forever, runs_after=(job.name,))

    async with schedule_jobs(runtime, [job, dependent]):
        await wait_until(lambda: job.run.await_count)
        await publish_wake_notification(runtime)
        await wait_until(lambda: job.run.await_count == 2)
        await publish_wake_notification(runtime)

        assert await wait_until(lambda: job.run.await_count == 3)
