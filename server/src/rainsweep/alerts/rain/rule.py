"""Decides which devices to alert to approaching rain."""

import math
from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

import numpy as np

from rainsweep.alerts.events import AlertDraft
from rainsweep.alerts.rain.suppression import Observation, RainSuppression, advance_suppression
from rainsweep.alerts.wording import ClockFormat, format_clock_time
from rainsweep.radar.intensity import MIN_MM_PER_HR_BY_INTENSITY, RainIntensity
from rainsweep.radar.point_forecasts import PointForecasts
from rainsweep.radar.runs import DECIMAL_COUNT, RainRun, find_rain_runs
from rainsweep.radar.summary import format_duration


class RainRecipient(NamedTuple):
    device_id: UUID
    lat: float
    lon: float
    lead_minutes: int
    min_intensity: RainIntensity
    time_zone: str
    uses_24_hour_clock: bool


class RainDecision(NamedTuple):
    drafts: list[AlertDraft]
    # The suppressions that continue. Those that the drafts start are not included.
    suppression_by_device_id: dict[UUID, RainSuppression]


def match_rain(
    recipients: Sequence[RainRecipient],
    forecasts: PointForecasts,
    suppression_by_device_id: Mapping[UUID, RainSuppression],
    now: datetime,
) -> RainDecision:
    """`forecasts` has one row per recipient."""
    suppressions = dict(suppression_by_device_id)
    min_rates = [MIN_MM_PER_HR_BY_INTENSITY[recipient.min_intensity] for recipient in recipients]
    for index, recipient in enumerate(recipients):
        previous = suppressions.pop(recipient.device_id, None)
        if previous and (
            current := advance_suppression(previous, _list_observations(forecasts, index, min_rates[index]), now)
        ):
            suppressions[recipient.device_id] = current

    runs = find_rain_runs(forecasts.mm_per_hr, forecasts.probability, min_rates)
    lead_minutes = np.array([recipient.lead_minutes for recipient in recipients])
    is_available = np.isfinite(forecasts.mm_per_hr[:, :2]).all(axis=1)
    drafts = []
    for index in np.flatnonzero(is_available & (runs.start_minute > 0) & (runs.start_minute <= lead_minutes)).tolist():
        run = runs.get_run(index)
        suppression = suppressions.get(recipients[index].device_id)
        if run and not (suppression and suppression.is_blocking(now)):
            drafts.append(_build_draft(recipients[index], run, bool(forecasts.is_snow[index]), now))
    return RainDecision(drafts, suppressions)


def _list_observations(forecasts: PointForecasts, index: int, min_mm_per_hr: float) -> list[Observation]:
    """An unknown rate is NaN, which is not below the minimum."""
    timestamps, rates = forecasts.observed_timestamps[index].tolist(), forecasts.observed_mm_per_hr[index].tolist()
    return [
        Observation(datetime.fromtimestamp(timestamp, UTC), round(rate, DECIMAL_COUNT) < min_mm_per_hr)
        for timestamp, rate in zip(timestamps, rates, strict=True)
        if not math.isnan(timestamp)
    ]


def _build_draft(recipient: RainRecipient, run: RainRun, is_snow: bool, now: datetime) -> AlertDraft:
    starts_at = now + timedelta(minutes=run.start_minute)
    start_time = format_clock_time(starts_at, starts_at, ClockFormat(recipient.time_zone, recipient.uses_24_hour_clock))
    return AlertDraft(
        device_ids=[recipient.device_id],
        kind="rain",
        source_id=now.isoformat(),
        title=f"{run.intensity.capitalize()} {'snow' if is_snow else 'rain'}",
        body=f"{format_duration(run)}, from {start_time}.",
        starts_at=starts_at,
        ends_at=starts_at + timedelta(minutes=run.duration_minutes) if run.is_end_known else None,
        expires_at=starts_at,
    )
