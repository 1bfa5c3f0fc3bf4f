import numpy as np
import pytest

from rainsweep.nowcast.interpolation import KNOT_MINUTES, build_lead_weights


def interpolate_probability(knot_probability, lead_minutes):
    weights = build_lead_weights(lead_minutes)
    return weights.interpolate_probability(np.float32([knot_probability[: len(weights.cubic)]]))[0]


def compute_shower_probability(lead_minutes):
    """Peaks at 0.65 midway between the knots at 16 and 23 minutes, where it is 0.57."""
    return 0.65 * np.exp(-0.5 * ((lead_minutes - 19.5) / 7) ** 2)


def test_the_probability_at_a_knot_is_unchanged():
    expected = compute_shower_probability(KNOT_MINUTES)

    assert interpolate_probability(expected, KNOT_MINUTES) == pytest.approx(expected, abs=1e-6)


def test_a_shower_that_peaks_between_two_knots_reaches_the_alert_level():
    probability = interpolate_probability(compute_shower_probability(KNOT_MINUTES), [19.5])

    assert 0.6 < probability.item() <= 0.65


def test_the_jump_from_a_dry_observation_does_not_overshoot():
    probability = interpolate_probability(np.where(KNOT_MINUTES > 0, 0.55, 0), np.arange(91))

    assert probability.max() == pytest.approx(0.55, abs=1e-5)


def test_the_minutes_between_dry_knots_stay_dry_before_rain():
    probability = interpolate_probability(np.where(KNOT_MINUTES > 16, 0.95, 0), np.arange(17))

    assert not probability.any()
