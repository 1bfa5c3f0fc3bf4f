"""Chooses the condition, and so the icon, from the sky and what falls from it."""

from dataclasses import dataclass, replace

from rainsweep.forecast.schemas import Condition
from rainsweep.radar.intensity import RainIntensity, classify_intensity
from rainsweep.radar.minute_forecast import CurrentPrecipitation

CONDITION_BY_INTENSITY: dict[RainIntensity, Condition] = {
    "light": "light_rain",
    "moderate": "rain",
    "heavy": "heavy_rain",
}
# A lower chance is shown as a number beside a dry icon.
WET_CONDITION_MIN_CHANCE = 0.35
THUNDERSTORM_MIN_CAPE = 1000
THUNDERSTORM_MIN_MM_PER_HR = 1.0


@dataclass(frozen=True)
class Weather:
    temperature_c: float
    cloud_cover_pct: float
    cape: float
    precipitation_chance: float
    # The remaining fields describe the precipitation if it occurs.
    mm_per_hr: float
    is_snow: bool
    is_freezing_rain: bool


def apply_radar_observation(weather: Weather, observation: CurrentPrecipitation) -> Weather:
    """Radar adds precipitation that the model missed, and removes precipitation that is not falling."""
    return replace(
        weather,
        precipitation_chance=float(observation.mm_per_hr > 0),
        mm_per_hr=observation.mm_per_hr,
        is_snow=observation.is_snow,
    )


def classify_weather(weather: Weather) -> Condition:
    if weather.precipitation_chance < WET_CONDITION_MIN_CHANCE:
        return _classify_sky(weather.cloud_cover_pct)
    if weather.is_freezing_rain:
        return "freezing_rain"
    if weather.is_snow:
        return "snow"
    if weather.cape >= THUNDERSTORM_MIN_CAPE and weather.mm_per_hr >= THUNDERSTORM_MIN_MM_PER_HR:
        return "thunderstorm"
    return CONDITION_BY_INTENSITY[classify_intensity(weather.mm_per_hr)]


def _classify_sky(cloud_cover_pct: float) -> Condition:
    if cloud_cover_pct < 25:
        return "clear"
    if cloud_cover_pct < 60:
        return "partly_cloudy"
    return "mostly_cloudy" if cloud_cover_pct < 88 else "cloudy"
