import pytest

from rainsweep.layers.fires.parser import parse_fire_feed, parse_fire_page
from tests.support.hazards import build_fire_feature, encode_features


def parse_fires(**properties):
    return parse_fire_feed(encode_features(build_fire_feature(**properties))).records


@pytest.mark.parametrize(("category", "expected_count"), [("WF", 1), ("CX", 1), ("RX", 0)])
def test_only_prescribed_burns_are_left_out(category, expected_count):
    assert len(parse_fires(IncidentTypeCategory=category)) == expected_count


def test_unreported_size_and_containment_stay_unknown():
    (fire,) = parse_fires(IncidentSize=None, PercentContained=None)
    assert (fire.acres, fire.contained_pct) == (None, None)


def test_size_is_read_from_the_former_field_name():
    feature = build_fire_feature(DailyAcres=80)
    del feature["properties"]["IncidentSize"]
    assert parse_fire_feed(encode_features(feature)).records[0].acres == 80


@pytest.mark.parametrize(
    ("name", "expected"),
    [(" DEVIL'S  2ND CREEK ", "Devil's 2nd Creek"), ("McKinney", "McKinney"), (None, "Unnamed")],
)
def test_name_is_normalized(name, expected):
    assert parse_fires(IncidentName=name)[0].name == expected


@pytest.mark.parametrize("bad_feature", [build_fire_feature(IrwinID=None), {**build_fire_feature(), "geometry": None}])
def test_bad_record_is_skipped_and_counted(bad_feature):
    feed = parse_fire_feed(encode_features(bad_feature, build_fire_feature()))
    assert (len(feed.records), feed.skipped_count) == (1, 1)


def test_error_object_is_not_an_empty_list():
    with pytest.raises(ValueError, match="features"):
        parse_fire_feed(b'{"error": {"code": 429, "message": "Too many requests"}}')


@pytest.mark.recorded
@pytest.mark.parametrize(
    ("name", "expected"),
    [("florida-2026-07-30", (14, 10, False)), ("page-*", (8, 1, True))],
)
def test_recorded_pages_have_the_expected_counts(samples_directory, name, expected):
    paths = sorted(samples_directory.glob(f"feeds/fires/wfigs-{name}.geojson"))
    pages = [parse_fire_page(path.read_bytes()) for path in paths]
    feature_count = sum(page.feature_count for page in pages)
    assert (feature_count, sum(len(page.feed.records) for page in pages), pages[0].has_next_page) == expected
