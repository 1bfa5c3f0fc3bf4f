"""Finds radar echoes that are not weather."""

import cv2
import numpy as np

from rainsweep.radar.palette import PixelCodes, convert_codes_to_dbz

# A square of one value is corrupt from this dBZ. The largest in recorded rain were 16 px at 32 dBZ and 32 px at 7 dBZ.
MIN_CORRUPT_DBZ_BY_BLOCK_SIZE = {32: 40, 96: 19}

MIN_CLUTTER_FRAME_COUNT = 3
MIN_CLUTTER_DBZ = 15
MAX_CLUTTER_DBZ = 30
MAX_CLUTTER_AREA_KM2 = 400
# The share of an echo's footprint over all frames that the average frame fills. Motion lowers it.
MIN_CLUTTER_OCCUPANCY = 0.6


class CorruptTileError(ValueError):
    """The tile is a valid image of something that is not weather."""


def reject_constant_block(codes: PixelCodes) -> None:
    for block_size, min_dbz in MIN_CORRUPT_DBZ_BY_BLOCK_SIZE.items():
        kernel = np.ones((block_size, block_size), np.uint8)
        min_codes = cv2.erode(codes, kernel, borderType=cv2.BORDER_CONSTANT, borderValue=(0,))
        block_codes = codes[(min_codes > 0) & (min_codes == cv2.dilate(codes, kernel))]
        if (convert_codes_to_dbz(block_codes) >= min_dbz).any():
            raise CorruptTileError(f"tile has a constant block of {block_size} px and at least {min_dbz} dBZ")


def remove_clutter(frames: PixelCodes, km_per_pixel: float) -> None:
    """Clear, in place, the small weak echoes that stay put. The nowcast would move them with the rain around them."""
    if len(frames) < MIN_CLUTTER_FRAME_COUNT:
        return
    has_echo = (convert_codes_to_dbz(frames) >= MIN_CLUTTER_DBZ).any(axis=0)
    _, label_image = cv2.connectedComponents(np.asarray(has_echo, np.uint8))
    rows, columns = np.unravel_index(np.flatnonzero(has_echo), has_echo.shape)
    labels = label_image[rows, columns].astype(np.intp)
    pixel_codes = frames[:, rows, columns]
    pixel_dbz = convert_codes_to_dbz(pixel_codes)

    pixel_counts = np.bincount(labels)
    occupied_counts = np.bincount(labels, (pixel_dbz >= MIN_CLUTTER_DBZ).mean(axis=0))
    strong_counts = np.bincount(labels, (pixel_dbz > MAX_CLUTTER_DBZ).any(axis=0))
    is_clutter = (
        (strong_counts == 0)
        & (pixel_counts * km_per_pixel**2 <= MAX_CLUTTER_AREA_KM2)
        & (occupied_counts >= MIN_CLUTTER_OCCUPANCY * pixel_counts)
    )[labels]
    frames[:, rows, columns] = np.where(is_clutter & np.isfinite(pixel_dbz), 0, pixel_codes)
