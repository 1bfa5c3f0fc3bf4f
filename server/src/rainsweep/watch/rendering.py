"""Composes a radar tile and encodes it within the size limit."""

import io

from PIL import Image

from rainsweep.radar.window import RadarWindow
from rainsweep.watch.annotations import draw_annotations
from rainsweep.watch.basemap import draw_borders, draw_ground
from rainsweep.watch.caption import Caption
from rainsweep.watch.radar_overlay import draw_hatching, draw_radar
from rainsweep.watch.viewport import Viewport

MAX_TILE_BYTES = 40_000
PALETTE_SIZE = 96
# About half the time of the default level, for a tenth more bytes.
COMPRESSION_LEVEL = 4
# In 4 px blocks, even noise fits in MAX_TILE_BYTES at the largest size.
BLOCK_SIZES = (1, 2, 4)


def render_tile(viewport: Viewport, window: RadarWindow | None, caption: Caption) -> bytes:
    pixels = draw_ground(viewport)
    if window:
        draw_radar(pixels, viewport, window)
    else:
        draw_hatching(pixels, viewport)
    draw_borders(pixels, viewport)
    return encode_tile(Image.fromarray(pixels), draw_annotations(viewport, caption))


def encode_tile(map_image: Image.Image, annotations: Image.Image) -> bytes:
    """A map too detailed for MAX_TILE_BYTES loses resolution. `annotations` stay sharp."""
    for block_size in BLOCK_SIZES:
        reduced_size = (map_image.width // block_size, map_image.height // block_size)
        image = map_image.resize(reduced_size, Image.Resampling.NEAREST).resize(
            map_image.size, Image.Resampling.NEAREST
        )
        image.paste(annotations, mask=annotations)
        output = io.BytesIO()
        image.quantize(PALETTE_SIZE, Image.Quantize.FASTOCTREE).save(output, "PNG", compress_level=COMPRESSION_LEVEL)
        if output.tell() < MAX_TILE_BYTES:
            break
    return output.getvalue()
