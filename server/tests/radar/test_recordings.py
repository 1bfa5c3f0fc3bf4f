import csv
import json
from datetime import UTC, datetime

import numpy as np
import pytest

from rainsweep.radar.grid import RadarGrid
from rainsweep.radar.images import decode_coverage_tile, decode_radar_tile
from rainsweep.radar.palette import NO_ECHO_DBZ, UNKNOWN_CODE, convert_codes_to_dbz
from rainsweep.radar.quality import reject_constant_block
from tests.support.radar import fetch_summary

pytestmark = pytest.mark.recorded

PHILLIP_ISLAND = (-38.48, 145.24)


def read_dbz(path):
    codes = decode_radar_tile(path.read_bytes(), 512 if "_512_" in path.name else 256)
    reject_constant_block(codes)
    return convert_codes_to_dbz(codes)


def locate_pixel(lat, lon):
    """Return ((tile y, tile x), (row, column)) at zoom 7 and 256 px."""
    return np.divmod(RadarGrid(256, 7).project_points(lat, lon)[0].astype(int), 256)


def test_tiles_give_the_reference_values(samples_directory):
    directory = samples_directory / "rainviewer"
    _, *rows = csv.reader((directory / "reference_tiles.csv").read_text().splitlines())

    def measure_tile(name):
        dbz = read_dbz(directory / name)
        return [np.sum(dbz > NO_ECHO_DBZ), np.sum(dbz >= 15), dbz.max(), dbz[len(dbz) // 2, len(dbz) // 2]]

    assert len(rows) == 19
    assert [measure_tile(row[0]) for row in rows] == [[int(value or NO_ECHO_DBZ) for value in row[1:]] for row in rows]


def test_bordeaux_has_its_reference_value(samples_directory):
    (y, x), (row, column) = locate_pixel(44.84, -0.58)

    assert read_dbz(samples_directory / f"rainviewer/tiles/bordeaux_256_7_{x}_{y}_options_0_0.png")[row, column] == 26


def test_melbourne_sequence_has_its_reference_values(samples_directory):
    (y, x), (row, column) = locate_pixel(*PHILLIP_ISLAND)
    paths = sorted(samples_directory.glob(f"rainviewer/sequences/melbourne/*/7_{x}_{y}.png"))

    assert [read_dbz(path)[row, column] for path in paths] == [-32, 17, -32, -32, -32, 10, 7, 7, 17, 45, 21, 32, 36]


def test_bordeaux_is_inside_coverage(samples_directory):
    (y, x), (row, column) = locate_pixel(44.84, -0.58)
    png = (samples_directory / f"rainviewer/coverage/256_7_{x}_{y}.png").read_bytes()

    assert decode_coverage_tile(png, 256)[row, column] != UNKNOWN_CODE


@pytest.mark.parametrize("radar_overrides", [{"tile_size": 256, "zoom": 7}])
async def test_melbourne_files_give_a_minute_forecast(
    samples_directory, upstream, clock, add_alert_device, run_ingestion, client
):
    directory = samples_directory / "rainviewer/sequences/melbourne"
    index = json.loads((directory / "weather-maps.json").read_text())
    upstream.response_by_path_fragment = {"weather-maps.json": {"json": index}} | {
        f"{frame['path']}/256/{path.stem.replace('_', '/')}/": {"content": path.read_bytes()}
        for frame in index["radar"]["past"]
        for path in (directory / str(frame["time"])).iterdir()
    }
    clock.time = datetime.fromtimestamp(index["generated"], UTC)
    await add_alert_device(*PHILLIP_ISLAND)

    await run_ingestion()

    assert (await fetch_summary(client, *PHILLIP_ISLAND))["status"] == "raining"
