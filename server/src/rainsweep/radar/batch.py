"""Forecasts for many locations at once, for the rain job."""

import asyncio

import numpy as np
from numpy.typing import ArrayLike, NDArray

from rainsweep.radar.grid import Region, get_region_bounds
from rainsweep.radar.history import is_history_usable
from rainsweep.radar.palette import UNKNOWN_CODE
from rainsweep.radar.point_forecasts import PointForecasts
from rainsweep.radar.region_forecast import RegionForecast
from rainsweep.radar.store import RadarStore
from rainsweep.runtime import Runtime

# NumPy and OpenCV release the interpreter lock. Each thread holds one region in memory.
CONCURRENT_REGION_COUNT = 2


async def forecast_locations(runtime: Runtime, lats: ArrayLike, lons: ArrayLike) -> PointForecasts:
    """Use stored frames only. A location without usable radar gets NaN."""
    store = runtime.get_component(RadarStore)
    now_timestamp = runtime.get_time().timestamp()
    lats, lons = np.asarray(lats), np.asarray(lons)
    forecasts = PointForecasts.create_unknown(len(lats))
    region_limit = asyncio.Semaphore(CONCURRENT_REGION_COUNT)

    async def fill_rows(region: Region, indices: NDArray[np.intp]) -> None:
        async with region_limit:
            rows = await asyncio.to_thread(_forecast_region, store, region, lats[indices], lons[indices], now_timestamp)
        if rows:
            forecasts.set_rows(indices, rows)

    indices_by_region = await asyncio.to_thread(store.grid.group_by_region, lats, lons)
    await asyncio.gather(*(fill_rows(region, indices) for region, indices in indices_by_region.items()))
    return forecasts


def _forecast_region(
    store: RadarStore, region: Region, lats: ArrayLike, lons: ArrayLike, now_timestamp: float
) -> PointForecasts | None:
    history = store.find_history([region])
    if not (is_history_usable(history, now_timestamp) and _has_coverage(store, region, history[-1])):
        return None
    return RegionForecast(store, region, history).forecast_points(lats, lons, now_timestamp)


def _has_coverage(store: RadarStore, region: Region, timestamp: int) -> bool:
    """Most of the world's regions have no radar, and a nowcast of each would delay everyone's alerts."""
    return bool((store.frames.read_pixels(timestamp, get_region_bounds(region, margin=0)) < UNKNOWN_CODE).any())
