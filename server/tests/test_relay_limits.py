import asyncio

import msgpack
import pytest
import socketio

from pipit.relay import hints
from pipit.relay.manager import RoomlessManager
from pipit.relay.schemas import MAX_ENVELOPE_BYTES, MAX_FRAME_BYTES


async def test_invalid_token_is_refused(open_socket):
    assert await (await open_socket()).authenticate("not-a-token") == "token_invalid"


async def test_unauthenticated_socket_is_closed(open_socket, settings, advance_loop_time):
    socket = await open_socket()
    advance_loop_time(settings.relay_authentication_timeout_seconds)
    assert await socket.wait_for_close() == (1008, "Authentication timed out")


async def test_new_socket_replaces_the_previous_one(open_socket, alice):
    previous_socket = await open_socket(alice)
    await open_socket(alice)
    assert await previous_socket.wait_for_close() == (1000, "Replaced by a newer socket")


@pytest.mark.parametrize(
    "frame", [b"", b"\xc1", "text", msgpack.packb([3, 0]), msgpack.packb([99, None])]
)
async def test_malformed_frame_closes_the_socket(open_socket, alice, frame):
    socket = await open_socket(alice)
    await socket.websocket.send(frame)
    assert await socket.wait_for_close() == (1008, "Malformed packet")


async def test_oversized_envelope_is_refused_with_the_limit(open_socket, alice, bob):
    socket = await open_socket(alice)
    await socket.send_event("msg:send", [[bob.id, bytes(MAX_ENVELOPE_BYTES + 1), False]])
    _, reason = await socket.wait_for_close()
    assert f"at most {MAX_ENVELOPE_BYTES} bytes" in reason


async def test_oversized_frame_closes_the_socket(open_socket, alice):
    socket = await open_socket(alice)
    await socket.websocket.send(bytes(MAX_FRAME_BYTES + 1))
    close_code, _ = await socket.wait_for_close()
    assert close_code == 1009


async def test_handler_failure_closes_the_socket(open_socket, alice, bob, monkeypatch):
    async def raise_database_error(*arguments):
        raise OSError("connection lost")

    monkeypatch.setattr(hints, "save_hints", raise_database_error)
    socket = await open_socket(alice)
    await socket.send_event("msg:pending", [[bob.id, False]])
    assert await socket.wait_for_close() == (1011, "msg:pending failed")


@pytest.mark.parametrize("setting_overrides", [{"relay_events_per_second": 2}])
async def test_events_beyond_the_burst_are_delayed(open_socket, alice):
    socket = await open_socket(alice)
    started_at = asyncio.get_running_loop().time()
    for _ in range(12):
        await socket.emit("msg:send", [])
    assert asyncio.get_running_loop().time() - started_at >= 0.9


async def test_slow_reader_is_disconnected(open_socket, session, alice, bob):
    alice_socket, bob_socket = await open_socket(alice), await open_socket(bob)
    bob_socket.websocket.transport.pause_reading()
    for _ in range(400):
        await alice_socket.emit("msg:send", [[bob.id, bytes(MAX_ENVELOPE_BYTES), False]])
    assert await hints.list_hinted_peer_ids(session, bob.id) == [alice.id]


async def test_manager_keeps_nothing_of_a_disconnected_socket():
    manager = socketio.AsyncServer(client_manager=RoomlessManager()).manager
    socket_id = await manager.connect("engine-id", "/")
    manager.pre_disconnect(socket_id, "/")
    await manager.disconnect(socket_id, "/")
    assert socket_id not in repr(vars(manager))
