"""Draws radar as smooth bands, and hatching where there is no radar."""

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image

from rainsweep.radar.images import SMOOTHING_SIGMA_PIXELS
from rainsweep.radar.palette import COLOR_TABLE, SNOW_FLAG, convert_dbz_to_codes
from rainsweep.radar.window import RadarWindow
from rainsweep.watch import colors
from rainsweep.watch.basemap import RgbArray
from rainsweep.watch.viewport import Viewport

# Flat bands are easier to read at a glance than a gradient, and compress to a fraction of its size.
BAND_DBZ = 5
MIN_VISIBLE_DBZ = 10
HATCH_SPACING_POINTS = 9


def _build_band_palette() -> bytes:
    """Return RGBA by whole dBZ from 0, with snow from SNOW_FLAG."""
    indices = np.arange(256)
    band_dbz = (indices % SNOW_FLAG // BAND_DBZ * BAND_DBZ).astype(np.float32)
    palette = COLOR_TABLE[convert_dbz_to_codes(band_dbz, indices >= SNOW_FLAG)]
    palette[band_dbz < MIN_VISIBLE_DBZ] = 0
    return palette.tobytes()


BAND_PALETTE = _build_band_palette()


def draw_radar(pixels: RgbArray, viewport: Viewport, window: RadarWindow) -> None:
    smoothed_dbz = cv2.GaussianBlur(np.fmax(window.dbz, 0), (0, 0), SMOOTHING_SIGMA_PIXELS)
    palette_indices = np.rint(_resample_field(smoothed_dbz, window, viewport)).clip(min=0).astype(np.uint8)
    if window.is_snow.any():
        # Smoothing spreads an echo beyond its own pixels.
        snow_mask = cv2.dilate(window.is_snow.astype(np.uint8), np.ones((3, 3), np.uint8))
        palette_indices[_resample_field(snow_mask, window, viewport) > 0.5] += SNOW_FLAG
    bands = Image.fromarray(palette_indices)
    bands.putpalette(BAND_PALETTE, "RGBA")
    image, overlay = Image.fromarray(pixels), bands.convert("RGBA")
    image.paste(overlay, mask=overlay)
    pixels[:] = np.asarray(image)
    if not window.is_covered.all():
        draw_hatching(pixels, viewport, _resample_field(window.is_covered, window, viewport) < 0.5)


def draw_hatching(pixels: RgbArray, viewport: Viewport, mask: NDArray[np.bool_] | bool = True) -> None:
    rows, columns = np.indices((viewport.height, viewport.width), np.int16, sparse=True)
    is_stripe = (rows + columns) % round(HATCH_SPACING_POINTS * viewport.scale) < round(viewport.scale)
    pixels[is_stripe & mask] = colors.COAST


def _resample_field(field: NDArray[np.generic], window: RadarWindow, viewport: Viewport) -> NDArray[np.float32]:
    ratio = viewport.world_size / window.world_size
    # The halves convert between pixel edges and OpenCV's pixel centres.
    x_offset = (window.left + 0.5) * ratio - viewport.left - 0.5
    y_offset = (window.top + 0.5) * ratio - viewport.top - 0.5
    transform = np.array([[ratio, 0, x_offset], [0, ratio, y_offset]])
    size = (viewport.width, viewport.height)
    return np.asarray(cv2.warpAffine(field.astype(np.float32), transform, size, flags=cv2.INTER_CUBIC), np.float32)
