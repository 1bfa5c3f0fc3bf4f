from datetime import timedelta

import pytest

from rainsweep.jobs.job import Job
from rainsweep.jobs.runner import run_job
from tests.support.alerts import create_events, register_recipient, run_job_chain


@pytest.fixture
def list_entries(client, operator_headers):
    async def request_entries(log_name, **params):
        response = await client.get(f"/operator/{log_name}", params=params, headers=operator_headers)
        return response.raise_for_status().json()["entries"]

    return request_entries


async def test_alert_log_shows_the_delivery_state_newest_first(client, runtime, clock, list_entries):
    device = await register_recipient(client)
    await create_events(runtime, device, expires_at=clock.time)
    await create_events(runtime, device)
    await run_job_chain(runtime, "send_alerts")
    await create_events(runtime, device)

    assert [entry["state"] for entry in await list_entries("alerts")] == ["unsent", "sent", "expired"]


async def test_alert_log_is_filtered_by_device_kind_and_state(client, runtime, device, list_entries):
    await create_events(runtime, device, await register_recipient(client), kind="tropical", title="expected")
    await create_events(runtime, device, kind="quake")

    entries = await list_entries("alerts", deviceId=str(device.id), kind="tropical", state="unsent")

    assert [entry["title"] for entry in entries] == ["expected"]


async def test_alert_log_holds_no_location(runtime, device, list_entries):
    await create_events(runtime, device, lat=39.05, lon=-95.68)

    [entry] = await list_entries("alerts")

    assert entry.keys().isdisjoint({"lat", "lon", "body"})


async def test_job_log_shows_the_counts_of_a_job(runtime, list_entries):
    await run_job_chain(runtime, "send_alerts")
    await run_job_chain(runtime, "prune_alerts")

    assert [entry["counts"] for entry in await list_entries("jobs", jobName="prune_alerts")] == [{"deleted_count": 0}]


async def test_job_log_is_filtered_to_failures(runtime, list_entries):
    async def raise_error(runtime, session):
        raise ValueError("bad body")

    await run_job_chain(runtime, "send_alerts")
    await run_job(runtime, Job("broken", timedelta(minutes=1), raise_error))

    assert [entry["error"] for entry in await list_entries("jobs", onlyFailed=True)] == ["ValueError: bad body"]
