import numpy as np
import pytest

from rainsweep.stations.dealiasing import dealias_velocity

NYQUIST = np.full(360, 25.0)


def build_uniform_wind(speed, direction_degrees=45):
    radial_speeds = speed * np.cos(np.radians(np.arange(360) - direction_degrees))
    return np.repeat(radial_speeds[:, None], 300, axis=1)


def assert_wind_is_recovered(wind, nyquist=NYQUIST):
    measured = (wind + nyquist[:, None]) % (2 * nyquist[:, None]) - nyquist[:, None]
    np.testing.assert_allclose(dealias_velocity(measured.astype(np.float32), nyquist), wind, atol=0.01)


@pytest.mark.parametrize("speed", [0, 20, 40, 90])
def test_uniform_wind_is_recovered(speed):
    assert_wind_is_recovered(build_uniform_wind(speed))


def test_noisy_wind_is_recovered():
    assert_wind_is_recovered(build_uniform_wind(40) + np.random.default_rng(0).normal(0, 2, (360, 300)))


def test_echo_across_north_is_unfolded_as_one():
    wind = build_uniform_wind(36, direction_degrees=45)
    wind[20:280] = np.nan

    assert_wind_is_recovered(wind)


def test_wholly_aliased_cell_is_unfolded_from_the_echo_across_a_gap():
    wind = build_uniform_wind(32)
    wind[:, 150:200] = wind[:30, 200:] = wind[60:, 200:] = np.nan

    assert_wind_is_recovered(wind)


def test_couplet_keeps_its_opposite_winds():
    radials, gates = np.ogrid[-179.5:180, -150:150]
    wind = 45 * radials / 4 * np.exp(0.5 - (radials**2 + gates**2) / 32)

    assert_wind_is_recovered(wind)


def test_sectors_are_unfolded_by_their_own_nyquist_velocity():
    assert_wind_is_recovered(build_uniform_wind(40), np.repeat([25.0, 28.0, 23.0], 120))


def test_sweep_without_echo_stays_empty():
    assert_wind_is_recovered(np.full((360, 300), np.nan))


def test_missing_nyquist_velocity_is_an_error_and_not_an_empty_sweep():
    with pytest.raises(ValueError, match="must be positive"):
        dealias_velocity(build_uniform_wind(10).astype(np.float32), np.zeros(360))
