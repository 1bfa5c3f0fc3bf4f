"""Finds the gate of a sweep that lies above a point on the ground."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike, NDArray

from rainsweep.geometry import EARTH_RADIUS_KM
from rainsweep.stations.schemas import GateReading
from rainsweep.stations.volume import NO_ECHO, RANGE_FOLDED, Sweep

# A spherical Earth would misplace distant gates by several gate lengths.
WGS84_RADIUS_KM = 6378.137
WGS84_ECCENTRICITY_SQUARED = 0.00669437999
# Standard refraction bends the beam as if it were straight above an Earth of this radius.
EFFECTIVE_RADIUS_KM = EARTH_RADIUS_KM * 4 / 3
AZIMUTH_BINS_PER_DEGREE = 40


@dataclass(frozen=True)
class GateSamples:
    values: NDArray[np.float32]
    is_in_range: NDArray[np.bool_]
    distances_km: NDArray[np.float32]
    azimuths_degrees: NDArray[np.float32]


def compute_polar_coordinates(
    sweep: Sweep, lats: ArrayLike, lons: ArrayLike
) -> tuple[NDArray[np.float32], NDArray[np.float32]]:
    """Return the ground distance in km and the azimuth in degrees, from -180 to 180. `lats` and `lons` broadcast."""
    axis_km, equator_km = _compute_meridian_position(lats)
    station_axis_km, station_equator_km = _compute_meridian_position(sweep.lat)
    lon_offsets = np.radians(np.subtract(lons, sweep.lon))
    # Earth-centred offsets from the station, in which single precision is exact to centimetres.
    outward_km = (axis_km * np.cos(lon_offsets) - station_axis_km).astype(np.float32)
    east_km = (axis_km * np.sin(lon_offsets)).astype(np.float32)
    polar_km = (equator_km - station_equator_km).astype(np.float32)

    station_lat = np.radians(np.float32(sweep.lat))
    north_km = polar_km * np.cos(station_lat) - outward_km * np.sin(station_lat)
    chords_km = np.sqrt(outward_km**2 + east_km**2 + polar_km**2)
    distances_km = 2 * EARTH_RADIUS_KM * np.arcsin(np.minimum(chords_km / (2 * EARTH_RADIUS_KM), 1))
    return np.asarray(distances_km, np.float32), np.degrees(np.arctan2(east_km, north_km))


def sample_gates(sweep: Sweep, lats: ArrayLike, lons: ArrayLike) -> GateSamples:
    distances_km, azimuths_degrees = compute_polar_coordinates(sweep, lats, lons)
    arcs = distances_km / EFFECTIVE_RADIUS_KM
    slant_ranges_km = EFFECTIVE_RADIUS_KM * np.sin(arcs) / np.cos(arcs + np.radians(np.float32(sweep.tilt)))
    gate_positions = np.rint((slant_ranges_km - sweep.first_gate_km) / sweep.gate_spacing_km)
    is_in_range = (gate_positions >= 0) & (gate_positions < sweep.values.shape[1])
    gate_indices = np.where(is_in_range, gate_positions, 0).astype(np.intp)
    # A negative azimuth indexes from the end of the table, which is the same direction.
    radial_indices = _build_radial_table(sweep)[np.floor(azimuths_degrees * AZIMUTH_BINS_PER_DEGREE).astype(np.intp)]
    values = np.where(is_in_range, sweep.values[radial_indices, gate_indices].astype(np.float32), NO_ECHO)
    return GateSamples(values, is_in_range, distances_km, azimuths_degrees)


def read_gate(sweep: Sweep, lat: float, lon: float) -> GateReading:
    sample = sample_gates(sweep, lat, lon)
    value, distance_km = float(sample.values), float(sample.distances_km)
    reading = GateReading(
        status="no_echo",
        value=None,
        distance_km=round(distance_km, 2),
        azimuth_degrees=round(float(sample.azimuths_degrees) % 360, 1),
        beam_height_km=round(float(compute_beam_height_km(min(distance_km, sweep.range_km), sweep.tilt)), 3),
    )
    if not sample.is_in_range:
        reading.status = "out_of_range"
    elif value == RANGE_FOLDED:
        reading.status = "range_folded"
    elif np.isfinite(value):
        reading.status, reading.value = "measured", round(value, 3)
    return reading


def compute_beam_height_km(distance_km: ArrayLike, tilt: float) -> NDArray[np.float64]:
    elevation = np.radians(tilt)
    arc = np.divide(distance_km, EFFECTIVE_RADIUS_KM)
    return np.asarray(EFFECTIVE_RADIUS_KM * (np.cos(elevation) / np.cos(elevation + arc) - 1))


def _compute_meridian_position(lats: ArrayLike) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
    """Return the distances in km from the Earth's axis and from the equatorial plane."""
    sines, cosines = np.sin(np.radians(lats)), np.cos(np.radians(lats))
    normal_km = WGS84_RADIUS_KM / np.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sines**2)
    return normal_km * cosines, normal_km * (1 - WGS84_ECCENTRICITY_SQUARED) * sines


def _build_radial_table(sweep: Sweep) -> NDArray[np.intp]:
    """Return the index of the nearest radial for each azimuth bin."""
    azimuths = sweep.azimuths_degrees
    closed_azimuths = np.concatenate([azimuths[-1:] - 360, azimuths, azimuths[:1] + 360])
    edges = (closed_azimuths[:-1] + closed_azimuths[1:]) / 2
    bin_centers = (np.arange(360 * AZIMUTH_BINS_PER_DEGREE) + 0.5) / AZIMUTH_BINS_PER_DEGREE
    return (np.searchsorted(edges, bin_centers) - 1) % len(azimuths)
