import asyncio

import pytest
from sqlmodel import select, update

from pipit.clock import get_utc_now
from pipit.relay.hints import delete_expired_hints
from pipit.relay.models import DeliveryHint
from pipit.relay.packet import EVENT_CODES
from tests.polling import wait_until


@pytest.fixture
async def bob_socket(open_socket, bob):
    return await open_socket(bob)


@pytest.fixture
async def pushed_tokens(client, gateways, alice, bob):
    for account in (alice, bob):
        body = {"pushToken": account.id}
        await client.put("/users/me/push-token", json=body, headers=account.headers)
    return gateways.push.pushed_tokens


@pytest.fixture
def expire_reply_timers(advance_loop_time, settings):
    return lambda: advance_loop_time(settings.relay_reply_timeout_seconds)


async def list_hints(session):
    return (await session.exec(select(DeliveryHint.user_id, DeliveryHint.peer_id))).all()


async def test_envelope_carries_the_authenticated_sender(alice, bob, alice_socket, bob_socket):
    await alice_socket.emit("msg:send", [[bob.id, b"sealed", True]])
    assert await bob_socket.receive_event() == ["msg:send", alice.id, b"sealed"]


async def test_envelopes_keep_their_order(bob, alice_socket, bob_socket):
    envelopes = [bytes([index]) for index in range(200)]
    for envelope in envelopes:
        await alice_socket.send_event("msg:send", [[bob.id, envelope, False]])
    assert [(await bob_socket.receive_event())[2] for _ in envelopes] == envelopes


async def test_ack_does_not_reveal_presence(bob, alice_socket, open_socket):
    offline_ack = await alice_socket.emit("msg:send", [[bob.id, b"x", False]])
    await open_socket(bob)
    assert await alice_socket.emit("msg:send", [[bob.id, b"x", False]]) == offline_ack


async def test_ack_lists_unknown_recipients(bob, alice_socket):
    entries = [[bob.id, b"x", False], ["unknown0", b"x", False]]
    assert await alice_socket.emit("msg:send", entries) == [["unknown0"]]


async def test_offline_recipient_gets_a_hint_on_connect(alice, bob, alice_socket, open_socket):
    await alice_socket.emit("msg:send", [[bob.id, b"x", False]])
    assert await (await open_socket(bob)).receive_event() == ["msg:pending", [alice.id]]


async def test_unanswered_envelope_becomes_a_hint(
    alice, bob, alice_socket, bob_socket, expire_reply_timers
):
    await alice_socket.emit("msg:send", [[bob.id, b"x", False]])
    await bob_socket.receive_event()
    expire_reply_timers()
    assert await bob_socket.receive_event() == ["msg:pending", [alice.id]]


async def test_reconnect_announces_an_unanswered_envelope_at_once(
    alice, bob, alice_socket, bob_socket, open_socket
):
    await alice_socket.emit("msg:send", [[bob.id, b"x", False]])
    new_socket = await open_socket(bob)
    assert await new_socket.receive_event() == ["msg:pending", [alice.id]]


async def test_one_reply_does_not_answer_two_envelopes(
    alice, bob, alice_socket, bob_socket, expire_reply_timers
):
    await alice_socket.emit("msg:send", [[bob.id, b"1", False], [bob.id, b"2", False]])
    await bob_socket.emit("msg:deliver", alice.id, b"receipt")
    expire_reply_timers()
    events = [(await bob_socket.receive_event())[0] for _ in range(3)]
    assert events == ["msg:send", "msg:send", "msg:pending"]


async def test_answered_envelope_leaves_no_hint(
    session, alice, bob, alice_socket, bob_socket, expire_reply_timers
):
    await alice_socket.emit("msg:send", [[bob.id, b"x", False]])
    await bob_socket.emit("msg:deliver", alice.id, b"receipt")
    # The hint of this unanswered envelope shows that the timers have fired.
    await bob_socket.emit("msg:send", [[alice.id, b"x", False]])
    expire_reply_timers()
    await alice_socket.receive_frame({EVENT_CODES["msg:pending"]})
    assert await list_hints(session) == [(alice.id, bob.id)]


async def test_reply_is_forwarded_without_a_running_timer(alice, bob, alice_socket, bob_socket):
    await bob_socket.emit("msg:deliver", alice.id, b"receipt")
    assert await alice_socket.receive_event() == ["msg:deliver", bob.id, b"receipt"]


async def test_request_deletes_the_hint_first(session, alice, bob, alice_socket, bob_socket):
    await alice_socket.emit("msg:pending", [[bob.id, False]])
    await bob_socket.emit("msg:request", [alice.id])
    assert await alice_socket.receive_event() == ["msg:request", bob.id]
    # The row lock waits for the deletion's commit.
    assert (await session.exec(select(DeliveryHint).with_for_update())).all() == []


async def test_request_that_was_not_forwarded_keeps_the_hint(
    app, session, alice, bob, alice_socket, bob_socket, monkeypatch
):
    async def raise_routing_error(*arguments):
        raise OSError("connection lost")

    await alice_socket.emit("msg:pending", [[bob.id, False]])
    monkeypatch.setattr(app.state.socket_router, "emit_to_user", raise_routing_error)
    await bob_socket.send_event("msg:request", [alice.id])
    await bob_socket.wait_for_close()
    assert await list_hints(session) == [(bob.id, alice.id)]


async def test_repeated_request_is_delayed_not_dropped(alice, bob, alice_socket, bob_socket):
    started_at = asyncio.get_running_loop().time()
    for _ in range(2):
        await bob_socket.emit("msg:request", [alice.id])
        await alice_socket.receive_event()
    assert asyncio.get_running_loop().time() - started_at >= 1


async def test_message_for_an_offline_recipient_sends_a_push(bob, alice_socket, pushed_tokens):
    await alice_socket.emit("msg:send", [[bob.id, b"x", True]])
    await wait_until(lambda: pushed_tokens)
    assert pushed_tokens == [bob.id]


async def test_request_for_an_offline_sender_sends_a_push(alice, bob_socket, pushed_tokens):
    await bob_socket.emit("msg:request", [alice.id])
    await wait_until(lambda: pushed_tokens)
    assert pushed_tokens == [alice.id]


async def test_read_sends_no_push(alice, bob, alice_socket, pushed_tokens):
    await alice_socket.emit("msg:read", [[bob.id, b"x", True]])
    # A push for the read would have been scheduled before this one.
    await alice_socket.emit("msg:pending", [[alice.id, True]])
    await wait_until(lambda: pushed_tokens)
    assert pushed_tokens == [alice.id]


async def test_clean_up_deletes_expired_hints(session, bob, alice_socket):
    await alice_socket.emit("msg:pending", [[bob.id, False]])
    await session.exec(update(DeliveryHint).values(expires_at=get_utc_now()))
    await delete_expired_hints(session)
    assert await list_hints(session) == []
