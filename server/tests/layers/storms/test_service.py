from datetime import timedelta

import pytest

from rainsweep.layers.storms.service import merge_storms
from tests.support.storms import ADVISORY_TIME, build_storm


@pytest.mark.parametrize(("jtwc_lead_hours", "expected_agency"), [(-3, "NHC"), (3, "NHC"), (9, "JTWC")])
def test_nhc_is_preferred_until_it_misses_an_advisory(jtwc_lead_hours, expected_agency):
    jtwc_storm = build_storm(agency="JTWC", updated_at=ADVISORY_TIME + timedelta(hours=jtwc_lead_hours))

    assert [storm.agency for storm in merge_storms([build_storm(), jtwc_storm])] == [expected_agency]


def test_renumbered_storm_replaces_its_former_record():
    storms = merge_storms([build_storm(), build_storm(id="ep182026", former_id="al132026")])

    assert [storm.id for storm in storms] == ["ep182026"]


def test_storms_are_ordered_strongest_first():
    storms = merge_storms([build_storm(wind_kt=40), build_storm(id="al142026", wind_kt=120)])

    assert [storm.wind_kt for storm in storms] == [120, 40]
