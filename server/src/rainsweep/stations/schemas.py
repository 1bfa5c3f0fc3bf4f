from typing import Literal

from pydantic import AwareDatetime, Field

from rainsweep.api.schemas import ApiModel, Coordinates

Product = Literal["reflectivity", "velocity", "correlation"]


class RadarSite(Coordinates):
    id: str
    name: str
    state: str
    state_name: str


class StationListing(RadarSite):
    status: Literal["online", "offline", "unknown"]


class RadarStation(Coordinates):
    id: str
    name: str
    tilts: list[float] = Field(description="The elevation angles of the newest volume in degrees, ascending.")
    last_scan_at: AwareDatetime = Field(description="The start of the newest volume.")


class StationFrame(ApiModel):
    id: str
    kind: Literal["station"] = "station"
    station_id: str
    time: AwareDatetime
    tilt: float
    product: Product
    tile_url_template: str = Field(description="512 px tiles, relative to the API's address. They need the token.")
    range_km: float


class ColorStop(ApiModel):
    value: float
    color: str = Field(description="#RRGGBB")
    opacity: float = 1


class StationScan(ApiModel):
    station: RadarStation
    frames: list[StationFrame] = Field(min_length=1, description="Oldest first.")
    color_stops: list[ColorStop]
    is_newest_volume_unusable: bool = Field(description="If true, `station` and `frames` are from earlier volumes.")


class GateReading(ApiModel):
    status: Literal["measured", "no_echo", "range_folded", "out_of_range"]
    value: float | None = Field(description="dBZ, m/s away from the station, or the correlation coefficient.")
    distance_km: float
    azimuth_degrees: float
    beam_height_km: float = Field(description="Above the antenna.")
