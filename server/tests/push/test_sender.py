from datetime import timedelta

import pytest
from sqlalchemy import text

from rainsweep.push import sender
from rainsweep.push.gateway import get_push_gateway
from tests.support.alerts import (
    add_fake_gateway,
    create_events,
    insert_recipients,
    list_alerts,
    list_pushed_alerts,
    list_pushed_titles,
    load_events,
    run_job_chain,
    update_prefs,
)
from tests.support.devices import register_device


@pytest.fixture
def services(services):
    return add_fake_gateway(services)


@pytest.fixture
def gateway(runtime):
    return get_push_gateway(runtime)


@pytest.mark.parametrize("outcome", ["delivered", "accepted"])
async def test_alert_is_handed_to_the_gateway_once(runtime, gateway, device, outcome):
    gateway.outcome = outcome
    await create_events(runtime, device)

    await run_job_chain(runtime, "send_alerts")
    await run_job_chain(runtime, "send_alerts")

    assert len(gateway.sent_messages) == 1


@pytest.mark.parametrize(("outcome", "error"), [("refused", None), ("delivered", ConnectionError())])
async def test_unsuccessful_send_is_counted_and_retried_on_the_next_run(runtime, gateway, device, outcome, error):
    await create_events(runtime, device)
    gateway.outcome, gateway.error = outcome, error
    await run_job_chain(runtime, "send_alerts")

    gateway.outcome, gateway.error = "delivered", None
    await run_job_chain(runtime, "send_alerts")

    [event] = await load_events(runtime)
    assert (event.failed_send_count, len(gateway.sent_messages)) == (1, 1)


async def test_expired_alert_is_dropped(runtime, clock, gateway, device):
    await create_events(runtime, device)
    clock.advance_time(minutes=30)

    await run_job_chain(runtime, "send_alerts")

    [event] = await load_events(runtime)
    assert (event.is_expired, gateway.sent_messages) == (True, [])


async def test_late_rain_alert_counts_its_minutes_from_the_send(client, runtime, clock, device):
    await create_events(runtime, device, kind="rain", title="Light rain", starts_at=clock.time + timedelta(minutes=25))
    clock.advance_time(minutes=10)

    await run_job_chain(runtime, "send_alerts")

    [listed_alert] = (await list_alerts(client, device))["alerts"]
    assert list_pushed_titles(runtime) == [listed_alert["title"]] == ["Light rain in 15 min"]


async def test_alert_waits_for_the_push_registration(client, runtime, gateway):
    device = await register_device(client)
    await create_events(runtime, device)
    await run_job_chain(runtime, "send_alerts")

    token = (await client.put("/push/registration", headers=device.headers)).json()["pushToken"]
    await run_job_chain(runtime, "send_alerts")

    assert [message.token for message in gateway.sent_messages] == [token]


async def test_backlog_of_offline_devices_does_not_hide_a_new_alert(runtime, gateway, device, monkeypatch):
    monkeypatch.setattr(sender, "BATCH_SIZE", 2)
    gateway.outcome = "accepted"
    await create_events(runtime, *await insert_recipients(runtime, 5), title="backlog")
    await run_job_chain(runtime, "send_alerts")

    await create_events(runtime, device, title="new")
    await run_job_chain(runtime, "send_alerts")

    assert list_pushed_titles(runtime) == ["backlog"] * 5 + ["new"]


async def test_severe_warning_is_sent_before_older_alerts(runtime, device):
    await create_events(runtime, device, kind="quake")
    await create_events(runtime, device, kind="severe")

    await run_job_chain(runtime, "send_alerts")

    assert [alert.kind for alert in list_pushed_alerts(runtime)] == ["severe", "quake"]


async def test_master_switch_stops_an_alert_that_is_already_pending(client, runtime, gateway, device):
    await create_events(runtime, device)
    await update_prefs(client, device, enabled=False)

    await run_job_chain(runtime, "send_alerts")

    assert gateway.sent_messages == []


@pytest.mark.parametrize(("kind", "expected"), [("rain", True), ("tropical", True), ("quake", True), ("severe", False)])
async def test_quiet_hours_silence_everything_but_severe_warnings(client, runtime, device, kind, expected):
    await update_prefs(client, device, tropicalFormed=True)
    await update_prefs(client, device, quietHours=True, quietStartMin=10 * 60, quietEndMin=12 * 60)
    await create_events(runtime, device, kind=kind)

    await run_job_chain(runtime, "send_alerts")

    assert [alert.is_silent for alert in list_pushed_alerts(runtime)] == [expected]


async def test_marking_alerts_as_sent_writes_no_index_entries(runtime, gateway):
    gateway.outcome = "accepted"
    await create_events(runtime, *await insert_recipients(runtime, 500))

    async with runtime.create_session.begin() as session:
        await sender.send_pending_alerts(runtime, session)
        heap_only_count = await session.scalar(
            text("SELECT pg_stat_get_xact_tuples_hot_updated('alert_event'::regclass)")
        )

    assert heap_only_count == 500
