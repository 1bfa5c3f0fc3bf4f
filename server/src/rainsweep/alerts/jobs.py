import rainsweep.alerts.models  # noqa: F401
from rainsweep.jobs.job import Job

ALERT_JOBS: list[Job] = []
