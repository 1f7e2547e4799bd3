import asyncio


async def wait_until(predicate, timeout_seconds=10):
    async with asyncio.timeout(timeout_seconds):
        while not predicate():  # noqa: ASYNC110
            await asyncio.sleep(0.01)
