import hashlib
from datetime import UTC, datetime

FRAME_COUNT = 13
FRAME_INTERVAL_SECONDS = 600


def get_frame_number(time: datetime) -> int:
    return int(time.timestamp() // FRAME_INTERVAL_SECONDS)


def list_frames(now: datetime, frame_count: int = FRAME_COUNT) -> dict[str, datetime]:
    """Return the time of each frame by its opaque id, oldest first."""
    newest_number = get_frame_number(now)
    return {
        hashlib.sha256(str(number).encode()).hexdigest()[:12]: datetime.fromtimestamp(
            number * FRAME_INTERVAL_SECONDS, UTC
        )
        for number in range(newest_number - frame_count + 1, newest_number + 1)
    }
