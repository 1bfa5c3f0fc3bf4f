import numpy as np
import pytest

from rainsweep.forecast.precipitation import (
    EAST_KM,
    Neighborhood,
    convert_buckets_to_rates,
    estimate_day_precipitation,
    read_neighborhood,
)
from rainsweep.forecast.sampling import ModelPoint
from tests.support.model_cycles import build_model_cycle


def estimate_precipitation(*wet_masks, day_index=0):
    """Each mask gives the wet neighbors of one hour."""
    mm_per_hr = 3.0 * np.column_stack(wet_masks)
    start_hours = np.arange(len(wet_masks), dtype=float)
    neighborhood = Neighborhood(start_hours + 1, mm_per_hr, np.zeros_like(mm_per_hr), np.zeros_like(mm_per_hr))
    return estimate_day_precipitation(neighborhood, start_hours, day_index)


def test_buckets_restart_every_six_hours():
    rates = convert_buckets_to_rates(np.array([3.0, 9.0, 3.0, 3.0, 12.0]), np.array([3.0, 6.0, 9.0, 12.0, 18.0]))

    assert rates.tolist() == [1, 2, 1, 0, 2]


def test_decreasing_bucket_gives_no_negative_rate():
    assert convert_buckets_to_rates(np.array([2.0, 1.875]), np.array([1.0, 2.0])).tolist() == [2, 0]


def test_chance_falls_with_the_distance_to_the_rain():
    chances = [estimate_precipitation(edge_km < EAST_KM).day_chance for edge_km in (-150, -10, 10, 40, 150)]

    assert chances == pytest.approx([1, 0.67, 0.33, 0.1, 0], abs=0.01)


def test_widespread_rain_is_not_certain_nine_days_ahead():
    assert estimate_precipitation(np.isfinite(EAST_KM), day_index=9).day_chance < 0.7


def test_distant_rain_counts_more_on_later_days():
    today, next_week = (estimate_precipitation(EAST_KM > 60, day_index=day_index) for day_index in (0, 7))

    assert next_week.day_chance > 3 * today.day_chance


def test_narrow_passing_band_is_certain_for_the_day_but_not_for_any_hour():
    precipitation = estimate_precipitation(*(offset_km == EAST_KM for offset_km in np.unique(EAST_KM)))

    assert (precipitation.day_chance, precipitation.chances.max()) == pytest.approx((1, 0.33), abs=0.01)


def test_dry_neighbors_do_not_dilute_the_intensity():
    assert estimate_precipitation(EAST_KM > 10).mm_per_hr == pytest.approx([3])


def test_neighborhood_wraps_at_the_prime_meridian():
    bucket_mm = np.zeros((181, 360))
    bucket_mm[:, 359] = 5
    point = ModelPoint(build_model_cycle(precipitation=bucket_mm), 51, 0.2)

    assert 0 < estimate_day_precipitation(read_neighborhood(point), np.array([0.0]), 0).day_chance < 0.5
