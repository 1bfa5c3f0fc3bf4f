import asyncio

import structlog

from rainsweep.api.errors import UnavailableError
from rainsweep.forecast.point_forecast import build_forecast
from rainsweep.forecast.sampling import ModelPoint
from rainsweep.forecast.schemas import Forecast
from rainsweep.forecast.store import CycleStore, ModelCycle
from rainsweep.radar.minute_forecast import CurrentPrecipitation, find_current_precipitation
from rainsweep.runtime import Runtime

logger = structlog.get_logger()


async def require_model_cycle(runtime: Runtime, error_code: str) -> ModelCycle:
    """Raise UnavailableError with `error_code` when no recent cycle is stored."""
    store = CycleStore(runtime.settings.data_directory)
    cycle = await asyncio.to_thread(store.open_current_cycle, runtime.get_time())
    if cycle is None:
        is_configured = runtime.settings.forecast.url_template is not None
        message = "No recent model cycle has been ingested." if is_configured else "FORECAST__URL_TEMPLATE is not set."
        raise UnavailableError(error_code, message)
    return cycle


async def compute_forecast(runtime: Runtime, lat: float, lon: float) -> Forecast:
    cycle = await require_model_cycle(runtime, "forecast_unavailable")
    now = runtime.get_time().replace(second=0, microsecond=0)
    radar_observation = await _find_radar_observation(runtime, lat, lon)
    return await asyncio.to_thread(build_forecast, ModelPoint(cycle, lat, lon), now, radar_observation)


async def _find_radar_observation(runtime: Runtime, lat: float, lon: float) -> CurrentPrecipitation | None:
    """Radar only refines the current condition, so no radar fault may fail the forecast."""
    try:
        async with asyncio.timeout(runtime.settings.forecast.radar_timeout_seconds):
            return await find_current_precipitation(runtime, lat, lon)
    except Exception as error:
        logger.warning("forecast_served_without_radar", error=type(error).__name__)
        return None
