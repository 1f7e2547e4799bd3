"""Two servers that share PostgreSQL and a Redis of this test's own. Bob uses the second."""

import asyncio
import subprocess

import httpx
import pytest

from pipit.app import create_app
from pipit.redis_client import create_redis_client
from pipit.relay import hints
from tests.accounts import ALICE_PHONE, BOB_PHONE, sign_in_account
from tests.relay_socket import RelaySocket
from tests.running_server import run_server

pytestmark = pytest.mark.system

REPLY_TIMEOUT_SECONDS = 2


class RedisServer:
    def __init__(self, directory):
        self.url = f"unix://{directory}/redis.sock"
        self._directory = directory

    def start(self):
        command = ["redis-server", "--port", "0", "--unixsocket", "redis.sock", "--save", ""]
        self._process = subprocess.Popen(command, cwd=self._directory, stdout=subprocess.DEVNULL)

    def kill(self):
        self._process.kill()
        self._process.wait()


async def wait_for_readiness(port, expected_status=200):
    async with (
        asyncio.timeout(30),
        httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}") as client,
    ):
        while (await client.get("/health")).status_code != expected_status:  # noqa: ASYNC110
            await asyncio.sleep(0.02)


@pytest.fixture
def redis_server(tmp_path_factory):
    server = RedisServer(tmp_path_factory.mktemp("redis"))
    server.start()
    yield server
    server.kill()


@pytest.fixture
def reply_timeout_seconds():
    return REPLY_TIMEOUT_SECONDS


@pytest.fixture
def setting_overrides(redis_server, reply_timeout_seconds):
    return {
        "redis_url": redis_server.url,
        "relay_reply_timeout_seconds": reply_timeout_seconds,
        "code_requests_per_number_per_day": 2,
    }


@pytest.fixture(autouse=True)
async def second_port(server_port, settings, gateways):
    async with run_server(create_app(settings, gateways), settings) as port:
        await asyncio.gather(wait_for_readiness(server_port), wait_for_readiness(port))
        yield port


@pytest.fixture
async def bob_socket(second_port, bob):
    socket = await RelaySocket.open(second_port)
    assert await socket.authenticate(bob.token) is None
    yield socket
    socket.websocket.transport.abort()


async def test_envelopes_cross_processes_in_order(alice, bob, alice_socket, bob_socket):
    envelopes = [bytes([index]) for index in range(200)]
    for envelope in envelopes:
        await alice_socket.send_event("msg:send", [[bob.id, envelope, False]])
    events = [await bob_socket.receive_event() for _ in envelopes]
    assert events == [["msg:send", alice.id, envelope] for envelope in envelopes]


@pytest.mark.parametrize("reply_timeout_seconds", [3600])
async def test_reconnect_expires_the_timer_in_the_senders_process(
    alice, bob, alice_socket, bob_socket, second_port
):
    new_socket = await RelaySocket.open(second_port)
    async with new_socket.websocket:
        await alice_socket.emit("msg:send", [[bob.id, b"x", False]])
        await new_socket.authenticate(bob.token)
        assert await new_socket.receive_event() == ["msg:pending", [alice.id]]


async def test_reply_stops_the_timer_in_the_senders_process(
    session, alice, bob, alice_socket, bob_socket
):
    await alice_socket.emit("msg:send", [[bob.id, b"x", False]])
    await bob_socket.emit("msg:deliver", alice.id, b"receipt")
    await asyncio.sleep(REPLY_TIMEOUT_SECONDS + 0.5)
    assert await hints.list_hinted_peer_ids(session, bob.id) == []


async def test_unanswered_envelope_is_announced_in_the_other_process(
    alice, bob, alice_socket, bob_socket
):
    await alice_socket.emit("msg:send", [[bob.id, b"x", False]])
    await bob_socket.receive_event()
    assert await bob_socket.receive_event() == ["msg:pending", [alice.id]]


async def test_offline_recipient_gets_a_hint_at_once(session, alice, bob, alice_socket):
    await alice_socket.emit("msg:send", [[bob.id, b"x", False]])
    assert await hints.list_hinted_peer_ids(session, bob.id) == [alice.id]


async def test_new_socket_replaces_one_in_the_other_process(open_socket, bob, bob_socket):
    await open_socket(bob)
    assert await bob_socket.wait_for_close() == (1000, "Replaced by a newer socket")


async def test_sign_in_closes_a_socket_in_the_other_process(client, gateways, bob_socket):
    await sign_in_account(client, gateways.sms, BOB_PHONE)
    assert await bob_socket.wait_for_close() == (1000, "Closed by the server")


async def test_closed_socket_leaves_no_channel(redis_server, bob_socket):
    async with create_redis_client(redis_server.url) as redis, asyncio.timeout(30):
        assert len(await redis.pubsub_channels("pipit:user:*")) == 1
        await bob_socket.websocket.close()
        while await redis.pubsub_channels("pipit:user:*"):  # noqa: ASYNC110
            await asyncio.sleep(0.02)


async def test_processes_share_a_rate_limit(client, server_port, second_port):
    responses = [
        await client.post(f"http://127.0.0.1:{port}/auth/code", json={"phoneE164": ALICE_PHONE})
        for port in (server_port, server_port, second_port)
    ]
    assert [response.status_code for response in responses] == [204, 204, 429]


async def test_lost_subscription_closes_every_socket(redis_server, alice_socket, bob_socket):
    # Redis stays reachable, so a silent resubscription would hide the gap.
    async with create_redis_client(redis_server.url) as redis:
        await redis.client_kill_filter(_type="pubsub")
    for socket in (alice_socket, bob_socket):
        assert await socket.wait_for_close() == (1012, "Routing failed")


async def test_sockets_are_refused_only_while_redis_is_down(
    redis_server, server_port, open_socket, alice
):
    redis_server.kill()
    await wait_for_readiness(server_port, expected_status=503)
    assert await (await open_socket()).authenticate(alice.token) == "unavailable"
    redis_server.start()
    await wait_for_readiness(server_port)
    assert await (await open_socket()).authenticate(alice.token) is None


async def test_no_code_is_sent_without_the_shared_limits(redis_server, client, gateways):
    redis_server.kill()
    response = await client.post("/auth/code", json={"phoneE164": ALICE_PHONE})
    assert (response.status_code, gateways.sms.latest_codes) == (503, {})
