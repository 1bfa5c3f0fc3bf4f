import pytest

from rainsweep.layers.storms.nhc.list_parser import parse_nhc_listings, parse_nhc_storms
from tests.support.storms import ADVISORY_TIME, encode_nhc_list

ENTRY = {
    "id": "ep052026",
    "binNumber": "EP5",
    "name": "Elida",
    "classification": "HU",
    "intensity": "85",
    "pressure": "972",
    "latitudeNumeric": 16.2,
    "longitudeNumeric": -118.4,
    "movementDir": 285,
    "movementSpeed": 23,
    "lastUpdate": "2026-07-28T09:00:00.000Z",
    "trackCone": {"advNum": "010A", "issuance": "2026-07-28T09:00:00.000Z", "kmzFile": "https://nhc.test/CONE.kmz"},
}


def parse_listing(**overrides):
    [listing] = parse_nhc_listings(encode_nhc_list(ENTRY | overrides)).records
    return listing


def test_entry_becomes_a_storm():
    storm = parse_listing().storm

    assert (storm.id, storm.name, storm.basin, storm.agency) == ("ep052026", "Elida", "EP", "NHC")
    assert (storm.lat, storm.lon, storm.updated_at) == (16.2, -118.4, ADVISORY_TIME)


def test_intensity_and_pressure_are_converted_from_strings():
    storm = parse_listing().storm

    assert (storm.wind_kt, storm.pressure_mb, storm.category) == (85, 972, "H2")


@pytest.mark.parametrize("pressure", [None, "", "0", "N/A"])
def test_missing_pressure_keeps_the_storm(pressure):
    assert parse_listing(pressure=pressure).storm.pressure_mb is None


@pytest.mark.parametrize("pressure", ["799", "1101", "9999"])
def test_out_of_range_pressure_is_unknown(pressure):
    assert parse_listing(pressure=pressure).storm.pressure_mb is None


@pytest.mark.parametrize("fields", [{"movementDir": -1}, {"movementSpeed": 9999}])
def test_out_of_range_movement_is_unknown(fields):
    assert parse_listing(**fields).storm.movement is None


def test_movement_speed_is_converted_from_mph():
    assert parse_listing().storm.movement.speed_kt == 20


def test_null_movement_is_unknown():
    assert parse_listing(movementDir=None, movementSpeed=None).storm.movement is None


@pytest.mark.parametrize(
    ("code", "expected"),
    [("TD", "tropical"), ("STS", "subtropical"), ("PC", "potential"), ("PTC", "post_tropical"), ("", "unknown")],
)
def test_classification_code_is_normalized(code, expected):
    assert parse_listing(classification=code).storm.classification == expected


def test_corrupt_name_is_replaced_by_the_storm_number():
    assert parse_listing(name="Advisory/Text...(Abc).").storm.name == "EP05"


@pytest.mark.parametrize("link", [None, {"advNum": "001"}, "pending"])
def test_unusable_cone_link_is_ignored(link):
    assert parse_listing(trackCone=link).cone_link is None


def test_synopsis_basin_follows_the_bin_number():
    assert parse_listing(binNumber="CP1").rss_basin == "cp"


@pytest.mark.parametrize("invalid_entry", [None, ENTRY | {"intensity": "N/A"}, ENTRY | {"id": "ep05/2026"}])
def test_invalid_entry_is_skipped(invalid_entry):
    feed = parse_nhc_storms(encode_nhc_list(invalid_entry, ENTRY))

    assert (len(feed.records), feed.skipped_count) == (1, 1)


def test_empty_list_has_no_storms():
    assert parse_nhc_storms(encode_nhc_list()).records == []
