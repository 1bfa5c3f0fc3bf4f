from datetime import timedelta

from rainsweep.forecast.ingestion import ingest_newest_cycle
from rainsweep.jobs.job import Job

INGEST_MODEL_CYCLE = Job(
    "ingest_model_cycle",
    timedelta(minutes=15),
    ingest_newest_cycle,
    timeout=timedelta(minutes=45),
    is_enabled=lambda settings: settings.forecast.url_template is not None,
)

FORECAST_JOBS = [INGEST_MODEL_CYCLE]
