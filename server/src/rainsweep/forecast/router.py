from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from rainsweep.api.caching import build_private_response, encode_json_body
from rainsweep.api.dependencies import CurrentRuntime
from rainsweep.api.schemas import Coordinates
from rainsweep.forecast.schemas import Forecast
from rainsweep.forecast.service import compute_forecast

router = APIRouter(tags=["forecast"])


@router.get("/forecast", response_model=Forecast)
async def get_forecast(
    request: Request, runtime: CurrentRuntime, location: Annotated[Coordinates, Query()]
) -> Response:
    """Current conditions, 48 hours and 10 days for any location, in metric units."""
    forecast = await compute_forecast(runtime, location.lat, location.lon)
    return build_private_response(request, encode_json_body(forecast))
