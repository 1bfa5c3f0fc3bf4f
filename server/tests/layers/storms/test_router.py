import pytest

from rainsweep.layers.storms.jtwc.feed import JTWC_STORMS_FEED
from rainsweep.layers.storms.nhc.feed import NHC_STORMS_FEED
from rainsweep.layers.storms.schemas import Storm, StormSummary
from tests.support.premium import register_premium_device
from tests.support.storms import build_jtwc_bodies, build_nhc_bodies, ingest_storms, serve_bodies

STORM_PATH = "/layers/storms/al132026"


@pytest.fixture(autouse=True)
def serve_both_agencies(upstream, hurricane, typhoon):
    serve_bodies(upstream, build_nhc_bodies(hurricane) | build_jtwc_bodies(typhoon))


@pytest.fixture
async def ingested_storms(runtime):
    return await ingest_storms(runtime, NHC_STORMS_FEED) + await ingest_storms(runtime, JTWC_STORMS_FEED)


@pytest.fixture
async def premium_device(client, runtime):
    return await register_premium_device(client, runtime)


async def test_layer_is_unavailable_before_the_first_ingestion(client):
    response = await client.get("/layers/storms")

    assert (response.status_code, response.json()["code"]) == (503, "layer_unavailable")


async def test_layer_lists_the_storms_of_both_agencies(client, ingested_storms):
    body = (await client.get("/layers/storms")).json()

    assert [(storm["name"], storm["category"]) for storm in body["storms"]] == [("Marlow", "H3"), ("Hayate", "H2")]
    assert body["unavailableAgencies"] == []


async def test_layer_has_no_premium_fields(client, ingested_storms):
    premium_keys = {field.alias for name, field in Storm.model_fields.items() if name not in StormSummary.model_fields}

    storm = (await client.get("/layers/storms")).json()["storms"][0]

    assert {"cone", "forecastPoints", "synopsis"} <= premium_keys
    assert premium_keys.isdisjoint(storm)


async def test_agency_that_was_never_ingested_is_unavailable(client, runtime):
    await ingest_storms(runtime, NHC_STORMS_FEED)

    assert (await client.get("/layers/storms")).json()["unavailableAgencies"] == ["JTWC"]


async def test_agency_with_an_outage_is_unavailable_and_keeps_its_storms(client, runtime, clock, ingested_storms):
    clock.advance_time(minutes=31)
    await ingest_storms(runtime, JTWC_STORMS_FEED)

    body = (await client.get("/layers/storms")).json()

    assert (body["unavailableAgencies"], len(body["storms"])) == (["NHC"], 2)


async def test_advisory_older_than_24_hours_is_hidden(client, clock, ingested_storms):
    clock.advance_time(hours=20)

    assert [storm["name"] for storm in (await client.get("/layers/storms")).json()["storms"]] == ["Marlow"]


async def test_premium_device_gets_the_cone_forecast_and_synopsis(client, ingested_storms, premium_device, hurricane):
    body = (await client.get(STORM_PATH, headers=premium_device.headers)).json()

    assert body["cone"]["type"] == "MultiPolygon"
    assert (len(body["forecastPoints"]), body["synopsis"]) == (7, hurricane.synopsis)


async def test_premium_response_is_not_cacheable(client, ingested_storms, premium_device):
    response = await client.get(STORM_PATH, headers=premium_device.headers)

    assert response.headers["Cache-Control"] == "private, no-store"


async def test_free_device_is_refused(client, ingested_storms, device):
    response = await client.get(STORM_PATH, headers=device.headers)

    assert (response.status_code, response.json()["code"]) == (403, "premium_required")


async def test_request_without_a_token_is_refused(client, ingested_storms):
    assert (await client.get(STORM_PATH)).status_code == 401


async def test_inactive_storm_is_not_found(client, ingested_storms, premium_device):
    response = await client.get("/layers/storms/al012026", headers=premium_device.headers)

    assert (response.status_code, response.json()["code"]) == (404, "storm_not_found")
