"""Tests the shared feed and response code through the earthquake layer."""

import pytest

from rainsweep.jobs.runner import run_job
from rainsweep.layers.layer import LAYER_CHANGED_TOPIC
from rainsweep.layers.quakes.feed import QUAKES_FEED
from tests.support.feed_faults import load_snapshot
from tests.support.hazards import QUAKES_URL, build_quake_feature, encode_features
from tests.support.polling import wait_until

JOB = QUAKES_FEED.build_job()


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"feeds": {QUAKES_FEED.name: QUAKES_URL}})


@pytest.fixture(autouse=True)
def serve_one_valid_and_one_invalid_record(upstream):
    upstream.set_response(QUAKES_URL, content=encode_features(build_quake_feature(), {}))


def test_job_is_disabled_without_a_url(settings):
    assert not JOB.is_enabled(settings.model_copy(update={"feeds": {}}))


async def test_run_reports_its_record_counts(runtime):
    assert (await run_job(runtime, JOB)).counts == {"record_count": 1, "skipped_count": 1}


async def test_only_changed_records_are_new_data(runtime):
    assert [(await run_job(runtime, JOB)).has_new_data for _ in range(2)] == [True, False]


async def test_unchanged_download_advances_the_update_time(runtime, clock):
    await run_job(runtime, JOB)
    clock.advance_time(minutes=1)
    await run_job(runtime, JOB)
    assert (await load_snapshot(runtime, QUAKES_FEED)).updated_at == clock.get_time()


async def test_change_is_published_with_the_layer_id(runtime):
    layer_ids = []
    runtime.notifications.subscribe_to_topic(LAYER_CHANGED_TOPIC, layer_ids.append)
    await run_job(runtime, JOB)
    assert await wait_until(lambda: layer_ids) == ["quakes"]


async def test_layer_is_unavailable_before_the_first_ingestion(client):
    response = await client.get("/layers/quakes")
    assert (response.status_code, response.json()["code"]) == (503, "layer_unavailable")


async def test_unavailable_response_is_not_cached(client, runtime):
    await client.get("/layers/quakes")
    await run_job(runtime, JOB)
    assert (await client.get("/layers/quakes")).status_code == 200


async def test_unchanged_layer_is_revalidated(client, runtime):
    await run_job(runtime, JOB)
    etag = (await client.get("/layers/quakes")).headers["etag"]
    assert (await client.get("/layers/quakes", headers={"If-None-Match": etag})).status_code == 304


async def test_change_invalidates_the_cached_response(client, runtime, upstream, monkeypatch):
    async def is_layer_empty():
        return (await client.get("/layers/quakes")).json()["quakes"] == []

    monkeypatch.setattr("rainsweep.layers.cache.CACHE_TTL_SECONDS", 3600)
    await run_job(runtime, JOB)
    assert not await is_layer_empty()
    upstream.set_response(QUAKES_URL, content=encode_features())
    await run_job(runtime, JOB)
    assert await wait_until(is_layer_empty)
