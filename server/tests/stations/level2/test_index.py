import json

import pytest
from typer.testing import CliRunner

from rainsweep.cli import cli
from rainsweep.stations.level2.index import index_volume
from rainsweep.stations.level2.records import split_records
from tests.support.level2 import (
    DOPPLER,
    SURVEILLANCE,
    CutSpec,
    build_volume,
    build_volume_parts,
    encode_message,
    encode_record,
)

CUTS = [CutSpec(0.48, SURVEILLANCE), CutSpec(0.48, DOPPLER), CutSpec(1.8), CutSpec(19.51)]


def index_body(body):
    return index_volume(split_records(body))


def corrupt_record(record):
    return record[:20] + bytes(len(record) - 20)


def test_split_cut_takes_only_velocity_from_its_second_sweep():
    cuts = index_body(build_volume(CUTS)).summary.cuts

    assert [cut.products for cut in cuts[:3]] == [
        ("reflectivity", "correlation"),
        ("velocity",),
        ("reflectivity", "velocity", "correlation"),
    ]


def test_volume_that_ends_early_reports_only_its_scanned_tilts():
    assert [cut.tilt for cut in index_body(build_volume(CUTS, scanned_count=3)).summary.cuts] == [0.5, 0.5, 1.8]


def test_tilt_below_the_horizon_is_negative():
    assert index_body(build_volume([CutSpec(-0.2)])).summary.cuts[0].tilt == -0.2


def test_records_are_located_without_decompressing_them():
    metadata, *records, last_record = build_volume_parts(CUTS)

    index = index_body(b"".join([metadata, *map(corrupt_record, records), last_record]))

    assert index.record_indices_by_cut[2] == [12, 13, 14]


def test_records_are_located_after_a_record_without_radials():
    parts = build_volume_parts(CUTS)
    parts.insert(3, encode_record([encode_message(2, b"")]))

    assert index_body(b"".join(parts)).record_indices_by_cut[2] == [13, 14, 15]


@pytest.mark.parametrize(
    ("build_body", "message"),
    [
        (lambda parts: b"".join(parts)[:-10], "truncated: record 18 ends at byte"),
        (lambda parts: b"".join(parts[:-3]), "truncated: it ends in cut 3"),
        (lambda parts: parts[0], "truncated: it has no radial records"),
        (lambda parts: b"".join([*parts[:-1], corrupt_record(parts[-1])]), "corrupt record"),
        (lambda parts: parts[0][:24] + b"".join(parts[1:]), "no scan pattern"),
        (lambda parts: b"<html></html>", "must start with"),
    ],
)
def test_unusable_volume_raises_an_error_that_names_the_cause(build_body, message):
    with pytest.raises(ValueError, match=message):
        index_body(build_body(build_volume_parts(CUTS)))


def test_parse_feed_prints_one_station(tmp_path):
    path = tmp_path / "volume"
    path.write_bytes(build_volume(CUTS))

    result = CliRunner().invoke(cli, ["parse-feed", "nexrad-level2", str(path)])

    assert json.loads(result.stdout) == [
        {
            "id": "KDMX",
            "name": "Des Moines",
            "lat": 41.7311,
            "lon": -93.7229,
            "tilts": [0.5, 1.8, 19.5],
            "lastScanAt": "2026-07-28T10:50:00Z",
        }
    ]
