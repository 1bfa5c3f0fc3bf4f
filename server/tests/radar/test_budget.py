import pytest

from tests.support.radar import PARIS, TOPEKA, request_forecast


@pytest.fixture
def radar_overrides():
    """Enough for one new region a minute."""
    return {"requests_per_minute": 36}


async def test_runs_in_the_same_minute_share_the_budget(add_alert_device, run_ingestion, upstream, clock):
    await add_alert_device(*TOPEKA)
    await add_alert_device(*PARIS)

    await run_ingestion()
    clock.advance_time(seconds=30)
    result = await run_ingestion()

    assert upstream.count_requests() <= 36
    assert result.counts["deferred_count"] > 0


@pytest.mark.parametrize("delay_seconds", [59.99, 60])
async def test_deferred_tiles_arrive_a_minute_later(add_alert_device, run_ingestion, upstream, clock, delay_seconds):
    await add_alert_device(*TOPEKA)
    await add_alert_device(*PARIS)
    await run_ingestion()

    clock.advance_time(seconds=delay_seconds)
    await run_ingestion()

    assert upstream.count_requests("/v2/") == 40


async def test_region_with_more_devices_is_downloaded_first(add_alert_device, run_ingestion, client):
    for location in (PARIS, TOPEKA, TOPEKA):
        await add_alert_device(*location)

    await run_ingestion()

    assert [(await request_forecast(client, *location)).status_code for location in (TOPEKA, PARIS)] == [200, 503]


async def test_alert_region_is_downloaded_before_a_requested_one(add_alert_device, run_ingestion, client):
    await request_forecast(client, *PARIS)
    await add_alert_device(*TOPEKA)

    await run_ingestion()

    assert [(await request_forecast(client, *location)).status_code for location in (TOPEKA, PARIS)] == [200, 503]


async def test_requests_leave_budget_for_the_next_alert_frame(add_alert_device, run_ingestion, client, clock):
    await add_alert_device(*TOPEKA)
    await run_ingestion()
    clock.advance_time(minutes=9, seconds=30)
    for lon in (0, 30, 60):
        await request_forecast(client, 45, lon)
    await run_ingestion()

    clock.advance_time(seconds=30)
    await run_ingestion()

    assert (await request_forecast(client)).json()["updatedAt"] == "2026-07-28T11:10:00Z"


async def test_no_request_follows_a_429_for_a_minute(run_ingestion, upstream, clock):
    upstream.response_by_path_fragment[""] = {"status_code": 429}
    request_counts = []

    for _ in range(3):
        await run_ingestion()
        request_counts.append(upstream.count_requests())
        clock.advance_time(seconds=30)

    assert request_counts == [1, 1, 2]
