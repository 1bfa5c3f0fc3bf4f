"""The USGS summary feed, with controls that add earthquakes."""

from datetime import timedelta
from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter
from fastapi.responses import JSONResponse
from pydantic import Field

from dev.scenario import HOME_LAT, HOME_LON, Scenario
from dev.upstream.quakes.catalog import SeismicEvent, build_feature_collection, generate_catalog
from rainsweep.api.schemas import ApiModel, Latitude, Longitude

FEED_PATHS = {"usgs_quakes": "/quakes/all_month.geojson"}

DEFAULT_EVENT_COUNT = 1500


class QuakeRequest(ApiModel):
    lat: Latitude = HOME_LAT
    lon: Longitude = HOME_LON
    mag: float = 5.2
    depth_km: float = 8
    place: str = "Northeastern Kansas"
    age_minutes: float = 0


class CatalogRequest(ApiModel):
    event_count: Annotated[int, Field(ge=0, le=50_000)] = DEFAULT_EVENT_COUNT


def build_scenario_events(scenario: Scenario, event_count: int) -> list[SeismicEvent]:
    local_time = scenario.start_time - timedelta(hours=3)
    strong_time = scenario.start_time - timedelta(hours=5)
    return [
        SeismicEvent("ks00000001", local_time, 38.52, -95.33, 3.1, 5, "11 km SSW of Ottawa, Kansas"),
        SeismicEvent("jp00000001", strong_time, 38.21, 142.42, 6.4, 35, "98 km E of Ishinomaki, Japan"),
        *generate_catalog(scenario.start_time, event_count),
    ]


def create_router(scenario: Scenario) -> APIRouter:
    router = APIRouter(prefix="/quakes")
    events = build_scenario_events(scenario, DEFAULT_EVENT_COUNT)

    @router.get("/all_month.geojson")
    def get_summary_feed() -> JSONResponse:
        metadata = {"generated": round(scenario.get_time().timestamp() * 1000)}
        return JSONResponse(build_feature_collection(events) | {"metadata": metadata})

    @router.post("/events", status_code=201)
    async def add_quake(quake: QuakeRequest) -> dict[str, str]:
        time = scenario.get_time() - timedelta(minutes=quake.age_minutes)
        event_id = f"us{uuid4().hex[:8]}"
        events.append(SeismicEvent(event_id, time, quake.lat, quake.lon, quake.mag, quake.depth_km, quake.place))
        return {"id": event_id}

    @router.put("/events", status_code=204)
    def reset_catalog(catalog: CatalogRequest) -> None:
        events[:] = build_scenario_events(scenario, catalog.event_count)

    return router
