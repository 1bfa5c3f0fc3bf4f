import pytest

from rainsweep.radar.history import select_history


def select_minutes(minutes):
    return [timestamp // 60 for timestamp in select_history(60 * minute for minute in minutes)]


@pytest.mark.parametrize("interval_minutes", [5, 10])
def test_history_is_four_frames_ten_minutes_apart(interval_minutes):
    assert select_minutes(range(120, 0, -interval_minutes)) == [90, 100, 110, 120]


def test_history_spans_one_missing_frame():
    assert select_minutes([120, 100, 90, 80, 70]) == [80, 90, 100, 120]


def test_history_excludes_frames_before_a_long_gap():
    assert select_minutes([120, 110, 70, 60]) == [110, 120]
