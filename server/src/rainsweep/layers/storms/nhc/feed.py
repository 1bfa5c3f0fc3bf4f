"""Atlantic, East Pacific and Central Pacific storms from the National Hurricane Center."""

import asyncio
from collections.abc import Callable, Sequence
from datetime import datetime, timedelta

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.layers.feed import Feed
from rainsweep.layers.parsing import ParsedFeed
from rainsweep.layers.staleness import AgeLimit, limit_record_age
from rainsweep.layers.storms.atcf import parse_atcf_track
from rainsweep.layers.storms.continuity import complete_storm
from rainsweep.layers.storms.nhc.kmz_parser import parse_cone, parse_forecast_points
from rainsweep.layers.storms.nhc.list_parser import NhcListing, ProductLink, parse_nhc_listings
from rainsweep.layers.storms.nhc.synopsis_parser import Synopsis, parse_synopses
from rainsweep.layers.storms.products import ProductDownloader, ProductT
from rainsweep.layers.storms.schemas import Storm, TrackPoint
from rainsweep.layers.storms.track import attach_track
from rainsweep.runtime import Runtime

# Keys of `Settings.feeds`. Their URLs contain {id} and {basin}.
TRACK_TEMPLATE_KEY = "nhc_track"
SYNOPSIS_TEMPLATE_KEY = "nhc_synopsis"

# Three advisory cycles, because a storm stays listed for some hours after its last advisory.
AGE_LIMIT: AgeLimit[Storm] = limit_record_age(timedelta(hours=18), lambda storm: storm.updated_at)


async def download_nhc_storms(runtime: Runtime, session: AsyncSession, url: str) -> ParsedFeed[Storm]:
    listings = await runtime.upstream.fetch_parsed(url, parse_nhc_listings)
    downloader = ProductDownloader(runtime.upstream, url)
    templates = runtime.settings.feeds
    synopses = await _fetch_synopses(downloader, templates.get(SYNOPSIS_TEMPLATE_KEY), listings.records)
    downloaded_storms = await asyncio.gather(
        *(
            _fetch_storm(downloader, listing, templates.get(TRACK_TEMPLATE_KEY), synopses.get(listing.storm.id))
            for listing in listings.records
        )
    )
    snapshot = await NHC_STORMS_FEED.load_snapshot(session)
    previous_storms = snapshot.records if snapshot else []
    storms = [complete_storm(storm, previous_storms) for storm in downloaded_storms]
    if listings.skipped_count:
        # The id of a skipped entry can be invalid too, so it can be any storm that is now missing.
        storm_ids = {storm.id for storm in storms}
        storms.extend(previous for previous in previous_storms if previous.id not in storm_ids)
    return ParsedFeed(storms, listings.skipped_count + downloader.failure_count)


async def _fetch_storm(
    downloader: ProductDownloader, listing: NhcListing, track_template: str | None, synopsis: Synopsis | None
) -> Storm:
    track, (cone, cone_issued_at), (forecast_points, forecast_issued_at) = await asyncio.gather(
        _fetch_track(downloader, track_template, listing.storm.id),
        _fetch_kmz(downloader, listing.cone_link, parse_cone),
        _fetch_kmz(downloader, listing.forecast_link, parse_forecast_points),
    )
    storm = attach_track(listing.storm, track)
    storm.cone, storm.cone_issued_at = cone, cone_issued_at
    storm.forecast_points = [point for point in forecast_points or [] if point.time > storm.updated_at]
    storm.forecast_issued_at = forecast_issued_at
    if synopsis:
        storm.synopsis, storm.synopsis_issued_at = synopsis.text, synopsis.issued_at
    return storm


async def _fetch_track(downloader: ProductDownloader, template: str | None, storm_id: str) -> Sequence[TrackPoint]:
    if template is None:
        return []
    track = await downloader.fetch_url(template.replace("{id}", storm_id), parse_atcf_track)
    return track.records if track else []


async def _fetch_kmz(
    downloader: ProductDownloader, link: ProductLink | None, parse_body: Callable[[bytes], ProductT]
) -> tuple[ProductT | None, datetime | None]:
    """Return the product and its issue time."""
    if link is None:
        return None, None
    product = await downloader.fetch_link(link.kmz_file, parse_body)
    return product, None if product is None else link.issuance


async def _fetch_synopses(
    downloader: ProductDownloader, template: str | None, listings: Sequence[NhcListing]
) -> dict[str, Synopsis]:
    if template is None:
        return {}
    urls = {template.replace("{basin}", listing.rss_basin) for listing in listings if listing.rss_basin}
    results = await asyncio.gather(*(downloader.fetch_url(url, parse_synopses) for url in urls))
    synopses = [synopsis for result in results for synopsis in result or []]
    # A storm that has just changed basin is in two feeds, and the newer advisory wins.
    return {synopsis.storm_id: synopsis for synopsis in sorted(synopses, key=lambda synopsis: synopsis.issued_at)}


NHC_STORMS_FEED: Feed[Storm] = Feed(
    "nhc_storms", "storms", timedelta(minutes=5), TypeAdapter(list[Storm]), download_nhc_storms, AGE_LIMIT
)
