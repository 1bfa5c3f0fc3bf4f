import asyncio
import json

import httpx
import pytest

from rainsweep.jobs.job import Job, JobResult
from rainsweep.jobs.runner import run_job, run_job_and_dependents
from rainsweep.layers.warnings import zones
from rainsweep.layers.warnings.feed import INGEST_WARNINGS
from rainsweep.layers.warnings.service import load_active_warnings
from rainsweep.layers.warnings.zones import INGEST_ZONES
from tests.support.feed_faults import FEED_FAULTS, parametrize_feed_faults
from tests.support.hazards import ALERTS_URL, build_square, build_warning_feature, build_zone_url, encode_features

ZONE_URL = build_zone_url("KSC177")
ZONE_BODY = json.dumps({"geometry": build_square()}).encode()
ZONE_WARNING = build_warning_feature("zone-only", vtec="O.NEW.KTOP.BZ.W.0001", has_polygon=False)


@pytest.fixture(autouse=True)
def serve_zone(upstream):
    upstream.set_response(ZONE_URL, content=ZONE_BODY)


async def load_warnings(runtime):
    async with runtime.create_session() as session:
        return await load_active_warnings(session, runtime.get_time())


def list_zone_requests(upstream):
    return [str(request.url) for request in upstream.requests if "/zones/" in request.url.path]


async def test_zone_only_warning_contains_the_points_of_each_zone(runtime, upstream, ingest_features):
    upstream.set_response(build_zone_url("KSC001"), json={"geometry": build_square(lat=37.9)})
    await ingest_features(build_warning_feature(has_polygon=False, zone_ids=["KSC177", "KSC001"]))
    await run_job(runtime, INGEST_ZONES)
    (warning,) = (await load_warnings(runtime)).warnings
    assert warning.contains_points([39.05, 38.5, 37.9], [-95.68] * 3).tolist() == [True, False, True]


async def test_zones_of_a_polygon_warning_are_not_requested(runtime, upstream, ingest_features):
    await ingest_features(build_warning_feature())
    await run_job(runtime, INGEST_ZONES)
    assert list_zone_requests(upstream) == []


@pytest.mark.parametrize(("age_days", "expected_request_count"), [(29, 1), (30, 2)])
async def test_zone_is_cached_for_30_days(runtime, upstream, clock, ingest_features, age_days, expected_request_count):
    await ingest_features(build_warning_feature(has_polygon=False, ends="2027-01-01T00:00:00Z"))
    await run_job(runtime, INGEST_ZONES)
    clock.advance_time(days=age_days)
    await run_job(runtime, INGEST_ZONES)
    assert len(list_zone_requests(upstream)) == expected_request_count


async def test_zone_is_requested_only_from_the_configured_host(runtime, upstream, ingest_features):
    urls = ["http://other.test:8080/zones/county/KSC177?key=1"]
    await ingest_features(build_warning_feature(has_polygon=False, affectedZones=urls))
    await run_job(runtime, INGEST_ZONES)
    assert list_zone_requests(upstream) == [ZONE_URL]


async def test_missing_zone_leaves_the_others_and_is_counted(runtime, ingest_features):
    await ingest_features(build_warning_feature(has_polygon=False, zone_ids=["KSC177", "KSC404"]))
    await run_job(runtime, INGEST_ZONES)
    active = await load_warnings(runtime)
    assert (len(active.warnings), active.incomplete_count) == (1, 1)


async def test_failed_zone_is_retried_by_the_next_run(runtime, upstream, clock, ingest_features):
    upstream.set_response(ZONE_URL, 500)
    await ingest_features(ZONE_WARNING)
    await run_job(runtime, INGEST_ZONES)
    upstream.set_response(ZONE_URL, content=ZONE_BODY)
    clock.advance_time(seconds=30)
    assert (await run_job(runtime, INGEST_ZONES)).has_new_data


@pytest.mark.parametrize("fault_name", ["http_500", "http_429", "timeout"])
async def test_outage_fails_the_run(runtime, upstream, ingest_features, fault_name):
    upstream.set_handler(ZONE_URL, lambda request: FEED_FAULTS[fault_name](ZONE_BODY))
    await ingest_features(ZONE_WARNING)
    assert await run_job(runtime, INGEST_ZONES) is None


async def test_outage_also_fails_a_run_that_follows_at_once(runtime, upstream, ingest_features):
    upstream.set_response(ZONE_URL, 503)
    await ingest_features(ZONE_WARNING)
    await run_job(runtime, INGEST_ZONES)
    assert await run_job(runtime, INGEST_ZONES) is None


