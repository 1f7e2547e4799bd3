import pytest
from sqlalchemy import text
from sqlmodel import SQLModel

from dev.database import DEFAULT_DATABASE_URL
from dev.main import DevSettings, create_dev_app
from pipit.users.service import hash_phone_number
from tests.accounts import ALICE_PHONE, sign_in_account
from tests.dial_out.caller import CALL_ID, CALL_PATH, LANDLINE
from tests.whole_api.resources import AVATAR, BLOB_PATH, GROUP_PATH, STATE_HASH

# Alice's own call rewrites this column in the background.
VOLATILE_COLUMN = "heartbeat_at"

VERIFY_BODY = {"phoneE164": ALICE_PHONE, "code": "000000", "publicIdentityKey": STATE_HASH}
DIAL_BODY = {"callId": CALL_ID, "phoneE164": LANDLINE, "sdpOffer": "v=0"}

OPERATIONS = {
    operation["operationId"]: operation | {"method": method}
    for path_item in create_dev_app(DevSettings(database_url=DEFAULT_DATABASE_URL))
    .openapi()["paths"]
    .values()
    for method, operation in path_item.items()
}


@pytest.fixture
async def carol(client, gateways):
    return await sign_in_account(client, gateways.sms, "+12025550103")


@pytest.fixture
async def requests_by_operation(owner, alice, carol):
    """`(path, options, expected status)` of the request that comes closest to Alice's data."""
    receipt = {"store": "fake", "productId": "credit_5", "receipt": await owner.create_receipt()}
    revision = {"stateHash": STATE_HASH, "adminIds": [carol.id]}
    return {
        "check_readiness": ("/health", {}, 200),
        "check_liveness": ("/health/live", {}, 200),
        "request_code": ("/auth/code", {"json": {"phoneE164": ALICE_PHONE}}, 204),
        "verify_code": ("/auth/verify", {"json": VERIFY_BODY}, 400),
        "renew_token": ("/auth/renew", {}, 200),
        "sign_out": ("/auth/sign-out", {}, 204),
        # Every signed-in user may read a profile, its avatar and a revision's salted hash.
        "look_up_users": (f"/users/lookup?hashes={hash_phone_number(ALICE_PHONE)}", {}, 200),
        "list_profiles": (f"/users?ids={alice.id}", {}, 200),
        "get_avatar": (f"/users/{alice.id}/avatar", {}, 200),
        "get_revision_hash": (f"{GROUP_PATH}/1", {}, 200),
        "get_own_profile": ("/users/me", {}, 200),
        "update_profile": ("/users/me", {"json": {"id": alice.id, "displayName": "Carol"}}, 200),
        "delete_account": ("/users/me", {}, 204),
        "upload_avatar": ("/users/me/avatar", {"content": AVATAR + b"carol"}, 204),
        "delete_avatar": ("/users/me/avatar", {}, 204),
        "update_push_token": ("/users/me/push-token", {"json": {"pushToken": "carol"}}, 204),
        "upload_blob": (f"{BLOB_PATH}?size=13&recipients={carol.id}", {"content": b"x"}, 403),
        "download_blob": (BLOB_PATH, {}, 403),
        "confirm_download": (f"{BLOB_PATH}/confirm", {}, 204),
        "get_latest_revision": (f"{GROUP_PATH}/latest", {}, 403),
        "commit_revision": (f"{GROUP_PATH}/2", {"json": revision}, 403),
        "get_credit": ("/credit", {}, 200),
        "top_up_credit": ("/credit/topup", {"json": receipt}, 403),
        "receive_store_notification": (
            "/credit/notifications/fake",
            {"json": {"signedPayload": ""}},
            404,
        ),
        "get_rate": ("/rates?prefix=4420", {}, 200),
        "dial_number": ("/pstn/dial", {"json": DIAL_BODY}, 402),
        "get_call_status": (CALL_PATH, {}, 404),
        "hang_up_call": (f"{CALL_PATH}/hangup", {}, 404),
        "send_tones": (f"{CALL_PATH}/dtmf", {"json": {"tones": "1"}}, 404),
    }


async def dump_rows(session):
    rows = set()
    for name in SQLModel.metadata.tables:
        query = f"""SELECT (to_jsonb(row) - '{VOLATILE_COLUMN}')::text FROM "{name}" AS row"""
        rows.update((await session.exec(text(query))).scalars())
    return rows


@pytest.mark.parametrize("operation_id", OPERATIONS)
async def test_another_users_token_reads_and_changes_nothing(
    client, session, owner, alice, carol, requests_by_operation, operation_id
):
    path, options, expected_status = requests_by_operation[operation_id]
    private_values = ["of-alice", '"topup"', (await owner.get_credit())["accountToken"]]
    if operation_id not in {"look_up_users", "list_profiles"}:
        private_values += [alice.id, ALICE_PHONE]
    rows_of_others = {row for row in await dump_rows(session) if carol.id not in row}

    method = OPERATIONS[operation_id]["method"]
    response = await client.request(method, path, headers=carol.headers, **options)

    assert response.status_code == expected_status
    assert [value for value in private_values if value in response.text] == []
    assert rows_of_others <= await dump_rows(session)


async def test_only_sign_in_health_and_store_notifications_need_no_token(
    client, requests_by_operation
):
    public_operation_ids = {
        operation_id
        for operation_id, (path, options, _) in requests_by_operation.items()
        if (await client.request(OPERATIONS[operation_id]["method"], path, **options)).status_code
        != 401
    }
    assert public_operation_ids == {
        "check_readiness",
        "check_liveness",
        "request_code",
        "verify_code",
        "receive_store_notification",
    }
