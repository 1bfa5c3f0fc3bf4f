"""A tornadic storm on the squall line, inside the scenario's tornado warning. Offsets are from its vortex, in km."""

from datetime import datetime

import numpy as np

from dev.scenario import Scenario
from dev.upstream.radar.noise import Field

VORTEX_NORTH_KM = -44.0
# (radius of the strongest wind in km, that wind in m/s) of the mesocyclone and of the tornado in it.
VORTICES = [(3.2, 28.0), (0.8, 42.0)]


def compute_vortex_offset_km(scenario: Scenario, time: datetime) -> tuple[float, float]:
    """East and north of the home location."""
    return scenario.compute_squall_east_km(time, VORTEX_NORTH_KM), VORTEX_NORTH_KM


def compute_supercell_dbz(east_km: Field, north_km: Field) -> Field:
    """A hail core north of the vortex, a hook that wraps around it, and lofted debris at its centre."""
    along_km = 0.8 * (east_km + 1) + 0.6 * (north_km - 7)
    across_km = 0.8 * (north_km - 7) - 0.6 * (east_km + 1)
    core_dbz = 65 - 15 * np.hypot(along_km / np.where(along_km > 0, 8, 4), across_km / 3.2) ** 1.5

    radius_km = np.hypot(east_km, north_km)
    # From 0 at north, anticlockwise, to 1.
    turn = np.arctan2(-east_km, north_km) % (2 * np.pi) / (2 * np.pi)
    hook_dbz = 57 - 8 * (radius_km - 6.5 * np.exp(-2.3 * turn)) ** 2 - 110 * (turn - 0.25) ** 2
    return np.asarray(
        np.maximum.reduce([core_dbz, hook_dbz - 500 * np.maximum(0.08 - turn, 0), 62 - 22 * radius_km**2])
    )


def compute_vortex_wind(east_km: Field, north_km: Field) -> tuple[Field, Field]:
    """Return the eastward and northward wind in m/s of anticlockwise Rankine vortices."""
    radius_km = np.hypot(east_km, north_km) + 1e-3
    speed = sum(peak * np.minimum(radius_km / peak_km, (peak_km / radius_km) ** 1.4) for peak_km, peak in VORTICES)
    rotation_rate = np.asarray(speed / radius_km, np.float32)
    return -rotation_rate * north_km, rotation_rate * east_km
