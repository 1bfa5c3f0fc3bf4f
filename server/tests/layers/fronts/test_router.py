from typing import get_args

import pytest

from dev.scenario import Scenario
from dev.upstream.fronts import build_bulletin
from rainsweep.jobs.runner import run_job
from rainsweep.layers.fronts.feed import FRONTS_FEED
from rainsweep.layers.fronts.schemas import FrontKind
from tests.support.feed_faults import assert_feed_survives_fault, parametrize_feed_faults

BULLETIN_URL = "https://wpc.test/codsus_hr"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"feeds": {"wpc_fronts": BULLETIN_URL}})


@pytest.fixture
def bulletin(clock):
    return build_bulletin(Scenario(clock.get_time(), clock.get_time)).encode()


@pytest.fixture
async def layer_body(runtime, upstream, client, clock, bulletin):
    upstream.set_response(BULLETIN_URL, content=bulletin)
    clock.advance_time(minutes=90)
    await run_job(runtime, FRONTS_FEED.build_job())
    return (await client.get("/layers/fronts")).json()


async def test_layer_is_unavailable_before_the_first_ingestion(client):
    assert (await client.get("/layers/fronts")).status_code == 503


async def test_layer_separates_fronts_from_pressure_centers(layer_body):
    assert {front["kind"] for front in layer_body["fronts"]} == set(get_args(FrontKind))
    assert {center["kind"] for center in layer_body["pressureCenters"]} == {"high", "low"}


async def test_layer_reports_the_analysis_time_beside_the_download_time(layer_body):
    assert (layer_body["validAt"], layer_body["updatedAt"]) == ("2026-07-28T11:00:00Z", "2026-07-28T12:30:00Z")


@parametrize_feed_faults
async def test_feed_fault_keeps_the_last_good_data(runtime, upstream, clock, bulletin, fault):
    await assert_feed_survives_fault(runtime, upstream, clock, FRONTS_FEED, bulletin, fault)
