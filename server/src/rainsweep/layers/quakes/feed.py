from datetime import timedelta

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.layers.feed import Feed
from rainsweep.layers.parsing import ParsedFeed
from rainsweep.layers.quakes.parser import parse_quake_feed
from rainsweep.layers.quakes.schemas import QuakeRecord
from rainsweep.layers.staleness import AgeLimit
from rainsweep.runtime import Runtime

# USGS regenerates the feed every minute, with or without a new event.
AGE_LIMIT: AgeLimit[QuakeRecord] = AgeLimit(timedelta(hours=1), lambda feed, now: feed.published_at)


async def download_quakes(runtime: Runtime, session: AsyncSession, url: str) -> ParsedFeed[QuakeRecord]:
    return await runtime.upstream.fetch_parsed(url, parse_quake_feed)


QUAKES_FEED = Feed(
    "usgs_quakes", "quakes", timedelta(minutes=1), TypeAdapter(list[QuakeRecord]), download_quakes, AGE_LIMIT
)
