import math
import time

from limits import RateLimitItem
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter

from pipit.errors import RateLimitError


class RateLimiter:
    def __init__(self) -> None:
        self._strategy = FixedWindowRateLimiter(MemoryStorage())

    async def enforce_limit(self, limit: RateLimitItem, *keys: str, cost: int = 1) -> None:
        """Count `cost` against `limit` for `keys`; raise RateLimitError once it is exceeded."""
        if not await self._strategy.hit(limit, *keys, cost=cost):
            window = await self._strategy.get_window_stats(limit, *keys)
            raise RateLimitError(max(1, math.ceil(window.reset_time - time.time())))
