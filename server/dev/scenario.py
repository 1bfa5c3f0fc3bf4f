"""The one weather situation that every stand-in describes: a squall line approaching the preview's location."""

import math
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path

# Topeka, Kansas.
HOME_LAT = 39.048
HOME_LON = -95.678
KM_PER_DEGREE = 111.2

SQUALL_EASTWARD_SPEED_KMH = 60.0
# The line runs from south-south-west to north-north-east.
SQUALL_EAST_KM_PER_NORTH_KM = 0.4
SQUALL_ARRIVAL_DELAY = timedelta(minutes=25)
# Another line follows after this period, so that a long development run keeps its weather.
SQUALL_PERIOD = timedelta(hours=8)


def convert_offset_to_lon_lat(east_km: float, north_km: float) -> tuple[float, float]:
    """Offsets are relative to the home location."""
    return (
        HOME_LON + east_km / (KM_PER_DEGREE * math.cos(math.radians(HOME_LAT))),
        HOME_LAT + north_km / KM_PER_DEGREE,
    )


@dataclass(frozen=True)
class Scenario:
    start_time: datetime
    get_time: Callable[[], datetime]
    # Real recordings, replayed in place of generated radar.
    samples_directory: Path | None = None

    def compute_squall_east_km(self, time: datetime, north_km: float = 0.0) -> float:
        """Eastward offset from the home location of the nearest line's leading edge, `north_km` north of it."""
        time_since_arrival = time - self.start_time - SQUALL_ARRIVAL_DELAY
        time_since_arrival = (time_since_arrival + SQUALL_PERIOD / 2) % SQUALL_PERIOD - SQUALL_PERIOD / 2
        travelled_km = SQUALL_EASTWARD_SPEED_KMH * (time_since_arrival / timedelta(hours=1))
        return travelled_km + SQUALL_EAST_KM_PER_NORTH_KM * north_km
