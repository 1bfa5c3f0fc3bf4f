"""An in-process cache of the values that are derived from a layer's records."""

from collections import Counter
from collections.abc import Awaitable, Callable, Hashable
from typing import NamedTuple, TypeVar, cast

from async_lru import alru_cache
from cachetools import TTLCache
from starlette.routing import BaseRoute
from starlette.types import Scope

from rainsweep.api.caching import EncodedBody
from rainsweep.layers.layer import LAYER_CHANGED_TOPIC
from rainsweep.runtime import Runtime

ValueT = TypeVar("ValueT")

# Bounds the age of `updatedAt` and of the expiry filters. Changed records invalidate the cache at once.
CACHE_TTL_SECONDS = 15
# The 76 combinations of the earthquake filters are most of the keys.
MAX_VALUE_COUNT = 128
RECENT_RESPONSE_TTL_SECONDS = 1

RequestKey = tuple[str, bytes]


class RecentResponse(NamedTuple):
    route: BaseRoute
    body: EncodedBody


def get_request_key(scope: Scope) -> RequestKey:
    return scope["path"], scope["query_string"]


def _create_response_cache() -> TTLCache[RequestKey, RecentResponse]:
    return TTLCache(MAX_VALUE_COUNT, RECENT_RESPONSE_TTL_SECONDS)


class LayerCache:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self.recent_responses = _create_response_cache()
        self._version_by_layer_id: Counter[str] = Counter()
        self._get_versioned_value = alru_cache(MAX_VALUE_COUNT, ttl=CACHE_TTL_SECONDS)(self._build_value)
        runtime.notifications.subscribe_to_topic(LAYER_CHANGED_TOPIC, self.invalidate_layer)

    def invalidate_layer(self, layer_id: str) -> None:
        self._version_by_layer_id[layer_id] += 1
        # Replaced, not cleared, so that a request in progress stores its outdated body in the discarded one.
        self.recent_responses = _create_response_cache()

    async def get_value(
        self, layer_id: str, build_value: Callable[..., Awaitable[ValueT]], *arguments: Hashable
    ) -> ValueT:
        """Return `build_value(runtime, *arguments)`. `build_value` is a cache key, so define it at module level."""
        version = self._version_by_layer_id[layer_id]
        return cast(ValueT, await self._get_versioned_value(version, build_value, arguments))

    async def _build_value(
        self, version: int, build_value: Callable[..., Awaitable[object]], arguments: tuple[Hashable, ...]
    ) -> object:
        """`version` is only part of the cache key."""
        return await build_value(self._runtime, *arguments)
