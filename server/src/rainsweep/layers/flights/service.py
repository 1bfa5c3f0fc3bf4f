"""Looks flights up on request. Clients that follow the same flight share one look-up."""

import asyncio
from collections.abc import Sequence

import httpx
import structlog
from async_lru import alru_cache
from limits import RateLimitItemPerMinute

from rainsweep.api.errors import NotFoundError, UnavailableError
from rainsweep.api.rate_limit import enforce_rate_limit
from rainsweep.geometry import MultiLineString
from rainsweep.layers.flights.aircraft_parser import parse_aircraft
from rainsweep.layers.flights.callsigns import find_airline_name
from rainsweep.layers.flights.feed_client import FlightFeedClient
from rainsweep.layers.flights.route_parser import parse_filed_route
from rainsweep.layers.flights.schemas import Aircraft, Flight, FlightPlan
from rainsweep.layers.flights.trace import TracePoint, build_flown_path, parse_trace
from rainsweep.runtime import Runtime
from rainsweep.upstream.client import UpstreamError

AIRCRAFT_FEED = "readsb_aircraft"
TRACE_FEED = "readsb_trace"
ROUTE_FEED = "filed_route"

CACHE_INTERVAL_SECONDS = 30
# Both count only cache misses. The second keeps one client from using up the first.
TOTAL_LOOKUP_LIMIT = RateLimitItemPerMinute(120)
CLIENT_LOOKUP_LIMIT = RateLimitItemPerMinute(30)

logger = structlog.get_logger()


class FlightFinder:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._feed_client = FlightFeedClient(runtime)
        self._get_cached_flight = alru_cache(maxsize=TOTAL_LOOKUP_LIMIT.amount)(self._fetch_flight)

    async def find_flight(self, callsigns: Sequence[str], client_address: str) -> Flight:
        """Return the flight of the first callsign that is being received."""
        interval_number = int(self._runtime.get_time().timestamp() // CACHE_INTERVAL_SECONDS)
        for callsign in callsigns:
            if not self._get_cached_flight.cache_contains(callsign, interval_number):
                enforce_rate_limit(self._runtime, CLIENT_LOOKUP_LIMIT, "flight_lookup", client_address)
                enforce_rate_limit(self._runtime, TOTAL_LOOKUP_LIMIT, "flight_lookup")
            if flight := await self._get_cached_flight(callsign, interval_number):
                return flight
        raise NotFoundError("flight_not_found", f"No position is being received for {' or '.join(callsigns)}.")

    async def _fetch_flight(self, callsign: str, interval_number: int) -> Flight | None:
        """`interval_number` is only part of the cache key."""
        aircraft = await self._fetch_aircraft(callsign)
        if aircraft is None:
            return None
        path, plan = await asyncio.gather(self._fetch_path(aircraft), self._fetch_flight_plan(callsign))
        return Flight(**dict(aircraft), **dict(plan), airline=find_airline_name(callsign), path=path)

    async def _fetch_aircraft(self, callsign: str) -> Aircraft | None:
        try:
            feed = await self._feed_client.fetch_parsed(AIRCRAFT_FEED, parse_aircraft, ident=callsign)
        except UpstreamError as error:
            self._log_failure(AIRCRAFT_FEED, error)
            raise UnavailableError("flights_unavailable", "The aircraft feed is unavailable.") from error
        matches = [aircraft for aircraft in feed.records if aircraft.ident == callsign]
        # The next leg of a flight can be at its gate, with the same callsign, while this one is in the air.
        return max(matches, key=lambda aircraft: (not aircraft.is_on_ground, aircraft.updated_at), default=None)

    async def _fetch_path(self, aircraft: Aircraft) -> MultiLineString | None:
        if aircraft.is_on_ground:
            return None
        # readsb rewrites the full trace only occasionally; the recent one continues it.
        full, recent = await asyncio.gather(self._fetch_trace(aircraft, "full"), self._fetch_trace(aircraft, "recent"))
        return await asyncio.to_thread(build_flown_path, [*full, *recent], aircraft)

    async def _fetch_trace(self, aircraft: Aircraft, kind: str) -> Sequence[TracePoint]:
        address = aircraft.icao_address
        try:
            trace = await self._feed_client.fetch_parsed(
                TRACE_FEED, parse_trace, kind=kind, hex=address, hex_suffix=address[-2:]
            )
        except UpstreamError as error:
            self._log_failure(TRACE_FEED, error)
            return []
        return trace.records

    async def _fetch_flight_plan(self, callsign: str) -> FlightPlan:
        try:
            return await self._feed_client.fetch_parsed(ROUTE_FEED, parse_filed_route, ident=callsign)
        except UpstreamError as error:
            if error.status_code == httpx.codes.NOT_FOUND:
                return FlightPlan(route_status="not_filed")
            self._log_failure(ROUTE_FEED, error)
            return FlightPlan(route_status="unavailable")

    def _log_failure(self, feed_name: str, error: UpstreamError) -> None:
        if feed_name in self._runtime.settings.feeds:
            logger.warning("flight_feed_failed", feed=feed_name, error=str(error))
