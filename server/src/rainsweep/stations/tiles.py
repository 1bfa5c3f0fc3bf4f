"""Draws a sweep as Web Mercator tiles. Each pixel shows the one gate below it, without smoothing."""

from functools import cache

import numpy as np
from PIL import Image, ImageColor

from rainsweep.radar.images import encode_png
from rainsweep.radar.mercator import convert_x_to_lon, convert_y_to_lat
from rainsweep.stations.color_scales import COLOR_STOPS_BY_PRODUCT, RANGE_FOLDED_COLORS
from rainsweep.stations.georeferencing import sample_gates
from rainsweep.stations.schemas import Product
from rainsweep.stations.volume import RANGE_FOLDED, Sweep

TILE_SIZE = 512
# A pixel is at most 19 m at this zoom, and the narrowest gate is 19 m wide.
MAX_TILE_ZOOM = 12

# The palette has the levels of the scale, the two range-folded colours, then transparent.
LEVEL_COUNT = 253
TRANSPARENT_INDEX = 255
STRIPE_PERIOD_PIXELS = 8
RANGE_FOLDED_PATTERN = (
    LEVEL_COUNT + (np.indices((TILE_SIZE, TILE_SIZE)).sum(axis=0) % STRIPE_PERIOD_PIXELS < 2)
).astype(np.uint8)


@cache
def build_palette(product: Product) -> bytes:
    stops = COLOR_STOPS_BY_PRODUCT[product]
    stop_values = [stop.value for stop in stops]
    stop_colors = np.array([(*ImageColor.getrgb(stop.color), stop.opacity * 255) for stop in stops])
    level_values = np.linspace(stop_values[0], stop_values[-1], LEVEL_COUNT)
    levels = np.column_stack([np.interp(level_values, stop_values, channel) for channel in stop_colors.T])
    range_folded = [(*ImageColor.getrgb(color), 255) for color in RANGE_FOLDED_COLORS]
    return np.vstack([levels, range_folded, (0, 0, 0, 0)]).round().astype(np.uint8).tobytes()


def render_tile(sweep: Sweep, zoom: int, x: int, y: int) -> bytes:
    pixel_centers = np.arange(TILE_SIZE) + 0.5
    lats = convert_y_to_lat(y * TILE_SIZE + pixel_centers, TILE_SIZE << zoom)
    lons = convert_x_to_lon(x * TILE_SIZE + pixel_centers, TILE_SIZE << zoom)
    values = sample_gates(sweep, lats[:, None], lons).values

    first_stop, *_, last_stop = COLOR_STOPS_BY_PRODUCT[sweep.product]
    fractions = ((values - first_stop.value) / (last_stop.value - first_stop.value)).clip(0, 1)
    levels = np.where(np.isnan(values), TRANSPARENT_INDEX, np.rint(fractions * (LEVEL_COUNT - 1))).astype(np.uint8)
    image = Image.fromarray(np.where(values == RANGE_FOLDED, RANGE_FOLDED_PATTERN, levels))
    image.putpalette(build_palette(sweep.product), "RGBA")
    return encode_png(image)
