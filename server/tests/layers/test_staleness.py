"""Tests feeds that answer successfully although their publisher has stopped updating them."""

from datetime import timedelta

import pytest

from dev.upstream.storms.cyclones import build_hurricane, build_typhoon
from rainsweep.jobs.runner import run_job
from rainsweep.layers.aviation.feeds import ADVISORY_FEEDS, METAR_FEED
from rainsweep.layers.quakes.feed import QUAKES_FEED
from rainsweep.layers.storms.service import FEED_BY_AGENCY
from rainsweep.layers.warnings.feed import WARNINGS_FEED
from tests.layers.aviation.builders import (
    build_airmet,
    build_international_sigmet,
    build_metar_row,
    build_sigmet,
    compress_metars,
)
from tests.support.alerts import load_events, register_recipient, run_job_chain
from tests.support.feed_faults import load_snapshot
from tests.support.hazards import ISSUE_TIME, build_quake_feature, build_warning_feature, encode_features
from tests.support.storms import STORM_FEED_URLS, build_jtwc_bodies, build_nhc_bodies, encode_nhc_list, serve_bodies

FEEDS = [WARNINGS_FEED, QUAKES_FEED, METAR_FEED, *ADVISORY_FEEDS.values(), *FEED_BY_AGENCY.values()]
JOB_BY_NAME = {feed.name: feed.build_job() for feed in FEEDS}
URL_BY_NAME = {feed.name: f"https://feeds.test/{feed.name}" for feed in FEEDS} | STORM_FEED_URLS
STORM_BODY_BY_URL = build_nhc_bodies(build_hurricane(ISSUE_TIME)) | build_jtwc_bodies(build_typhoon(ISSUE_TIME))


def encode_quakes(generated_at):
    return encode_features(build_quake_feature(), metadata={"generated": generated_at.timestamp() * 1000})


BODY_BY_NAME = {
    "nws_alerts": encode_features(build_warning_feature(), updated=ISSUE_TIME.isoformat()),
    "usgs_quakes": encode_quakes(ISSUE_TIME),
    "awc_metars": compress_metars(build_metar_row()),
    "awc_sigmets": encode_features(build_sigmet()),
    "awc_international_sigmets": encode_features(build_international_sigmet()),
    "awc_airmets": encode_features(build_airmet()),
    "nhc_storms": STORM_BODY_BY_URL[URL_BY_NAME["nhc_storms"]],
    "jtwc_storms": STORM_BODY_BY_URL[URL_BY_NAME["jtwc_storms"]],
}
# From the clock's initial time, 11:00, to the last instant at which each body is current.
LIFETIME_BY_NAME = {
    "nws_alerts": timedelta(hours=2, minutes=55),
    "usgs_quakes": timedelta(minutes=55),
    "awc_metars": timedelta(minutes=53),
    "awc_sigmets": timedelta(hours=2, minutes=25),
    "awc_international_sigmets": timedelta(hours=2, minutes=55),
    "awc_airmets": timedelta(hours=4, minutes=30),
    "nhc_storms": timedelta(hours=16),
    "jtwc_storms": timedelta(hours=16),
}


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"feeds": URL_BY_NAME})


@pytest.fixture
def poll_feed(runtime, upstream):
    serve_bodies(upstream, STORM_BODY_BY_URL)

    async def poll_feed(name, body=None):
        """Return whether the run succeeded."""
        upstream.set_response(URL_BY_NAME[name], content=body or BODY_BY_NAME[name], headers={"ETag": '"1"'})
        return await run_job(runtime, JOB_BY_NAME[name]) is not None

    return poll_feed


@pytest.mark.parametrize("name", BODY_BY_NAME)
@pytest.mark.parametrize(("excess_seconds", "should_succeed"), [(0, True), (1, False)])
async def test_unchanged_feed_fails_after_its_age_limit(poll_feed, clock, name, excess_seconds, should_succeed):
    await poll_feed(name)
    clock.time += LIFETIME_BY_NAME[name] + timedelta(seconds=excess_seconds)

    assert await poll_feed(name) == should_succeed


async def test_stale_feed_that_answers_304_fails(poll_feed, runtime, upstream, clock):
    await poll_feed("usgs_quakes")
    clock.advance_time(hours=2)
    upstream.set_response(URL_BY_NAME["usgs_quakes"], 304)

    assert await run_job(runtime, JOB_BY_NAME["usgs_quakes"]) is None


