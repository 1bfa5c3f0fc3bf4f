"""Decides which devices to alert to approaching rain."""

import math
from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

import numpy as np

from rainsweep.alerts.events import AlertDraft
from rainsweep.alerts.rain.suppression import Observation, RainSuppression, advance_suppression
from rainsweep.alerts.wording import ClockFormat, format_time_of_day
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

    @property
    def min_mm_per_hr(self) -> float:
        return MIN_MM_PER_HR_BY_INTENSITY[self.min_intensity]


class RainDecision(NamedTuple):
    drafts: list[AlertDraft]
    # The suppressions that continue. Those that the drafts start are not included.
    suppression_by_device_id: dict[UUID, RainSuppression]
    # What each alert that has not reached its phone must say now. None withdraws it.
    revision_by_device_id: dict[UUID, AlertDraft | None]


def match_rain(
    recipients: Sequence[RainRecipient],
    forecasts: PointForecasts,
    suppression_by_device_id: Mapping[UUID, RainSuppression],
    now: datetime,
) -> RainDecision:
    """`forecasts` has one row per recipient."""
    decision = RainDecision([], _advance_suppressions(recipients, forecasts, suppression_by_device_id, now), {})
    min_rates = [recipient.min_mm_per_hr for recipient in recipients]
    runs = find_rain_runs(forecasts.mm_per_hr, forecasts.probability, min_rates)
    is_available = np.isfinite(forecasts.mm_per_hr[:, :2]).all(axis=1)
    for index in np.flatnonzero(is_available).tolist():
        recipient, is_snow = recipients[index], bool(forecasts.is_snow[index])
        upcoming_run = runs.get_run(index) if 0 < runs.start_minute[index] <= recipient.lead_minutes else None
        suppression = decision.suppression_by_device_id.get(recipient.device_id)
        if suppression and suppression.is_blocking(now):
            if suppression.alert_delivered_at is None:
                revision = _build_draft(recipient, upcoming_run, is_snow, now) if upcoming_run else None
                decision.revision_by_device_id[recipient.device_id] = revision
        elif upcoming_run:
            decision.drafts.append(_build_draft(recipient, upcoming_run, is_snow, now))
    return decision


def _advance_suppressions(
    recipients: Sequence[RainRecipient],
    forecasts: PointForecasts,
    suppression_by_device_id: Mapping[UUID, RainSuppression],
    now: datetime,
) -> dict[UUID, RainSuppression]:
    suppressions = dict(suppression_by_device_id)
    for index, recipient in enumerate(recipients):
        if previous := suppressions.pop(recipient.device_id, None):
            observations = _list_observations(forecasts, index, recipient.min_mm_per_hr)
            if current := advance_suppression(previous, observations, now):
                suppressions[recipient.device_id] = current
    return suppressions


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
    start_time = format_time_of_day(starts_at, ClockFormat(recipient.time_zone, recipient.uses_24_hour_clock))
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
