"""The model variables that are ingested, at which steps, and how each is stored."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Literal

import numpy as np
from numpy.typing import ArrayLike, NDArray

CYCLE_INTERVAL_HOURS = 6
# Accumulations, averages and extremes restart at every multiple of this step.
BUCKET_HOURS = 6
# An older cycle is not served. The step lists below are long enough for a cycle of this age.
MAX_CYCLE_AGE = timedelta(hours=36)

# Hours since the cycle time. Past hours come from earlier cycles, so that today's high and low cover the whole day.
PAST_HOURS = tuple(range(-24, 1, 6))
HOURLY_HOURS = tuple(range(1, 61))
SIX_HOURLY_HOURS = tuple(range(66, 283, 6))
FORECAST_HOURS = HOURLY_HOURS + SIX_HOURLY_HOURS
CURRENT_HOURS = tuple(range(1, 37))
CURRENT_THREE_HOURLY_HOURS = tuple(range(3, 37, 3))


@dataclass(frozen=True)
class Encoding:
    """Values are stored as integer multiples of `resolution`. A value outside the limits rejects the cycle."""

    dtype: type[np.int16] | type[np.uint8]
    resolution: float
    minimum: float
    maximum: float

    def decode_values(self, stored_values: ArrayLike) -> NDArray[np.float64]:
        return np.asarray(np.multiply(stored_values, self.resolution, dtype=np.float64))


KELVIN = Encoding(np.int16, 0.02, 120, 400)
MILLIMETERS = Encoding(np.int16, 0.0625, 0, 2000)
METERS_PER_SECOND = Encoding(np.int16, 0.01, -200, 200)
JOULES_PER_KILOGRAM = Encoding(np.uint8, 100, 0, 25_000)
PERCENT = Encoding(np.uint8, 1, 0, 100)
FLAG = Encoding(np.uint8, 1, 0, 1)


@dataclass(frozen=True)
class Variable:
    name: str
    # The next three are the words of a GFS index line. `statistic` is taken over the step's bucket.
    parameter: str
    level: str
    statistic: Literal["acc", "ave", "max", "min"] | None
    hours: tuple[int, ...]
    encoding: Encoding


TWO_METERS = "2 m above ground"
TEN_METERS = "10 m above ground"

TEMPERATURE = Variable("temperature", "TMP", TWO_METERS, None, PAST_HOURS + FORECAST_HOURS, KELVIN)
MAX_TEMPERATURE = Variable("max_temperature", "TMAX", TWO_METERS, "max", PAST_HOURS + SIX_HOURLY_HOURS, KELVIN)
MIN_TEMPERATURE = Variable("min_temperature", "TMIN", TWO_METERS, "min", PAST_HOURS + SIX_HOURLY_HOURS, KELVIN)
APPARENT_TEMPERATURE = Variable("apparent_temperature", "APTMP", TWO_METERS, None, CURRENT_HOURS, KELVIN)
HUMIDITY = Variable("humidity", "RH", TWO_METERS, None, CURRENT_THREE_HOURLY_HOURS, PERCENT)
PRECIPITATION = Variable("precipitation", "APCP", "surface", "acc", FORECAST_HOURS, MILLIMETERS)
# The instantaneous type flags are 0 wherever the precipitation has ended by the end of the step.
SNOW = Variable("snow", "CSNOW", "surface", "ave", FORECAST_HOURS, FLAG)
FREEZING_RAIN = Variable("freezing_rain", "CFRZR", "surface", "ave", FORECAST_HOURS, FLAG)
CLOUD_COVER = Variable("cloud_cover", "TCDC", "entire atmosphere", None, FORECAST_HOURS, PERCENT)
CAPE = Variable("cape", "CAPE", "surface", None, HOURLY_HOURS[2::3] + SIX_HOURLY_HOURS, JOULES_PER_KILOGRAM)
SURFACE_WIND_U = Variable("surface_wind_u", "UGRD", TEN_METERS, None, CURRENT_THREE_HOURLY_HOURS, METERS_PER_SECOND)
SURFACE_WIND_V = Variable("surface_wind_v", "VGRD", TEN_METERS, None, CURRENT_THREE_HOURLY_HOURS, METERS_PER_SECOND)
JET_WIND_U = Variable("jet_wind_u", "UGRD", "250 mb", None, CURRENT_THREE_HOURLY_HOURS, METERS_PER_SECOND)
JET_WIND_V = Variable("jet_wind_v", "VGRD", "250 mb", None, CURRENT_THREE_HOURLY_HOURS, METERS_PER_SECOND)

VARIABLES = [
    TEMPERATURE,
    MAX_TEMPERATURE,
    MIN_TEMPERATURE,
    APPARENT_TEMPERATURE,
    HUMIDITY,
    PRECIPITATION,
    SNOW,
    FREEZING_RAIN,
    CLOUD_COVER,
    CAPE,
    SURFACE_WIND_U,
    SURFACE_WIND_V,
    JET_WIND_U,
    JET_WIND_V,
]


def compute_bucket_start(step_hours: int) -> int:
    return (step_hours - 1) // BUCKET_HOURS * BUCKET_HOURS
