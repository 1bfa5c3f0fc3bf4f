"""Downloads the zones of warnings that have no polygon. It is a separate job, so that it delays no other warning."""

import asyncio
from collections.abc import Iterable, Sequence
from contextlib import suppress
from datetime import datetime, timedelta
from typing import NamedTuple

import httpx
import structlog
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.database.notifications import publish_notification
from rainsweep.jobs.job import Job, JobResult
from rainsweep.layers.layer import LAYER_CHANGED_TOPIC
from rainsweep.layers.warnings.feed import GEOJSON_HEADERS, INGEST_WARNINGS, WARNINGS_FEED
from rainsweep.layers.warnings.lifecycle import select_snapshot_messages
from rainsweep.layers.warnings.models import WarningZoneRow
from rainsweep.layers.warnings.parser import parse_zone
from rainsweep.layers.warnings.schemas import WarningMessage
from rainsweep.runtime import Runtime
from rainsweep.upstream.client import TransientUpstreamError, UpstreamError

CONCURRENT_REQUEST_COUNT = 6
REQUEST_TIMEOUT_SECONDS = 8
# Downloads that are unfinished by then wait for the next run, so that the finished ones are committed.
RUN_TIMEOUT_SECONDS = 10
MAX_ZONES_PER_RUN = 150
# NWS revises zone boundaries about twice a year.
REFRESH_INTERVAL = timedelta(days=30)

logger = structlog.get_logger()


class ZoneDownloads(NamedTuple):
    # Has None for a failed download, and omits the paths that were deferred.
    area_by_path: dict[str, bytes | None]
    # The failures that are not the zone's own: 5xx, 429, timeouts and connection errors.
    outage_error_by_path: dict[str, Exception]


def list_required_zones(messages: Sequence[WarningMessage]) -> list[str]:
    """Return the distinct zone paths of the messages without a polygon, in the order of `messages`."""
    return list(dict.fromkeys(path for message in messages if not message.polygon for path in message.zone_paths))


async def ingest_zones(runtime: Runtime, session: AsyncSession) -> JobResult:
    """Fails if an outage leaves a zone without a boundary, unless the run downloaded others for the matcher."""
    time = runtime.get_time()
    due_paths = await _find_due_zones(session, time)
    area_by_path, outage_error_by_path = await _download_zones(runtime, due_paths[:MAX_ZONES_PER_RUN])
    for path, area_wkb in area_by_path.items():
        await _store_zone(session, path, area_wkb, time)

    downloaded_count = sum(area_wkb is not None for area_wkb in area_by_path.values())
    if downloaded_count:
        await publish_notification(session, LAYER_CHANGED_TOPIC, WARNINGS_FEED.layer_id)
    elif unavailable_path := await _find_zone_without_area(session, outage_error_by_path):
        # A rollback would forget the attempts, and the same zones would precede the untried ones in every run.
        await session.commit()
        raise outage_error_by_path[unavailable_path]
    counts = {
        "downloaded_count": downloaded_count,
        "failed_count": len(area_by_path) - downloaded_count,
        "deferred_count": len(due_paths) - len(area_by_path),
    }
    return JobResult(counts, has_new_data=downloaded_count > 0)


async def _find_due_zones(session: AsyncSession, time: datetime) -> list[str]:
    """Zones never requested come first, those of the most urgent warnings ahead, then retries and refreshes."""
    snapshot = await WARNINGS_FEED.load_snapshot(session)
    paths = list_required_zones(select_snapshot_messages(snapshot, time)) if snapshot else []
    rows = await session.execute(
        select(WarningZoneRow.path, WarningZoneRow.next_download_at).where(WarningZoneRow.path.in_(paths))
    )
    due_time_by_path = {row.path: row.next_download_at for row in rows}
    due_paths = [path for path in paths if due_time_by_path.get(path, time) <= time]
    return sorted(due_paths, key=lambda path: path in due_time_by_path)


async def _find_zone_without_area(session: AsyncSession, paths: Iterable[str]) -> str | None:
    return await session.scalar(
        select(WarningZoneRow.path).where(WarningZoneRow.path.in_(paths), WarningZoneRow.area_wkb.is_(None)).limit(1)
    )


async def _download_zones(runtime: Runtime, paths: Sequence[str]) -> ZoneDownloads:
    area_by_path: dict[str, bytes | None] = {}
    outage_error_by_path: dict[str, Exception] = {}
    remaining_paths = iter(paths)

    async def download_remaining_zones() -> None:
        for path in remaining_paths:
            try:
                area_by_path[path] = await _download_zone(runtime, path)
            except (UpstreamError, ValueError) as error:
                logger.warning("zone_download_failed", path=path, error=str(error))
                area_by_path[path] = None
                if isinstance(error, TransientUpstreamError) or _is_rate_limited(error):
                    outage_error_by_path[path] = error
                if _is_rate_limited(error):
                    return

    with suppress(TimeoutError):
        async with asyncio.timeout(RUN_TIMEOUT_SECONDS):
            await asyncio.gather(*(download_remaining_zones() for _ in range(CONCURRENT_REQUEST_COUNT)))
    return ZoneDownloads(area_by_path, outage_error_by_path)


def _is_rate_limited(error: Exception) -> bool:
    return isinstance(error, UpstreamError) and error.status_code == httpx.codes.TOO_MANY_REQUESTS


async def _download_zone(runtime: Runtime, path: str) -> bytes:
    url = httpx.URL(runtime.settings.feeds[WARNINGS_FEED.name]).copy_with(raw_path=path.encode())
    response = await runtime.upstream.fetch_response(
        str(url), headers=GEOJSON_HEADERS, timeout_seconds=REQUEST_TIMEOUT_SECONDS, attempt_count=1
    )
    return await asyncio.to_thread(lambda: parse_zone(response.body).to_shapely().wkb)


async def _store_zone(session: AsyncSession, path: str, area_wkb: bytes | None, time: datetime) -> None:
    """A failed download (`area_wkb` is None) keeps the stored boundary, and is due again in the next run."""
    values: dict[str, object] = {"next_download_at": time}
    if area_wkb is not None:
        values = {"next_download_at": time + REFRESH_INTERVAL, "area_wkb": area_wkb}
    statement = insert(WarningZoneRow).values(path=path, **values)
    await session.execute(statement.on_conflict_do_update(index_elements=[WarningZoneRow.path], set_=values))


INGEST_ZONES = Job(
    "ingest_nws_zones",
    WARNINGS_FEED.interval,
    ingest_zones,
    runs_after=(INGEST_WARNINGS.name,),
    is_enabled=INGEST_WARNINGS.is_enabled,
)
