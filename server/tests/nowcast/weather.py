"""Synthetic radar sequences. A pattern maps (y_km, x_km) to dBZ in the newest frame."""

import numpy as np

from rainsweep.nowcast.forecast import build_region_nowcast
from rainsweep.nowcast.reflectivity import NO_ECHO_DBZ

FRAME_MINUTES = (-30, -20, -10, 0)
EASTWARD_KM_PER_MINUTE = (0, 0.6)


def create_storm(centre_yx, radius_km, peak_dbz=42):
    """The rain rate is 0.5 mm/h at `radius_km`."""
    return lambda y, x: (
        peak_dbz - (peak_dbz - 18.2) * ((y - centre_yx[0]) ** 2 + (x - centre_yx[1]) ** 2) / radius_km**2
    )


def render_frames(patterns, velocity_yx=EASTWARD_KM_PER_MINUTE, frame_minutes=FRAME_MINUTES, km_per_pixel=1):
    coordinates = np.arange(0, 320, km_per_pixel, dtype=np.float32)
    frames = np.full((len(frame_minutes), len(coordinates), len(coordinates)), NO_ECHO_DBZ, dtype=np.float32)
    for frame, minute in zip(frames, frame_minutes, strict=True):
        for pattern in patterns:
            dbz = pattern(coordinates[:, np.newaxis] - velocity_yx[0] * minute, coordinates - velocity_yx[1] * minute)
            np.maximum(frame, dbz, out=frame, where=dbz >= 12)
    return frames


def build_nowcast(frames):
    return build_region_nowcast(frames, FRAME_MINUTES, km_per_pixel=1)


def find_onset_minute(nowcast, point_yx):
    rate, _ = nowcast.forecast_points([point_yx], np.arange(61))
    return np.flatnonzero(rate[0] >= 0.5)[0]


# Its eastern edge is at column 160 and reaches column 172 after 20 minutes.
STORM = create_storm((160, 120), radius_km=40)
