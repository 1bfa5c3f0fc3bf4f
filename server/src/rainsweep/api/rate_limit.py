"""Request limits per client address, counted in each API process."""

import ipaddress
import math
from contextlib import suppress
from dataclasses import dataclass
from time import monotonic

from cachetools import TLRUCache
from limits import RateLimitItem, RateLimitItemPerMinute
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Receive, Scope, Send

from rainsweep.api.errors import RateLimitError
from rainsweep.runtime import Runtime

# Past this count, the least recently used window is discarded.
MAX_WINDOW_COUNT = 100_000
# One subscriber can use any address in a network of this size.
IPV6_PREFIX_LENGTH = 64


@dataclass(slots=True)
class RequestWindow:
    end_seconds: float
    request_count: int = 0


class RateLimiter:
    """Fixed windows. The `limits` package's MemoryStorage would scan every client's key each 10 ms, in a new thread."""

    def __init__(self, runtime: Runtime) -> None:
        self._window_by_key: TLRUCache[tuple[str, ...], RequestWindow] = TLRUCache(
            MAX_WINDOW_COUNT, ttu=lambda key, window, now: window.end_seconds, timer=monotonic
        )

    def count_request(self, key: tuple[str, ...], window_seconds: int) -> RequestWindow:
        window = self._window_by_key.get(key)
        if window is None:
            window = self._window_by_key[key] = RequestWindow(monotonic() + window_seconds)
        window.request_count += 1
        return window

    def clear_counts(self) -> None:
        self._window_by_key.clear()


def get_client_address(connection: HTTPConnection) -> str:
    """Return the client's IPv4 address or IPv6 network."""
    host = connection.client.host if connection.client else "unknown"
    if ":" in host:
        with suppress(ipaddress.AddressValueError):
            address = ipaddress.IPv6Address(host)
            return str(address.ipv4_mapped or ipaddress.IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))
    return host


def enforce_rate_limit(runtime: Runtime, limit: RateLimitItem, *identifiers: str) -> None:
    """Count one request in the window that `identifiers` name, and raise RateLimitError past `limit`."""
    window = runtime.get_component(RateLimiter).count_request(identifiers, limit.get_expiry())
    if window.request_count > limit.amount:
        retry_seconds = max(math.ceil(window.end_seconds - monotonic()), 1)
        raise RateLimitError("rate_limited", f"The limit is {limit}.", {"Retry-After": str(retry_seconds)})


class RateLimitMiddleware:
    """Unlike a dependency, it also counts requests for unknown paths, and refuses a request before reading its body."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        responder = self._app
        if scope["type"] != "lifespan":
            runtime: Runtime = scope["app"].state.runtime
            limit = RateLimitItemPerMinute(runtime.settings.requests_per_minute)
            try:
                enforce_rate_limit(runtime, limit, "request", get_client_address(HTTPConnection(scope)))
            except RateLimitError as error:
                responder = error.build_response()
        await responder(scope, receive, send)
