import pytest

from rainsweep.geocoding.gazetteer import read_gazetteer


def test_rural_point_belongs_to_the_nearest_town_and_not_to_a_larger_one():
    assert read_gazetteer().find_nearest_town(38.997, -96.232).name == "Alma"


def test_point_in_a_district_belongs_to_its_city():
    assert read_gazetteer().find_nearest_town(51.3157, 12.3198).name == "Leipzig"


def test_largest_towns_in_a_box_are_listed_largest_first():
    towns = read_gazetteer().list_largest_towns(-96.8, 38.6, -95.1, 39.4, limit=3)

    assert [town.name for town in towns] == ["Topeka", "Lawrence", "Manhattan"]


@pytest.mark.parametrize(("west", "east"), [(177, -174), (177, 186), (-183, -174)])
def test_box_can_cross_the_antimeridian(west, east):
    towns = read_gazetteer().list_largest_towns(west, -22, east, -16, limit=10)

    assert {town.country_name for town in towns} == {"Fiji", "Tonga"}
