import math
from dataclasses import dataclass
from functools import cached_property
from typing import Any

import numpy as np
from numpy.typing import NDArray

from rainsweep.geometry import compute_distance_km, unwrap_longitudes, wrap_longitude
from rainsweep.units import KM_PER_NAUTICAL_MILE

TRACE_INTERVAL_SECONDS = 60
# The aircraft strays from its route, so that the flown path and the filed route can be told apart.
DEVIATION_DEGREES = 0.3
DEVIATION_PERIOD_SECONDS = 7200


@dataclass(frozen=True)
class AirborneFlight:
    """Follows its waypoints at a constant speed, and starts again when it arrives."""

    callsign: str
    icao_address: str
    registration: str
    aircraft_type: str
    altitude_ft: int
    speed_kt: int
    # (lon, lat) by name, in order.
    waypoints: dict[str, tuple[float, float]]
    # The fraction of the route that is flown at the scenario's start.
    start_progress: float
    has_filed_route: bool = True
    database_flags: int = 0

    @cached_property
    def positions(self) -> NDArray[np.float64]:
        return unwrap_longitudes(list(self.waypoints.values()), min_count=2)

    @cached_property
    def waypoint_seconds(self) -> NDArray[np.float64]:
        lons, lats = self.positions.T
        leg_lengths_km = compute_distance_km(lats[:-1], lons[:-1], lats[1:], lons[1:])
        return np.cumulative_sum(leg_lengths_km, include_initial=True) / (self.speed_kt * KM_PER_NAUTICAL_MILE) * 3600

    def compute_airborne_seconds(self, elapsed_seconds: float) -> float:
        duration_seconds = float(self.waypoint_seconds[-1])
        return (self.start_progress * duration_seconds + elapsed_seconds) % duration_seconds

    def compute_lat_lon(self, airborne_seconds: float) -> tuple[float, float]:
        lon, lat = (float(np.interp(airborne_seconds, self.waypoint_seconds, values)) for values in self.positions.T)
        deviation = DEVIATION_DEGREES * math.sin(math.tau * airborne_seconds / DEVIATION_PERIOD_SECONDS)
        return lat + deviation, wrap_longitude(lon)

    def build_report(self, elapsed_seconds: float) -> dict[str, Any]:
        airborne_seconds = self.compute_airborne_seconds(elapsed_seconds)
        lat, lon = self.compute_lat_lon(airborne_seconds)
        next_lat, next_lon = self.compute_lat_lon(airborne_seconds + 1)
        track = math.atan2(wrap_longitude(next_lon - lon) * math.cos(math.radians(lat)), next_lat - lat)
        return {
            "hex": self.icao_address,
            "flight": self.callsign.ljust(8),
            "r": self.registration,
            "t": self.aircraft_type,
            "dbFlags": self.database_flags,
            "alt_baro": self.altitude_ft,
            "baro_rate": 0,
            "gs": self.speed_kt,
            "track": round(math.degrees(track) % 360, 2),
            "lat": lat,
            "lon": lon,
            "seen_pos": 0,
        }

    def build_trace_rows(self, elapsed_seconds: float) -> list[list[float | None]]:
        return [
            [seconds, *self.compute_lat_lon(seconds), self.altitude_ft, self.speed_kt, None, 0, 0, None]
            for seconds in range(0, int(self.compute_airborne_seconds(elapsed_seconds)), TRACE_INTERVAL_SECONDS)
        ]
