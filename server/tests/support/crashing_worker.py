"""A worker that runs jobs in order and kills its own process just before the last of them commits.

Arguments: TIME JOB_NAME... Settings come from the environment.
"""

import asyncio
import signal
import sys
from dataclasses import replace
from datetime import datetime

from rainsweep.alerts.jobs import ALERT_JOBS
from rainsweep.jobs.runner import run_job
from rainsweep.production import create_production_services
from rainsweep.runtime import open_runtime
from rainsweep.settings import Settings


async def run_jobs_and_crash(time, job_names):
    job_by_name = {job.name: job for job in ALERT_JOBS}
    *completed_jobs, killed_job = [job_by_name[name] for name in job_names]

    async def run_and_crash(runtime, session):
        await killed_job.run(runtime, session)
        signal.raise_signal(signal.SIGKILL)

    async with open_runtime(Settings(), replace(create_production_services(), get_time=lambda: time)) as runtime:
        for job in [*completed_jobs, replace(killed_job, run=run_and_crash)]:
            await run_job(runtime, job)


if __name__ == "__main__":
    asyncio.run(run_jobs_and_crash(datetime.fromisoformat(sys.argv[1]), sys.argv[2:]))
