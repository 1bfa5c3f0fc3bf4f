"""Serves layer data from cached snapshots and cached encoded bodies."""

import asyncio
from collections.abc import Awaitable, Callable, Hashable

from fastapi import Request, Response
from pydantic import BaseModel

from rainsweep.api.caching import EncodedBody, build_public_response, encode_json_body
from rainsweep.api.errors import UnavailableError
from rainsweep.layers.cache import LayerCache, RecentResponse, get_request_key
from rainsweep.layers.feed import Feed, RecordT, Snapshot
from rainsweep.runtime import Runtime

BuildModel = Callable[..., Awaitable[BaseModel]]


async def serve_layer(request: Request, layer_id: str, build_model: BuildModel, *arguments: Hashable) -> Response:
    """Respond with `build_model(runtime, *arguments)`. `build_model` is a cache key, so define it at module level."""
    runtime: Runtime = request.app.state.runtime
    cache = runtime.get_component(LayerCache)
    recent_responses = cache.recent_responses
    body = await cache.get_value(layer_id, _build_body, build_model, *arguments)
    recent_responses[get_request_key(request.scope)] = RecentResponse(request.scope["route"], body)
    return build_public_response(request, body)


async def require_snapshot(runtime: Runtime, feed: Feed[RecordT]) -> Snapshot[RecordT]:
    """Raise UnavailableError when `feed` has no data, because an empty list would mean that nothing is happening."""
    return await runtime.get_component(LayerCache).get_value(feed.layer_id, _load_required_snapshot, feed)


def build_unavailable_error(*feed_names: str) -> UnavailableError:
    return UnavailableError("layer_unavailable", f"No data has been ingested from {' or '.join(feed_names)}.")


async def _build_body(runtime: Runtime, build_model: BuildModel, *arguments: Hashable) -> EncodedBody:
    return await asyncio.to_thread(encode_json_body, await build_model(runtime, *arguments))


async def _load_required_snapshot(runtime: Runtime, feed: Feed[RecordT]) -> Snapshot[RecordT]:
    async with runtime.create_session() as session:
        snapshot = await feed.load_snapshot(session)
    if snapshot is None:
        raise build_unavailable_error(feed.name)
    return snapshot
