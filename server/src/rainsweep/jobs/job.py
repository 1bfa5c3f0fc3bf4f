from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass, field
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from rainsweep.runtime import Runtime
from rainsweep.settings import Settings


@dataclass(frozen=True)
class JobResult:
    counts: Mapping[str, int] = field(default_factory=dict)
    # Starts the jobs that name this one in `runs_after`.
    has_new_data: bool = False


@dataclass(frozen=True)
class Job:
    """Periodic work. `run` gets the transaction that holds the job's lock, which commits if `run` returns."""

    name: str
    interval: timedelta
    run: Callable[[Runtime, AsyncSession], Awaitable[JobResult]]
    timeout: timedelta = timedelta(minutes=2)
    runs_after: tuple[str, ...] = ()
    # A notification on this topic starts the job at once.
    wake_topic: str | None = None
    is_enabled: Callable[[Settings], bool] = lambda settings: True
