from typing import Literal

from pydantic import AwareDatetime, Field

from rainsweep.api.schemas import ApiModel

# 10 m above the ground, and 250 hPa.
WindLevel = Literal["surface", "jet"]


class WindField(ApiModel):
    """A global grid in row-major order. Rows run from 90°N to 90°S, and columns eastward from 0°E."""

    updated_at: AwareDatetime = Field(description="When the model cycle was ingested.")
    valid_at: AwareDatetime
    level: WindLevel
    spacing_deg: float
    mps_per_unit: float = Field(description="Multiply a component by this to get metres per second.")
    eastward: str = Field(description="One signed byte per grid point, in base64.")
    northward: str = Field(description="One signed byte per grid point, in base64.")
