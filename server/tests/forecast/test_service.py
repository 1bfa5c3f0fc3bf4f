import asyncio

import pytest

from rainsweep.forecast.service import compute_forecast
from rainsweep.forecast.settings import ForecastSettings
from rainsweep.radar.service import RadarService
from tests.support.model_cycles import accumulate_rain, store_model_cycle
from tests.support.polling import wait_until
from tests.support.radar import DRY, NO_COVERAGE, build_uniform_weather, store_radar_frames

TOPEKA = (39.05, -95.68)
MODEL_CONDITION = "light_rain"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"forecast": ForecastSettings(radar_timeout_seconds=60)})


@pytest.fixture(autouse=True)
def store_rainy_cycle(runtime):
    store_model_cycle(runtime, precipitation=accumulate_rain(1), cloud_cover=100)


async def compute_condition(runtime):
    return (await compute_forecast(runtime, *TOPEKA)).current.condition


@pytest.mark.parametrize(
    ("weather", "expected"),
    [(DRY, "cloudy"), (build_uniform_weather(48), "heavy_rain"), (NO_COVERAGE, MODEL_CONDITION)],
)
async def test_radar_overrides_the_model_where_it_has_coverage(runtime, weather, expected):
    await store_radar_frames(runtime, *TOPEKA, weather)

    assert await compute_condition(runtime) == expected


async def test_model_decides_without_radar(runtime):
    assert await compute_condition(runtime) == MODEL_CONDITION


async def test_model_decides_when_radar_is_stale(runtime, clock):
    await store_radar_frames(runtime, *TOPEKA, DRY)
    clock.advance_time(minutes=31)

    assert await compute_condition(runtime) == MODEL_CONDITION


async def test_model_decides_when_radar_analysis_is_blocked(runtime):
    await store_radar_frames(runtime, *TOPEKA, DRY)
    runtime.get_component(RadarService).computation_limit = asyncio.Semaphore(0)
    runtime.settings.forecast.radar_timeout_seconds = 0.05

    assert await compute_condition(runtime) == MODEL_CONDITION


async def test_radar_analysis_that_timed_out_completes_for_later_requests(runtime):
    await store_radar_frames(runtime, *TOPEKA, DRY)
    service = runtime.get_component(RadarService)
    service.computation_limit = asyncio.Semaphore(0)
    request = asyncio.create_task(compute_condition(runtime))
    await wait_until(lambda: service.load_forecast.cache_info().misses)
    request.cancel()
    await asyncio.wait([request])
    service.computation_limit.release()

    await compute_condition(runtime)

    assert service.load_forecast.cache_info().misses == 1


async def test_model_decides_when_radar_fails(runtime, monkeypatch):
    async def raise_disk_error(regions):
        raise OSError("Input/output error")

    monkeypatch.setattr(runtime.get_component(RadarService), "read_status", raise_disk_error)

    assert await compute_condition(runtime) == MODEL_CONDITION
