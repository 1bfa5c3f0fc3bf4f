import pytest

from rainsweep.jobs.runner import run_job
from rainsweep.layers.warnings.zones import INGEST_ZONES
from tests.support.hazards import build_square, build_warning_feature, build_zone_url
from tests.support.polling import wait_until

TOPEKA_PATH = "/warnings?lat=39.05&lon=-95.68"
WATCH = build_warning_feature("watch", vtec="O.NEW.KTOP.FA.A.0003", event="Flood Watch", has_polygon=False)


async def list_titles(client, path):
    return [warning["title"] for warning in (await client.get(path)).json()["warnings"]]


@pytest.mark.parametrize("path", ["/layers/warnings", TOPEKA_PATH, "/warnings/message-1"])
async def test_warnings_are_unavailable_before_the_first_ingestion(client, path):
    response = await client.get(path)
    assert (response.status_code, response.json()["code"]) == (503, "layer_unavailable")


async def test_layer_has_outlines_without_text(client, ingest_features):
    await ingest_features(build_warning_feature())
    (warning,) = (await client.get("/layers/warnings")).json()["warnings"]
    assert warning.pop("area")["type"] == "MultiPolygon"
    assert warning == {
        "id": "KTOP.TO.W.0012.2026",
        "messageId": "message-1",
        "event": "Tornado Warning",
        "title": "Tornado Warning",
        "significance": "warning",
        "isEmergency": False,
        "startsAt": "2026-07-28T10:55:00Z",
        "endsAt": "2026-07-28T11:40:00Z",
        "isOpenEnded": False,
    }


async def test_layer_counts_warnings_whose_zones_are_unknown(client, ingest_features):
    await ingest_features(WATCH)
    assert (await client.get("/layers/warnings")).json()["incompleteCount"] == 1


@pytest.mark.parametrize("path", ["/layers/warnings", TOPEKA_PATH])
async def test_cached_response_is_replaced_when_zones_arrive(client, runtime, upstream, ingest_features, path):
    await ingest_features(WATCH)
    assert await list_titles(client, path) == []
    upstream.set_response(build_zone_url("KSC177"), json={"geometry": build_square()})
    await run_job(runtime, INGEST_ZONES)
    assert await wait_until(lambda: list_titles(client, path), timeout_seconds=10) == ["Flood Watch"]


async def test_point_lists_its_warnings_most_urgent_first(client, runtime, upstream, ingest_features):
    upstream.set_response(build_zone_url("KSC177"), json={"geometry": build_square()})
    await ingest_features(WATCH, build_warning_feature())
    await run_job(runtime, INGEST_ZONES)
    assert await list_titles(client, TOPEKA_PATH) == ["Tornado Warning", "Flood Watch"]


async def test_point_outside_the_polygon_but_inside_its_bounds_has_no_warning(client, ingest_features):
    triangle = {"type": "Polygon", "coordinates": [[[-96, 39], [-95, 40], [-96, 40], [-96, 39]]]}
    await ingest_features(build_warning_feature(geometry=triangle))
    assert await list_titles(client, TOPEKA_PATH) == []


async def test_point_omits_a_warning_that_ended_since_it_was_cached(client, clock, ingest_features):
    await ingest_features(build_warning_feature())
    assert await list_titles(client, TOPEKA_PATH) == ["Tornado Warning"]
    clock.advance_time(minutes=40)
    assert await list_titles(client, TOPEKA_PATH) == []


@pytest.mark.parametrize("query", ["lat=91&lon=0", "lat=nan&lon=0", "lat=39"])
async def test_invalid_point_is_rejected(client, query):
    assert (await client.get(f"/warnings?{query}")).status_code == 422


async def test_message_has_the_official_text(client, ingest_features):
    await ingest_features(build_warning_feature("urn:oid:2.49.1"))
    message = (await client.get("/warnings/urn%3Aoid%3A2.49.1")).json()
    assert (message["description"], message["instruction"]) == ("A tornado was located near Dover.", "Take cover now.")


async def test_unknown_message_is_not_found(client, ingest_features):
    await ingest_features(build_warning_feature())
    assert (await client.get("/warnings/other")).json()["code"] == "warning_not_found"
