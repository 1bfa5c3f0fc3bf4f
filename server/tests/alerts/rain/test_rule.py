from datetime import UTC, datetime, timedelta
from itertools import pairwise
from math import nan
from uuid import UUID

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from rainsweep.alerts.rain.rule import RainRecipient, match_rain
from rainsweep.alerts.rain.suppression import RainSuppression
from rainsweep.radar.point_forecasts import PointForecasts
from tests.support.rain import build_forecasts

NOW = datetime(2026, 7, 28, 11, 0, tzinfo=UTC)
RECIPIENT = RainRecipient(UUID(int=1), 39.05, -95.68, 30, "light", "America/Chicago", False)


def find_drafts(forecasts, suppression=None, **preferences):
    suppressions = {RECIPIENT.device_id: suppression} if suppression else {}
    return match_rain([RECIPIENT._replace(**preferences)], forecasts, suppressions, NOW).drafts


def build_suppression(age_minutes, *, is_delivered=True):
    created_at = NOW - timedelta(minutes=age_minutes)
    return RainSuppression(created_at + timedelta(minutes=25), created_at if is_delivered else None, created_at)


@pytest.mark.parametrize(
    ("mm_per_hr", "expected"),
    [
        (0.49, []),
        (0.5, ["Light rain"]),
        (2.49, ["Light rain"]),
        (2.5, ["Moderate rain"]),
        (7.59, ["Moderate rain"]),
        (7.6, ["Heavy rain"]),
    ],
)
def test_title_names_the_band(mm_per_hr, expected):
    assert [draft.title for draft in find_drafts(build_forecasts(NOW, mm_per_hr=mm_per_hr))] == expected


def test_frozen_precipitation_is_called_snow():
    forecasts = build_forecasts(NOW)
    forecasts.is_snow[:] = True

    assert find_drafts(forecasts)[0].title == "Moderate snow"


@pytest.mark.parametrize(("probability", "expected_count"), [(0.59, 0), (0.6, 1)])
def test_probability_must_reach_0_6(probability, expected_count):
    assert len(find_drafts(build_forecasts(NOW, probability=probability))) == expected_count


@pytest.mark.parametrize(("start_minute", "expected_count"), [(0, 0), (1, 0), (2, 1), (15, 1), (16, 0)])
def test_rain_must_start_after_minute_1_and_within_the_lead(start_minute, expected_count):
    assert len(find_drafts(build_forecasts(NOW, minutes=(start_minute, 40)), lead_minutes=15)) == expected_count


def test_rain_below_the_minimum_intensity_does_not_alert():
    assert find_drafts(build_forecasts(NOW, mm_per_hr=4), min_intensity="heavy") == []


def test_lighter_rain_now_does_not_suppress_the_alert():
    forecasts = build_forecasts(NOW)
    forecasts.mm_per_hr[0, :25], forecasts.probability[0, :25] = 1, 1

    assert len(find_drafts(forecasts, min_intensity="moderate")) == 1


def test_run_that_reaches_minute_60_has_no_end():
    [draft] = find_drafts(build_forecasts(NOW, minutes=(25, 60)))

    assert (draft.body, draft.ends_at) == ("Lasting 60+ min, from 6:25 AM.", None)


def test_unavailable_forecast_does_not_alert():
    assert find_drafts(PointForecasts.create_unknown(1)) == []


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(89, 0), (90, 1)])
def test_cooldown_lasts_90_min(age_minutes, expected_count):
    assert len(find_drafts(build_forecasts(NOW), build_suppression(age_minutes))) == expected_count


@pytest.mark.parametrize("observed_mm_per_hr", [[1, 0, 0, 0], [0, nan, 0, 0]], ids=["dry for 20 min", "unknown"])
def test_repeat_needs_30_min_that_are_known_to_be_dry(observed_mm_per_hr):
    assert find_drafts(build_forecasts(NOW, observed_mm_per_hr=observed_mm_per_hr), build_suppression(200)) == []


def test_rain_below_the_minimum_intensity_counts_as_a_dry_spell():
    forecasts = build_forecasts(NOW, observed_mm_per_hr=1)

    assert len(find_drafts(forecasts, build_suppression(200), min_intensity="moderate")) == 1


def test_radar_outage_interrupts_the_dry_spell():
    forecasts = build_forecasts(NOW)
    forecasts.observed_timestamps[0, :2] = nan
    suppression = build_suppression(200)

    assert find_drafts(forecasts, suppression._replace(dry_since=suppression.observed_at)) == []


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(24, 0), (25, 1)])
def test_undelivered_alert_blocks_only_until_it_expires(age_minutes, expected_count):
    suppression = build_suppression(age_minutes, is_delivered=False)

    assert len(find_drafts(build_forecasts(NOW), suppression)) == expected_count


@seed(1)
@settings(deadline=None, database=None)
@given(frame_rates=st.lists(st.sampled_from([0, 0, 0, 0, 3, nan]), min_size=40, max_size=40))
def test_any_two_alerts_have_the_cooldown_and_a_dry_spell_between_them(frame_rates):
    suppressions = {}
    alert_indices = []

    for index in range(3, len(frame_rates)):
        now = NOW + timedelta(minutes=10 * index)
        forecasts = build_forecasts(now, observed_mm_per_hr=frame_rates[index - 3 : index + 1])
        drafts, suppressions, _ = match_rain([RECIPIENT], forecasts, suppressions, now)
        for draft in drafts:
            suppressions[RECIPIENT.device_id] = RainSuppression(draft.expires_at, now, now)
            alert_indices.append(index)

    assert alert_indices[0] == 3
    for earlier, later in pairwise(alert_indices):
        assert later - earlier >= 9
        assert frame_rates[later - 3 : later + 1] == [0, 0, 0, 0]
