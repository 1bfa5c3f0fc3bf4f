"""Chooses the condition, and so the icon, from the sky and what falls from it."""

from dataclasses import dataclass, replace

from rainsweep.forecast.schemas import Condition

LIGHT_MM_PER_HR = 0.5
MODERATE_MM_PER_HR = 2.5
HEAVY_MM_PER_HR = 7.6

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


@dataclass(frozen=True)
class RadarObservation:
    mm_per_hr: float
    is_snow: bool


def apply_radar_observation(weather: Weather, observation: RadarObservation) -> Weather:
    """Radar adds precipitation that the model missed, and removes precipitation that is not falling."""
    return replace(
        weather,
        precipitation_chance=float(observation.mm_per_hr >= LIGHT_MM_PER_HR),
        mm_per_hr=observation.mm_per_hr,
        is_snow=observation.is_snow,
    )


def classify_weather(weather: Weather) -> Condition:
    if weather.precipitation_chance < WET_CONDITION_MIN_CHANCE:
        return _classify_sky(weather.cloud_cover_pct)
    if weather.is_freezing_rain:
        return "freezing_rain"
    # GFS assigns no type to very light precipitation, however cold it is.
    if weather.is_snow or weather.temperature_c <= 0:
        return "snow"
    if weather.cape >= THUNDERSTORM_MIN_CAPE and weather.mm_per_hr >= THUNDERSTORM_MIN_MM_PER_HR:
        return "thunderstorm"
    if weather.mm_per_hr >= HEAVY_MM_PER_HR:
        return "heavy_rain"
    return "rain" if weather.mm_per_hr >= MODERATE_MM_PER_HR else "light_rain"


def _classify_sky(cloud_cover_pct: float) -> Condition:
    if cloud_cover_pct < 25:
        return "clear"
    if cloud_cover_pct < 60:
        return "partly_cloudy"
    return "mostly_cloudy" if cloud_cover_pct < 88 else "cloudy"
