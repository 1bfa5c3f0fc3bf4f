from typing import Literal

from pydantic import AwareDatetime, Field

from rainsweep.api.schemas import ApiModel, Coordinates
from rainsweep.geometry import MultiLineString

FrontKind = Literal["cold", "warm", "stationary", "occluded", "trough"]
FrontStrength = Literal["weak", "moderate", "strong"]
PressureCenterKind = Literal["high", "low"]


class Front(ApiModel):
    kind: FrontKind
    strength: FrontStrength | None
    line: MultiLineString = Field(description="The front advances to the left of the line's direction.")
    valid_at: AwareDatetime


class PressureCenter(Coordinates):
    kind: PressureCenterKind
    pressure_mb: int | None
    valid_at: AwareDatetime


SurfaceFeature = Front | PressureCenter


class FrontsResponse(ApiModel):
    updated_at: AwareDatetime
    valid_at: AwareDatetime = Field(description="The time that the analysis describes.")
    fronts: list[Front]
    pressure_centers: list[PressureCenter]
