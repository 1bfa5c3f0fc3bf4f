from datetime import timedelta

import pytest

from tests.support.alerts import create_events, update_prefs
from tests.support.devices import register_device
from tests.support.push import collect_alerts


async def acknowledge_alert(client, device, alert):
    response = await client.post("/push/acknowledgements", json={"alertIds": [alert["id"]]}, headers=device.headers)
    response.raise_for_status()


async def test_alert_is_pending_until_it_is_acknowledged(client, runtime, device):
    await create_events(runtime, device)
    await collect_alerts(client, device)
    [alert] = await collect_alerts(client, device)

    await acknowledge_alert(client, device, alert)

    assert await collect_alerts(client, device) == []


async def test_device_does_not_collect_alerts_of_another(client, runtime, device):
    await create_events(runtime, await register_device(client))

    assert await collect_alerts(client, device) == []


async def test_device_cannot_acknowledge_an_alert_of_another(client, runtime, device):
    await create_events(runtime, device)
    [alert] = await collect_alerts(client, device)

    await acknowledge_alert(client, await register_device(client), alert)

    assert await collect_alerts(client, device) == [alert]


async def test_collected_rain_alert_counts_its_minutes_from_now(client, runtime, clock, device):
    await create_events(runtime, device, kind="rain", title="Light rain", starts_at=clock.time + timedelta(minutes=25))
    clock.advance_time(minutes=18)

    assert [alert["title"] for alert in await collect_alerts(client, device)] == ["Light rain in 7 min"]


async def test_expired_alert_is_not_collected_even_while_the_worker_is_down(client, runtime, clock, device):
    await create_events(runtime, device)
    clock.advance_time(minutes=30)

    assert await collect_alerts(client, device) == []


@pytest.mark.parametrize(("is_enabled", "expected_count"), [(True, 1), (False, 0)])
@pytest.mark.parametrize(
    ("kind", "switch"),
    [
        ("severe", "severe"),
        ("rain", "rain"),
        ("quake", "quake"),
        ("tropical", "tropicalFormed"),
        ("tropical", "tropicalUpgraded"),
        ("tropical", "tropicalDowngraded"),
    ],
)
async def test_pending_alert_follows_its_switch(client, runtime, device, kind, switch, is_enabled, expected_count):
    await create_events(runtime, device, kind=kind)

    await update_prefs(client, device, **{switch: is_enabled})

    assert len(await collect_alerts(client, device)) == expected_count


async def test_test_alert_is_collected_while_every_kind_is_off(client, device):
    await update_prefs(client, device, severe=False, rain=False, quake=False)

    await client.post("/alerts/test", headers=device.headers)

    assert [alert["kind"] for alert in await collect_alerts(client, device)] == ["test"]
