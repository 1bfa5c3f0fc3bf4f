import itertools
from datetime import UTC, date, datetime, timedelta

import numpy as np
import pytest

from rainsweep.forecast.point_forecast import build_forecast
from rainsweep.forecast.sampling import ModelPoint
from rainsweep.radar.minute_forecast import CurrentPrecipitation
from tests.support.model_cycles import CYCLE_TIME, accumulate_rain, build_model_cycle

TOPEKA = (39.0, -96.0)
# At the default time it is 06:00 in Topeka, and midnight falls on hours -1, 23, 47 and so on.
NOW_HOURS = 5


def compute_forecast(location=TOPEKA, now_hours=NOW_HOURS, cycle_time=CYCLE_TIME, radar=None, **value_by_name):
    point = ModelPoint(build_model_cycle(cycle_time, **value_by_name), *location)
    return build_forecast(point, cycle_time + timedelta(hours=now_hours), radar)


@pytest.mark.parametrize("location", [TOPEKA, (90, 0), (-90, 180), (0, -180), (1.9, -157.4), (51.5, -1e-15)])
@pytest.mark.parametrize("now_hours", [4, 36])
def test_any_location_has_48_hours_and_10_days(location, now_hours):
    forecast = compute_forecast(location, now_hours)

    assert (len(forecast.hours), len(forecast.days)) == (48, 10)


def test_first_hour_is_the_current_local_hour_in_a_half_hour_zone():
    forecast = compute_forecast((28.6, 77.2))

    assert forecast.hours[0].time.isoformat() == "2026-07-28T16:00:00+05:30"


def test_first_day_is_the_local_date():
    assert compute_forecast((1.9, -157.4)).days[0].date == date(2026, 7, 29)


@pytest.mark.parametrize(("change_date", "expected_hours"), [(date(2026, 3, 8), 23), (date(2026, 11, 1), 25)])
def test_day_of_a_clock_change_has_its_real_length(change_date, expected_hours):
    cycle_time = datetime(change_date.year, change_date.month, change_date.day, 12, tzinfo=UTC) - timedelta(days=1)

    day = compute_forecast(cycle_time=cycle_time, precipitation=accumulate_rain(1)).days[1]

    assert (day.date, day.precipitation_mm) == (change_date, expected_hours)


def test_hours_are_evenly_spaced_across_a_clock_change():
    hours = compute_forecast(cycle_time=datetime(2026, 10, 31, 12, tzinfo=UTC)).hours

    assert {after.time.timestamp() - before.time.timestamp() for before, after in itertools.pairwise(hours)} == {3600}


def test_high_of_today_does_not_shrink_in_the_evening():
    forecast = compute_forecast(now_hours=22, temperature=lambda hour: 308.15 if hour == 14 else 293.15)

    assert forecast.days[0].high_c == 35


def test_high_between_six_hourly_steps_is_kept():
    forecast = compute_forecast(max_temperature=lambda hour: 303.15 if hour == 114 else 293.15)

    assert [day.high_c for day in forecast.days[3:6]] == [20, 30, 20]


def test_evening_high_does_not_count_for_the_next_day():
    # The bucket of hours 114 to 120 runs from 21:00 to 03:00 in São Paulo, while a cold front passes.
    forecast = compute_forecast(
        (-23.5, -46.6),
        temperature=lambda hour: 303.15 if hour <= 114 else 283.15,
        max_temperature=lambda hour: 303.15 if hour <= 120 else 283.15,
    )

    assert [day.high_c for day in forecast.days[4:6]] == [30, 20]


def test_western_longitude_reads_the_0_to_360_grid():
    temperatures_k = np.full((19, 36), 273.15)
    temperatures_k[5, 26] = 303.15

    assert compute_forecast((40, -100), temperature=temperatures_k).current.temperature_c == 30


def test_interpolation_wraps_at_the_prime_meridian():
    temperatures_k = np.full((19, 36), 273.15)
    temperatures_k[:, 0] = 293.15

    assert compute_forecast((50, -5), temperature=temperatures_k).current.temperature_c == 10


def test_wind_direction_is_where_the_wind_comes_from():
    current = compute_forecast(surface_wind_u=5, surface_wind_v=5).current

    assert (current.wind_direction_deg, current.wind_speed_kmh) == (225, 25.5)


def test_daytime_follows_the_sun():
    hours = compute_forecast().hours[:24]

    assert [hour.time.hour for hour in hours if hour.is_daytime] == list(range(6, 21))


@pytest.mark.parametrize(("lat", "expected"), [(85, True), (-85, False)])
def test_polar_day_and_night_last_all_day(lat, expected):
    assert {hour.is_daytime for hour in compute_forecast((lat, 15)).hours} == {expected}


def test_steady_rain_has_the_same_amount_across_bucket_resets():
    forecast = compute_forecast(now_hours=30, precipitation=accumulate_rain(2))

    assert {hour.precipitation_mm for hour in forecast.hours} == {2}


def test_amount_belongs_to_the_hour_that_ends_at_its_step():
    forecast = compute_forecast(precipitation=lambda hour: 3 if 9 <= hour <= 12 else 0)

    assert [hour.time for hour in forecast.hours if hour.precipitation_mm] == [CYCLE_TIME + timedelta(hours=8)]


def test_rain_that_has_ended_does_not_count_for_today():
    today = compute_forecast(now_hours=8, precipitation=lambda hour: 5 if hour <= 6 else 0).days[0]

    assert (today.condition, today.precipitation_chance_pct) == ("clear", 0)


def test_night_cloud_does_not_decide_the_icon_of_a_day():
    forecast = compute_forecast(cloud_cover=lambda hour: 0 if 30 <= hour <= 42 else 100)

    assert forecast.days[1].condition == "clear"


@pytest.mark.parametrize(
    ("value_by_name", "expected"),
    [
        ({"cloud_cover": 40}, "partly_cloudy"),
        ({"cloud_cover": 70}, "mostly_cloudy"),
        ({"cloud_cover": 100, "cape": 3000}, "cloudy"),
        ({"precipitation": accumulate_rain(1)}, "light_rain"),
        ({"precipitation": accumulate_rain(4)}, "rain"),
        ({"precipitation": accumulate_rain(9)}, "heavy_rain"),
        ({"precipitation": accumulate_rain(4), "cape": 2000}, "thunderstorm"),
        ({"precipitation": accumulate_rain(1), "snow": 1, "temperature": 274}, "snow"),
        ({"precipitation": accumulate_rain(0.125), "temperature": 260}, "snow"),
        ({"precipitation": accumulate_rain(1), "freezing_rain": 1, "temperature": 271}, "freezing_rain"),
    ],
)
def test_condition_follows_the_model(value_by_name, expected):
    forecast = compute_forecast(**value_by_name)

    assert {forecast.current.condition, forecast.hours[1].condition, forecast.days[5].condition} == {expected}


@pytest.mark.parametrize(("is_snow", "expected"), [(False, "rain"), (True, "snow")])
def test_radar_adds_precipitation_that_the_model_missed(is_snow, expected):
    assert compute_forecast(radar=CurrentPrecipitation(4, is_snow)).current.condition == expected


def test_dry_radar_removes_rain_from_the_current_condition_only():
    forecast = compute_forecast(radar=CurrentPrecipitation(0, False), precipitation=accumulate_rain(4), cloud_cover=100)

    assert (forecast.current.condition, forecast.hours[0].condition) == ("cloudy", "rain")
