"""The NWS alerts and zones API, with controls that issue and clear warnings."""

import itertools
from datetime import timedelta
from typing import Any

from fastapi import APIRouter, HTTPException, Request
from pydantic import PositiveFloat

from dev.scenario import HOME_LAT, HOME_LON, KM_PER_DEGREE, Scenario
from dev.upstream.warnings.products import Bulletin, ProductName, build_alert_feature, build_polygon
from dev.upstream.warnings.situation import ZONE_BOUNDS, build_scenario_bulletins
from rainsweep.api.schemas import ApiModel, Latitude, Longitude

FEED_PATHS = {"nws_alerts": "/warnings/alerts/active?status=actual"}

# Above the event numbers of the scenario's own warnings.
FIRST_ISSUED_EVENT_NUMBER = 5000


class WarningRequest(ApiModel):
    product: ProductName = "tornado"
    lat: Latitude = HOME_LAT
    lon: Longitude = HOME_LON
    radius_km: PositiveFloat = 15
    duration_minutes: PositiveFloat = 45
    area_description: str = "Shawnee, KS"
    is_emergency: bool = False
    is_zone_only: bool = False


def build_rectangle(west: float, south: float, east: float, north: float) -> list[tuple[float, float]]:
    return [(west, south), (east, south), (east, north), (west, north)]


def create_router(scenario: Scenario) -> APIRouter:
    router = APIRouter(prefix="/warnings")
    ring_by_zone_id = {zone_id: build_rectangle(*bounds) for zone_id, bounds in ZONE_BOUNDS.items()}
    issued_by_number: dict[int, Bulletin] = {}
    event_numbers = itertools.count(FIRST_ISSUED_EVENT_NUMBER)

    @router.get("/alerts/active")
    async def get_active_alerts(request: Request) -> dict[str, Any]:
        features = [
            build_alert_feature(
                bulletin, [str(request.url_for("get_zone", zone_id=zone_id)) for zone_id in bulletin.zone_ids]
            )
            for bulletin in [*issued_by_number.values(), *build_scenario_bulletins(scenario)]
        ]
        return {"type": "FeatureCollection", "features": features, "updated": scenario.get_time()}

    @router.get("/zones/forecast/{zone_id}")
    async def get_zone(zone_id: str) -> dict[str, Any]:
        if zone_id not in ring_by_zone_id:
            raise HTTPException(404)
        return {"type": "Feature", "geometry": build_polygon(ring_by_zone_id[zone_id]), "properties": {"id": zone_id}}

    @router.post("/issued", status_code=201)
    async def issue_warning(warning: WarningRequest) -> dict[str, int]:
        number = next(event_numbers)
        zone_id = f"XXZ{number}"
        radius = warning.radius_km / KM_PER_DEGREE
        ring = build_rectangle(warning.lon - radius, warning.lat - radius, warning.lon + radius, warning.lat + radius)
        ring_by_zone_id[zone_id] = ring
        issued_by_number[number] = Bulletin(
            warning.product,
            number,
            warning.area_description,
            start_time=scenario.get_time(),
            end_time=scenario.get_time() + timedelta(minutes=warning.duration_minutes),
            ring=None if warning.is_zone_only else ring,
            zone_ids=(zone_id,),
            is_emergency=warning.is_emergency,
        )
        return {"eventNumber": number}

    @router.delete("/issued/{event_number}", status_code=204)
    async def clear_warning(event_number: int) -> None:
        issued_by_number.pop(event_number, None)

    @router.delete("/issued", status_code=204)
    async def clear_issued_warnings() -> None:
        issued_by_number.clear()

    return router
