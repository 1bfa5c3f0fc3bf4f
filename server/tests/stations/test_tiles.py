import io

import cv2
import numpy as np
import pytest
from PIL import Image, ImageColor

from rainsweep.stations.color_scales import COLOR_STOPS_BY_PRODUCT, RANGE_FOLDED_COLORS
from rainsweep.stations.tiles import render_tile
from rainsweep.stations.volume import NO_ECHO, RANGE_FOLDED
from tests.support.sweeps import build_sweep

TILE_IN_RANGE = (10, 247, 381)

# Linear RGB as seen with each kind of dichromacy (Machado, Oliveira and Fernandes, 2009).
MATRIX_BY_DEFICIENCY = {
    "protanopia": [[0.152, 1.053, -0.205], [0.115, 0.786, 0.099], [-0.004, -0.048, 1.052]],
    "deuteranopia": [[0.367, 0.861, -0.228], [0.280, 0.673, 0.047], [-0.012, 0.043, 0.969]],
    "tritanopia": [[1.256, -0.077, -0.179], [-0.078, 0.931, 0.148], [0.005, 0.691, 0.304]],
}


def list_tile_colors(sweep, tile=TILE_IN_RANGE):
    return {color for _, color in Image.open(io.BytesIO(render_tile(sweep, *tile))).convert("RGBA").getcolors()}


def simulate_lab_color(product, value, deficiency):
    color = next(stop.color for stop in COLOR_STOPS_BY_PRODUCT[product] if stop.value == value)
    linear_rgb = np.dot(MATRIX_BY_DEFICIENCY[deficiency], (np.array(ImageColor.getrgb(color)) / 255) ** 2.2)
    return cv2.cvtColor(np.float32([[linear_rgb.clip(0, 1)]]), cv2.COLOR_LRGB2Lab)


def test_value_is_drawn_in_the_colour_of_the_legend():
    [color] = list_tile_colors(build_sweep(40))

    assert color == pytest.approx((*ImageColor.getrgb("#FCF07A"), 255), abs=3)


def test_value_beyond_the_scale_has_its_last_colour():
    assert list_tile_colors(build_sweep(95, "velocity")) == list_tile_colors(build_sweep(60, "velocity"))


def test_no_echo_is_transparent():
    assert list_tile_colors(build_sweep(NO_ECHO)) == {(0, 0, 0, 0)}


def test_tile_on_the_other_side_of_the_world_is_transparent():
    assert list_tile_colors(build_sweep(40), tile=(1, 1, 1)) == {(0, 0, 0, 0)}


def test_range_folded_gates_are_striped():
    expected = {(*ImageColor.getrgb(color), 255) for color in RANGE_FOLDED_COLORS}

    assert list_tile_colors(build_sweep(RANGE_FOLDED, "velocity")) == expected


@pytest.mark.parametrize("deficiency", MATRIX_BY_DEFICIENCY)
@pytest.mark.parametrize(
    ("product", "values", "contrasting_values"),
    [
        ("velocity", range(-60, 0, 10), range(10, 70, 10)),
        ("reflectivity", [15, 20, 25, 30], [45, 50, 55, 60]),
        ("correlation", [0.2, 0.45, 0.7, 0.8], [0.95, 0.98, 1]),
    ],
)
def test_colour_blind_users_can_tell_opposite_meanings_apart(product, values, contrasting_values, deficiency):
    differences = [
        np.linalg.norm(simulate_lab_color(product, first, deficiency) - simulate_lab_color(product, second, deficiency))
        for first in values
        for second in contrasting_values
    ]

    assert min(differences) > 15
