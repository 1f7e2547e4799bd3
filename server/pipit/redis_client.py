from redis.asyncio import BlockingConnectionPool, Redis

TIMEOUT_SECONDS = 10


def create_redis_client(redis_url: str) -> Redis:
    """Return a client that never retries: a repeated PUBLISH would duplicate an event."""
    # The default pool raises when all its connections are in use.
    pool = BlockingConnectionPool.from_url(
        redis_url, protocol=2, timeout=TIMEOUT_SECONDS, socket_timeout=TIMEOUT_SECONDS
    )
    return Redis.from_pool(pool)
