import numpy as np
import pytest

from rainsweep.radar.palette import UNKNOWN_CODE
from rainsweep.radar.quality import CorruptTileError, reject_constant_block, remove_clutter

EMPTY_TILE = np.zeros((256, 256), np.uint8)


def draw_square(size, dbz, left=41):
    codes = EMPTY_TILE.copy()
    codes[37 : 37 + size, left : left + size] = dbz + 32
    return codes


def is_rejected(codes):
    try:
        reject_constant_block(codes)
    except CorruptTileError:
        return True
    return False


@pytest.mark.parametrize(("size", "dbz"), [(32, 54), (32, 40), (96, 19)])
def test_large_block_of_one_value_is_corrupt(size, dbz):
    assert is_rejected(draw_square(size, dbz))


@pytest.mark.parametrize(("size", "dbz"), [(31, 54), (95, 39), (200, 18)])
def test_small_or_weak_block_is_plausible(size, dbz):
    assert not is_rejected(draw_square(size, dbz))


@pytest.mark.parametrize("sizes", [(6, 6, 6, 6), (6, 0, 5, 6)], ids=["steady", "flickering"])
def test_small_weak_stationary_echo_is_removed(sizes):
    frames = np.stack([draw_square(size, 25) for size in sizes])

    remove_clutter(frames, km_per_pixel=1)

    assert not frames.any()


@pytest.mark.parametrize(
    "squares",
    [
        [(8, 25, left) for left in (40, 42, 44, 46)],
        [(6, dbz) for dbz in (25, 25, 28, 35)],
        [(size, 25) for size in (3, 5, 7, 9)],
        [(40, 25)] * 4,
        [(6, 25)] * 2,
    ],
    ids=["slow", "strengthening", "growing", "widespread", "short history"],
)
def test_rain_is_not_taken_for_clutter(squares):
    frames = np.stack([draw_square(*square) for square in squares])
    expected = frames.copy()

    remove_clutter(frames, km_per_pixel=1)

    assert (frames == expected).all()


def test_unknown_pixels_under_clutter_stay_unknown():
    frames = np.stack([draw_square(6, 25)] * 4)
    frames[-1, 38, 42] = UNKNOWN_CODE

    remove_clutter(frames, km_per_pixel=1)

    assert frames[frames > 0].tolist() == [UNKNOWN_CODE]
