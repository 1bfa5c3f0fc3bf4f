import numpy as np
from PIL import Image

from rainsweep.watch.annotations import draw_annotations
from rainsweep.watch.caption import Caption
from rainsweep.watch.rendering import encode_tile
from rainsweep.watch.schemas import MAX_TILE_SIZE, RadarTileQuery
from rainsweep.watch.viewport import build_viewport


def test_noise_with_the_largest_text_is_encoded_under_40_kb():
    query = RadarTileQuery(lat=51.2, lon=6.4, width=MAX_TILE_SIZE, height=MAX_TILE_SIZE, scale=3)
    annotations = draw_annotations(build_viewport(query, 32768), Caption("Delayed · 10:30 AM", is_caution=True))
    noise = np.random.default_rng(0).integers(256, size=(MAX_TILE_SIZE, MAX_TILE_SIZE, 3), dtype=np.uint8)

    assert len(encode_tile(Image.fromarray(noise), annotations)) < 40_000
