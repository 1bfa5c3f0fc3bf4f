"""Synthetic radar. A weather function maps (east_km, north_km, minutes from now) to dBZ."""

import numpy as np

from rainsweep.radar.future_area import FutureArea
from rainsweep.radar.mercator import compute_km_per_pixel
from rainsweep.radar.palette import NO_ECHO_DBZ, convert_dbz_to_codes
from rainsweep.radar.store import RadarStore

TOPEKA = (39.048, -95.678)
PARIS = (48.857, 2.352)


def build_uniform_weather(dbz):
    return lambda east_km, north_km, minutes: dbz


DRY = build_uniform_weather(NO_ECHO_DBZ)
NO_COVERAGE = build_uniform_weather(np.nan)


def build_rain_band(arrival_minutes=25, duration_minutes=16, dbz=33):
    """A north-south band that moves east at 1 km a minute, with a texture that the nowcast can track."""

    def compute_dbz(east_km, north_km, minutes):
        depth_km = minutes - arrival_minutes - east_km
        is_inside = (depth_km >= 0) & (depth_km < duration_minutes) & (np.abs(north_km) < 100)
        return np.where(is_inside, dbz + 2 * np.sin(depth_km / 7) * np.sin(north_km / 5), NO_ECHO_DBZ)

    return compute_dbz


def draw_weather_tile(grid, tile, lat, lon, compute_dbz, minutes, is_snow=False):
    """Return the pixel codes of `tile` for weather whose origin is (lat, lon)."""
    [(y, x)] = grid.project_points(lat, lon)
    km_per_pixel = compute_km_per_pixel(lat, grid.world_size)
    centers = np.arange(grid.tile_size) + 0.5
    half_world = grid.world_size / 2
    east_km = ((tile.x * grid.tile_size + centers - x + half_world) % grid.world_size - half_world) * km_per_pixel
    north_km = (y - tile.y * grid.tile_size - centers) * km_per_pixel
    dbz = np.float32(compute_dbz(np.float32(east_km)[None, :], np.float32(north_km)[:, None], minutes))
    return convert_dbz_to_codes(np.broadcast_to(dbz, (grid.tile_size, grid.tile_size)), is_snow)


async def store_radar_frames(
    runtime, lat, lon, compute_dbz=DRY, *, frame_minutes=(-30, -20, -10, 0), is_snow=False, wide=False
):
    """Store frames as ingestion would, for the location's region or, if `wide`, for its future radar image."""
    store = runtime.get_component(RadarStore)
    grid = store.grid
    regions = FutureArea.from_location(grid, lat, lon).list_regions() if wide else [grid.find_region(lat, lon)]
    for minutes in frame_minutes:
        timestamp = int(runtime.get_time().timestamp() + minutes * 60)
        for tile in grid.list_tiles(regions):
            codes = draw_weather_tile(grid, tile, lat, lon, compute_dbz, minutes, is_snow)
            await store.frames.write_tile(timestamp, tile, codes)


async def request_forecast(client, lat=TOPEKA[0], lon=TOPEKA[1]):
    return await client.get("/minute-forecast", params={"lat": lat, "lon": lon})


async def fetch_summary(client, *location):
    return (await request_forecast(client, *location)).raise_for_status().json()["summary"]


async def fetch_error(client, *location):
    response = await request_forecast(client, *location)
    return response.status_code, response.json()["code"]
