import re


def reflow_paragraphs(text: str) -> str:
    """Remove the line breaks that wrap a bulletin at 69 columns. One blank line separates paragraphs."""
    # A line can break after a hyphen, as in "east-northeast".
    paragraphs = re.split(r"\n\s*\n", re.sub(r"(?<=\w-)[ \r]*\n(?=\w)", "", text.strip()))
    return "\n\n".join(" ".join(paragraph.split()) for paragraph in paragraphs)
