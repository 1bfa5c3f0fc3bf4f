import numpy as np
import pytest

from rainsweep.radar.batch import forecast_locations
from tests.support.radar import NO_COVERAGE, PARIS, TOPEKA, build_rain_band, request_forecast, store_radar_frames


async def test_rows_follow_the_order_of_the_locations(runtime):
    await store_radar_frames(runtime, *TOPEKA, build_rain_band(-20, 40))
    await store_radar_frames(runtime, *PARIS)

    forecasts = await forecast_locations(runtime, *zip(TOPEKA, PARIS, (0, 0), TOPEKA, strict=True))

    np.testing.assert_array_equal(np.sign(forecasts.mm_per_hr[:, 0]), [1, 0, np.nan, 1])


async def test_batch_agrees_with_the_api(runtime, client, clock):
    await store_radar_frames(runtime, *TOPEKA, build_rain_band())
    clock.advance_time(seconds=150)

    forecasts = await forecast_locations(runtime, [TOPEKA[0], 39.5], [TOPEKA[1], -96])

    minutes = (await request_forecast(client)).json()["minutes"]
    assert forecasts.mm_per_hr[0, 1:].tolist() == pytest.approx([minute["mmPerHr"] for minute in minutes], abs=1e-3)


async def test_observations_of_absent_frames_are_unknown(runtime, clock):
    await store_radar_frames(runtime, *TOPEKA, build_rain_band(-5, 40), frame_minutes=(-30, -10, 0))

    forecasts = await forecast_locations(runtime, [TOPEKA[0]], [TOPEKA[1]])

    np.testing.assert_array_equal(np.sign(forecasts.observed_mm_per_hr), [[np.nan, 0, 0, 1]])
    np.testing.assert_array_equal(forecasts.observed_timestamps - clock.time.timestamp(), [[np.nan, -1800, -600, 0]])


async def test_stale_radar_is_unknown(runtime, clock):
    await store_radar_frames(runtime, *TOPEKA)
    clock.advance_time(minutes=30)

    forecasts = await forecast_locations(runtime, [TOPEKA[0]], [TOPEKA[1]])

    assert np.isnan(forecasts.mm_per_hr).all()


async def test_region_without_coverage_is_skipped(runtime):
    await store_radar_frames(runtime, *TOPEKA, NO_COVERAGE)

    forecasts = await forecast_locations(runtime, [TOPEKA[0]], [TOPEKA[1]])

    assert np.isnan(forecasts.observed_timestamps).all()


async def test_no_locations_give_no_rows(runtime):
    assert (await forecast_locations(runtime, [], [])).mm_per_hr.shape == (0, 61)
