"""Conversion between the provider's PNG images and arrays."""

import io

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image

from rainsweep.radar.palette import COLOR_TABLE, NO_ECHO_DBZ, UNKNOWN_CODE, PixelCodes

# A colour that several codes share decodes to the lowest of them.
SORTED_COLORS, CODE_BY_SORTED_COLOR = np.unique(COLOR_TABLE.view(np.uint32), return_index=True)

SMOOTHING_SIGMA_PIXELS = 0.8
MIN_SMOOTHED_DBZ = 7


def decode_radar_tile(png: bytes, tile_size: int) -> PixelCodes:
    """Raises ValueError for a colour outside the table: another table reuses these colours for other values."""
    rgba = _read_rgba(png, tile_size)
    is_visible = rgba[..., 3] > 0
    colors = rgba.view(np.uint32)[..., 0][is_visible]
    color_indices = np.searchsorted(SORTED_COLORS, colors).clip(max=len(SORTED_COLORS) - 1)
    unknown_colors = colors[SORTED_COLORS[color_indices] != colors]
    if len(unknown_colors):
        example = unknown_colors[0].tobytes().hex()
        raise ValueError(f"tile has {len(unknown_colors)} pixels outside the colour table, such as #{example}")
    codes = np.zeros(is_visible.shape, np.uint8)
    codes[is_visible] = CODE_BY_SORTED_COLOR[color_indices]
    return codes


def decode_coverage_tile(png: bytes, tile_size: int) -> PixelCodes:
    """Return 0 where there is radar, and UNKNOWN_CODE where the provider draws opaque black."""
    return np.where(_read_rgba(png, tile_size)[..., 3] == 0, 0, UNKNOWN_CODE).astype(np.uint8)


def smooth_reflectivity(dbz: NDArray[np.float32]) -> NDArray[np.float32]:
    """Approximate the provider's `smooth` option. Unknown pixels become transparent, like dry ones."""
    blurred_dbz = cv2.GaussianBlur(np.fmax(dbz, 0), (0, 0), SMOOTHING_SIGMA_PIXELS)
    return np.where(blurred_dbz >= MIN_SMOOTHED_DBZ, blurred_dbz, NO_ECHO_DBZ).astype(np.float32)


def build_palette_image(codes: PixelCodes) -> Image.Image:
    image = Image.fromarray(codes)
    image.putpalette(COLOR_TABLE.tobytes(), "RGBA")
    return image


def encode_png(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "PNG", compress_level=2)
    return output.getvalue()


def _read_rgba(png: bytes, tile_size: int) -> NDArray[np.uint8]:
    try:
        with Image.open(io.BytesIO(png), formats=["PNG"]) as image:
            if image.size != (tile_size, tile_size):
                raise ValueError(f"tile must be {tile_size} x {tile_size} px, got {image.width} x {image.height}")
            return np.asarray(image.convert("RGBA"))
    except (OSError, SyntaxError, Image.DecompressionBombError) as error:
        raise ValueError(f"tile is not a complete PNG image: {type(error).__name__}") from error
