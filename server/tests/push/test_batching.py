import asyncio

from rainsweep.push import batching
from tests.support.polling import wait_until


async def test_failed_batch_is_retried_with_the_items_that_arrived_meanwhile(monkeypatch):
    monkeypatch.setattr(batching, "RETRY_DELAY_SECONDS", 0)
    batches = []

    async def fail_first_batch(batch):
        batches.append(batch)
        if len(batches) == 1:
            batcher.add_items([2])
            raise ConnectionError

    batcher = batching.Batcher(fail_first_batch)
    task = asyncio.create_task(batcher.process_batches())
    batcher.add_items([1])
    await wait_until(lambda: len(batches) == 2)
    task.cancel()

    assert batches == [{1}, {1, 2}]
