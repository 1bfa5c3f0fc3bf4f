from datetime import UTC, datetime

import pytest

from rainsweep.layers.aviation.advisory_parser import parse_airmets, parse_international_sigmets, parse_sigmets
from tests.layers.aviation.builders import (
    SQUARE,
    build_airmet,
    build_international_sigmet,
    build_sigmet,
    encode_features,
)

TRIANGLE = [[0, 0], [2, 0], [2, 1], [0, 0]]


def parse_sigmet(**arguments):
    return parse_sigmets(encode_features(build_sigmet(**arguments))).records[0]


def parse_international_sigmet(**arguments):
    return parse_international_sigmets(encode_features(build_international_sigmet(**arguments))).records[0]


def parse_airmet(**arguments):
    return parse_airmets(encode_features(build_airmet(**arguments))).records[0]


@pytest.mark.parametrize(
    ("altitudes", "expected"),
    [
        ((None, None, None, None), (None, None)),
        ((0, None, None, 38_000), (0, 38_000)),
        ((24_000, 20_000, 35_000, 39_000), (20_000, 39_000)),
    ],
)
def test_sigmet_spans_the_altitudes_that_are_stated(altitudes, expected):
    names = ["altitudeLow1", "altitudeLow2", "altitudeHi1", "altitudeHi2"]

    sigmet = parse_sigmet(**dict(zip(names, altitudes, strict=True)))

    assert (sigmet.alt_low_ft, sigmet.alt_high_ft) == expected


@pytest.mark.parametrize(
    ("second_top_ft", "text", "is_top_above"),
    [(60_000, "", True), (45_000, "TOPS ABV FL450.", True), (45_000, "TOPS TO FL450.", False)],
)
def test_tops_above_flight_level_450_are_flagged(second_top_ft, text, is_top_above):
    sigmet = parse_sigmet(altitudeHi1=45_000, altitudeHi2=second_top_ft, rawAirSigmet=text)

    assert (sigmet.alt_high_ft, sigmet.is_top_above) == (45_000, is_top_above)


def test_convective_outlook_is_not_a_sigmet():
    feed = parse_sigmets(encode_features(build_sigmet(airSigmetType="OUTLOOK")))

    assert (feed.records, feed.skipped_count) == ([], 0)


def test_absent_international_altitudes_are_unknown():
    sigmet = parse_international_sigmet()

    assert (sigmet.alt_low_ft, sigmet.alt_high_ft) == (None, None)


def test_sigmet_without_hazard_is_kept():
    assert parse_international_sigmet(hazard=None).hazard == "UNKNOWN"


def test_open_ring_is_closed():
    assert parse_international_sigmet(ring=SQUARE[:-1]).polygon.to_shapely().area == 4


def test_self_intersecting_ring_keeps_both_parts():
    sigmet = parse_international_sigmet(ring=[[0, 0], [2, 2], [2, 0], [0, 2], [0, 0]])

    assert [part.area for part in sigmet.polygon.to_shapely().geoms] == [1, 1]


@pytest.mark.parametrize("east", [185, -175])
def test_polygon_is_cut_at_the_antimeridian(east):
    sigmet = parse_international_sigmet(ring=[[170, 0], [east, 0], [east, 1], [170, 1]])

    assert sorted(part.bounds for part in sigmet.polygon.to_shapely().geoms) == [(-180, 0, -175, 1), (170, 0, 180, 1)]


def test_sigmet_with_several_areas_keeps_all():
    feature = build_international_sigmet()
    feature["geometry"] = {"type": "MultiPolygon", "coordinates": [[SQUARE], [TRIANGLE]]}

    assert parse_international_sigmets(encode_features(feature)).records[0].polygon.to_shapely().area == 5


@pytest.mark.parametrize(("base", "expected_ft"), [("090", 9000), ("SFC", 0), (None, None)])
def test_airmet_altitudes_are_hundreds_of_feet(base, expected_ft):
    airmet = parse_airmet(base=base, top="250")

    assert (airmet.alt_low_ft, airmet.alt_high_ft) == (expected_ft, 25_000)


def test_airmet_from_the_freezing_level_starts_at_the_lowest_one():
    airmet = parse_airmet(base="FZL", fzlbase="060", fzltop="120")

    assert (airmet.alt_low_ft, airmet.is_base_freezing_level) == (6000, True)


def test_airmet_is_valid_until_the_next_snapshot():
    assert parse_airmet(validTime="2026-07-28T12:00:00.000Z").valid_to == datetime(2026, 7, 28, 15, tzinfo=UTC)


def test_airmets_that_differ_only_in_area_have_different_ids():
    assert parse_airmet(ring=SQUARE).id != parse_airmet(ring=TRIANGLE).id


def test_freezing_level_contour_is_left_out():
    contour = build_airmet(hazard="FZLVL") | {"geometry": {"type": "LineString", "coordinates": SQUARE}}

    feed = parse_airmets(encode_features(contour))

    assert (feed.records, feed.skipped_count) == ([], 0)


@pytest.mark.parametrize(
    ("parse_body", "build_feature"),
    [
        (parse_sigmets, build_sigmet),
        (parse_international_sigmets, build_international_sigmet),
        (parse_airmets, build_airmet),
    ],
)
@pytest.mark.parametrize(
    "damage", [{"geometry": None}, {"properties": {}}, {"geometry": {"type": "Point", "coordinates": [1, 2]}}]
)
def test_invalid_feature_is_skipped_and_counted(parse_body, build_feature, damage):
    feed = parse_body(encode_features(build_feature() | damage, build_feature()))

    assert (len(feed.records), feed.skipped_count) == (1, 1)


def test_json_format_is_refused():
    with pytest.raises(ValueError, match="should be an object"):
        parse_sigmets(b'[{"icaoId": "KKCI", "validTimeFrom": 1785236100}]')
