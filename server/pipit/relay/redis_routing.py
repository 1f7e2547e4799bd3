"""Routes events between processes, through one Redis channel per connected user."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import msgpack
import socketio
from redis.asyncio import Redis, RedisError
from starlette import status

from pipit.relay.routing import REPLACED_REASON, Connection, SocketRouter
from pipit.relay.subscriber import PERMANENT_CHANNEL, RedisSubscriber

logger = logging.getLogger(__name__)

USER_CHANNEL_PREFIX = "pipit:user:"


class RedisSocketRouter(SocketRouter):
    def __init__(self, socket_server: socketio.AsyncServer, redis: Redis) -> None:
        super().__init__(socket_server)
        self._redis = redis
        self._subscriber = RedisSubscriber(redis, self._handle_command, self._close_all_sockets)

    @property
    def is_ready(self) -> bool:
        return self._subscriber.is_connected

    @asynccontextmanager
    async def run_routing(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._subscriber.maintain_connection())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def announce_connect(self, user_id: str) -> None:
        await self._redis.publish(PERMANENT_CHANNEL, user_id)

    async def register_connection(self, connection: Connection) -> None:
        await super().register_connection(connection)
        await self._subscriber.subscribe_channel(USER_CHANNEL_PREFIX + connection.user_id)
        await self._publish_command(connection.user_id, "replace", connection.socket_id)

    async def unregister_connection(self, connection: Connection) -> None:
        await super().unregister_connection(connection)
        if connection.user_id not in self._connections:
            await self._subscriber.unsubscribe_channel(USER_CHANNEL_PREFIX + connection.user_id)

    async def emit_to_user(self, user_id: str, event: str, *arguments: object) -> bool:
        # Also for a socket of this process, which another process may have just replaced.
        return await self._publish_command(user_id, "emit", event, *arguments)

    async def disconnect_user(self, user_id: str) -> None:
        await super().disconnect_user(user_id)
        try:
            await self._publish_command(user_id, "disconnect")
        except RedisError:
            # The caller has committed its change, and a process without Redis closes its sockets.
            logger.exception("A disconnect was not published")

    async def _publish_command(self, user_id: str, *command: object) -> bool:
        """Return whether any process has a socket of `user_id`."""
        return await self._redis.publish(USER_CHANNEL_PREFIX + user_id, msgpack.packb(command)) > 0

    async def _handle_command(self, channel: str, data: bytes) -> None:
        if channel == PERMANENT_CHANNEL:
            await super().announce_connect(data.decode())
            return
        connection = self._connections.get(channel.removeprefix(USER_CHANNEL_PREFIX))
        if connection is None:
            return
        match msgpack.unpackb(data):
            case ["emit", event, *arguments]:
                await super().emit_to_user(connection.user_id, event, *arguments)
            case ["disconnect"]:
                await super().disconnect_user(connection.user_id)
            case ["replace", socket_id] if socket_id != connection.socket_id:
                await self._close_socket(connection, status.WS_1000_NORMAL_CLOSURE, REPLACED_REASON)

    async def _close_all_sockets(self) -> None:
        """Make every phone reconnect, which recovers the events that this process missed."""
        for connection in list(self._connections.values()):
            await self._close_socket(connection, status.WS_1012_SERVICE_RESTART, "Routing failed")
