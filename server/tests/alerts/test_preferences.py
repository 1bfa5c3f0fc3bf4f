from datetime import datetime

import pytest

from rainsweep.alerts.preferences import is_within_quiet_hours
from tests.support.alerts import update_prefs
from tests.support.devices import register_device


async def get_prefs(client, device):
    return (await client.get("/alerts/prefs", headers=device.headers)).json()


async def test_new_device_gets_warnings_and_rain_but_no_watches(client, device):
    prefs = await get_prefs(client, device)

    assert (prefs["enabled"], prefs["severe"], prefs["rain"], prefs["watches"]) == (True, True, True, False)


async def test_new_device_follows_every_basin(client, device):
    assert (await get_prefs(client, device))["tropicalBasins"] == ["AL", "EP", "CP", "WP", "IO", "SH"]


async def test_later_edit_replaces_earlier_one(client, device):
    await update_prefs(client, device, rainLeadMin=15)
    await update_prefs(client, device, rainLeadMin=60)

    assert (await get_prefs(client, device))["rainLeadMin"] == 60


async def test_edit_does_not_affect_another_device(client, device):
    await update_prefs(client, device, enabled=False)

    assert (await get_prefs(client, await register_device(client)))["enabled"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("rainLeadMin", 45),
        ("rainMinIntensity", "drizzle"),
        ("tropicalBasins", ["XX"]),
        ("quakeMinMag", 9.5),
        ("quakeRadiusKm", 0),
        ("quietStartMin", 1440),
    ],
)
async def test_invalid_value_is_refused_by_field_name(client, device, field, value):
    prefs = await get_prefs(client, device) | {field: value}

    response = await client.put("/alerts/prefs", json=prefs, headers=device.headers)

    assert response.status_code == 422
    assert field in response.json()["message"]


@pytest.mark.parametrize(
    ("local_time", "start_hour", "end_hour", "expected"),
    [
        ("21:59", 22, 7, False),
        ("22:00", 22, 7, True),
        ("06:59", 22, 7, True),
        ("07:00", 22, 7, False),
        ("13:00", 12, 14, True),
        ("12:00", 12, 12, False),
    ],
)
def test_quiet_hours_follow_local_time(local_time, start_hour, end_hour, expected):
    time = datetime.fromisoformat(f"2026-07-28T{local_time}-05:00")

    assert is_within_quiet_hours(time, "America/Chicago", start_hour * 60, end_hour * 60) is expected
