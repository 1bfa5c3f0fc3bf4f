"""Reduces the model's winds to a global field that is small enough for a phone."""

import base64
from datetime import datetime

import numpy as np

from rainsweep.forecast.store import ModelCycle
from rainsweep.forecast.variables import JET_WIND_U, JET_WIND_V, SURFACE_WIND_U, SURFACE_WIND_V, Variable
from rainsweep.layers.winds.schemas import WindField, WindLevel

SPACING_DEG = 1
VARIABLES_BY_LEVEL = {"surface": (SURFACE_WIND_U, SURFACE_WIND_V), "jet": (JET_WIND_U, JET_WIND_V)}
# A signed byte then spans ±51 m/s at the surface and ±127 m/s in the jet stream.
MPS_PER_UNIT_BY_LEVEL = {"surface": 0.4, "jet": 1.0}


def build_wind_field(cycle: ModelCycle, level: WindLevel, valid_time: datetime) -> WindField:
    mps_per_unit = MPS_PER_UNIT_BY_LEVEL[level]
    eastward, northward = (
        _encode_component(cycle, variable, valid_time, mps_per_unit) for variable in VARIABLES_BY_LEVEL[level]
    )
    return WindField(
        updated_at=cycle.ingested_at,
        valid_at=valid_time,
        level=level,
        spacing_deg=SPACING_DEG,
        mps_per_unit=mps_per_unit,
        eastward=eastward,
        northward=northward,
    )


def _encode_component(cycle: ModelCycle, variable: Variable, valid_time: datetime, mps_per_unit: float) -> str:
    values, hours = cycle.values_by_variable[variable], cycle.hours_by_variable[variable]
    stride = values.shape[1] * SPACING_DEG // 360
    step_indices = np.arange(len(hours))
    fractional_index = np.interp(cycle.convert_to_hours(valid_time), hours, step_indices)
    # Linear interpolation in time: only the two steps around `valid_time` have a weight.
    step_weights = np.maximum(1 - np.abs(step_indices - fractional_index), 0)
    speeds_mps = variable.encoding.decode_values(values[::stride, ::stride] @ step_weights)
    units = np.clip(np.rint(speeds_mps / mps_per_unit), -127, 127).astype(np.int8)
    return base64.b64encode(units.tobytes()).decode()
