import json
from datetime import datetime, timedelta

import pytest

from tests.support.alerts import ingest_storms, list_pushed_titles, run_job_chain, update_prefs


@pytest.fixture(autouse=True)
async def enable_tropical_alerts(client, device):
    await update_prefs(client, device, tropicalFormed=True, tropicalUpgraded=True, tropicalDowngraded=True)


async def ingest_advisories(runtime, clock, *winds_kt):
    for wind_kt in winds_kt:
        await ingest_storms(runtime, {"intensity": wind_kt})
        clock.advance_time(hours=6)


async def test_first_ingestion_alerts_nobody_even_after_runs_without_data(runtime):
    await run_job_chain(runtime, "match_tropical_alerts")

    await ingest_storms(runtime, {})

    assert list_pushed_titles(runtime) == []


async def test_storm_after_an_empty_first_list_has_formed(runtime):
    await ingest_storms(runtime)

    await ingest_storms(runtime, {})

    assert list_pushed_titles(runtime) == ["Tropical Storm Milton has formed"]


async def test_storm_that_regains_a_category_alerts_again(runtime, clock):
    await ingest_advisories(runtime, clock, 130, 140, 130, 140)

    assert [title.split()[1] for title in list_pushed_titles(runtime)] == ["upgraded", "downgraded", "upgraded"]


async def test_advisory_dated_a_month_ahead_does_not_supersede_later_ones(runtime, clock):
    await ingest_storms(runtime, {"lastUpdate": (clock.get_time() + timedelta(days=31)).isoformat()})
    clock.advance_time(hours=6)

    await ingest_storms(runtime, {"intensity": 70})

    assert list_pushed_titles(runtime) == ["Milton upgraded to a Category 1 hurricane"]


async def test_advisory_published_30_minutes_early_supersedes_older_ones(runtime, clock):
    await ingest_storms(runtime, {"lastUpdate": (clock.get_time() + timedelta(minutes=30)).isoformat()})

    await ingest_storms(runtime, {"intensity": 70})

    assert list_pushed_titles(runtime) == []


async def test_each_change_type_has_its_own_switch(client, runtime, clock, device):
    await update_prefs(client, device, tropicalUpgraded=False)

    await ingest_advisories(runtime, clock, 50, 70, 50)

    assert list_pushed_titles(runtime) == ["Milton downgraded to a tropical storm"]


async def test_storm_outside_the_chosen_basins_does_not_alert(client, runtime, clock, device):
    await update_prefs(client, device, tropicalBasins=["WP"])

    await ingest_advisories(runtime, clock, 50, 70)

    assert list_pushed_titles(runtime) == []


@pytest.mark.parametrize(("day_count", "expected"), [(29, []), (31, ["Tropical Storm Milton has formed"])])
async def test_storm_state_is_kept_for_30_days_after_its_last_advisory(runtime, clock, day_count, expected):
    await ingest_storms(runtime, {})
    clock.advance_time(days=day_count)
    await run_job_chain(runtime, "prune_alerts")

    await ingest_storms(runtime, {})

    assert list_pushed_titles(runtime) == expected


@pytest.mark.recorded
async def test_milton_series_alerts_on_each_change(runtime, clock, samples_directory):
    await ingest_storms(runtime)

    for path in sorted((samples_directory / "feeds/tropical/milton").glob("*.json")):
        [milton] = [storm for storm in json.loads(path.read_text())["activeStorms"] if storm["id"] == "al142024"]
        clock.time = datetime.fromisoformat(milton["lastUpdate"])
        await ingest_storms(runtime, milton)

    assert list_pushed_titles(runtime) == [
        "Tropical Depression Fourteen has formed",
        "Milton upgraded to a tropical storm",
        "Milton upgraded to a Category 1 hurricane",
        "Milton upgraded to a Category 5 hurricane",
        "Milton downgraded to a Category 4 hurricane",
    ]
