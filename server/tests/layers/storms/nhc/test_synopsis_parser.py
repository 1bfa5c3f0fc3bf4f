from dev.upstream.storms.nhc import build_basin_rss
from rainsweep.layers.storms.nhc.synopsis_parser import parse_synopses


def test_synopsis_is_the_reflowed_outlook_section(hurricane):
    [synopsis] = parse_synopses(build_basin_rss(hurricane).encode())

    assert synopsis.text == hurricane.synopsis


def test_storm_is_identified_by_the_upper_case_id_in_the_text(hurricane):
    [synopsis] = parse_synopses(build_basin_rss(hurricane).encode())

    assert synopsis.storm_id == "al132026"


def test_other_products_are_ignored(hurricane):
    body = build_basin_rss(hurricane).replace("Public Advisory", "Wind Speed Probabilities")

    assert parse_synopses(body.encode()) == []
