from datetime import timedelta

from rainsweep.layers.aviation.feeds import ADVISORY_FEEDS, METAR_FEED
from rainsweep.layers.aviation.schemas import AirportBounds, Airports, AviationAdvisories
from rainsweep.layers.responses import build_unavailable_error, require_snapshot
from rainsweep.runtime import Runtime

# The advisories of a failing feed expire without replacement, which would look like clear air.
MAX_SOURCE_AGE = timedelta(minutes=20)
# Routine reports are hourly, so this tolerates one missed report.
MAX_METAR_AGE = timedelta(hours=2)


async def build_advisories(runtime: Runtime) -> AviationAdvisories:
    async with runtime.create_session() as session:
        snapshots = {
            source: snapshot
            for source, feed in ADVISORY_FEEDS.items()
            if (snapshot := await feed.load_snapshot(session))
        }
    if not snapshots:
        raise build_unavailable_error(*(feed.name for feed in ADVISORY_FEEDS.values()))
    now = runtime.get_time()
    recent_sources = {source for source, snapshot in snapshots.items() if now - snapshot.updated_at <= MAX_SOURCE_AGE}
    return AviationAdvisories(
        updated_at=min(snapshot.updated_at for snapshot in snapshots.values()),
        advisories=[record for snapshot in snapshots.values() for record in snapshot.records if record.valid_to > now],
        unavailable_sources=[source for source in ADVISORY_FEEDS if source not in recent_sources],
    )


async def find_airports(runtime: Runtime, bounds: AirportBounds) -> Airports:
    snapshot = await require_snapshot(runtime, METAR_FEED)
    oldest_time = runtime.get_time() - MAX_METAR_AGE
    airports = filter(bounds.contains_point, snapshot.records)
    return Airports(
        updated_at=snapshot.updated_at, airports=[airport for airport in airports if airport.observed_at >= oldest_time]
    )
