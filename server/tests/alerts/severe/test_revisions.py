from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select, text

from rainsweep.alerts.models import AlertEventRow
from rainsweep.jobs.runner import run_job
from rainsweep.layers.warnings.feed import INGEST_WARNINGS
from rainsweep.push.gateway import get_push_gateway
from tests.support.alerts import (
    ingest_warnings,
    list_alerts,
    list_pushed_titles,
    load_events,
    move_device,
    register_recipient,
    run_job_chain,
)
from tests.support.hazards import ALERTS_URL, build_square, build_warning_feature, encode_features

ORIGINAL_END = datetime(2026, 7, 28, 11, 40, tzinfo=UTC)
EXTENDED_END = datetime(2026, 7, 28, 16, 0, tzinfo=UTC)
WARNING = build_warning_feature(ends=ORIGINAL_END.isoformat())


def build_update(message_id="message-2", **properties):
    return build_warning_feature(message_id, vtec="O.EXT.KTOP.TO.W.0012", references=[WARNING], **properties)


EXTENSION = build_update(ends=EXTENDED_END.isoformat(), description="The storm has stalled.")


async def list_row_versions(runtime):
    """PostgreSQL changes `xmin` whenever it writes a row."""
    async with runtime.create_session() as session:
        return list(await session.scalars(text("SELECT xmin FROM alert_event ORDER BY sequence_number")))


@pytest.mark.parametrize("outcome", ["accepted", "delivered"])
async def test_extension_moves_the_end_and_the_expiry(runtime, device, outcome):
    get_push_gateway(runtime).outcome = outcome
    await ingest_warnings(runtime, WARNING)

    await ingest_warnings(runtime, EXTENSION)

    [event] = await load_events(runtime)
    assert (event.ends_at, event.expires_at) == (EXTENDED_END, EXTENDED_END)


async def test_extension_until_further_notice_removes_the_end(runtime, device):
    await ingest_warnings(runtime, WARNING)

    await ingest_warnings(runtime, build_update(ends=None))

    assert [event.ends_at for event in await load_events(runtime)] == [None]


@pytest.mark.parametrize(("outcome", "expected"), [("accepted", "until 4:00 PM"), ("delivered", "until 11:40 AM")])
async def test_body_is_rewritten_only_until_delivery(runtime, device, outcome, expected):
    get_push_gateway(runtime).outcome = outcome
    await ingest_warnings(runtime, WARNING)

    await ingest_warnings(runtime, EXTENSION)

    [event] = await load_events(runtime)
    assert expected in event.body


async def test_undelivered_alert_gets_the_text_of_an_update_with_the_same_end(client, runtime, device):
    get_push_gateway(runtime).outcome = "accepted"
    await ingest_warnings(runtime, WARNING)

    await ingest_warnings(runtime, build_update(description="The tornado is now near Topeka."))

    [alert] = (await list_alerts(client, device))["alerts"]
    assert "The tornado is now near Topeka." in alert["officialText"]


@pytest.mark.parametrize("outcome", ["accepted", "delivered"])
async def test_extension_is_not_sent_again(runtime, device, outcome):
    get_push_gateway(runtime).outcome = outcome
    await ingest_warnings(runtime, WARNING)

    await ingest_warnings(runtime, EXTENSION)
    await run_job_chain(runtime, "send_alerts")

    assert list_pushed_titles(runtime) == ["Tornado Warning"]


async def test_collection_has_the_extension_before_the_next_match(client, runtime, upstream, device):
    get_push_gateway(runtime).outcome = "accepted"
    await ingest_warnings(runtime, WARNING)
    upstream.set_response(ALERTS_URL, content=encode_features(EXTENSION))
    await run_job(runtime, INGEST_WARNINGS)

    [alert] = (await client.post("/push/collections", headers=device.headers)).json()["alerts"]

    assert "until 4:00 PM" in alert["body"]


async def test_each_device_gets_the_end_of_the_message_that_covers_it(client, runtime, device):
    await ingest_warnings(runtime, build_warning_feature(geometry=build_square(radius_degrees=2)))
    await register_recipient(client, lon=-95)
    await run_job_chain(runtime, "match_severe_alerts")

    await ingest_warnings(runtime, EXTENSION, build_update("message-3", geometry=build_square(lon=-95)))

    assert [event.ends_at for event in await load_events(runtime)] == [EXTENDED_END, ORIGINAL_END]


@pytest.mark.parametrize("outcome", ["accepted", "delivered"])
@pytest.mark.parametrize("properties", [{}, {"ends": None}, {"description": "Take\0 cover."}])
async def test_unchanged_warning_does_not_rewrite_its_event(runtime, clock, device, outcome, properties):
    get_push_gateway(runtime).outcome = outcome
    await ingest_warnings(runtime, build_warning_feature(**properties))
    [expected] = await list_row_versions(runtime)
    clock.advance_time(seconds=30)

    await ingest_warnings(runtime, build_warning_feature(**properties))
    await run_job_chain(runtime, "match_severe_alerts")

    assert await list_row_versions(runtime) == [expected]


async def test_locked_event_is_revised_by_the_next_run(runtime, device):
    await ingest_warnings(runtime, WARNING)
    async with runtime.create_session.begin() as session:
        await session.execute(select(AlertEventRow.id).with_for_update())
        await ingest_warnings(runtime, EXTENSION)

    await run_job_chain(runtime, "match_severe_alerts")

    assert [event.ends_at for event in await load_events(runtime)] == [EXTENDED_END]


@pytest.mark.parametrize("interim_lon", [-95.68, -104.99], ids=["stays", "leaves_and_returns"])
async def test_warning_extended_past_the_retention_alerts_once(client, runtime, clock, device, interim_lon):
    await ingest_warnings(runtime, WARNING)
    await move_device(client, device, lon=interim_lon)
    await ingest_warnings(runtime, build_update(ends=(clock.time + timedelta(days=40)).isoformat()))
    clock.advance_time(days=31)

    await run_job_chain(runtime, "prune_alerts")
    await move_device(client, device)
    await run_job_chain(runtime, "match_severe_alerts")

    assert list_pushed_titles(runtime) == ["Tornado Warning"]
