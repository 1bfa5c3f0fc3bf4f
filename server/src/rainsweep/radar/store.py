"""Decoded tiles as files, written by the worker and read by every process. Call synchronous methods in a thread."""

import asyncio
import math
import shutil
import zlib
from collections.abc import Collection, Iterable, Iterator
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os
import numpy as np

from rainsweep.radar.grid import PixelBounds, RadarGrid, Region, Tile, list_cell_indices
from rainsweep.radar.history import FrameHistory, select_history
from rainsweep.radar.palette import UNKNOWN_CODE, PixelCodes
from rainsweep.runtime import Runtime


class TileStore:
    """One directory per Unix timestamp, with one file of compressed pixel codes per tile."""

    def __init__(self, directory: Path, grid: RadarGrid) -> None:
        self._directory = directory
        self._grid = grid

    def list_timestamps(self) -> list[int]:
        """Newest first."""
        return sorted((int(path.name) for path in self._directory.glob("[0-9]*")), reverse=True)

    def find_timestamps(self, tiles: Collection[Tile]) -> Iterator[int]:
        """Yield the timestamps that have all of `tiles`, newest first."""
        for timestamp in self.list_timestamps():
            if all(self.has_tile(timestamp, tile) for tile in tiles):
                yield timestamp

    async def add_timestamp(self, timestamp: int) -> None:
        await aiofiles.os.makedirs(self._directory / str(timestamp), exist_ok=True)

    def has_tile(self, timestamp: int, tile: Tile) -> bool:
        return self._get_path(timestamp, tile).exists()

    async def write_tile(self, timestamp: int, tile: Tile, codes: PixelCodes) -> None:
        content = await asyncio.to_thread(zlib.compress, codes.tobytes(), level=1)
        await self.add_timestamp(timestamp)
        path = self._get_path(timestamp, tile)
        temporary_path = path.with_suffix(f".{uuid4().hex}.tmp")
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
        await aiofiles.os.replace(temporary_path, path)

    def read_tile(self, timestamp: int, tile: Tile) -> PixelCodes | None:
        """Return None for a tile that is absent or that a power failure damaged."""
        tile_size = self._grid.tile_size
        try:
            content = zlib.decompress(self._get_path(timestamp, tile).read_bytes(), bufsize=tile_size**2)
        except (FileNotFoundError, zlib.error):
            return None
        return np.frombuffer(content, np.uint8).reshape(tile_size, tile_size)

    def read_newest_tile(self, tile: Tile) -> PixelCodes | None:
        timestamp = next(self.find_timestamps([tile]), None)
        return None if timestamp is None else self.read_tile(timestamp, tile)

    def read_earlier_tiles(self, timestamp: int, tile: Tile, max_age_seconds: int) -> dict[int, PixelCodes]:
        """Return the versions of `tile` by their age in seconds at `timestamp`, newest first."""
        ages = (timestamp - other for other in self.list_timestamps() if 0 < timestamp - other <= max_age_seconds)
        return {age: codes for age in ages if (codes := self.read_tile(timestamp - age, tile)) is not None}

    def read_pixels(self, timestamp: int, bounds: PixelBounds) -> PixelCodes:
        """Pixels without a tile are unknown."""
        tile_size = self._grid.tile_size

        def read_cell(x: int, y: int) -> PixelCodes:
            tile = self._grid.wrap_tile(x, y)
            codes = self.read_tile(timestamp, tile) if tile else None
            return np.full((tile_size, tile_size), UNKNOWN_CODE, np.uint8) if codes is None else codes

        xs = list_cell_indices(bounds.left, bounds.width, tile_size)
        ys = list_cell_indices(bounds.top, bounds.height, tile_size)
        mosaic = np.block([[read_cell(x, y) for x in xs] for y in ys])
        top, left = bounds.top % tile_size, bounds.left % tile_size
        return mosaic[top : top + bounds.height, left : left + bounds.width]

    def delete_before(self, min_timestamp: float) -> None:
        """The newest directory stays, because its name tells a stale provider from a first start."""
        for timestamp in self.list_timestamps()[1:]:
            if timestamp < min_timestamp:
                shutil.rmtree(self._directory / str(timestamp))

    def _get_path(self, timestamp: int, tile: Tile) -> Path:
        return self._directory / f"{timestamp}/{tile.x}_{tile.y}.zlib"


class RadarStore:
    def __init__(self, runtime: Runtime) -> None:
        settings = runtime.settings.radar
        directory = runtime.settings.data_directory / "radar" / f"{settings.tile_size}px_zoom{settings.zoom}"
        self.grid = RadarGrid(settings.tile_size, settings.zoom)
        self.frames = TileStore(directory / "frames", self.grid)
        # A coverage tile is a dry frame: 0 where there is radar and UNKNOWN_CODE elsewhere.
        self.coverage = TileStore(directory / "coverage", self.grid)

    def find_history(self, regions: Iterable[Region], max_timestamp: float = math.inf) -> FrameHistory:
        """Return the newest frames that are complete in all of `regions`."""
        timestamps = self.frames.find_timestamps(self.grid.list_tiles(regions))
        return select_history(timestamp for timestamp in timestamps if timestamp <= max_timestamp)

    def is_location_covered(self, lat: float, lon: float) -> bool:
        """By the provider's mask, which does not show a radar that has stopped reporting."""
        [(y, x)] = self.grid.project_points(lat, lon).astype(int).tolist()
        tile_size = self.grid.tile_size
        coverage = self.coverage.read_newest_tile(Tile(x // tile_size, y // tile_size))
        return coverage is not None and bool(coverage[y % tile_size, x % tile_size] != UNKNOWN_CODE)
