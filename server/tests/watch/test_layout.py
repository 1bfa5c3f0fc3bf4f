import math
from itertools import combinations, product

from hypothesis import given, settings
from hypothesis import strategies as st

from rainsweep.watch.annotations import DOT_SIZE_POINTS
from rainsweep.watch.caption import lay_out_caption
from rainsweep.watch.schemas import MAX_TILE_SIZE, MIN_TILE_SIZE, RadarTileQuery
from rainsweep.watch.town_labels import lay_out_town_labels
from rainsweep.watch.typography import transliterate_missing_glyphs
from rainsweep.watch.viewport import Box, build_viewport

SIZES = st.integers(MIN_TILE_SIZE, MAX_TILE_SIZE)


def generate_queries(*shapes):
    """Central Europe is dense with towns."""
    return st.builds(
        RadarTileQuery,
        lat=st.floats(45, 53),
        lon=st.floats(0, 20),
        width=SIZES,
        height=SIZES,
        shape=st.sampled_from(shapes),
        scale=st.none() | st.floats(1, 3),
    )


def lay_out_tile(query):
    viewport = build_viewport(query, radar_world_size=32768)
    dot_size = round(DOT_SIZE_POINTS * viewport.scale)
    dot_box = Box.from_center(query.width / 2, query.height / 2, dot_size, dot_size)
    _, caption_box = lay_out_caption(viewport, "Delayed · 10:30 AM")
    labels = lay_out_town_labels(viewport, dot_box, caption_box)
    boxes = {dot_box, caption_box, *(box for label in labels for box in (label.text_box, label.marker_box))}
    return labels, boxes


@settings(deadline=None, derandomize=True)
@given(generate_queries("rectangular", "round"))
def test_names_markers_dot_and_caption_never_overlap(query):
    _, boxes = lay_out_tile(query)

    assert not any(first.intersects_box(second) for first, second in combinations(boxes, 2))


@settings(deadline=None, derandomize=True)
@given(generate_queries("round"))
def test_everything_stays_inside_a_round_face(query):
    _, boxes = lay_out_tile(query)

    corners = [corner for box in boxes for corner in product((box.left, box.right), (box.top, box.bottom))]
    assert max(math.hypot(x / query.width - 0.5, y / query.height - 0.5) for x, y in corners) <= 0.5


def test_town_under_the_dot_is_named_beside_it():
    labels, _ = lay_out_tile(RadarTileQuery(lat=39.05, lon=-95.68, width=454, height=454, shape="round"))

    assert {label.text: label.marker_box.center for label in labels}["Topeka"] == (227, 227)


def test_suburbs_are_not_named():
    labels, _ = lay_out_tile(RadarTileQuery(lat=47.61, lon=-122.33, width=454, height=454))

    names = [label.text for label in labels]
    assert "Tacoma" in names
    assert "Bellevue" not in names


def test_town_across_the_antimeridian_is_on_its_own_side():
    labels, _ = lay_out_tile(RadarTileQuery(lat=-16.6, lon=-179.95, width=400, height=400))

    [labasa] = [label for label in labels if label.text == "Labasa"]
    assert 0 < labasa.marker_box.left < 100


def test_only_characters_missing_from_the_font_are_transliterated():
    assert transliterate_missing_glyphs("São Paulo, Łódź, Huế") == "São Paulo, Łódź, Hue"
