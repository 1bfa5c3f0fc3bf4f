import httpx
import pytest

from rainsweep.jobs.runner import run_job
from rainsweep.layers.fires.feed import FIRES_FEED
from tests.support.feed_faults import assert_feed_survives_fault, load_snapshot, parametrize_feed_faults
from tests.support.hazards import build_fire_feature, encode_features

FIRES_URL = "https://fires.test/query?where=1%3D1&f=geojson&resultOffset=0"
FIRST_PAGE = encode_features(
    build_fire_feature("A1"),
    build_fire_feature("B2", IncidentTypeCategory="RX"),
    properties={"exceededTransferLimit": True},
)


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"feeds": {"wfigs_fires": FIRES_URL}})


@pytest.fixture
def ingest_pages(runtime, upstream):
    async def ingest_pages(body_by_offset):
        def get_page(request):
            body = body_by_offset.get(int(request.url.params["resultOffset"]))
            return httpx.Response(200, content=body) if body else httpx.Response(500)

        upstream.set_handler(FIRES_URL, get_page)
        return await run_job(runtime, FIRES_FEED.build_job())

    return ingest_pages


async def list_stored_ids(runtime):
    return [fire.id for fire in (await load_snapshot(runtime, FIRES_FEED)).records]


@parametrize_feed_faults
async def test_feed_keeps_last_good_data(runtime, upstream, clock, fault):
    await assert_feed_survives_fault(runtime, upstream, clock, FIRES_FEED, encode_features(build_fire_feature()), fault)


async def test_next_offset_counts_prescribed_burns(runtime, ingest_pages):
    await ingest_pages({0: FIRST_PAGE, 2: encode_features(build_fire_feature("C3"))})
    assert await list_stored_ids(runtime) == ["a1", "c3"]


async def test_fire_on_two_pages_is_stored_once(runtime, ingest_pages):
    await ingest_pages({0: FIRST_PAGE, 2: encode_features(build_fire_feature("A1"))})
    assert await list_stored_ids(runtime) == ["a1"]


async def test_paging_keeps_the_configured_query(upstream, ingest_pages):
    await ingest_pages({0: FIRST_PAGE, 2: encode_features()})
    assert dict(upstream.requests[-1].url.params) == {"where": "1=1", "f": "geojson", "resultOffset": "2"}


async def test_failed_second_page_keeps_the_previous_list(runtime, ingest_pages):
    await ingest_pages({0: encode_features(build_fire_feature("C3"))})
    await ingest_pages({0: FIRST_PAGE})
    assert await list_stored_ids(runtime) == ["c3"]


async def test_endless_paging_fails_the_run(runtime, upstream):
    upstream.set_response(FIRES_URL, content=FIRST_PAGE)
    assert await run_job(runtime, FIRES_FEED.build_job()) is None


async def test_response_has_the_normalized_fields(client, ingest_pages):
    await ingest_pages({0: encode_features(build_fire_feature())})
    assert (await client.get("/layers/fires")).json()["fires"] == [
        {
            "id": "a1",
            "name": "Granite Ridge",
            "acres": 1200.5,
            "containedPct": 35,
            "lat": 39.92,
            "lon": -121.18,
            "updatedAt": "2026-07-28T10:55:00Z",
            "discoveredAt": None,
            "county": "Plumas",
            "state": "CA",
            "cause": None,
            "personnelCount": None,
        }
    ]
