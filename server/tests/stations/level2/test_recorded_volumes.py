import csv
import io
from functools import cache

import numpy as np
import pytest

from rainsweep.stations.georeferencing import read_gate
from rainsweep.stations.level2.index import index_volume
from rainsweep.stations.level2.records import split_records
from rainsweep.stations.level2.sweep_decoding import MOMENT_BY_PRODUCT, decode_sweep
from rainsweep.stations.volume import RANGE_FOLDED

pytestmark = pytest.mark.recorded

STORM = "level2/KDMX20220305_232324_V06"
VOLUME_NAMES = [STORM, "level2/KDMX20260101_154351_V06", "chunks/KLOT/230"]


class RecordedVolume:
    def __init__(self, directory, name):
        path = directory / name
        paths = sorted(path.iterdir()) if path.is_dir() else [path]
        self.archive = split_records(b"".join(path.read_bytes() for path in paths))
        self.index = index_volume(self.archive)
        self.cuts = self.index.summary.cuts
        rows = csv.DictReader((directory / "reference_sweeps.csv").read_text().splitlines())
        self.references = [row for row in rows if row["file"] == name]

    def join_cut(self, cut_index):
        return self.archive.join_records(self.index.record_indices_by_cut[cut_index])

    def decode_cut(self, cut_index, product):
        return decode_sweep(self.join_cut(cut_index), self.cuts[cut_index], product)


@pytest.fixture(scope="module")
def open_volume(samples_directory):
    return cache(lambda name: RecordedVolume(samples_directory / "nexrad", name))


@pytest.mark.parametrize("name", VOLUME_NAMES)
def test_reflectivity_matches_the_reference_sweeps(open_volume, name):
    volume = open_volume(name)
    sweeps = [volume.decode_cut(cut.index, "reflectivity") for cut in volume.cuts]

    assert [
        (sweep.tilt, f"{sweep.time:%H:%M:%S}", sweep.values.shape, len(dbz), dbz.max())
        for sweep in sweeps
        for dbz in [sweep.values[np.isfinite(sweep.values)]]
    ] == [
        (
            round(float(row["target_elevation_deg"]), 1),
            row["start_time_utc"],
            (int(row["radial_count"]), int(row["reflectivity_gate_count"])),
            int(row["valid_reflectivity_count"]),
            float(row["max_dbz"]),
        )
        for row in volume.references
    ]


@pytest.mark.parametrize("name", VOLUME_NAMES)
def test_velocity_gate_counts_match_the_reference_sweeps(open_volume, name):
    volume = open_volume(name)
    sweeps = [volume.decode_cut(cut.index, "velocity") for cut in volume.cuts if "velocity" in cut.products]

    assert [np.isfinite(sweep.values).sum() for sweep in sweeps] == [
        int(row["valid_velocity_count"]) for row in volume.references if row["valid_velocity_count"]
    ]


@pytest.mark.parametrize("name", VOLUME_NAMES)
def test_each_cut_has_the_products_that_the_scan_pattern_implies(open_volume, name):
    volume = open_volume(name)

    for cut, row in zip(volume.cuts, volume.references, strict=True):
        assert {MOMENT_BY_PRODUCT[product] for product in cut.products} <= set(row["moments"].split())


def test_range_folded_gates_are_counted_without_padding(open_volume):
    assert (open_volume(STORM).decode_cut(1, "velocity").values == RANGE_FOLDED).sum() == 15_844


def test_strongest_gate_is_read_at_its_true_position(open_volume):
    assert read_gate(open_volume(STORM).decode_cut(0, "reflectivity"), 40.64437, -93.60435).value == 73.5


def test_aliased_wind_north_east_of_the_station_is_outbound(open_volume):
    north_east = open_volume(STORM).decode_cut(1, "velocity").values[40:110, 600:]

    assert np.percentile(north_east[np.isfinite(north_east)], 1) > 10


def test_dealiasing_makes_no_false_extremes_in_the_storm(open_volume):
    values = open_volume(STORM).decode_cut(1, "velocity").values

    assert np.abs(values[np.isfinite(values)]).max() < 60


def test_dealiasing_agrees_with_pyart(open_volume):
    volume = open_volume(STORM)
    values = volume.decode_cut(5, "velocity").values
    import pyart

    radar = pyart.io.read_nexrad_archive(io.BytesIO(volume.join_cut(5)), scans=[5])
    expected = pyart.correct.dealias_region_based(radar)["data"][np.argsort(radar.azimuth["data"])]

    assert (np.abs(expected - values) < 0.1).mean() > 0.995


def test_volume_that_ends_within_its_first_sweep_is_truncated(open_volume):
    with pytest.raises(ValueError, match="truncated"):
        open_volume("chunks/KIWA/307")
