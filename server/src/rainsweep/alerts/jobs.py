from datetime import timedelta

from rainsweep.alerts.pruning import PRUNE_ALERTS
from rainsweep.alerts.quakes.job import MATCH_QUAKE_ALERTS
from rainsweep.alerts.rain.job import MATCH_RAIN_ALERTS
from rainsweep.alerts.severe.job import MATCH_SEVERE_ALERTS
from rainsweep.alerts.tropical.job import MATCH_TROPICAL_ALERTS
from rainsweep.jobs.job import Job
from rainsweep.push.sender import send_pending_alerts

MATCHER_JOBS = [MATCH_SEVERE_ALERTS, MATCH_RAIN_ALERTS, MATCH_TROPICAL_ALERTS, MATCH_QUAKE_ALERTS]

SEND_ALERTS = Job(
    "send_alerts", timedelta(seconds=30), send_pending_alerts, runs_after=tuple(job.name for job in MATCHER_JOBS)
)

ALERT_JOBS = [*MATCHER_JOBS, SEND_ALERTS, PRUNE_ALERTS]
