"""Elects one process among those that share a database, with a PostgreSQL advisory lock."""

import asyncio

import psycopg

from pipit.database import AdvisoryLockKey, build_libpq_url


class LeaderLock:
    """PostgreSQL releases the lock when its connection ends, so a crashed leader is replaced."""

    def __init__(self, database_url: str) -> None:
        self._libpq_url = build_libpq_url(database_url)
        self._connection: psycopg.AsyncConnection | None = None
        self._mutex = asyncio.Lock()

    async def try_acquire(self) -> bool:
        """Take or keep the lock, and return whether this process holds it."""
        async with self._mutex:
            try:
                return await self._request_lock()
            except psycopg.OperationalError:
                # The connection may have ended at any time since the previous call.
                await self.release()
                return await self._request_lock()

    async def release(self) -> None:
        connection, self._connection = self._connection, None
        if connection:
            await connection.close()

    async def _request_lock(self) -> bool:
        if self._connection is None:
            self._connection = await psycopg.AsyncConnection.connect(
                self._libpq_url, autocommit=True
            )
            # By default, a host that loses power would keep the lock for two hours.
            await self._connection.execute("SET tcp_keepalives_idle = 60")
        cursor = await self._connection.execute(
            "SELECT pg_try_advisory_lock(%s)", [AdvisoryLockKey.JOBS.value]
        )
        return await cursor.fetchone() == (True,)
