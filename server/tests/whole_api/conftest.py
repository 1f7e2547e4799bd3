"""A server with every feature on, for the tests that cover each endpoint."""

import pytest

from dev.dial_out import load_sample_rates
from tests.dial_out.caller import Caller
from tests.whole_api.resources import AVATAR, BLOB_CONTENT, BLOB_PATH, GROUP_PATH, STATE_HASH


@pytest.fixture
def setting_overrides(tmp_path):
    return {"blob_directory": tmp_path, "blob_min_free_bytes": 0}


@pytest.fixture
async def owner(client, settings, gateways, alice, bob):
    """Alice, with one resource of each kind."""
    blob_parameters = {"size": len(BLOB_CONTENT), "recipients": bob.id}
    for path, options in {
        "/users/me/avatar": {"content": AVATAR},
        "/users/me/push-token": {"json": {"pushToken": "push-token-of-alice"}},
        BLOB_PATH: {"params": blob_parameters, "content": BLOB_CONTENT},
        f"{GROUP_PATH}/1": {"json": {"stateHash": STATE_HASH, "adminIds": [alice.id]}},
    }.items():
        (await client.put(path, headers=alice.headers, **options)).raise_for_status()
    load_sample_rates(settings)
    caller = Caller(client, alice, gateways.carrier)
    await caller.start_ringing_call()
    await caller.wait_for_status(state="ringing")
    return caller
