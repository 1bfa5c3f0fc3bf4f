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


def test_feed_url_without_a_scheme_is_refused_by_name():
    environment = {"FEEDS__USGS_QUAKES": "quakes.test/all_month.geojson", "SIGNING_KEY": None}

    assert "FEEDS__USGS_QUAKES" in CliRunner().invoke(cli, ["worker"], env=environment).stderr


@pytest.mark.parametrize(
    ("content", "expected_reason"),
    [("[]", "body: Input should be an object"), ('{"features": [{}]}', "missing key 'properties'")],
)
def test_parse_feed_names_the_fault_in_one_line(tmp_path, content, expected_reason):
    path = tmp_path / "quakes.json"
    path.write_text(content)

    [line] = CliRunner().invoke(cli, ["parse-feed", "usgs-quakes", str(path)]).stderr.splitlines()

    assert line.endswith(expected_reason)
