from pydantic import AwareDatetime

from rainsweep.api.schemas import ApiModel, Latitude, Longitude


class Quake(ApiModel):
    id: str
    mag: float
    # Negative above sea level.
    depth_km: float
    lat: Latitude
    lon: Longitude
    time: AwareDatetime
    place: str
    # "earthquake", or another seismic source such as "quarry blast".
    type: str


class QuakeRecord(Quake):
    # Includes `id`, which changes to another of these when a different network takes over the event.
    ids: list[str]


class QuakesResponse(ApiModel):
    updated_at: AwareDatetime
    quakes: list[Quake]
