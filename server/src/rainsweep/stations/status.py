"""Which stations are scanning."""

import asyncio
from contextlib import suppress
from datetime import timedelta

from rainsweep.runtime import Runtime
from rainsweep.stations.cache import StationCache
from rainsweep.stations.schemas import StationListing
from rainsweep.stations.sites import SITE_BY_ID

# A clear-air volume takes 10 minutes and is published at its end, so a working station's newest can be 20 minutes old.
OFFLINE_AGE = timedelta(minutes=30)
LISTING_MAX_AGE_SECONDS = 180
MAX_CONCURRENT_LISTINGS = 24
TIMEOUT_SECONDS = 4


async def list_station_statuses(runtime: Runtime) -> list[StationListing]:
    """A station whose listing fails or is late has the status `unknown`."""
    cache = runtime.get_component(StationCache)
    listing_limit = asyncio.Semaphore(MAX_CONCURRENT_LISTINGS)
    stations = [StationListing(**dict(site), status="unknown") for site in SITE_BY_ID.values()]

    async def update_status(station: StationListing) -> None:
        async with listing_limit:
            times = await cache.list_volume_times(station.id, LISTING_MAX_AGE_SECONDS)
        if times is not None:
            station.status = "online" if times and runtime.get_time() - times[0] <= OFFLINE_AGE else "offline"

    with suppress(TimeoutError):
        await asyncio.wait_for(asyncio.gather(*map(update_status, stations)), TIMEOUT_SECONDS)
    return stations
