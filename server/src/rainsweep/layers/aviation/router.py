import asyncio
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from rainsweep.api.caching import build_private_response, encode_json_body
from rainsweep.api.dependencies import CurrentRuntime
from rainsweep.layers.aviation.feeds import LAYER_ID
from rainsweep.layers.aviation.schemas import AirportBounds, Airports, AviationAdvisories
from rainsweep.layers.aviation.service import build_advisories, find_airports
from rainsweep.layers.responses import serve_layer

router = APIRouter(prefix="/layers/aviation", tags=["layers"])


@router.get("", response_model=AviationAdvisories)
async def get_aviation_advisories(request: Request) -> Response:
    """AIRMETs and SIGMETs that have not expired."""
    return await serve_layer(request, LAYER_ID, build_advisories)


@router.get("/airports", response_model=Airports)
async def get_airports(
    request: Request, runtime: CurrentRuntime, bounds: Annotated[AirportBounds, Query()]
) -> Response:
    """Airports within the bounds that have a recent METAR."""
    airports = await find_airports(runtime, bounds)
    return build_private_response(request, await asyncio.to_thread(encode_json_body, airports))
