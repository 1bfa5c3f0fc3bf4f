import asyncio
import io

import numpy as np
import pytest
from PIL import Image

from benchmarks.minute_forecast import FRAME_TIME, store_recorded_frame
from dev.upstream.radar.recorded import RecordedRadar
from rainsweep.radar.palette import COLOR_TABLE, NO_ECHO_DBZ, convert_dbz_to_codes
from rainsweep.radar.store import RadarStore
from rainsweep.watch import colors, radar_tiles
from rainsweep.watch.viewport import SPAN_KM
from tests.support.radar import NO_COVERAGE, TOPEKA, build_uniform_weather, store_radar_frames

SIZE = 400
PIXELS_PER_KM = SIZE / SPAN_KM
MIAMI = (25.77, -80.19)
FINNISH_LAKES = (62, 28)
KENTUCKY_FLOOD = (37.25, -83.19)


async def request_tile(client, location=TOPEKA, headers=None, **params):
    params = {"lat": location[0], "lon": location[1], "width": SIZE, "height": SIZE, **params}
    return await client.get("/watch/radar.png", params=params, headers=headers)


async def fetch_pixels(client, location=TOPEKA, **params):
    response = (await request_tile(client, location, **params)).raise_for_status()
    return np.asarray(Image.open(io.BytesIO(response.content), formats=["PNG"]).convert("RGB"), int)


def find_color(pixels, color):
    """The tolerance allows for palette quantization."""
    return np.abs(pixels - color).max(axis=-1) <= 8


def get_pixel(pixels, east_km, north_km=0):
    return pixels[round(SIZE / 2 - north_km * PIXELS_PER_KM), round(SIZE / 2 + east_km * PIXELS_PER_KM)]


def get_radar_color(dbz, is_snow=False):
    return COLOR_TABLE[convert_dbz_to_codes(np.float32([dbz]), is_snow)][0, :3]


def build_storm(storm_east_km, storm_north_km):
    def compute_dbz(east_km, north_km, minutes):
        return np.where(np.hypot(east_km - storm_east_km, north_km - storm_north_km) < 10, 52, NO_ECHO_DBZ)

    return compute_dbz


def generate_scattered_storms(east_km, north_km, minutes):
    return np.random.default_rng(0).uniform(0, 70, (256, 256)).repeat(2, axis=0).repeat(2, axis=1)


@pytest.mark.parametrize(("width", "height"), [(198, 242), (454, 454), (96, 512), (512, 96), (96, 96)])
async def test_tile_has_the_requested_size(client, runtime, width, height):
    await store_radar_frames(runtime, *TOPEKA)

    assert (await fetch_pixels(client, width=width, height=height)).shape == (height, width, 3)


@pytest.mark.parametrize(
    "params", [{"width": 95}, {"height": 513}, {"lat": 91}, {"lon": "nan"}, {"shape": "oval"}, {"scale": 0}]
)
async def test_invalid_parameter_is_rejected_by_name(client, params):
    [name] = params

    response = await request_tile(client, **params)

    assert response.status_code == 422
    assert f"query.{name}" in response.json()["message"]


@pytest.mark.parametrize(("location", "east_km"), [((35, -50), 40), ((30, 179.9), 40), ((30, -180), -40)])
async def test_storm_is_drawn_at_its_offset_from_the_location(client, runtime, location, east_km):
    await store_radar_frames(runtime, *location, build_storm(east_km, 30))

    rows, columns = np.nonzero(find_color(await fetch_pixels(client, location), get_radar_color(50)))

    expected_center = (SIZE / 2 + east_km * PIXELS_PER_KM, SIZE / 2 - 30 * PIXELS_PER_KM)
    assert (columns.mean() + 0.5, rows.mean() + 0.5) == pytest.approx(expected_center, abs=0.5)


async def test_snow_has_its_own_colors(client, runtime):
    await store_radar_frames(runtime, *TOPEKA, build_uniform_weather(22), is_snow=True)

    assert find_color(await fetch_pixels(client), get_radar_color(20, is_snow=True)).mean() > 0.8


async def test_location_dot_is_drawn_above_the_radar(client, runtime):
    await store_radar_frames(runtime, *TOPEKA, build_uniform_weather(52))

    assert find_color(get_pixel(await fetch_pixels(client), east_km=0), colors.LOCATION)


async def test_coast_separates_land_from_water(client, runtime):
    await store_radar_frames(runtime, *MIAMI)

    pixels = await fetch_pixels(client, MIAMI)

    assert find_color(get_pixel(pixels, east_km=-70), colors.LAND)
    assert find_color(get_pixel(pixels, east_km=50), colors.WATER)


