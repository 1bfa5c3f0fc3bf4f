import asyncio
import inspect


async def wait_until(predicate, timeout_seconds=20):
    """Poll `predicate`, which may be async, and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = predicate()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(0.02)
