"""An in-process spatial index of the warnings in effect, which every warnings endpoint reads."""

from dataclasses import dataclass

import shapely

from rainsweep.layers.cache import LayerCache
from rainsweep.layers.responses import build_unavailable_error
from rainsweep.layers.warnings.feed import WARNINGS_FEED
from rainsweep.layers.warnings.schemas import PointWarningsResponse
from rainsweep.layers.warnings.service import ActiveWarnings, load_active_warnings
from rainsweep.runtime import Runtime


@dataclass(frozen=True)
class WarningIndex:
    active: ActiveWarnings
    # Holds the areas of `active.warnings`, in the same order.
    tree: shapely.STRtree


async def build_warning_index(runtime: Runtime) -> WarningIndex:
    async with runtime.create_session() as session:
        active = await load_active_warnings(session, runtime.get_time())
    if active is None:
        raise build_unavailable_error(WARNINGS_FEED.name)
    return WarningIndex(active, shapely.STRtree([warning.area for warning in active.warnings]))


async def get_warning_index(runtime: Runtime) -> WarningIndex:
    return await runtime.get_component(LayerCache).get_value(WARNINGS_FEED.layer_id, build_warning_index)


async def find_warnings_at(runtime: Runtime, lat: float, lon: float) -> PointWarningsResponse:
    """Raise UnavailableError when the feed has no data."""
    index = await get_warning_index(runtime)
    indices = sorted(index.tree.query(shapely.Point(lon, lat), predicate="intersects"))
    messages = [index.active.warnings[warning_index].message for warning_index in indices]
    message_by_id = {message.id: message for message in messages if message.ends_at > runtime.get_time()}
    return PointWarningsResponse(updated_at=index.active.updated_at, warnings=list(message_by_id.values()))
