import asyncio
import json

import httpx
import pytest

from rainsweep.api.errors import NotFoundError, RateLimitError
from rainsweep.layers.flights.service import CLIENT_LOOKUP_LIMIT, TOTAL_LOOKUP_LIMIT, FlightFinder
from tests.layers.flights.builders import build_report, build_trace_row, encode_reports, encode_trace
from tests.support.feed_faults import parametrize_feed_faults

AIRCRAFT_URL = "http://adsb.test/aircraft?callsign={ident}"
ROUTE_URL = "http://routes.test/UAL90"
FULL_TRACE_URL = "http://adsb.test/c3/trace_full_a1b2c3.json"
RECENT_TRACE_URL = "http://adsb.test/c3/trace_recent_a1b2c3.json"
ROUTE_LINE = {"type": "LineString", "coordinates": [[-104, 40], [-77, 39]]}


@pytest.fixture
def settings(settings):
    feeds = {
        "readsb_aircraft": AIRCRAFT_URL,
        "readsb_trace": "http://adsb.test/{hex_suffix}/trace_{kind}_{hex}.json",
        "filed_route": "http://routes.test/{ident}",
    }
    return settings.model_copy(update={"feeds": feeds})


@pytest.fixture(autouse=True)
def serve_aircraft(upstream):
    upstream.set_response(AIRCRAFT_URL, content=encode_reports(build_report()))


async def request_flight(client, ident="UA90"):
    return await client.get("/flights", params={"ident": ident})


async def get_flight(client, ident="UA90"):
    return (await request_flight(client, ident)).raise_for_status().json()


def list_requested_callsigns(upstream):
    return [request.url.params["callsign"] for request in upstream.requests if request.url.path == "/aircraft"]


async def test_flight_has_position_altitude_and_speed(client):
    expected = {"ident": "UAL90", "lat": 39, "lon": -95, "altFt": 37000, "speedKt": 480, "trackDeg": 85}

    assert (await get_flight(client)).items() >= expected.items()


async def test_flight_is_not_storable(client):
    assert (await request_flight(client)).headers["Cache-Control"] == "private, no-store"


async def test_later_candidate_is_found(client, upstream):
    upstream.set_response(AIRCRAFT_URL, content=encode_reports(build_report(flight="GEC8160")))

    assert (await get_flight(client, "LH8160"))["ident"] == "GEC8160"


async def test_airborne_aircraft_is_preferred_for_a_shared_callsign(client, upstream):
    reports = [build_report(alt_baro="ground"), build_report(seen_pos=20)]
    upstream.set_response(AIRCRAFT_URL, content=encode_reports(*reports))

    assert (await get_flight(client))["isOnGround"] is False


@pytest.mark.parametrize("reports", [[], [build_report(dbFlags=8)]], ids=["absent", "private"])
async def test_flight_is_not_found(client, upstream, reports):
    upstream.set_response(AIRCRAFT_URL, content=encode_reports(*reports))

    response = await request_flight(client)

    assert (response.status_code, response.json()["code"]) == (404, "flight_not_found")


async def test_invalid_ident_is_refused_without_a_lookup(client, upstream):
    response = await request_flight(client, "90")

    assert (response.status_code, response.json()["code"], upstream.requests) == (422, "invalid_ident", [])


async def test_path_joins_the_full_and_the_recent_trace(client, upstream):
    upstream.set_response(FULL_TRACE_URL, content=encode_trace(build_trace_row(300, -97)))
    upstream.set_response(RECENT_TRACE_URL, content=encode_trace(build_trace_row(60, -96)))

    assert (await get_flight(client))["path"]["coordinates"] == [[[-97, 39], [-96, 39], [-95, 39]]]


async def test_filed_route_is_served(client, upstream):
    upstream.set_response(ROUTE_URL, json=ROUTE_LINE)

    flight = await get_flight(client)

    assert (flight["routeStatus"], flight["route"]["coordinates"]) == ("filed", [ROUTE_LINE["coordinates"]])


