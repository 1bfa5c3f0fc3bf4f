"""Stubbed minute forecasts for tests of the rain rule."""

import numpy as np

from rainsweep.radar.point_forecasts import PointForecasts


def build_forecasts(now, minutes=(25, 40), mm_per_hr=4, probability=0.9, observed_mm_per_hr=0, point_count=1):
    """Rain from the first to the last of `minutes`. `observed_mm_per_hr` is one rate, or four that span 30 min."""
    forecasts = PointForecasts.create_unknown(point_count)
    is_raining = (np.arange(61) >= minutes[0]) & (np.arange(61) <= minutes[1])
    forecasts.mm_per_hr[:] = is_raining * mm_per_hr
    forecasts.probability[:] = is_raining * probability
    forecasts.observed_mm_per_hr[:] = observed_mm_per_hr
    forecasts.observed_timestamps[:] = now.timestamp() + np.array([-30, -20, -10, 0]) * 60
    return forecasts


def stub_minute_forecast(monkeypatch, **weather):
    async def forecast_locations(runtime, lats, lons):
        return build_forecasts(runtime.get_time(), point_count=len(lats), **weather)

    monkeypatch.setattr("rainsweep.alerts.rain.job.forecast_locations", forecast_locations)
