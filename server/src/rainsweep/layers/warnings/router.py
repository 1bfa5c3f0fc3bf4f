from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from rainsweep.api.caching import build_private_response, encode_json_body
from rainsweep.api.dependencies import CurrentRuntime
from rainsweep.api.errors import NotFoundError
from rainsweep.api.schemas import Coordinates
from rainsweep.layers.responses import serve_layer
from rainsweep.layers.warnings.feed import WARNINGS_FEED
from rainsweep.layers.warnings.outlines import build_warnings_response
from rainsweep.layers.warnings.point_lookup import find_warnings_at, get_warning_index
from rainsweep.layers.warnings.schemas import PointWarningsResponse, WarningsResponse, WeatherWarning

router = APIRouter(tags=["layers"])


@router.get("/layers/warnings", response_model=WarningsResponse)
async def get_warnings(request: Request) -> Response:
    """The outline of every US warning, watch and advisory that has been issued and has not ended."""
    return await serve_layer(request, WARNINGS_FEED.layer_id, build_warnings_response)


@router.get("/warnings", response_model=PointWarningsResponse)
async def get_warnings_at_point(
    request: Request, runtime: CurrentRuntime, point: Annotated[Coordinates, Query()]
) -> Response:
    """The warnings, watches and advisories whose exact area contains the point."""
    response = await find_warnings_at(runtime, point.lat, point.lon)
    return build_private_response(request, encode_json_body(response))


@router.get("/warnings/{message_id}")
async def get_warning_message(runtime: CurrentRuntime, message_id: str) -> WeatherWarning:
    """The official text of a message, until it ends or is replaced."""
    for warning in (await get_warning_index(runtime)).active.warnings:
        if warning.message.message_id == message_id:
            return warning.message
    raise NotFoundError("warning_not_found", "No message with this message_id is in effect.")
