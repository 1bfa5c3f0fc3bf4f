"""The scenario's squall line: a ragged row of cores, trailing rain behind it, and scattered cells to the south."""

from datetime import datetime, timedelta

import numpy as np

from dev.scenario import SQUALL_EAST_KM_PER_NORTH_KM, Scenario
from dev.upstream.radar.noise import CELL_NOISE, SHEET_NOISE, Field, saturate_dbz

SQUALL_EXTENT_KM = 600.0
CORE_DEPTH_KM = 10.0


def compute_squall_dbz(scenario: Scenario, east_km: Field, north_km: Field, time: datetime) -> Field:
    """`east_km` is a row and `north_km` a column of offsets from the home location."""
    hours = (time - scenario.start_time) / timedelta(hours=1)
    storm_east_km = east_km - scenario.compute_squall_east_km(time)
    cells = CELL_NOISE.sample_field(storm_east_km, north_km * 0.85, hours)
    sheet = SHEET_NOISE.sample_field(storm_east_km, north_km * 0.8, hours)

    # Noise fades out on the track over the home location, so that rain arrives there on time.
    track_weight = np.exp(-((north_km / 14) ** 2))
    depth_km = SQUALL_EAST_KM_PER_NORTH_KM * north_km - storm_east_km
    bow_km = 9 * (np.cos(north_km / 31) - 1) + 4 * (np.cos(north_km / 13) - 1)
    ragged_depth_km = depth_km + bow_km + (6 * sheet + 1.5 * cells) * (1 - 0.85 * track_weight)

    core_offset_km = ragged_depth_km - CORE_DEPTH_KM
    core_falloff = np.where(core_offset_km < 0, 0.28 * core_offset_km**2, 1.15 * core_offset_km)
    core_dbz = 43 + 8 * track_weight + 8 * cells * (1 - 0.55 * track_weight) - core_falloff
    core_dbz -= 30 * (north_km / 290) ** 4

    trailing_distance = np.hypot((depth_km - 82) / 62, (north_km - 75) / 190)
    trailing_dbz = saturate_dbz(50 - 38 * trailing_distance + 10 * sheet, 25) + 2.6 * sheet + 1.4 * cells

    scattered_distance = np.hypot((depth_km + 5) / 150, (north_km + 185) / 105)
    scattered_dbz = saturate_dbz(4 - 24 * scattered_distance**2 + 19 * cells + 7 * sheet, 36, slope=0.5)
    return np.asarray(np.maximum.reduce([saturate_dbz(core_dbz, 52, slope=0.5), trailing_dbz, scattered_dbz]))
