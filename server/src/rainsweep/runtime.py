"""The resources that live as long as an API or worker process."""

from __future__ import annotations

import gc
from collections.abc import AsyncIterator, Callable
from contextlib import AsyncExitStack, asynccontextmanager
from functools import cache
from typing import TypeVar, cast

from sqlalchemy.ext.asyncio import async_sessionmaker

from rainsweep.database.engine import create_database_engine
from rainsweep.database.notifications import NotificationListener
from rainsweep.services import Services
from rainsweep.settings import Settings
from rainsweep.upstream.client import UpstreamClient

ComponentT = TypeVar("ComponentT")


class Runtime:
    def __init__(self, settings: Settings, services: Services, exit_stack: AsyncExitStack) -> None:
        self.settings = settings
        self.services = services
        self.exit_stack = exit_stack
        self.get_time = services.get_time
        self.engine = create_database_engine(settings.database_url)
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.notifications = NotificationListener(settings.database_url)
        self.upstream = UpstreamClient(services.upstream_transport, settings.user_agent)
        self._components: dict[object, object] = {}

    def get_component(self, factory: Callable[[Runtime], ComponentT]) -> ComponentT:
        """Return the process's single result of `factory`. A component registers its cleanup on `exit_stack`."""
        if factory not in self._components:
            self._components[factory] = factory(self)
        return cast(ComponentT, self._components[factory])


@cache
def _freeze_startup_objects() -> None:
    """Each full garbage collection would traverse all imported modules, which stops the process for about 0.15 s."""
    gc.freeze()


@asynccontextmanager
async def open_runtime(settings: Settings, services: Services) -> AsyncIterator[Runtime]:
    _freeze_startup_objects()
    async with AsyncExitStack() as exit_stack:
        runtime = Runtime(settings, services, exit_stack)
        exit_stack.push_async_callback(runtime.engine.dispose)
        exit_stack.push_async_callback(runtime.upstream.aclose)
        await exit_stack.enter_async_context(runtime.notifications.open_connection())
        yield runtime
