import asyncio

import pytest

from dev.upstream.storms.cyclones import build_hurricane
from dev.upstream.storms.nhc import build_list_entry
from rainsweep.layers.storms import products
from rainsweep.layers.storms.nhc.feed import NHC_STORMS_FEED
from tests.support.feed_faults import assert_feed_survives_fault, parametrize_feed_faults
from tests.support.storms import (
    CONE_URL,
    FORECAST_URL,
    NHC_URL,
    STORM_FEED_URLS,
    SYNOPSIS_URL,
    TRACK_URL,
    build_nhc_bodies,
    encode_nhc_list,
    ingest_storms,
    serve_bodies,
)

LIST_URL = STORM_FEED_URLS["nhc_storms"]
PRODUCT_URLS = [CONE_URL, FORECAST_URL, TRACK_URL, SYNOPSIS_URL]


@pytest.fixture(autouse=True)
def body_by_url(upstream, hurricane):
    body_by_url = build_nhc_bodies(hurricane)
    serve_bodies(upstream, body_by_url)
    return body_by_url


async def test_storm_has_its_premium_products(runtime, hurricane):
    [storm] = await ingest_storms(runtime, NHC_STORMS_FEED)

    assert storm.cone.to_shapely().area > 0
    assert storm.synopsis == hurricane.synopsis
    assert [point.time for point in storm.forecast_points] == [point.time for point in hurricane.forecast_points]


async def test_track_continues_from_the_best_track_to_the_advisory_position(runtime, hurricane):
    [storm] = await ingest_storms(runtime, NHC_STORMS_FEED)

    assert storm.track[:-1] == hurricane.track
    assert (storm.track[-1].time, storm.track[-1].lat) == (hurricane.updated_at, hurricane.lat)


@parametrize_feed_faults
async def test_list_fault_keeps_the_last_good_data(runtime, upstream, clock, body_by_url, fault):
    await assert_feed_survives_fault(runtime, upstream, clock, NHC_STORMS_FEED, body_by_url[LIST_URL], fault)


@parametrize_feed_faults
async def test_product_fault_keeps_the_last_good_products(runtime, upstream, body_by_url, fault):
    expected_storms = await ingest_storms(runtime, NHC_STORMS_FEED)
    for url in PRODUCT_URLS:
        upstream.set_handler(url, lambda request: fault(body_by_url[str(request.url)]))

    assert await ingest_storms(runtime, NHC_STORMS_FEED) == expected_storms


async def test_new_storm_is_stored_although_every_product_fails(runtime, upstream):
    for url in PRODUCT_URLS:
        upstream.set_response(url, 500)

    [storm] = await ingest_storms(runtime, NHC_STORMS_FEED)

    assert (storm.name, len(storm.track), storm.cone, storm.synopsis) == ("Marlow", 1, None, None)


async def test_product_that_hangs_does_not_fail_the_run(runtime, upstream, monkeypatch):
    monkeypatch.setattr(products, "PRODUCT_TIMEOUT_SECONDS", 0.01)
    upstream.set_handler(CONE_URL, lambda request: asyncio.Event().wait())

    [storm] = await ingest_storms(runtime, NHC_STORMS_FEED)

    assert storm.cone is None


async def test_new_advisory_has_the_previous_cone_until_its_own_is_published(runtime, upstream, clock):
    [previous] = await ingest_storms(runtime, NHC_STORMS_FEED)
    clock.advance_time(hours=6)
    serve_bodies(upstream, build_nhc_bodies(build_hurricane(clock.get_time())))
    upstream.set_response(CONE_URL, 404)

    [storm] = await ingest_storms(runtime, NHC_STORMS_FEED)

    assert storm.cone == previous.cone
    assert storm.cone_issued_at == previous.updated_at < storm.updated_at


@pytest.mark.parametrize("link", ["https://other.test/CONE.kmz", "https://nhc.test:8443/CONE.kmz", "https://[bad"])
async def test_link_outside_the_feed_host_is_not_requested(runtime, upstream, hurricane, link):
    cone_link = {"issuance": hurricane.updated_at.isoformat(), "kmzFile": link}
    serve_bodies(upstream, build_nhc_bodies(hurricane, trackCone=cone_link))

    await ingest_storms(runtime, NHC_STORMS_FEED)

    assert {str(request.url) for request in upstream.requests} == {LIST_URL, FORECAST_URL, TRACK_URL, SYNOPSIS_URL}


async def test_track_and_synopsis_templates_are_optional(runtime):
    del runtime.settings.feeds["nhc_track"], runtime.settings.feeds["nhc_synopsis"]

    [storm] = await ingest_storms(runtime, NHC_STORMS_FEED)

    assert (len(storm.track), storm.synopsis) == (1, None)


async def test_storm_that_leaves_the_list_is_removed(runtime, upstream):
    await ingest_storms(runtime, NHC_STORMS_FEED)
    upstream.set_response(LIST_URL, content=encode_nhc_list())

    assert await ingest_storms(runtime, NHC_STORMS_FEED) == []


@pytest.mark.parametrize("invalid_fields", [{"intensity": ""}, {"id": None}])
async def test_invalid_entry_keeps_the_previous_record_of_that_storm(runtime, upstream, hurricane, invalid_fields):
    entry = build_list_entry(hurricane, NHC_URL)
    other_entry = entry | {"id": "al142026", "name": "Nadine"}
    upstream.set_response(LIST_URL, content=encode_nhc_list(other_entry, entry))
    expected_storms = await ingest_storms(runtime, NHC_STORMS_FEED)
    upstream.set_response(LIST_URL, content=encode_nhc_list(other_entry, entry | invalid_fields))

    assert await ingest_storms(runtime, NHC_STORMS_FEED) == expected_storms
