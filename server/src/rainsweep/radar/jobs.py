from rainsweep.jobs.job import Job

RADAR_JOBS: list[Job] = []
