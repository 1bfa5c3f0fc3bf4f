from typing import Annotated

from pydantic import AwareDatetime, Field

from rainsweep.api.schemas import ApiModel, Latitude, Longitude


class Fire(ApiModel):
    id: str
    name: str
    acres: Annotated[float, Field(ge=0)] | None
    contained_pct: Annotated[float, Field(ge=0, le=100)] | None
    lat: Latitude
    lon: Longitude
    updated_at: AwareDatetime
    discovered_at: AwareDatetime | None
    county: str | None
    # The postal abbreviation.
    state: str | None
    cause: str | None
    personnel_count: int | None


class FiresResponse(ApiModel):
    updated_at: AwareDatetime
    fires: list[Fire]
