from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from rainsweep.api.caching import build_private_response, encode_json_body
from rainsweep.api.dependencies import CurrentRuntime
from rainsweep.watch.conditions import build_conditions
from rainsweep.watch.radar_tiles import RadarTileService
from rainsweep.watch.schemas import ConditionsQuery, RadarTileQuery, WatchConditions

router = APIRouter(prefix="/watch", tags=["watch"])


@router.get("/radar.png", response_class=Response, responses={200: {"content": {"image/png": {}}}})
async def get_watch_radar(
    request: Request, runtime: CurrentRuntime, query: Annotated[RadarTileQuery, Query()]
) -> Response:
    """A finished radar image under 40 kB, centred on the location. It shows delayed or missing radar itself.

    Errors: 503 `radar_pending` while a first download is under way, and 503 `watch_busy`.
    """
    body = await runtime.get_component(RadarTileService).load_tile(query)
    return build_private_response(request, body)


@router.get("/conditions", response_model=WatchConditions)
async def get_watch_conditions(
    request: Request, runtime: CurrentRuntime, query: Annotated[ConditionsQuery, Query()]
) -> Response:
    """The weather, the next hour's rain and the most urgent warning, as text. Times are local to the location."""
    return build_private_response(request, encode_json_body(await build_conditions(runtime, query)))
