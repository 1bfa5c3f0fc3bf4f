"""Lists, downloads, decodes and draws each item once per API process, however many users ask for it."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import replace
from datetime import datetime, timedelta
from http import HTTPStatus

import structlog
from async_lru import alru_cache

from rainsweep.api.errors import NotFoundError, UnavailableError
from rainsweep.runtime import Runtime
from rainsweep.stations.frames import FrameKey
from rainsweep.stations.tiles import render_tile
from rainsweep.stations.volume import Sweep, Volume, VolumeSummary
from rainsweep.upstream.client import UpstreamError

logger = structlog.get_logger()

MAX_VOLUME_AGE = timedelta(hours=2)
# A volume takes up to 20 MB, a sweep 2.6 MB and a tile about 30 kB.
VOLUME_CACHE_SIZE = 24
SWEEP_CACHE_SIZE = 128
TILE_CACHE_SIZE = 2048
LISTING_CACHE_SIZE = 1024
SUMMARY_CACHE_SIZE = 1024
# More would occupy the thread pool that the rest of the API shares.
MAX_CONCURRENT_RENDERS = 2


@asynccontextmanager
async def acquire_or_refuse(capacity: asyncio.Semaphore) -> AsyncIterator[None]:
    if capacity.locked():
        raise UnavailableError("stations_busy", "Too much station radar work is pending.", {"Retry-After": "5"})
    async with capacity:
        yield


@contextmanager
def log_unusable_data(station_id: str) -> Iterator[None]:
    try:
        yield
    except ValueError as error:
        logger.warning("station_data_unusable", station_id=station_id, error=str(error))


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
        self._read_partial_once_per_period = alru_cache(LISTING_CACHE_SIZE)(self._read_partial_summary)
        self.load_sweep = alru_cache(SWEEP_CACHE_SIZE)(self._decode_sweep)
        self.load_tile = alru_cache(TILE_CACHE_SIZE)(self._render_tile)

    async def list_volume_times(self, station_id: str, max_age_seconds: int) -> list[datetime] | None:
        """Newest first, or None if the provider failed."""
        return await self._list_once_per_period(station_id, self._get_period_start(max_age_seconds))

    async def load_partial_summary(
        self, station_id: str, volume_number: int, max_age_seconds: int
    ) -> VolumeSummary | None:
        return await self._read_partial_once_per_period(
            station_id, volume_number, self._get_period_start(max_age_seconds)
        )

    async def require_sweep(self, key: FrameKey) -> Sweep:
        # The age limit keeps a client from making the server download the provider's whole archive.
        is_recent = abs(self._get_time() - key.volume_time) <= MAX_VOLUME_AGE
        try:
            sweep = await self.load_sweep(key) if is_recent else None
        except UpstreamError as error:
            if error.status_code != HTTPStatus.NOT_FOUND:
                raise UnavailableError("station_unavailable", "The frame's volume cannot be downloaded.") from error
            sweep = None
        if sweep is None:
            raise NotFoundError("frame_not_found", f"Station {key.station_id} has no frame {key.frame_id}.")
        return sweep

    def _get_period_start(self, period_seconds: int) -> int:
        """As part of a cache key, the result makes the entry expire."""
        timestamp = int(self._get_time().timestamp())
        return timestamp - timestamp % period_seconds

    async def _fetch_listing(self, station_id: str, period_start: int) -> list[datetime] | None:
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
        with log_unusable_data(station_id):
            async with acquire_or_refuse(self._load_capacity):
                return await self._source.load_volume(station_id, volume_time)
        return None

    async def _read_summary(self, station_id: str, volume_time: datetime) -> VolumeSummary | None:
        volume = await self._load_volume(station_id, volume_time)
        # Frames are loaded by the time in the object's key, which need not equal the time in its header.
        return replace(volume.summary, start_time=volume_time) if volume else None

    async def _fetch_partial_volume(self, station_id: str, volume_number: int) -> Volume | None:
        with log_unusable_data(station_id):
            async with acquire_or_refuse(self._load_capacity):
                return await self._source.load_partial_volume(station_id, volume_number)
        return None

    async def _read_partial_summary(
        self, station_id: str, volume_number: int, period_start: int
    ) -> VolumeSummary | None:
        volume = await self._fetch_partial_volume(station_id, volume_number)
        return volume.summary if volume else None

    async def _decode_sweep(self, key: FrameKey) -> Sweep | None:
        if key.partial_volume_number is None:
            volume = await self._load_volume(key.station_id, key.volume_time)
        else:
            volume = await self._fetch_partial_volume(key.station_id, key.partial_volume_number)
            volume = volume if volume and volume.summary.start_time == key.volume_time else None
        cut_by_index = {cut.index: cut for cut in volume.summary.cuts} if volume else {}
        if volume is None or key.cut_index not in cut_by_index:
            # An error, unlike None, is not cached: the cut may yet be scanned.
            raise UpstreamError(f"frame {key.frame_id} is not published", HTTPStatus.NOT_FOUND)
        with log_unusable_data(key.station_id):
            async with acquire_or_refuse(self._load_capacity):
                return await volume.load_sweep(cut_by_index[key.cut_index], key.product)
        return None

    async def _render_tile(self, key: FrameKey, zoom: int, x: int, y: int) -> bytes:
        sweep = await self.require_sweep(key)
        async with acquire_or_refuse(self._tile_capacity), self._render_limit:
            return await asyncio.to_thread(render_tile, sweep, zoom, x, y)
