import numpy as np
import pytest

from tests.nowcast.weather import STORM, build_nowcast, find_onset_minute, render_frames


@pytest.fixture(scope="module")
def nowcast():
    frames = render_frames([STORM])
    frames[:, :, :50] = np.nan
    return build_nowcast(frames)


def test_an_uncovered_point_is_unknown_at_every_lead(nowcast):
    assert np.isnan(nowcast.forecast_points([(160, 49)], np.arange(91))).all()


def test_the_forecast_becomes_unknown_when_the_air_comes_from_outside_coverage(nowcast):
    rate, probability = nowcast.forecast_points([(60, 70)], [0, 20, 50, 90])

    assert np.isnan(rate[0]).tolist() == np.isnan(probability[0]).tolist() == [False, False, True, True]


def test_air_from_outside_the_image_is_unknown():
    assert np.isnan(build_nowcast(render_frames([STORM])).forecast_points([(160, 20)], [60])).all()


def test_a_point_seen_only_in_the_newest_frame_has_no_dry_forecast():
    frames = render_frames([])
    frames[:-1] = np.nan

    assert np.isnan(build_nowcast(frames).forecast_points([(160, 160)], [10])).all()


def test_an_outage_in_one_older_frame_does_not_move_the_onset():
    frames = render_frames([STORM])
    frames[1] = np.nan

    assert find_onset_minute(build_nowcast(frames), (160, 172)) == pytest.approx(20, abs=4)


def test_a_future_frame_is_unknown_downstream_of_missing_coverage(nowcast):
    assert np.isnan(nowcast.extrapolate_frame(60)[160, [10, 70, 100]]).tolist() == [True, True, False]
