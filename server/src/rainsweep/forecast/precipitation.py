"""Derives a precipitation chance, which GFS lacks, from the model cells around a location.

The model places rain imprecisely, so each nearby cell counts as one possible outcome for the location.
The chance is the weighted share of those outcomes that are wet.
"""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from rainsweep.forecast.sampling import FloatArray, ModelPoint
from rainsweep.forecast.variables import BUCKET_HOURS, FREEZING_RAIN, PRECIPITATION, SNOW

WET_THRESHOLD_MM_PER_HR = 0.1
EAST_KM, NORTH_KM = (offsets.ravel() for offsets in np.meshgrid(np.linspace(-200, 200, 17), np.linspace(-200, 200, 17)))
# The standard deviation of the Gaussian weights, which widens as the model's position error grows.
BASE_SPREAD_KM = 30
SPREAD_KM_PER_DAY = 8
# A single run cannot be certain of rain days ahead, however widespread it makes it.
CONFIDENCE_LOSS_PER_DAY = 0.035


@dataclass(frozen=True)
class Neighborhood:
    """Arrays are [neighbor, step]. A step is the period that ends at its entry in `step_hours`."""

    step_hours: FloatArray
    mm_per_hr: FloatArray
    snow_flags: FloatArray
    freezing_rain_flags: FloatArray


@dataclass(frozen=True)
class DayPrecipitation:
    """Arrays have one value per hour."""

    day_chance: float
    chances: FloatArray
    expected_mm: FloatArray
    # The remaining fields describe the wet outcomes only.
    mm_per_hr: FloatArray
    is_snow: NDArray[np.bool_]
    is_freezing_rain: NDArray[np.bool_]


def read_neighborhood(point: ModelPoint) -> Neighborhood:
    step_hours = point.cycle.hours_by_variable[PRECIPITATION]
    return Neighborhood(
        step_hours,
        convert_buckets_to_rates(point.read_neighbors(PRECIPITATION, EAST_KM, NORTH_KM), step_hours),
        point.read_neighbors(SNOW, EAST_KM, NORTH_KM),
        point.read_neighbors(FREEZING_RAIN, EAST_KM, NORTH_KM),
    )


def convert_buckets_to_rates(bucket_mm: FloatArray, step_hours: FloatArray) -> FloatArray:
    """Convert totals since the start of each bucket, with steps on the last axis, to each step's mean mm/h."""
    duration_hours = np.diff(step_hours, prepend=0)
    starts_bucket = (step_hours - duration_hours) % BUCKET_HOURS == 0
    step_mm = np.where(starts_bucket, bucket_mm, np.diff(bucket_mm, prepend=0))
    # Each message is packed on its own, so a total can be lower than the one before it.
    return np.maximum(step_mm, 0) / duration_hours


def estimate_day_precipitation(neighborhood: Neighborhood, start_hours: FloatArray, day_index: int) -> DayPrecipitation:
    """`start_hours` are the day's hours. They share one set of weights, so no hour's chance exceeds the day's."""
    spread_km = BASE_SPREAD_KM + SPREAD_KM_PER_DAY * day_index
    weights = np.exp(-(EAST_KM**2 + NORTH_KM**2) / (2 * spread_km**2))
    weights /= weights.sum()
    confidence = 1 - CONFIDENCE_LOSS_PER_DAY * day_index

    step_indices = np.searchsorted(neighborhood.step_hours, start_hours + 0.5)
    mm_per_hr = neighborhood.mm_per_hr[:, step_indices]
    is_wet = mm_per_hr >= WET_THRESHOLD_MM_PER_HR
    wet_shares = weights @ is_wet
    expected_mm = weights @ (is_wet * mm_per_hr)
    return DayPrecipitation(
        day_chance=confidence * float(weights @ is_wet.any(axis=1)),
        chances=confidence * wet_shares,
        expected_mm=expected_mm,
        mm_per_hr=np.divide(expected_mm, wet_shares, out=np.zeros_like(expected_mm), where=wet_shares > 0),
        is_snow=weights @ (is_wet * neighborhood.snow_flags[:, step_indices]) > wet_shares / 2,
        is_freezing_rain=weights @ (is_wet * neighborhood.freezing_rain_flags[:, step_indices]) > wet_shares / 3,
    )
