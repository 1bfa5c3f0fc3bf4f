"""Chooses the towns of a tile and positions their names."""

from dataclasses import dataclass

import numpy as np
from PIL.ImageFont import FreeTypeFont

from rainsweep.geocoding.gazetteer import Town, read_gazetteer
from rainsweep.watch.typography import load_font, transliterate_missing_glyphs
from rainsweep.watch.viewport import Box, Viewport

MAX_LABEL_COUNT = 5
CANDIDATE_COUNT = 100
FONT_SIZE_POINTS = 11
MARKER_SIZE_POINTS = 5
LABEL_GAP_POINTS = 2
CLEARANCE_POINTS = 7
EDGE_MARGIN_POINTS = 6
# A town this close to a larger one counts as its suburb and is not named.
MIN_TOWN_SPACING_POINTS = 26


@dataclass(frozen=True)
class TownLabel:
    text: str
    font: FreeTypeFont
    text_box: Box
    # The location dot's box for a town that lies under the dot.
    marker_box: Box


def lay_out_town_labels(viewport: Viewport, dot_box: Box, caption_box: Box) -> list[TownLabel]:
    """Larger towns are positioned first. A town whose name fits on no side of its marker is omitted."""
    labels: list[TownLabel] = []
    occupied_boxes = [dot_box, caption_box]
    marker_size = MARKER_SIZE_POINTS * viewport.scale
    for town, x, y in _list_candidate_towns(viewport):
        marker_box = Box.from_center(x, y, marker_size, marker_size)
        label = _fit_label(
            viewport, town, dot_box if marker_box.intersects_box(dot_box) else marker_box, occupied_boxes
        )
        if label:
            labels.append(label)
            occupied_boxes += [label.text_box, label.marker_box]
        if len(labels) == MAX_LABEL_COUNT:
            break
    return labels


def _list_candidate_towns(viewport: Viewport) -> list[tuple[Town, float, float]]:
    """Return each town with its x and y, largest first."""
    towns = read_gazetteer().list_largest_towns(*viewport.compute_bounds(), CANDIDATE_COUNT)
    x, y = viewport.project_points([town.lat for town in towns], [town.lon for town in towns]).T
    is_close = np.hypot(x[:, None] - x, y[:, None] - y) < MIN_TOWN_SPACING_POINTS * viewport.scale
    is_suburb = np.tril(is_close, k=-1).any(axis=1)
    return [(towns[index], float(x[index]), float(y[index])) for index in np.flatnonzero(~is_suburb)]


def _fit_label(viewport: Viewport, town: Town, marker_box: Box, occupied_boxes: list[Box]) -> TownLabel | None:
    gap = LABEL_GAP_POINTS * viewport.scale
    obstacles = [box.add_margin(CLEARANCE_POINTS * viewport.scale) for box in occupied_boxes if box != marker_box]

    def is_free(box: Box) -> bool:
        is_visible = viewport.contains_box(box.add_margin(EDGE_MARGIN_POINTS * viewport.scale))
        return is_visible and not any(map(box.intersects_box, obstacles))

    if not is_free(marker_box):
        return None
    text = transliterate_missing_glyphs(town.name)
    font = load_font(round(FONT_SIZE_POINTS * viewport.scale))
    text_boxes = _list_adjacent_boxes(marker_box.add_margin(gap), font.getlength(text), font.size)
    return next((TownLabel(text, font, box, marker_box) for box in text_boxes if is_free(box)), None)


def _list_adjacent_boxes(anchor: Box, width: float, height: float) -> list[Box]:
    """Return the boxes above, below, right of and left of `anchor`."""
    x, y = anchor.center
    centers = [
        (x, anchor.top - height / 2),
        (x, anchor.bottom + height / 2),
        (anchor.right + width / 2, y),
        (anchor.left - width / 2, y),
    ]
    return [Box.from_center(*center, width, height) for center in centers]
