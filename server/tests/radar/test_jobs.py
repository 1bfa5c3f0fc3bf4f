import numpy as np
import pytest
from PIL import Image

from rainsweep.radar.images import build_palette_image, encode_png
from rainsweep.radar.palette import NO_ECHO_DBZ
from rainsweep.radar.store import RadarStore
from tests.support.radar import DRY, TOPEKA, build_rain_band, fetch_error, fetch_summary, request_forecast

SIOUX_CITY = (42.5, -96.4)
WIDESPREAD_RAIN = build_rain_band(arrival_minutes=-200, duration_minutes=400)
CORRUPT_TILE = {"content": encode_png(build_palette_image(np.full((512, 512), 54 + 32, np.uint8)))}
UNUSABLE_RESPONSES = {
    "server error": {"status_code": 500},
    "gone": {"status_code": 410},
    "rate limited": {"status_code": 429},
    "empty": {"status_code": 204},
    "html": {"text": "<html>Down for maintenance</html>"},
    "unknown colour": {"content": encode_png(Image.new("RGBA", (512, 512), "#123456ff"))},
}
parametrize_unusable_responses = pytest.mark.parametrize(
    "response", UNUSABLE_RESPONSES.values(), ids=UNUSABLE_RESPONSES
)


@pytest.fixture
async def first_result(add_alert_device, run_ingestion):
    await add_alert_device(*TOPEKA)
    return await run_ingestion()


async def test_no_tile_is_requested_without_users(run_ingestion, upstream):
    await run_ingestion()

    assert upstream.requested_paths == ["/public/weather-maps.json"]


async def test_new_region_costs_four_tiles_of_four_frames_and_their_coverage(first_result, upstream):
    assert (upstream.count_requests("/v2/radar"), upstream.count_requests("/v2/coverage")) == (16, 4)


async def test_each_tile_is_requested_once_per_frame(first_result, run_ingestion, upstream, clock):
    upstream.requested_paths.clear()
    clock.advance_time(minutes=10)

    await run_ingestion()
    await run_ingestion()

    assert upstream.count_requests("/v2/") == 4


async def test_only_a_new_frame_starts_the_rain_job(first_result, run_ingestion, clock):
    clock.advance_time(minutes=5)
    unchanged_result = await run_ingestion()
    clock.advance_time(minutes=5)
    new_frame_result = await run_ingestion()

    assert (unchanged_result.has_new_data, new_frame_result.has_new_data) == (False, True)


@pytest.mark.parametrize("radar_overrides", [{}, {"tile_size": 256, "zoom": 7}, {"zoom": 7}], ids=str)
async def test_ingested_band_is_forecast(add_alert_device, run_ingestion, upstream, client):
    upstream.compute_dbz = build_rain_band(20, 40)
    await add_alert_device(*TOPEKA)

    await run_ingestion()

    assert (await fetch_summary(client))["startsInMin"] == pytest.approx(20, abs=4)


async def test_empty_tiles_inside_coverage_are_dry(first_result, client):
    assert (await fetch_summary(client))["status"] == "dry"


async def test_location_outside_coverage_is_not_dry(add_alert_device, run_ingestion, upstream, client):
    upstream.is_covered = False
    await add_alert_device(*TOPEKA)

    await run_ingestion()

    assert await fetch_error(client) == (404, "no_radar_coverage")


async def test_frames_are_not_requested_outside_coverage(add_alert_device, run_ingestion, upstream):
    upstream.is_covered = False
    await add_alert_device(*TOPEKA)

    await run_ingestion()

    assert upstream.count_requests("/v2/radar") == 0


async def test_coverage_is_renewed_one_tile_a_run_on_the_next_day(
    first_result, add_alert_device, run_ingestion, upstream, clock
):
    clock.advance_time(days=1)
    await add_alert_device(*TOPEKA)
    upstream.requested_paths.clear()

    await run_ingestion()

    assert upstream.count_requests("/v2/coverage") == 1


@parametrize_unusable_responses
@pytest.mark.parametrize("path_fragment", ["weather-maps.json", "/v2/radar"])
async def test_failure_is_logged_and_keeps_the_last_frames(
    first_result, run_ingestion, upstream, clock, client, path_fragment, response
):
    clock.advance_time(minutes=10)
    upstream.response_by_path_fragment[path_fragment] = response

    assert await run_ingestion() is None
    assert (await request_forecast(client)).json()["updatedAt"] == "2026-07-28T11:00:00Z"


async def test_failed_coverage_gives_no_forecast(add_alert_device, run_ingestion, upstream, client):
    upstream.response_by_path_fragment["/v2/coverage"] = {"status_code": 500}
    await add_alert_device(*TOPEKA)

    await run_ingestion()

    assert await fetch_error(client) == (503, "radar_pending")


