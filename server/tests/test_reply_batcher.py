import asyncio

import pytest

from pipit.relay.reply_batcher import MAX_BATCH_ENVELOPE_BYTES, ReplyBatcher


class RecordingSocketServer:
    def __init__(self):
        self.frames = asyncio.Queue()

    async def emit(self, event, arguments, to):
        self.frames.put_nowait((event, *arguments))

    def drain_frames(self):
        return [self.frames.get_nowait() for _ in range(self.frames.qsize())]


@pytest.fixture
def socket_server():
    return RecordingSocketServer()


@pytest.fixture
def batcher(socket_server):
    return ReplyBatcher(socket_server)


async def emit_replies(batcher, peer_ids, envelope=b"r"):
    for peer_id in peer_ids:
        await batcher.emit_event("socket", "msg:deliver", (peer_id, envelope))


async def test_replies_from_three_peers_are_not_delayed(batcher, socket_server):
    await emit_replies(batcher, "abcabc")
    assert socket_server.drain_frames() == [("msg:deliver", peer_id, b"r") for peer_id in "abcabc"]


async def test_replies_from_further_peers_share_a_frame(batcher, socket_server):
    await emit_replies(batcher, "abcde")
    assert len(socket_server.drain_frames()) == 3
    assert await socket_server.frames.get() == ("msg:deliver", "d", b"r", "e", b"r")


async def test_another_event_does_not_overtake_a_reply(batcher, socket_server):
    await emit_replies(batcher, "abcd")
    await batcher.emit_event("socket", "msg:request", ("d",))
    assert socket_server.drain_frames()[3:] == [("msg:deliver", "d", b"r"), ("msg:request", "d")]


async def test_a_full_batch_is_emitted_at_once(batcher, socket_server):
    await emit_replies(batcher, "abcd", bytes(MAX_BATCH_ENVELOPE_BYTES))
    assert len(socket_server.drain_frames()) == 4
