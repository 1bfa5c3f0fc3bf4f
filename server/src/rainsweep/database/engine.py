import psycopg
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine


class DatabaseUnreachableError(Exception):
    pass


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=10,
        # Each running job holds a connection for its lock, and all jobs start together.
        max_overflow=25,
        pool_pre_ping=True,
        connect_args={"options": "-c timezone=UTC"},
        # Statement parameters include coordinates and tokens, which must stay out of logs.
        hide_parameters=True,
    )


def check_database_connection(database_url: str) -> None:
    try:
        psycopg.connect(database_url, connect_timeout=5).close()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise DatabaseUnreachableError(
            f"Cannot connect to PostgreSQL at {make_url(database_url)} ({reason}). "
            "Start PostgreSQL, or set DATABASE_URL to a running server."
        ) from error
