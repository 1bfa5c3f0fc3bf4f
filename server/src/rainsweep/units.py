"""The user's units, for text that the server words itself."""

from typing import Literal

TemperatureUnit = Literal["fahrenheit", "celsius"]
# Distances follow the speed unit: miles with mph, kilometres with km/h.
SpeedUnit = Literal["mph", "kmh"]
PrecipitationUnit = Literal["in", "mm"]

KM_PER_MILE = 1.609344
KM_PER_NAUTICAL_MILE = 1.852


def format_temperature(temperature_c: float, unit: TemperatureUnit) -> str:
    return f"{round(temperature_c * 1.8 + 32 if unit == 'fahrenheit' else temperature_c)}°"


def format_speed(speed_kt: float, unit: SpeedUnit) -> str:
    speed_kmh = speed_kt * KM_PER_NAUTICAL_MILE
    return f"{round(speed_kmh / KM_PER_MILE)} mph" if unit == "mph" else f"{round(speed_kmh)} km/h"


def format_distance(distance_km: float, unit: SpeedUnit) -> str:
    return f"{round(distance_km / KM_PER_MILE):,} mi" if unit == "mph" else f"{round(distance_km):,} km"
