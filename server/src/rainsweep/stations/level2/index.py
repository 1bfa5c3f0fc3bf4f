"""Finds the cuts of a volume, and the records of each, from its first and last record."""

from collections import defaultdict
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from itertools import accumulate, pairwise

from rainsweep.stations.level2.records import Level2Archive, Level2File, convert_decoding_errors, read_level2_file
from rainsweep.stations.schemas import Product
from rainsweep.stations.volume import Cut, VolumeSummary

# Codes of the RDA/RPG interface control document, messages 5 and 31.
SURVEILLANCE_WAVEFORM = 1
HALF_DEGREE_AZIMUTH_FLAG = 0b1
END_OF_VOLUME_STATUS = 4
DEGREES_PER_ANGLE_CODE = 360 / 65_536
DAY_ZERO = datetime(1969, 12, 31, tzinfo=UTC)
RADIALS_PER_RECORD = 120

CutParameters = dict[str, int]


@dataclass(frozen=True)
class VolumeIndex:
    summary: VolumeSummary
    record_indices_by_cut: dict[int, list[int]]


@convert_decoding_errors()
def index_volume(archive: Level2Archive) -> VolumeIndex:
    file = read_level2_file(archive.join_records([-1]))
    last_radial = file.radial_records[-1]["msg_header"]
    # The radar skips the highest cuts of its pattern when they would find no echo.
    pattern = _get_pattern(file)[: last_radial["elevation_number"]]
    # Py-ART names the radial status field `radial_spacing`.
    if last_radial.get("radial_spacing") != END_OF_VOLUME_STATUS:
        raise ValueError(f"volume is truncated: it ends in cut {last_radial['elevation_number']} without an end marker")
    record_indices_by_cut = _predict_cut_records(pattern)
    if sum(map(len, record_indices_by_cut.values())) != len(archive.radial_records):
        record_indices_by_cut = _read_cut_records(archive)
    return VolumeIndex(_summarize_volume(file, pattern), record_indices_by_cut)


@convert_decoding_errors()
def predict_volume_index(first_records: bytes) -> VolumeIndex:
    """Return the cuts that the volume which starts with `first_records` is planned to have."""
    file = read_level2_file(first_records)
    pattern = _get_pattern(file)
    return VolumeIndex(_summarize_volume(file, pattern), _predict_cut_records(pattern))


def _get_pattern(file: Level2File) -> list[CutParameters]:
    if file.vcp is None or not file.vcp.get("cut_parameters"):
        raise ValueError("volume has no scan pattern (message 5)")
    return list(file.vcp["cut_parameters"])


def _summarize_volume(file: Level2File, pattern: list[CutParameters]) -> VolumeSummary:
    header = file.volume_header
    start_time = DAY_ZERO + timedelta(days=header["date"], seconds=header["time"] // 1000)
    lat, lon, _ = file.location()
    if not (abs(lat) <= 90 and abs(lon) <= 180):
        raise ValueError(f"volume has an invalid position: {lat}, {lon}")
    return VolumeSummary(header["icao"].decode(), int(header["extension"]), start_time, lat, lon, _list_cuts(pattern))


def _list_cuts(pattern: list[CutParameters]) -> list[Cut]:
    """A low tilt is a split cut: a long-range surveillance cut, then a Doppler cut that is used for velocity only."""
    # Mountain sites scan below the horizon, which is coded as an angle near 360.
    tilts = [round((cut["elevation_angle"] * DEGREES_PER_ANGLE_CODE + 180) % 360 - 180, 1) for cut in pattern]
    cuts: list[Cut] = []
    for index, (tilt, parameters) in enumerate(zip(tilts, pattern, strict=True)):
        products: tuple[Product, ...] = ("reflectivity", "velocity", "correlation")
        if parameters["waveform_type"] == SURVEILLANCE_WAVEFORM:
            products = ("reflectivity", "correlation")
        elif cuts and cuts[-1].tilt == tilt:
            products = ("velocity",)
        cuts.append(Cut(index, tilt, products))
    return cuts


def _predict_cut_records(pattern: list[CutParameters]) -> dict[int, list[int]]:
    radial_counts = [720 if cut["super_resolution"] & HALF_DEGREE_AZIMUTH_FLAG else 360 for cut in pattern]
    boundaries = [0, *accumulate(count // RADIALS_PER_RECORD for count in radial_counts)]
    return {cut_index: list(range(*bounds)) for cut_index, bounds in enumerate(pairwise(boundaries))}


def _read_cut_records(archive: Level2Archive) -> dict[int, list[int]]:
    """Read every record, for a volume whose records do not all have 120 radials."""
    record_indices_by_cut = defaultdict(list)
    for record_index in range(len(archive.radial_records)):
        # A record with only status messages belongs to no cut.
        with suppress(ValueError):
            radials = read_level2_file(archive.join_records([record_index])).radial_records
            for cut_number in {radial["msg_header"]["elevation_number"] for radial in radials}:
                record_indices_by_cut[cut_number - 1].append(record_index)
    return record_indices_by_cut
