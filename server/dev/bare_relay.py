"""The relay benchmark's baseline: python-socketio with its default parser, and no checks."""

from typing import Any

import socketio
import uvicorn

# Handlers without a task each keep the order, and cost less CPU than the default.
socket_server = socketio.AsyncServer(async_mode="asgi", async_handlers=False)
socket_ids: dict[str, str] = {}
user_ids: dict[str, str] = {}


async def register_socket(socket_id: str, environ: object, auth: dict[str, str]) -> None:
    socket_ids[auth["userId"]] = socket_id
    user_ids[socket_id] = auth["userId"]


async def forward_messages(socket_id: str, entries: list[list[Any]]) -> None:
    for recipient_id, envelope, _ in entries:
        arguments = (user_ids[socket_id], envelope)
        await socket_server.emit("msg:send", arguments, to=socket_ids[recipient_id])


async def forward_reply(socket_id: str, sender_id: str, envelope: bytes) -> None:
    arguments = (user_ids[socket_id], envelope)
    await socket_server.emit("msg:deliver", arguments, to=socket_ids[sender_id])


if __name__ == "__main__":
    socket_server.on("connect", register_socket)
    socket_server.on("msg:send", forward_messages)
    socket_server.on("msg:deliver", forward_reply)
    app = socketio.ASGIApp(socket_server)
    uvicorn.run(app, port=0, ws_per_message_deflate=False, ws_ping_interval=None)
