"""Turns forecasts and warnings into the finished text of a watch."""

from datetime import timedelta
from itertools import takewhile

from rainsweep.forecast.schemas import Condition, Forecast
from rainsweep.layers.warnings.schemas import WeatherWarning
from rainsweep.radar.schemas import MinuteForecast
from rainsweep.units import TemperatureUnit, format_temperature
from rainsweep.watch.clock import LocalClock
from rainsweep.watch.schemas import WatchWarning, WatchWeather


def format_condition(condition: Condition, is_daytime: bool) -> str:
    if condition == "clear" and is_daytime:
        return "Sunny"
    return "Thunderstorms" if condition == "thunderstorm" else condition.replace("_", " ").capitalize()


def describe_weather(forecast: Forecast, unit: TemperatureUnit) -> WatchWeather:
    current, today = forecast.current, forecast.days[0]
    return WatchWeather(
        condition=current.condition,
        is_daytime=current.is_daytime,
        label=format_condition(current.condition, current.is_daytime),
        temperature=format_temperature(current.temperature_c, unit),
        high=format_temperature(today.high_c, unit),
        low=format_temperature(today.low_c, unit),
    )


def format_rain_clock_label(forecast: MinuteForecast, clock: LocalClock) -> str:
    def format_minute(minute: int) -> str:
        return clock.format_time(forecast.issued_at + timedelta(minutes=minute))

    summary = forecast.summary
    if summary.status == "possible":
        return summary.label
    subject = "Dry" if summary.status == "dry" else summary.precipitation_type.capitalize()
    if summary.status == "starting" and summary.starts_in_min is not None:
        return f"{subject} at {format_minute(summary.starts_in_min)}"
    if summary.ends_in_min is not None:
        return f"{subject} ends {format_minute(summary.ends_in_min)}"
    known_minutes = list(takewhile(lambda minute: minute.mm_per_hr is not None, forecast.minutes))
    return f"{subject} through {format_minute(len(known_minutes))}"


def describe_warnings(warnings: list[WeatherWarning], clock: LocalClock) -> WatchWarning:
    """`warnings` is not empty, and is sorted most urgent first."""
    warning, *other_warnings = warnings
    if warning.starts_at > clock.now:
        period = f"From {clock.format_day_and_time(warning.starts_at)}"
    elif warning.is_open_ended:
        period = "Until further notice"
    else:
        period = f"Until {clock.format_day_and_time(warning.ends_at)}"
    detail = f"{period} · {len(other_warnings)} more" if other_warnings else period
    return WatchWarning(status="active", label=warning.title, detail=detail)
