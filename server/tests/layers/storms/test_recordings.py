from itertools import pairwise

import pytest

from rainsweep.layers.storms.atcf import parse_atcf_track
from rainsweep.layers.storms.jtwc.list_parser import parse_jtwc_listings
from rainsweep.layers.storms.jtwc.warning_parser import parse_jtwc_storm, parse_reasoning
from rainsweep.layers.storms.nhc.kmz_parser import parse_cone, parse_forecast_points
from rainsweep.layers.storms.nhc.list_parser import parse_nhc_storms
from rainsweep.layers.storms.nhc.synopsis_parser import parse_synopses
from rainsweep.layers.storms.service import merge_storms

pytestmark = pytest.mark.recorded


@pytest.fixture
def read_sample(samples_directory):
    return lambda path: (samples_directory / "feeds/tropical" / path).read_bytes()


def count_antimeridian_crossings(track):
    return sum(abs(first.lon - second.lon) > 180 for first, second in pairwise(track))


@pytest.mark.parametrize(
    ("name", "storm_count"),
    [
        ("2026-10-04", 2),
        ("2026-10-08", 3),
        ("empty", 0),
        ("empty-classification", 2),
        ("null-movement", 2),
        ("null-products", 2),
        ("potential-cyclone", 2),
    ],
)
def test_nhc_list_parses_completely(read_sample, name, storm_count):
    feed = parse_nhc_storms(read_sample(f"nhc/{name}.json"))

    assert (len(feed.records), feed.skipped_count) == (storm_count, 0)


@pytest.mark.parametrize(
    ("advisory", "expected"),
    [
        ("001", ("tropical", "TD", 30)),
        ("002", ("tropical", "TS", 35)),
        ("005A", ("tropical", "H1", 70)),
        ("011", ("tropical", "H5", 155)),
        ("013", ("tropical", "H4", 135)),
        ("022A", ("post_tropical", "H1", 65)),
    ],
)
def test_milton_advisory_has_its_intensity(read_sample, advisory, expected):
    storms = parse_nhc_storms(read_sample(f"milton/{advisory}.json")).records
    [milton] = [storm for storm in storms if storm.id == "al142024"]

    assert (milton.classification, milton.category, milton.wind_kt) == expected


@pytest.mark.parametrize(
    ("path", "point_count"),
    [
        ("milton/011-bal142024.dat", 16),
        ("pena-020/bcp042026.dat", 37),
        ("jtwc/bwp262026.dat", 23),
        ("jtwc/bsh112016.dat", 76),
    ],
)
def test_best_track_has_one_point_per_time(read_sample, path, point_count):
    feed = parse_atcf_track(read_sample(path))

    assert (len(feed.records), feed.skipped_count) == (point_count, 0)


def test_southern_best_track_crosses_the_antimeridian_twice(read_sample):
    assert count_antimeridian_crossings(parse_atcf_track(read_sample("jtwc/bsh112016.dat")).records) == 2


def test_pena_cone_is_cut_at_the_antimeridian(read_sample):
    cone = parse_cone(read_sample("pena-020/CP042026_020adv_CONE.kmz")).to_shapely()

    lon_ranges = sorted((round(part.bounds[0], 1), round(part.bounds[2], 1)) for part in cone.geoms)
    assert lon_ranges == [(-180, -167.4), (177.3, 180)]


def test_pena_forecast_continues_past_the_antimeridian(read_sample):
    points = parse_forecast_points(read_sample("pena-020/CP042026_020adv_TRACK.kmz"))

    assert [point.lon for point in points] == [-169.6, -172.6, -175.7, -178.7, 178.4]


@pytest.mark.parametrize(
    ("path", "expected_ids"),
    [("milton/011-index-at.xml", ["al122024", "al132024", "al142024"]), ("pena-020/index-cp.xml", ["cp042026"])],
)
def test_basin_feed_has_the_outlook_section_of_each_storm(read_sample, path, expected_ids):
    synopses = parse_synopses(read_sample(path))

    assert [synopsis.storm_id for synopsis in synopses] == expected_ids
    assert all(synopsis.text.startswith("At ") and synopsis.text.endswith("inches).") for synopsis in synopses)


def test_lists_of_both_agencies_share_ids(read_sample):
    nhc_ids = {storm.id for storm in parse_nhc_storms(read_sample("nhc/2026-10-08.json")).records}
    jtwc_ids = {listing.storm_id for listing in parse_jtwc_listings(read_sample("jtwc/jtwc-2026-10-08.rss"))}

    assert (len(nhc_ids), len(jtwc_ids), len(nhc_ids | jtwc_ids)) == (3, 4, 5)


def test_nolo_is_one_storm_after_the_handover(read_sample):
    nhc_storms = parse_nhc_storms(read_sample("nhc/2026-10-04.json")).records
    jtwc_storms = parse_jtwc_storm(read_sample("jtwc/ep1526.tcw")).records

    [nolo] = [storm for storm in merge_storms([*nhc_storms, *jtwc_storms]) if storm.name == "Nolo"]

    assert (nolo.id, nolo.agency, nolo.current_basin) == ("ep152026", "JTWC", "WP")


@pytest.mark.parametrize(("name", "point_count", "crossing_count"), [("ep1526", 113, 1), ("wp2726", 22, 0)])
def test_warning_has_its_track(read_sample, name, point_count, crossing_count):
    [storm] = parse_jtwc_storm(read_sample(f"jtwc/{name}.tcw")).records

    assert (len(storm.track), count_antimeridian_crossings(storm.track)) == (point_count, crossing_count)


def test_formation_alert_has_no_storm(read_sample):
    assert parse_jtwc_storm(read_sample("jtwc/ep9726.tcw")).records == []


def test_reasoning_has_only_the_forecast_discussion(read_sample):
    synopsis = parse_reasoning(read_sample("jtwc/wp0726prog.txt"))

    assert synopsis.startswith("07W ")
    assert "DISCUSSION:" not in synopsis
