"""Invented fires in the western United States, paged like the WFIGS feature service."""

from datetime import timedelta
from typing import Annotated, Any, NamedTuple
from uuid import NAMESPACE_OID, uuid5

from fastapi import APIRouter, Query

from dev.scenario import Scenario

FEED_PATHS = {"wfigs_fires": "/fires/query?where=1%3D1&f=geojson"}

# The real service pages at 2,000.
PAGE_SIZE = 10


class Incident(NamedTuple):
    name: str
    lat: float
    lon: float
    county: str
    state: str
    acres: float | None
    contained_percent: float | None
    age_days: float
    category: str = "WF"


INCIDENTS = [
    Incident("GRANITE RIDGE", 39.92, -121.18, "Plumas", "CA", 48_210, 35, 9),
    Incident("Bear Wallow", 40.31, -122.94, "Trinity", "CA", 6_480, 60, 14),
    Incident("MANZANITA", 37.42, -119.71, "Madera", "CA", 1_250, 10, 2),
    Incident("Sycamore", 34.52, -118.84, "Ventura", "CA", 312, 100, 6),
    Incident("Oak Flat", 33.61, -116.72, "Riverside", "CA", None, None, 0.1),
    Incident("Cinder Butte", 43.71, -121.42, "Deschutes", "OR", 112_900, 55, 21),
    Incident("Lost Mule", 43.32, -122.48, "Douglas", "OR", 2_940, 0, 3),
    Incident("Icicle Bench", 47.61, -120.92, "Chelan", "WA", 8_730, 25, 11),
    Incident("Sheep Draw", 44.92, -115.08, "Valley", "ID", 21_400, 15, 12),
    Incident("Trapper Fork", 45.88, -114.28, "Ravalli", "MT", 640, None, 4),
    Incident("Juniper Wash", 40.62, -116.31, "Eureka", "NV", 15_060, 90, 7),
    Incident("Tonto Rim", 34.31, -111.12, "Gila", "AZ", 3_820, 45, 8),
    Incident("Mesa Alta", 36.18, -106.68, "Rio Arriba", "NM", 87, 100, 5),
    Incident("Elk Park", 39.31, -105.38, "Jefferson", "CO", 1_905, 20, 3),
    Incident("Birch Slough", 65.42, -148.21, "Yukon-Koyukuk", "AK", 64_300, None, 27),
    Incident("Red Hills", 37.21, -98.88, "Barber", "KS", 2_150, 70, 2),
    Incident("TALLGRASS UNIT 4 RX", 38.44, -96.56, "Chase", "KS", 900, None, 1, category="RX"),
]


def build_feature(scenario: Scenario, incident: Incident) -> dict[str, Any]:
    def compute_epoch_milliseconds(age: timedelta) -> int:
        return round((scenario.start_time - age).timestamp() * 1000)

    return {
        "type": "Feature",
        "geometry": {"type": "Point", "coordinates": [incident.lon, incident.lat]},
        "properties": {
            "IrwinID": f"{{{uuid5(NAMESPACE_OID, incident.name)}}}".upper(),
            "IncidentName": incident.name,
            "IncidentTypeCategory": incident.category,
            "IncidentSize": incident.acres,
            "PercentContained": incident.contained_percent,
            "POOCounty": incident.county,
            "POOState": f"US-{incident.state}",
            "FireCause": "Natural" if incident.age_days > 7 else "Undetermined",
            "TotalIncidentPersonnel": round(5 * incident.acres**0.5) if incident.acres else None,
            "FireDiscoveryDateTime": compute_epoch_milliseconds(timedelta(days=incident.age_days)),
            "ModifiedOnDateTime_dt": compute_epoch_milliseconds(timedelta(minutes=40)),
        },
    }


def create_router(scenario: Scenario) -> APIRouter:
    router = APIRouter(prefix="/fires")

    @router.get("/query")
    async def query_incidents(offset: Annotated[int, Query(alias="resultOffset")] = 0) -> dict[str, Any]:
        return {
            "type": "FeatureCollection",
            "properties": {"exceededTransferLimit": offset + PAGE_SIZE < len(INCIDENTS)},
            "features": [build_feature(scenario, incident) for incident in INCIDENTS[offset : offset + PAGE_SIZE]],
        }

    return router
