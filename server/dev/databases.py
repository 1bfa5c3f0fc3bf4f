"""Creates development, test and benchmark databases on the PostgreSQL server at DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from rainsweep.database.engine import check_database_connection
from rainsweep.database.migrations import migrate_database

DEVELOPMENT_DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///rainsweep_dev")


def build_database_url(database_name: str) -> str:
    return make_url(DEVELOPMENT_DATABASE_URL).set(database=database_name).render_as_string(hide_password=False)


def connect_to_server() -> psycopg.Connection:
    maintenance_url = build_database_url("postgres")
    check_database_connection(maintenance_url)
    return psycopg.connect(maintenance_url, autocommit=True)


def create_database_if_missing(database_name: str) -> None:
    with connect_to_server() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(database_name)))


@contextmanager
def open_development_database() -> Iterator[str]:
    """Yield the URL of the migrated database that DATABASE_URL names."""
    if database_name := make_url(DEVELOPMENT_DATABASE_URL).database:
        create_database_if_missing(database_name)
    migrate_database(DEVELOPMENT_DATABASE_URL)
    yield DEVELOPMENT_DATABASE_URL


@contextmanager
def open_temporary_database(revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new database that is migrated to `revision`, and drop it afterwards."""
    database_name = f"rainsweep_temporary_{uuid4().hex[:12]}"
    create_database_if_missing(database_name)
    try:
        database_url = build_database_url(database_name)
        migrate_database(database_url, revision)
        yield database_url
    finally:
        with connect_to_server() as connection:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(database_name)))
