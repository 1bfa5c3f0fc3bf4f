"""Gives API requests the radar of their regions, and asks the worker for what is missing."""

import asyncio
import time
from dataclasses import dataclass

from async_lru import alru_cache

from rainsweep.api.errors import UnavailableError
from rainsweep.radar.demand import record_demand
from rainsweep.radar.grid import Region
from rainsweep.radar.history import MAX_FRAME_AGE_SECONDS, FrameHistory, is_frame_fresh, is_history_usable
from rainsweep.radar.region_forecast import RegionForecast
from rainsweep.radar.store import RadarStore
from rainsweep.runtime import Runtime

POLL_INTERVAL_SECONDS = 0.05
# Requests for the same regions share one wait per period, so an outage does not delay all of them.
DEMAND_PERIOD_SECONDS = 30
# The wait for a newer frame when the stored ones still give a forecast.
REFRESH_TIMEOUT_SECONDS = 1
MAX_CONCURRENT_COMPUTATIONS = 2


@dataclass(frozen=True)
class RadarStatus:
    history: FrameHistory
    is_usable: bool
    has_newest_frame: bool
    is_provider_stale: bool

    def build_error(self) -> UnavailableError:
        if self.is_provider_stale:
            return UnavailableError("radar_stale", f"No radar frame is under {MAX_FRAME_AGE_SECONDS} s old.")
        return UnavailableError("radar_pending", "Radar for this location is not downloaded yet.", {"Retry-After": "5"})

    def require_history(self) -> FrameHistory:
        if not self.is_usable:
            raise self.build_error()
        return self.history


class RadarService:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self.store = runtime.get_component(RadarStore)
        self.computation_limit = asyncio.Semaphore(MAX_CONCURRENT_COMPUTATIONS)
        self.load_forecast = alru_cache(runtime.settings.radar.region_cache_size)(self._build_forecast)
        self._wait_once_per_period = alru_cache(maxsize=1024)(self._wait_for_download)

    async def read_status(self, regions: tuple[Region, ...]) -> RadarStatus:
        return await asyncio.to_thread(self._read_status, regions, self._runtime.get_time().timestamp())

    async def request_regions(self, regions: tuple[Region, ...]) -> RadarStatus:
        """Have the worker bring `regions` up to date if they are not, and wait briefly for it."""
        status = await self.read_status(regions)
        if status.is_usable and status.has_newest_frame:
            return status
        timeout_seconds = 0 if status.is_provider_stale else self._runtime.settings.radar.wait_timeout_seconds
        if status.is_usable:
            timeout_seconds = min(timeout_seconds, REFRESH_TIMEOUT_SECONDS)
        period_number = int(self._runtime.get_time().timestamp() // DEMAND_PERIOD_SECONDS)
        await self._wait_once_per_period(regions, timeout_seconds, period_number)
        return await self.read_status(regions)

    async def _wait_for_download(self, regions: tuple[Region, ...], timeout_seconds: float, period_number: int) -> None:
        """`period_number` is only part of the cache key."""
        await record_demand(self._runtime, regions)
        deadline = time.monotonic() + timeout_seconds
        while time.monotonic() < deadline:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            status = await self.read_status(regions)
            if status.is_usable and status.has_newest_frame:
                return

    def _read_status(self, regions: tuple[Region, ...], now_timestamp: float) -> RadarStatus:
        history = self.store.find_history(regions)
        newest_timestamp = max(self.store.frames.list_timestamps(), default=None)
        return RadarStatus(
            history=history,
            is_usable=is_history_usable(history, now_timestamp),
            has_newest_frame=newest_timestamp in history,
            is_provider_stale=newest_timestamp is not None and not is_frame_fresh(newest_timestamp, now_timestamp),
        )

    async def _build_forecast(self, region: Region, history: FrameHistory) -> RegionForecast:
        async with self.computation_limit:
            return await asyncio.to_thread(RegionForecast, self.store, region, history)
