import asyncio

from sqlalchemy import delete, func, select, text

from rainsweep.alerts.models import BulletinRow
from rainsweep.devices.models import DeviceRow
from tests.support.alerts import create_events, insert_recipients, load_events, run_job_chain
from tests.support.polling import wait_until


async def count_bulletins(runtime):
    async with runtime.create_session() as session:
        return await session.scalar(select(func.count()).select_from(BulletinRow))


async def count_blocked_statements(runtime):
    async with runtime.create_session() as session:
        return await session.scalar(
            text(
                "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
            )
        )


async def test_same_source_creates_one_event_per_device(runtime, device):
    counts = [await create_events(runtime, device, source_id="us1") for _ in range(2)]

    assert counts == [1, 0]


async def test_device_has_at_most_one_pending_rain_event(runtime, device):
    counts = [await create_events(runtime, device, kind="rain") for _ in range(2)]

    assert counts == [1, 0]


async def test_device_deleted_during_the_insert_does_not_cost_others_their_event(runtime):
    deleted, remaining = await insert_recipients(runtime, 2)

    async with runtime.create_session.begin() as session:
        await session.execute(delete(DeviceRow).where(DeviceRow.id == deleted.id))
        insertion = asyncio.create_task(create_events(runtime, deleted, remaining))
        await wait_until(lambda: count_blocked_statements(runtime))
    await insertion

    assert [event.device_id for event in await load_events(runtime)] == [remaining.id]


async def test_official_text_is_stored_once_for_all_devices(runtime):
    for device in await insert_recipients(runtime, 3):
        await create_events(runtime, device, official_text="Take cover now.")

    assert await count_bulletins(runtime) == 1


async def test_deleting_the_device_deletes_its_events(client, runtime, device):
    await create_events(runtime, device)

    await client.delete("/devices/me", headers=device.headers)

    assert await load_events(runtime) == []


async def test_pruning_deletes_old_events_with_their_official_text(runtime, clock, device):
    await create_events(runtime, device, official_text="Take cover now.")
    clock.advance_time(days=31)

    await run_job_chain(runtime, "prune_alerts")

    assert (await load_events(runtime), await count_bulletins(runtime)) == ([], 0)


async def test_pruning_keeps_an_old_event_of_a_warning_that_is_still_in_effect(runtime, clock, device):
    await create_events(runtime, device, official_text="Flooding continues.", expires_at=clock.time.replace(month=9))
    clock.advance_time(days=31)

    await run_job_chain(runtime, "prune_alerts")

    assert (len(await load_events(runtime)), await count_bulletins(runtime)) == (1, 1)
