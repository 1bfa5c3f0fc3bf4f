"""Turns a stored model cycle into the forecast for one location."""

import math
import statistics
from dataclasses import dataclass, replace
from datetime import datetime
from zoneinfo import ZoneInfo

import numpy as np

from rainsweep.forecast import variables
from rainsweep.forecast.conditions import Weather, apply_radar_observation, classify_weather
from rainsweep.forecast.local_time import HOUR, LocalDay, find_time_zone, is_sun_up, list_local_days
from rainsweep.forecast.precipitation import Neighborhood, estimate_day_precipitation, read_neighborhood
from rainsweep.forecast.sampling import ModelPoint
from rainsweep.forecast.schemas import CurrentConditions, DailyForecast, Forecast, HourlyForecast
from rainsweep.forecast.temperature import FREEZING_POINT_K, TemperatureCurve, build_temperature_curve
from rainsweep.radar.minute_forecast import CurrentPrecipitation

HOUR_COUNT = 48
DAY_COUNT = 10
# The hours after local midnight whose cloud cover decides a dry day's icon.
DAYTIME_HOURS = range(7, 19)


@dataclass(frozen=True)
class ModelHour:
    start_time: datetime
    weather: Weather
    precipitation_mm: float


@dataclass(frozen=True)
class ModelDay:
    local_day: LocalDay
    hours: list[ModelHour]
    precipitation_chance: float


def build_forecast(point: ModelPoint, now: datetime, radar_observation: CurrentPrecipitation | None) -> Forecast:
    time_zone = find_time_zone(point.lat, point.lon)
    curve = build_temperature_curve(point)
    neighborhood = read_neighborhood(point)
    days = [
        _read_day(point, curve, neighborhood, local_day, day_index, now)
        for day_index, local_day in enumerate(list_local_days(now, time_zone, DAY_COUNT))
    ]
    hours = [hour for day in days for hour in day.hours][:HOUR_COUNT]
    return Forecast(
        lat=point.lat,
        lon=point.lon,
        updated_at=point.cycle.ingested_at,
        time_zone=time_zone.key,
        current=_build_current_conditions(point, hours[0].weather, radar_observation, now),
        hours=[_build_hourly_forecast(point, hour, time_zone) for hour in hours],
        days=[_build_daily_forecast(point, curve, day) for day in days],
    )


def _read_day(
    point: ModelPoint,
    curve: TemperatureCurve,
    neighborhood: Neighborhood,
    local_day: LocalDay,
    day_index: int,
    now: datetime,
) -> ModelDay:
    start_times = local_day.list_remaining_hours(now)
    start_hours = np.array([point.cycle.convert_to_hours(start_time) for start_time in start_times])
    temperatures_c = curve.interpolate_temperatures(start_hours)
    cloud_covers_pct = point.interpolate_series(variables.CLOUD_COVER, start_hours + 0.5)
    capes = point.interpolate_series(variables.CAPE, start_hours)
    precipitation = estimate_day_precipitation(neighborhood, start_hours, day_index)
    hours = []
    for index, start_time in enumerate(start_times):
        weather = Weather(
            temperature_c=temperatures_c[index],
            cloud_cover_pct=cloud_covers_pct[index],
            cape=capes[index],
            precipitation_chance=precipitation.chances[index],
            mm_per_hr=precipitation.mm_per_hr[index],
            # GFS assigns no type to very light precipitation, however cold it is.
            is_snow=precipitation.is_snow[index] or temperatures_c[index] <= 0,
            is_freezing_rain=precipitation.is_freezing_rain[index],
        )
        hours.append(ModelHour(start_time, weather, precipitation.expected_mm[index]))
    return ModelDay(local_day, hours, precipitation.day_chance)


def _build_current_conditions(
    point: ModelPoint, weather: Weather, observation: CurrentPrecipitation | None, now: datetime
) -> CurrentConditions:
    def read_value(variable: variables.Variable) -> float:
        return float(point.interpolate_series(variable, point.cycle.convert_to_hours(now)))

    wind_u, wind_v = read_value(variables.SURFACE_WIND_U), read_value(variables.SURFACE_WIND_V)
    return CurrentConditions(
        time=now,
        condition=classify_weather(apply_radar_observation(weather, observation) if observation else weather),
        is_daytime=is_sun_up(point.lat, point.lon, now),
        temperature_c=round(read_value(variables.TEMPERATURE) - FREEZING_POINT_K, 1),
        feels_like_c=round(read_value(variables.APPARENT_TEMPERATURE) - FREEZING_POINT_K, 1),
        humidity_pct=round(read_value(variables.HUMIDITY)),
        wind_speed_kmh=round(math.hypot(wind_u, wind_v) * 3.6, 1),
        wind_direction_deg=round(math.degrees(math.atan2(-wind_u, -wind_v))) % 360,
    )


def _build_hourly_forecast(point: ModelPoint, hour: ModelHour, time_zone: ZoneInfo) -> HourlyForecast:
    return HourlyForecast(
        time=hour.start_time.astimezone(time_zone),
        condition=classify_weather(hour.weather),
        is_daytime=is_sun_up(point.lat, point.lon, hour.start_time + HOUR / 2),
        temperature_c=round(hour.weather.temperature_c, 1),
        precipitation_chance_pct=_round_chance(hour.weather.precipitation_chance),
        precipitation_mm=round(hour.precipitation_mm, 1),
    )


def _build_daily_forecast(point: ModelPoint, curve: TemperatureCurve, day: ModelDay) -> DailyForecast:
    start_time, end_time = day.local_day.start_time, day.local_day.end_time
    low_c, high_c = curve.find_range(point.cycle.convert_to_hours(start_time), point.cycle.convert_to_hours(end_time))
    daytime_hours = [hour for hour in day.hours if (hour.start_time - start_time) // HOUR in DAYTIME_HOURS]
    wettest_hour = max(day.hours, key=lambda hour: hour.precipitation_mm)
    weather = replace(
        wettest_hour.weather,
        precipitation_chance=day.precipitation_chance,
        cloud_cover_pct=statistics.fmean(hour.weather.cloud_cover_pct for hour in daytime_hours or day.hours),
    )
    return DailyForecast(
        date=day.local_day.date,
        ends_at=end_time,
        condition=classify_weather(weather),
        high_c=round(high_c, 1),
        low_c=round(low_c, 1),
        precipitation_chance_pct=_round_chance(day.precipitation_chance),
        precipitation_mm=round(sum(hour.precipitation_mm for hour in day.hours), 1),
    )


def _round_chance(chance: float) -> int:
    """Steps of 10%: the method supports no finer claim."""
    return round(chance * 10) * 10
