"""Runs `alembic check` on a temporary database: fails if the models differ from the migrated schema."""

from alembic import command

from dev.databases import open_temporary_database
from rainsweep.database.migrations import build_alembic_config

with open_temporary_database() as database_url:
    command.check(build_alembic_config(database_url))
