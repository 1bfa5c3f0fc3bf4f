"""The national response: outlines without text, small enough for a phone to download after every change."""

import asyncio
import math

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from rainsweep.geometry import MultiPolygon
from rainsweep.layers.warnings.point_lookup import get_warning_index
from rainsweep.layers.warnings.schemas import WarningOutline, WarningsResponse
from rainsweep.layers.warnings.service import ActiveWarning
from rainsweep.runtime import Runtime

# The tolerance grows with the area's diagonal, from about 200 m to 2 km.
TOLERANCE_PER_DIAGONAL = 0.007
TOLERANCE_RANGE_DEGREES = (0.002, 0.02)
PRECISION_DEGREES = 0.001


class OutlineBuilder:
    """Keeps the simplified zones of the previous response, since uniting zones is most of a response's cost."""

    def __init__(self, runtime: Runtime) -> None:
        self._outline_by_area_hash: dict[int, MultiPolygon] = {}

    def build_outlines(self, warnings: list[ActiveWarning]) -> list[WarningOutline]:
        outline_by_area_hash = {}
        outlines = []
        for warning in warnings:
            area_hash = hash(warning.area)
            area = warning.message.polygon or self._outline_by_area_hash.get(area_hash) or simplify_zones(warning.area)
            outline_by_area_hash[area_hash] = area
            outlines.append(WarningOutline(**dict(warning.message), area=area))
        self._outline_by_area_hash = outline_by_area_hash
        return outlines


def simplify_zones(zones: BaseGeometry) -> MultiPolygon:
    area = shapely.union_all(shapely.get_parts(zones))
    diagonal = math.dist(area.bounds[:2], area.bounds[2:])
    tolerance = float(np.clip(diagonal * TOLERANCE_PER_DIAGONAL, *TOLERANCE_RANGE_DEGREES))
    # Without preserve_topology, the hundreds of islets in a coastal zone disappear.
    outline = shapely.set_precision(area.simplify(tolerance, preserve_topology=False), PRECISION_DEGREES)
    return MultiPolygon.from_shapely(area if outline.is_empty else outline)


async def build_warnings_response(runtime: Runtime) -> WarningsResponse:
    active = (await get_warning_index(runtime)).active
    outlines = await asyncio.to_thread(runtime.get_component(OutlineBuilder).build_outlines, active.warnings)
    return WarningsResponse(updated_at=active.updated_at, warnings=outlines, incomplete_count=active.incomplete_count)
