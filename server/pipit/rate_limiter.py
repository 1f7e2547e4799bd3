import math
import time
from typing import Any

from limits import RateLimitItem
from limits.aio.storage import MemoryStorage, RedisStorage, Storage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import Redis

from pipit.errors import RateLimitError


def create_storage(redis: Redis | None) -> Storage:
    if redis is None:
        return MemoryStorage()
    options: dict[str, Any] = {"connection_pool": redis.connection_pool}
    return RedisStorage(
        "async+redis://", implementation="redispy", key_prefix="pipit:limits", **options
    )


class RateLimiter:
    """Counts in `redis`, for all processes, or else in this process's memory."""

    def __init__(self, redis: Redis | None = None) -> None:
        self._strategy = FixedWindowRateLimiter(create_storage(redis))

    async def enforce_limit(self, limit: RateLimitItem, *keys: str, cost: int = 1) -> None:
        """Count `cost` against `limit` for `keys`; raise RateLimitError once it is exceeded."""
        if not await self._strategy.hit(limit, *keys, cost=cost):
            window = await self._strategy.get_window_stats(limit, *keys)
            raise RateLimitError(max(1, math.ceil(window.reset_time - time.time())))

    async def refund_hit(self, limit: RateLimitItem, *keys: str) -> None:
        """Undo an enforce_limit call of cost 1 whose action did not take place."""
        await self._strategy.hit(limit, *keys, cost=-1)
