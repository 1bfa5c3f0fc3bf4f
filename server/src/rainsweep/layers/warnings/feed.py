from dataclasses import replace
from datetime import datetime, timedelta

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.layers.feed import Feed
from rainsweep.layers.parsing import ParsedFeed
from rainsweep.layers.staleness import AgeLimit, find_newest_time
from rainsweep.layers.warnings.lifecycle import inherit_warning_ids, select_active_messages
from rainsweep.layers.warnings.parser import parse_alert_feed
from rainsweep.layers.warnings.schemas import WarningMessage
from rainsweep.runtime import Runtime
from rainsweep.upstream.client import UpstreamError

GEOJSON_HEADERS = {"Accept": "application/geo+json"}
# The national list has hundreds of messages. Only a short list can become empty between two polls.
MAX_CLEARED_MESSAGE_COUNT = 9
# Messages are usually minutes apart. The margin is for a calm night.
MAX_FEED_AGE = timedelta(hours=3)


async def download_messages(runtime: Runtime, session: AsyncSession, url: str) -> ParsedFeed[WarningMessage]:
    feed = await runtime.upstream.fetch_parsed(url, parse_alert_feed, headers=GEOJSON_HEADERS)
    snapshot = await WARNINGS_FEED.load_snapshot(session)
    previous_messages = snapshot.records if snapshot else []
    if not feed.records and not _can_clear_messages(previous_messages, runtime.get_time()):
        raise UpstreamError(f"the feed went from {len(previous_messages)} messages to none before they had all ended")
    return replace(feed, records=inherit_warning_ids(feed.records, previous_messages))


def _get_publisher_time(feed: ParsedFeed[WarningMessage], now: datetime) -> datetime | None:
    """`updated` can advance while no message arrives, so the newest message bounds it."""
    issued_at = find_newest_time((message.issued_at for message in feed.records), now)
    return min(feed.published_at, issued_at) if feed.published_at and issued_at else feed.published_at


def _can_clear_messages(messages: list[WarningMessage], now: datetime) -> bool:
    return len(messages) <= MAX_CLEARED_MESSAGE_COUNT or not select_active_messages(messages, now)


WARNINGS_FEED: Feed[WarningMessage] = Feed(
    "nws_alerts",
    "warnings",
    timedelta(seconds=30),
    TypeAdapter(list[WarningMessage]),
    download_messages,
    AgeLimit(MAX_FEED_AGE, _get_publisher_time),
)
INGEST_WARNINGS = WARNINGS_FEED.build_job()
