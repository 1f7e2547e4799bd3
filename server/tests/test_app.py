import asyncio
import secrets

import httpx
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

from dev.main import DevSettings
from pipit.app import create_app
from pipit.database import parse_database_url
from pipit.main import main
from tests.accounts import ALICE_PHONE
from tests.relay_socket import RelaySocket
from tests.running_server import run_server


async def test_health_is_ok_with_a_database(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_process_without_a_database_is_live_but_not_ready(settings, gateways, tmp_path):
    settings.database_url = f"postgresql:///pipit?host={tmp_path}"
    async with (
        run_server(create_app(settings, gateways), settings) as port,
        httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=30) as client,
    ):
        assert (await client.get("/health/live")).status_code == 200
        assert (await client.get("/health")).status_code == 503


async def test_shutdown_closes_sockets_and_finishes_requests(app, settings, gateways, monkeypatch):
    request_started = asyncio.Event()

    async def wait_for_socket_close(*arguments):
        request_started.set()
        await socket.wait_for_close()

    monkeypatch.setattr(gateways.sms, "send_code", wait_for_socket_close)
    async with httpx.AsyncClient(timeout=30) as client:
        async with run_server(app, settings) as port:
            socket = await RelaySocket.open(port)
            request = asyncio.create_task(
                client.post(f"http://127.0.0.1:{port}/auth/code", json={"phoneE164": ALICE_PHONE})
            )
            await request_started.wait()
        assert (socket.websocket.close_code, (await request).status_code) == (1012, 204)


async def test_profile_response_forbids_caching(client, alice, bob):
    response = await client.get("/users", params={"ids": bob.id}, headers=alice.headers)
    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


async def test_oversized_body_is_refused(client):
    response = await client.post("/auth/code", json={"phoneE164": "1" * 100_000})
    assert response.status_code == 413


def test_migrations_match_the_models(database_url):
    engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), SQLModel.metadata) == []


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "secret"),
        ("SECRET_KEY", "password123" * 6),
        ("SECRET_KEY", DevSettings.model_fields["secret_key"].default.get_secret_value()),
        ("KANNEL_PASSWORD", ""),
        ("KANNEL_PASSWORD", "REPLACE_WITH_KANNEL_PASSWORD"),
        ("REDIS_URL", "localhost"),
        ("SMS_COUNTRIES", "Kenya"),
    ],
)
def test_production_entry_names_an_unusable_setting(monkeypatch, database_url, name, value):
    environment = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": secrets.token_hex(32),
        "KANNEL_URL": "http://kannel.invalid",
        "KANNEL_USERNAME": "pipit",
        "KANNEL_PASSWORD": secrets.token_hex(32),
        name: value,
    }
    for variable in environment.items():
        monkeypatch.setenv(*variable)
    with pytest.raises(SystemExit, match=f"^Invalid settings:\n{name}: .*$"):
        main()
