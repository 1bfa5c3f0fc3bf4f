import pytest
import typer

from dev.upstream.routes import FEED_URLS
from rainsweep.cli import load_settings
from rainsweep.settings import Settings

VALID_URL = "https://upstream.test/data"


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch, session_database_url, tmp_path):
    monkeypatch.setenv("DATABASE_URL", session_database_url)
    monkeypatch.setenv("DATA_DIRECTORY", str(tmp_path))
    monkeypatch.setenv("SIGNING_KEY", "k" * 32)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("RADAR__INDEX_URL", "not a url"),
        ("STATIONS__BUCKET_URL", "bucket"),
        ("STATIONS__CHUNK_BUCKET_URL", "s3://bucket"),
        ("FEEDS__NWS_ALERT", VALID_URL),
        ("RADAR__INDEX", VALID_URL),
        ("STATIONS__BUCKET", VALID_URL),
        ("FORECAST__URL", VALID_URL),
        ("OPERATOR__PASSWORD", "secret"),
        ("OPERATOR__MAIL__USER", "operator"),
    ],
)
def test_invalid_or_misspelled_variable_is_refused_by_name(monkeypatch, capsys, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(typer.Exit):
        load_settings(Settings)

    assert f"{name}:" in capsys.readouterr().err


def test_every_stand_in_feed_is_accepted(monkeypatch):
    for name, url in FEED_URLS.items():
        monkeypatch.setenv(f"FEEDS__{name.upper()}", url)

    assert load_settings(Settings).feeds == FEED_URLS
