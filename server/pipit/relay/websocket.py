"""WebSocket rules that Engine.IO does not enforce."""

import asyncio
import contextlib
from typing import Any

from starlette import status
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol

MAX_WRITE_BUFFER_BYTES = 256 * 1024
MAX_CLOSE_REASON_LENGTH = 120
ENGINE_IO_CLOSE_AND_PONG = ("1", "3")
AUTHENTICATED_SCOPE_KEY = "pipit.is_authenticated"


async def close_websocket(send: Send, code: int, reason: str) -> None:
    # The ASGI server raises when the socket is closed already.
    with contextlib.suppress(RuntimeError, OSError):
        await send(
            {"type": "websocket.close", "code": code, "reason": reason[:MAX_CLOSE_REASON_LENGTH]}
        )


class WebSocketGuard:
    """Closes a socket that sends an unexpected text frame or does not authenticate in time."""

    def __init__(self, app: ASGIApp, authentication_timeout_seconds: float) -> None:
        self._app = app
        self._authentication_timeout_seconds = authentication_timeout_seconds

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        deadline = asyncio.get_running_loop().time() + self._authentication_timeout_seconds

        async def refuse_socket(reason: str) -> Message:
            await close_websocket(send, status.WS_1008_POLICY_VIOLATION, reason)
            return {"type": "websocket.disconnect", "code": status.WS_1008_POLICY_VIOLATION}

        async def receive_before_deadline() -> Message:
            try:
                async with asyncio.timeout_at(deadline):
                    return await receive()
            except TimeoutError:
                return await refuse_socket("Authentication timed out")

        async def receive_valid_message() -> Message:
            is_authenticated = AUTHENTICATED_SCOPE_KEY in scope
            message = await (receive() if is_authenticated else receive_before_deadline())
            is_expected = message.get("bytes") or message.get("text") in ENGINE_IO_CLOSE_AND_PONG
            if message["type"] == "websocket.receive" and not is_expected:
                return await refuse_socket("Malformed packet")
            return message

        await self._app(scope, receive_valid_message, send)


class BoundedWebSocketProtocol(WebSocketsSansIOProtocol):
    """Aborts a slow reader's socket, whose frames would otherwise accumulate in memory."""

    def connection_made(self, transport: Any) -> None:
        super().connection_made(transport)
        self.transport.set_write_buffer_limits(high=MAX_WRITE_BUFFER_BYTES)

    def pause_writing(self) -> None:
        self.transport.abort()
