import pytest

from rainsweep.push.gateway import get_push_gateway
from tests.support.alerts import ingest_quakes, list_pushed_alerts, update_prefs
from tests.support.hazards import build_quake_feature
from tests.support.push import collect_alerts


@pytest.fixture(autouse=True)
async def pending_alert(client, runtime, device):
    get_push_gateway(runtime).outcome = "accepted"
    await ingest_quakes(runtime, build_quake_feature("us1", mag=5.9))
    [alert] = await collect_alerts(client, device)
    return alert


@pytest.mark.parametrize("revision", [{"status": "deleted"}, {"mag": 4.99}, {"type": "explosion"}])
async def test_alert_is_withdrawn_when_its_quake_stops_qualifying(client, runtime, device, revision):
    await ingest_quakes(runtime, build_quake_feature("us1", **revision))

    assert await collect_alerts(client, device) == []


async def test_alert_stays_at_the_minimum_of_its_device(client, runtime, device, pending_alert):
    await update_prefs(client, device, quakeMinMag=4)

    await ingest_quakes(runtime, build_quake_feature("us1", mag=4))

    assert [alert["id"] for alert in await collect_alerts(client, device)] == [pending_alert["id"]]


async def test_alert_stays_when_its_quake_changes_its_id(client, runtime, device, pending_alert):
    await ingest_quakes(runtime, build_quake_feature("nc1", mag=5.9, ids=",nc1,us1,"))

    assert await collect_alerts(client, device) == [pending_alert]


async def test_alert_stays_when_its_quake_is_too_old_for_new_alerts(client, runtime, clock, device, pending_alert):
    clock.advance_time(hours=2)

    await ingest_quakes(runtime, build_quake_feature("us1", mag=5.9, depth_km=12))

    assert await collect_alerts(client, device) == [pending_alert]


async def test_withdrawn_alert_is_sent_under_its_id_when_its_quake_qualifies_again(runtime, pending_alert):
    await ingest_quakes(runtime, build_quake_feature("us1", mag=4.9))

    await ingest_quakes(runtime, build_quake_feature("us1", mag=5.9))

    assert [str(alert.id) for alert in list_pushed_alerts(runtime)] == [pending_alert["id"]] * 2
