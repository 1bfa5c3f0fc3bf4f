from typing import Annotated, Literal

from pydantic import AwareDatetime, Field

from rainsweep.api.schemas import ApiModel, Coordinates
from rainsweep.forecast.schemas import Condition
from rainsweep.units import TemperatureUnit

MIN_TILE_SIZE = 96
MAX_TILE_SIZE = 512

TileSize = Annotated[int, Field(ge=MIN_TILE_SIZE, le=MAX_TILE_SIZE, description="In pixels.")]


class WatchQuery(Coordinates):
    hour_cycle: Literal["h12", "h23"] = Field(default="h12", description="h12 gives 6:05 PM and h23 gives 18:05.")


class RadarTileQuery(WatchQuery):
    width: TileSize
    height: TileSize
    shape: Literal["rectangular", "round"] = "rectangular"
    scale: float | None = Field(default=None, ge=1, le=3, description="Pixels per point. Omit it for a whole face.")


class ConditionsQuery(WatchQuery):
    temperature_unit: TemperatureUnit = "fahrenheit"


class WatchWeather(ApiModel):
    condition: Condition
    is_daytime: bool
    label: str
    temperature: str
    high: str
    low: str


class WatchRain(ApiModel):
    status: Literal["dry", "possible", "starting", "raining", "not_covered", "unavailable"]
    label: str = Field(description='Counts from `issuedAt`: "Rain in 25 min".')
    clock_label: str = Field(description='Stays true between refreshes: "Rain at 6:25 AM".')


class WatchWarning(ApiModel):
    status: Literal["active", "none", "not_covered", "unavailable"]
    label: str | None = Field(description="Null only when `status` is `none`.")
    detail: str | None = None


class WatchConditions(ApiModel):
    issued_at: AwareDatetime
    location_name: str
    weather: WatchWeather | None = Field(description="Null when the forecast is unavailable.")
    rain: WatchRain
    warning: WatchWarning
