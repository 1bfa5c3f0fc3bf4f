import csv

import numpy as np
import pytest
from PIL import Image

from rainsweep.radar.images import build_palette_image, decode_coverage_tile, decode_radar_tile, encode_png
from rainsweep.radar.palette import COLOR_TABLE, UNKNOWN_CODE, convert_codes_to_dbz, convert_dbz_to_codes, find_snow


def build_tile(color, size=1):
    return encode_png(Image.new("RGBA", (size, size), color))


@pytest.mark.parametrize(
    ("color", "dbz", "is_snow"),
    [
        ("#00000000", -32, False),
        ("#cfffff00", -32, False),
        ("#aa9e7978", 7, False),
        ("#ffee00ff", 35, False),
        ("#ffffffff", 65, False),
        ("#00ff00ff", 75, False),
        ("#7fbfffff", 20, True),
        ("#0000ffff", 75, True),
    ],
)
def test_color_decodes_to_its_lowest_value(color, dbz, is_snow):
    codes = decode_radar_tile(build_tile(color), 1)

    assert (convert_codes_to_dbz(codes).item(), find_snow(codes).item()) == (dbz, is_snow)


@pytest.mark.parametrize("is_snow", [False, True])
def test_values_survive_encoding_and_decoding(is_snow):
    codes = convert_dbz_to_codes(np.arange(64, dtype=np.float32).reshape(8, 8), is_snow)

    assert (decode_radar_tile(encode_png(build_palette_image(codes)), 8) == codes).all()


@pytest.mark.parametrize(
    ("png", "message"),
    [
        (build_tile("#ffee01ff", 256), "outside the colour table, such as #ffee01ff"),
        (build_tile("#ffee00ff", 512), "must be 256 x 256 px"),
        (build_tile("#ffee00ff", 256)[:200], "not a complete PNG"),
        (b"<html></html>", "not a complete PNG"),
    ],
    ids=["unknown colour", "wrong size", "truncated", "html"],
)
def test_unusable_tile_is_refused(png, message):
    with pytest.raises(ValueError, match=message):
        decode_radar_tile(png, 256)


@pytest.mark.parametrize(("color", "expected"), [("#000000ff", UNKNOWN_CODE), ("#ffffff00", 0)])
def test_black_coverage_means_no_radar(color, expected):
    assert decode_coverage_tile(build_tile(color), 1).item() == expected


@pytest.mark.recorded
def test_color_table_matches_the_published_one(samples_directory):
    rows = csv.DictReader((samples_directory / "rainviewer/universal_blue.csv").read_text().splitlines())

    assert [f"#{color.tobytes().hex()}" for color in COLOR_TABLE[:UNKNOWN_CODE]] == [row["rgba"] for row in rows][:-1]
