import pytest

from rainsweep.jobs.runner import run_job
from rainsweep.layers.aviation.feeds import ADVISORY_FEEDS, METAR_FEED
from tests.layers.aviation.builders import (
    build_airmet,
    build_international_sigmet,
    build_metar_row,
    build_sigmet,
    compress_metars,
    encode_features,
)
from tests.support.feed_faults import assert_feed_survives_fault, parametrize_feed_faults
from tests.support.polling import wait_until

FEEDS = {**ADVISORY_FEEDS, "metars": METAR_FEED}
BODIES = {
    "sigmets": encode_features(build_sigmet()),
    "international_sigmets": encode_features(build_international_sigmet()),
    "airmets": encode_features(build_airmet()),
    "metars": compress_metars(build_metar_row()),
}
KANSAS_BOUNDS = {"west": -100, "south": 35, "east": -90, "north": 45}


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"feeds": {feed.name: f"http://awc.test/{feed.name}" for feed in FEEDS.values()}})


@pytest.fixture
def ingest_source(runtime, upstream):
    async def ingest_source(source, body=None):
        upstream.set_response(runtime.settings.feeds[FEEDS[source].name], content=body or BODIES[source])
        assert await run_job(runtime, FEEDS[source].build_job())

    return ingest_source


async def get_advisories(client):
    return (await client.get("/layers/aviation")).raise_for_status().json()


async def get_airport_ids(client, bounds=KANSAS_BOUNDS):
    response = await client.get("/layers/aviation/airports", params=bounds)
    return [airport["id"] for airport in response.raise_for_status().json()["airports"]]


@parametrize_feed_faults
@pytest.mark.parametrize("source", FEEDS)
async def test_feed_keeps_its_last_good_data(runtime, upstream, clock, source, fault):
    await assert_feed_survives_fault(runtime, upstream, clock, FEEDS[source], BODIES[source], fault)


async def test_advisories_are_requested_as_geojson(ingest_source, upstream):
    await ingest_source("airmets")

    assert upstream.requests[0].url.params["format"] == "geojson"


async def test_advisories_of_all_sources_are_served(client, ingest_source):
    for source in ADVISORY_FEEDS:
        await ingest_source(source)

    body = await get_advisories(client)

    assert [advisory["hazard"] for advisory in body["advisories"]] == ["CONVECTIVE", "TURB", "ICE"]
    assert body["unavailableSources"] == []


async def test_expired_advisory_is_hidden(client, ingest_source, clock):
    await ingest_source("sigmets")
    clock.advance_time(hours=2)

    assert (await get_advisories(client))["advisories"] == []


async def test_source_without_data_is_reported(client, ingest_source):
    await ingest_source("airmets", encode_features())

    assert (await get_advisories(client))["unavailableSources"] == ["sigmets", "international_sigmets"]


async def test_source_that_stopped_updating_is_reported(client, ingest_source, clock):
    await ingest_source("sigmets")
    clock.advance_time(minutes=21)

    assert "sigmets" in (await get_advisories(client))["unavailableSources"]


@pytest.mark.parametrize("path", ["/layers/aviation", "/layers/aviation/airports"])
async def test_layer_without_any_data_is_unavailable(client, path):
    response = await client.get(path, params=KANSAS_BOUNDS)

    assert (response.status_code, response.json()["code"]) == (503, "layer_unavailable")


async def test_airports_are_limited_to_the_bounds(client, ingest_source):
    await ingest_source("metars", compress_metars(build_metar_row(), build_metar_row(station_id="X", longitude="-80")))

    assert await get_airport_ids(client) == ["KTOP"]


async def test_airport_bounds_can_cross_the_antimeridian(client, ingest_source):
    rows = [build_metar_row(station_id=longitude, longitude=longitude) for longitude in ["177", "-176", "0"]]
    await ingest_source("metars", compress_metars(*rows))

    assert await get_airport_ids(client, KANSAS_BOUNDS | {"west": 170, "east": -170}) == ["177", "-176"]


@pytest.mark.parametrize("change", [{"west": -180, "east": 180}, {"south": 50}, {"north": "nan"}])
async def test_invalid_airport_bounds_are_refused(client, change):
    assert (await client.get("/layers/aviation/airports", params=KANSAS_BOUNDS | change)).status_code == 422


async def test_airports_are_not_storable(client, ingest_source):
    await ingest_source("metars")

    response = await client.get("/layers/aviation/airports", params=KANSAS_BOUNDS)

    assert response.headers["Cache-Control"] == "private, no-store"


async def test_old_metar_is_hidden(client, ingest_source, clock):
    await ingest_source("metars")
    clock.advance_time(hours=2)

    assert await get_airport_ids(client) == []


async def test_new_metars_replace_the_cached_ones(client, ingest_source):
    await ingest_source("metars", compress_metars(build_metar_row(longitude="0")))
    assert await get_airport_ids(client) == []

    await ingest_source("metars")

    assert await wait_until(lambda: get_airport_ids(client), timeout_seconds=10) == ["KTOP"]
