import numpy as np
import pytest

from rainsweep.nowcast.forecast import build_region_nowcast, compute_point_forecasts
from rainsweep.nowcast.reflectivity import NO_ECHO_DBZ
from tests.nowcast.weather import FRAME_MINUTES, STORM, build_nowcast, create_storm, find_onset_minute, render_frames


@pytest.fixture(scope="module")
def nowcast():
    return build_nowcast(render_frames([STORM]))


class TestOnset:
    @pytest.mark.parametrize("km_per_pixel", [0.5, 1, 1.2])
    def test_rain_starts_when_the_storm_arrives(self, km_per_pixel):
        nowcast = build_region_nowcast(render_frames([STORM], km_per_pixel=km_per_pixel), FRAME_MINUTES, km_per_pixel)

        assert find_onset_minute(nowcast, np.divide((160, 172), km_per_pixel)) == pytest.approx(20, abs=4)

    @pytest.mark.parametrize("frame_minutes", [(-10, 0), (-20, 0), (-30, -20, 0), (-16, -10, -6, 0)])
    def test_frames_may_be_missing_or_uneven(self, frame_minutes):
        nowcast = build_region_nowcast(render_frames([STORM], frame_minutes=frame_minutes), frame_minutes, 1)

        assert find_onset_minute(nowcast, (160, 172)) == pytest.approx(20, abs=4)

    def test_probability_reaches_the_alert_level_around_the_arrival(self, nowcast):
        _, probability = nowcast.forecast_points([(160, 172)], [16, 27])

        assert probability[0, 0] < 0.6 <= probability[0, 1]

    def test_the_upstream_point_of_one_grid_cell_gets_the_rain_first(self, nowcast):
        _, probability = nowcast.forecast_points([(160, 172), (160, 173)], [20])

        assert probability[0, 0] > probability[1, 0]

    def test_a_receding_storm_brings_no_rain(self, nowcast):
        rate, probability = nowcast.forecast_points([(160, 65)], np.arange(61))

        assert rate.max() < 0.5
        assert probability.max() < 0.2


class TestForecastPoints:
    def test_lead_zero_is_the_observation(self, nowcast):
        rate, probability = nowcast.forecast_points([(160, 120), (160, 200)], [0])

        assert rate[:, 0] == pytest.approx([15.4, 0], abs=0.1)
        assert probability[:, 0] == pytest.approx([1, 0])

    def test_probability_falls_with_lead_time_at_the_moving_storm_centre(self, nowcast):
        leads = np.array([10, 30, 60, 90])

        _, probability = nowcast.forecast_points([(160, 120 + 0.6 * lead) for lead in leads], leads)

        assert (np.diff(probability.diagonal()) < 0).all()

    @pytest.mark.parametrize(("peak_dbz", "min_rate", "max_rate"), [(25, 0.5, 2.5), (34, 2.5, 7.6), (46, 7.6, 100)])
    def test_rate_stays_in_the_storms_intensity_band(self, peak_dbz, min_rate, max_rate):
        nowcast = build_nowcast(render_frames([create_storm((160, 120), 40, peak_dbz)]))

        rate, _ = nowcast.forecast_points([(160, 132)], [20])

        assert min_rate <= rate.item() < max_rate

    def test_hail_does_not_exceed_the_maximum_rate(self):
        nowcast = build_nowcast(render_frames([create_storm((160, 120), 40, peak_dbz=75)]))

        rate, _ = nowcast.forecast_points([(160, 120)], np.arange(61))

        assert rate.max() == pytest.approx(100, abs=1)

    def test_a_region_without_echoes_stays_dry(self):
        forecast = build_nowcast(render_frames([])).forecast_points([(160, 160)], np.arange(91))

        assert not np.any(forecast)

    def test_a_point_does_not_depend_on_the_other_points(self, nowcast):
        points = np.vstack([np.random.default_rng(1).uniform(0, 319, (5000, 2)), [(160, 172)]])

        together = np.array(nowcast.forecast_points(points, np.arange(91)))
        alone = np.array(nowcast.forecast_points(points[-1:], np.arange(91)))

        np.testing.assert_allclose(together[:, -1:], alone, rtol=1e-3, atol=1e-5)

    def test_a_lead_does_not_depend_on_the_other_leads(self, nowcast):
        together = np.array(nowcast.forecast_points([(160, 172)], [21.5, 0, 90]))
        alone = np.array(nowcast.forecast_points([(160, 172)], [21.5]))

        np.testing.assert_allclose(together[..., :1], alone, rtol=1e-3)

    def test_no_points_give_empty_arrays(self, nowcast):
        rate, probability = nowcast.forecast_points(np.empty((0, 2)), np.arange(60))

        assert rate.shape == probability.shape == (0, 60)

    def test_the_scorer_gets_the_served_forecast(self, nowcast):
        scored = compute_point_forecasts(render_frames([STORM]), np.array([(160, 172)]))

        np.testing.assert_array_equal(scored, nowcast.forecast_points([(160, 172)], np.arange(1, 61)))


class TestExtrapolateFrame:
    def test_lead_zero_is_the_newest_frame(self, nowcast):
        np.testing.assert_array_equal(nowcast.extrapolate_frame(0), render_frames([STORM])[-1])

    def test_the_storm_moves_at_its_speed(self, nowcast):
        centre_yx = np.argwhere(nowcast.extrapolate_frame(45) >= 30).mean(axis=0)

        assert centre_yx == pytest.approx((160, 147), abs=2)


class TestArguments:
    @pytest.mark.parametrize("lead", [-0.1, 90.1, np.nan])
    def test_rejects_a_lead_out_of_range(self, nowcast, lead):
        with pytest.raises(ValueError, match="lead_minutes"):
            nowcast.forecast_points([(160, 160)], [lead])

    @pytest.mark.parametrize("point", [(-1, 0), (0, 321), (np.nan, 0), (1, 2, 3)])
    def test_rejects_an_invalid_point(self, nowcast, point):
        with pytest.raises(ValueError, match="points_yx"):
            nowcast.forecast_points([point], [10])

    @pytest.mark.parametrize("frame_minutes", [(0, -10), (0, 0), (-20, -10), (-20, -10, 0)])
    def test_rejects_frame_minutes_that_do_not_describe_the_frames(self, frame_minutes):
        with pytest.raises(ValueError, match="frame_minutes"):
            build_region_nowcast(np.full((2, 64, 64), NO_ECHO_DBZ), frame_minutes, 1)

    def test_rejects_a_single_frame(self):
        with pytest.raises(ValueError, match="frames_dbz"):
            build_region_nowcast(np.full((1, 64, 64), NO_ECHO_DBZ), [0], 1)

    @pytest.mark.parametrize(("shape", "km_per_pixel"), [((64, 64), 0.1), ((65, 701), 0.73), ((333, 77), 2.4)])
    def test_accepts_frames_of_any_shape(self, shape, km_per_pixel):
        nowcast = build_region_nowcast(np.full((2, *shape), 35), (-10, 0), km_per_pixel)

        _, probability = nowcast.forecast_points([(32, 32)], [10])

        assert probability.item() > 0.9
