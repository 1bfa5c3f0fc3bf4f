import pytest

from dev.upstream.storms.jtwc import build_rss
from rainsweep.jobs.runner import run_job
from rainsweep.layers.storms.jtwc.feed import JTWC_STORMS_FEED
from tests.support.feed_faults import assert_feed_survives_fault, parametrize_feed_faults
from tests.support.storms import JTWC_URL, STORM_FEED_URLS, build_jtwc_bodies, ingest_storms, serve_bodies

LIST_URL = STORM_FEED_URLS["jtwc_storms"]
WARNING_URL = f"{JTWC_URL}/wp2126.tcw"


@pytest.fixture(autouse=True)
def body_by_url(upstream, typhoon):
    body_by_url = build_jtwc_bodies(typhoon, typhoon.model_copy(update={"id": "wp222026", "name": "Sora"}))
    serve_bodies(upstream, body_by_url)
    return body_by_url


async def test_storm_has_a_forecast_and_synopsis_but_no_cone(runtime, typhoon):
    storm, _ = await ingest_storms(runtime, JTWC_STORMS_FEED)

    assert (len(storm.forecast_points), storm.synopsis, storm.cone) == (7, typhoon.synopsis, None)


@parametrize_feed_faults
async def test_list_fault_keeps_the_last_good_data(runtime, upstream, clock, body_by_url, fault):
    await assert_feed_survives_fault(runtime, upstream, clock, JTWC_STORMS_FEED, body_by_url[LIST_URL], fault)


@parametrize_feed_faults
async def test_warning_fault_keeps_the_previous_record_of_that_storm(runtime, upstream, body_by_url, fault):
    expected_storms = await ingest_storms(runtime, JTWC_STORMS_FEED)
    upstream.set_handler(WARNING_URL, lambda request: fault(body_by_url[WARNING_URL]))

    assert await ingest_storms(runtime, JTWC_STORMS_FEED) == expected_storms


async def test_failed_reasoning_keeps_the_storm(runtime, upstream):
    upstream.set_response(f"{JTWC_URL}/wp2126prog.txt", 403)

    storm, _ = await ingest_storms(runtime, JTWC_STORMS_FEED)

    assert (storm.name, storm.synopsis) == ("Hayate", None)


async def test_run_fails_when_no_listed_warning_can_be_read(runtime, upstream, typhoon):
    upstream.set_response(LIST_URL, text=build_rss([typhoon], JTWC_URL))
    upstream.set_response(WARNING_URL, 403)

    assert await run_job(runtime, JTWC_STORMS_FEED.build_job()) is None


async def test_link_outside_the_feed_host_is_not_requested(runtime, upstream, typhoon):
    upstream.set_response(LIST_URL, text=build_rss([typhoon], "https://other.test"))

    await run_job(runtime, JTWC_STORMS_FEED.build_job())

    assert [str(request.url) for request in upstream.requests] == [LIST_URL]
