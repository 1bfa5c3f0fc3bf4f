"""An emergency that is downgraded to a plain warning, and perhaps declared again."""

from datetime import timedelta

from rainsweep.push.gateway import get_push_gateway
from tests.support.alerts import (
    create_events,
    ingest_warnings,
    list_pushed_titles,
    load_events,
    move_device,
    register_recipient,
    run_job_chain,
)
from tests.support.hazards import build_warning_feature
from tests.support.push import collect_alerts

CATASTROPHIC = {"tornadoDamageThreat": ["CATASTROPHIC"]}
EMERGENCY = build_warning_feature(parameters=CATASTROPHIC)


def build_update(message_id, **options):
    return build_warning_feature(message_id, vtec="O.CON.KTOP.TO.W.0012", references=[EMERGENCY], **options)


DOWNGRADE = build_update("message-2")
SECOND_EMERGENCY = build_update("message-3", parameters=CATASTROPHIC)


async def collect_titles(client, device):
    return [alert["title"] for alert in await collect_alerts(client, device)]


async def test_device_that_enters_during_a_downgrade_gets_the_second_emergency(client, runtime):
    await ingest_warnings(runtime, EMERGENCY)
    await ingest_warnings(runtime, DOWNGRADE)
    await register_recipient(client)
    await run_job_chain(runtime, "match_severe_alerts")

    await ingest_warnings(runtime, SECOND_EMERGENCY)

    assert list_pushed_titles(runtime) == ["Tornado Warning", "Tornado Emergency"]


async def test_device_that_had_the_emergency_gets_no_further_alert(runtime, device):
    for feature in (EMERGENCY, DOWNGRADE, SECOND_EMERGENCY):
        await ingest_warnings(runtime, feature)

    assert list_pushed_titles(runtime) == ["Tornado Emergency"]


async def test_device_that_had_the_emergency_does_not_collect_the_downgrade(client, runtime, device):
    await ingest_warnings(runtime, EMERGENCY)

    await ingest_warnings(runtime, DOWNGRADE)

    assert await collect_titles(client, device) == []


async def test_unacknowledged_emergency_stays_the_only_alert_after_a_downgrade(client, runtime, device):
    get_push_gateway(runtime).outcome = "accepted"
    await ingest_warnings(runtime, EMERGENCY)

    await ingest_warnings(runtime, DOWNGRADE)

    assert await collect_titles(client, device) == ["Tornado Emergency"]


async def test_emergency_listed_with_its_plain_warning_is_the_only_alert(runtime, device):
    await ingest_warnings(runtime, build_warning_feature("plain"), EMERGENCY)

    assert list_pushed_titles(runtime) == ["Tornado Emergency"]


async def test_plain_warning_stored_under_the_emergency_id_is_not_repeated(runtime, device):
    source_id = "KTOP.TO.W.0012.2026.emergency"
    await create_events(runtime, device, kind="severe", source_id=source_id, title="Tornado Warning")

    await ingest_warnings(runtime, DOWNGRADE)

    assert [event.source_id for event in await load_events(runtime)] == [source_id]


async def test_pruning_keeps_the_emergency_of_a_downgraded_warning(client, runtime, clock, device):
    await ingest_warnings(runtime, EMERGENCY)
    await move_device(client, device, lon=-104.99)
    await ingest_warnings(runtime, build_update("message-2", ends=(clock.time + timedelta(days=40)).isoformat()))
    clock.advance_time(days=31)

    await run_job_chain(runtime, "prune_alerts")

    assert [event.title for event in await load_events(runtime)] == ["Tornado Emergency"]
