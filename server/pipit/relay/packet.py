"""Socket.IO packets as MessagePack arrays. client/src/sockets/parser.js is the other side.

Event: [event code, ack id or nil, *arguments]
Ack:   [3, ack id, *arguments]
Other: [packet type, data]
"""

from typing import Any

import msgpack
from socketio import packet

EVENT_CODES = {
    "msg:send": 8,
    "msg:read": 9,
    "msg:deliver": 10,
    "msg:pending": 11,
    "msg:request": 12,
    "call:offer": 13,
    "call:answer": 14,
    "call:ice": 15,
    "call:end": 16,
    "pstn:state": 17,
    "call:turn": 18,
}
EVENT_NAMES = {code: name for name, code in EVENT_CODES.items()}

# Socket.IO only logs a decoder's exception, so a bad frame becomes an event that closes the socket.
MALFORMED_EVENT = "malformed"


class CompactPacket(packet.Packet):  # type: ignore[misc]
    uses_binary_events = False

    packet_type: int
    id: int | None
    data: Any

    def encode(self) -> bytes:
        if self.packet_type == packet.EVENT:
            fields = [EVENT_CODES[self.data[0]], self.id, *self.data[1:]]
        elif self.packet_type == packet.ACK:
            fields = [packet.ACK, self.id, *self.data]
        else:
            fields = [self.packet_type, self.data]
        return bytes(msgpack.packb(fields))

    def decode(self, encoded_packet: bytes) -> None:
        """Decode a phone's frame. The relay requests no acks, so an ack is malformed."""
        try:
            fields = msgpack.unpackb(encoded_packet)
        except (ValueError, TypeError):
            fields = None
        match fields:
            case [packet.CONNECT | packet.DISCONNECT as packet_type, dict() | None as data]:
                self.packet_type, self.data = packet_type, data
            case [int(code), int() | None as ack_id, *arguments] if code in EVENT_NAMES:
                self.packet_type, self.id = packet.EVENT, ack_id
                self.data = [EVENT_NAMES[code], *arguments]
            case _:
                self.packet_type, self.data = packet.EVENT, [MALFORMED_EVENT]
