from collections import Counter
from datetime import UTC, datetime

import pytest

from rainsweep.layers.fronts.parser import parse_surface_bulletin


def parse_bulletin(records, issue_line="642 AM EDT TUE JUL 28 2026", valid_time="072809Z"):
    return parse_surface_bulletin(f"\x01\r\r\n{issue_line}\n \nVALID {valid_time}\n{records}\n \n$$\x03".encode())


def parse_centers(records):
    return [(center.pressure_mb, center.lat, center.lon) for center in parse_bulletin(records).records]


def test_valid_time_is_month_day_and_hour():
    assert parse_bulletin("HIGHS 1020 4001000").records[0].valid_at == datetime(2026, 7, 28, 9, tzinfo=UTC)


def test_analysis_issued_on_new_years_eve_is_valid_in_the_next_year():
    feed = parse_bulletin("HIGHS 1020 4001000", issue_line="830 PM EST THU DEC 31 2026", valid_time="010100Z")

    assert feed.records[0].valid_at == datetime(2027, 1, 1, tzinfo=UTC)


@pytest.mark.parametrize(
    ("keyword", "kind"),
    [("COLD", "cold"), ("WARM", "warm"), ("STNRY", "stationary"), ("OCFNT", "occluded"), ("TROF", "trough")],
)
def test_keyword_determines_the_kind_of_front(keyword, kind):
    assert parse_bulletin(f"{keyword} 4001000 3901010").records[0].kind == kind


def test_wrapped_front_keeps_its_point_order():
    [front] = parse_bulletin("COLD 4550951 4020987\r\r\n3511004").records

    assert front.line.coordinates == [[[-95.1, 45.5], [-98.7, 40.2], [-100.4, 35.1]]]


def test_center_can_wrap_between_pressure_and_position():
    assert parse_centers("LOWS 1004 4550951 998\n5020987") == [(1004, 45.5, -95.1), (998, 50.2, -98.7)]


def test_center_can_lack_its_pressure():
    assert parse_centers("LOWS 4550951 998 5020987") == [(None, 45.5, -95.1), (998, 50.2, -98.7)]


def test_low_resolution_position_can_look_like_a_pressure():
    assert parse_centers("LOWS 1009 1075 3877 1012 40107") == [(1009, 10, -75), (None, 38, -77), (1012, 40, -107)]


@pytest.mark.parametrize(("keyword", "strength"), [("WK", "weak"), ("MDT", "moderate"), ("STG", "strong"), ("", None)])
def test_low_resolution_front_can_have_a_strength(keyword, strength):
    [front] = parse_bulletin(f"COLD {keyword} 4595 40101").records

    assert (front.strength, front.line.coordinates) == (strength, [[[-95, 45], [-101, 40]]])


def test_front_beyond_180_west_is_cut_and_keeps_its_direction():
    [front] = parse_bulletin("COLD 5001750 4801850").records

    assert front.line.coordinates == [[[-175, 50], [-180, 49]], [[180, 49], [175, 48]]]


@pytest.mark.parametrize(
    "record", ["COLD 4001000", "COLD", "COLD 4001000 39X1010", "DRYLN 4001000 3901010", "LOWS 998"]
)
def test_invalid_record_is_skipped(record):
    feed = parse_bulletin(f"{record}\nWARM 4001000 3900980")

    assert ([front.kind for front in feed.records], feed.skipped_count) == (["warm"], 1)


def test_bulletin_without_records_is_rejected():
    with pytest.raises(ValueError, match="at least one"):
        parse_bulletin("")


@pytest.mark.recorded
@pytest.mark.parametrize(
    ("name", "high_count", "missing_pressure_count"),
    [("high-2021-06-28", 16, 2), ("low-2021-06-28", 16, 2), ("high-2026-09-24", 11, 0)],
)
def test_recorded_bulletin_parses_completely(samples_directory, name, high_count, missing_pressure_count):
    feed = parse_surface_bulletin((samples_directory / f"feeds/fronts/codsus-{name}.txt").read_bytes())

    counts = Counter(record.kind if record.kind in ("high", "low") else "front" for record in feed.records)
    assert counts == {"high": high_count, "low": 24, "front": 49}
    assert sum(record.kind == "low" and not record.pressure_mb for record in feed.records) == missing_pressure_count
