import pytest

from rainsweep.layers.cache import LayerCache
from tests.support.alerts import ingest_quakes
from tests.support.hazards import QUAKES_URL, build_quake_feature


@pytest.fixture(autouse=True)
async def serve_one_quake(settings, runtime, client):
    settings.feeds = {"usgs_quakes": QUAKES_URL}
    await ingest_quakes(runtime, build_quake_feature())
    await client.get("/layers/quakes")


async def count_quakes(client, query=""):
    return len((await client.get(f"/layers/quakes{query}")).json()["quakes"])


async def test_repeated_request_gets_the_same_records(client):
    assert await count_quakes(client) == 1


async def test_another_query_gets_its_own_records(client):
    assert await count_quakes(client, "?minMag=9") == 0


async def test_changed_layer_is_not_answered_from_a_recent_response(client, runtime):
    await ingest_quakes(runtime)
    runtime.get_component(LayerCache).invalidate_layer("quakes")

    assert await count_quakes(client) == 0


async def test_repeated_request_counts_against_the_rate_limit(client, settings):
    settings.requests_per_minute = 1

    assert (await client.get("/layers/quakes")).status_code == 429
