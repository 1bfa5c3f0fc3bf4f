from functools import cache
from pathlib import Path

from anyascii import anyascii
from PIL import ImageFont

FONT_PATH = Path(__file__).parent / "fonts" / "Figtree_600SemiBold.ttf"
# No font has a glyph for this code point.
NONCHARACTER = "\uffff"


@cache
def load_font(size_pixels: int) -> ImageFont.FreeTypeFont:
    # The default engine depends on which system libraries are installed.
    return ImageFont.truetype(FONT_PATH, size_pixels, layout_engine=ImageFont.Layout.BASIC)


def transliterate_missing_glyphs(text: str) -> str:
    return "".join(character if _has_glyph(character) else anyascii(character) for character in text)


@cache
def _has_glyph(character: str) -> bool:
    font = load_font(size_pixels=16)
    return bytes(font.getmask(character)) != bytes(font.getmask(NONCHARACTER))
