from datetime import timedelta

from rainsweep.layers.warnings.feed import WARNINGS_FEED
from tests.support.feed_faults import assert_feed_survives_fault, load_snapshot, parametrize_feed_faults
from tests.support.hazards import ISSUE_TIME, build_warning_feature, encode_features


@parametrize_feed_faults
async def test_feed_keeps_last_good_data(runtime, upstream, clock, fault):
    good_body = encode_features(build_warning_feature())
    await assert_feed_survives_fault(runtime, upstream, clock, WARNINGS_FEED, good_body, fault)


async def test_request_has_the_headers_that_nws_requires(upstream, ingest_features):
    await ingest_features()
    headers = upstream.requests[0].headers
    assert (headers["accept"], headers["user-agent"]) == ("application/geo+json", "Rainsweep/1.0")


async def test_empty_feed_clears_the_warnings(runtime, ingest_features):
    await ingest_features(build_warning_feature())
    await ingest_features()
    assert (await load_snapshot(runtime, WARNINGS_FEED)).records == []


async def test_id_is_inherited_from_the_stored_snapshot(runtime, ingest_features):
    later = ISSUE_TIME + timedelta(minutes=1)
    second = build_warning_feature("second", vtec=None, sent=later, references=[build_warning_feature("first")])
    await ingest_features(second)
    await ingest_features(build_warning_feature("third", vtec=None, sent=later, references=[second]))
    assert (await load_snapshot(runtime, WARNINGS_FEED)).records[0].id == "first"
