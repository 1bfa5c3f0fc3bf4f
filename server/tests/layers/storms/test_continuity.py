from datetime import timedelta

import pytest

from rainsweep.layers.storms.continuity import complete_storm
from tests.support.storms import ADVISORY_TIME, build_storm


def build_later_storm(hours=6, **overrides):
    return build_storm(updated_at=ADVISORY_TIME + timedelta(hours=hours), **overrides)


@pytest.mark.parametrize(("hours", "expected_synopsis"), [(12, "Moving west."), (13, None)])
def test_missing_product_is_retained_for_12_hours(hours, expected_synopsis):
    previous = build_storm(synopsis="Moving west.", synopsis_issued_at=ADVISORY_TIME)

    assert complete_storm(build_later_storm(hours), [previous]).synopsis == expected_synopsis


def test_track_grows_from_advisories_without_a_best_track():
    storm = complete_storm(build_later_storm(lon=-85), [build_storm(lon=-84)])

    assert [point.lon for point in storm.track] == [-84, -85]


def test_renamed_storm_keeps_its_history():
    storm = complete_storm(build_later_storm(name="Marlow"), [build_storm(name="Thirteen")])

    assert (storm.name, len(storm.track), storm.former_id) == ("Marlow", 2, None)


def test_corrupt_record_keeps_the_previous_name():
    assert complete_storm(build_later_storm(name="AL13", classification="unknown"), [build_storm()]).name == "Marlow"


def test_storm_renumbered_in_a_new_basin_has_its_former_id():
    storm = complete_storm(build_later_storm(id="ep182026", basin="EP", lon=-87), [build_storm()])

    assert storm.former_id == "al132026"


def test_former_id_outlasts_the_former_record():
    previous = build_storm(id="ep182026", former_id="al132026")

    assert complete_storm(build_later_storm(id="ep182026"), [previous]).former_id == "al132026"


def test_distant_storm_with_the_same_name_is_another_storm():
    storm = complete_storm(build_later_storm(id="wp052026", name="Five", lon=140), [build_storm(name="Five")])

    assert storm.former_id is None
