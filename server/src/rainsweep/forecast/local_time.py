"""Time zone, calendar days and daylight at a location."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import astral.sun
import tzfpy

HOUR = timedelta(hours=1)
# The sun's centre at sunrise and sunset, allowing for refraction and its radius.
HORIZON_ELEVATION_DEG = -0.833


@dataclass(frozen=True)
class LocalDay:
    """Times are in UTC, because Python subtracts and compares times of one zone by their wall clock."""

    date: date
    start_time: datetime
    end_time: datetime

    def list_remaining_hours(self, now: datetime) -> list[datetime]:
        """Return the start of each hour that has not ended. A day on which the clocks change has 23 or 25."""
        start_times = (self.start_time + index * HOUR for index in range(26))
        return [start_time for start_time in start_times if now - HOUR < start_time < self.end_time]


def find_time_zone(lat: float, lon: float) -> ZoneInfo:
    return ZoneInfo(tzfpy.get_tz(lon, lat))


def list_local_days(now: datetime, time_zone: ZoneInfo, day_count: int) -> list[LocalDay]:
    dates = [now.astimezone(time_zone).date() + timedelta(days=index) for index in range(day_count + 1)]
    midnights = [datetime.combine(local_date, time(), time_zone).astimezone(UTC) for local_date in dates]
    return [LocalDay(dates[index], midnights[index], midnights[index + 1]) for index in range(day_count)]


def is_sun_up(lat: float, lon: float, instant: datetime) -> bool:
    """Uses the elevation, because sunrise and sunset are undefined in polar day and night."""
    return astral.sun.elevation(astral.Observer(lat, lon), instant, with_refraction=False) > HORIZON_ELEVATION_DEG
