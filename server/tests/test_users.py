import pytest

from pipit.users.service import MAX_AVATAR_BYTES, hash_phone_number
from tests.accounts import BOB_PHONE

WEBP_IMAGE = b"RIFF\x04\0\0\0WEBP"


async def update_name(client, account, name):
    return await client.patch("/users/me", json={"displayName": name}, headers=account.headers)


async def upload_avatar(client, account, image):
    headers = account.headers | {"Content-Type": "image/webp"}
    return await client.put("/users/me/avatar", content=image, headers=headers)


async def look_up_numbers(client, account, numbers):
    params = {"hashes": "".join(map(hash_phone_number, numbers))}
    return await client.get("/users/lookup", params=params, headers=account.headers)


async def test_lookup_returns_only_registered_numbers(client, alice, bob):
    response = await look_up_numbers(client, alice, ["+12025550199", BOB_PHONE])
    assert [profile["id"] for profile in response.json()] == [bob.id]


@pytest.mark.parametrize(("number_count", "expected_status"), [(400, 200), (401, 422)])
async def test_lookup_batch_is_limited(client, alice, number_count, expected_status):
    response = await look_up_numbers(client, alice, [BOB_PHONE] * number_count)
    assert response.status_code == expected_status


@pytest.mark.parametrize("setting_overrides", [{"lookups_per_user_per_day": 3}])
async def test_lookup_limit_counts_each_number(client, alice):
    responses = [await look_up_numbers(client, alice, [BOB_PHONE] * 2) for _ in range(2)]
    assert [response.status_code for response in responses] == [200, 429]


async def test_profile_has_only_public_fields(client, alice, bob):
    response = await client.get(
        "/users", params={"ids": bob.id + "unknown0"}, headers=alice.headers
    )
    [profile] = response.json()
    assert set(profile) == {"id", "phoneE164", "displayName", "avatarRef", "publicIdentityKey"}


@pytest.mark.parametrize(
    "name", ["é" * 40, "e\u0301" * 40, "a" * 39 + "👨‍👩‍👧‍👦", "🇰🇪", "O'Hara; --"]
)
async def test_display_name_is_stored_whole(client, alice, name):
    assert (await update_name(client, alice, name)).json()["displayName"] == name


async def test_display_name_loses_extra_whitespace(client, alice):
    assert (await update_name(client, alice, " Ana \n Li ")).json()["displayName"] == "Ana Li"


@pytest.mark.parametrize("name", ["", "  ", "a" * 41, "a\0b", "a" + "\u0301" * 600])
async def test_invalid_display_name_is_refused(client, alice, name):
    assert (await update_name(client, alice, name)).status_code == 422


async def test_avatar_is_served_to_another_user(client, alice, bob):
    await upload_avatar(client, alice, WEBP_IMAGE)
    response = await client.get(f"/users/{alice.id}/avatar", headers=bob.headers)
    assert response.content == WEBP_IMAGE


async def test_deleted_avatar_is_not_served(client, alice, bob):
    await upload_avatar(client, alice, WEBP_IMAGE)
    await client.delete("/users/me/avatar", headers=alice.headers)
    assert (await client.get(f"/users/{alice.id}/avatar", headers=bob.headers)).status_code == 404


async def test_avatar_must_be_webp(client, alice):
    assert (await upload_avatar(client, alice, b"<svg/>")).json()["code"] == "invalid_avatar"


async def test_large_avatar_is_refused(client, alice):
    response = await upload_avatar(client, alice, WEBP_IMAGE + bytes(MAX_AVATAR_BYTES))
    assert response.status_code == 413
