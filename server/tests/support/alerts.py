"""Helpers for tests of alerts. Default locations are in Topeka."""

from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import insert, select

from dev.push_gateway import FakePushGateway
from rainsweep.alerts.events import AlertDraft, insert_events
from rainsweep.alerts.models import AlertEventRow
from rainsweep.api.tokens import create_token
from rainsweep.devices.models import DeviceRow
from rainsweep.jobs.models import JobRunRow
from rainsweep.jobs.runner import run_job_and_dependents
from rainsweep.push.gateway import get_push_gateway
from rainsweep.worker import JOBS
from tests.support.devices import RegisteredDevice, register_device
from tests.support.hazards import ALERTS_URL, QUAKES_URL, encode_features

STORMS_URL = "https://storms.test/CurrentStorms.json"
ALERT_FEED_URLS = {"nws_alerts": ALERTS_URL, "usgs_quakes": QUAKES_URL, "nhc_storms": STORMS_URL}


def add_fake_gateway(services):
    gateway = FakePushGateway()
    return replace(services, create_push_gateway=lambda runtime: gateway)


def list_pushed_alerts(runtime):
    return [message.alert for message in get_push_gateway(runtime).sent_messages]


def list_pushed_titles(runtime):
    return [alert.title for alert in list_pushed_alerts(runtime)]


async def register_recipient(client, lat=39.05, lon=-95.68):
    device = await register_device(client)
    (await client.put("/push/registration", headers=device.headers)).raise_for_status()
    await move_device(client, device, lat, lon)
    return device


async def insert_recipients(runtime, count):
    """Faster than `register_recipient`, for tests that need many."""
    now = runtime.get_time()
    device_ids = [uuid4() for _ in range(count)]
    shared_values = {"platform": "ios", "created_at": now, "last_lat": 39.05, "last_lon": -95.68, "last_fix_at": now}
    async with runtime.create_session.begin() as session:
        rows = [{"id": device_id, "push_token": device_id.hex, **shared_values} for device_id in device_ids]
        await session.execute(insert(DeviceRow), rows)
    return [RegisteredDevice(value, create_token(runtime.settings, "device", str(value))) for value in device_ids]


async def move_device(client, device, lat=39.05, lon=-95.68):
    (await client.put("/devices/me/location", json={"lat": lat, "lon": lon}, headers=device.headers)).raise_for_status()


async def update_prefs(client, device, **changes):
    prefs = (await client.get("/alerts/prefs", headers=device.headers)).json()
    (await client.put("/alerts/prefs", json=prefs | changes, headers=device.headers)).raise_for_status()


async def list_alerts(client, device, **params):
    return (await client.get("/alerts", params=params, headers=device.headers)).raise_for_status().json()


def build_draft(now, *devices, **fields):
    defaults = {
        "device_ids": [device.id for device in devices],
        "kind": "quake",
        "source_id": str(uuid4()),
        "title": "Magnitude 5.2 earthquake",
        "body": "10 km away.",
        "expires_at": now + timedelta(minutes=30),
    }
    return AlertDraft(**defaults | fields)


async def create_events(runtime, *devices, **fields):
    async with runtime.create_session.begin() as session:
        return await insert_events(session, [build_draft(runtime.get_time(), *devices, **fields)], runtime.get_time())


async def load_events(runtime):
    async with runtime.create_session() as session:
        return list(await session.scalars(select(AlertEventRow).order_by(AlertEventRow.sequence_number)))


async def run_job_chain(runtime, job_name, *, is_scheduled=False):
    """Run a job and those that follow it, as the worker does, and fail if any of them failed."""
    job = next(job for job in JOBS if job.name == job_name)
    await run_job_and_dependents(runtime, job, JOBS, is_scheduled=is_scheduled)
    async with runtime.create_session() as session:
        errors = list(await session.scalars(select(JobRunRow.error).where(JobRunRow.error.is_not(None))))
    assert not errors, errors


async def ingest_warnings(runtime, *features):
    runtime.services.upstream_transport.set_response(ALERTS_URL, content=encode_features(*features))
    await run_job_chain(runtime, "ingest_nws_alerts")


async def ingest_quakes(runtime, *features):
    runtime.services.upstream_transport.set_response(QUAKES_URL, content=encode_features(*features))
    await run_job_chain(runtime, "ingest_usgs_quakes")


async def ingest_storms(runtime, *overrides):
    """Each argument holds the fields in which one entry of NHC's list differs from Milton as a tropical storm."""
    entry = {
        "id": "al142026",
        "name": "Milton",
        "classification": "TS",
        "intensity": "50",
        "latitudeNumeric": 22.5,
        "longitudeNumeric": -94.0,
        "lastUpdate": runtime.get_time().isoformat(),
    }
    storm_list = {"activeStorms": [entry | fields for fields in overrides]}
    runtime.services.upstream_transport.set_response(STORMS_URL, json=storm_list)
    await run_job_chain(runtime, "ingest_nhc_storms")
