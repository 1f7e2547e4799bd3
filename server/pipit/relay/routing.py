"""Maps each user to their one socket."""

from dataclasses import dataclass

import socketio
from starlette import status
from starlette.types import Send

from pipit.relay.throttling import TokenBucket
from pipit.relay.websocket import close_websocket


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
    def __init__(self, socket_server: socketio.AsyncServer) -> None:
        self._socket_server = socket_server
        self._connections: dict[str, Connection] = {}

    async def register_connection(self, connection: Connection) -> None:
        previous = self._connections.get(connection.user_id)
        self._connections[connection.user_id] = connection
        if previous:
            await previous.close(status.WS_1000_NORMAL_CLOSURE, "Replaced by a newer socket")

    async def unregister_connection(self, connection: Connection) -> None:
        if self._connections.get(connection.user_id) is connection:
            del self._connections[connection.user_id]

    async def emit_to_user(self, user_id: str, event: str, *arguments: object) -> bool:
        """Emit `event` to the socket of `user_id`, and return whether there is one."""
        connection = self._connections.get(user_id)
        if connection is None:
            return False
        await self._socket_server.emit(event, arguments, to=connection.socket_id)
        return True

    async def disconnect_user(self, user_id: str) -> None:
        connection = self._connections.pop(user_id, None)
        if connection:
            await connection.close(status.WS_1000_NORMAL_CLOSURE, "Closed by the server")
