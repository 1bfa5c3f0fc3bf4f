import textwrap
from datetime import datetime

from rainsweep.alerts.wording import ClockFormat, format_clock_time
from rainsweep.layers.warnings.schemas import WeatherWarning

# With the times, this fills the four lines of a lock screen notification.
MAX_INSTRUCTION_LENGTH = 140


def format_warning_body(
    warning: WeatherWarning, place_name: str | None, clock_format: ClockFormat, now: datetime
) -> str:
    end_text = "further notice" if warning.is_open_ended else format_clock_time(warning.ends_at, now, clock_format)
    period = f"until {end_text}"
    if warning.starts_at > now:
        period = f"from {format_clock_time(warning.starts_at, now, clock_format)} {period}"
    instruction = textwrap.shorten(warning.instruction or "", MAX_INSTRUCTION_LENGTH, placeholder="…")
    return f"For {place_name or 'your area'} {period}. {instruction}".rstrip()


def format_official_text(warning: WeatherWarning) -> str:
    """The added sections are labelled as the bulletin labels its own, with `LABEL...` before the text."""
    sections = [
        warning.headline,
        warning.description,
        warning.instruction and f"WHAT TO DO...{warning.instruction}",
        warning.area_description and f"AREAS...{warning.area_description}",
        f"ISSUED BY...{warning.sender_name}",
    ]
    return "\n\n".join(section.strip() for section in sections if section)
