"""The worker process: every periodic job."""

import asyncio
import signal

import structlog

from rainsweep.alerts.jobs import ALERT_JOBS
from rainsweep.devices.pruning import PRUNE_DEVICES
from rainsweep.forecast.jobs import FORECAST_JOBS
from rainsweep.jobs.pruning import PRUNE_JOB_LOG
from rainsweep.jobs.scheduler import schedule_jobs
from rainsweep.layers.registry import LAYERS
from rainsweep.operator.failure_mail import MAIL_JOB_FAILURES
from rainsweep.radar.jobs import RADAR_JOBS
from rainsweep.runtime import open_runtime
from rainsweep.services import Services
from rainsweep.settings import Settings

JOBS = [
    *RADAR_JOBS,
    *FORECAST_JOBS,
    *(job for layer in LAYERS for job in layer.jobs),
    *ALERT_JOBS,
    MAIL_JOB_FAILURES,
    PRUNE_DEVICES,
    PRUNE_JOB_LOG,
]

logger = structlog.get_logger()


async def run_worker(settings: Settings, services: Services) -> None:
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    if disabled_job_names := [job.name for job in JOBS if not job.is_enabled(settings)]:
        logger.warning("jobs_not_configured", jobs=disabled_job_names)
    async with open_runtime(settings, services) as runtime, schedule_jobs(runtime, JOBS):
        await stop_event.wait()
