import asyncio
import base64

import pytest

from pipit.groups.service import remove_admin

REVISIONS_PATH = "/groups/0123456789ab/revisions"


def create_hash(version):
    return base64.b64encode(bytes([version]) * 32).decode()


async def commit_revision(client, account, version, admins):
    body = {"stateHash": create_hash(version), "adminIds": [admin.id for admin in admins]}
    return await client.put(f"{REVISIONS_PATH}/{version}", json=body, headers=account.headers)


async def get_revision(client, account, version):
    return await client.get(f"{REVISIONS_PATH}/{version}", headers=account.headers)


async def test_a_member_reads_only_the_hash_of_a_revision(client, alice, bob):
    await commit_revision(client, alice, 1, [alice])
    await commit_revision(client, alice, 2, [alice])
    assert (await get_revision(client, bob, 1)).json() == {"stateHash": create_hash(1)}
    assert (await get_revision(client, bob, "latest")).status_code == 403


@pytest.mark.parametrize("version", [1, "latest"])
async def test_an_unknown_revision_is_not_found(client, alice, version):
    assert (await get_revision(client, alice, version)).json()["code"] == "not_found"


@pytest.mark.parametrize(("version", "expected_status"), [(1, 409), (2, 204), (3, 409)])
async def test_only_the_next_version_is_accepted(client, alice, version, expected_status):
    await commit_revision(client, alice, 1, [alice])
    assert (await commit_revision(client, alice, version, [alice])).status_code == expected_status


async def test_a_removed_admin_cannot_commit(client, alice, bob):
    await commit_revision(client, alice, 1, [alice, bob])
    await commit_revision(client, alice, 2, [alice])
    assert (await commit_revision(client, bob, 3, [bob])).json()["code"] == "not_group_admin"


async def test_one_of_several_concurrent_commits_succeeds(client, alice, bob):
    await commit_revision(client, alice, 1, [alice, bob])
    commits = [commit_revision(client, account, 2, [alice, bob]) for account in [alice, bob] * 3]
    statuses = sorted(response.status_code for response in await asyncio.gather(*commits))
    assert statuses == [204] + [409] * 5


async def test_remove_admin_keeps_the_other_admins(client, session, alice, bob):
    await commit_revision(client, alice, 1, [alice, bob])
    await remove_admin(session, alice.id)
    await session.commit()
    response = await get_revision(client, bob, "latest")
    assert response.json() == {"version": 1, "adminIds": [bob.id]}


async def test_a_group_without_admins_accepts_a_successor(client, session, alice, bob):
    await commit_revision(client, alice, 1, [alice])
    await remove_admin(session, alice.id)
    await session.commit()
    assert (await commit_revision(client, bob, 2, [bob])).status_code == 204


async def test_a_deleted_account_is_not_stored_as_an_admin(client, alice, bob):
    await client.delete("/users/me", headers=bob.headers)
    await commit_revision(client, alice, 1, [alice, bob])
    assert (await get_revision(client, alice, "latest")).json()["adminIds"] == [alice.id]


@pytest.mark.parametrize(
    "changes", [{"stateHash": "Hikers"}, {"adminIds": ["x"]}, {"adminIds": ["abcdefgh"] * 257}]
)
async def test_an_invalid_revision_is_refused(client, alice, changes):
    body = {"stateHash": create_hash(1), "adminIds": [alice.id]} | changes
    response = await client.put(f"{REVISIONS_PATH}/1", json=body, headers=alice.headers)
    assert response.status_code == 422


async def test_revisions_need_a_token(client):
    assert (await client.get(f"{REVISIONS_PATH}/1")).status_code == 401
