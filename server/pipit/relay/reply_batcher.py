"""Joins the replies to a group's fan-out. A frame costs four times as much as the receipt in it."""

import asyncio
from dataclasses import dataclass, field

import socketio

WINDOW_SECONDS = 0.5
# Replies from this many peers pass at once, so direct chats and small groups never wait.
UNBATCHED_PEER_COUNT = 3
# With the peer ids, a frame of receipts then fits one packet.
MAX_BATCH_ENVELOPE_BYTES = 800


@dataclass(slots=True)
class Window:
    peer_ids: set[str] = field(default_factory=set)
    replies: list[tuple[str, bytes]] = field(default_factory=list)


class ReplyBatcher:
    """Emits `msg:deliver` with one or more pairs of arguments: a peer id and its envelope."""

    def __init__(self, socket_server: socketio.AsyncServer) -> None:
        self._socket_server = socket_server
        self._windows: dict[str, Window] = {}
        self._tasks: set[asyncio.Task[None]] = set()

    async def emit_event(self, socket_id: str, event: str, arguments: tuple[object, ...]) -> None:
        match event, arguments:
            case "msg:deliver", (str(peer_id), bytes(envelope)):
                await self._add_reply(socket_id, peer_id, envelope)
            case _:
                # A request that overtook a receipt would make the phone upload its envelope again.
                await self._flush_replies(socket_id)
                await self._socket_server.emit(event, arguments, to=socket_id)

    async def _add_reply(self, socket_id: str, peer_id: str, envelope: bytes) -> None:
        if socket_id not in self._windows:
            self._windows[socket_id] = Window()
            self._start_timer(socket_id)
        window = self._windows[socket_id]
        window.peer_ids.add(peer_id)
        window.replies.append((peer_id, envelope))
        is_full = sum(len(reply) for _, reply in window.replies) >= MAX_BATCH_ENVELOPE_BYTES
        if is_full or len(window.peer_ids) <= UNBATCHED_PEER_COUNT:
            await self._flush_replies(socket_id)

    async def _flush_replies(self, socket_id: str) -> None:
        window = self._windows.get(socket_id)
        if window and window.replies:
            arguments = tuple(value for reply in window.replies for value in reply)
            window.replies.clear()
            await self._socket_server.emit("msg:deliver", arguments, to=socket_id)

    def _start_timer(self, socket_id: str) -> None:
        asyncio.get_running_loop().call_later(WINDOW_SECONDS, self._handle_timeout, socket_id)

    def _handle_timeout(self, socket_id: str) -> None:
        """Close an idle window. One that still collects replies is flushed and extended."""
        if not self._windows[socket_id].replies:
            del self._windows[socket_id]
            return
        task = asyncio.create_task(self._flush_replies(socket_id))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)
        self._start_timer(socket_id)
