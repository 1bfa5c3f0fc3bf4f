"""What a station would measure of the scenario's weather."""

from dataclasses import dataclass
from datetime import datetime

import cv2
import numpy as np

from dev.scenario import HOME_LAT, HOME_LON, KM_PER_DEGREE, SQUALL_EAST_KM_PER_NORTH_KM, Scenario
from dev.stations.supercell import compute_supercell_dbz, compute_vortex_offset_km, compute_vortex_wind
from dev.upstream.radar.coverage import compute_offsets_km
from dev.upstream.radar.generated import GeneratedRadar
from dev.upstream.radar.noise import Field, Noise
from rainsweep.stations.georeferencing import compute_beam_height_km
from rainsweep.stations.schemas import Product, RadarSite
from rainsweep.stations.volume import NO_ECHO, RANGE_FOLDED, Sweep

FIRST_GATE_KM = 2.125
GATE_SPACING_KM = 0.25
RANGE_KM = 230
RANGES_KM = np.arange(FIRST_GATE_KM, RANGE_KM, GATE_SPACING_KM, dtype=np.float32)
AZIMUTHS_DEGREES = np.arange(0.25, 360, 0.5, dtype=np.float64)
BEAM_EAST = np.sin(np.radians(AZIMUTHS_DEGREES, dtype=np.float32))[:, None]
BEAM_NORTH = np.cos(np.radians(AZIMUTHS_DEGREES, dtype=np.float32))[:, None]
UNAMBIGUOUS_RANGE_KM = 148
TURBULENCE = Noise(seed=2, peak_wavelength_km=24, spectral_slope=1.4, radians_per_hour=0)


@dataclass(frozen=True)
class Gates:
    # From the vortex.
    east_km: Field
    north_km: Field
    height_km: Field
    turbulence: Field
    noise: Field


def generate_sweep(scenario: Scenario, site: RadarSite, time: datetime, tilt: float, product: Product) -> Sweep:
    distances_km = RANGES_KM * float(np.cos(np.radians(tilt)))
    lats, lons = _convert_to_degrees(site, distances_km * BEAM_EAST, distances_km * BEAM_NORTH)
    east_km, north_km = compute_offsets_km(lats, lons, HOME_LAT, HOME_LON)
    vortex_east_km, vortex_north_km = compute_vortex_offset_km(scenario, time)
    east_km, north_km = east_km - vortex_east_km, north_km - vortex_north_km
    gates = Gates(
        east_km=east_km,
        north_km=north_km,
        height_km=compute_beam_height_km(distances_km, tilt).astype(np.float32),
        turbulence=TURBULENCE.sample_field(3 * east_km, 3 * north_km, hours=0),
        noise=np.random.default_rng(int(time.timestamp())).standard_normal(lats.shape, np.float32),
    )

    values = dbz = _compute_reflectivity(gates, _sample_mosaic(scenario, site, time, distances_km))
    if product == "velocity":
        is_range_folded = np.abs(RANGES_KM - UNAMBIGUOUS_RANGE_KM - 5) < 5 + 1.5 * gates.turbulence
        values = np.where(is_range_folded, RANGE_FOLDED, _compute_velocity(gates))
    elif product == "correlation":
        values = _compute_correlation(gates, dbz)
    # Sensitivity falls with the square of the range.
    is_detected = dbz > 20 * np.log10(RANGES_KM) - 36
    values_by_gate = np.where(is_detected, values, NO_ECHO).astype(np.float16)
    return Sweep(
        product, time, site.lat, site.lon, tilt, AZIMUTHS_DEGREES, FIRST_GATE_KM, GATE_SPACING_KM, values_by_gate
    )


def _convert_to_degrees(site: RadarSite, east_km: Field, north_km: Field) -> tuple[Field, Field]:
    lons = site.lon + east_km / KM_PER_DEGREE / np.cos(np.radians(site.lat))
    return site.lat + north_km / KM_PER_DEGREE, lons.astype(np.float32)


def _sample_mosaic(scenario: Scenario, site: RadarSite, time: datetime, distances_km: Field) -> Field:
    """The same rain as on the main map, from a grid of 1 km."""
    offsets_km = np.arange(-RANGE_KM, RANGE_KM + 1, dtype=np.float32)
    dbz, _ = GeneratedRadar(scenario).sample_frame(*_convert_to_degrees(site, offsets_km, offsets_km), time)
    x, y = RANGE_KM + distances_km * BEAM_EAST, RANGE_KM + distances_km * BEAM_NORTH
    # The mosaic omits weak echo. The blur gives it back its fringe.
    dbz = np.maximum(dbz, cv2.GaussianBlur(np.maximum(dbz, -12), (0, 0), 2))
    return np.asarray(cv2.remap(np.where(dbz > -11, dbz, -32), x, y, cv2.INTER_LINEAR))


def _compute_reflectivity(gates: Gates, mosaic_dbz: Field) -> Field:
    # Inflow keeps the line's rain away from the hook.
    inflow_dbz = 60 * np.exp(-((gates.east_km - 1) ** 2 + (gates.north_km + 1) ** 2) / 45)
    rain_dbz = np.maximum(mosaic_dbz - inflow_dbz, compute_supercell_dbz(gates.east_km, gates.north_km))
    # Stronger cells are taller.
    rain_dbz -= 7 * np.maximum(gates.height_km - 2 - rain_dbz / 11, 0)
    insect_dbz = 2 - 24 * gates.height_km + 3 * gates.noise
    return np.asarray(np.maximum(rain_dbz, insect_dbz) + 2 * gates.turbulence + 1.3 * gates.noise)


def _compute_velocity(gates: Gates) -> Field:
    """Southerly inflow ahead of the line, a westerly jet behind it, and wind that strengthens with height."""
    behind_line_km = SQUALL_EAST_KM_PER_NORTH_KM * gates.north_km - gates.east_km + gates.turbulence
    outflow = 0.5 + 0.5 * np.tanh((behind_line_km - 6) / 3)
    height_km = np.minimum(gates.height_km, 7)
    vortex_eastward, vortex_northward = compute_vortex_wind(gates.east_km, gates.north_km)
    eastward = vortex_eastward - 3 + 19 * outflow + 3 * height_km
    northward = vortex_northward + 9 - 13 * outflow + 2 * height_km
    velocity = eastward * BEAM_EAST + northward * BEAM_NORTH + 1.3 * gates.turbulence + 0.8 * gates.noise
    return np.asarray(np.rint(velocity * 2) / 2)


def _compute_correlation(gates: Gates, dbz: Field) -> Field:
    hail = np.clip((dbz - 54) / 10, 0, 1)
    non_meteorological = np.clip((10 - dbz) / 10, 0, 1)
    debris = np.exp(-((gates.east_km**2 + gates.north_km**2) ** 2))
    decorrelation = 0.014 + 0.07 * hail + 0.33 * non_meteorological + 0.5 * debris
    return np.asarray(np.maximum(1 - decorrelation * np.exp(0.3 * gates.noise + 0.15 * gates.turbulence), 0.21))
