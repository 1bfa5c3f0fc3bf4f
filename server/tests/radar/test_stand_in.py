from datetime import timedelta

import httpx
import numpy as np
import pytest
from fastapi import FastAPI

from dev.scenario import SQUALL_ARRIVAL_DELAY, SQUALL_PERIOD, Scenario
from dev.upstream.radar import create_router
from rainsweep.radar.images import decode_radar_tile
from rainsweep.radar.window import read_radar_window
from tests.support.radar import TOPEKA, fetch_error, fetch_summary

INDEX_URL = "http://stand-in.test:8000/upstream/radar/public/weather-maps.json"
MONTANA = (46.3, -110.5)


@pytest.fixture
def frame_age_minutes():
    return 0


@pytest.fixture
def scenario(clock, frame_age_minutes):
    clock.advance_time(minutes=frame_age_minutes)
    return Scenario(clock.time, clock.get_time)


@pytest.fixture
def upstream(scenario):
    app = FastAPI()
    app.include_router(create_router(scenario), prefix="/upstream")
    return httpx.ASGITransport(app)


@pytest.fixture
def radar_overrides():
    return {"index_url": INDEX_URL}


@pytest.fixture
async def provider(upstream):
    async with httpx.AsyncClient(transport=upstream) as provider:
        yield provider


@pytest.fixture
def ingest_location(add_alert_device, run_ingestion):
    async def add_device_and_ingest(lat, lon):
        await add_alert_device(lat, lon)
        await run_ingestion()

    return add_device_and_ingest


async def request_newest_tile(provider, tile_path):
    index = (await provider.get(INDEX_URL)).json()
    return await provider.get(index["host"] + index["radar"]["past"][-1]["path"] + tile_path)


async def test_index_has_13_frames_10_minutes_apart(provider):
    frames = (await provider.get(INDEX_URL)).json()["radar"]["past"]

    assert np.diff([frame["time"] for frame in frames]).tolist() == [600] * 12


async def test_host_is_the_address_that_the_client_used(provider):
    assert (await provider.get(INDEX_URL)).json()["host"] == "http://stand-in.test:8000/upstream/radar"


@pytest.mark.parametrize("size", [256, 512])
async def test_smoothed_tile_has_echoes_in_the_providers_colors(provider, size):
    response = await request_newest_tile(provider, f"/{size}/7/29/48/2/1_1.png")

    assert decode_radar_tile(response.content, size).any()


async def test_zoom_8_gives_an_image_that_is_not_radar(provider):
    response = (await request_newest_tile(provider, "/256/8/59/97/2/1_1.png")).raise_for_status()

    with pytest.raises(ValueError, match="outside the colour table"):
        decode_radar_tile(response.content, 256)


async def test_path_built_from_a_timestamp_is_gone(provider, clock):
    host = (await provider.get(INDEX_URL)).json()["host"]

    assert (
        await provider.get(f"{host}/v2/radar/{clock.time.timestamp():.0f}/256/7/29/48/2/1_1.png")
    ).status_code == 410


class TestRequestLimit:
    @pytest.fixture(autouse=True)
    async def exhaust_limit(self, provider):
        for _ in range(100):
            (await provider.get(INDEX_URL)).raise_for_status()

    async def test_request_101_is_refused(self, provider):
        assert (await provider.get(INDEX_URL)).status_code == 429

    async def test_limit_resets_after_a_minute(self, provider, clock):
        clock.advance_time(seconds=61)

        assert (await provider.get(INDEX_URL)).status_code == 200

    async def test_each_user_agent_has_its_own_limit(self, provider):
        assert (await provider.get(INDEX_URL, headers={"User-Agent": "other"})).status_code == 200


class TestGeneratedWeather:
    @pytest.mark.parametrize("frame_age_minutes", [0, 5, 9.9])
    async def test_rain_reaches_topeka_25_minutes_after_the_start(self, ingest_location, client):
        await ingest_location(*TOPEKA)

        assert (await fetch_summary(client))["startsInMin"] == pytest.approx(25, abs=3)

    async def test_change_to_the_next_squall_line_is_not_a_dropout(self, add_alert_device, run_ingestion, clock):
        clock.time += SQUALL_ARRIVAL_DELAY + SQUALL_PERIOD / 2 + timedelta(minutes=15)
        await add_alert_device(*TOPEKA)

        counts = (await run_ingestion()).counts

        assert (counts["rejected_count"], counts["dropout_count"]) == (0, 0)

    async def test_montana_has_snow(self, ingest_location, client):
        await ingest_location(*MONTANA)

        assert (await fetch_summary(client, *MONTANA))["headline"].endswith("snow now")

    @pytest.mark.parametrize("location", [(25, 10), (30, -40)], ids=["Sahara", "Atlantic"])
    async def test_remote_areas_have_no_coverage(self, ingest_location, client, location):
        await ingest_location(*location)

        assert await fetch_error(client, *location) == (404, "no_radar_coverage")


@pytest.mark.recorded
class TestRecordedWeather:
    @pytest.fixture
    def scenario(self, clock, samples_directory):
        return Scenario(clock.time, clock.get_time, samples_directory)

    async def test_us_mosaic_gives_rain_arriving_in_topeka(self, ingest_location, client):
        await ingest_location(*TOPEKA)

        assert (await fetch_summary(client))["startsInMin"] == pytest.approx(30, abs=8)

    async def test_melbourne_is_replayed_in_its_position(self, ingest_location, runtime):
        await ingest_location(-38.48, 145.24)

        assert (await read_radar_window(runtime, -38.48, 145.24, width=1, height=1)).dbz.item() == 36
