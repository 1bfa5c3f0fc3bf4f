import numpy as np
import pytest

from tests.nowcast.weather import build_nowcast, create_storm, render_frames

NORTHERN_POINTS = np.argwhere(np.ones((160, 320)))


def create_showers(count, seed):
    """Showers 3 to 6 km wide that stay among NORTHERN_POINTS."""
    generator = np.random.default_rng(seed)
    return [
        create_storm(generator.uniform((20, 50), (130, 250)), generator.uniform(1.5, 3), generator.uniform(30, 45))
        for _ in range(count)
    ]


def compute_area_ratio(patterns, lead_minutes):
    rate, _ = build_nowcast(render_frames(patterns)).forecast_points(NORTHERN_POINTS, [0, lead_minutes])
    observed_area, forecast_area = (rate >= 0.5).sum(axis=0)
    return forecast_area / observed_area


@pytest.mark.parametrize("lead_minutes", [30, 45, 60])
@pytest.mark.parametrize(("count", "seed"), [(8, 1), (60, 2)])
def test_small_showers_keep_their_area(count, seed, lead_minutes):
    assert compute_area_ratio(create_showers(count, seed), lead_minutes) == pytest.approx(1, abs=0.3)


def test_small_showers_keep_their_area_in_a_region_with_widespread_rain():
    patterns = [*create_showers(40, seed=3), create_storm((260, 130), radius_km=50)]

    assert compute_area_ratio(patterns, 60) == pytest.approx(1, abs=0.3)


def test_keeping_showers_does_not_inflate_their_probability():
    nowcast = build_nowcast(render_frames(create_showers(60, seed=2)))

    _, probability = nowcast.forecast_points(NORTHERN_POINTS, [60])

    assert np.nanmax(probability) < 0.6
