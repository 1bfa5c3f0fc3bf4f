from alembic import context
from sqlalchemy import NullPool, create_engine

# The API and the worker together import every table.
import rainsweep.app
import rainsweep.worker  # noqa: F401
from rainsweep.database.base import Base
from rainsweep.database.engine import build_driver_url
from rainsweep.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
