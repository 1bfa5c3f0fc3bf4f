"""Warnings that are in effect until further notice."""

import pytest

from rainsweep.jobs.runner import run_job
from rainsweep.layers.warnings.feed import WARNINGS_FEED
from rainsweep.layers.warnings.parser import parse_alert_feed
from rainsweep.layers.warnings.zones import INGEST_ZONES
from tests.support.hazards import build_square, build_warning_feature, build_zone_url, encode_features

OPEN_ENDED_WARNING = build_warning_feature(ends=None, expires="2026-07-28T11:40Z")


async def list_end_times(client):
    response = await client.get("/warnings?lat=39.05&lon=-95.68")
    return [warning["endsAt"] for warning in response.json()["warnings"]]


async def test_warning_may_be_shown_until_its_message_expires(client, ingest_features):
    await ingest_features(build_warning_feature(ends=None, expires="2026-07-28T23:15Z"))
    assert await list_end_times(client) == ["2026-07-28T23:15:00Z"]


@pytest.mark.parametrize("minute", [0, 59])
async def test_listed_warning_outlasts_its_expiry_in_steps_of_an_hour(client, clock, ingest_features, minute):
    clock.time = clock.time.replace(hour=15, minute=minute)
    await ingest_features(OPEN_ENDED_WARNING)
    assert await list_end_times(client) == ["2026-07-29T03:00:00Z"]


async def test_old_snapshot_does_not_keep_the_warning_in_effect(client, clock, ingest_features):
    await ingest_features(OPEN_ENDED_WARNING)
    clock.advance_time(hours=12)
    assert await list_end_times(client) == []


async def test_zones_are_downloaded_after_the_message_expires(client, runtime, upstream, clock, ingest_features):
    upstream.set_response(build_zone_url("KSC177"), json={"geometry": build_square()})
    clock.advance_time(hours=4)
    await ingest_features(build_warning_feature(ends=None, has_polygon=False))
    await run_job(runtime, INGEST_ZONES)
    assert len(await list_end_times(client)) == 1


def test_record_stored_without_is_open_ended_is_read_whole():
    records = parse_alert_feed(encode_features(build_warning_feature())).records
    stored_json = WARNINGS_FEED.records_adapter.dump_json(records, exclude={0: {"is_open_ended"}})
    assert WARNINGS_FEED.records_adapter.validate_json(stored_json) == records
