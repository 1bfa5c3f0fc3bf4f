"""Weather away from the home location. Each system stays where it is while its echoes move through it."""

import math
from dataclasses import dataclass
from typing import Literal

from dev.upstream.radar.noise import CELL_NOISE, SHEET_NOISE, Field, saturate_dbz

# No echo remains beyond this multiple of a system's radius.
EXTENT_PER_RADIUS = 1.4


@dataclass(frozen=True)
class WeatherSystem:
    kind: Literal["rain", "showers", "snow"]
    lat: float
    lon: float
    radius_km: float
    eastward_kmh: float = 35
    northward_kmh: float = 12

    def compute_dbz(self, east_km: Field, north_km: Field, hours: float) -> Field:
        """`east_km` is a row and `north_km` a column of offsets from the system's centre."""
        x = east_km - self.eastward_kmh * hours + 37 * self.lon
        y = north_km - self.northward_kmh * hours + 37 * self.lat
        # A curved band. Its longitude serves as a seed for its angle.
        cosine, sine = math.cos(self.lon), math.sin(self.lon)
        along = (east_km * cosine + north_km * sine) / self.radius_km
        across = (north_km * cosine - east_km * sine) / self.radius_km + 0.45 * along**2
        strength = 0.42 * SHEET_NOISE.sample_field(x / 5, y / 5, hours) - along**2 - 4 * across**2
        if self.kind == "showers":
            return saturate_dbz(16 + 28 * strength + 14 * CELL_NOISE.sample_field(x / 2, y / 2, hours), 27, 0.5)
        sheet = SHEET_NOISE.sample_field(x, y, hours)
        return saturate_dbz(38 + 36 * strength + 5 * sheet, 16 if self.kind == "snow" else 22) + 3.5 * sheet


WEATHER_SYSTEMS = [
    WeatherSystem("rain", 47.0, -123.0, 410),  # Pacific Northwest
    WeatherSystem("snow", 46.3, -110.5, 410, 25, -8),  # Montana
    WeatherSystem("showers", 33.8, -109.5, 320, 15, 15),  # Arizona
    WeatherSystem("rain", 45.0, -86.5, 480, 50, 15),  # Great Lakes
    WeatherSystem("showers", 30.8, -90.0, 420, 15, 20),  # Gulf Coast
    WeatherSystem("showers", 27.5, -81.3, 320, -20, 10),  # Florida
    WeatherSystem("showers", 37.0, -79.5, 410),  # Virginia
    WeatherSystem("rain", 45.5, -67.0, 380),  # Maine
    WeatherSystem("showers", -23.5, -49.0, 650, 25, -10),  # São Paulo
    WeatherSystem("rain", 53.0, -3.5, 600, 45, 15),  # Britain
    WeatherSystem("showers", 46.5, 13.0, 600),  # Alps
    WeatherSystem("snow", 64.5, 19.0, 560, 20, 5),  # Sweden
    WeatherSystem("showers", 20.0, 78.0, 780, -20, 5),  # India
    WeatherSystem("showers", 4.0, 102.0, 560, -15, 0),  # Malaysia
    WeatherSystem("rain", 28.0, 114.0, 750),  # South China
    WeatherSystem("rain", 36.0, 138.0, 560, 50, 20),  # Japan
    WeatherSystem("showers", -35.0, 147.0, 600, 40, -15),  # South-east Australia
    WeatherSystem("rain", -42.0, 172.0, 480, 40, -20),  # New Zealand
    WeatherSystem("rain", -17.0, 179.8, 210, -25, 0),  # Fiji, across the antimeridian
]