async def test_feed_that_becomes_stale_has_the_publisher_time(poll_feed, runtime, clock):
    await poll_feed("nws_alerts")
    clock.advance_time(hours=12)
    await poll_feed("nws_alerts")

    assert (await load_snapshot(runtime, WARNINGS_FEED)).updated_at == ISSUE_TIME


async def test_stale_first_download_has_the_publisher_time(poll_feed, runtime, clock):
    clock.advance_time(hours=12)
    await poll_feed("nws_alerts")

    assert (await load_snapshot(runtime, WARNINGS_FEED)).updated_at == ISSUE_TIME


async def test_regenerated_feed_is_current_again_without_a_new_record(poll_feed, runtime, clock):
    clock.advance_time(hours=12)
    await poll_feed("usgs_quakes")
    await poll_feed("usgs_quakes", encode_quakes(clock.get_time() - timedelta(minutes=1)))

    assert (await load_snapshot(runtime, QUAKES_FEED)).updated_at == clock.get_time()


async def test_stale_warnings_turn_the_alert_status_off(poll_feed, client, device, runtime, clock):
    await poll_feed("nws_alerts")
    clock.advance_time(hours=12)
    await run_job_chain(runtime, "match_severe_alerts")
    await run_job_chain(runtime, "send_alerts")
    await poll_feed("nws_alerts")

    assert not (await client.get("/alerts/status", headers=device.headers)).json()["isCheckingWarnings"]


async def test_new_warning_in_a_stale_response_alerts_at_once(poll_feed, client, runtime, upstream):
    await register_recipient(client)
    updated = (ISSUE_TIME - timedelta(days=1)).isoformat()
    await poll_feed("nws_alerts", encode_features(updated=updated))
    upstream.set_response(URL_BY_NAME["nws_alerts"], content=encode_features(build_warning_feature(), updated=updated))

    await run_job_chain(runtime, "ingest_nws_alerts")

    assert [event.title for event in await load_events(runtime)] == ["Tornado Warning"]


async def test_warnings_without_a_new_message_are_stale_although_updated_advances(poll_feed, clock):
    await poll_feed("nws_alerts")
    clock.advance_time(hours=3)
    body = encode_features(build_warning_feature(), updated=clock.get_time().isoformat())

    assert not await poll_feed("nws_alerts", body)


@pytest.mark.parametrize("agency", FEED_BY_AGENCY)
async def test_stale_agency_is_unavailable_before_its_storm_is_hidden(poll_feed, client, clock, agency):
    clock.advance_time(hours=18, minutes=30)
    await poll_feed(FEED_BY_AGENCY[agency].name)

    body = (await client.get("/layers/storms")).json()

    assert agency in body["unavailableAgencies"]
    assert len(body["storms"]) == 1


async def test_misdated_record_does_not_hide_a_stale_feed(poll_feed, clock):
    body = compress_metars(build_metar_row(), build_metar_row(observation_time="2026-08-28T10:53:00Z"))
    await poll_feed("awc_metars", body)
    clock.advance_time(hours=2)

    assert not await poll_feed("awc_metars", body)


@pytest.mark.parametrize(
    ("name", "body"),
    [
        *((feed.name, encode_features()) for feed in ADVISORY_FEEDS.values()),
        ("nhc_storms", encode_nhc_list()),
        ("jtwc_storms", build_jtwc_bodies()[URL_BY_NAME["jtwc_storms"]]),
    ],
)
async def test_empty_list_is_never_stale(poll_feed, clock, name, body):
    await poll_feed(name, body)
    clock.advance_time(days=90)

    assert await poll_feed(name, body)


@pytest.mark.parametrize(
    ("name", "body"),
    [
        ("nws_alerts", encode_features(build_warning_feature(), updated="yesterday")),
        ("usgs_quakes", encode_features(build_quake_feature(), metadata={"generated": "yesterday"})),
        ("usgs_quakes", encode_features(build_quake_feature(), metadata=None)),
    ],
    ids=["updated", "generated", "metadata"],
)
async def test_invalid_publisher_time_does_not_reject_the_records(poll_feed, name, body):
    assert await poll_feed(name, body)
