import csv

import pytest

from rainsweep.geocoding.gazetteer import read_gazetteer
from rainsweep.geometry import compute_distance_km
from rainsweep.stations.sites import SITE_BY_ID


def test_positions_are_those_of_pyart():
    from pyart.io.nexrad_common import NEXRAD_LOCATIONS

    for site in SITE_BY_ID.values():
        assert (site.lat, site.lon) == (NEXRAD_LOCATIONS[site.id]["lat"], NEXRAD_LOCATIONS[site.id]["lon"])


def test_each_site_is_named_after_a_town_within_its_range():
    gazetteer = read_gazetteer()
    for site in SITE_BY_ID.values():
        towns = map(gazetteer.get_town, gazetteer.find_towns_in_radius(site.lat, site.lon, 130)[0])
        labels = {(town.name, town.admin1_abbreviation or town.country_code) for town in towns}

        assert (site.name, site.state) in labels


@pytest.mark.recorded
def test_sites_are_the_operational_stations(samples_directory):
    rows = list(csv.DictReader((samples_directory / "nexrad/stations.csv").read_text().splitlines()))

    assert list(SITE_BY_ID) == [row["id"] for row in rows]
    for row in rows:
        site = SITE_BY_ID[row["id"]]
        assert compute_distance_km(site.lat, site.lon, float(row["latitude"]), float(row["longitude"])) < 6
