import pytest
from typer.testing import CliRunner

from rainsweep.cli import cli


@pytest.mark.parametrize("command", ["api", "worker"])
@pytest.mark.parametrize("signing_key", [None, ""])
def test_process_refuses_to_start_without_signing_key(command, signing_key, database_url, tmp_path):
    environment = {"DATABASE_URL": database_url, "DATA_DIRECTORY": str(tmp_path), "SIGNING_KEY": signing_key}

    result = CliRunner().invoke(cli, [command], env=environment)

    assert result.exit_code == 1
    assert "SIGNING_KEY" in result.stderr


def test_unreachable_database_gives_one_line_with_the_fix(tmp_path):
    result = CliRunner().invoke(cli, ["migrate"], env={"DATABASE_URL": f"postgresql:///rainsweep?host={tmp_path}"})

    assert len(result.stderr.splitlines()) == 1
    assert "Start PostgreSQL, or set DATABASE_URL" in result.stderr


def test_parse_feed_refuses_an_unknown_format():
    result = CliRunner().invoke(cli, ["parse-feed", "unknown", __file__])

    assert "FORMAT must be one of" in result.stderr
