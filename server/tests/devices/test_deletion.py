from uuid import uuid4

import pytest
from sqlalchemy import select

from rainsweep.alerts.models import RainSuppressionRow
from rainsweep.database.base import Base
from tests.support.alerts import create_events, load_events, move_device, update_prefs
from tests.support.premium import register_premium_device

# A new table fails the first test until it is listed here or is given a row in `register_device_with_data`.
TABLES_WITHOUT_PERSONAL_DATA = {
    "bulletin",
    "feed_snapshot",
    "job_run",
    "matched_agency",
    "radar_demand",
    "radar_request_batch",
    "storm_state",
    "warning_zone",
}


async def register_device_with_data(client, runtime):
    device = await register_premium_device(client, runtime)
    place = {"id": str(uuid4()), "name": "Home", "lat": 39, "lon": -95, "createdAt": "2026-07-28T11:00:00Z"}
    await client.put("/places", json={"places": [place], "useSavedPlaceId": place["id"]}, headers=device.headers)
    await move_device(client, device)
    await update_prefs(client, device, watches=True)
    await create_events(runtime, device, kind="rain")
    event = (await load_events(runtime))[-1]
    async with runtime.create_session.begin() as session:
        session.add(RainSuppressionRow(device_id=device.id, event_id=event.id, observed_at=runtime.get_time()))
    return device


async def read_personal_rows(runtime):
    tables = [table for name, table in Base.metadata.tables.items() if name not in TABLES_WITHOUT_PERSONAL_DATA]
    async with runtime.create_session() as session:
        return {table.name: (await session.execute(select(table))).all() for table in tables}


@pytest.fixture
async def device(client, runtime):
    return await register_device_with_data(client, runtime)


async def test_fixture_has_a_row_in_every_personal_table(runtime, device):
    assert [name for name, rows in (await read_personal_rows(runtime)).items() if not rows] == []


async def test_deletion_leaves_no_row_in_any_personal_table(client, runtime, device):
    await client.delete("/devices/me", headers=device.headers)

    assert [name for name, rows in (await read_personal_rows(runtime)).items() if rows] == []


async def test_deletion_keeps_the_rows_of_other_devices(client, runtime, device):
    expected_rows = await read_personal_rows(runtime)
    other_device = await register_device_with_data(client, runtime)

    await client.delete("/devices/me", headers=other_device.headers)

    assert await read_personal_rows(runtime) == expected_rows
