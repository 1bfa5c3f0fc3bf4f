"""The pill at the bottom of a tile: the frame time, or what is wrong with the radar."""

from dataclasses import dataclass
from datetime import timedelta

from PIL.ImageFont import FreeTypeFont

from rainsweep.radar.window import RadarWindow
from rainsweep.watch.clock import LocalClock
from rainsweep.watch.typography import load_font
from rainsweep.watch.viewport import Box, Viewport

# The same limit as the app's "Radar delayed" notice.
MAX_FRAME_AGE = timedelta(minutes=20)
FONT_SIZE_POINTS = 12
EDGE_MARGIN_POINTS = 5
# A longer text is set smaller, so that it fits below the centre of a round face.
MAX_TEXT_WIDTH_FRACTION = 0.62


@dataclass(frozen=True)
class Caption:
    text: str
    is_caution: bool


def build_caption(window: RadarWindow | None, clock: LocalClock) -> Caption:
    if window is None:
        return Caption("Radar unavailable", is_caution=True)
    height, width = window.codes.shape
    if not window.is_covered[height // 2, width // 2]:
        return Caption("No radar coverage", is_caution=True)
    if clock.now - window.time > MAX_FRAME_AGE:
        return Caption(f"Delayed · {clock.format_time(window.time)}", is_caution=True)
    return Caption(clock.format_time(window.time), is_caution=False)


def lay_out_caption(viewport: Viewport, text: str) -> tuple[FreeTypeFont, Box]:
    """Return the font and the pill's box, as low as the face allows."""
    font = load_font(round(FONT_SIZE_POINTS * viewport.scale))
    font = load_font(int(font.size * min(1, MAX_TEXT_WIDTH_FRACTION * viewport.width / font.getlength(text))))
    width, height = font.getlength(text) + 1.2 * font.size, 1.6 * font.size
    boxes = (Box.from_center(viewport.width / 2, y, width, height) for y in reversed(range(viewport.height)))
    margin = EDGE_MARGIN_POINTS * viewport.scale
    return font, next(box for box in boxes if viewport.contains_box(box._replace(bottom=box.bottom + margin)))
