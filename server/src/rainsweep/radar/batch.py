"""Forecasts for many locations at once, for the rain job."""

import asyncio

import numpy as np
from numpy.typing import ArrayLike

from rainsweep.radar.grid import Region, get_region_bounds
from rainsweep.radar.history import is_history_usable
from rainsweep.radar.palette import UNKNOWN_CODE
from rainsweep.radar.point_forecasts import PointForecasts
from rainsweep.radar.region_forecast import RegionForecast
from rainsweep.radar.store import RadarStore
from rainsweep.runtime import Runtime


async def forecast_locations(runtime: Runtime, lats: ArrayLike, lons: ArrayLike) -> PointForecasts:
    """Use stored frames only. A location without usable radar gets NaN."""
    store = runtime.get_component(RadarStore)
    return await asyncio.to_thread(_forecast_by_region, store, lats, lons, runtime.get_time().timestamp())


def _forecast_by_region(store: RadarStore, lats: ArrayLike, lons: ArrayLike, now_timestamp: float) -> PointForecasts:
    """Hold one region in memory at a time."""
    lats, lons = np.asarray(lats), np.asarray(lons)
    forecasts = PointForecasts.create_unknown(len(lats))
    for region, indices in store.grid.group_by_region(lats, lons).items():
        history = store.find_history([region])
        if is_history_usable(history, now_timestamp) and _has_coverage(store, region, history[-1]):
            region_forecast = RegionForecast(store, region, history)
            forecasts.set_rows(indices, region_forecast.forecast_points(lats[indices], lons[indices], now_timestamp))
    return forecasts


def _has_coverage(store: RadarStore, region: Region, timestamp: int) -> bool:
    """Most of the world's regions have no radar, and a nowcast of each would delay everyone's alerts."""
    return bool((store.frames.read_pixels(timestamp, get_region_bounds(region, margin=0)) < UNKNOWN_CODE).any())
