"""Draws the town names, the location dot and the caption on a transparent image."""

from functools import lru_cache

from PIL import Image, ImageDraw
from PIL.ImageFont import FreeTypeFont

from rainsweep.watch import colors
from rainsweep.watch.caption import Caption, lay_out_caption
from rainsweep.watch.town_labels import lay_out_town_labels
from rainsweep.watch.viewport import Box, Viewport

DOT_SIZE_POINTS = 15
# Pillow does not antialias shapes, so they are drawn larger and reduced.
SUPERSAMPLING_FACTOR = 4
SPRITE_CACHE_SIZE = 256


def draw_annotations(viewport: Viewport, caption: Caption) -> Image.Image:
    image = Image.new("RGBA", (viewport.width, viewport.height))
    dot_size = round(DOT_SIZE_POINTS * viewport.scale)
    dot_box = Box.from_center(viewport.width / 2, viewport.height / 2, dot_size, dot_size)
    caption_font, caption_box = lay_out_caption(viewport, caption.text)
    outline_width = round(viewport.scale)

    for label in lay_out_town_labels(viewport, dot_box, caption_box):
        _draw_pill(image, label.marker_box, colors.HALO)
        _draw_pill(image, label.marker_box.add_margin(-outline_width), colors.TEXT)
        _paste_centered(image, _render_outlined_text(label.text, label.font), label.text_box)

    _draw_pill(image, dot_box, colors.HALO)
    _draw_pill(image, dot_box.add_margin(-outline_width), colors.TEXT)
    _draw_pill(image, dot_box.add_margin(-round(3.4 * viewport.scale)), colors.LOCATION)

    background, foreground = (colors.CAUTION, colors.HALO) if caption.is_caution else (colors.HALO, colors.TEXT)
    _draw_pill(image, caption_box, colors.COAST)
    _draw_pill(image, caption_box.add_margin(-1), background)
    ImageDraw.Draw(image).text(caption_box.center, caption.text, foreground, caption_font, anchor="mm")
    return image


def _draw_pill(image: Image.Image, box: Box, color: colors.Color) -> None:
    """A square `box` gives a circle."""
    _paste_centered(image, _render_pill(round(box.right - box.left), round(box.bottom - box.top), color), box)


def _paste_centered(image: Image.Image, sprite: Image.Image, box: Box) -> None:
    x, y = box.center
    image.alpha_composite(sprite, (round(x) - sprite.width // 2, round(y) - sprite.height // 2))


@lru_cache(SPRITE_CACHE_SIZE)
def _render_pill(width: int, height: int, color: colors.Color) -> Image.Image:
    sprite = Image.new("RGBA", (width * SUPERSAMPLING_FACTOR, height * SUPERSAMPLING_FACTOR))
    ImageDraw.Draw(sprite).rounded_rectangle((0, 0, sprite.width - 1, sprite.height - 1), sprite.height / 2, color)
    return sprite.reduce(SUPERSAMPLING_FACTOR)


@lru_cache(SPRITE_CACHE_SIZE)
def _render_outlined_text(text: str, font: FreeTypeFont) -> Image.Image:
    sprite = Image.new("RGBA", (round(font.getlength(text) + font.size), round(2 * font.size)))
    center = (sprite.width // 2, sprite.height // 2)
    ImageDraw.Draw(sprite).text(
        center, text, colors.TEXT, font, anchor="mm", stroke_width=font.size / 7, stroke_fill=colors.HALO
    )
    return sprite
