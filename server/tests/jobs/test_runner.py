import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

from sqlalchemy import select, text

from rainsweep.devices.models import DeviceRow
from rainsweep.jobs.job import Job, JobResult
from rainsweep.jobs.models import JobRunRow
from rainsweep.jobs.pruning import PRUNE_JOB_LOG
from rainsweep.jobs.runner import run_job, run_job_and_dependents


def build_job(name="example", run=None, **options):
    return Job(name, timedelta(minutes=5), run or AsyncMock(return_value=JobResult()), **options)


async def list_rows(runtime, row_type):
    async with runtime.create_session() as session:
        return (await session.scalars(select(row_type))).all()


async def test_two_workers_run_a_job_once_per_interval(runtime, clock):
    job = build_job()

    for _ in range(5):
        await asyncio.gather(*(run_job(runtime, job, is_scheduled=True) for _ in range(2)))
        clock.advance_time(minutes=2)
        await run_job(runtime, job, is_scheduled=True)
        clock.advance_time(minutes=3)

    assert job.run.await_count == 5


async def test_successful_run_is_logged_with_its_counts(runtime):
    await run_job(runtime, build_job(run=AsyncMock(return_value=JobResult({"record_count": 3}))))

    assert [(row.counts, row.error) for row in await list_rows(runtime, JobRunRow)] == [({"record_count": 3}, None)]


async def test_failed_run_is_logged_with_its_error(runtime):
    await run_job(runtime, build_job(run=AsyncMock(side_effect=ValueError("bad body"))))

    assert [row.error for row in await list_rows(runtime, JobRunRow)] == ["ValueError: bad body"]


async def test_failed_run_rolls_back_its_writes(runtime):
    async def write_and_fail(runtime, session):
        session.add(DeviceRow(platform="ios", created_at=runtime.get_time()))
        await session.flush()
        raise ValueError("bad body")

    await run_job(runtime, build_job(run=write_and_fail))

    assert await list_rows(runtime, DeviceRow) == []


async def test_run_past_its_timeout_fails(runtime):
    job = build_job(run=lambda runtime, session: asyncio.Event().wait(), timeout=timedelta(milliseconds=200))

    assert await run_job(runtime, job) is None


async def test_database_limits_how_long_a_hung_worker_holds_the_lock(runtime):
    async def read_idle_timeout(runtime, session):
        return JobResult({await session.scalar(text("SHOW idle_in_transaction_session_timeout")): 1})

    result = await run_job(runtime, build_job(run=read_idle_timeout, timeout=timedelta(minutes=2)))

    assert list(result.counts) == ["3min"]


async def test_new_data_starts_a_dependent_that_already_ran_in_this_interval(runtime):
    source = build_job("source", AsyncMock(return_value=JobResult(has_new_data=True)))
    dependent = build_job("dependent", runs_after=("source",))
    await run_job(runtime, dependent, is_scheduled=True)

    await run_job_and_dependents(runtime, source, [source, dependent])

    assert dependent.run.await_count == 2


async def test_run_on_new_data_does_not_replace_the_scheduled_run(runtime):
    job = build_job()
    await run_job(runtime, job)

    await run_job(runtime, job, is_scheduled=True)

    assert job.run.await_count == 2


async def test_unchanged_data_starts_no_dependent(runtime):
    source = build_job("source")
    dependent = build_job("dependent", runs_after=("source",))

    await run_job_and_dependents(runtime, source, [source, dependent])

    assert dependent.run.await_count == 0


async def test_pruning_deletes_runs_past_the_retention(runtime, clock):
    await run_job(runtime, build_job("old"))
    clock.advance_time(days=7, seconds=1)

    await run_job(runtime, PRUNE_JOB_LOG)

    assert [row.job_name for row in await list_rows(runtime, JobRunRow)] == ["prune_job_log"]
