"""Downloads the newest complete model cycle, one variable at a time to bound memory."""

import asyncio
from datetime import datetime, timedelta

import numpy as np
from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.database.notifications import publish_notification
from rainsweep.forecast.source import Grid, ModelSource, ModelStep
from rainsweep.forecast.store import CycleManifest, CycleStore, StoredValues
from rainsweep.forecast.variables import (
    CYCLE_INTERVAL_HOURS,
    FORECAST_HOURS,
    MAX_CYCLE_AGE,
    PAST_HOURS,
    VARIABLES,
    Variable,
)
from rainsweep.jobs.job import JobResult
from rainsweep.layers.layer import LAYER_CHANGED_TOPIC
from rainsweep.runtime import Runtime
from rainsweep.upstream.client import UpstreamError

# A cycle is normally replaced at an age of 12 h. The job fails from this age on, long before users lose the forecast.
OVERDUE_CYCLE_AGE = timedelta(hours=18)


async def ingest_newest_cycle(runtime: Runtime, session: AsyncSession) -> JobResult:
    now = runtime.get_time()
    source = runtime.services.create_model_source(runtime)
    store = CycleStore(runtime.settings.data_directory)
    after_time = await asyncio.to_thread(store.find_current_cycle_time, now) or now - MAX_CYCLE_AGE

    cycle_time = await _find_newest_complete_cycle(source, after_time, now)
    if cycle_time is None:
        if now - after_time > OVERDUE_CYCLE_AGE:
            raise UpstreamError(f"no complete model cycle after {after_time:%Y-%m-%d %H:%M} UTC is published")
        return JobResult({"grid_count": 0})

    hours_by_name = await download_cycle(source, store, cycle_time)
    manifest = CycleManifest(
        cycle_time=cycle_time, ingested_at=runtime.get_time(), hours_by_variable_name=hours_by_name
    )
    await asyncio.to_thread(store.commit_cycle, manifest)
    await publish_notification(session, LAYER_CHANGED_TOPIC, "winds")
    return JobResult({"grid_count": sum(map(len, hours_by_name.values()))}, has_new_data=True)


async def download_cycle(source: ModelSource, store: CycleStore, cycle_time: datetime) -> dict[str, list[int]]:
    """Stage every variable in `store`, and return the hours that were stored for each variable name."""
    await asyncio.to_thread(store.begin_cycle)
    step_by_hour = await _plan_steps(source, cycle_time)
    hours_by_name = {}
    for variable in VARIABLES:
        hours_by_name[variable.name] = [hour for hour in variable.hours if hour in step_by_hour]
        steps = [step_by_hour[hour] for hour in hours_by_name[variable.name]]
        await _download_variable(source, store, variable, steps)
    return hours_by_name


def encode_grid(grid: Grid, variable: Variable) -> StoredValues:
    encoding = variable.encoding
    # GRIB packing can move a value slightly past its limit. A NaN fails both comparisons.
    tolerance = encoding.resolution / 2
    if not (grid.min() > encoding.minimum - tolerance and grid.max() < encoding.maximum + tolerance):
        raise UpstreamError(
            f"{variable.name} must be within [{encoding.minimum}, {encoding.maximum}] on the whole globe, "
            f"got [{grid.min()}, {grid.max()}]"
        )
    stored_values: StoredValues = np.rint(grid / encoding.resolution).astype(encoding.dtype)
    return stored_values


async def _find_newest_complete_cycle(source: ModelSource, after_time: datetime, now: datetime) -> datetime | None:
    cycle_time = now.replace(hour=now.hour - now.hour % CYCLE_INTERVAL_HOURS, minute=0, second=0, microsecond=0)
    while cycle_time > after_time:
        # Steps are published in order.
        if await source.is_step_published(ModelStep(cycle_time, FORECAST_HOURS[-1])):
            return cycle_time
        cycle_time -= timedelta(hours=CYCLE_INTERVAL_HOURS)
    return None


async def _plan_steps(source: ModelSource, cycle_time: datetime) -> dict[int, ModelStep]:
    step_by_hour = {hour: ModelStep(cycle_time, hour) for hour in FORECAST_HOURS}
    for hour in PAST_HOURS:
        step = ModelStep(cycle_time + timedelta(hours=hour - CYCLE_INTERVAL_HOURS), CYCLE_INTERVAL_HOURS)
        # One cycle that was never published must not block the five that follow it.
        if await source.is_step_published(step):
            step_by_hour[hour] = step
    return step_by_hour


async def _download_variable(
    source: ModelSource, store: CycleStore, variable: Variable, steps: list[ModelStep]
) -> None:
    grids = [await asyncio.to_thread(encode_grid, await source.fetch_grid(step, variable), variable) for step in steps]
    await asyncio.to_thread(store.write_variable, variable, grids)
