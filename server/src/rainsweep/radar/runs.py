"""Finds the first run of consecutive minutes in which rain is likely."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike, NDArray

from rainsweep.radar.intensity import RainIntensity, classify_intensity

FORECAST_MINUTES = 60
MIN_PROBABILITY = 0.6
NO_RUN = -1
# Limits apply to the values as the API reports them. Unrounded, float32(7.6) would be below 7.6.
DECIMAL_COUNT = 3


@dataclass(frozen=True)
class RainRun:
    # 0 when it is already raining.
    start_minute: int
    # Inclusive.
    end_minute: int
    peak_mm_per_hr: float
    # False when the run lasts until minute 60 or until a minute that radar cannot see.
    is_end_known: bool

    @property
    def duration_minutes(self) -> int:
        return self.end_minute - max(self.start_minute, 1) + 1

    @property
    def intensity(self) -> RainIntensity:
        return classify_intensity(self.peak_mm_per_hr)

    @property
    def reaches_minute_60(self) -> bool:
        return self.end_minute == FORECAST_MINUTES


@dataclass(frozen=True)
class RainRuns:
    """The fields of RainRun for many points. `start_minute` is NO_RUN where no minute qualifies."""

    start_minute: NDArray[np.intp]
    end_minute: NDArray[np.intp]
    peak_mm_per_hr: NDArray[np.float64]
    is_end_known: NDArray[np.bool_]

    def get_run(self, index: int) -> RainRun | None:
        if self.start_minute[index] == NO_RUN:
            return None
        return RainRun(
            int(self.start_minute[index]),
            int(self.end_minute[index]),
            float(self.peak_mm_per_hr[index]),
            bool(self.is_end_known[index]),
        )


def round_values(values: ArrayLike) -> NDArray[np.float64]:
    return np.asarray(values, np.float64).round(DECIMAL_COUNT)


def find_rain_runs(mm_per_hr: ArrayLike, probability: ArrayLike, min_mm_per_hr: ArrayLike) -> RainRuns:
    """`mm_per_hr` and `probability` are [N, 61] for minutes 0 to 60. `min_mm_per_hr` is a scalar or [N]."""
    rates = round_values(mm_per_hr)
    minutes = np.arange(FORECAST_MINUTES + 1)
    qualifies = (round_values(probability) >= MIN_PROBABILITY) & (rates >= round_values(min_mm_per_hr).reshape(-1, 1))
    # Rain in minute 1 counts as already raining.
    qualifies[:, 0] |= qualifies[:, 1]

    start_minute = qualifies.argmax(axis=1)
    has_ended = np.logical_or.accumulate(~qualifies & (minutes > start_minute[:, None]), axis=1)
    is_in_run = qualifies & ~has_ended
    end_minute = start_minute + is_in_run.sum(axis=1) - 1
    next_rate = rates[np.arange(len(rates)), np.minimum(end_minute + 1, FORECAST_MINUTES)]
    return RainRuns(
        start_minute=np.where(qualifies.any(axis=1), start_minute, NO_RUN),
        end_minute=end_minute,
        peak_mm_per_hr=np.fmax.reduce(rates, axis=1, where=is_in_run, initial=0),
        is_end_known=(end_minute < FORECAST_MINUTES) & np.isfinite(next_rate),
    )
