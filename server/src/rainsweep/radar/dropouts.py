"""Finds radars that have stopped reporting. The provider draws their area as it draws a dry one."""

from collections.abc import Iterable, Mapping
from functools import reduce

import cv2
import numpy as np
from numpy.typing import NDArray

from rainsweep.radar.palette import UNKNOWN_CODE, PixelCodes, convert_codes_to_dbz
from rainsweep.radar.quality import CorruptTileError

# After a longer silence, the rain can have ended.
MAX_DROPOUT_SECONDS = 3600
# For one frame, the earlier frames give a better forecast than an unknown area does.
MAX_SKIPPED_SECONDS = 15 * 60

MIN_RAIN_DBZ = 20
# Rain has vanished if no echo is left within the distance that it can have travelled.
MAX_RAIN_SPEED_KMH = 120
MIN_SEARCH_RADIUS_KM = 20
# Twice the largest area that vanished in recorded weather.
MIN_VANISHED_AREA_KM2 = 1500
# The unseen rain keeps moving, during the dropout and during the forecast.
SILENT_RADIUS_KM = 120


def mask_dropout(
    codes: PixelCodes, earlier_codes_by_age_seconds: Mapping[int, PixelCodes], km_per_pixel: float
) -> PixelCodes:
    """Return the tile `codes` with UNKNOWN_CODE around rain that has vanished. The earlier tiles are newest first.

    Raises CorruptTileError for the first frame of a dropout that empties the whole tile.
    """
    if not earlier_codes_by_age_seconds:
        return codes
    gap_seconds = min(earlier_codes_by_age_seconds)
    last_seen_codes = _fill_unknown_pixels(earlier_codes_by_age_seconds.values())
    has_vanished = find_vanished_rain(codes, last_seen_codes, gap_seconds, km_per_pixel)
    vanished_area_km2 = has_vanished.sum() * km_per_pixel**2
    if vanished_area_km2 < MIN_VANISHED_AREA_KM2:
        return codes

    has_echo = (codes > 0) & (codes < UNKNOWN_CODE)
    is_first_frame = (earlier_codes_by_age_seconds[gap_seconds][has_vanished] < UNKNOWN_CODE).all()
    if is_first_frame and gap_seconds <= MAX_SKIPPED_SECONDS and not has_echo.any():
        raise CorruptTileError(f"tile has no echo, but its previous frame had {vanished_area_km2:.0f} km² of rain")

    # An echo shows that a radar works, so the area nearer to it than to the vanished rain stays known.
    radius_km = np.minimum(_compute_distance_km(has_echo, km_per_pixel), SILENT_RADIUS_KM)
    return np.where(_compute_distance_km(has_vanished, km_per_pixel) < radius_km, np.uint8(UNKNOWN_CODE), codes)


def find_vanished_rain(
    codes: PixelCodes, earlier_codes: PixelCodes, gap_seconds: int, km_per_pixel: float
) -> NDArray[np.bool_]:
    # Rain can also have left the coverage or, through the padding, the tile.
    can_hold_rain = np.pad(codes > 0, 1, constant_values=True)
    distance_km = _compute_distance_km(can_hold_rain, km_per_pixel)[1:-1, 1:-1]
    search_radius_km = max(MAX_RAIN_SPEED_KMH * gap_seconds / 3600, MIN_SEARCH_RADIUS_KM)
    return (convert_codes_to_dbz(earlier_codes) >= MIN_RAIN_DBZ) & (distance_km > search_radius_km)


def _fill_unknown_pixels(frames: Iterable[PixelCodes]) -> PixelCodes:
    """Return each pixel's first known value, so that a dropout lasts beyond the frame in which it began."""
    return reduce(lambda newer, older: np.where(newer == UNKNOWN_CODE, older, newer), frames)


def _compute_distance_km(is_target: NDArray[np.bool_], km_per_pixel: float) -> NDArray[np.float64]:
    # Without any target, OpenCV can return the largest float32.
    return cv2.distanceTransform((~is_target).view(np.uint8), cv2.DIST_L2, 3).astype(np.float64) * km_per_pixel
