from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import numpy as np
import pytest

from rainsweep.radar.palette import UNKNOWN_CODE
from rainsweep.radar.window import RadarWindow
from rainsweep.watch.caption import Caption, build_caption
from rainsweep.watch.clock import LocalClock

FRAME_TIME = datetime(2026, 7, 28, 23, tzinfo=UTC)


def build_window(code=0):
    return RadarWindow(FRAME_TIME, np.full((9, 9), code, np.uint8), left=0, top=0, world_size=32768)


def build_clock(frame_age_minutes=0, uses_24_hours=False):
    return LocalClock(FRAME_TIME + timedelta(minutes=frame_age_minutes), ZoneInfo("America/Chicago"), uses_24_hours)


@pytest.mark.parametrize(("uses_24_hours", "expected_text"), [(False, "6:00 PM"), (True, "18:00")])
def test_caption_is_the_local_frame_time(uses_24_hours, expected_text):
    assert build_caption(build_window(), build_clock(20, uses_24_hours)) == Caption(expected_text, is_caution=False)


def test_frame_older_than_20_minutes_is_delayed():
    assert build_caption(build_window(), build_clock(21)) == Caption("Delayed · 6:00 PM", is_caution=True)


def test_uncovered_location_says_so():
    assert build_caption(build_window(UNKNOWN_CODE), build_clock()) == Caption("No radar coverage", is_caution=True)


def test_missing_frame_is_unavailable():
    assert build_caption(None, build_clock()) == Caption("Radar unavailable", is_caution=True)
