from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query, Response

from rainsweep.api.dependencies import CurrentRuntime
from rainsweep.api.errors import NotFoundError
from rainsweep.api.schemas import Latitude, Longitude
from rainsweep.premium.auth import get_premium_device
from rainsweep.stations.cache import StationCache
from rainsweep.stations.frames import FRAME_ID_PATTERN, FrameKey
from rainsweep.stations.georeferencing import read_gate
from rainsweep.stations.scans import build_station_scan
from rainsweep.stations.schemas import GateReading, Product, RadarSite, StationListing, StationScan
from rainsweep.stations.sites import SITE_BY_ID
from rainsweep.stations.status import list_station_statuses
from rainsweep.stations.tiles import MAX_TILE_ZOOM

MAX_FRAME_COUNT = 8

router = APIRouter(prefix="/stations", tags=["stations"], dependencies=[Depends(get_premium_device)])


async def get_site(station_id: Annotated[str, Path(alias="stationId", pattern="^[A-Za-z]{4}$")]) -> RadarSite:
    if station_id.upper() not in SITE_BY_ID:
        raise NotFoundError("station_not_found", f"stationId must be an operational NEXRAD site, got {station_id}.")
    return SITE_BY_ID[station_id.upper()]


RequestedSite = Annotated[RadarSite, Depends(get_site)]


async def get_frame_key(
    site: RequestedSite, frame_id: Annotated[str, Path(alias="frameId", pattern=FRAME_ID_PATTERN)]
) -> FrameKey:
    return FrameKey.parse_frame_id(site.id, frame_id)


RequestedFrame = Annotated[FrameKey, Depends(get_frame_key)]


@router.get("")
async def list_stations(runtime: CurrentRuntime) -> list[StationListing]:
    return await list_station_statuses(runtime)


@router.get("/{stationId}/scan")
async def get_station_scan(
    site: RequestedSite,
    runtime: CurrentRuntime,
    product: Product = "reflectivity",
    tilt: Annotated[float, Query(ge=-2, le=90)] = 0.5,
    frame_count: Annotated[int, Query(alias="frameCount", ge=1, le=MAX_FRAME_COUNT)] = 1,
) -> StationScan:
    """The newest sweeps of `product`, at the station's tilt that is nearest to `tilt`."""
    return await build_station_scan(runtime, site, product, tilt, frame_count)


@router.get(
    "/{stationId}/frames/{frameId}/tiles/{z}/{x}/{y}.png",
    response_class=Response,
    responses={200: {"content": {"image/png": {}}}},
)
async def get_station_tile(
    key: RequestedFrame, z: Annotated[int, Path(ge=0, le=MAX_TILE_ZOOM)], x: int, y: int, runtime: CurrentRuntime
) -> Response:
    if not (0 <= x < 2**z and 0 <= y < 2**z):
        raise NotFoundError("tile_not_found", f"x and y must be from 0 to {2**z - 1} at zoom {z}.")
    png = await runtime.get_component(StationCache).load_tile(key, z, x, y)
    return Response(png, media_type="image/png")


@router.get("/{stationId}/frames/{frameId}/gate")
async def get_gate_reading(key: RequestedFrame, lat: Latitude, lon: Longitude, runtime: CurrentRuntime) -> GateReading:
    """The measurement above a point."""
    return read_gate(await runtime.get_component(StationCache).require_sweep(key), lat, lon)
