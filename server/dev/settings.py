from pathlib import Path

from pydantic import SecretStr

from dev.forecast.source import STAND_IN_FORECAST_SETTINGS
from dev.operator_login import TEST_OPERATOR_SETTINGS
from dev.upstream.routes import FEED_URLS, RADAR_INDEX_URL
from rainsweep.radar.settings import RadarSettings
from rainsweep.settings import Settings


def build_live_settings(database_url: str, data_directory: Path) -> Settings:
    """Upstream URLs come from the environment, as in production."""
    return Settings(
        database_url=database_url,
        data_directory=data_directory,
        signing_key=SecretStr("development-signing-key-not-for-production"),
        operator=TEST_OPERATOR_SETTINGS,
        # Browser tests and benchmarks send everything from one address.
        requests_per_minute=10_000_000,
        registrations_per_hour=1_000_000,
    )


def build_stand_in_settings(database_url: str, data_directory: Path) -> Settings:
    upstream_settings = {
        "feeds": FEED_URLS,
        "radar": RadarSettings(index_url=RADAR_INDEX_URL),
        "forecast": STAND_IN_FORECAST_SETTINGS,
    }
    return build_live_settings(database_url, data_directory).model_copy(update=upstream_settings)
