"""Keeps radar up to date wherever it is needed: for rain alerts first, then for API requests."""

import asyncio
from datetime import timedelta
from typing import TypeVar

from cachetools import TTLCache
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.jobs.job import Job, JobResult
from rainsweep.radar.budget import BudgetedClient, open_budgeted_client
from rainsweep.radar.demand import DEMAND_TOPIC, list_alert_regions, list_requested_regions
from rainsweep.radar.downloader import COVERAGE_PERIOD_SECONDS, TileDownloader
from rainsweep.radar.grid import Tile
from rainsweep.radar.history import is_frame_fresh
from rainsweep.radar.provider import RadarIndex, parse_radar_index
from rainsweep.radar.quality import CorruptTileError
from rainsweep.radar.store import RadarStore
from rainsweep.runtime import Runtime
from rainsweep.upstream.client import UpstreamError

ItemT = TypeVar("ItemT")

FRAME_RETENTION_SECONDS = 2 * 3600
COVERAGE_RETENTION_SECONDS = 3 * COVERAGE_PERIOD_SECONDS
# Under the job's interval, so that only the runs that API demand starts reuse the index.
INDEX_TTL_SECONDS = 20
# Tiles leave this many requests a minute for the index.
INDEX_RESERVED_COUNT = 4


def create_index_cache(runtime: Runtime) -> TTLCache[str, RadarIndex]:
    return TTLCache(1, INDEX_TTL_SECONDS, lambda: runtime.get_time().timestamp())


async def ingest_radar(runtime: Runtime, session: AsyncSession) -> JobResult:
    store = runtime.get_component(RadarStore)
    now = runtime.get_time()
    await asyncio.to_thread(store.frames.delete_before, now.timestamp() - FRAME_RETENTION_SECONDS)
    await asyncio.to_thread(store.coverage.delete_before, now.timestamp() - COVERAGE_RETENTION_SECONDS)
    alert_tiles, requested_tiles = await _list_needed_tiles(runtime, session)
    # API demand leaves enough to find a frame that appears in the next minute and to download its alert tiles.
    next_frame_count = min(INDEX_RESERVED_COUNT + len(alert_tiles), runtime.settings.radar.requests_per_minute // 2)
    alert_reserved_count = INDEX_RESERVED_COUNT + next_frame_count

    async with open_budgeted_client(runtime) as client:
        downloader = TileDownloader(runtime, client, await _fetch_fresh_index(runtime, client))
        await downloader.download_frames(alert_tiles, INDEX_RESERVED_COUNT)
        has_new_alert_tiles = downloader.stored_count > 0
        await downloader.download_frames(requested_tiles, alert_reserved_count)
        await downloader.refresh_coverage([*alert_tiles, *requested_tiles], alert_reserved_count)

    failures = [error for error in downloader.errors if not isinstance(error, CorruptTileError)]
    if failures and not downloader.stored_count:
        raise UpstreamError(f"{len(failures)} radar tiles failed, the first with: {failures[0]}")
    counts = {
        "stored_count": downloader.stored_count,
        "deferred_count": downloader.deferred_count,
        "dropout_count": downloader.dropout_count,
        "failed_count": len(failures),
        "rejected_count": len(downloader.errors) - len(failures),
    }
    return JobResult(counts, has_new_data=has_new_alert_tiles)


async def _list_needed_tiles(runtime: Runtime, session: AsyncSession) -> tuple[list[Tile], list[Tile]]:
    """Return the tiles for rain alerts and the further tiles for API requests, each in order of priority."""
    grid = runtime.get_component(RadarStore).grid
    alert_regions = await list_alert_regions(session, grid, runtime.get_time())
    requested_regions = _exclude_items(await list_requested_regions(runtime), set(alert_regions))
    alert_tiles = grid.list_tiles(alert_regions)
    requested_tiles = grid.list_tiles(requested_regions[: runtime.settings.radar.max_requested_regions])
    return alert_tiles, _exclude_items(requested_tiles, set(alert_tiles))


def _exclude_items(items: list[ItemT], excluded_items: set[ItemT]) -> list[ItemT]:
    return [item for item in items if item not in excluded_items]


async def _fetch_fresh_index(runtime: Runtime, client: BudgetedClient) -> RadarIndex:
    url = runtime.settings.radar.index_url
    now_timestamp = runtime.get_time().timestamp()
    index_by_url = runtime.get_component(create_index_cache)
    index = index_by_url.get(url)
    if index is None:
        await client.wait_for_budget(1)
        if client.remaining_count < 1:
            raise UpstreamError("the radar request budget is exhausted")
        index = index_by_url[url] = parse_radar_index(await client.fetch_body(url), now_timestamp)

    newest_timestamp = index.frames[-1].time
    # API processes learn from this directory that their regions lack a frame.
    await runtime.get_component(RadarStore).frames.add_timestamp(newest_timestamp)
    if not is_frame_fresh(newest_timestamp, now_timestamp):
        raise UpstreamError(f"the newest frame in the radar index is {now_timestamp - newest_timestamp:.0f} s old")
    return index


INGEST_RADAR = Job("ingest_radar", timedelta(seconds=30), ingest_radar, wake_topic=DEMAND_TOPIC)
RADAR_JOBS = [INGEST_RADAR]
