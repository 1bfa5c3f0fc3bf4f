"""Collects the weather, rain and warnings of a location. Each part can be unavailable alone, and then says so."""

import asyncio
from datetime import timedelta

from rainsweep.api.errors import UnavailableError
from rainsweep.forecast.service import compute_forecast
from rainsweep.geocoding.gazetteer import Town, load_gazetteer
from rainsweep.layers.warnings.point_lookup import find_warnings_at
from rainsweep.radar.minute_forecast import NoCoverageError, build_minute_forecast
from rainsweep.runtime import Runtime
from rainsweep.watch.clock import LocalClock, build_local_clock
from rainsweep.watch.schemas import ConditionsQuery, WatchConditions, WatchRain, WatchWarning, WatchWeather
from rainsweep.watch.wording import describe_warnings, describe_weather, format_rain_clock_label

MAX_WARNINGS_AGE = timedelta(minutes=5)
# The United States and the territories that its National Weather Service serves.
WARNING_COUNTRY_CODES = {"US", "PR", "VI", "GU", "MP", "AS"}

RAIN_NOT_COVERED = WatchRain(status="not_covered", label="No radar coverage", clock_label="No radar coverage")
RAIN_UNAVAILABLE = WatchRain(status="unavailable", label="Radar unavailable", clock_label="Radar unavailable")
NO_WARNING = WatchWarning(status="none", label=None)
WARNINGS_NOT_COVERED = WatchWarning(status="not_covered", label="Warnings are US only")
WARNINGS_UNAVAILABLE = WatchWarning(status="unavailable", label="Warnings unavailable")


async def build_conditions(runtime: Runtime, query: ConditionsQuery) -> WatchConditions:
    clock = await asyncio.to_thread(build_local_clock, query, runtime.get_time().replace(microsecond=0))
    gazetteer = await load_gazetteer()
    town = await asyncio.to_thread(gazetteer.find_nearest_town, query.lat, query.lon)
    # Rain comes first: it waits for the radar that also corrects the current condition.
    rain = await _load_rain(runtime, query, clock)
    return WatchConditions(
        issued_at=clock.now,
        location_name=town.name if town else "Your location",
        weather=await _load_weather(runtime, query),
        rain=rain,
        warning=await _load_warning(runtime, query, clock, town),
    )


async def _load_weather(runtime: Runtime, query: ConditionsQuery) -> WatchWeather | None:
    try:
        return describe_weather(await compute_forecast(runtime, query.lat, query.lon), query.temperature_unit)
    except UnavailableError:
        return None


async def _load_rain(runtime: Runtime, query: ConditionsQuery, clock: LocalClock) -> WatchRain:
    try:
        forecast = await build_minute_forecast(runtime, query.lat, query.lon)
    except NoCoverageError:
        return RAIN_NOT_COVERED
    except UnavailableError:
        return RAIN_UNAVAILABLE
    clock_label = format_rain_clock_label(forecast, clock)
    return WatchRain(status=forecast.summary.status, label=forecast.summary.label, clock_label=clock_label)


async def _load_warning(runtime: Runtime, query: ConditionsQuery, clock: LocalClock, town: Town | None) -> WatchWarning:
    try:
        response = await find_warnings_at(runtime, query.lat, query.lon)
    except UnavailableError:
        response = None
    if response and response.warnings:
        return describe_warnings(response.warnings, clock)
    if town is None or town.country_code not in WARNING_COUNTRY_CODES:
        return WARNINGS_NOT_COVERED
    if response is None or clock.now - response.updated_at > MAX_WARNINGS_AGE:
        return WARNINGS_UNAVAILABLE
    return NO_WARNING
