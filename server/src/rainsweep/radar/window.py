"""The newest observed radar around a location."""

import asyncio
from dataclasses import dataclass
from datetime import UTC, datetime

import numpy as np
from numpy.typing import NDArray

from rainsweep.nowcast.reflectivity import FloatArray
from rainsweep.radar.grid import MAX_MARGIN, PixelBounds
from rainsweep.radar.palette import UNKNOWN_CODE, PixelCodes, convert_codes_to_dbz, find_snow
from rainsweep.radar.service import RadarService
from rainsweep.runtime import Runtime

# The tiles of a location's region hold a window of this size around it.
MAX_WINDOW_SIZE = 2 * MAX_MARGIN


@dataclass(frozen=True)
class RadarWindow:
    """`left` and `top` are Web Mercator pixels in a world `world_size` wide."""

    time: datetime
    codes: PixelCodes
    left: int
    top: int
    world_size: int

    @property
    def dbz(self) -> FloatArray:
        return convert_codes_to_dbz(self.codes)

    @property
    def is_snow(self) -> NDArray[np.bool_]:
        return find_snow(self.codes)

    @property
    def is_covered(self) -> NDArray[np.bool_]:
        return self.codes < UNKNOWN_CODE


async def read_radar_window(runtime: Runtime, lat: float, lon: float, width: int, height: int) -> RadarWindow:
    """Return the newest stored frame, however old. Raises UnavailableError when there is none."""
    if max(width, height) > MAX_WINDOW_SIZE:
        raise ValueError(f"width and height must be at most {MAX_WINDOW_SIZE}, got {width} and {height}")
    service = runtime.get_component(RadarService)
    grid = service.store.grid
    status = await service.request_regions((grid.find_region(lat, lon),))
    if not status.history:
        raise status.build_error()
    [(y, x)] = grid.project_points(lat, lon)
    bounds = PixelBounds(round(x - width / 2), round(y - height / 2), width, height)
    timestamp = status.history[-1]
    codes = await asyncio.to_thread(service.store.frames.read_pixels, timestamp, bounds)
    return RadarWindow(datetime.fromtimestamp(timestamp, UTC), codes, bounds.left, bounds.top, grid.world_size)
