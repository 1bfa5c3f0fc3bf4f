from rainsweep.jobs.job import Job

ALERT_JOBS: list[Job] = []
