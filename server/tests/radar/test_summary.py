import numpy as np
import pytest

from rainsweep.radar.runs import NO_RUN, find_rain_runs
from rainsweep.radar.summary import summarize_forecast


def build_minutes(*spans, probability=0.9):
    """Each span is (first minute, last minute, mm/h)."""
    mm_per_hr = np.zeros(61, np.float32)
    for first_minute, last_minute, rate in spans:
        mm_per_hr[first_minute : last_minute + 1] = rate
    return mm_per_hr, np.sign(mm_per_hr) * np.float32(probability)


def summarize_spans(*spans, probability=0.9, is_snow=False):
    return summarize_forecast(*build_minutes(*spans, probability=probability), is_snow)


@pytest.mark.parametrize(
    ("spans", "label", "headline", "detail"),
    [
        ([(25, 40, 4)], "Rain in 25 min", "Moderate rain in 25 min", "Lasting 16 min"),
        ([(25, 59, 1)], "Rain in 25 min", "Light rain in 25 min", "Lasting 35 min"),
        ([(25, 60, 1)], "Rain in 25 min", "Light rain in 25 min", "Lasting 60+ min"),
        ([(5, 14, 1), (15, 60, np.nan)], "Rain in 5 min", "Light rain in 5 min", "Lasting 10+ min"),
        ([(0, 11, 1)], "Rain ends in 12 min", "Light rain now", "Ending in 12 min"),
        ([(0, 60, 9)], "Rain for 60+ min", "Heavy rain now", "Lasting 60+ min"),
        ([(0, 9, 1), (10, 19, 9)], "Rain ends in 20 min", "Light rain now", "Turning heavy, ending in 20 min"),
        ([], "Dry for the next hour", "Dry for the next hour", "No rain approaching on radar"),
        ([(26, 60, np.nan)], "Dry for 25 min", "Dry for 25 min", "Radar can't see further ahead"),
    ],
)
def test_wording(spans, label, headline, detail):
    summary = summarize_spans(*spans)

    assert (summary.label, summary.headline, summary.detail) == (label, headline, detail)


@pytest.mark.parametrize(
    ("mm_per_hr", "expected"),
    [(0.49, None), (0.5, "light"), (2.49, "light"), (2.5, "moderate"), (7.59, "moderate"), (7.6, "heavy")],
)
def test_band_limits_are_inclusive_below(mm_per_hr, expected):
    assert summarize_spans((10, 20, mm_per_hr)).intensity == expected


@pytest.mark.parametrize(("probability", "expected"), [(0.6, "starting"), (0.59, "possible"), (0.05, "possible")])
def test_rain_below_the_probability_limit_is_possible_not_dry(probability, expected):
    assert summarize_spans((10, 20, 3), probability=probability).status == expected


def test_intensity_is_the_peak_of_the_first_run_only():
    summary = summarize_spans((10, 12, 1), (13, 15, 3), (17, 30, 20))

    assert (summary.intensity, summary.peak_mm_per_hr, summary.duration_min) == ("moderate", 3, 6)


@pytest.mark.parametrize(("first_minute", "expected"), [(0, "raining"), (1, "raining"), (2, "starting")])
def test_rain_in_minute_1_is_already_raining(first_minute, expected):
    assert summarize_spans((first_minute, 20, 1)).status == expected


def test_frozen_precipitation_is_worded_as_snow():
    assert summarize_spans((25, 40, 1), is_snow=True).headline == "Light snow in 25 min"


def test_unknown_forecast_has_no_summary():
    with pytest.raises(ValueError, match="must be known"):
        summarize_spans((0, 60, np.nan))


def test_each_point_has_its_own_minimum_rate():
    mm_per_hr, probability = build_minutes((10, 19, 1), (20, 30, 3))

    runs = find_rain_runs([mm_per_hr] * 3, [probability] * 3, [0.5, 2.5, 7.6])

    assert runs.start_minute.tolist() == [10, 20, NO_RUN]
