from datetime import UTC, datetime, timedelta
from itertools import pairwise

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from rainsweep.alerts.tropical.rule import StormChange, find_storm_changes
from rainsweep.alerts.tropical.wording import format_storm_body, format_storm_title
from rainsweep.layers.storms.schemas import Storm

MATCH_TIME = datetime(2026, 10, 5, tzinfo=UTC)


def build_storm(hour=0, wind_kt=50, **fields):
    defaults = {"id": "ep152026", "name": "Nolo", "basin": "EP", "agency": "NHC", "classification": "tropical"}
    time = datetime(2026, 10, 1, tzinfo=UTC) + timedelta(hours=hour)
    return Storm(**defaults | {"lat": 15, "lon": -120} | fields, wind_kt=wind_kt, updated_at=time)


def replay_advisories(*advisories):
    state_by_storm_id = {}
    change_types = []
    for storm in advisories:
        decision = find_storm_changes([storm], state_by_storm_id, {"NHC", "JTWC"}, MATCH_TIME)
        state_by_storm_id |= decision.state_by_storm_id
        change_types += [change.type for change in decision.changes]
    return change_types


def test_potential_cyclone_forms_only_when_it_becomes_tropical():
    potential = build_storm(0, 30, classification="potential")

    assert (replay_advisories(potential), replay_advisories(potential, build_storm(6, 50))) == ([], ["formed"])


def test_subtropical_storm_forms():
    assert replay_advisories(build_storm(classification="subtropical")) == ["formed"]


@pytest.mark.parametrize(
    "advisory",
    [
        pytest.param(build_storm(12, 60), id="same category"),
        pytest.param(build_storm(12, name="Renamed"), id="new name"),
        pytest.param(build_storm(12, 80, classification="post_tropical"), id="post-tropical"),
        pytest.param(build_storm(12, 0, classification="unknown"), id="corrupt record"),
        pytest.param(build_storm(0, 30), id="older advisory"),
        pytest.param(build_storm(12, agency="JTWC"), id="handover"),
        pytest.param(build_storm(6, 65, agency="JTWC"), id="other agency's estimate"),
        pytest.param(build_storm(12, id="ep182026", former_id="ep152026"), id="renumbered"),
    ],
)
def test_advisory_is_not_a_change(advisory):
    assert replay_advisories(build_storm(6), advisory) == ["formed"]


def test_regenerated_storm_does_not_form_twice():
    remnant = build_storm(6, 25, classification="post_tropical")

    assert replay_advisories(build_storm(0, 30), remnant, build_storm(12, 40)) == ["formed", "upgraded"]


def test_first_ingestion_is_silent_for_each_agency():
    storms = [build_storm(), build_storm(id="wp272026", agency="JTWC")]

    changes = find_storm_changes(storms, {}, {"NHC"}, MATCH_TIME).changes

    assert [change.storm.id for change in changes] == ["ep152026"]


@seed(1)
@settings(deadline=None, database=None)
@given(winds_kt=st.lists(st.integers(20, 170), min_size=1, max_size=12), random=st.randoms())
def test_repeated_and_late_advisories_add_nothing_to_the_changes_in_category(winds_kt, random):
    advisories = [build_storm(index * 6, wind_kt) for index, wind_kt in enumerate(winds_kt)]
    received = [
        storm for index, new in enumerate(advisories) for storm in (new, random.choice(advisories[: index + 1]))
    ]
    expected = [
        "upgraded" if later.wind_kt > earlier.wind_kt else "downgraded"
        for earlier, later in pairwise(advisories)
        if later.category != earlier.category
    ]

    assert replay_advisories(*received) == ["formed", *expected]


@pytest.mark.parametrize(
    ("change_type", "storm", "expected"),
    [
        ("formed", build_storm(wind_kt=30), "Tropical Depression Nolo has formed"),
        ("formed", build_storm(classification="subtropical"), "Subtropical Storm Nolo has formed"),
        ("upgraded", build_storm(wind_kt=100, lon=150), "Nolo upgraded to a Category 3 typhoon"),
        ("downgraded", build_storm(), "Nolo downgraded to a tropical storm"),
    ],
)
def test_title_uses_the_regional_term(change_type, storm, expected):
    assert format_storm_title(StormChange(change_type, storm)) == expected


def test_body_rounds_the_wind_as_advisories_do():
    assert format_storm_body(build_storm(wind_kt=155), "mph") == "Sustained winds of 180 mph, in the East Pacific."
