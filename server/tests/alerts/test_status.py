import pytest

from rainsweep.jobs.runner import run_job
from rainsweep.layers.warnings.feed import INGEST_WARNINGS
from rainsweep.layers.warnings.zones import INGEST_ZONES
from tests.support.alerts import ingest_warnings, run_job_chain
from tests.support.devices import register_device
from tests.support.hazards import ALERTS_URL, build_warning_feature, build_zone_url, encode_features
from tests.support.radar import DRY, NO_COVERAGE, store_radar_frames


async def get_status(client, device):
    return (await client.get("/alerts/status", headers=device.headers)).raise_for_status().json()


async def run_alert_jobs(runtime):
    for job_name in ("match_severe_alerts", "match_rain_alerts", "send_alerts"):
        await run_job_chain(runtime, job_name)


async def test_device_without_a_fix_has_no_location(client):
    assert (await get_status(client, await register_device(client)))["location"] is None


@pytest.mark.parametrize(("age_minutes", "expected"), [(180, False), (181, True)])
async def test_fix_is_outdated_after_3_h(client, clock, device, age_minutes, expected):
    clock.advance_time(minutes=age_minutes)

    assert (await get_status(client, device))["location"]["isOutdated"] is expected


async def test_chosen_place_is_the_location(client, device, choose_place):
    await choose_place("Cabin", 44, -110)

    expected = {"lat": 44, "lon": -110, "placeName": "Cabin", "isOutdated": False}
    assert (await get_status(client, device))["location"] == expected


@pytest.mark.parametrize(("weather", "expected"), [(DRY, True), (NO_COVERAGE, False)])
async def test_status_reports_radar_coverage(client, runtime, device, weather, expected):
    await store_radar_frames(runtime, 39.05, -95.68, weather)

    assert (await get_status(client, device))["hasRadar"] is expected


@pytest.mark.parametrize(("idle_minutes", "expected"), [(5, True), (11, False)])
async def test_status_reports_a_stopped_worker(client, runtime, clock, device, idle_minutes, expected):
    await ingest_warnings(runtime)
    await run_alert_jobs(runtime)
    clock.advance_time(minutes=idle_minutes)

    status = await get_status(client, device)

    assert (status["isCheckingRain"], status["isCheckingWarnings"]) == (expected, expected)


async def test_status_reports_a_warning_feed_that_is_down(client, runtime, clock, device):
    await ingest_warnings(runtime)
    clock.advance_time(minutes=6)
    await run_alert_jobs(runtime)

    assert not (await get_status(client, device))["isCheckingWarnings"]


@pytest.mark.parametrize(("status_code", "expected"), [(404, True), (503, False)])
async def test_status_reports_a_zone_endpoint_that_is_down(client, runtime, upstream, device, status_code, expected):
    upstream.set_response(ALERTS_URL, content=encode_features(build_warning_feature(has_polygon=False)))
    upstream.set_response(build_zone_url("KSC177"), status_code)
    await run_job(runtime, INGEST_WARNINGS)
    await run_alert_jobs(runtime)

    await run_job(runtime, INGEST_ZONES)

    assert (await get_status(client, device))["isCheckingWarnings"] is expected
