from uuid import uuid4

import pytest

from rainsweep.devices.models import DeviceRow
from rainsweep.jobs.runner import run_job
from rainsweep.radar.jobs import INGEST_RADAR
from rainsweep.radar.settings import RadarSettings
from tests.support.radar import TOPEKA
from tests.support.radar_provider import FakeRadarProvider


@pytest.fixture
def radar_overrides():
    return {}


@pytest.fixture
def settings(settings, radar_overrides):
    values = {"index_url": "https://radar.test/public/weather-maps.json", "wait_timeout_seconds": 0, **radar_overrides}
    return settings.model_copy(update={"radar": RadarSettings(**values)})


@pytest.fixture
def upstream(clock):
    return FakeRadarProvider(clock, TOPEKA)


@pytest.fixture
def run_ingestion(runtime):
    return lambda: run_job(runtime, INGEST_RADAR)


@pytest.fixture
def add_alert_device(runtime):
    async def insert_device(lat, lon):
        now = runtime.get_time()
        async with runtime.create_session.begin() as session:
            session.add(
                DeviceRow(id=uuid4(), platform="ios", created_at=now, last_lat=lat, last_lon=lon, last_fix_at=now)
            )

    return insert_device
