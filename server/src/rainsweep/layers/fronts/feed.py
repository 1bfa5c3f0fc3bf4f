from datetime import timedelta

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.layers.feed import Feed
from rainsweep.layers.fronts.parser import parse_surface_bulletin
from rainsweep.layers.fronts.schemas import SurfaceFeature
from rainsweep.layers.parsing import ParsedFeed
from rainsweep.runtime import Runtime


async def download_surface_analysis(runtime: Runtime, session: AsyncSession, url: str) -> ParsedFeed[SurfaceFeature]:
    return await runtime.upstream.fetch_parsed(url, parse_surface_bulletin)


FRONTS_FEED: Feed[SurfaceFeature] = Feed(
    "wpc_fronts", "fronts", timedelta(minutes=15), TypeAdapter(list[SurfaceFeature]), download_surface_analysis
)
