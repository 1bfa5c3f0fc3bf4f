"""Generates a month of earthquakes along the real seismic belts."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random
from typing import Any, NamedTuple

CATALOG_DURATION = timedelta(days=30)
MAX_MAGNITUDE = 7.4


class SeismicBelt(NamedTuple):
    name: str
    start_lon_lat: tuple[float, float]
    end_lon_lat: tuple[float, float]
    # The smallest event that the region's network detects.
    min_magnitude: float
    max_depth_km: float
    weight: float


BELTS = [
    SeismicBelt("Southern California", (-115.5, 32.7), (-119.5, 35.2), 0.6, 18, 16),
    SeismicBelt("Northern California", (-120.8, 36.2), (-124.2, 40.4), 0.7, 20, 16),
    SeismicBelt("Southern Alaska", (-147.0, 62.5), (-156.0, 57.5), 1.2, 120, 18),
    SeismicBelt("Aleutian Islands, Alaska", (-163.0, 53.8), (-179.0, 51.2), 2.4, 150, 5),
    SeismicBelt("Island of Hawaii", (-155.6, 19.2), (-155.1, 19.5), 1.7, 40, 4),
    SeismicBelt("Puerto Rico region", (-67.6, 18.0), (-64.8, 18.9), 2.3, 90, 4),
    SeismicBelt("Oklahoma", (-98.4, 36.4), (-96.8, 35.2), 1.3, 9, 3),
    SeismicBelt("Western Texas", (-104.3, 31.6), (-102.0, 32.2), 1.5, 9, 4),
    SeismicBelt("Off the coast of Central America", (-103.0, 17.6), (-85.5, 10.0), 4.0, 110, 2),
    SeismicBelt("Near the coast of Peru", (-80.8, -4.5), (-73.5, -17.0), 4.2, 130, 1),
    SeismicBelt("Chile", (-69.8, -19.5), (-73.2, -39.0), 4.1, 200, 3),
    SeismicBelt("Kuril Islands", (160.5, 53.0), (146.0, 43.0), 4.3, 160, 3),
    SeismicBelt("Off the east coast of Honshu, Japan", (143.0, 41.0), (141.0, 33.0), 4.3, 90, 3),
    SeismicBelt("Philippines", (121.5, 19.0), (127.0, 5.0), 4.3, 150, 3),
    SeismicBelt("Sumatra, Indonesia", (94.5, 5.0), (104.0, -6.5), 4.3, 120, 2),
    SeismicBelt("Banda Sea", (122.0, -8.0), (131.0, -6.0), 4.2, 450, 2),
    SeismicBelt("Solomon Islands", (153.0, -5.0), (166.0, -12.0), 4.4, 140, 2),
    SeismicBelt("Tonga and Kermadec Islands", (-173.5, -15.5), (-178.3, -33.0), 4.3, 600, 3),
    SeismicBelt("Hindu Kush region", (69.5, 36.0), (74.0, 38.5), 4.1, 230, 1),
    SeismicBelt("Southern Iran", (48.0, 32.5), (57.0, 27.0), 4.1, 25, 0.7),
    SeismicBelt("Greece", (20.5, 38.5), (26.5, 35.0), 4.0, 70, 0.8),
    SeismicBelt("Central Mid-Atlantic Ridge", (-44.0, 12.0), (-15.0, -2.0), 4.5, 12, 0.8),
]


@dataclass(frozen=True)
class SeismicEvent:
    id: str
    time: datetime
    lat: float
    lon: float
    mag: float
    depth_km: float
    place: str


def generate_catalog(end_time: datetime, event_count: int) -> list[SeismicEvent]:
    random = Random(0)
    belts = random.choices(BELTS, [belt.weight for belt in BELTS], k=event_count)
    return [_generate_event(random, f"us{index:08d}", belt, end_time) for index, belt in enumerate(belts)]


def _generate_event(random: Random, event_id: str, belt: SeismicBelt, end_time: datetime) -> SeismicEvent:
    fraction = random.random()
    scatter_degrees = min(0.1 + math.dist(belt.start_lon_lat, belt.end_lon_lat) / 25, 0.6)
    lon, lat = (
        random.gauss(start + (end - start) * fraction, scatter_degrees)
        for start, end in zip(belt.start_lon_lat, belt.end_lon_lat, strict=True)
    )
    # Gutenberg-Richter law: each magnitude is ten times rarer than the one below.
    magnitude = min(belt.min_magnitude + random.expovariate(math.log(10)), MAX_MAGNITUDE)
    time = end_time - CATALOG_DURATION * random.random()
    depth_km = random.triangular(2, belt.max_depth_km, 8)
    return SeismicEvent(event_id, time, lat, lon, round(magnitude, 1), depth_km, belt.name)


def build_feature_collection(events: list[SeismicEvent]) -> dict[str, Any]:
    features = [
        {
            "type": "Feature",
            "id": event.id,
            "geometry": {"type": "Point", "coordinates": [event.lon, event.lat, event.depth_km]},
            "properties": {
                "mag": event.mag,
                "place": event.place,
                "time": round(event.time.timestamp() * 1000),
                "ids": f",{event.id},",
                "status": "reviewed",
                "type": "earthquake",
            },
        }
        for event in sorted(events, key=lambda event: event.time, reverse=True)
    ]
    return {"type": "FeatureCollection", "features": features}
