"""A minimal relay client that speaks the wire format over a real WebSocket."""

import asyncio

import msgpack
from socketio import packet
from websockets.asyncio.client import connect

from pipit.relay.packet import EVENT_CODES, EVENT_NAMES
from tests.polling import TIMEOUT_SECONDS


class RelaySocket:
    def __init__(self, websocket):
        self.websocket = websocket
        self.unread_frames = []

    @classmethod
    async def open(cls, port):
        url = f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket"
        websocket = await connect(url, origin="http://phone.invalid", ping_interval=None)
        await websocket.recv()
        return cls(websocket)

    async def authenticate(self, token):
        """Return the refusal code, or None if the socket is accepted."""
        await self.websocket.send(msgpack.packb([packet.CONNECT, {"token": token}]))
        _, data = await self.receive_frame({packet.CONNECT, packet.CONNECT_ERROR})
        return data.get("message")

    async def emit(self, event, *arguments):
        """Emit `event` and return the arguments of its ack."""
        await self.send_event(event, *arguments)
        return (await self.receive_frame({packet.ACK}))[2:]

    async def send_event(self, event, *arguments):
        await self.websocket.send(msgpack.packb([EVENT_CODES[event], 0, *arguments]))

    async def receive_event(self):
        code, _, *arguments = await self.receive_frame(EVENT_NAMES)
        return [EVENT_NAMES[code], *arguments]

    async def receive_frame(self, codes):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while not (matches := [frame for frame in self.unread_frames if frame[0] in codes]):
                self.unread_frames.append(msgpack.unpackb(await self.websocket.recv()))
        self.unread_frames.remove(matches[0])
        return matches[0]

    async def wait_for_close(self):
        await asyncio.wait_for(self.websocket.wait_closed(), TIMEOUT_SECONDS)
        return self.websocket.close_code, self.websocket.close_reason
