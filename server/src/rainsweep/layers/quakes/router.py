from datetime import timedelta
from enum import IntEnum
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from rainsweep.layers.quakes.feed import QUAKES_FEED
from rainsweep.layers.quakes.schemas import QuakesResponse
from rainsweep.layers.responses import require_snapshot, serve_layer
from rainsweep.runtime import Runtime

router = APIRouter(tags=["layers"])


class QuakeAgeHours(IntEnum):
    HOUR = 1
    DAY = 24
    WEEK = 168
    MONTH = 720


async def build_quakes_response(runtime: Runtime, min_mag: float, age_hours: int) -> QuakesResponse:
    snapshot = await require_snapshot(runtime, QUAKES_FEED)
    earliest_time = runtime.get_time() - timedelta(hours=age_hours)
    return QuakesResponse(
        updated_at=snapshot.updated_at,
        quakes=[quake for quake in snapshot.records if quake.mag >= min_mag and quake.time >= earliest_time],
    )


@router.get("/layers/quakes", response_model=QuakesResponse)
async def get_quakes(
    request: Request,
    min_mag: Annotated[float, Query(alias="minMag", ge=0, le=9, multiple_of=0.5)] = 0,
    age_hours: Annotated[QuakeAgeHours, Query(alias="ageHours")] = QuakeAgeHours.MONTH,
) -> Response:
    """Seismic events worldwide of at least `minMag` within the last `ageHours`."""
    return await serve_layer(request, QUAKES_FEED.layer_id, build_quakes_response, min_mag, age_hours)
