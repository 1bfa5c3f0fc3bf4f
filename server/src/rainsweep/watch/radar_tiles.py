"""Renders radar tiles in threads, under a cap for the whole API process."""

import asyncio

from cachetools import LRUCache

from rainsweep.api.caching import EncodedBody, encode_body
from rainsweep.api.errors import UnavailableError
from rainsweep.radar.store import RadarStore
from rainsweep.radar.window import RadarWindow, read_radar_window
from rainsweep.runtime import Runtime
from rainsweep.watch.caption import Caption, build_caption
from rainsweep.watch.clock import build_local_clock
from rainsweep.watch.rendering import render_tile
from rainsweep.watch.schemas import RadarTileQuery
from rainsweep.watch.viewport import Viewport, build_viewport

MAX_CONCURRENT_RENDERS = 2
MAX_PENDING_RENDERS = 48
TILE_CACHE_SIZE = 256


class RadarTileService:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._radar_world_size = runtime.get_component(RadarStore).grid.world_size
        self._tiles: LRUCache[object, EncodedBody] = LRUCache(TILE_CACHE_SIZE)
        self._pending_limit = asyncio.Semaphore(MAX_PENDING_RENDERS)
        self._render_limit = asyncio.Semaphore(MAX_CONCURRENT_RENDERS)

    async def load_tile(self, query: RadarTileQuery) -> EncodedBody:
        viewport = build_viewport(query, self._radar_world_size)
        window = await self._read_window(query, viewport)
        caption = build_caption(window, await asyncio.to_thread(build_local_clock, query, self._runtime.get_time()))
        key = (viewport, window.time if window else None, caption)
        if key not in self._tiles:
            self._tiles[key] = await self._render_tile(viewport, window, caption)
        return self._tiles[key]

    async def _read_window(self, query: RadarTileQuery, viewport: Viewport) -> RadarWindow | None:
        """Return None during a provider outage. A pending download raises, so that the watch retries."""
        size = viewport.compute_radar_window_size(self._radar_world_size)
        try:
            return await read_radar_window(self._runtime, query.lat, query.lon, *size)
        except UnavailableError as error:
            if error.code == "radar_stale":
                return None
            raise

    async def _render_tile(self, viewport: Viewport, window: RadarWindow | None, caption: Caption) -> EncodedBody:
        if self._pending_limit.locked():
            raise UnavailableError("watch_busy", f"{MAX_PENDING_RENDERS} tiles are pending.", {"Retry-After": "5"})
        async with self._pending_limit, self._render_limit:
            return encode_body(await asyncio.to_thread(render_tile, viewport, window, caption), "image/png")
