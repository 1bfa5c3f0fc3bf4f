"""Repeats the same weather after every retention period has passed. Storage without pruning then keeps growing."""

from dataclasses import dataclass

import pytest

from dev.scenario import HOME_LAT, HOME_LON, Scenario
from dev.simulation import open_simulation
from dev.storage_usage import count_entries_by_directory, count_rows_by_table
from rainsweep.database.base import Base
from tests.support.clock import FakeClock

PRUNED_TABLES = ["alert_event", "bulletin", "device", "job_run", "radar_demand", "radar_request_batch", "storm_state"]
ROW_BOUND_BY_TABLE = {
    "alert_prefs": "one per device",
    "entitlement": "one per device",
    "rain_suppression": "one per device",
    "place": "MAX_PLACE_COUNT per device",
    "feed_snapshot": "one per feed",
    "matched_agency": "one per agency",
    "warning_zone": "one per NWS zone",
}


@dataclass
class StorageUsage:
    row_count_by_table: dict
    entry_count_by_directory: dict


async def simulate_storm_passage(simulation, headers, requested_lon):
    await simulation.client.post("/devices", json={"platform": "android"})
    await simulation.client.put("/devices/me/location", json={"lat": HOME_LAT, "lon": HOME_LON}, headers=headers)
    await simulation.client.get("/minute-forecast", params={"lat": 0, "lon": requested_lon})
    await simulation.run_all_jobs()
    return StorageUsage(
        await count_rows_by_table(simulation.runtime),
        count_entries_by_directory(simulation.runtime.settings.data_directory),
    )


@pytest.fixture(scope="module")
async def usages():
    clock = FakeClock()
    async with open_simulation(Scenario(clock.get_time(), clock.get_time)) as simulation:
        # The home location is now under a warning.
        clock.advance_time(minutes=20)
        headers = await simulation.register_device()
        usages = []
        for requested_lon in (0, 45, 90):
            usages.append(await simulate_storm_passage(simulation, headers, requested_lon))
            clock.advance_time(days=200)
    # The previous model cycle and radar frame are kept, so usage is steady only from the second passage.
    return usages[1:]


def test_every_table_is_pruned_or_has_a_stated_bound():
    assert set(Base.metadata.tables) == {*PRUNED_TABLES, *ROW_BOUND_BY_TABLE}


@pytest.mark.parametrize("table_name", PRUNED_TABLES)
def test_table_does_not_grow(usages, table_name):
    first_count, second_count = (usage.row_count_by_table[table_name] for usage in usages)

    assert 0 < second_count <= first_count


def test_data_directory_does_not_grow(usages):
    first_usage, second_usage = usages

    assert second_usage.entry_count_by_directory == first_usage.entry_count_by_directory
