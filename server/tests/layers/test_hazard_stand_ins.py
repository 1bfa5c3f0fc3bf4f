from dataclasses import replace

import httpx
import pytest
from fastapi import FastAPI

from dev.scenario import HOME_LAT, HOME_LON, Scenario
from dev.upstream import fires, quakes, warnings
from rainsweep.jobs.runner import run_job
from rainsweep.layers.fires.layer import FIRES_LAYER
from rainsweep.layers.quakes.layer import QUAKES_LAYER
from rainsweep.layers.warnings.layer import WARNINGS_LAYER

MODULES = [fires, quakes, warnings]
STAND_IN_URL = "http://stand-in.test"
HOME_WARNINGS_PATH = f"/warnings?lat={HOME_LAT}&lon={HOME_LON}"


@pytest.fixture
def settings(settings):
    feeds = {name: STAND_IN_URL + path for module in MODULES for name, path in module.FEED_PATHS.items()}
    return settings.model_copy(update={"feeds": feeds})


@pytest.fixture
def services(services, clock):
    stand_in = FastAPI()
    for module in MODULES:
        stand_in.include_router(module.create_router(Scenario(clock.get_time(), clock.get_time)))
    return replace(services, upstream_transport=httpx.ASGITransport(stand_in))


@pytest.fixture
async def controls(services):
    async with httpx.AsyncClient(transport=services.upstream_transport, base_url=STAND_IN_URL) as controls:
        yield controls


@pytest.fixture
def ingest_and_get(runtime, client):
    async def ingest_and_get(layer, path):
        for job in layer.jobs:
            assert await run_job(runtime, job)
        return (await client.get(path)).json()

    return ingest_and_get


def list_titles(body):
    return [warning["title"] for warning in body["warnings"]]


async def test_scenario_has_each_kind_of_warning(ingest_and_get):
    titles = list_titles(await ingest_and_get(WARNINGS_LAYER, "/layers/warnings"))
    assert titles == ["Tornado Warning", "Severe Thunderstorm Warning", "Flood Watch", "Heat Advisory"]


@pytest.mark.parametrize(("minutes", "expected"), [(0, []), (20, ["Severe Thunderstorm Warning"]), (60, [])])
async def test_home_is_warned_only_while_the_squall_line_passes(clock, ingest_and_get, minutes, expected):
    clock.advance_time(minutes=minutes)
    assert list_titles(await ingest_and_get(WARNINGS_LAYER, HOME_WARNINGS_PATH)) == expected


@pytest.mark.parametrize(
    ("options", "expected_title"),
    [({}, "Tornado Warning"), ({"isZoneOnly": True}, "Tornado Warning"), ({"isEmergency": True}, "Tornado Emergency")],
)
async def test_issued_warning_contains_its_point(controls, ingest_and_get, options, expected_title):
    await controls.post("/warnings/issued", json={"lat": 35, "lon": -90, **options})
    assert list_titles(await ingest_and_get(WARNINGS_LAYER, "/warnings?lat=35&lon=-90")) == [expected_title]


async def test_cleared_warning_leaves_the_feed(controls, ingest_and_get):
    event_number = (await controls.post("/warnings/issued", json={})).json()["eventNumber"]
    await controls.delete(f"/warnings/issued/{event_number}")
    assert list_titles(await ingest_and_get(WARNINGS_LAYER, HOME_WARNINGS_PATH)) == []


async def test_added_quake_is_the_newest_in_the_feed(controls, ingest_and_get):
    quake_id = (await controls.post("/quakes/events", json={})).json()["id"]
    assert (await ingest_and_get(QUAKES_LAYER, "/layers/quakes"))["quakes"][0]["id"] == quake_id


async def test_every_page_of_wildfires_is_ingested(ingest_and_get):
    expected_count = sum(incident.category == "WF" for incident in fires.INCIDENTS)
    assert len((await ingest_and_get(FIRES_LAYER, "/layers/fires"))["fires"]) == expected_count
