"""Data that a release has stored must open in every later one."""

from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID

import psycopg
import pytest
from alembic import command
from psycopg.rows import dict_row

from dev.databases import open_temporary_database
from rainsweep.api.tokens import create_token
from rainsweep.database.migrations import build_alembic_config, migrate_database
from tests.support.alerts import list_alerts, load_events, run_job_chain
from tests.support.devices import RegisteredDevice

ROWS_PATH = Path(__file__).with_name("revision_0001_rows.sql")
DEVICE_ID = UUID(int=1)


def read_first_rows(database_url):
    with psycopg.connect(database_url, row_factory=dict_row) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        names = {table["tablename"] for table in tables} - {"alembic_version"}
        return {name: connection.execute(f'SELECT * FROM "{name}"').fetchone() for name in names}


@pytest.fixture
def first_revision_url():
    with open_temporary_database(revision="0001") as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(ROWS_PATH.read_text())
        yield database_url


@pytest.fixture
def database_url(first_revision_url):
    migrate_database(first_revision_url)
    return first_revision_url


@pytest.fixture
def device(settings):
    return RegisteredDevice(DEVICE_ID, create_token(settings, "device", str(DEVICE_ID)))


def test_upgrade_keeps_every_stored_value(first_revision_url):
    expected_rows = read_first_rows(first_revision_url)

    migrate_database(first_revision_url)

    rows = read_first_rows(first_revision_url)
    assert {
        name: {column: rows[name][column] for column in row} for name, row in expected_rows.items()
    } == expected_rows


def test_downgrade_restores_the_stored_rows(first_revision_url):
    expected_rows = read_first_rows(first_revision_url)
    migrate_database(first_revision_url)

    command.downgrade(build_alembic_config(first_revision_url), "0001")

    assert read_first_rows(first_revision_url) == expected_rows


async def test_upgraded_device_reads_its_alerts(client, device):
    [alert] = (await list_alerts(client, device))["alerts"]

    assert (alert["title"], alert["officialText"]) == ("Tornado Warning", "Take cover now.")


async def test_alert_that_was_unsent_before_the_upgrade_is_sent(runtime, clock):
    await run_job_chain(runtime, "send_alerts")

    assert [event.sent_at for event in await load_events(runtime)] == [clock.time]


async def test_old_device_is_not_pruned_right_after_the_upgrade(client, runtime, clock, device):
    clock.time = datetime.now(UTC)

    await run_job_chain(runtime, "prune_devices")

    assert len((await client.get("/places", headers=device.headers)).json()["places"]) == 1
