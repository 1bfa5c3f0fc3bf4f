"""The scenario's squall line: a ragged row of cores, trailing rain behind it, and scattered cells to the south."""

import numpy as np

from dev.scenario import SQUALL_EAST_KM_PER_NORTH_KM
from dev.upstream.radar.noise import CELL_NOISE, SHEET_NOISE, Field, saturate_dbz

SQUALL_EXTENT_KM = 380.0
CORE_DEPTH_KM = 9.0
# The line forms and decays beyond this distance from the home location. A sudden end would be a radar dropout.
FADE_START_KM = 160
FADE_DB_PER_KM = 0.5


def compute_squall_dbz(east_km: Field, north_km: Field, hours: float, travelled_km: float) -> Field:
    """`east_km` is a row and `north_km` a column of offsets from the leading edge at the home latitude."""
    cells = CELL_NOISE.sample_field(east_km * 0.8, north_km * 0.7, hours)
    sheet = SHEET_NOISE.sample_field(east_km, north_km * 0.8, hours)

    # Noise fades out on the track over the home location, so that rain arrives there on time.
    track_weight = 1 / (1 + (north_km / 10) ** 4)
    depth_km = SQUALL_EAST_KM_PER_NORTH_KM * north_km - east_km
    bow_km = 9 * (np.cos(north_km / 31) - 1) + 4 * (np.cos(north_km / 9) - 1)
    ragged_depth_km = depth_km + bow_km + (6 * sheet + 2 * cells) * (1 - 0.85 * track_weight)

    core_offset_km = ragged_depth_km - CORE_DEPTH_KM
    core_falloff = np.where(core_offset_km < 0, 0.24 * core_offset_km**2, 0.85 * core_offset_km)
    line_dbz = 43 + 5 * track_weight + 4 * np.cos(north_km / 9) - 30 * (north_km / 290) ** 4
    core_dbz = saturate_dbz(line_dbz + 8.5 * cells * (1 - 0.55 * track_weight) - core_falloff, 50, slope=0.5)

    trailing_distance = np.sqrt(((depth_km - 88) / 60) ** 2 + ((north_km - 65) / 170) ** 2)
    trailing_dbz = saturate_dbz(50 - 38 * trailing_distance + 10 * sheet, 24) + 2.6 * sheet + 1.4 * cells

    scattered_distance_squared = ((depth_km + 10) / 140) ** 2 + ((north_km + 175) / 90) ** 2
    scattered_dbz = saturate_dbz(12 - 24 * scattered_distance_squared + 17 * cells + 8 * sheet, 33, slope=0.5)
    fade_db = FADE_DB_PER_KM * max(abs(travelled_km) - FADE_START_KM, 0)
    return np.asarray(np.maximum(core_dbz, np.maximum(trailing_dbz, scattered_dbz)) - fade_db)
