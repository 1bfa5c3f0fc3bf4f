from rainsweep.jobs.job import Job

FORECAST_JOBS: list[Job] = []
