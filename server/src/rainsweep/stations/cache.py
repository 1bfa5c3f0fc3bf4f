"""Lists, downloads, decodes and draws each item once per API process, however many users ask for it."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Self, cast, get_args

import structlog
from async_lru import alru_cache

from rainsweep.api.errors import NotFoundError, UnavailableError
from rainsweep.runtime import Runtime
from rainsweep.stations.schemas import Product
from rainsweep.stations.tiles import render_tile
from rainsweep.stations.volume import Sweep, Volume, VolumeSummary
from rainsweep.upstream.client import UpstreamError

logger = structlog.get_logger()

FRAME_ID_PATTERN = rf"^[0-9]{{10}}-[0-9]{{1,2}}-({'|'.join(get_args(Product))})$"
MAX_VOLUME_AGE = timedelta(hours=2)
# A volume takes up to 20 MB, a sweep 2.6 MB and a tile about 30 kB.
VOLUME_CACHE_SIZE = 24
SWEEP_CACHE_SIZE = 128
TILE_CACHE_SIZE = 2048
LISTING_CACHE_SIZE = 1024
SUMMARY_CACHE_SIZE = 1024
# More would occupy the thread pool that the rest of the API shares.
MAX_CONCURRENT_RENDERS = 2


@dataclass(frozen=True)
class FrameKey:
    station_id: str
    volume_time: datetime
    cut_index: int
    product: Product

    @classmethod
    def parse_frame_id(cls, station_id: str, frame_id: str) -> Self:
        """`frame_id` must match FRAME_ID_PATTERN."""
        timestamp, cut_index, product = frame_id.split("-")
        return cls(station_id, datetime.fromtimestamp(int(timestamp), UTC), int(cut_index), cast(Product, product))

    @property
    def frame_id(self) -> str:
        return f"{int(self.volume_time.timestamp())}-{self.cut_index}-{self.product}"


@asynccontextmanager
async def acquire_or_refuse(capacity: asyncio.Semaphore) -> AsyncIterator[None]:
    if capacity.locked():
        raise UnavailableError("stations_busy", "Too much station radar work is pending.", {"Retry-After": "5"})
    async with capacity:
        yield


class StationCache:
    def __init__(self, runtime: Runtime) -> None:
        self._get_time = runtime.get_time
        self._source = runtime.services.create_station_source(runtime)
        self._load_capacity = asyncio.Semaphore(runtime.settings.stations.max_pending_loads)
        self._tile_capacity = asyncio.Semaphore(runtime.settings.stations.max_pending_tiles)
        self._render_limit = asyncio.Semaphore(MAX_CONCURRENT_RENDERS)
        self.last_listing_by_station: dict[str, list[datetime]] = {}
        self._list_once_per_period = alru_cache(LISTING_CACHE_SIZE)(self._fetch_listing)
        self._load_volume = alru_cache(VOLUME_CACHE_SIZE)(self._fetch_volume)
        # Summaries outlive their volumes, so that a loop of cached sweeps needs no download.
        self.load_summary = alru_cache(SUMMARY_CACHE_SIZE)(self._read_summary)
        self.load_sweep = alru_cache(SWEEP_CACHE_SIZE)(self._decode_sweep)
        self.load_tile = alru_cache(TILE_CACHE_SIZE)(self._render_tile)

    async def list_volume_times(self, station_id: str, max_age_seconds: int) -> list[datetime] | None:
        """Newest first, or None if the provider failed."""
        timestamp = int(self._get_time().timestamp())
        return await self._list_once_per_period(station_id, timestamp - timestamp % max_age_seconds)

    async def require_sweep(self, key: FrameKey) -> Sweep:
        # The age limit keeps a client from making the server download the provider's whole archive.
        is_recent = abs(self._get_time() - key.volume_time) <= MAX_VOLUME_AGE
        try:
            sweep = await self.load_sweep(key) if is_recent else None
        except UpstreamError as error:
            raise UnavailableError("station_unavailable", "The frame's volume cannot be downloaded.") from error
        if sweep is None:
            raise NotFoundError("frame_not_found", f"Station {key.station_id} has no frame {key.frame_id}.")
        return sweep

    async def _fetch_listing(self, station_id: str, period_start: int) -> list[datetime] | None:
        """`period_start` is only part of the cache key."""
        now = self._get_time()
        try:
            times = await self._source.list_volume_times(station_id, now - MAX_VOLUME_AGE, now)
        except UpstreamError as error:
            logger.warning("station_listing_failed", station_id=station_id, error=str(error))
            return None
        self.last_listing_by_station[station_id] = times
        return times

    async def _fetch_volume(self, station_id: str, volume_time: datetime) -> Volume | None:
        """None, which is cached, means that the volume is unusable. An UpstreamError is not cached."""
        try:
            async with acquire_or_refuse(self._load_capacity):
                return await self._source.load_volume(station_id, volume_time)
        except ValueError as error:
            logger.warning("station_volume_unusable", station_id=station_id, error=str(error))
            return None

    async def _read_summary(self, station_id: str, volume_time: datetime) -> VolumeSummary | None:
        volume = await self._load_volume(station_id, volume_time)
        return volume.summary if volume else None

    async def _decode_sweep(self, key: FrameKey) -> Sweep | None:
        volume = await self._load_volume(key.station_id, key.volume_time)
        if volume is None or key.cut_index >= len(volume.summary.cuts):
            return None
        try:
            async with acquire_or_refuse(self._load_capacity):
                return await volume.load_sweep(volume.summary.cuts[key.cut_index], key.product)
        except ValueError as error:
            logger.warning("station_sweep_unusable", station_id=key.station_id, error=str(error))
            return None

    async def _render_tile(self, key: FrameKey, zoom: int, x: int, y: int) -> bytes:
        sweep = await self.require_sweep(key)
        async with acquire_or_refuse(self._tile_capacity), self._render_limit:
            return await asyncio.to_thread(render_tile, sweep, zoom, x, y)
