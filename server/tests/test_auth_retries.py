import pytest

from tests.accounts import ALICE_PHONE, request_code


@pytest.fixture
async def body(client, gateways):
    return {
        "phoneE164": ALICE_PHONE,
        "code": await request_code(client, gateways.sms, ALICE_PHONE),
        "publicIdentityKey": "A" * 43 + "=",
        "idempotencyKey": "A" * 24,
    }


@pytest.fixture(autouse=True)
async def first_headers(client, body):
    response = await client.post("/auth/verify", json=body)
    return {"Authorization": f"Bearer {response.json()['token']}"}


async def test_identical_request_is_accepted_again(client, body):
    assert (await client.post("/auth/verify", json=body)).status_code == 200


async def test_retry_keeps_the_first_token_valid(client, body, first_headers):
    await client.post("/auth/verify", json=body)
    assert (await client.get("/users/me", headers=first_headers)).status_code == 200


@pytest.mark.parametrize(
    "changes",
    [{"idempotencyKey": None}, {"idempotencyKey": "B" * 24}, {"publicIdentityKey": "E" * 43 + "="}],
)
async def test_used_code_is_refused_in_another_request(client, body, changes):
    assert (await client.post("/auth/verify", json=body | changes)).status_code == 400


async def test_retry_is_refused_after_account_deletion(client, body, first_headers):
    await client.delete("/users/me", headers=first_headers)
    assert (await client.post("/auth/verify", json=body)).status_code == 400
