"""The HTTP client that every upstream request goes through."""

import asyncio
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import TypeVar, cast

import httpx
import stamina
from cachetools import LRUCache

ParsedT = TypeVar("ParsedT")

DEFAULT_MAX_BYTES = 32_000_000
DEFAULT_TIMEOUT_SECONDS = 20.0
ATTEMPT_COUNT = 3
CONDITIONAL_HEADER_BY_VALIDATOR = {"etag": "If-None-Match", "last-modified": "If-Modified-Since"}


class UpstreamError(Exception):
    """A request failed or its body is unusable. Messages name only the host, since a URL can hold a key."""

    def __init__(self, message: str, status_code: int | None = None, retry_after: str | None = None) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.retry_after = retry_after


class TransientUpstreamError(UpstreamError):
    """A timeout, connection error or 5xx. A 429 is not one: retrying at once would extend the block."""


@dataclass(frozen=True)
class UpstreamResponse:
    status_code: int
    headers: httpx.Headers
    body: bytes


class UpstreamClient:
    def __init__(self, transport: httpx.AsyncBaseTransport, user_agent: str) -> None:
        # httpx's own timeout restarts with every chunk, so `_send_request` bounds the whole transfer instead.
        self._client = httpx.AsyncClient(
            transport=transport, headers={"User-Agent": user_agent}, follow_redirects=True, timeout=None
        )
        self._parsed_cache: LRUCache[tuple[httpx.URL, object], tuple[dict[str, str], object]] = LRUCache(maxsize=128)

    async def aclose(self) -> None:
        await self._client.aclose()

    async def fetch_response(
        self,
        url: str,
        *,
        query: Mapping[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
        max_bytes: int = DEFAULT_MAX_BYTES,
        timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
        attempt_count: int = ATTEMPT_COUNT,
    ) -> UpstreamResponse:
        """GET `url` with `query` merged into its own. Transient errors are retried with exponential backoff."""
        call_with_retries = stamina.AsyncRetryingCaller(attempts=attempt_count, timeout=None, wait_initial=0.5)
        return await call_with_retries(
            TransientUpstreamError, self._send_request, merge_query(url, query), headers, max_bytes, timeout_seconds
        )

    async def fetch_parsed(
        self,
        url: str,
        parse_body: Callable[[bytes], ParsedT],
        *,
        query: Mapping[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
        max_bytes: int = DEFAULT_MAX_BYTES,
    ) -> ParsedT:
        """GET `url` conditionally and run `parse_body` in a thread. A 304 returns the previous result.

        `parse_body` raises ValueError for an unusable body.
        """
        cache_key = (merge_query(url, query), parse_body)
        conditional_headers, previous_result = self._parsed_cache.get(cache_key, ({}, None))
        response = await self.fetch_response(
            url, query=query, headers={**(headers or {}), **conditional_headers}, max_bytes=max_bytes
        )
        if response.status_code == httpx.codes.NOT_MODIFIED and conditional_headers:
            return cast(ParsedT, previous_result)

        try:
            result = await asyncio.to_thread(parse_body, response.body)
        except ValueError as error:
            raise UpstreamError(f"{httpx.URL(url).host} sent an unusable body: {str(error)[:300]}") from error

        # Validators are stored only after parsing, or a 304 would keep confirming a truncated body.
        conditional_headers = {
            header: response.headers[validator]
            for validator, header in CONDITIONAL_HEADER_BY_VALIDATOR.items()
            if validator in response.headers
        }
        self._parsed_cache[cache_key] = (conditional_headers, result if conditional_headers else None)
        return result

    async def _send_request(
        self, url: httpx.URL, headers: Mapping[str, str] | None, max_bytes: int, timeout_seconds: float
    ) -> UpstreamResponse:
        try:
            async with asyncio.timeout(timeout_seconds), self._client.stream("GET", url, headers=headers) as response:
                if response.is_error:
                    error_type = TransientUpstreamError if response.is_server_error else UpstreamError
                    message = f"{url.host} answered HTTP {response.status_code}"
                    raise error_type(message, response.status_code, response.headers.get("retry-after"))
                body = bytearray()
                async for chunk in response.aiter_bytes():
                    body += chunk
                    if len(body) > max_bytes:
                        raise UpstreamError(f"{url.host} sent more than max_bytes={max_bytes}")
                return UpstreamResponse(response.status_code, response.headers, bytes(body))
        except (httpx.RequestError, TimeoutError) as error:
            raise TransientUpstreamError(f"request to {url.host} failed: {type(error).__name__}") from error


def merge_query(url: str, query: Mapping[str, str] | None) -> httpx.URL:
    """httpx's `params` argument would replace the query that the operator configured."""
    return httpx.URL(url).copy_merge_params(query) if query else httpx.URL(url)
