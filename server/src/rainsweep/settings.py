"""Configuration, read from environment variables. `__` separates a section from its field: RADAR__INDEX_URL."""

from pathlib import Path
from typing import Annotated

from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from rainsweep.forecast.settings import ForecastSettings
from rainsweep.operator.settings import OperatorSettings
from rainsweep.radar.settings import RadarSettings
from rainsweep.stations.settings import StationSettings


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
    feeds: dict[str, Annotated[str, Field(pattern=r"^https?://[^/\s]")]] = {}

    radar: RadarSettings = RadarSettings()
    forecast: ForecastSettings = ForecastSettings()
    stations: StationSettings = StationSettings()
    operator: OperatorSettings = OperatorSettings()
