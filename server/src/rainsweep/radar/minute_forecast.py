"""The next hour's precipitation at one location."""

import asyncio
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from rainsweep.api.errors import NotFoundError, UnavailableError
from rainsweep.nowcast.reflectivity import FloatArray
from rainsweep.radar.region_forecast import RegionForecast
from rainsweep.radar.runs import FORECAST_MINUTES, round_values
from rainsweep.radar.schemas import ForecastMinute, MinuteForecast
from rainsweep.radar.service import RadarService
from rainsweep.radar.store import RadarStore
from rainsweep.radar.summary import get_current_rate, is_forecast_known, summarize_forecast
from rainsweep.runtime import Runtime


class NoCoverageError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("no_radar_coverage", "No radar covers this location.")


@dataclass(frozen=True)
class CurrentPrecipitation:
    # 0 unless the minute forecast's summary says that it is raining.
    mm_per_hr: float
    is_snow: bool


async def build_minute_forecast(runtime: Runtime, lat: float, lon: float) -> MinuteForecast:
    """Raises NoCoverageError, or UnavailableError when the radar is stale or not downloaded in time."""
    service = runtime.get_component(RadarService)
    region = service.store.grid.find_region(lat, lon)
    history = (await service.request_regions((region,))).require_history()
    now = runtime.get_time().replace(microsecond=0)
    mm_per_hr, probability, is_snow = await _forecast_point(await service.load_forecast(region, history), lat, lon, now)
    if not is_forecast_known(mm_per_hr):
        raise await build_unknown_location_error(service.store, lat, lon)
    rates, probabilities = _convert_to_optional_floats(mm_per_hr), _convert_to_optional_floats(probability)
    return MinuteForecast(
        lat=lat,
        lon=lon,
        issued_at=now,
        updated_at=datetime.fromtimestamp(history[-1], UTC),
        minutes=[
            ForecastMinute(
                time=now + timedelta(minutes=minute), mm_per_hr=rates[minute], probability=probabilities[minute]
            )
            for minute in range(1, FORECAST_MINUTES + 1)
        ],
        summary=summarize_forecast(mm_per_hr, probability, is_snow),
    )


async def build_unknown_location_error(store: RadarStore, lat: float, lon: float) -> NoCoverageError | UnavailableError:
    if await asyncio.to_thread(store.is_location_covered, lat, lon):
        return UnavailableError("radar_stale", "The radar at this location has stopped reporting.")
    return NoCoverageError()


async def find_current_precipitation(runtime: Runtime, lat: float, lon: float) -> CurrentPrecipitation | None:
    """Use stored frames only, without waiting. None is unknown."""
    service = runtime.get_component(RadarService)
    region = service.store.grid.find_region(lat, lon)
    status = await service.read_status((region,))
    if not status.is_usable:
        return None
    # A caller's timeout would otherwise discard the nowcast, and each later request would start it again.
    region_forecast = await asyncio.shield(service.load_forecast(region, status.history))
    mm_per_hr, probability, is_snow = await _forecast_point(region_forecast, lat, lon, runtime.get_time())
    if not is_forecast_known(mm_per_hr):
        return None
    is_raining = summarize_forecast(mm_per_hr, probability, is_snow).status == "raining"
    return CurrentPrecipitation(get_current_rate(mm_per_hr) if is_raining else 0, is_snow)


async def _forecast_point(
    region_forecast: RegionForecast, lat: float, lon: float, now: datetime
) -> tuple[FloatArray, FloatArray, bool]:
    forecasts = await asyncio.to_thread(region_forecast.forecast_points, lat, lon, now.timestamp())
    return forecasts.mm_per_hr[0], forecasts.probability[0], bool(forecasts.is_snow[0])


def _convert_to_optional_floats(values: FloatArray) -> list[float | None]:
    return [None if math.isnan(value) else value for value in round_values(values).tolist()]
