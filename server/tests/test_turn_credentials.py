import base64
import hmac
import time

import pytest
from pydantic import ValidationError

from pipit.settings import Settings

SECRET = "turn-secret-0123456789abcdefghijkl"
URLS = ["turn:turn.example.org:3478", "turn:turn.example.org:3478?transport=tcp"]
TURN_SETTINGS = {"turn_urls": ", ".join(URLS), "turn_secret": SECRET}


@pytest.mark.parametrize("setting_overrides", [TURN_SETTINGS])
async def test_credentials_are_signed_for_the_user(alice, alice_socket):
    [[username, credential, *urls]] = await alice_socket.emit("call:turn")
    assert (username.split(":")[1], urls) == (alice.id, URLS)
    assert base64.b64decode(credential) == hmac.digest(SECRET.encode(), username.encode(), "sha1")


@pytest.mark.parametrize("setting_overrides", [TURN_SETTINGS])
async def test_credentials_expire_within_four_hours(alice_socket):
    [[username, *_]] = await alice_socket.emit("call:turn")
    assert 0 < int(username.split(":")[0]) - time.time() <= 4 * 3600


async def test_there_are_no_credentials_without_turn(alice, open_socket):
    socket = await open_socket(alice)
    assert await socket.emit("call:turn") == []


@pytest.mark.parametrize(
    "changes", [{"turn_secret": None}, {"turn_urls": None}, {"turn_urls": "turn.example.org"}]
)
def test_incomplete_turn_settings_are_refused(settings, changes):
    with pytest.raises(ValidationError, match=r"(?i)turn_urls"):
        Settings(**settings.model_dump() | TURN_SETTINGS | changes)
