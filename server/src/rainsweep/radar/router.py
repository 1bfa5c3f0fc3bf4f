from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response

from rainsweep.api.caching import build_private_response, encode_json_body
from rainsweep.api.dependencies import CurrentRuntime
from rainsweep.api.schemas import Coordinates
from rainsweep.radar.future import IMAGE_PATH, LEAD_MINUTES, FutureImageCache, build_future_radar
from rainsweep.radar.minute_forecast import build_minute_forecast
from rainsweep.radar.schemas import FutureRadar, MinuteForecast

# The finest grid, 512 px at zoom 7, has this many steps.
AreaIndex = Annotated[int, Path(ge=0, le=512)]
LeadMinutes = Annotated[int, Path(ge=LEAD_MINUTES[0], le=LEAD_MINUTES[-1], multiple_of=LEAD_MINUTES.step)]

router = APIRouter(tags=["radar"])


@router.get("/minute-forecast", response_model=MinuteForecast)
async def get_minute_forecast(
    request: Request, runtime: CurrentRuntime, location: Annotated[Coordinates, Query()]
) -> Response:
    """Precipitation for each of the next 60 minutes.

    Errors: 404 `no_radar_coverage`, 503 `radar_stale`, and 503 `radar_pending` while a first download is under way.
    """
    forecast = await build_minute_forecast(runtime, location.lat, location.lon)
    return build_private_response(request, encode_json_body(forecast))


@router.get("/radar/future", response_model=FutureRadar)
async def get_future_radar(
    request: Request, runtime: CurrentRuntime, location: Annotated[Coordinates, Query()]
) -> Response:
    """Forecast frames around a location, every 5 minutes for an hour. Errors are those of the minute forecast."""
    future_radar = await build_future_radar(runtime, location.lat, location.lon)
    return build_private_response(request, encode_json_body(future_radar))


@router.get(IMAGE_PATH, response_class=Response, responses={200: {"content": {"image/png": {}}}})
async def get_future_radar_image(
    request: Request,
    runtime: CurrentRuntime,
    timestamp: int,
    column: AreaIndex,
    row: AreaIndex,
    lead_minutes: LeadMinutes,
) -> Response:
    """The image at the `path` of a future radar frame."""
    body = await runtime.get_component(FutureImageCache).load_image(timestamp, column, row, lead_minutes)
    return build_private_response(request, body)
