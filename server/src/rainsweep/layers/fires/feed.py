from datetime import timedelta

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.layers.feed import Feed
from rainsweep.layers.fires.parser import parse_fire_page
from rainsweep.layers.fires.schemas import Fire
from rainsweep.layers.parsing import ParsedFeed
from rainsweep.runtime import Runtime
from rainsweep.upstream.client import UpstreamError

# A page holds up to 2,000 incidents. The limit stops a service that ignores `resultOffset`.
MAX_PAGE_COUNT = 20


async def download_fires(runtime: Runtime, session: AsyncSession, url: str) -> ParsedFeed[Fire]:
    # An incident repeats on the next page when the list changes between two requests.
    fire_by_id: dict[str, Fire] = {}
    offset = skipped_count = 0
    for _ in range(MAX_PAGE_COUNT):
        page = await runtime.upstream.fetch_parsed(url, parse_fire_page, query={"resultOffset": str(offset)})
        fire_by_id |= {fire.id: fire for fire in page.feed.records}
        skipped_count += page.feed.skipped_count
        offset += page.feature_count
        if not page.has_next_page:
            return ParsedFeed(list(fire_by_id.values()), skipped_count)
    raise UpstreamError(f"the fire feed must end within {MAX_PAGE_COUNT} pages")


FIRES_FEED = Feed("wfigs_fires", "fires", timedelta(minutes=10), TypeAdapter(list[Fire]), download_fires)
