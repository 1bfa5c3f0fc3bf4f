"""The development entry point: `python -m dev`."""

import logging
import signal
import sys
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn

from dev.app import create_development_app
from dev.databases import open_development_database, open_temporary_database
from dev.scenario import Scenario
from dev.settings import build_live_settings, build_stand_in_settings
from rainsweep.database.engine import DatabaseUnreachableError
from rainsweep.logs import configure_logging


def start_development_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    live: Annotated[bool, typer.Option(help="Use the configured real upstreams.")] = False,
    temporary_database: Annotated[bool, typer.Option(help="Use a database that is dropped on exit.")] = False,
    samples_directory: Annotated[
        Path | None, typer.Option(exists=True, file_okay=False, help="Replay real radar recordings.")
    ] = None,
) -> None:
    configure_logging(logging.WARNING)
    # uvicorn raises SIGTERM again after its shutdown; the default handler would skip the cleanup below.
    signal.signal(signal.SIGTERM, lambda signal_number, frame: sys.exit(0))
    open_database = open_temporary_database if temporary_database else open_development_database
    build_settings = build_live_settings if live else build_stand_in_settings
    scenario = Scenario(datetime.now(UTC), lambda: datetime.now(UTC), samples_directory)
    try:
        # The scenario restarts with the process, so frames stored by an earlier run would not match it.
        with open_database() as database_url, TemporaryDirectory(prefix="rainsweep-") as data_directory:
            app = create_development_app(build_settings(database_url, Path(data_directory)), scenario, is_live=live)
            uvicorn.run(app, host=host, port=port, log_level="warning", timeout_graceful_shutdown=2)
    except DatabaseUnreachableError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    typer.run(start_development_server)
