"""Selects the frames that a nowcast is computed from."""

from collections.abc import Iterable

MAX_FRAME_AGE_SECONDS = 30 * 60
MIN_HISTORY_FRAME_COUNT = 2
MAX_HISTORY_FRAME_COUNT = 4
# The nowcast is fitted on frames 10 minutes apart. Closer ones show too little motion and growth.
MIN_FRAME_INTERVAL_SECONDS = 8 * 60
# Four frames with one missing between them.
MAX_HISTORY_SPAN_SECONDS = 40 * 60

# Unix timestamps, oldest first.
FrameHistory = tuple[int, ...]


def select_history(timestamps: Iterable[int]) -> FrameHistory:
    """`timestamps` are newest first."""
    selected: list[int] = []
    for timestamp in timestamps:
        if not selected or selected[-1] - timestamp >= MIN_FRAME_INTERVAL_SECONDS:
            selected.append(timestamp)
        if len(selected) == MAX_HISTORY_FRAME_COUNT:
            break
    return tuple(timestamp for timestamp in reversed(selected) if selected[0] - timestamp <= MAX_HISTORY_SPAN_SECONDS)


def is_frame_fresh(timestamp: int, now_timestamp: float) -> bool:
    return now_timestamp - timestamp < MAX_FRAME_AGE_SECONDS


def is_history_usable(history: FrameHistory, now_timestamp: float) -> bool:
    return len(history) >= MIN_HISTORY_FRAME_COUNT and is_frame_fresh(history[-1], now_timestamp)
