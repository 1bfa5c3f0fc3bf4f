from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from rainsweep.alerts.wording import ClockFormat, format_time_of_day
from rainsweep.forecast.local_time import find_time_zone
from rainsweep.watch.schemas import WatchQuery


@dataclass(frozen=True)
class LocalClock:
    """Formats times as the wearer's watch shows them."""

    now: datetime
    time_zone: ZoneInfo
    uses_24_hours: bool

    def format_time(self, time: datetime) -> str:
        return format_time_of_day(time, ClockFormat(self.time_zone.key, self.uses_24_hours))

    def format_day_and_time(self, time: datetime) -> str:
        """The weekday is omitted for today."""
        local_time = time.astimezone(self.time_zone)
        is_today = local_time.date() == self.now.astimezone(self.time_zone).date()
        return self.format_time(time) if is_today else f"{local_time:%a} {self.format_time(time)}"


def build_local_clock(query: WatchQuery, now: datetime) -> LocalClock:
    """The first call loads the time zone boundaries, so call it in a thread."""
    return LocalClock(now, find_time_zone(query.lat, query.lon), query.hour_cycle == "h23")
