from datetime import timedelta

import httpx
import pytest

from rainsweep.layers.warnings.feed import WARNINGS_FEED
from tests.support.feed_faults import assert_feed_survives_fault, load_snapshot, parametrize_feed_faults
from tests.support.hazards import ISSUE_TIME, build_warning_feature, encode_features

MANY_WARNINGS = [build_warning_feature(f"message-{number}", vtec=None) for number in range(10)]


@parametrize_feed_faults
async def test_feed_keeps_last_good_data(runtime, upstream, clock, fault):
    good_body = encode_features(build_warning_feature())
    await assert_feed_survives_fault(runtime, upstream, clock, WARNINGS_FEED, good_body, fault)


async def test_request_has_the_headers_that_nws_requires(upstream, ingest_features):
    await ingest_features()
    headers = upstream.requests[0].headers
    assert (headers["accept"], headers["user-agent"]) == ("application/geo+json", "Rainsweep/1.0")


@pytest.mark.parametrize("features", [[], [build_warning_feature(status="Test")]], ids=["empty", "only_a_test"])
async def test_response_without_messages_fails_while_many_are_in_effect(runtime, upstream, clock, features):
    def build_response(good_body):
        return httpx.Response(200, content=encode_features(*features))

    good_body = encode_features(*MANY_WARNINGS)
    await assert_feed_survives_fault(runtime, upstream, clock, WARNINGS_FEED, good_body, build_response)


async def test_empty_feed_clears_many_warnings_that_have_ended(runtime, clock, ingest_features):
    await ingest_features(*MANY_WARNINGS)
    clock.advance_time(hours=1)
    await ingest_features()
    assert (await load_snapshot(runtime, WARNINGS_FEED)).records == []


async def test_empty_feed_clears_a_few_warnings(runtime, ingest_features):
    await ingest_features(*MANY_WARNINGS[:-1])
    await ingest_features()
    assert (await load_snapshot(runtime, WARNINGS_FEED)).records == []


async def test_id_is_inherited_from_the_stored_snapshot(runtime, ingest_features):
    later = ISSUE_TIME + timedelta(minutes=1)
    second = build_warning_feature("second", vtec=None, sent=later, references=[build_warning_feature("first")])
    await ingest_features(second)
    await ingest_features(build_warning_feature("third", vtec=None, sent=later, references=[second]))
    assert (await load_snapshot(runtime, WARNINGS_FEED)).records[0].id == "first"
