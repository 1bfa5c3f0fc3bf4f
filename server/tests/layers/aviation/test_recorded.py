from collections import Counter

import pytest

from rainsweep.layers.aviation.layer import AVIATION_LAYER

pytestmark = pytest.mark.recorded


@pytest.fixture
def parse_sample(samples_directory):
    directory = samples_directory / "feeds" / "aviation"
    return lambda format_name, file_name: AVIATION_LAYER.parsers[format_name]((directory / file_name).read_bytes())


@pytest.mark.parametrize(
    ("format_name", "file_name", "record_count"),
    [
        ("awc-sigmets", "airsigmet.geojson", 7),
        ("awc-international-sigmets", "isigmet.geojson", 21),
        # Without the freezing-level contours.
        ("awc-airmets", "gairmet.geojson", 27 - 7),
        # Without the stations at latitude -99.99 and those with an empty coordinate.
        ("awc-metars", "metars.cache.csv.gz", 5047 - 23 - 2),
    ],
)
def test_recording_parses_completely(parse_sample, format_name, file_name, record_count):
    feed = parse_sample(format_name, file_name)

    assert (len({record.id for record in feed.records}), feed.skipped_count) == (record_count, 0)


def test_recorded_tops_above_flight_level_450_are_flagged(parse_sample):
    sigmets = parse_sample("awc-sigmets", "airsigmet.geojson").records

    assert Counter(sigmet.alt_high_ft for sigmet in sigmets if sigmet.is_top_above) == {45_000: 4}


def test_recorded_ceilings_agree_with_the_publishers_categories(parse_sample):
    airports = parse_sample("awc-metars", "metars.cache.csv.gz").records

    low_airports = [airport for airport in airports if airport.ceiling_ft is not None and airport.ceiling_ft < 500]

    assert {airport.flight_category for airport in low_airports} - {None} == {"LIFR"}
