"""Rate limits that delay work. Dropping a relay event would stall a stream."""

import asyncio
import logging
import time
from collections.abc import Awaitable, Callable

logger = logging.getLogger(__name__)

UserPair = tuple[str, str]


class TokenBucket:
    def __init__(self, tokens_per_second: float, burst_seconds: float = 5) -> None:
        self._tokens_per_second = tokens_per_second
        self._capacity = tokens_per_second * burst_seconds
        self._token_count = self._capacity
        self._updated_at = time.monotonic()

    async def consume_tokens(self, cost: float) -> None:
        now = time.monotonic()
        refill = (now - self._updated_at) * self._tokens_per_second
        self._token_count = min(self._capacity, self._token_count + refill) - cost
        self._updated_at = now
        if self._token_count < 0:
            await asyncio.sleep(-self._token_count / self._tokens_per_second)


class PairThrottle:
    """Runs `action` at most once per interval for a pair. Calls in between merge into one run."""

    def __init__(
        self, action: Callable[[str, str], Awaitable[None]], interval_seconds: float
    ) -> None:
        self._action = action
        self._interval_seconds = interval_seconds
        self._due_pairs: set[UserPair] = set()
        self._tasks: dict[UserPair, asyncio.Task[None]] = {}

    def schedule_action(self, source_id: str, target_id: str) -> None:
        pair = (source_id, target_id)
        self._due_pairs.add(pair)
        if pair not in self._tasks:
            self._tasks[pair] = asyncio.create_task(self._run_while_due(pair))

    def cancel_actions(self) -> None:
        for task in self._tasks.values():
            task.cancel()

    async def _run_while_due(self, pair: UserPair) -> None:
        while pair in self._due_pairs:
            self._due_pairs.remove(pair)
            try:
                await self._action(*pair)
            except Exception:
                logger.exception("A throttled relay action failed")
            await asyncio.sleep(self._interval_seconds)
        del self._tasks[pair]
