import asyncio
from collections.abc import Awaitable, Callable, Iterable
from typing import Generic, TypeVar

import structlog

ItemT = TypeVar("ItemT")

RETRY_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


class Batcher(Generic[ItemT]):
    """Handles everything that arrived during one batch as the next, so a burst costs a few queries, not one each."""

    def __init__(self, handle_batch: Callable[[set[ItemT]], Awaitable[None]]) -> None:
        self._handle_batch = handle_batch
        self._items: set[ItemT] = set()
        self._has_items = asyncio.Event()

    def add_items(self, items: Iterable[ItemT]) -> None:
        self._items.update(items)
        if self._items:
            self._has_items.set()

    async def process_batches(self) -> None:
        """Runs until cancelled. A failed batch is retried."""
        while True:
            await self._has_items.wait()
            self._has_items.clear()
            batch, self._items = self._items, set()
            try:
                await self._handle_batch(batch)
            except Exception as error:
                logger.error("push_batch_failed", error=repr(error), item_count=len(batch))
                self.add_items(batch)
                await asyncio.sleep(RETRY_DELAY_SECONDS)
