"""A model source that generates decoded grids instead of downloading GRIB2."""

import asyncio
import functools
from datetime import timedelta

import numpy as np
from numpy.typing import ArrayLike

from dev.forecast.atmosphere import Atmosphere
from dev.forecast.winds import compute_jet_wind, compute_surface_wind
from dev.scenario import Scenario
from rainsweep.forecast import variables
from rainsweep.forecast.settings import ForecastSettings
from rainsweep.forecast.source import Grid, ModelStep
from rainsweep.forecast.temperature import FREEZING_POINT_K

# The template only enables the ingestion job; nothing is requested from it.
STAND_IN_FORECAST_SETTINGS = ForecastSettings(url_template="http://upstream.invalid/{cycle:%Y%m%d%H}/{step}")
PUBLICATION_DELAY = timedelta(hours=4)


class GeneratedModelSource:
    def __init__(self, scenario: Scenario) -> None:
        self._scenario = scenario
        # Each ingestion creates its own source, so the cache does not outlive it.
        self._get_atmosphere = functools.cache(functools.partial(Atmosphere, scenario))

    async def is_step_published(self, step: ModelStep) -> bool:
        return step.cycle_time + PUBLICATION_DELAY <= self._scenario.get_time()

    async def fetch_grid(self, step: ModelStep, variable: variables.Variable) -> Grid:
        return np.asarray(await asyncio.to_thread(self._generate_values, step, variable), np.float32)

    def _generate_values(self, step: ModelStep, variable: variables.Variable) -> ArrayLike:
        atmosphere = self._get_atmosphere(step.cycle_time, step.step_hours)
        hours_per_sample = 1 if step.step_hours in variables.HOURLY_HOURS else 3
        bucket_hours = range(variables.compute_bucket_start(step.step_hours), step.step_hours, hours_per_sample)
        bucket = [self._get_atmosphere(step.cycle_time, hour + hours_per_sample / 2) for hour in bucket_hours]
        bucket_temperatures_k = (hour.temperature_c + FREEZING_POINT_K for hour in [*bucket, atmosphere])
        match variable:
            case variables.TEMPERATURE:
                return atmosphere.temperature_c + FREEZING_POINT_K
            case variables.MAX_TEMPERATURE:
                return functools.reduce(np.maximum, bucket_temperatures_k)
            case variables.MIN_TEMPERATURE:
                return functools.reduce(np.minimum, bucket_temperatures_k)
            case variables.APPARENT_TEMPERATURE:
                return atmosphere.compute_feels_like_c() + FREEZING_POINT_K
            case variables.HUMIDITY:
                return atmosphere.compute_humidity_pct()
            case variables.PRECIPITATION:
                return hours_per_sample * sum(hour.compute_mm_per_hr() for hour in bucket)
            case variables.SNOW:
                return atmosphere.temperature_c < 1
            case variables.FREEZING_RAIN:
                return np.zeros((3, 4))
            case variables.CLOUD_COVER:
                return atmosphere.compute_cloud_cover_pct()
            case variables.CAPE:
                return atmosphere.compute_cape()
            case variables.SURFACE_WIND_U | variables.SURFACE_WIND_V:
                return compute_surface_wind(atmosphere.scenario_hours)[variable == variables.SURFACE_WIND_V]
            case variables.JET_WIND_U | variables.JET_WIND_V:
                return compute_jet_wind(atmosphere.scenario_hours)[variable == variables.JET_WIND_V]
        raise ValueError(f"no generator for variable {variable.name}")
