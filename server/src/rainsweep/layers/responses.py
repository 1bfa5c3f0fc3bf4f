"""Serves layer data from an in-process cache of encoded bodies."""

import asyncio
from collections import Counter
from collections.abc import Awaitable, Callable, Hashable

from async_lru import alru_cache
from fastapi import Request, Response
from pydantic import BaseModel

from rainsweep.api.caching import EncodedBody, build_public_response, encode_json_body
from rainsweep.api.errors import UnavailableError
from rainsweep.layers.feed import Feed, RecordT, Snapshot
from rainsweep.layers.layer import LAYER_CHANGED_TOPIC
from rainsweep.runtime import Runtime

# Bounds the age of `updatedAt` and of the expiry filter. Changed records invalidate the cache at once.
CACHE_TTL_SECONDS = 15

BuildModel = Callable[..., Awaitable[BaseModel]]


class LayerResponseCache:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._version_by_layer_id: Counter[str] = Counter()
        self._get_cached_body = alru_cache(maxsize=128, ttl=CACHE_TTL_SECONDS)(self._build_body)
        runtime.notifications.subscribe_to_topic(LAYER_CHANGED_TOPIC, self.invalidate_layer)

    def invalidate_layer(self, layer_id: str) -> None:
        self._version_by_layer_id[layer_id] += 1

    async def get_body(self, layer_id: str, build_model: BuildModel, arguments: tuple[Hashable, ...]) -> EncodedBody:
        return await self._get_cached_body(self._version_by_layer_id[layer_id], build_model, arguments)

    async def _build_body(self, version: int, build_model: BuildModel, arguments: tuple[Hashable, ...]) -> EncodedBody:
        """`version` is only part of the cache key."""
        return await asyncio.to_thread(encode_json_body, await build_model(self._runtime, *arguments))


async def serve_layer(request: Request, layer_id: str, build_model: BuildModel, *arguments: Hashable) -> Response:
    """Respond with `build_model(runtime, *arguments)`. `build_model` is a cache key, so define it at module level."""
    runtime: Runtime = request.app.state.runtime
    body = await runtime.get_component(LayerResponseCache).get_body(layer_id, build_model, arguments)
    # Clients must revalidate, or the phone's HTTP cache would answer the refresh that follows a change message.
    return build_public_response(request, body, max_age_seconds=0)


async def require_snapshot(runtime: Runtime, feed: Feed[RecordT]) -> Snapshot[RecordT]:
    """Raise UnavailableError when `feed` has no data, because an empty list would mean that nothing is happening."""
    async with runtime.create_session() as session:
        snapshot = await feed.load_snapshot(session)
    if snapshot is None:
        raise build_unavailable_error(feed.name)
    return snapshot


def build_unavailable_error(feed_name: str) -> UnavailableError:
    return UnavailableError("layer_unavailable", f"The feed {feed_name} has not been ingested.")