async def test_base_map_tile_edges_are_not_drawn_as_coast(client, runtime):
    tile_corner = (0, -135)
    await store_radar_frames(runtime, *tile_corner)

    assert find_color((await fetch_pixels(client, tile_corner))[:180], colors.WATER).all()


async def test_base_map_continues_across_the_antimeridian(client, runtime):
    chukotka_coast = (68.9, 180)
    await store_radar_frames(runtime, *chukotka_coast)

    eastern_pixels = await fetch_pixels(client, (68.9, 179.999999))
    western_pixels = await fetch_pixels(client, (68.9, -180))

    assert 0.2 < find_color(eastern_pixels, colors.WATER).mean() < 0.8
    assert find_color(eastern_pixels, western_pixels).mean() > 0.99


@pytest.mark.parametrize("lat", [-90, 78, 90])
async def test_polar_location_has_a_tile(client, runtime, lat):
    await store_radar_frames(runtime, lat, 15, NO_COVERAGE)

    assert (await request_tile(client, (lat, 15), width=512, height=96)).status_code == 200


async def test_only_the_area_without_coverage_is_hatched(client, runtime):
    location = (35, -50)
    await store_radar_frames(runtime, *location, lambda east_km, *_: np.where(east_km > 30, np.nan, NO_ECHO_DBZ))

    is_hatched = find_color((await fetch_pixels(client, location))[:150], colors.COAST)

    assert is_hatched[:, 270:].mean() > 0.1
    assert not is_hatched[:, :250].any()


async def test_cached_tile_gains_a_caution_when_its_frame_is_delayed(client, runtime, clock):
    await store_radar_frames(runtime, *TOPEKA)
    assert not find_color(await fetch_pixels(client), colors.CAUTION).any()

    clock.advance_time(minutes=45)

    assert find_color(await fetch_pixels(client), colors.CAUTION).sum() > 1000


async def test_new_frame_replaces_the_cached_tile(client, runtime, clock):
    await store_radar_frames(runtime, *TOPEKA)
    await fetch_pixels(client)

    clock.advance_time(minutes=10)
    await store_radar_frames(runtime, *TOPEKA, build_uniform_weather(52), frame_minutes=[0])

    assert find_color(await fetch_pixels(client), get_radar_color(50)).mean() > 0.8


async def test_provider_outage_without_a_frame_hatches_the_whole_tile(client, runtime, clock):
    await store_radar_frames(runtime, *MIAMI)
    clock.advance_time(minutes=45)

    assert find_color(await fetch_pixels(client, TOPEKA), colors.COAST).mean() > 0.1


async def test_pending_download_asks_the_watch_to_retry(client):
    response = await request_tile(client)

    assert (response.status_code, response.json()["code"]) == (503, "radar_pending")


async def test_renders_beyond_the_cap_are_refused(client, runtime, monkeypatch):
    monkeypatch.setattr(radar_tiles, "MAX_PENDING_RENDERS", 1)
    # No render can start, so the first request stays pending.
    monkeypatch.setattr(radar_tiles, "MAX_CONCURRENT_RENDERS", 0)
    await store_radar_frames(runtime, *TOPEKA)
    requests = [asyncio.create_task(request_tile(client, width=width)) for width in (200, 201)]

    [finished_request], [pending_request] = await asyncio.wait(requests, return_when=asyncio.FIRST_COMPLETED)
    pending_request.cancel()

    assert finished_request.result().json()["code"] == "watch_busy"


@pytest.mark.parametrize("size", [198, 300, 454, 512])
async def test_tile_is_under_40_kb_in_the_most_detailed_weather(client, runtime, size):
    await store_radar_frames(runtime, *FINNISH_LAKES, generate_scattered_storms)

    response = await request_tile(client, FINNISH_LAKES, width=size, height=size, scale=3)

    assert len(response.raise_for_status().content) < 40_000


@pytest.mark.recorded
async def test_recorded_flood_is_drawn_as_heavy_rain(client, runtime, clock, samples_directory):
    clock.time = FRAME_TIME
    store = runtime.get_component(RadarStore)
    regions = [store.grid.find_region(*KENTUCKY_FLOOD)]
    await store_recorded_frame(store, RecordedRadar(samples_directory, FRAME_TIME), regions, FRAME_TIME)

    assert find_color(await fetch_pixels(client, KENTUCKY_FLOOD), get_radar_color(45)).mean() > 0.01
