from datetime import datetime, timedelta

import numpy as np
import pytest

from rainsweep.radar.minute_forecast import find_current_precipitation
from tests.support.radar import (
    NO_COVERAGE,
    TOPEKA,
    build_rain_band,
    fetch_error,
    fetch_summary,
    request_forecast,
    store_radar_frames,
)


async def test_forecast_has_minutes_1_to_60_from_now(client, runtime, clock):
    await store_radar_frames(runtime, *TOPEKA)
    clock.advance_time(minutes=7)

    minutes = (await request_forecast(client)).json()["minutes"]

    expected_times = [clock.time + timedelta(minutes=minute) for minute in range(1, 61)]
    assert [datetime.fromisoformat(minute["time"]) for minute in minutes] == expected_times


async def test_approaching_band_gives_its_onset_intensity_and_duration(client, runtime):
    await store_radar_frames(runtime, *TOPEKA, build_rain_band(arrival_minutes=15, duration_minutes=25, dbz=34))

    summary = await fetch_summary(client)

    assert summary["startsInMin"] == pytest.approx(15, abs=3)
    assert summary["durationMin"] == pytest.approx(25, abs=6)
    assert summary["intensity"] == "moderate"


async def test_onset_counts_down_as_the_frame_ages(client, runtime, clock):
    await store_radar_frames(runtime, *TOPEKA, build_rain_band(duration_minutes=30))
    first_summary = await fetch_summary(client)

    clock.advance_time(minutes=8)

    assert (await fetch_summary(client))["startsInMin"] == first_summary["startsInMin"] - 8


@pytest.mark.parametrize("frame_minutes", [(-40, -30, -10, 0), (-40, -30, -20, 0), (-26, -20, -6, 0), (-10, 0)])
async def test_missing_and_uneven_frames_give_the_same_onset(client, runtime, frame_minutes):
    await store_radar_frames(runtime, *TOPEKA, build_rain_band(20, 40), frame_minutes=frame_minutes)

    assert (await fetch_summary(client))["startsInMin"] == pytest.approx(20, abs=4)


@pytest.mark.parametrize(
    "location",
    [(40.98, -95.62), (39.0, -92.81), (39.0, -92.82), (-17.0, -179.99), (-17.0, 180.0), (69.6, 19.7)],
    ids=["tile corner", "west edge of region", "east edge of region", "past 180", "on 180", "arctic"],
)
async def test_onset_does_not_depend_on_the_position_in_the_grid(client, runtime, location):
    await store_radar_frames(runtime, *location, build_rain_band(20, 40))

    assert (await fetch_summary(client, *location))["startsInMin"] == pytest.approx(20, abs=4)


async def test_new_frame_replaces_the_cached_nowcast(client, runtime, clock):
    await store_radar_frames(runtime, *TOPEKA)
    await fetch_summary(client)

    clock.advance_time(minutes=10)
    await store_radar_frames(runtime, *TOPEKA, build_rain_band(-20, 40), frame_minutes=[0])

    assert (await fetch_summary(client))["status"] == "raining"


async def test_approaching_snow_is_called_snow(client, runtime):
    await store_radar_frames(runtime, *TOPEKA, build_rain_band(20, 40), is_snow=True)

    assert (await fetch_summary(client))["label"].startswith("Snow in ")


async def test_stationary_clutter_upwind_is_not_approaching_rain(client, runtime):
    compute_departing_band = build_rain_band(arrival_minutes=-75, duration_minutes=40)

    def compute_dbz(east_km, north_km, minutes):
        is_clutter = np.hypot(east_km + 14, north_km) < 9
        return np.where(is_clutter, 28, compute_departing_band(east_km, north_km, minutes))

    await store_radar_frames(runtime, *TOPEKA, compute_dbz)

    assert (await fetch_summary(client))["status"] == "dry"


async def test_minutes_from_beyond_coverage_are_null(client, runtime):
    compute_band = build_rain_band(arrival_minutes=-50, duration_minutes=35)

    def compute_dbz(east_km, north_km, minutes):
        return np.where(east_km < -25, np.nan, compute_band(east_km, north_km, minutes))

    await store_radar_frames(runtime, *TOPEKA, compute_dbz)

    last_minute = (await request_forecast(client)).json()["minutes"][-1]
    assert (last_minute["mmPerHr"], last_minute["probability"]) == (None, None)


@pytest.mark.parametrize("location", [TOPEKA, (90, 0), (-90, 180)])
async def test_location_without_coverage_is_an_error(client, runtime, location):
    await store_radar_frames(runtime, *location, NO_COVERAGE)

    assert await fetch_error(client, *location) == (404, "no_radar_coverage")


@pytest.mark.parametrize(
    ("radar_overrides", "location"),
    [({"zoom": 7}, (84.9, 0)), ({"tile_size": 256, "zoom": 5}, (0, 0))],
    ids=["smallest", "largest"],
)
async def test_extreme_pixel_sizes_give_a_forecast(client, runtime, location):
    await store_radar_frames(runtime, *location, build_rain_band(-15, 30))

    assert (await fetch_summary(client, *location))["status"] == "raining"


async def test_frame_just_under_30_minutes_old_gives_a_forecast(client, runtime, clock):
    await store_radar_frames(runtime, *TOPEKA)
    clock.advance_time(minutes=29, seconds=59)

    assert (await fetch_summary(client))["status"] == "dry"


async def test_frame_30_minutes_old_is_stale(client, runtime, clock):
    await store_radar_frames(runtime, *TOPEKA)
    clock.advance_time(minutes=30)

    assert await fetch_error(client) == (503, "radar_stale")


@pytest.mark.parametrize("frame_minutes", [(), (0,), (-50, 0)])
async def test_fewer_than_two_recent_frames_are_pending(client, runtime, frame_minutes):
    await store_radar_frames(runtime, *TOPEKA, frame_minutes=frame_minutes)

    assert await fetch_error(client) == (503, "radar_pending")


@pytest.mark.parametrize("location", [(91, 0), (0, -181), ("nan", 0), ("", 0)])
async def test_invalid_location_is_refused(client, location):
    assert await fetch_error(client, *location) == (422, "invalid_request")


async def test_current_precipitation_has_the_rate_overhead(runtime):
    await store_radar_frames(runtime, *TOPEKA, build_rain_band(-20, 40, dbz=33))

    assert (await find_current_precipitation(runtime, *TOPEKA)).mm_per_hr == pytest.approx(4.2, rel=0.3)


async def test_current_precipitation_is_zero_before_the_onset(runtime):
    await store_radar_frames(runtime, *TOPEKA, build_rain_band())

    assert (await find_current_precipitation(runtime, *TOPEKA)).mm_per_hr == 0


async def test_current_precipitation_is_unknown_without_radar(runtime):
    assert await find_current_precipitation(runtime, *TOPEKA) is None
