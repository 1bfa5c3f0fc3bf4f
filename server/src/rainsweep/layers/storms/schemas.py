from typing import Annotated, Literal

from pydantic import AwareDatetime, Field, computed_field

from rainsweep.api.schemas import ApiModel, Coordinates
from rainsweep.geometry import MultiPolygon
from rainsweep.layers.storms.classification import Basin, Category, Classification, classify_wind, locate_basin

MIN_PRESSURE_MB = 800
MAX_PRESSURE_MB = 1100

Agency = Literal["NHC", "JTWC"]
WindKt = Annotated[int, Field(ge=0, le=250)]
PressureMb = Annotated[int, Field(ge=MIN_PRESSURE_MB, le=MAX_PRESSURE_MB)]

STORM_ID_PATTERN = r"^[a-z]{2}[0-9]{6}$"


class TrackPoint(Coordinates):
    time: AwareDatetime
    wind_kt: WindKt
    pressure_mb: PressureMb | None = None
    is_tropical: bool = Field(default=True, description="False for a disturbance, remnant low or extratropical low.")

    @computed_field  # type: ignore[prop-decorator]
    @property
    def category(self) -> Category:
        return classify_wind(self.wind_kt)


class StormMovement(ApiModel):
    direction_degrees: int = Field(ge=0, le=360, description="The heading, clockwise from north.")
    speed_kt: int = Field(ge=0, le=150)


class StormSummary(Coordinates):
    """The fields that every user may read."""

    id: str = Field(pattern=STORM_ID_PATTERN, description="The ATCF id, which both agencies share: al142024.")
    former_id: str | None = Field(default=None, description="The id before the storm was renumbered in a new basin.")
    name: str
    basin: Basin = Field(description="The basin of origin.")
    agency: Agency
    classification: Classification
    wind_kt: WindKt = Field(description="The maximum 1-minute sustained wind.")
    pressure_mb: PressureMb | None = None
    movement: StormMovement | None = None
    updated_at: AwareDatetime = Field(description="The time of the advisory's position.")
    track: list[TrackPoint] = Field(default=[], description="Oldest first, ending at the current position.")

    @computed_field  # type: ignore[prop-decorator]
    @property
    def category(self) -> Category:
        return classify_wind(self.wind_kt)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def current_basin(self) -> Basin:
        return locate_basin(self.basin, self.lat, self.lon)


class Storm(StormSummary):
    """Adds the premium products. Each has its own time, because it can lag the advisory."""

    cone: MultiPolygon | None = None
    cone_issued_at: AwareDatetime | None = None
    forecast_points: list[TrackPoint] = Field(default=[])
    forecast_issued_at: AwareDatetime | None = None
    synopsis: str | None = Field(default=None, description="Official text. Blank lines separate paragraphs.")
    synopsis_issued_at: AwareDatetime | None = None


class StormsResponse(ApiModel):
    updated_at: AwareDatetime
    storms: list[StormSummary]
    unavailable_agencies: list[Agency] = Field(description="Their basins may have storms that are missing or outdated.")
