import os
from dataclasses import replace
from pathlib import Path

import httpx
import psycopg
import pytest
import stamina

from dev.databases import open_temporary_database
from rainsweep.app import create_app
from rainsweep.database.base import Base
from rainsweep.production import create_production_services
from rainsweep.settings import Settings
from tests.support.clock import FakeClock
from tests.support.devices import register_device
from tests.support.upstream import FakeUpstream


def pytest_runtest_setup(item):
    if item.get_closest_marker("recorded") and not os.environ.get("SAMPLES_DIRECTORY"):
        pytest.skip("SAMPLES_DIRECTORY is not set")


@pytest.fixture(scope="session")
def samples_directory():
    return Path(os.environ["SAMPLES_DIRECTORY"])


@pytest.fixture(scope="session", autouse=True)
def disable_retry_delays():
    stamina.set_testing(True, attempts=10, cap=True)


@pytest.fixture(scope="session")
def session_database_url():
    with open_temporary_database() as database_url:
        yield database_url


@pytest.fixture
def database_url(session_database_url):
    """Jobs, locks and notifications need real commits, so tables are emptied instead of rolled back."""
    with psycopg.connect(session_database_url) as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(f'DELETE FROM "{table.name}"')
    return session_database_url


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(database_url=database_url, data_directory=tmp_path / "data", signing_key="k" * 32)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def upstream():
    return FakeUpstream()


@pytest.fixture
def services(clock, upstream):
    return replace(create_production_services(), get_time=clock.get_time, upstream_transport=upstream)


@pytest.fixture
async def app(settings, services):
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
async def client(app):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api.test") as client:
        yield client


@pytest.fixture
async def device(client):
    return await register_device(client)
