"""Requests to the flight feeds, whose URLs in `Settings.feeds` are templates."""

import asyncio
from collections.abc import Callable
from datetime import datetime, timedelta
from typing import TypeVar

import httpx

from rainsweep.runtime import Runtime
from rainsweep.upstream.client import UpstreamError

ParsedT = TypeVar("ParsedT")

# A user is waiting, so each request gets one short attempt.
REQUEST_TIMEOUT_SECONDS = 4.0
MAX_RESPONSE_BYTES = 8_000_000
DEFAULT_RETRY_AFTER_SECONDS = 60
MAX_RETRY_AFTER_SECONDS = 3600


class FlightFeedClient:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._retry_time_by_feed: dict[str, datetime] = {}

    async def fetch_parsed(
        self, feed_name: str, parse_body: Callable[[bytes], ParsedT], **placeholders: str
    ) -> ParsedT:
        """Raises UpstreamError for every failure. After a 429, the feed is not requested until its Retry-After."""
        now = self._runtime.get_time()
        if now < self._retry_time_by_feed.get(feed_name, now):
            raise UpstreamError(f"{feed_name} is paused after HTTP 429")
        try:
            response = await self._runtime.upstream.fetch_response(
                self._build_url(feed_name, placeholders),
                max_bytes=MAX_RESPONSE_BYTES,
                timeout_seconds=REQUEST_TIMEOUT_SECONDS,
                attempt_count=1,
            )
            return await asyncio.to_thread(parse_body, response.body)
        except ValueError as error:
            raise UpstreamError(f"{feed_name} sent an unusable body: {str(error)[:300]}") from error
        except UpstreamError as error:
            if error.status_code == httpx.codes.TOO_MANY_REQUESTS:
                self._retry_time_by_feed[feed_name] = now + _parse_retry_after(error.retry_after)
            raise

    def _build_url(self, feed_name: str, placeholders: dict[str, str]) -> str:
        try:
            return self._runtime.settings.feeds[feed_name].format_map(placeholders)
        except (KeyError, ValueError) as error:
            message = f"FEEDS__{feed_name.upper()} must be a URL with placeholders among {sorted(placeholders)}"
            raise UpstreamError(message) from error


def _parse_retry_after(header: str | None) -> timedelta:
    seconds = int(header) if header and header.isdecimal() else DEFAULT_RETRY_AFTER_SECONDS
    return timedelta(seconds=min(seconds, MAX_RETRY_AFTER_SECONDS))
