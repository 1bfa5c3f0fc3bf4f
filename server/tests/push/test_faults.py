"""After each fault, every device must receive the warning, and only ever under one id."""

import asyncio
import os
import signal
import sys
from pathlib import Path

import pytest
from sqlalchemy import text

from rainsweep.jobs.runner import run_job
from rainsweep.layers.warnings.feed import INGEST_WARNINGS
from rainsweep.runtime import open_runtime
from tests.support.alerts import add_fake_gateway, insert_recipients, list_pushed_alerts, load_events, run_job_chain
from tests.support.database import terminate_connections
from tests.support.hazards import ALERTS_URL, build_warning_feature, encode_features
from tests.support.polling import wait_until

DEVICE_COUNT = 200


@pytest.fixture
async def devices(runtime, upstream):
    """The devices inside a warning that has been ingested but not yet matched."""
    upstream.set_response(ALERTS_URL, content=encode_features(build_warning_feature()))
    await run_job(runtime, INGEST_WARNINGS)
    return await insert_recipients(runtime, DEVICE_COUNT)


@pytest.fixture
async def sockets(devices, open_socket):
    sockets = [open_socket(device) for device in devices]
    await asyncio.gather(*(socket.receive_message() for socket in sockets))
    return sockets


async def receive_alert_ids(sockets):
    return [alert["id"] for socket in sockets for alert in await socket.receive_alerts()]


async def are_job_locks_free(runtime):
    statement = text(
        "SELECT count(*) = 0 FROM pg_locks JOIN pg_database ON oid = database "
        "WHERE locktype = 'advisory' AND datname = current_database()"
    )
    async with runtime.create_session() as session:
        return await session.scalar(statement)


async def assert_one_alert_per_device(runtime, received_ids):
    assert len(received_ids) == DEVICE_COUNT
    assert sorted(received_ids) == sorted(str(event.id) for event in await load_events(runtime))


async def test_two_workers_send_each_alert_once(settings, services, devices):
    shared_services = add_fake_gateway(services)

    async with open_runtime(settings, shared_services) as first, open_runtime(settings, shared_services) as second:
        await asyncio.gather(
            *(
                run_job_chain(worker, name)
                for worker in (first, second)
                for name in ("match_severe_alerts", "send_alerts")
            )
        )
        pushed_ids = [str(alert.id) for alert in list_pushed_alerts(first)]

        await assert_one_alert_per_device(first, pushed_ids)


@pytest.mark.parametrize(
    ("completed_jobs", "killed_job"), [([], "match_severe_alerts"), (["match_severe_alerts"], "send_alerts")]
)
async def test_other_worker_completes_the_job_of_a_killed_one(runtime, settings, sockets, completed_jobs, killed_job):
    environment = {
        "DATABASE_URL": settings.database_url,
        "DATA_DIRECTORY": str(settings.data_directory),
        "SIGNING_KEY": settings.signing_key.get_secret_value(),
    }
    arguments = ["-m", "tests.support.crashing_worker", runtime.get_time().isoformat(), *completed_jobs, killed_job]
    worker = await asyncio.create_subprocess_exec(
        sys.executable, *arguments, env=os.environ | environment, cwd=Path(__file__).parents[2]
    )
    assert await worker.wait() == -signal.SIGKILL
    await wait_until(lambda: are_job_locks_free(runtime))

    await run_job_chain(runtime, killed_job, is_scheduled=True)

    await assert_one_alert_per_device(runtime, await receive_alert_ids(sockets))
    assert all(event.sent_at for event in await load_events(runtime))


async def test_alerts_sent_while_the_listener_reconnects_arrive(runtime, database_url, sockets):
    terminate_connections(database_url)

    await run_job_chain(runtime, "match_severe_alerts")

    await assert_one_alert_per_device(runtime, await receive_alert_ids(sockets))


async def test_acknowledgements_survive_a_database_restart(runtime, database_url, sockets):
    await run_job_chain(runtime, "match_severe_alerts")
    for socket, alert_id in zip(sockets, await receive_alert_ids(sockets), strict=True):
        socket.send_message({"alertIds": [alert_id]})

    await asyncio.to_thread(terminate_connections, database_url)

    async def list_acknowledged_events():
        events = await load_events(runtime)
        return all(event.acknowledged_at for event in events) and events

    assert len(await wait_until(list_acknowledged_events)) == DEVICE_COUNT


async def test_socket_dropped_before_acknowledging_gets_the_same_alert_again(runtime, devices, sockets, open_socket):
    await run_job_chain(runtime, "match_severe_alerts")
    first_ids = await receive_alert_ids(sockets)
    for socket in sockets:
        await socket.drop_connection()

    repeated_ids = await receive_alert_ids([open_socket(device) for device in devices])

    assert repeated_ids == first_ids
    await assert_one_alert_per_device(runtime, repeated_ids)
