import numpy as np
import pytest

from benchmarks.radar_dropouts import load_mosaic_tiles, load_regional_recordings
from rainsweep.radar.dropouts import mask_dropout
from rainsweep.radar.palette import SNOW_FLAG, UNKNOWN_CODE
from rainsweep.radar.quality import CorruptTileError

EMPTY_TILE = np.zeros((512, 512), np.uint8)
RAIN_CENTER = (230, 230)


def draw_square(size=60, dbz=30, left=200):
    codes = EMPTY_TILE.copy()
    codes[200 : 200 + size, left : left + size] = dbz + 32
    return codes


RAIN = draw_square()
# What a working radar east of the rain reports.
NEIGHBOR_ECHO = draw_square(left=360)


def find_unknown_pixels(*frames, gap_minutes=10):
    """Check `frames` in order, as ingestion does, and return the mask of the last."""
    stored_frames = []
    for codes in frames:
        earlier = {60 * gap_minutes * count: frame for count, frame in enumerate(reversed(stored_frames), start=1)}
        stored_frames.append(mask_dropout(codes, earlier, km_per_pixel=1))
    return stored_frames[-1] == UNKNOWN_CODE


@pytest.mark.parametrize("previous", [RAIN, draw_square(dbz=30 + SNOW_FLAG)], ids=["rain", "snow"])
def test_vanished_precipitation_beside_a_working_radar_is_unknown(previous):
    assert find_unknown_pixels(previous, NEIGHBOR_ECHO)[RAIN_CENTER]


@pytest.mark.parametrize(
    ("column", "expected"),
    [(100, True), (50, False), (290, True), (330, False), (380, False)],
    ids=["100 km away", "150 km away", "nearer the vanished rain", "nearer the echo", "in the echo"],
)
def test_unknown_area_surrounds_the_vanished_rain(column, expected):
    assert find_unknown_pixels(RAIN, NEIGHBOR_ECHO)[230, column] == expected


def test_area_stays_unknown_while_the_radar_is_silent():
    assert find_unknown_pixels(RAIN, *[NEIGHBOR_ECHO] * 4)[RAIN_CENTER]


def test_area_is_known_again_when_the_rain_reappears():
    assert not find_unknown_pixels(RAIN, NEIGHBOR_ECHO, NEIGHBOR_ECHO + draw_square(left=220)).any()


def test_first_empty_tile_after_widespread_rain_is_rejected():
    with pytest.raises(CorruptTileError):
        find_unknown_pixels(RAIN, EMPTY_TILE)


def test_empty_tile_after_a_rejected_one_is_unknown():
    assert find_unknown_pixels(RAIN, EMPTY_TILE, gap_minutes=20)[RAIN_CENTER]


@pytest.mark.parametrize(
    "frames",
    [
        (draw_square(size=35), EMPTY_TILE),
        (draw_square(dbz=15), EMPTY_TILE),
        (draw_square(size=45, left=0), EMPTY_TILE),
        (RAIN, draw_square(dbz=10)),
        (draw_square(size=200), draw_square(size=200, left=220)),
    ],
    ids=["shower ends", "drizzle ends", "leaves the tile", "weakens", "moves at 120 km/h"],
)
def test_weather_is_not_a_dropout(frames):
    assert not find_unknown_pixels(*frames).any()


def test_rain_can_move_further_after_missing_frames():
    assert not find_unknown_pixels(RAIN, draw_square(left=270), gap_minutes=40).any()


def test_rain_can_leave_the_coverage():
    coverage = EMPTY_TILE.copy()
    coverage[:, 218:] = UNKNOWN_CODE

    assert not find_unknown_pixels(np.maximum(draw_square(size=200), coverage), coverage)[:, :218].any()


@pytest.mark.recorded
@pytest.mark.parametrize("load_recordings", [load_regional_recordings, load_mosaic_tiles])
def test_recorded_weather_has_no_dropout(samples_directory, load_recordings):
    is_unchanged = [
        np.array_equal(mask_dropout(codes, {600: earlier_codes}, recording.km_per_pixel), codes)
        for recording in load_recordings(samples_directory)
        for earlier_codes, codes in recording.list_frame_pairs(10)[::3]
    ]

    assert set(is_unchanged) == {True}
