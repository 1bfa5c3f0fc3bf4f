import numpy as np
import pytest

from rainsweep.radar.grid import PixelBounds, RadarGrid, Tile
from rainsweep.radar.palette import UNKNOWN_CODE
from rainsweep.radar.store import TileStore


@pytest.fixture
def store(tmp_path):
    return TileStore(tmp_path, RadarGrid(tile_size=256, zoom=2))


def build_codes(code):
    return np.full((256, 256), code, np.uint8)


async def test_pixels_continue_across_the_antimeridian(store):
    await store.write_tile(600, Tile(3, 0), build_codes(60))
    await store.write_tile(600, Tile(0, 0), build_codes(70))

    assert store.read_pixels(600, PixelBounds(-2, 0, 4, 1)).tolist() == [[60, 60, 70, 70]]


async def test_pixels_of_a_missing_tile_or_beyond_the_pole_are_unknown(store):
    await store.write_tile(600, Tile(0, 0), build_codes(0))

    assert store.read_pixels(600, PixelBounds(255, -1, 2, 2)).tolist() == [[UNKNOWN_CODE] * 2, [0, UNKNOWN_CODE]]


async def test_damaged_file_reads_as_absent(store, tmp_path):
    await store.write_tile(600, Tile(0, 0), build_codes(0))
    next(tmp_path.glob("600/*")).write_bytes(b"")

    assert store.read_tile(600, Tile(0, 0)) is None


async def test_interrupted_write_leaves_no_tile(store, monkeypatch):
    def write_to_full_disk(path, mode):
        path.touch()
        raise OSError("No space left on device")

    monkeypatch.setattr("aiofiles.open", write_to_full_disk)

    with pytest.raises(OSError, match="No space"):
        await store.write_tile(600, Tile(0, 0), build_codes(0))
    assert not store.has_tile(600, Tile(0, 0))
