"""Chooses the sweeps that make up a station's loop."""

import asyncio
from datetime import datetime

import structlog

from rainsweep.api.errors import UnavailableError
from rainsweep.runtime import Runtime
from rainsweep.stations.cache import MAX_VOLUME_AGE, FrameKey, StationCache
from rainsweep.stations.color_scales import COLOR_STOPS_BY_PRODUCT
from rainsweep.stations.schemas import Product, RadarSite, StationFrame, StationScan
from rainsweep.stations.volume import Sweep, VolumeSummary
from rainsweep.upstream.client import UpstreamError

logger = structlog.get_logger()

LISTING_MAX_AGE_SECONDS = 15
MAX_UNUSABLE_VOLUME_COUNT = 2


async def build_station_scan(
    runtime: Runtime, site: RadarSite, product: Product, tilt: float, frame_count: int
) -> StationScan:
    cache = runtime.get_component(StationCache)
    volume_times = await _require_volume_times(runtime, site.id)
    newest_summary: VolumeSummary | None = None
    frames: list[StationFrame] = []
    unusable_times: list[datetime] = []

    for volume_time in volume_times:
        if len(frames) == frame_count or len(unusable_times) > MAX_UNUSABLE_VOLUME_COUNT:
            break
        volume_frames = []
        try:
            if summary := await cache.load_summary(site.id, volume_time):
                # The scan pattern changes with the weather, so the requested tilt may be gone.
                scanned_tilt = (newest_summary or summary).find_nearest_tilt(tilt)
                # A low tilt is repeated within a volume in severe weather. Each repetition is a frame.
                cuts = [cut for cut in reversed(summary.cuts) if cut.tilt == scanned_tilt and product in cut.products]
                keys = [FrameKey(site.id, volume_time, cut.index, product) for cut in cuts]
                volume_frames = await _load_frames(cache, keys[: frame_count - len(frames)])
        except UpstreamError as error:
            logger.warning("station_download_failed", station_id=site.id, error=str(error))
        if volume_frames:
            newest_summary = newest_summary or summary
            frames += volume_frames
        else:
            unusable_times.append(volume_time)

    if newest_summary is None:
        raise UnavailableError("station_unavailable", f"The newest volumes of {site.id} are truncated or unreachable.")
    return StationScan(
        station=newest_summary.describe_station(site),
        frames=frames[::-1],
        color_stops=COLOR_STOPS_BY_PRODUCT[product],
        is_newest_volume_unusable=volume_times[0] in unusable_times,
    )


async def _require_volume_times(runtime: Runtime, station_id: str) -> list[datetime]:
    """While the provider fails, its last listing still names volumes that may be cached."""
    cache = runtime.get_component(StationCache)
    is_listed = await cache.list_volume_times(station_id, LISTING_MAX_AGE_SECONDS) is not None
    start_time = runtime.get_time() - MAX_VOLUME_AGE
    if volume_times := [time for time in cache.last_listing_by_station.get(station_id, []) if time > start_time]:
        return volume_times
    if is_listed:
        raise UnavailableError("station_offline", f"{station_id} has published no volume in {MAX_VOLUME_AGE}.")
    raise UnavailableError("station_unavailable", f"The volumes of {station_id} cannot be listed.")


async def _load_frames(cache: StationCache, keys: list[FrameKey]) -> list[StationFrame]:
    sweeps = await asyncio.gather(*map(cache.load_sweep, keys))
    return [_describe_frame(key, sweep) for key, sweep in zip(keys, sweeps, strict=True) if sweep]


def _describe_frame(key: FrameKey, sweep: Sweep) -> StationFrame:
    return StationFrame(
        id=key.frame_id,
        station_id=key.station_id,
        time=sweep.time,
        tilt=sweep.tilt,
        product=sweep.product,
        tile_url_template=f"/stations/{key.station_id}/frames/{key.frame_id}/tiles/{{z}}/{{x}}/{{y}}.png",
        range_km=sweep.range_km,
    )
