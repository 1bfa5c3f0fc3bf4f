import pytest

from rainsweep.radar.settings import RadarSettings
from tests.support.alerts import ALERT_FEED_URLS, ingest_quakes, ingest_warnings
from tests.support.model_cycles import store_model_cycle
from tests.support.radar import store_radar_frames

POSITION_QUERY = "lat=39.05&lon=-95.68"
NO_STORE = "private, no-store"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"feeds": ALERT_FEED_URLS, "radar": RadarSettings(wait_timeout_seconds=0)})


def get_cache_control(response):
    return response.raise_for_status().headers.get("Cache-Control")


@pytest.mark.parametrize(
    "path",
    [
        f"/forecast?{POSITION_QUERY}",
        f"/minute-forecast?{POSITION_QUERY}",
        f"/radar/future?{POSITION_QUERY}",
        f"/geocoding/reverse?{POSITION_QUERY}",
        f"/watch/conditions?{POSITION_QUERY}",
        f"/watch/radar.png?{POSITION_QUERY}&width=200&height=200",
    ],
)
async def test_response_for_a_position_is_not_storable(client, runtime, path):
    store_model_cycle(runtime)
    await store_radar_frames(runtime, 39.05, -95.68, wide=True)

    assert get_cache_control(await client.get(path)) == NO_STORE


async def test_future_radar_image_is_not_storable(client, runtime):
    await store_radar_frames(runtime, 39.05, -95.68, wide=True)
    frames = (await client.get(f"/radar/future?{POSITION_QUERY}")).json()["frames"]

    assert get_cache_control(await client.get(frames[0]["path"])) == NO_STORE


async def test_warnings_at_a_position_are_not_storable(client, runtime):
    await ingest_warnings(runtime)

    assert get_cache_control(await client.get(f"/warnings?{POSITION_QUERY}")) == NO_STORE


async def test_search_is_not_storable(client):
    assert get_cache_control(await client.get("/geocoding/search?query=topeka")) == NO_STORE


@pytest.mark.parametrize("path", ["/places", "/alerts"])
async def test_personal_response_is_not_storable(client, device, path):
    assert get_cache_control(await client.get(path, headers=device.headers)) == NO_STORE


async def test_new_device_token_is_not_storable(client):
    assert get_cache_control(await client.post("/devices", json={"platform": "ios"})) == NO_STORE


async def test_shared_layer_is_storable(client, runtime):
    await ingest_quakes(runtime)

    assert get_cache_control(await client.get("/layers/quakes")) == "public, max-age=0"
