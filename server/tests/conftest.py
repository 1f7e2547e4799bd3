import asyncio

import httpx
import pytest
from sqlmodel import SQLModel

from dev.database import create_temporary_database
from dev.dial_out import FakeCarrierGateway, FakeStoreGateway
from dev.fakes import FakePushGateway, FakeSmsGateway
from pipit.app import create_app
from pipit.gateways import Gateways
from pipit.settings import Settings
from tests.accounts import ALICE_PHONE, BOB_PHONE, sign_in_account
from tests.relay_socket import RelaySocket
from tests.running_server import run_server


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def setting_overrides():
    """Parametrise or redefine this fixture to change settings."""
    return {}


@pytest.fixture
def settings(database_url, setting_overrides):
    defaults = {"database_url": database_url, "secret_key": "test-secret-key-0123456789abcdefghij"}
    return Settings(**defaults | {"port": 0} | setting_overrides)


@pytest.fixture
def gateways():
    return Gateways(
        sms=FakeSmsGateway(),
        push=FakePushGateway(),
        carrier=FakeCarrierGateway(),
        stores={"fake": FakeStoreGateway()},
    )


@pytest.fixture
async def app(settings, gateways, monkeypatch):
    # Jobs follow the wall clock, and would change the rows that a test has just aged.
    monkeypatch.setattr("pipit.jobs.list_jobs", lambda settings, gateways: [])
    app = create_app(settings, gateways)
    async with app.state.session_factory() as session:
        for table in reversed(SQLModel.metadata.sorted_tables):
            await session.exec(table.delete())
        await session.commit()
    return app


@pytest.fixture
async def server_port(app, settings):
    async with run_server(app, settings) as port:
        yield port


@pytest.fixture
async def client(server_port):
    base_url = f"http://127.0.0.1:{server_port}"
    async with httpx.AsyncClient(base_url=base_url, timeout=30) as client:
        yield client


@pytest.fixture
async def session(app, server_port):
    async with app.state.session_factory() as session:
        yield session


@pytest.fixture
async def alice(client, gateways):
    return await sign_in_account(client, gateways.sms, ALICE_PHONE)


@pytest.fixture
async def bob(client, gateways):
    return await sign_in_account(client, gateways.sms, BOB_PHONE)


@pytest.fixture
async def open_socket(server_port):
    """Return a function that opens a relay socket, authenticated if it is given an account."""
    sockets = []

    async def open_relay_socket(account=None):
        socket = await RelaySocket.open(server_port)
        sockets.append(socket)
        if account:
            assert await socket.authenticate(account.token) is None
        return socket

    yield open_relay_socket
    for socket in sockets:
        socket.websocket.transport.abort()


@pytest.fixture
async def alice_socket(open_socket, alice):
    return await open_socket(alice)


@pytest.fixture
def advance_loop_time():
    """Return a function that advances the event loop's clock, so that its timers fire early."""

    def advance_time(seconds):
        loop = asyncio.get_running_loop()
        get_time = loop.time
        # Not undone, because the clock must stay monotonic. Each test has a new loop.
        loop.time = lambda: get_time() + seconds

    return advance_time
