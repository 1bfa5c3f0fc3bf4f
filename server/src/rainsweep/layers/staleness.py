"""Detects a feed that still answers although its publisher has stopped updating it."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Generic

from rainsweep.layers.parsing import ParsedFeed, RecordT_co

# NHC publishes an advisory up to about 30 minutes before its nominal time.
MAX_PUBLICATION_LEAD = timedelta(hours=1)


@dataclass(frozen=True)
class AgeLimit(Generic[RecordT_co]):
    max_age: timedelta
    # Takes the download and the current time. Returns None if the download has no time, as an empty list may not.
    get_publisher_time: Callable[[ParsedFeed[RecordT_co], datetime], datetime | None]

    def find_stale_time(self, feed: ParsedFeed[RecordT_co], now: datetime) -> datetime | None:
        """Return the publisher's time if it is older than `max_age`."""
        time = self.get_publisher_time(feed, now)
        return time if time and now - time > self.max_age else None


def limit_record_age(max_age: timedelta, get_record_time: Callable[[RecordT_co], datetime]) -> AgeLimit[RecordT_co]:
    """Limit the age of the newest record, for a format that has no time of its own."""
    return AgeLimit(max_age, lambda feed, now: find_newest_time(map(get_record_time, feed.records), now))


def find_newest_time(times: Iterable[datetime], now: datetime) -> datetime | None:
    return max((time for time in times if not is_misdated(time, now)), default=None)


def is_misdated(time: datetime, now: datetime) -> bool:
    return time > now + MAX_PUBLICATION_LEAD
