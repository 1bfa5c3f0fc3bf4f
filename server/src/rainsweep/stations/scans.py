"""Chooses the sweeps that make up a station's loop."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

import structlog

from rainsweep.api.errors import UnavailableError
from rainsweep.runtime import Runtime
from rainsweep.stations.cache import MAX_VOLUME_AGE, StationCache
from rainsweep.stations.color_scales import COLOR_STOPS_BY_PRODUCT
from rainsweep.stations.frames import FrameKey, list_frame_keys
from rainsweep.stations.schemas import Product, RadarSite, StationFrame, StationScan
from rainsweep.stations.volume import VolumeSummary
from rainsweep.upstream.client import UpstreamError

logger = structlog.get_logger()

LISTING_MAX_AGE_SECONDS = 15
MAX_SKIPPED_VOLUME_COUNT = 2
MAX_VOLUME_NUMBER = 999


async def build_station_scan(
    runtime: Runtime, site: RadarSite, product: Product, tilt: float, frame_count: int
) -> StationScan:
    cache = runtime.get_component(StationCache)
    volume_times = await _require_volume_times(runtime, site.id)
    newest_summary: VolumeSummary | None = None
    frames: list[StationFrame] = []
    skipped_times: list[datetime] = []

    for volume_time in volume_times:
        if len(frames) == frame_count or len(skipped_times) > MAX_SKIPPED_VOLUME_COUNT:
            break
        with _log_upstream_error(site.id):
            if summary := await cache.load_summary(site.id, volume_time):
                # The scan pattern changes with the weather, so the requested tilt may be gone.
                keys = list_frame_keys(site.id, summary, product, (newest_summary or summary).find_nearest_tilt(tilt))
                if volume_frames := await _load_frames(cache, keys[: frame_count - len(frames)]):
                    newest_summary = newest_summary or summary
                    frames += volume_frames
                    continue
        skipped_times.append(volume_time)
    if newest_summary is None:
        raise UnavailableError("station_unavailable", f"The newest volumes of {site.id} are truncated or unreachable.")

    with _log_upstream_error(site.id):
        next_number = newest_summary.volume_number % MAX_VOLUME_NUMBER + 1
        summary = await cache.load_partial_summary(site.id, next_number, LISTING_MAX_AGE_SECONDS)
        if summary and summary.start_time > newest_summary.start_time:
            keys = list_frame_keys(site.id, summary, product, frames[0].tilt, next_number)
            frames = [*await _load_frames(cache, keys[:frame_count]), *frames][:frame_count]

    return StationScan(
        station=newest_summary.describe_station(site),
        frames=frames[::-1],
        color_stops=COLOR_STOPS_BY_PRODUCT[product],
        is_newest_volume_unusable=volume_times[0] in skipped_times,
    )


@contextmanager
def _log_upstream_error(station_id: str) -> Iterator[None]:
    """A failed download costs only its own frames."""
    try:
        yield
    except UpstreamError as error:
        logger.warning("station_download_failed", station_id=station_id, error=str(error))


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
    return [key.describe_frame(sweep) for key, sweep in zip(keys, sweeps, strict=True) if sweep]
