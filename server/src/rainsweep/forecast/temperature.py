"""A continuous temperature curve, from which the high and low of any local day can be read."""

from dataclasses import dataclass

import numpy as np

from rainsweep.forecast.sampling import FloatArray, ModelPoint
from rainsweep.forecast.variables import BUCKET_HOURS, MAX_TEMPERATURE, MIN_TEMPERATURE, TEMPERATURE

FREEZING_POINT_K = 273.15


@dataclass(frozen=True)
class TemperatureCurve:
    hours: FloatArray
    temperatures_c: FloatArray

    def interpolate_temperatures(self, hours: FloatArray) -> FloatArray:
        return np.interp(hours, self.hours, self.temperatures_c)

    def find_range(self, start_hours: float, end_hours: float) -> tuple[float, float]:
        """Return the lowest and the highest temperature of the period."""
        inner = self.temperatures_c[(self.hours > start_hours) & (self.hours < end_hours)]
        temperatures_c = np.append(inner, self.interpolate_temperatures(np.array([start_hours, end_hours])))
        return float(temperatures_c.min()), float(temperatures_c.max())


def build_temperature_curve(point: ModelPoint) -> TemperatureCurve:
    """Join the instantaneous temperatures and, where steps are 6 h apart, the extremes between them."""
    hours = [point.cycle.hours_by_variable[TEMPERATURE]]
    temperatures_k = [point.read_series(TEMPERATURE)]
    for variable in (MAX_TEMPERATURE, MIN_TEMPERATURE):
        extremes_k = point.read_series(variable)
        hours.append(_estimate_extreme_hours(point, extremes_k, point.cycle.hours_by_variable[variable]))
        temperatures_k.append(extremes_k)
    order = np.argsort(np.concatenate(hours))
    return TemperatureCurve(np.concatenate(hours)[order], np.concatenate(temperatures_k)[order] - FREEZING_POINT_K)


def _estimate_extreme_hours(point: ModelPoint, extremes_k: FloatArray, end_hours: FloatArray) -> FloatArray:
    """The model does not say when in its bucket an extreme occurs, and a bucket can span local midnight.

    Assuming a constant rate of change puts the extreme near the end of the bucket whose temperature is closer to it.
    """
    start_hours = end_hours - BUCKET_HOURS
    # The offset keeps the result strictly inside the bucket, also when the temperature is constant.
    change_before, change_after = (
        np.abs(point.interpolate_series(TEMPERATURE, np.stack([start_hours, end_hours])) - extremes_k) + 1e-3
    )
    extreme_hours: FloatArray = start_hours + BUCKET_HOURS * change_before / (change_before + change_after)
    return extreme_hours
