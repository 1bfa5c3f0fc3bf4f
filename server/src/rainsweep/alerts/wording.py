"""Wording that alerts of different kinds share."""

from datetime import datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from rainsweep.alerts.models import AlertKind


class ClockFormat(NamedTuple):
    time_zone: str
    uses_24_hour_clock: bool


def format_time_of_day(time: datetime, clock_format: ClockFormat) -> str:
    local_time = time.astimezone(ZoneInfo(clock_format.time_zone))
    return f"{local_time:%H:%M}" if clock_format.uses_24_hour_clock else f"{local_time:%I:%M %p}".lstrip("0")


def format_clock_time(time: datetime, now: datetime, clock_format: ClockFormat) -> str:
    """Adds the weekday when `time` is on another local day than `now`."""
    time_zone = ZoneInfo(clock_format.time_zone)
    local_time = time.astimezone(time_zone)
    clock_time = format_time_of_day(time, clock_format)
    is_same_day = local_time.date() == now.astimezone(time_zone).date()
    return clock_time if is_same_day else f"{local_time:%A} {clock_time}"


def format_title(kind: AlertKind, stored_title: str, starts_at: datetime | None, shown_at: datetime) -> str:
    """A rain title is stored without its minutes, so that a late delivery counts them from `shown_at`."""
    if kind != "rain" or starts_at is None:
        return stored_title
    return f"{stored_title} in {max(round((starts_at - shown_at) / timedelta(minutes=1)), 1)} min"
