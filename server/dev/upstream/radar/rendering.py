"""Draws tiles as the provider does: 8-bit RGBA PNG in Web Mercator."""

from dataclasses import dataclass
from datetime import datetime

import numpy as np
from PIL import Image, ImageDraw

from dev.upstream.radar.generated import GeneratedRadar
from dev.upstream.radar.noise import Field
from dev.upstream.radar.recorded import RecordedRadar
from rainsweep.radar.images import build_palette_image, encode_png, smooth_reflectivity
from rainsweep.radar.mercator import convert_x_to_lon, convert_y_to_lat
from rainsweep.radar.palette import convert_dbz_to_codes

RadarSource = GeneratedRadar | RecordedRadar

# RGBA without radar, then with it.
COVERAGE_COLORS = np.array([[0, 0, 0, 255], [255, 255, 255, 0]], np.uint8)


@dataclass(frozen=True)
class TileAddress:
    size: int
    zoom: int
    x: int
    y: int

    def compute_lats_and_lons(self) -> tuple[Field, Field]:
        world_size = self.size * 2**self.zoom
        pixel_centers = np.arange(self.size) + 0.5
        lats = convert_y_to_lat(self.y * self.size + pixel_centers, world_size)
        lons = convert_x_to_lon(self.x * self.size + pixel_centers, world_size)
        return lats.astype(np.float32), lons.astype(np.float32)


def render_radar_tile(source: RadarSource, tile: TileAddress, time: datetime, smooth: bool, snow: bool) -> bytes:
    dbz, is_snow = source.sample_frame(*tile.compute_lats_and_lons(), time)
    codes = convert_dbz_to_codes(smooth_reflectivity(dbz) if smooth else dbz, is_snow & snow)
    return encode_png(build_palette_image(codes).convert("RGBA"))


def render_coverage_tile(source: RadarSource, tile: TileAddress) -> bytes:
    is_covered = source.sample_coverage(*tile.compute_lats_and_lons())
    return encode_png(Image.fromarray(COVERAGE_COLORS.take(is_covered.astype(np.uint8), axis=0)))


def render_zoom_error_tile(size: int) -> bytes:
    image = Image.new("RGBA", (size, size), "#80808080")
    ImageDraw.Draw(image).text((size / 2, size / 2), "Zoom Level Not Supported", fill="white", anchor="mm")
    return encode_png(image)
