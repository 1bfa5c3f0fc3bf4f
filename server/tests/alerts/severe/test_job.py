from datetime import timedelta

import pytest

from rainsweep.push.gateway import get_push_gateway
from rainsweep.push.pending import load_pending_alerts
from tests.support.alerts import (
    create_events,
    ingest_warnings,
    list_alerts,
    list_pushed_alerts,
    list_pushed_titles,
    move_device,
    register_recipient,
    run_job_chain,
    update_prefs,
)
from tests.support.devices import register_device
from tests.support.hazards import ISSUE_TIME, build_square, build_warning_feature, build_zone_url

WARNING = build_warning_feature()
WATCH = build_warning_feature(vtec="O.NEW.KTOP.TO.A.0400", event="Tornado Watch")
DENVER = (39.74, -104.99)


def build_update(action, **properties):
    sent = ISSUE_TIME + timedelta(minutes=2)
    vtec = f"O.{action}.KTOP.TO.W.0012"
    return build_warning_feature("message-2", vtec=vtec, references=[WARNING], sent=sent, **properties)


async def list_pending_alerts(runtime, device):
    async with runtime.create_session() as session:
        return (await load_pending_alerts(session, [device.id], runtime.get_time()))[device.id].alerts


async def test_only_the_device_inside_the_polygon_is_alerted(client, runtime, device):
    await register_recipient(client, lat=39.3)

    await ingest_warnings(runtime, WARNING)

    assert [message.token for message in get_push_gateway(runtime).sent_messages] == [f"fake-{device.id}"]


async def test_body_has_the_local_end_time_and_the_instruction(runtime, update_device):
    await update_device(time_zone="America/Chicago")

    await ingest_warnings(runtime, WARNING)

    assert list_pushed_alerts(runtime)[0].body == "For your area until 6:40 AM. Take cover now."


async def test_body_of_a_later_warning_names_its_start(runtime, update_device):
    await update_device(uses_24_hour_clock=True)

    await ingest_warnings(
        runtime, build_warning_feature(onset="2026-07-28T18:00Z", ends="2026-07-29T06:00Z", instruction=None)
    )

    assert list_pushed_alerts(runtime)[0].body == "For your area from 18:00 until Wednesday 06:00."


async def test_body_of_an_open_ended_warning_says_until_further_notice(runtime, device):
    await ingest_warnings(runtime, build_warning_feature(ends=None))

    assert list_pushed_alerts(runtime)[0].body == "For your area until further notice. Take cover now."


async def test_alert_of_an_open_ended_warning_has_no_end_time(client, runtime, device):
    await ingest_warnings(runtime, build_warning_feature(ends=None))

    [alert] = (await list_alerts(client, device))["alerts"]

    assert alert["endsAt"] is None


async def test_alert_holds_the_full_official_text(client, runtime, device):
    await ingest_warnings(runtime, WARNING)

    [alert] = (await list_alerts(client, device))["alerts"]

    assert "A tornado was located near Dover.\n\nWHAT TO DO...Take cover now." in alert["officialText"]


async def test_nul_character_in_the_feed_does_not_stop_the_alert(runtime, device):
    await ingest_warnings(runtime, build_warning_feature(instruction="Take\0 cover."))

    assert list_pushed_alerts(runtime)[0].body.endswith("Take cover.")


async def test_update_with_a_new_message_id_does_not_alert_again(runtime, device):
    await ingest_warnings(runtime, WARNING)
    await ingest_warnings(runtime, build_update("CON"))

    assert list_pushed_titles(runtime) == ["Tornado Warning"]


async def test_upgrade_to_an_emergency_alerts_again(runtime, device):
    await ingest_warnings(runtime, WARNING)
    await ingest_warnings(runtime, build_update("CON", parameters={"tornadoDamageThreat": ["CATASTROPHIC"]}))

    assert list_pushed_titles(runtime) == ["Tornado Warning", "Tornado Emergency"]


@pytest.mark.parametrize(
    "feature",
    [
        pytest.param(build_update("CAN"), id="cancellation"),
        pytest.param(build_update("EXP"), id="expiry"),
        pytest.param(build_update("UPG"), id="upgrade to another product"),
        pytest.param(build_warning_feature(status="Test"), id="test"),
        pytest.param(build_warning_feature(vtec="O.NEW.KTOP.HT.Y.0001", event="Heat Advisory"), id="advisory"),
        pytest.param(WATCH, id="watch"),
    ],
)
async def test_message_does_not_alert_by_default(runtime, device, feature):
    await ingest_warnings(runtime, feature)

    assert list_pushed_titles(runtime) == []


