"""Downloads, decodes and stores tiles during one ingestion run."""

import asyncio
import time
from collections.abc import Callable, Sequence
from functools import partial
from http import HTTPStatus

import numpy as np
from cachetools import TTLCache

from rainsweep.radar.budget import BudgetedClient
from rainsweep.radar.dropouts import MAX_DROPOUT_SECONDS, mask_dropout
from rainsweep.radar.grid import Tile
from rainsweep.radar.images import decode_coverage_tile, decode_radar_tile
from rainsweep.radar.palette import UNKNOWN_CODE, PixelCodes
from rainsweep.radar.provider import IndexFrame, RadarIndex
from rainsweep.radar.quality import reject_constant_block
from rainsweep.radar.store import RadarStore
from rainsweep.runtime import Runtime
from rainsweep.upstream.client import UpstreamError

CONCURRENT_DOWNLOAD_COUNT = 6
# No request starts later than this, so a slow provider cannot hold back the rain job.
RUN_TIMEOUT_SECONDS = 25
COVERAGE_PERIOD_SECONDS = 24 * 3600
# Tiles that keep failing would otherwise use up the budget of every run.
UNUSABLE_TILE_RETRY_DELAY_SECONDS = 120


def create_error_cache(runtime: Runtime) -> TTLCache[str, Exception]:
    return TTLCache(10_000, UNUSABLE_TILE_RETRY_DELAY_SECONDS, lambda: runtime.get_time().timestamp())


class TileDownloader:
    def __init__(self, runtime: Runtime, client: BudgetedClient, index: RadarIndex) -> None:
        self._client = client
        self._index = index
        self._settings = runtime.settings.radar
        self._store = runtime.get_component(RadarStore)
        self._error_by_url = runtime.get_component(create_error_cache)
        self._deadline = time.monotonic() + RUN_TIMEOUT_SECONDS
        now_timestamp = int(runtime.get_time().timestamp())
        self._coverage_timestamp = now_timestamp - now_timestamp % COVERAGE_PERIOD_SECONDS
        self.stored_count = 0
        self.deferred_count = 0
        self.dropout_count = 0
        self.errors: list[Exception] = []

    async def download_frames(self, tiles: Sequence[Tile], reserved_count: int) -> None:
        """Download what `tiles` lack, in their order, while more than `reserved_count` requests remain."""
        frames_by_tile = await asyncio.to_thread(self._find_missing_frames, tiles)
        if not frames_by_tile:
            return
        await self._client.wait_for_budget(reserved_count + sum(map(len, frames_by_tile.values())))
        pending_items = iter(frames_by_tile.items())

        async def download_pending_tiles() -> None:
            for tile, frames in pending_items:
                await self._download_tile_frames(tile, frames, reserved_count)

        async with asyncio.TaskGroup() as task_group:
            for _ in range(CONCURRENT_DOWNLOAD_COUNT):
                task_group.create_task(download_pending_tiles())

    async def refresh_coverage(self, tiles: Sequence[Tile], reserved_count: int) -> None:
        """Renew one outdated coverage tile, which spreads the daily renewal over many runs."""
        outdated_tiles = (tile for tile in tiles if not self._store.coverage.has_tile(self._coverage_timestamp, tile))
        if tile := await asyncio.to_thread(next, outdated_tiles, None):
            await self._download_coverage(tile, reserved_count)

    def _find_missing_frames(self, tiles: Sequence[Tile]) -> dict[Tile, list[IndexFrame]]:
        return {
            tile: frames
            for tile in tiles
            if (frames := [frame for frame in self._index.frames if not self._store.frames.has_tile(frame.time, tile)])
        }

    async def _download_tile_frames(self, tile: Tile, frames: list[IndexFrame], reserved_count: int) -> None:
        coverage = await asyncio.to_thread(self._store.coverage.read_newest_tile, tile)
        if coverage is None:
            coverage = await self._download_coverage(tile, reserved_count)
        if coverage is None:
            return
        has_radar = (coverage != UNKNOWN_CODE).any()
        # Oldest first: a request that waits for the newest frame then finds the whole history.
        for frame in frames:
            url = self._index.build_frame_url(frame, tile, self._settings)
            decode_tile = partial(self._decode_plausible_tile, frame, tile, coverage)
            codes = await self._fetch_tile(url, decode_tile, reserved_count) if has_radar else coverage
            if codes is not None:
                await self._store.frames.write_tile(frame.time, tile, codes)
                self.stored_count += 1
                self.dropout_count += UNKNOWN_CODE in codes[coverage != UNKNOWN_CODE]

    def _decode_plausible_tile(
        self, frame: IndexFrame, tile: Tile, coverage: PixelCodes, png: bytes, tile_size: int
    ) -> PixelCodes:
        codes = decode_radar_tile(png, tile_size)
        reject_constant_block(codes)
        earlier_tiles = self._store.frames.read_earlier_tiles(frame.time, tile, MAX_DROPOUT_SECONDS)
        return mask_dropout(np.maximum(codes, coverage), earlier_tiles, self._store.grid.get_tile_km_per_pixel(tile))

    async def _download_coverage(self, tile: Tile, reserved_count: int) -> PixelCodes | None:
        url = self._index.build_coverage_url(tile, self._settings)
        coverage = await self._fetch_tile(url, decode_coverage_tile, reserved_count)
        if coverage is not None:
            await self._store.coverage.write_tile(self._coverage_timestamp, tile, coverage)
        return coverage

    async def _fetch_tile(
        self, url: str, decode_tile: Callable[[bytes, int], PixelCodes], reserved_count: int
    ) -> PixelCodes | None:
        if recent_error := self._error_by_url.get(url):
            self.errors.append(recent_error)
            return None
        if self._client.remaining_count <= reserved_count or time.monotonic() > self._deadline:
            self.deferred_count += 1
            return None
        try:
            return await asyncio.to_thread(decode_tile, await self._client.fetch_body(url), self._settings.tile_size)
        except (UpstreamError, ValueError) as error:
            self.errors.append(error)
            if isinstance(error, ValueError) or error.status_code in (HTTPStatus.NOT_FOUND, HTTPStatus.GONE):
                self._error_by_url[url] = error.with_traceback(None)
            return None
