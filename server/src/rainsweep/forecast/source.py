from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol

import numpy as np
from numpy.typing import NDArray

from rainsweep.forecast.variables import Variable

# Global, with equal spacing in both directions: rows run from 90°N to 90°S and columns eastward from 0°E.
Grid = NDArray[np.float32]


@dataclass(frozen=True)
class ModelStep:
    cycle_time: datetime
    step_hours: int

    @property
    def valid_time(self) -> datetime:
        return self.cycle_time + timedelta(hours=self.step_hours)


class ModelSource(Protocol):
    async def is_step_published(self, step: ModelStep) -> bool: ...

    async def fetch_grid(self, step: ModelStep, variable: Variable) -> Grid:
        """Return the values in the model's own units. Precipitation is the total since the start of the bucket."""
