import pytest

from rainsweep.jobs.scheduler import schedule_jobs
from rainsweep.radar.jobs import INGEST_RADAR
from tests.support.polling import wait_until
from tests.support.radar import PARIS, TOPEKA, request_forecast


@pytest.mark.parametrize("radar_overrides", [{"wait_timeout_seconds": 20}])
async def test_first_request_for_a_location_waits_for_the_worker(runtime, client, upstream):
    async with schedule_jobs(runtime, [INGEST_RADAR]):
        await wait_until(upstream.count_requests)

        response = await request_forecast(client)

    assert response.status_code == 200


async def test_requested_region_does_not_start_the_rain_job(client, run_ingestion):
    await request_forecast(client)

    result = await run_ingestion()

    assert (result.counts["stored_count"], result.has_new_data) == (16, False)


async def test_runs_in_quick_succession_share_the_index(run_ingestion, upstream):
    await run_ingestion()
    await run_ingestion()

    assert upstream.count_requests() == 1


@pytest.mark.parametrize(("delay_minutes", "expected_count"), [(30, 12), (31, 0)])
async def test_demand_expires_after_30_minutes(client, run_ingestion, clock, delay_minutes, expected_count):
    await request_forecast(client)
    await run_ingestion()

    clock.advance_time(minutes=delay_minutes)

    assert (await run_ingestion()).counts["stored_count"] == expected_count


@pytest.mark.parametrize("radar_overrides", [{"max_requested_regions": 1}])
async def test_cap_keeps_the_most_recent_demand(client, run_ingestion, clock):
    await request_forecast(client, *TOPEKA)
    clock.advance_time(seconds=1)
    await request_forecast(client, *PARIS)

    await run_ingestion()

    assert [(await request_forecast(client, *location)).status_code for location in (TOPEKA, PARIS)] == [503, 200]


@pytest.mark.parametrize("radar_overrides", [{"max_requested_regions": 1}])
async def test_alert_regions_do_not_count_towards_the_cap(client, run_ingestion, add_alert_device, clock):
    await add_alert_device(*TOPEKA)
    await request_forecast(client, *PARIS)
    clock.advance_time(seconds=1)
    await request_forecast(client, *TOPEKA)

    await run_ingestion()

    assert (await request_forecast(client, *PARIS)).status_code == 200
