from datetime import timedelta

import pytest

from rainsweep.jobs.runner import run_job
from rainsweep.layers.warnings.feed import INGEST_WARNINGS
from tests.support.hazards import ALERTS_URL, build_warning_feature, encode_features
from tests.support.model_cycles import store_model_cycle
from tests.support.radar import NO_COVERAGE, PARIS, TOPEKA, build_rain_band, store_radar_frames


async def fetch_conditions(client, location=TOPEKA, **params):
    response = await client.get("/watch/conditions", params={"lat": location[0], "lon": location[1], **params})
    return response.raise_for_status().json()


async def ingest_warnings(runtime, upstream, *features):
    upstream.set_response(ALERTS_URL, content=encode_features(*features))
    assert await run_job(runtime, INGEST_WARNINGS)


def build_flood_watch(**properties):
    return build_warning_feature("message-2", vtec="O.NEW.KTOP.FA.A.0003", event="Flood Watch", **properties)


async def test_location_is_named_after_the_nearest_town(client):
    assert (await fetch_conditions(client))["locationName"] == "Topeka"


@pytest.mark.parametrize(("unit", "expected_text"), [("fahrenheit", "68°"), ("celsius", "20°")])
async def test_temperatures_are_in_the_requested_unit(client, runtime, unit, expected_text):
    store_model_cycle(runtime)

    weather = (await fetch_conditions(client, temperatureUnit=unit))["weather"]

    assert [weather["temperature"], weather["high"], weather["low"]] == [expected_text] * 3


@pytest.mark.parametrize(("location", "expected_label"), [(TOPEKA, "Clear"), (PARIS, "Sunny")])
async def test_clear_sky_is_sunny_only_in_daylight(client, runtime, location, expected_label):
    store_model_cycle(runtime)

    assert (await fetch_conditions(client, location))["weather"]["label"] == expected_label


async def test_unknown_unit_is_rejected(client):
    response = await client.get("/watch/conditions", params={"lat": 39, "lon": -95, "temperatureUnit": "kelvin"})

    assert response.status_code == 422


@pytest.mark.parametrize(("hour_cycle", "time_template"), [("h12", "6:{} AM"), ("h23", "06:{}")])
async def test_rain_onset_is_also_a_local_clock_time(client, runtime, hour_cycle, time_template):
    await store_radar_frames(runtime, *TOPEKA, build_rain_band(arrival_minutes=25))

    rain = (await fetch_conditions(client, hourCycle=hour_cycle))["rain"]

    minutes = int(rain["label"].removeprefix("Rain in ").removesuffix(" min"))
    assert minutes == pytest.approx(25, abs=5)
    assert rain["clockLabel"] == f"Rain at {time_template.format(minutes)}"


async def test_end_of_snow_is_also_a_local_clock_time(client, runtime):
    await store_radar_frames(runtime, *TOPEKA, build_rain_band(arrival_minutes=-10, duration_minutes=25), is_snow=True)

    rain = (await fetch_conditions(client))["rain"]

    minutes = int(rain["label"].removeprefix("Snow ends in ").removesuffix(" min"))
    assert rain["clockLabel"] == f"Snow ends 6:{minutes} AM"


async def test_dry_hour_says_when_the_forecast_ends(client, runtime):
    await store_radar_frames(runtime, *TOPEKA)

    assert (await fetch_conditions(client))["rain"]["clockLabel"] == "Dry through 7:00 AM"


async def test_missing_coverage_does_not_read_as_dry(client, runtime):
    await store_radar_frames(runtime, *TOPEKA, NO_COVERAGE)

    assert (await fetch_conditions(client))["rain"]["label"] == "No radar coverage"


async def test_stale_radar_does_not_read_as_dry(client, runtime, clock):
    await store_radar_frames(runtime, *TOPEKA)
    clock.advance_time(minutes=45)

    assert (await fetch_conditions(client))["rain"]["label"] == "Radar unavailable"


async def test_every_part_is_unavailable_before_any_ingestion(client):
    conditions = await fetch_conditions(client)

    assert conditions["weather"] is None
    assert conditions["rain"]["status"] == "unavailable"
    assert conditions["warning"]["label"] == "Warnings unavailable"


async def test_most_urgent_warning_is_shown_and_the_others_are_counted(client, runtime, upstream):
    await ingest_warnings(runtime, upstream, build_flood_watch(), build_warning_feature())

    warning = (await fetch_conditions(client))["warning"]

    assert warning == {"status": "active", "label": "Tornado Warning", "detail": "Until 6:40 AM · 1 more"}


async def test_open_ended_warning_has_no_end_time(client, runtime, upstream):
    await ingest_warnings(runtime, upstream, build_flood_watch(ends=None))

    assert (await fetch_conditions(client))["warning"]["detail"] == "Until further notice"


async def test_warning_that_starts_tomorrow_names_the_day(client, runtime, upstream, clock):
    start_time = clock.get_time() + timedelta(days=1)
    end_time = start_time + timedelta(hours=6)
    await ingest_warnings(runtime, upstream, build_flood_watch(onset=start_time.isoformat(), ends=end_time.isoformat()))

    assert (await fetch_conditions(client))["warning"]["detail"] == "From Wed 6:00 AM"


@pytest.mark.parametrize(("feed_age_minutes", "expected_status"), [(5, "none"), (6, "unavailable")])
async def test_only_a_recent_feed_reports_no_warning(
    client, runtime, upstream, clock, feed_age_minutes, expected_status
):
    await ingest_warnings(runtime, upstream)
    clock.advance_time(minutes=feed_age_minutes)

    assert (await fetch_conditions(client))["warning"]["status"] == expected_status


async def test_warning_in_effect_is_kept_during_a_feed_outage(client, runtime, upstream, clock):
    await ingest_warnings(runtime, upstream, build_warning_feature())
    clock.advance_time(minutes=20)

    assert (await fetch_conditions(client))["warning"]["label"] == "Tornado Warning"


async def test_location_outside_the_us_does_not_read_as_no_warning(client, runtime, upstream):
    await ingest_warnings(runtime, upstream)

    assert (await fetch_conditions(client, PARIS))["warning"]["status"] == "not_covered"
