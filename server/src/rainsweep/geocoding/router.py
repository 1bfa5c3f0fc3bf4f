"""The routes are synchronous, so FastAPI runs them in its thread pool."""

from typing import Annotated

from fastapi import APIRouter, Query

from rainsweep.api.errors import InvalidRequestError
from rainsweep.api.schemas import Coordinates, Latitude, Longitude
from rainsweep.geocoding.schemas import GeocodingResult
from rainsweep.geocoding.service import describe_point, find_locations

MAX_QUERY_LENGTH = 120

router = APIRouter(prefix="/geocoding", tags=["geocoding"])


@router.get("/search")
def search_locations(
    query: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)],
    lat: Latitude | None = None,
    lon: Longitude | None = None,
) -> list[GeocodingResult]:
    """Find a town, a US ZIP code or coordinates, best match first. Towns near `lat` and `lon` rank higher."""
    if (lat is None) != (lon is None):
        raise InvalidRequestError("invalid_request", "lat and lon must be given together.")
    return find_locations(query, None if lat is None or lon is None else Coordinates(lat=lat, lon=lon))


@router.get("/reverse")
def reverse_geocode(point: Annotated[Coordinates, Query()]) -> GeocodingResult:
    """Name the point after the nearest town within 100 km, or else by its coordinates. Its position is kept."""
    return describe_point(point)