async def test_watch_alerts_a_device_that_opted_in(client, runtime, device):
    await update_prefs(client, device, watches=True)

    await ingest_warnings(runtime, WATCH)

    assert list_pushed_titles(runtime) == ["Tornado Watch"]


@pytest.mark.parametrize("switch", ["enabled", "severe"])
async def test_switch_turns_warnings_off(client, runtime, device, switch):
    await update_prefs(client, device, **{switch: False})

    await ingest_warnings(runtime, WARNING)

    assert (await list_alerts(client, device))["alerts"] == []


async def test_zone_only_warning_reaches_a_device_in_its_zone(runtime, upstream, device):
    upstream.set_response(build_zone_url("KSC177"), json={"geometry": build_square()})

    await ingest_warnings(runtime, build_warning_feature(has_polygon=False))

    assert list_pushed_titles(runtime) == ["Tornado Warning"]


async def test_device_that_drives_into_a_warning_is_alerted(client, runtime):
    device = await register_recipient(client, *DENVER)
    await ingest_warnings(runtime, WARNING)

    await move_device(client, device)
    await run_job_chain(runtime, "match_severe_alerts")

    assert list_pushed_titles(runtime) == ["Tornado Warning"]


async def test_device_woken_inside_a_warning_collects_it_before_the_next_run(client, runtime):
    device = await register_recipient(client, *DENVER)
    await ingest_warnings(runtime, WARNING)

    await move_device(client, device)
    response = await client.post("/push/collections", headers=device.headers)

    assert [alert["title"] for alert in response.json()["alerts"]] == ["Tornado Warning"]


async def test_device_without_a_location_collects_its_other_alerts(client, runtime):
    device = await register_device(client)
    await ingest_warnings(runtime, build_warning_feature())
    await create_events(runtime, device, kind="quake")

    response = await client.post("/push/collections", headers=device.headers)

    assert [alert["kind"] for alert in response.json()["alerts"]] == ["quake"]


async def test_collection_does_not_repeat_a_delivered_warning(client, runtime, device):
    await ingest_warnings(runtime, WARNING)

    assert (await client.post("/push/collections", headers=device.headers)).json()["alerts"] == []


async def test_old_fix_still_gets_warnings(runtime, clock, update_device):
    await update_device(last_fix_at=clock.time - timedelta(days=2))

    await ingest_warnings(runtime, WARNING)

    assert list_pushed_titles(runtime) == ["Tornado Warning"]


async def test_warning_for_the_chosen_place_names_it(client, runtime, device, choose_place):
    await move_device(client, device, *DENVER)
    await choose_place('O\'Neil "School"', 39.05, -95.68)

    await ingest_warnings(runtime, WARNING)

    assert list_pushed_alerts(runtime)[0].body.startswith('For O\'Neil "School" until')


async def test_chosen_place_replaces_the_fix(runtime, choose_place):
    await choose_place("Denver", *DENVER)

    await ingest_warnings(runtime, WARNING)

    assert list_pushed_titles(runtime) == []


async def test_cancelled_warning_is_withdrawn_from_an_offline_device(runtime, device):
    get_push_gateway(runtime).outcome = "accepted"
    await ingest_warnings(runtime, WARNING)

    await ingest_warnings(runtime, build_update("CAN"))

    assert await list_pending_alerts(runtime, device) == []


async def test_warning_missing_from_one_response_is_renewed_under_its_id(runtime, device):
    get_push_gateway(runtime).outcome = "accepted"
    await ingest_warnings(runtime, WARNING)
    [expected] = await list_pending_alerts(runtime, device)

    await ingest_warnings(runtime)
    await ingest_warnings(runtime, WARNING)

    assert await list_pending_alerts(runtime, device) == [expected]


async def test_extended_warning_still_reaches_a_device_that_was_offline(runtime, clock, device):
    get_push_gateway(runtime).outcome = "accepted"
    await ingest_warnings(runtime, WARNING)
    clock.advance_time(hours=1)

    await ingest_warnings(runtime, build_update("EXT", ends="2026-07-28T13:00Z"))

    [alert] = await list_pending_alerts(runtime, device)
    assert "until 1:00 PM" in alert.body
