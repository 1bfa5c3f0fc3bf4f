from dataclasses import replace
from datetime import timedelta

import numpy as np
import pytest

from rainsweep.forecast.jobs import INGEST_MODEL_CYCLE
from rainsweep.forecast.source import ModelStep
from rainsweep.forecast.variables import FORECAST_HOURS
from rainsweep.jobs.runner import run_job
from rainsweep.layers.layer import LAYER_CHANGED_TOPIC
from tests.support.model_cycles import CYCLE_TIME, FakeModelSource
from tests.support.polling import wait_until

NEXT_CYCLE_TIME = CYCLE_TIME + timedelta(hours=6)


@pytest.fixture
def source():
    return FakeModelSource()


@pytest.fixture
def services(services, source):
    return replace(services, create_model_source=lambda runtime: source)


def publish_next_cycle(source, clock, temperature_k=303.15):
    clock.advance_time(hours=6)
    source.newest_cycle_time += timedelta(hours=6)
    source.value_by_name = {"temperature": temperature_k}


async def fetch_tokyo_forecast(client):
    return (await client.get("/forecast", params={"lat": 35.7, "lon": 139.7})).json()


async def fetch_temperature(client):
    return (await fetch_tokyo_forecast(client))["current"]["temperatureC"]


async def test_new_cycle_replaces_the_stored_one(runtime, client, source, clock):
    await run_job(runtime, INGEST_MODEL_CYCLE)
    assert await fetch_temperature(client) == 20
    publish_next_cycle(source, clock)

    await run_job(runtime, INGEST_MODEL_CYCLE)

    assert await fetch_temperature(client) == 30


async def test_half_downloaded_cycle_does_not_replace_a_whole_one(runtime, client, source, clock):
    await run_job(runtime, INGEST_MODEL_CYCLE)
    publish_next_cycle(source, clock)
    source.missing_steps = {ModelStep(NEXT_CYCLE_TIME, 120)}

    assert await run_job(runtime, INGEST_MODEL_CYCLE) is None
    assert await fetch_temperature(client) == 20


@pytest.mark.parametrize("wind_mps", [np.nan, 9999])
async def test_implausible_last_variable_rejects_the_cycle(runtime, client, source, clock, wind_mps):
    await run_job(runtime, INGEST_MODEL_CYCLE)
    publish_next_cycle(source, clock)
    source.value_by_name["jet_wind_v"] = wind_mps

    assert await run_job(runtime, INGEST_MODEL_CYCLE) is None
    assert await fetch_temperature(client) == 20


async def test_failed_cycle_is_ingested_by_the_next_run(runtime, client, source):
    source.value_by_name = {"jet_wind_v": np.nan}
    await run_job(runtime, INGEST_MODEL_CYCLE)
    source.value_by_name = {}

    await run_job(runtime, INGEST_MODEL_CYCLE)

    assert await fetch_temperature(client) == 20


async def test_cycle_without_its_last_step_is_not_downloaded(runtime, source):
    source.missing_steps = {ModelStep(CYCLE_TIME, FORECAST_HOURS[-1])}

    await run_job(runtime, INGEST_MODEL_CYCLE)

    assert max(step.cycle_time for step in source.fetched_steps) == CYCLE_TIME - timedelta(hours=6)


async def test_stored_cycle_is_not_downloaded_again(runtime, source):
    await run_job(runtime, INGEST_MODEL_CYCLE)
    source.fetched_steps.clear()

    result = await run_job(runtime, INGEST_MODEL_CYCLE)

    assert (result.has_new_data, source.fetched_steps) == (False, [])


async def test_job_fails_when_the_next_cycle_is_overdue(runtime, clock):
    await run_job(runtime, INGEST_MODEL_CYCLE)
    clock.advance_time(hours=14)

    assert await run_job(runtime, INGEST_MODEL_CYCLE) is None


async def test_low_of_today_comes_from_earlier_cycles_on_the_first_run(runtime, client, source):
    # Hour -12 is 03:00 today in Tokyo.
    source.value_by_name = {"temperature": lambda hour: 283.15 if hour == -12 else 293.15}

    await run_job(runtime, INGEST_MODEL_CYCLE)

    assert (await fetch_tokyo_forecast(client))["days"][0]["lowC"] == 10


async def test_missing_earlier_cycle_does_not_block_ingestion(runtime, client, source):
    source.missing_steps = {ModelStep(CYCLE_TIME - timedelta(hours=12), 6)}

    await run_job(runtime, INGEST_MODEL_CYCLE)

    assert await fetch_temperature(client) == 20


async def test_damaged_cycle_is_replaced_by_the_next_one(runtime, settings, client, source, clock):
    await run_job(runtime, INGEST_MODEL_CYCLE)
    next(settings.data_directory.rglob("temperature.npy")).write_bytes(b"")
    publish_next_cycle(source, clock)

    await run_job(runtime, INGEST_MODEL_CYCLE)

    assert await fetch_temperature(client) == 30


async def test_at_most_two_cycles_stay_on_disk(runtime, settings, source, clock):
    for _ in range(3):
        await run_job(runtime, INGEST_MODEL_CYCLE)
        publish_next_cycle(source, clock)

    assert len(list(settings.data_directory.rglob("manifest.json"))) == 2


async def test_new_cycle_announces_the_winds_layer(runtime):
    layer_ids = []
    runtime.notifications.subscribe_to_topic(LAYER_CHANGED_TOPIC, layer_ids.append)

    await run_job(runtime, INGEST_MODEL_CYCLE)

    assert await wait_until(lambda: layer_ids) == ["winds"]
