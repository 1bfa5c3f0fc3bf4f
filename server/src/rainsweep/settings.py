"""Configuration, read from environment variables. `__` separates a section from its field: RADAR__INDEX_URL."""

from pathlib import Path

from pydantic import Field, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from rainsweep.forecast.settings import ForecastSettings
from rainsweep.operator.settings import OperatorSettings
from rainsweep.radar.settings import RadarSettings
from rainsweep.setting_types import UpstreamUrl
from rainsweep.stations.settings import StationSettings

# The layers import this module, so the names cannot be read from their registry.
FEED_NAMES = (
    "awc_airmets",
    "awc_international_sigmets",
    "awc_metars",
    "awc_sigmets",
    "filed_route",
    "jtwc_storms",
    "nhc_storms",
    "nhc_synopsis",
    "nhc_track",
    "nws_alerts",
    "readsb_aircraft",
    "readsb_trace",
    "usgs_quakes",
    "wfigs_fires",
    "wpc_fronts",
)


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_nested_delimiter="__", hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    # python-jose accepts an empty key, so the length is enforced here.
    signing_key: SecretStr = Field(min_length=32)
    data_directory: Path
    user_agent: str = "Rainsweep/1.0"
    requests_per_minute: PositiveInt = 1800
    registrations_per_hour: PositiveInt = 120
    # URL by feed name, for example FEEDS__USGS_QUAKES. A layer without one reports that it is unavailable.
    feeds: dict[str, UpstreamUrl] = {}

    radar: RadarSettings = RadarSettings()
    forecast: ForecastSettings = ForecastSettings()
    stations: StationSettings = StationSettings()
    operator: OperatorSettings = OperatorSettings()

    @field_validator("feeds")
    @classmethod
    def validate_feed_names(cls, feeds: dict[str, str]) -> dict[str, str]:
        if unknown_variables := [f"FEEDS__{name.upper()}" for name in feeds if name not in FEED_NAMES]:
            raise ValueError(f"{', '.join(unknown_variables)}: name must be one of {', '.join(FEED_NAMES).upper()}")
        return feeds
