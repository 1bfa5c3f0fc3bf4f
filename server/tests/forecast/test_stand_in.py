from dataclasses import replace

import pytest

from dev.forecast.source import GeneratedModelSource
from dev.scenario import HOME_LAT, HOME_LON, Scenario
from rainsweep.forecast.jobs import INGEST_MODEL_CYCLE
from rainsweep.forecast.service import compute_forecast
from rainsweep.jobs.runner import run_job


@pytest.fixture
def services(services, clock):
    scenario = Scenario(clock.get_time(), clock.get_time)
    return replace(services, create_model_source=lambda runtime: GeneratedModelSource(scenario))


async def test_generated_cycle_forecasts_the_passing_squall_line(runtime):
    await run_job(runtime, INGEST_MODEL_CYCLE)

    hours = (await compute_forecast(runtime, HOME_LAT, HOME_LON)).hours

    assert (hours[1].condition, hours[4].precipitation_chance_pct) == ("thunderstorm", 0)
