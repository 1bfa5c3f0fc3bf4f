"""The scenario's two fictional cyclones."""

from collections.abc import Sequence
from datetime import datetime, timedelta

import numpy as np

from rainsweep.layers.storms.schemas import Agency, Storm, StormMovement, TrackPoint

# Hours from the synoptic time, latitude, longitude, wind in knots. Points between them are interpolated.
Waypoint = tuple[int, float, float, int]

HURRICANE_WAYPOINTS: list[Waypoint] = [
    (-120, 14.0, -47.5, 25),
    (-96, 15.1, -52.6, 35),
    (-72, 16.9, -57.6, 55),
    (-48, 19.2, -62.3, 75),
    (-24, 21.0, -66.9, 90),
    (0, 22.9, -71.2, 105),
    (12, 24.0, -73.1, 115),
    (24, 25.3, -74.8, 120),
    (36, 26.8, -76.1, 120),
    (48, 28.5, -76.9, 110),
    (72, 32.2, -76.6, 95),
    (96, 36.2, -72.9, 75),
    (120, 40.3, -65.6, 60),
]
TYPHOON_WAYPOINTS: list[Waypoint] = [
    (-96, 10.4, 151.0, 25),
    (-72, 11.3, 146.8, 35),
    (-48, 12.9, 142.6, 50),
    (-24, 15.0, 138.6, 70),
    (0, 17.6, 135.1, 90),
    (24, 20.5, 132.2, 115),
    (48, 23.8, 130.6, 125),
    (72, 27.3, 131.3, 105),
    (96, 30.8, 135.2, 85),
    (120, 34.0, 142.4, 60),
]
FORECAST_LEAD_HOURS = (12, 24, 36, 48, 72, 96, 120)
# An advisory is issued this long after its synoptic time.
ADVISORY_DELAY_HOURS = 3

HURRICANE_SYNOPSIS = (
    "Marlow is north of the Turks and Caicos Islands and moving toward the west-northwest near 12 mph (19 km/h). "
    "A turn to the north is expected in about two days. On the forecast track, the center will pass east of the "
    "Bahamas and then offshore of the Carolinas.\n\n"
    "Some strengthening is forecast during the next day or so, followed by gradual weakening over cooler water.\n\n"
    "Hurricane-force winds extend outward up to 40 miles (65 km) from the center. Swells are likely to cause "
    "dangerous surf along the southeastern coast of the United States."
)
TYPHOON_SYNOPSIS = (
    "TYPHOON 21W WILL TRACK NORTHWESTWARD ALONG THE EDGE OF A SUBTROPICAL RIDGE AND PEAK NEAR 125 KTS IN TWO DAYS. "
    "IT WILL THEN ROUND THE RIDGE, ACCELERATE NORTHEASTWARD SOUTH OF JAPAN AND WEAKEN IN INCREASING SHEAR."
)


def get_synoptic_time(now: datetime) -> datetime:
    """Return the last of 00, 06, 12 and 18 UTC whose advisory has been issued."""
    time = now - timedelta(hours=ADVISORY_DELAY_HOURS)
    return time.replace(hour=time.hour // 6 * 6, minute=0, second=0, microsecond=0)


def build_hurricane(now: datetime) -> Storm:
    storm = _build_storm("al13", "Marlow", "NHC", HURRICANE_WAYPOINTS, now)
    storm.movement, storm.synopsis = StormMovement(direction_degrees=300, speed_kt=10), HURRICANE_SYNOPSIS
    return storm


def build_typhoon(now: datetime) -> Storm:
    storm = _build_storm("wp21", "Hayate", "JTWC", TYPHOON_WAYPOINTS, now)
    storm.movement, storm.synopsis = StormMovement(direction_degrees=310, speed_kt=11), TYPHOON_SYNOPSIS
    return storm


def _build_storm(id_prefix: str, name: str, agency: Agency, waypoints: Sequence[Waypoint], now: datetime) -> Storm:
    synoptic_time = get_synoptic_time(now)
    # NHC gives the position at the time of issue, and JTWC at the synoptic time.
    position_hours = ADVISORY_DELAY_HOURS if agency == "NHC" else 0
    current = _interpolate_point(waypoints, synoptic_time, position_hours)
    return Storm(
        id=f"{id_prefix}{now.year}",
        name=name,
        basin=id_prefix[:2].upper(),
        agency=agency,
        classification="tropical",
        lat=current.lat,
        lon=current.lon,
        wind_kt=current.wind_kt,
        pressure_mb=current.pressure_mb,
        updated_at=current.time,
        track=[_interpolate_point(waypoints, synoptic_time, hours) for hours in range(waypoints[0][0], 1, 6)],
        forecast_points=[_interpolate_point(waypoints, synoptic_time, hours) for hours in FORECAST_LEAD_HOURS],
    )


def _interpolate_point(waypoints: Sequence[Waypoint], synoptic_time: datetime, hours: int) -> TrackPoint:
    waypoint_hours, *columns = np.transpose(waypoints)
    lat, lon, wind_kt = (float(np.interp(hours, waypoint_hours, column)) for column in columns)
    return TrackPoint(
        time=synoptic_time + timedelta(hours=hours),
        lat=round(lat, 1),
        lon=round(lon, 1),
        wind_kt=round(wind_kt / 5) * 5,
        pressure_mb=estimate_pressure_mb(wind_kt),
    )


def estimate_pressure_mb(wind_kt: float) -> int:
    return round(1016 - 0.25 * wind_kt - 0.0033 * wind_kt**2)
