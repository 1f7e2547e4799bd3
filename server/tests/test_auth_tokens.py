from datetime import timedelta

import pytest

from pipit.auth import tokens
from pipit.clock import get_utc_now
from pipit.users.models import User
from tests.accounts import ALICE_PHONE, Account, sign_in_account


async def test_second_sign_in_keeps_the_user_id(client, gateways, alice):
    assert (await sign_in_account(client, gateways.sms, ALICE_PHONE)).id == alice.id


async def test_second_sign_in_revokes_the_first_token(client, gateways, alice):
    await sign_in_account(client, gateways.sms, ALICE_PHONE)
    response = await client.get("/users/me", headers=alice.headers)
    assert (response.status_code, response.json()["code"]) == (401, "token_revoked")


async def test_second_sign_in_closes_the_first_socket(client, gateways, alice, open_socket):
    socket = await open_socket(alice)
    await sign_in_account(client, gateways.sms, ALICE_PHONE)
    assert await socket.wait_for_close() == (1000, "Closed by the server")


async def test_sign_out_revokes_the_token(client, alice, open_socket):
    await client.post("/auth/sign-out", headers=alice.headers)
    assert await (await open_socket()).authenticate(alice.token) == "token_revoked"


async def test_sign_out_deletes_the_push_token(client, session, alice):
    await client.put("/users/me/push-token", json={"pushToken": "abc"}, headers=alice.headers)
    await client.post("/auth/sign-out", headers=alice.headers)
    assert (await session.get(User, alice.id)).push_token is None


async def test_renewed_token_is_accepted(client, alice):
    token = (await client.post("/auth/renew", headers=alice.headers)).json()["token"]
    response = await client.get("/users/me", headers=Account(alice.id, token).headers)
    assert response.json()["id"] == alice.id


@pytest.mark.parametrize(("age_days", "expected_status"), [(90, 200), (364, 200), (366, 401)])
async def test_token_lasts_a_year(client, gateways, monkeypatch, age_days, expected_status):
    monkeypatch.setattr(tokens, "get_utc_now", lambda: get_utc_now() - timedelta(days=age_days))
    account = await sign_in_account(client, gateways.sms, ALICE_PHONE)
    assert (await client.get("/users/me", headers=account.headers)).status_code == expected_status


async def test_request_without_a_token_is_refused(client):
    assert (await client.get("/users/me")).status_code == 401
