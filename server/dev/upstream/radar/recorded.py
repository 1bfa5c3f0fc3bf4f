"""Real recordings, read from the samples directory: NOAA's US mosaic and a RainViewer sequence around Melbourne."""

from datetime import datetime
from functools import lru_cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from dev.upstream.radar.frames import FRAME_COUNT, get_frame_number
from dev.upstream.radar.noise import Field
from rainsweep.radar.images import decode_radar_tile
from rainsweep.radar.mercator import convert_lat_to_y, convert_lon_to_x
from rainsweep.radar.palette import UNKNOWN_CODE, PixelCodes, convert_codes_to_dbz, find_snow

MOSAIC_WEST = -130
MOSAIC_NORTH = 55
MOSAIC_PIXELS_PER_DEGREE = 100
# 11:00 UTC, 30 minutes before rain reaches Topeka.
MOSAIC_START_FILE_NAME = "1659006000.png"

MELBOURNE_ZOOM = 7
MELBOURNE_TILE_SIZE = 256
MELBOURNE_TILE_XS = range(113, 118)
MELBOURNE_TILE_YS = range(76, 81)


class RecordedRadar:
    """Each recording starts again after its last frame."""

    def __init__(self, samples_directory: Path, start_time: datetime) -> None:
        self._start_time = start_time
        mosaic_directory = samples_directory / "radar-events/conus-20220728"
        # Steps alternate between 4 and 6 minutes.
        self._mosaic_paths = sorted(mosaic_directory.glob("*.png"))[::2]
        self._mosaic_start_index = self._mosaic_paths.index(mosaic_directory / MOSAIC_START_FILE_NAME)
        self._melbourne_directories = list_melbourne_directories(samples_directory)

    def sample_coverage(self, lats: Field, lons: Field) -> NDArray[np.bool_]:
        dbz, _ = self.sample_frame(lats, lons, self._start_time)
        return np.asarray(np.isfinite(dbz))

    def sample_frame(self, lats: Field, lons: Field, time: datetime) -> tuple[Field, NDArray[np.bool_]]:
        """Return dBZ and the snow mask, with a row for each of `lats` and a column for each of `lons`."""
        frame_offset = get_frame_number(time) - get_frame_number(self._start_time)
        # The recordings do not overlap, and UNKNOWN_CODE is the highest code.
        codes = np.minimum(
            self._sample_mosaic(lats, lons, frame_offset), self._sample_melbourne(lats, lons, frame_offset)
        )
        return convert_codes_to_dbz(codes), find_snow(codes)

    def _sample_mosaic(self, lats: Field, lons: Field, frame_offset: int) -> PixelCodes:
        path = self._mosaic_paths[(self._mosaic_start_index + frame_offset) % len(self._mosaic_paths)]
        rows = (MOSAIC_NORTH - lats) * MOSAIC_PIXELS_PER_DEGREE
        columns = (lons - MOSAIC_WEST) * MOSAIC_PIXELS_PER_DEGREE
        return _sample_nearest(_read_mosaic(path), rows, columns)

    def _sample_melbourne(self, lats: Field, lons: Field, frame_offset: int) -> PixelCodes:
        directory = self._melbourne_directories[(frame_offset - 1) % len(self._melbourne_directories)]
        world_size = MELBOURNE_TILE_SIZE * 2**MELBOURNE_ZOOM
        rows = convert_lat_to_y(lats, world_size) - MELBOURNE_TILE_YS.start * MELBOURNE_TILE_SIZE
        columns = convert_lon_to_x(lons, world_size) - MELBOURNE_TILE_XS.start * MELBOURNE_TILE_SIZE
        return _sample_nearest(read_melbourne_frame(directory), rows, columns)


@lru_cache(maxsize=FRAME_COUNT)
def _read_mosaic(path: Path) -> PixelCodes:
    """The file's grey levels are already pixel codes."""
    with Image.open(path) as image:
        return np.asarray(image)


def list_melbourne_directories(samples_directory: Path) -> list[Path]:
    return sorted((samples_directory / "rainviewer/sequences/melbourne").glob("[0-9]*"))


@lru_cache(maxsize=FRAME_COUNT)
def read_melbourne_frame(directory: Path) -> PixelCodes:
    def read_tile(x: int, y: int) -> PixelCodes:
        return decode_radar_tile((directory / f"{MELBOURNE_ZOOM}_{x}_{y}.png").read_bytes(), MELBOURNE_TILE_SIZE)

    return np.block([[read_tile(x, y) for x in MELBOURNE_TILE_XS] for y in MELBOURNE_TILE_YS])


def _sample_nearest(codes: PixelCodes, rows: NDArray[np.floating], columns: NDArray[np.floating]) -> PixelCodes:
    height, width = codes.shape
    samples = codes.take(rows.astype(np.intp), axis=0, mode="clip").take(columns.astype(np.intp), axis=1, mode="clip")
    samples[(rows < 0) | (rows >= height)] = UNKNOWN_CODE
    samples[:, (columns < 0) | (columns >= width)] = UNKNOWN_CODE
    return samples
