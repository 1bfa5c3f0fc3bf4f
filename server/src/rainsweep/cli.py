"""The `rainsweep` command."""

import asyncio
import json
from pathlib import Path
from typing import Annotated, Any, NoReturn, TypeVar

import typer
import uvicorn
from fastapi import FastAPI
from pydantic import ValidationError

from rainsweep.app import build_api, create_app
from rainsweep.database.engine import DatabaseUnreachableError, check_database_connection
from rainsweep.database.migrations import migrate_database
from rainsweep.layers.parsing import describe_error
from rainsweep.layers.registry import LAYERS
from rainsweep.logs import configure_logging
from rainsweep.operator.cli import operator_cli
from rainsweep.production import create_production_services
from rainsweep.settings import DatabaseSettings, Settings
from rainsweep.stations.parser import STATION_PARSERS
from rainsweep.worker import run_worker

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

MAX_WEBSOCKET_MESSAGE_BYTES = 16_384
SERVER_OPTIONS: dict[str, Any] = {
    # At the info level uvicorn logs request URLs, which hold coordinates.
    "log_level": "warning",
    "access_log": False,
    "ws_max_size": MAX_WEBSOCKET_MESSAGE_BYTES,
    "ws_per_message_deflate": False,
}
PARSERS = {**{name: parser for layer in LAYERS for name, parser in layer.parsers.items()}, **STATION_PARSERS}

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(operator_cli)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Exit with one line if a variable is invalid or the database is unreachable."""
    try:
        settings = settings_type()
        check_database_connection(settings.database_url)
    except ValidationError as error:
        problems = [f"{'__'.join(map(str, item['loc'])).upper()}: {item['msg']}" for item in error.errors()]
        exit_with_error(f"Invalid configuration. {'; '.join(problems)}")
    except DatabaseUnreachableError as error:
        exit_with_error(str(error))
    return settings


def create_production_app() -> FastAPI:
    configure_logging()
    return create_app(Settings(), create_production_services())


@cli.command("api")
def start_api(host: str = "127.0.0.1", port: int = 8000, processes: int = 1) -> None:
    """Serve the HTTP and WebSocket API."""
    load_settings(Settings)
    uvicorn.run(
        "rainsweep.cli:create_production_app", factory=True, host=host, port=port, workers=processes, **SERVER_OPTIONS
    )


@cli.command("worker")
def start_worker() -> None:
    """Run the ingestion and alert jobs."""
    settings = load_settings(Settings)
    configure_logging()
    asyncio.run(run_worker(settings, create_production_services()))


@cli.command("migrate")
def apply_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    migrate_database(load_settings(DatabaseSettings).database_url)


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(build_api().openapi(), indent=2))


@cli.command("parse-feed")
def parse_feed(
    format_name: Annotated[str, typer.Argument(metavar="FORMAT", help=", ".join(PARSERS))],
    path: Annotated[Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False)],
) -> None:
    """Print the normalized records of a saved upstream response as a JSON array."""
    if format_name not in PARSERS:
        exit_with_error(f"FORMAT must be one of {', '.join(PARSERS)}, got {format_name!r}")
    try:
        feed = PARSERS[format_name](path.read_bytes())
    except ValueError as error:
        exit_with_error(f"{path} is not valid {format_name}: {describe_error(error)}")
    typer.echo(json.dumps([record.model_dump(mode="json") for record in feed.records], indent=2))
    if feed.skipped_count:
        typer.echo(f"Skipped invalid records: {feed.skipped_count}", err=True)
