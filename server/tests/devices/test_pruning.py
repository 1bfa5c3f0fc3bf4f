from uuid import uuid4

import pytest
from sqlalchemy import select

from rainsweep.devices import pruning
from rainsweep.devices.models import DeviceRow
from rainsweep.jobs.runner import run_job
from tests.support.alerts import move_device
from tests.support.devices import register_device
from tests.support.premium import register_premium_device


async def prune_devices(runtime):
    return (await run_job(runtime, pruning.PRUNE_DEVICES)).counts


async def fetch_body(client, device, path="/devices/me"):
    return (await client.get(path, headers=device.headers)).json()


async def is_registered(client, device):
    return "id" in await fetch_body(client, device)


@pytest.fixture
async def pruned_premium_device(client, runtime, clock):
    device = await register_premium_device(client, runtime)
    place = {"id": str(uuid4()), "name": "Home", "lat": 39, "lon": -95, "createdAt": "2026-07-28T11:00:00Z"}
    await client.put("/places", json={"places": [place], "useSavedPlaceId": place["id"]}, headers=device.headers)
    await client.put("/push/registration", headers=device.headers)
    await move_device(client, device)
    clock.advance_time(days=181)
    await prune_devices(runtime)
    return device


async def test_device_inactive_for_180_days_is_kept(client, runtime, clock, device):
    clock.advance_time(days=180)

    await prune_devices(runtime)

    assert await is_registered(client, device)


async def test_device_inactive_for_181_days_is_told_to_register_again(client, runtime, clock, device):
    clock.advance_time(days=181)

    await prune_devices(runtime)

    assert (await fetch_body(client, device))["code"] == "unknown_device"


@pytest.mark.parametrize(
    "route", [("PUT", "/push/registration"), ("POST", "/push/collections")], ids=["launch", "background wake"]
)
async def test_activity_restarts_the_retention(client, runtime, clock, device, route):
    clock.advance_time(days=100)
    await client.request(*route, headers=device.headers)
    clock.advance_time(days=100)

    await prune_devices(runtime)

    assert await is_registered(client, device)


async def test_device_with_a_request_in_progress_is_kept(client, runtime, clock, device):
    clock.advance_time(days=181)

    async with runtime.create_session.begin() as session:
        await session.execute(select(DeviceRow).with_for_update(key_share=True))
        await prune_devices(runtime)

    assert await is_registered(client, device)


async def test_devices_past_the_batch_size_wait_for_the_next_run(client, runtime, clock, monkeypatch):
    monkeypatch.setattr(pruning, "BATCH_SIZE", 2)
    for _ in range(3):
        await register_device(client)
    clock.advance_time(days=181)

    assert [(await prune_devices(runtime))["deleted_count"] for _ in range(2)] == [2, 1]


async def test_inactive_premium_device_keeps_premium(client, pruned_premium_device):
    assert (await fetch_body(client, pruned_premium_device, "/entitlement"))["premium"]


async def test_inactive_premium_device_loses_its_fix_and_push_token(client, pruned_premium_device):
    body = await fetch_body(client, pruned_premium_device)

    assert {body[name] for name in ("lastLat", "lastLon", "lastFixAt", "pushToken")} == {None}


async def test_inactive_premium_device_loses_its_places(client, pruned_premium_device):
    assert await fetch_body(client, pruned_premium_device, "/places") == {"places": [], "useSavedPlaceId": None}


async def test_premium_device_is_cleared_once(runtime, pruned_premium_device):
    assert (await prune_devices(runtime))["cleared_count"] == 0
