"""Stands in for a readsb aggregator and for the operator's service of filed routes."""

import gzip
import json
from typing import Any, Literal

from fastapi import APIRouter, HTTPException, Response

from dev.scenario import Scenario
from dev.upstream.flights.fleet import AIRBORNE_FLIGHTS, GROUND_REPORT

FEED_PATHS = {
    "readsb_aircraft": "/flights/v2/callsign/{ident}",
    "readsb_trace": "/flights/traces/{hex_suffix}/trace_{kind}_{hex}.json",
    "filed_route": "/flights/routes/{ident}",
}
RECENT_TRACE_ROW_COUNT = 20


def create_router(scenario: Scenario) -> APIRouter:
    router = APIRouter(prefix="/flights")

    def get_elapsed_seconds() -> float:
        return (scenario.get_time() - scenario.start_time).total_seconds()

    @router.get("/v2/callsign/{callsign}")
    def get_aircraft(callsign: str) -> dict[str, Any]:
        reports = [GROUND_REPORT, *(flight.build_report(get_elapsed_seconds()) for flight in AIRBORNE_FLIGHTS)]
        return {
            "ac": [report for report in reports if report["flight"].strip() == callsign],
            "now": round(scenario.get_time().timestamp() * 1000),
        }

    @router.get("/traces/{hex_suffix}/trace_{kind}_{icao_address}.json")
    def get_trace(kind: Literal["full", "recent"], icao_address: str) -> Response:
        flight = next((flight for flight in AIRBORNE_FLIGHTS if flight.icao_address == icao_address), None)
        if flight is None:
            raise HTTPException(404)
        rows = flight.build_trace_rows(get_elapsed_seconds())
        trace = {
            "icao": icao_address,
            "timestamp": scenario.get_time().timestamp() - flight.compute_airborne_seconds(get_elapsed_seconds()),
            "trace": rows if kind == "full" else rows[-RECENT_TRACE_ROW_COUNT:],
        }
        return Response(gzip.compress(json.dumps(trace).encode()))

    @router.get("/routes/{callsign}")
    def get_filed_route(callsign: str) -> dict[str, Any]:
        flight = next((flight for flight in AIRBORNE_FLIGHTS if flight.callsign == callsign), None)
        if flight is None or not flight.has_filed_route:
            raise HTTPException(404)
        origin, *fixes, destination = flight.waypoints
        return {
            "type": "Feature",
            "properties": {"origin": origin, "destination": destination, "route": " ".join(fixes)},
            "geometry": {"type": "LineString", "coordinates": list(flight.waypoints.values())},
        }

    return router