async def test_route_feature_supplies_airports_and_text(client, upstream):
    properties = {"origin": "KDEN", "destination": "KIAD", "route": "GLD SLN"}
    upstream.set_response(ROUTE_URL, json={"type": "Feature", "geometry": ROUTE_LINE, "properties": properties})

    flight = await get_flight(client)

    assert (flight["origin"], flight["destination"], flight["routeText"]) == ("KDEN", "KIAD", "GLD SLN")


async def test_route_is_cut_at_the_antimeridian(client, upstream):
    upstream.set_response(ROUTE_URL, json={"type": "LineString", "coordinates": [[-170, 50], [170, 50]]})

    assert (await get_flight(client))["route"]["coordinates"] == [[[-170, 50], [-180, 50]], [[180, 50], [170, 50]]]


async def test_flight_without_filed_route_gets_no_line(client):
    flight = await get_flight(client)

    assert (flight["routeStatus"], flight["route"]) == ("not_filed", None)


async def test_unconfigured_route_feed_does_not_claim_that_nothing_was_filed(client, settings):
    del settings.feeds["filed_route"]

    assert (await get_flight(client))["routeStatus"] == "unavailable"


async def test_unconfigured_aircraft_feed_is_unavailable(client, settings):
    del settings.feeds["readsb_aircraft"]

    assert (await request_flight(client)).status_code == 503


@parametrize_feed_faults
async def test_aircraft_fault_is_not_reported_as_not_found(client, upstream, fault):
    upstream.set_handler(AIRCRAFT_URL, lambda request: fault(encode_reports(build_report())))

    response = await request_flight(client)

    assert (response.status_code, response.json()["code"]) == (503, "flights_unavailable")


@parametrize_feed_faults
async def test_route_fault_keeps_the_flight(client, upstream, fault):
    upstream.set_handler(ROUTE_URL, lambda request: fault(json.dumps(ROUTE_LINE).encode()))

    assert (await get_flight(client))["routeStatus"] == "unavailable"


@parametrize_feed_faults
async def test_trace_fault_keeps_the_flight(client, upstream, fault):
    upstream.set_handler(FULL_TRACE_URL, lambda request: fault(encode_trace(build_trace_row(60, -96))))

    assert (await get_flight(client))["path"] is None


async def test_concurrent_requests_share_one_lookup(client, upstream):
    await asyncio.gather(*(get_flight(client, ident) for ident in ["UA90", "ual 90", "UAL0090"]))

    assert list_requested_callsigns(upstream) == ["UAL90"]


async def test_cached_flight_expires(client, upstream, clock):
    await get_flight(client)
    upstream.set_response(AIRCRAFT_URL, content=encode_reports(build_report(lon=-94)))
    clock.advance_time(seconds=30)

    assert (await get_flight(client))["lon"] == -94


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(119, 503), (120, 200)])
async def test_retry_after_is_honoured(client, upstream, clock, elapsed_seconds, expected_status):
    upstream.set_handler(AIRCRAFT_URL, lambda request: httpx.Response(429, headers={"Retry-After": "120"}))
    await request_flight(client)
    upstream.set_response(AIRCRAFT_URL, content=encode_reports(build_report()))
    clock.advance_time(seconds=elapsed_seconds)

    assert (await request_flight(client)).status_code == expected_status


async def test_client_past_its_limit_gets_only_cached_flights(client):
    await get_flight(client)
    for index in range(CLIENT_LOOKUP_LIMIT.amount - 1):
        await request_flight(client, f"DAL{100 + index}")

    assert [(await request_flight(client, ident)).status_code for ident in ["AAL100", "UA90"]] == [429, 200]


async def test_lookups_of_all_clients_are_capped(runtime):
    finder = runtime.get_component(FlightFinder)
    for index in range(TOTAL_LOOKUP_LIMIT.amount):
        with pytest.raises(NotFoundError):
            await finder.find_flight([f"DAL{index}"], f"client-{index}")

    with pytest.raises(RateLimitError):
        await finder.find_flight(["AAL100"], "another-client")
