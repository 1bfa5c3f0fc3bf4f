"""Pacific, Indian Ocean and Southern Hemisphere storms from the Joint Typhoon Warning Center."""

import asyncio
from datetime import timedelta

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.layers.feed import Feed
from rainsweep.layers.parsing import ParsedFeed
from rainsweep.layers.staleness import AgeLimit, limit_record_age
from rainsweep.layers.storms.continuity import complete_storm
from rainsweep.layers.storms.jtwc.list_parser import JtwcListing, parse_jtwc_listings
from rainsweep.layers.storms.jtwc.warning_parser import parse_jtwc_storm, parse_reasoning
from rainsweep.layers.storms.products import ProductDownloader
from rainsweep.layers.storms.schemas import Storm
from rainsweep.runtime import Runtime
from rainsweep.upstream.client import UpstreamError

# Warnings can be 12 h apart and are issued up to 4 h after their position. A storm is hidden after 24 h.
AGE_LIMIT: AgeLimit[Storm] = limit_record_age(timedelta(hours=21), lambda storm: storm.updated_at)


async def download_jtwc_storms(runtime: Runtime, session: AsyncSession, url: str) -> ParsedFeed[Storm]:
    listings = await runtime.upstream.fetch_parsed(url, parse_jtwc_listings)
    downloader = ProductDownloader(runtime.upstream, url)
    downloaded_storms = await asyncio.gather(*(_fetch_storm(downloader, listing) for listing in listings))
    if listings and not any(downloaded_storms):
        raise UpstreamError(f"all {len(listings)} listed warnings failed to download")

    snapshot = await JTWC_STORMS_FEED.load_snapshot(session)
    previous_storms = snapshot.records if snapshot else []
    storms = []
    for listing, storm in zip(listings, downloaded_storms, strict=True):
        if storm:
            storms.append(complete_storm(storm, previous_storms))
        else:
            storms.extend(previous for previous in previous_storms if previous.id == listing.storm_id)
    return ParsedFeed(storms, downloader.failure_count)


async def _fetch_storm(downloader: ProductDownloader, listing: JtwcListing) -> Storm | None:
    warning = await downloader.fetch_link(listing.warning_link, parse_jtwc_storm)
    if not warning or not warning.records:
        return None
    # The link states the season. The warning only implies it, which is ambiguous around New Year.
    storm = warning.records[0].model_copy(update={"id": listing.storm_id})
    if listing.reasoning_link and (synopsis := await downloader.fetch_link(listing.reasoning_link, parse_reasoning)):
        storm.synopsis, storm.synopsis_issued_at = synopsis, storm.updated_at
    return storm


JTWC_STORMS_FEED: Feed[Storm] = Feed(
    "jtwc_storms", "storms", timedelta(minutes=5), TypeAdapter(list[Storm]), download_jtwc_storms, AGE_LIMIT
)
