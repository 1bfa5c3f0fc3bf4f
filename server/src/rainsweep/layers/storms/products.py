"""Downloads the documents that a storm list refers to. One that fails is logged and never fails the list."""

import asyncio
from collections.abc import Callable
from typing import TypeVar

import httpx
import structlog

from rainsweep.upstream.client import UpstreamClient, UpstreamError

ProductT = TypeVar("ProductT")

MAX_PRODUCT_BYTES = 2_000_000
# Bounds all attempts together, so that products that hang cannot use up the job's timeout.
PRODUCT_TIMEOUT_SECONDS = 25

logger = structlog.get_logger()


class ProductDownloader:
    def __init__(self, upstream: UpstreamClient, feed_url: str) -> None:
        self._upstream = upstream
        self._feed_url = httpx.URL(feed_url)
        self.failure_count = 0

    async def fetch_url(self, url: str, parse_body: Callable[[bytes], ProductT]) -> ProductT | None:
        """Download `url`, which the operator configured. Return None on failure."""
        try:
            async with asyncio.timeout(PRODUCT_TIMEOUT_SECONDS):
                return await self._upstream.fetch_parsed(url, parse_body, max_bytes=MAX_PRODUCT_BYTES)
        except (UpstreamError, TimeoutError) as error:
            self._record_failure(parse_body.__name__, repr(error))
            return None

    async def fetch_link(self, link: str, parse_body: Callable[[bytes], ProductT]) -> ProductT | None:
        """Download `link`, which the feed supplied. Return None on failure or if it leaves the feed's origin."""
        if not self._is_same_origin(link):
            self._record_failure(parse_body.__name__, f"link must be on the feed's host, {self._feed_url.host}")
            return None
        return await self.fetch_url(link, parse_body)

    def _is_same_origin(self, link: str) -> bool:
        try:
            url = httpx.URL(link)
        except httpx.InvalidURL:
            return False
        return (url.scheme, url.netloc) == (self._feed_url.scheme, self._feed_url.netloc)

    def _record_failure(self, parser_name: str, error: str) -> None:
        self.failure_count += 1
        logger.warning("storm_product_failed", parser=parser_name, error=error)
