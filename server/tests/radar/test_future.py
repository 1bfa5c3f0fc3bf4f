import io
from datetime import datetime, timedelta

import numpy as np
import pytest
from limits import RateLimitItemPerMinute
from PIL import Image

from rainsweep.geometry import compute_distance_km
from rainsweep.radar.mercator import convert_lat_to_y, convert_y_to_lat
from rainsweep.radar.palette import COLOR_TABLE, SNOW_FLAG
from tests.support.radar import NO_COVERAGE, TOPEKA, build_rain_band, store_radar_frames


async def request_future_radar(client, lat=TOPEKA[0], lon=TOPEKA[1]):
    return await client.get("/radar/future", params={"lat": lat, "lon": lon})


async def fetch_frames(client, *location):
    return (await request_future_radar(client, *location)).raise_for_status().json()["frames"]


async def fetch_rgba(client, frame):
    response = (await client.get(frame["path"])).raise_for_status()
    return np.asarray(Image.open(io.BytesIO(response.content)).convert("RGBA"))


def find_echo_center(rgba, coordinates):
    (west, north), _, (east, south), _ = coordinates
    y_fraction, x_fraction = (np.argwhere(rgba[..., 3] == 255).mean(axis=0) + 0.5) / rgba.shape[:2]
    top, bottom = convert_lat_to_y([north, south], 1)
    return convert_y_to_lat(top + y_fraction * (bottom - top), 1), west + x_fraction * (east - west)


async def test_frames_continue_the_newest_frame_every_5_minutes(client, runtime, clock):
    await store_radar_frames(runtime, *TOPEKA, wide=True)
    expected_times = [clock.time + timedelta(minutes=minutes) for minutes in range(5, 61, 5)]
    clock.advance_time(minutes=3)

    assert [datetime.fromisoformat(frame["time"]) for frame in await fetch_frames(client)] == expected_times


@pytest.mark.parametrize("location", [TOPEKA, (-17.0, 179.99), (-17.0, -179.99)])
async def test_band_is_drawn_over_the_location_when_it_is_due(client, runtime, location):
    await store_radar_frames(runtime, *location, build_rain_band(arrival_minutes=15, duration_minutes=30), wide=True)
    frame_after_30_minutes = (await fetch_frames(client, *location))[5]

    rgba = await fetch_rgba(client, frame_after_30_minutes)

    assert compute_distance_km(*find_echo_center(rgba, frame_after_30_minutes["coordinates"]), *location) < 4


async def test_image_fills_a_phone_screen_around_the_location(client, runtime):
    await store_radar_frames(runtime, *TOPEKA, wide=True)

    (west, north), _, (east, south), _ = (await fetch_frames(client))[0]["coordinates"]

    assert compute_distance_km(*TOPEKA, TOPEKA[0], [west, east]).min() > 150
    assert compute_distance_km(*TOPEKA, [north, south], TOPEKA[1]).min() > 325


async def test_nearby_locations_share_their_images(client, runtime):
    await store_radar_frames(runtime, *TOPEKA, wide=True)

    assert await fetch_frames(client, 39.0, -95.5) == await fetch_frames(client, *TOPEKA)


async def test_snow_is_drawn_in_the_snow_colors(client, runtime):
    await store_radar_frames(runtime, *TOPEKA, build_rain_band(), is_snow=True, wide=True)

    rgba = await fetch_rgba(client, (await fetch_frames(client))[0])

    assert rgba.any()
    assert np.isin(rgba.view(np.uint32), COLOR_TABLE[SNOW_FLAG:].view(np.uint32)).all()


async def test_area_that_is_only_partly_downloaded_is_pending(client, runtime):
    await store_radar_frames(runtime, *TOPEKA)

    assert (await request_future_radar(client)).json()["code"] == "radar_pending"


async def test_location_without_coverage_is_an_error(client, runtime):
    await store_radar_frames(runtime, *TOPEKA, NO_COVERAGE)

    assert (await request_future_radar(client)).json()["code"] == "no_radar_coverage"


async def test_stale_radar_is_not_extrapolated(client, runtime, clock):
    await store_radar_frames(runtime, *TOPEKA, wide=True)
    clock.advance_time(minutes=30)

    assert (await request_future_radar(client)).json()["code"] == "radar_stale"


@pytest.mark.parametrize(("path", "expected"), [("600/60/98/5", 404), ("600/60/98/7", 422), ("600/60/9999/5", 422)])
async def test_image_that_was_never_listed_is_refused(client, path, expected):
    assert (await client.get(f"/radar/future/{path}.png")).status_code == expected


async def test_image_beyond_the_pole_is_refused(client, runtime, clock):
    await store_radar_frames(runtime, *TOPEKA)

    assert (await client.get(f"/radar/future/{clock.time.timestamp():.0f}/0/512/5.png")).status_code == 404


async def test_rendering_has_a_global_limit(client, runtime, monkeypatch):
    monkeypatch.setattr("rainsweep.radar.future.RENDER_LIMIT", RateLimitItemPerMinute(6))
    await store_radar_frames(runtime, *TOPEKA, wide=True)

    status_codes = [(await client.get(frame["path"])).status_code for frame in await fetch_frames(client)]

    assert (status_codes[0], status_codes[-1]) == (200, 429)
