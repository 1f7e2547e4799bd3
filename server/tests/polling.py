import asyncio

# Only a failing test waits this long.
TIMEOUT_SECONDS = 30


async def wait_until(predicate):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not predicate():  # noqa: ASYNC110
            await asyncio.sleep(0.01)
