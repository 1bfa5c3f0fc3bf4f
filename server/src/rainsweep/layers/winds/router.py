import asyncio
from datetime import timedelta

from fastapi import APIRouter, Request, Response

from rainsweep.forecast.service import require_model_cycle
from rainsweep.layers.responses import serve_layer
from rainsweep.layers.winds.field import build_wind_field
from rainsweep.layers.winds.schemas import WindField, WindLevel
from rainsweep.runtime import Runtime

router = APIRouter(tags=["layers"])


@router.get("/layers/winds", response_model=WindField)
async def get_winds(request: Request, level: WindLevel = "surface") -> Response:
    """The global wind at the nearest whole hour."""
    return await serve_layer(request, "winds", _load_wind_field, level)


async def _load_wind_field(runtime: Runtime, level: WindLevel) -> WindField:
    cycle = await require_model_cycle(runtime, "layer_unavailable")
    nearest_hour = (runtime.get_time() + timedelta(minutes=30)).replace(minute=0, second=0, microsecond=0)
    return await asyncio.to_thread(build_wind_field, cycle, level, nearest_hour)
