"""Request limits per client address, counted in each API process."""

import math
import time

from limits import RateLimitItem, RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter
from starlette.requests import HTTPConnection

from rainsweep.api.errors import RateLimitError
from rainsweep.runtime import Runtime


def create_rate_limiter(runtime: Runtime) -> FixedWindowRateLimiter:
    return FixedWindowRateLimiter(MemoryStorage())


def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


def enforce_rate_limit(runtime: Runtime, limit: RateLimitItem, *identifiers: str) -> None:
    """Count one request in the bucket that `identifiers` name, and raise RateLimitError past `limit`."""
    limiter = runtime.get_component(create_rate_limiter)
    if not limiter.hit(limit, *identifiers):
        retry_seconds = math.ceil(limiter.get_window_stats(limit, *identifiers).reset_time - time.time())
        raise RateLimitError("rate_limited", f"The limit is {limit}.", {"Retry-After": str(max(retry_seconds, 1))})


async def limit_request_rate(connection: HTTPConnection) -> None:
    runtime: Runtime = connection.app.state.runtime
    limit = RateLimitItemPerMinute(runtime.settings.requests_per_minute)
    enforce_rate_limit(runtime, limit, "request", get_client_address(connection))
