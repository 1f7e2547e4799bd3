"""Maps each user to their one socket."""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass

import socketio
from starlette import status
from starlette.types import Send

from pipit.relay.reply_batcher import ReplyBatcher
from pipit.relay.throttling import TokenBucket
from pipit.relay.websocket import close_websocket

REPLACED_REASON = "Replaced by a newer socket"


@dataclass(frozen=True, slots=True)
class Connection:
    socket_id: str
    user_id: str
    asgi_send: Send
    event_bucket: TokenBucket

    async def close(self, code: int, reason: str) -> None:
        """Close the WebSocket itself, which makes the app reconnect."""
        await close_websocket(self.asgi_send, code, reason)


class SocketRouter:
    """Routes within one process. RedisSocketRouter extends it to several."""

    def __init__(self, socket_server: socketio.AsyncServer) -> None:
        self._reply_batcher = ReplyBatcher(socket_server)
        self._connections: dict[str, Connection] = {}
        self._observers: dict[str, Callable[..., None]] = {}
        self._connect_observers: list[Callable[[str], None]] = []

    @property
    def is_ready(self) -> bool:
        return True

    @asynccontextmanager
    async def run_routing(self) -> AsyncIterator[None]:
        yield

    def observe_event(self, event: str, observer: Callable[..., None]) -> None:
        """Call `observer(user_id, *arguments)` when a socket of this process is sent `event`."""
        self._observers[event] = observer

    def observe_connects(self, observer: Callable[[str], None]) -> None:
        """Call `observer(user_id)` when any process announces a new socket."""
        self._connect_observers.append(observer)

    async def announce_connect(self, user_id: str) -> None:
        for observer in self._connect_observers:
            observer(user_id)

    async def register_connection(self, connection: Connection) -> None:
        previous = self._connections.get(connection.user_id)
        self._connections[connection.user_id] = connection
        if previous:
            await previous.close(status.WS_1000_NORMAL_CLOSURE, REPLACED_REASON)

    async def unregister_connection(self, connection: Connection) -> None:
        if self._connections.get(connection.user_id) is connection:
            del self._connections[connection.user_id]

    async def emit_to_user(self, user_id: str, event: str, *arguments: object) -> bool:
        """Emit `event` to the socket of `user_id`, and return whether there is one."""
        connection = self._connections.get(user_id)
        if connection is None:
            return False
        if observer := self._observers.get(event):
            observer(user_id, *arguments)
        await self._reply_batcher.emit_event(connection.socket_id, event, arguments)
        return True

    async def disconnect_user(self, user_id: str) -> None:
        if connection := self._connections.get(user_id):
            await self._close_socket(
                connection, status.WS_1000_NORMAL_CLOSURE, "Closed by the server"
            )

    async def _close_socket(self, connection: Connection, code: int, reason: str) -> None:
        await self.unregister_connection(connection)
        await connection.close(code, reason)
