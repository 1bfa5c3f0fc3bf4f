from datetime import timedelta

import pytest

from rainsweep.jobs.runner import run_job
from rainsweep.layers.quakes.feed import QUAKES_FEED
from tests.support.feed_faults import assert_feed_survives_fault, parametrize_feed_faults
from tests.support.hazards import QUAKES_URL, build_quake_feature, encode_features


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"feeds": {"usgs_quakes": QUAKES_URL}})


@pytest.fixture
def ingest_features(runtime, upstream):
    async def ingest_features(*features):
        upstream.set_response(QUAKES_URL, content=encode_features(*features))
        assert await run_job(runtime, QUAKES_FEED.build_job())

    return ingest_features


@parametrize_feed_faults
async def test_feed_keeps_last_good_data(runtime, upstream, clock, fault):
    good_body = encode_features(build_quake_feature())
    await assert_feed_survives_fault(runtime, upstream, clock, QUAKES_FEED, good_body, fault)


async def test_response_has_the_normalized_fields(client, ingest_features):
    await ingest_features(build_quake_feature())
    assert (await client.get("/layers/quakes")).json() == {
        "updatedAt": "2026-07-28T11:00:00Z",
        "quakes": [
            {
                "id": "us1",
                "mag": 5.2,
                "depthKm": 10,
                "lat": 39.05,
                "lon": -95.68,
                "time": "2026-07-28T10:55:00Z",
                "place": "3 km W of Topeka, Kansas",
                "type": "earthquake",
            }
        ],
    }


async def test_filters_include_their_limits(client, clock, ingest_features):
    day_start = clock.get_time() - timedelta(hours=24)
    await ingest_features(
        build_quake_feature("at-limits", mag=5, time=day_start),
        build_quake_feature("too-weak", mag=4.99),
        build_quake_feature("too-old", mag=7, time=day_start - timedelta(seconds=1)),
    )
    quakes = (await client.get("/layers/quakes?minMag=5&ageHours=24")).json()["quakes"]
    assert [quake["id"] for quake in quakes] == ["at-limits"]


async def test_revised_and_deleted_events_follow_the_feed(client, ingest_features):
    await ingest_features(build_quake_feature("revised", mag=5), build_quake_feature("deleted"))
    await ingest_features(build_quake_feature("revised", mag=5.4))
    quakes = (await client.get("/layers/quakes")).json()["quakes"]
    assert [(quake["id"], quake["mag"]) for quake in quakes] == [("revised", 5.4)]


@pytest.mark.parametrize("query", ["minMag=-0.5", "minMag=9.5", "minMag=4.2", "minMag=nan", "ageHours=48"])
async def test_unsupported_filter_is_rejected(client, query):
    assert (await client.get(f"/layers/quakes?{query}")).status_code == 422
