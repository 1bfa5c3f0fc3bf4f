"""Reads a stored cycle at and around one location."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from rainsweep.forecast.store import ModelCycle
from rainsweep.forecast.variables import Variable
from rainsweep.geometry import EARTH_RADIUS_KM

FloatArray = NDArray[np.float64]


@dataclass(frozen=True)
class ModelPoint:
    cycle: ModelCycle
    lat: float
    lon: float

    def read_series(self, variable: Variable) -> FloatArray:
        """Return the value at each of the variable's steps, interpolated bilinearly."""
        values = self.cycle.values_by_variable[variable]
        row_count, column_count, _ = values.shape
        row, column = (90 - self.lat) * column_count / 360, self.lon % 360 * column_count / 360
        top, left = min(int(row), row_count - 2), int(column)
        west, east = values[top : top + 2, left % column_count], values[top : top + 2, (left + 1) % column_count]
        north, south = west * (left + 1 - column) + east * (column - left)
        return variable.encoding.decode_values(north * (top + 1 - row) + south * (row - top))

    def interpolate_series(self, variable: Variable, hours: FloatArray | float) -> FloatArray:
        """`hours` count from the cycle time."""
        return np.asarray(np.interp(hours, self.cycle.hours_by_variable[variable], self.read_series(variable)))

    def read_neighbors(self, variable: Variable, east_km: FloatArray, north_km: FloatArray) -> FloatArray:
        """Return [offset, step] values from the cell nearest to each offset."""
        values = self.cycle.values_by_variable[variable]
        column_count = values.shape[1]
        lats = np.clip(self.lat + np.degrees(north_km / EARTH_RADIUS_KM), -89.9, 89.9)
        lons = self.lon + np.degrees(east_km / EARTH_RADIUS_KM) / np.cos(np.radians(lats))
        rows = np.rint((90 - lats) * column_count / 360).astype(int)
        columns = np.rint(lons * column_count / 360).astype(int) % column_count
        return variable.encoding.decode_values(values[rows, columns])
