"""Future radar: extrapolated frames around a location, as images for the map."""

import asyncio
from datetime import UTC, datetime, timedelta

from async_lru import alru_cache
from limits import RateLimitItemPerMinute

from rainsweep.api.caching import EncodedBody, encode_body
from rainsweep.api.errors import NotFoundError
from rainsweep.api.rate_limit import enforce_rate_limit
from rainsweep.radar.future_area import FutureArea
from rainsweep.radar.grid import Region
from rainsweep.radar.history import MIN_HISTORY_FRAME_COUNT
from rainsweep.radar.images import build_palette_image, encode_png
from rainsweep.radar.minute_forecast import build_unknown_location_error
from rainsweep.radar.palette import PixelCodes
from rainsweep.radar.schemas import FutureRadar, FutureRadarFrame
from rainsweep.radar.service import RadarService
from rainsweep.radar.window import read_radar_window
from rainsweep.runtime import Runtime

IMAGE_PATH = "/radar/future/{timestamp}/{column}/{row}/{lead_minutes}.png"
LEAD_MINUTES = range(5, 61, 5)
# Region frames drawn for all clients of one API process.
RENDER_LIMIT = RateLimitItemPerMinute(1200)


async def build_future_radar(runtime: Runtime, lat: float, lon: float) -> FutureRadar:
    """Raises the same errors as the minute forecast."""
    service = runtime.get_component(RadarService)
    if not (await read_radar_window(runtime, lat, lon, width=1, height=1)).is_covered.all():
        raise await build_unknown_location_error(service.store, lat, lon)
    area = FutureArea.from_location(service.store.grid, lat, lon)
    timestamp = (await service.request_regions(area.list_regions())).require_history()[-1]
    updated_at = datetime.fromtimestamp(timestamp, UTC)
    coordinates = area.compute_corners()
    frames = [
        FutureRadarFrame(
            time=updated_at + timedelta(minutes=lead_minutes),
            path=IMAGE_PATH.format(timestamp=timestamp, column=area.column, row=area.row, lead_minutes=lead_minutes),
            coordinates=coordinates,
        )
        for lead_minutes in LEAD_MINUTES
    ]
    return FutureRadar(updated_at=updated_at, frames=frames)


class FutureImageCache:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._service = runtime.get_component(RadarService)
        self.load_image = alru_cache(maxsize=512)(self._render_image)
        # Neighbouring areas overlap, so they share these frames of 256 kB.
        self._load_region_frame = alru_cache(maxsize=256)(self._draw_region_frame)

    async def _render_image(self, timestamp: int, column: int, row: int, lead_minutes: int) -> EncodedBody:
        area = FutureArea(self._service.store.grid, column, row)
        if not area.is_inside_world:
            raise NotFoundError("frame_not_found", f"Column {column} and row {row} are outside the radar grid.")
        frames = [await self._load_region_frame(region, timestamp, lead_minutes) for region in area.list_regions()]
        async with self._service.computation_limit:
            png = await asyncio.to_thread(lambda: encode_png(build_palette_image(area.join_region_frames(frames))))
        return encode_body(png, "image/png")

    async def _draw_region_frame(self, region: Region, timestamp: int, lead_minutes: int) -> PixelCodes:
        history = await asyncio.to_thread(self._service.store.find_history, [region], timestamp)
        if len(history) < MIN_HISTORY_FRAME_COUNT or history[-1] != timestamp:
            raise NotFoundError("frame_not_found", f"No radar is stored for this area at timestamp {timestamp}.")
        enforce_rate_limit(self._runtime, RENDER_LIMIT, "future_radar")
        forecast = await self._service.load_forecast(region, history)
        async with self._service.computation_limit:
            return await asyncio.to_thread(forecast.draw_frame, lead_minutes)
