"""Model cycles for tests. Each keyword names a variable and gives a value, a grid, or a function of the hour."""

from datetime import UTC, datetime, timedelta

import numpy as np

from rainsweep.forecast.ingestion import encode_grid
from rainsweep.forecast.store import CycleManifest, CycleStore, ModelCycle
from rainsweep.forecast.variables import KELVIN, VARIABLES, compute_bucket_start
from rainsweep.upstream.client import UpstreamError

# Five hours before the fake clock's start.
CYCLE_TIME = datetime(2026, 7, 28, 6, tzinfo=UTC)
DEFAULT_TEMPERATURE_K = 293.15


def accumulate_rain(mm_per_hr):
    return lambda hour: mm_per_hr * (hour - compute_bucket_start(hour))


def build_grid(variable, hour, value_by_name):
    """By default it is dry, clear and calm, and every temperature equals the instantaneous one."""
    default = value_by_name.get("temperature", DEFAULT_TEMPERATURE_K) if variable.encoding == KELVIN else 0
    value = value_by_name.get(variable.name, default)
    value = np.asarray(value(hour) if callable(value) else value, dtype=np.float32)
    return value if value.ndim == 2 else np.full((3, 4), value)


def encode_grids(variable, value_by_name):
    return [encode_grid(build_grid(variable, hour, value_by_name), variable) for hour in variable.hours]


def build_model_cycle(cycle_time=CYCLE_TIME, **value_by_name):
    return ModelCycle(
        cycle_time,
        cycle_time,
        {variable: np.dstack(encode_grids(variable, value_by_name)) for variable in VARIABLES},
        {variable: np.array(variable.hours, dtype=float) for variable in VARIABLES},
    )


def store_model_cycle(runtime, cycle_time=CYCLE_TIME, **value_by_name):
    store = CycleStore(runtime.settings.data_directory)
    store.begin_cycle()
    for variable in VARIABLES:
        store.write_variable(variable, encode_grids(variable, value_by_name))
    hours_by_name = {variable.name: variable.hours for variable in VARIABLES}
    store.commit_cycle(
        CycleManifest(cycle_time=cycle_time, ingested_at=runtime.get_time(), hours_by_variable_name=hours_by_name)
    )


class FakeModelSource:
    def __init__(self):
        self.value_by_name = {}
        self.newest_cycle_time = CYCLE_TIME
        self.missing_steps = set()
        self.fetched_steps = []

    async def is_step_published(self, step):
        return step.cycle_time <= self.newest_cycle_time and step not in self.missing_steps

    async def fetch_grid(self, step, variable):
        if not await self.is_step_published(step):
            raise UpstreamError("model.test answered HTTP 404", 404)
        self.fetched_steps.append(step)
        return build_grid(variable, (step.valid_time - CYCLE_TIME) / timedelta(hours=1), self.value_by_name)
