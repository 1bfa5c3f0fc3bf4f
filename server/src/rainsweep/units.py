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


def format_distance(distance_km: float, unit: SpeedUnit) -> str:
    return f"{round(distance_km / KM_PER_MILE):,} mi" if unit == "mph" else f"{round(distance_km):,} km"
