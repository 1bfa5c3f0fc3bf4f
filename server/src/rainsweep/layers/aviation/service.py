from datetime import timedelta

from async_lru import alru_cache

from rainsweep.api.errors import UnavailableError
from rainsweep.layers.aviation.feeds import ADVISORY_FEEDS, LAYER_ID, METAR_FEED
from rainsweep.layers.aviation.schemas import Airport, AirportBounds, Airports, AviationAdvisories
from rainsweep.layers.feed import Snapshot
from rainsweep.layers.layer import LAYER_CHANGED_TOPIC
from rainsweep.layers.responses import CACHE_TTL_SECONDS, require_snapshot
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
        raise UnavailableError("layer_unavailable", "No aviation advisory feed has been ingested.")
    now = runtime.get_time()
    recent_sources = {source for source, snapshot in snapshots.items() if now - snapshot.updated_at <= MAX_SOURCE_AGE}
    return AviationAdvisories(
        updated_at=min(snapshot.updated_at for snapshot in snapshots.values()),
        advisories=[record for snapshot in snapshots.values() for record in snapshot.records if record.valid_to > now],
        unavailable_sources=[source for source in ADVISORY_FEEDS if source not in recent_sources],
    )


class AirportCache:
    """Holds the decoded worldwide snapshot, since requests rarely share their bounds."""

    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._get_cached_snapshot = alru_cache(maxsize=1, ttl=CACHE_TTL_SECONDS)(self._load_snapshot)
        runtime.notifications.subscribe_to_topic(LAYER_CHANGED_TOPIC, self._handle_layer_change)

    async def find_airports(self, bounds: AirportBounds) -> Airports:
        snapshot = await self._get_cached_snapshot()
        oldest_time = self._runtime.get_time() - MAX_METAR_AGE
        airports = filter(bounds.contains_point, snapshot.records)
        return Airports(
            updated_at=snapshot.updated_at,
            airports=[airport for airport in airports if airport.observed_at >= oldest_time],
        )

    async def _load_snapshot(self) -> Snapshot[Airport]:
        return await require_snapshot(self._runtime, METAR_FEED)

    def _handle_layer_change(self, layer_id: str) -> None:
        if layer_id == LAYER_ID:
            self._get_cached_snapshot.cache_clear()
