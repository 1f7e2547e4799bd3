"""A router between TUN devices that counts, delays and throttles each address's IP packets.

Arguments: the device names. Device N owns the addresses whose last octet is in [32 N, 32 N + 32).
Each input line is a JSON object that maps addresses to link settings, and is answered with the
byte counts of every address. The key "ADDRESS/tcp" counts only its TCP packets.
"""

import asyncio
import contextlib
import fcntl
import json
import os
import socket
import struct
import sys
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field

TUNSETIFF = 0x400454CA
IFF_TUN_WITHOUT_PACKET_INFO = 0x1001
ADDRESSES_PER_DEVICE = 32
MAX_PACKET_BYTES = 65_535


@dataclass
class Direction:
    """One direction of an address's link."""

    delay_seconds: float = 0
    bits_per_second: float = 1e9
    max_queue_seconds: float = 60
    is_down: bool = False
    byte_count: int = 0
    tcp_byte_count: int = 0
    idle_at: float = 0
    seen_port_pairs: set[bytes] = field(default_factory=set)
    expired_port_pairs: set[bytes] = field(default_factory=set)

    def transmit_packet(self, packet: bytes, deliver: Callable[[bytes], None]) -> None:
        loop = asyncio.get_running_loop()
        if self.is_down or self.idle_at - loop.time() > self.max_queue_seconds:
            return
        port_pair = packet[20:24]
        if port_pair in self.expired_port_pairs:
            return
        self.seen_port_pairs.add(port_pair)
        self.byte_count += len(packet)
        if packet[9] == socket.IPPROTO_TCP:
            self.tcp_byte_count += len(packet)
        self.idle_at = max(self.idle_at, loop.time()) + len(packet) * 8 / self.bits_per_second
        loop.call_at(self.idle_at + self.delay_seconds, deliver, packet)

    def apply_settings(self, settings: dict[str, float]) -> None:
        self.delay_seconds = settings.get("roundTripMs", 0) / 2000
        self.bits_per_second = settings.get("bitsPerSecond", Direction.bits_per_second)
        self.max_queue_seconds = settings.get("maxQueueSeconds", Direction.max_queue_seconds)
        self.is_down = bool(settings.get("isDown"))
        if settings.get("expiresConnections"):
            self.expired_port_pairs |= self.seen_port_pairs


def open_tun_device(name: str) -> int:
    descriptor = os.open("/dev/net/tun", os.O_RDWR)
    request = struct.pack("16sH22x", name.encode(), IFF_TUN_WITHOUT_PACKET_INFO)
    fcntl.ioctl(descriptor, TUNSETIFF, request)
    return descriptor


class Router:
    def __init__(self, device_names: list[str]) -> None:
        self._descriptors = [open_tun_device(name) for name in device_names]
        self._uplinks: dict[str, Direction] = defaultdict(Direction)
        self._downlinks: dict[str, Direction] = defaultdict(Direction)
        for descriptor in self._descriptors:
            asyncio.get_running_loop().add_reader(descriptor, self._read_packet, descriptor)

    def configure_link(self, address: str, settings: dict[str, float]) -> None:
        self._uplinks[address].apply_settings(settings)
        self._downlinks[address].apply_settings(settings)

    def get_byte_counts(self) -> dict[str, int]:
        counts = {}
        for address, uplink in self._uplinks.items():
            downlink = self._downlinks[address]
            counts[address] = uplink.byte_count + downlink.byte_count
            counts[f"{address}/tcp"] = uplink.tcp_byte_count + downlink.tcp_byte_count
        return counts

    def _read_packet(self, descriptor: int) -> None:
        packet = os.read(descriptor, MAX_PACKET_BYTES)
        is_ipv4 = packet[0] >> 4 == 4
        if is_ipv4:
            source = socket.inet_ntoa(packet[12:16])
            self._uplinks[source].transmit_packet(packet, self._route_packet)

    def _route_packet(self, packet: bytes) -> None:
        destination = socket.inet_ntoa(packet[16:20])
        self._downlinks[destination].transmit_packet(packet, self._write_packet)

    def _write_packet(self, packet: bytes) -> None:
        # The destination may belong to no device, or to one that is down.
        with contextlib.suppress(IndexError, OSError):
            os.write(self._descriptors[packet[19] // ADDRESSES_PER_DEVICE], packet)


async def main() -> None:
    router = Router(sys.argv[1:])
    while line := await asyncio.to_thread(sys.stdin.readline):
        for address, settings in json.loads(line).items():
            router.configure_link(address, settings)
        print(json.dumps(router.get_byte_counts()), flush=True)


if __name__ == "__main__":
    asyncio.run(main())