@pytest.mark.parametrize("status_code", [404, 200], ids=["unknown", "without_geometry"])
async def test_unusable_zone_does_not_fail_the_run(runtime, upstream, ingest_features, status_code):
    upstream.set_response(ZONE_URL, status_code, json={"geometry": None})
    await ingest_features(ZONE_WARNING)
    assert (await run_job(runtime, INGEST_ZONES)).counts["failed_count"] == 1


async def test_server_error_of_one_zone_does_not_delay_the_downloaded_ones(runtime, upstream, ingest_features):
    upstream.set_response(build_zone_url("KSC001"), 503)
    await ingest_features(build_warning_feature(has_polygon=False, zone_ids=["KSC001", "KSC177"]))
    assert (await run_job(runtime, INGEST_ZONES)).has_new_data


async def test_zone_of_a_failed_run_is_retried_after_the_untried_ones(runtime, upstream, ingest_features, monkeypatch):
    monkeypatch.setattr(zones, "MAX_ZONES_PER_RUN", 1)
    upstream.set_response(build_zone_url("KSC001"), 503)
    await ingest_features(build_warning_feature(has_polygon=False, zone_ids=["KSC001", "KSC177"]))
    await run_job(runtime, INGEST_ZONES)
    await run_job(runtime, INGEST_ZONES)
    assert list_zone_requests(upstream) == [build_zone_url("KSC001"), ZONE_URL]


@parametrize_feed_faults
async def test_failed_refresh_keeps_the_stored_zone(runtime, upstream, clock, ingest_features, fault):
    await ingest_features(build_warning_feature(has_polygon=False, ends="2027-01-01T00:00:00Z"))
    await run_job(runtime, INGEST_ZONES)
    clock.advance_time(days=31)
    upstream.set_handler(ZONE_URL, lambda request: fault(ZONE_BODY))
    result = await run_job(runtime, INGEST_ZONES)
    assert (result.counts["failed_count"], len((await load_warnings(runtime)).warnings)) == (1, 1)


async def test_rate_limit_defers_the_remaining_zones(runtime, upstream, ingest_features):
    zone_ids = [f"KSC{number:03d}" for number in range(40)]
    for zone_id in zone_ids:
        upstream.set_response(build_zone_url(zone_id), 429)
    await ingest_features(build_warning_feature(has_polygon=False, zone_ids=zone_ids))
    await run_job(runtime, INGEST_ZONES)
    assert len(list_zone_requests(upstream)) == zones.CONCURRENT_REQUEST_COUNT


async def test_zones_past_the_limit_of_a_run_are_deferred(runtime, ingest_features):
    zone_ids = [f"KSC{number:03d}" for number in range(zones.MAX_ZONES_PER_RUN + 1)]
    await ingest_features(build_warning_feature(has_polygon=False, zone_ids=zone_ids))
    assert (await run_job(runtime, INGEST_ZONES)).counts["deferred_count"] == 1


async def test_zones_of_warnings_are_requested_before_those_of_advisories(runtime, upstream, ingest_features):
    advisory = build_warning_feature(vtec="O.NEW.KTOP.HT.Y.0001", has_polygon=False, zone_ids=["KSC001"])
    await ingest_features(advisory, ZONE_WARNING)
    await run_job(runtime, INGEST_ZONES)
    assert list_zone_requests(upstream)[0] == ZONE_URL


async def test_hung_zone_does_not_discard_the_finished_ones(runtime, upstream, ingest_features, monkeypatch):
    monkeypatch.setattr(zones, "RUN_TIMEOUT_SECONDS", 1)
    upstream.set_handler(build_zone_url("KSC001"), lambda request: asyncio.Event().wait())
    await ingest_features(build_warning_feature(has_polygon=False, zone_ids=["KSC001", "KSC177"]))
    result = await run_job(runtime, INGEST_ZONES)
    assert result.counts == {"downloaded_count": 1, "failed_count": 0, "deferred_count": 1}


async def test_polygon_warning_is_matched_while_zones_are_downloading(runtime, upstream):
    matched_message_ids = asyncio.Future()

    async def match_warnings(runtime, session):
        active = await load_active_warnings(session, runtime.get_time())
        matched_message_ids.set_result([warning.message.message_id for warning in active.warnings])
        return JobResult()

    async def answer_after_matching(request):
        await matched_message_ids
        return httpx.Response(200, content=ZONE_BODY)

    matcher = Job("match", INGEST_WARNINGS.interval, match_warnings, runs_after=(INGEST_WARNINGS.name,))
    upstream.set_handler(ZONE_URL, answer_after_matching)
    upstream.set_response(ALERTS_URL, content=encode_features(ZONE_WARNING, build_warning_feature("tornado")))
    await run_job_and_dependents(runtime, INGEST_WARNINGS, [INGEST_ZONES, matcher])
    assert matched_message_ids.result() == ["tornado"]
