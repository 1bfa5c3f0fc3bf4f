"""Model cycles on disk: one directory per cycle, with one [row, column, step] array file per variable.

A point's series is contiguous in that layout, so a forecast reads a few pages of each memory-mapped file.
"""

import functools
import shutil
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from pydantic import AwareDatetime, BaseModel

from rainsweep.forecast.variables import MAX_CYCLE_AGE, VARIABLES, Variable

StoredValues = NDArray[np.int16 | np.uint8]

MANIFEST_FILE_NAME = "manifest.json"
DIRECTORY_NAME_FORMAT = "%Y%m%d%H"


class CycleManifest(BaseModel):
    cycle_time: AwareDatetime
    ingested_at: AwareDatetime
    hours_by_variable_name: dict[str, list[int]]


@dataclass(frozen=True)
class ModelCycle:
    cycle_time: datetime
    ingested_at: datetime
    values_by_variable: dict[Variable, StoredValues]
    hours_by_variable: dict[Variable, NDArray[np.float64]]

    def convert_to_hours(self, time: datetime) -> float:
        return (time - self.cycle_time) / timedelta(hours=1)


class CycleStore:
    """Every method blocks on the file system. The ingestion job's lock guarantees a single writer."""

    def __init__(self, data_directory: Path) -> None:
        self._cycles_directory = data_directory / "forecast" / "cycles"
        self._staging_directory = data_directory / "forecast" / "staging"

    def find_current_cycle_time(self, now: datetime) -> datetime | None:
        """Reads directory names only, so that a damaged cycle cannot stop the ingestion that would replace it."""
        names = [directory.name for directory in self._list_cycle_directories()]
        cycle_times = [datetime.strptime(name, DIRECTORY_NAME_FORMAT).replace(tzinfo=UTC) for name in names]
        return max((cycle_time for cycle_time in cycle_times if now - cycle_time <= MAX_CYCLE_AGE), default=None)

    def open_current_cycle(self, now: datetime) -> ModelCycle | None:
        cycle_time = self.find_current_cycle_time(now)
        return _open_cycle(self._get_cycle_directory(cycle_time)) if cycle_time else None

    def begin_cycle(self) -> None:
        # Pruning here instead of in `commit_cycle` leaves the replaced cycle for the requests that are opening it.
        for directory in [self._staging_directory, *self._list_cycle_directories()[:-1]]:
            shutil.rmtree(directory, ignore_errors=True)
        self._cycles_directory.mkdir(parents=True, exist_ok=True)
        self._staging_directory.mkdir()

    def write_variable(self, variable: Variable, grids: list[StoredValues]) -> None:
        """Interleave `grids`, one per step, row by row: stacking them whole would double the memory in use."""
        header = {"descr": grids[0].dtype.str, "fortran_order": False, "shape": (*grids[0].shape, len(grids))}
        with (self._staging_directory / f"{variable.name}.npy").open("wb") as file:
            np.lib.format.write_array_header_1_0(file, header)
            for rows in zip(*grids, strict=True):
                file.write(np.stack(rows).T.tobytes())

    def commit_cycle(self, manifest: CycleManifest) -> None:
        (self._staging_directory / MANIFEST_FILE_NAME).write_text(manifest.model_dump_json())
        self._staging_directory.rename(self._get_cycle_directory(manifest.cycle_time))

    def _get_cycle_directory(self, cycle_time: datetime) -> Path:
        return self._cycles_directory / cycle_time.strftime(DIRECTORY_NAME_FORMAT)

    def _list_cycle_directories(self) -> list[Path]:
        return sorted(self._cycles_directory.glob("[0-9]*"))


@functools.lru_cache(maxsize=1)
def _open_cycle(directory: Path) -> ModelCycle:
    manifest = CycleManifest.model_validate_json((directory / MANIFEST_FILE_NAME).read_bytes())
    return ModelCycle(
        manifest.cycle_time,
        manifest.ingested_at,
        {variable: np.asarray(np.load(directory / f"{variable.name}.npy", mmap_mode="r")) for variable in VARIABLES},
        {variable: np.array(manifest.hours_by_variable_name[variable.name], dtype=float) for variable in VARIABLES},
    )
