from datetime import timedelta

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.layers.feed import Feed
from rainsweep.layers.parsing import ParsedFeed
from rainsweep.layers.warnings.lifecycle import inherit_warning_ids
from rainsweep.layers.warnings.parser import parse_alert_feed
from rainsweep.layers.warnings.schemas import WarningMessage
from rainsweep.runtime import Runtime

GEOJSON_HEADERS = {"Accept": "application/geo+json"}


async def download_messages(runtime: Runtime, session: AsyncSession, url: str) -> ParsedFeed[WarningMessage]:
    feed = await runtime.upstream.fetch_parsed(url, parse_alert_feed, headers=GEOJSON_HEADERS)
    previous = await WARNINGS_FEED.load_snapshot(session)
    return ParsedFeed(inherit_warning_ids(feed.records, previous.records if previous else []), feed.skipped_count)


WARNINGS_FEED: Feed[WarningMessage] = Feed(
    "nws_alerts", "warnings", timedelta(seconds=30), TypeAdapter(list[WarningMessage]), download_messages
)
INGEST_WARNINGS = WARNINGS_FEED.build_job()