async def test_failed_tile_is_retried_on_the_next_run(first_result, run_ingestion, upstream, clock):
    clock.advance_time(minutes=10)
    upstream.response_by_path_fragment["/15/24/"] = {"status_code": 500}
    await run_ingestion()
    upstream.response_by_path_fragment.clear()

    assert (await run_ingestion()).counts["stored_count"] == 1


async def test_corrupt_frame_is_rejected_instead_of_forecast(first_result, run_ingestion, upstream, clock, client):
    clock.advance_time(minutes=10)
    upstream.response_by_path_fragment[upstream.get_frame_path(0)] = CORRUPT_TILE

    assert (await run_ingestion()).counts["rejected_count"] == 4
    assert (await fetch_summary(client))["status"] == "dry"


async def test_corrupt_tile_is_not_requested_on_every_run(first_result, run_ingestion, upstream, clock):
    clock.advance_time(minutes=10)
    upstream.response_by_path_fragment[upstream.get_frame_path(0)] = CORRUPT_TILE
    await run_ingestion()

    clock.advance_time(seconds=30)
    await run_ingestion()

    assert upstream.count_requests(upstream.get_frame_path(0)) == 4


@pytest.fixture
async def ingest_dropout(add_alert_device, run_ingestion, upstream, clock):
    upstream.compute_dbz = WIDESPREAD_RAIN
    await add_alert_device(*TOPEKA)
    await run_ingestion()
    upstream.compute_dbz = DRY

    async def ingest_empty_frames(frame_count):
        for _ in range(frame_count):
            clock.advance_time(minutes=10)
            await run_ingestion()

    return ingest_empty_frames


async def test_one_empty_frame_does_not_end_widespread_rain(ingest_dropout, client):
    await ingest_dropout(frame_count=1)

    assert (await fetch_summary(client))["status"] == "raining"


async def test_lasting_dropout_is_unavailable_instead_of_dry(ingest_dropout, client):
    await ingest_dropout(frame_count=3)

    assert await fetch_error(client) == (503, "radar_stale")


async def test_lasting_dropout_keeps_the_forecast_of_the_rest_of_the_region(ingest_dropout, client):
    await ingest_dropout(frame_count=4)

    assert (await fetch_summary(client, *SIOUX_CITY))["status"] == "dry"


async def test_empty_frames_count_as_dry_after_an_hour(ingest_dropout, client):
    await ingest_dropout(frame_count=8)

    assert (await fetch_summary(client))["status"] == "dry"


class TestOneSilentRadar:
    @pytest.fixture(autouse=True)
    async def result(self, add_alert_device, run_ingestion, upstream, clock):
        def compute_dbz(east_km, north_km, minutes):
            is_silent = (np.hypot(east_km, north_km) < 110) & (minutes == 10)
            return np.where(is_silent, NO_ECHO_DBZ, WIDESPREAD_RAIN(east_km, north_km, minutes))

        upstream.compute_dbz = compute_dbz
        await add_alert_device(*TOPEKA)
        clock.advance_time(minutes=10)
        return await run_ingestion()

    async def test_its_area_is_unavailable_instead_of_dry(self, client):
        assert await fetch_error(client) == (503, "radar_stale")

    async def test_its_area_has_no_future_radar(self, client):
        response = await client.get("/radar/future", params={"lat": TOPEKA[0], "lon": TOPEKA[1]})

        assert response.json()["code"] == "radar_stale"

    async def test_neighboring_radar_keeps_its_forecast(self, client):
        assert (await fetch_summary(client, TOPEKA[0], TOPEKA[1] - 1.6))["status"] == "raining"

    async def test_job_log_counts_its_tiles(self, result):
        assert result.counts["dropout_count"] == 2

    async def test_forecast_returns_with_its_next_frame(self, run_ingestion, clock, client):
        clock.advance_time(minutes=10)

        await run_ingestion()

        assert (await fetch_summary(client))["detail"] == "Lasting 60+ min"


async def test_minutes_count_from_now_when_the_provider_is_late(add_alert_device, run_ingestion, upstream, client):
    upstream.compute_dbz = build_rain_band(15, 40)
    upstream.response_by_path_fragment["weather-maps.json"] = {"json": upstream.build_index([-50, -40, -30, -20])}
    await add_alert_device(*TOPEKA)

    await run_ingestion()

    assert (await fetch_summary(client))["startsInMin"] == pytest.approx(15, abs=5)


async def test_index_that_stopped_advancing_fails_the_job(run_ingestion, upstream, client):
    upstream.response_by_path_fragment["weather-maps.json"] = {"json": upstream.build_index([-40, -30])}

    assert await run_ingestion() is None
    assert await fetch_error(client) == (503, "radar_stale")


async def test_frames_older_than_two_hours_are_deleted(first_result, run_ingestion, runtime, clock):
    clock.advance_time(minutes=110)

    await run_ingestion()

    assert runtime.get_component(RadarStore).frames.list_timestamps()[-1] == clock.time.timestamp() - 2 * 3600
