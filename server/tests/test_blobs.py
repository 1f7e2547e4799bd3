import asyncio
import errno
import secrets
from datetime import timedelta

import aiofiles
import httpx
import pytest
from sqlmodel import select, update

from pipit.app import create_app
from pipit.blobs.models import Blob
from pipit.blobs.service import MAX_BLOB_BYTES, delete_expired_blobs, delete_user_blobs
from pipit.blobs.storage import BlobStorage
from tests.accounts import sign_in_account

CONTENT = secrets.token_bytes(300_000)
PATH = "/blobs/" + "k" * 20
OTHER_PATH = "/blobs/" + "K" * 20


@pytest.fixture
def setting_overrides(tmp_path):
    return {"blob_directory": tmp_path, "blob_quota_bytes": 700_000, "blob_min_free_bytes": 0}


@pytest.fixture
async def carol(client, gateways):
    return await sign_in_account(client, gateways.sms, "+12025550103")


@pytest.fixture
def create_blob(client, alice, bob):
    async def send_first_request(content=CONTENT, path=PATH, uploader=alice, recipients=(bob,)):
        params = {"size": len(CONTENT), "recipients": "".join(user.id for user in recipients)}
        return await client.put(path, params=params, content=content, headers=uploader.headers)

    return send_first_request


async def upload_remainder(client, account, offset):
    params = {"offset": offset}
    return await client.put(PATH, params=params, content=CONTENT[offset:], headers=account.headers)


async def send_upload_headers(port, uploader, recipient, size):
    reader, writer = await asyncio.open_connection("127.0.0.1", port)
    writer.write(
        f"PUT {PATH}?size={size}&recipients={recipient.id} HTTP/1.1\r\nHost: test\r\n"
        f"Authorization: Bearer {uploader.token}\r\nContent-Length: {size}\r\n\r\n".encode()
    )
    return reader, writer


async def age_blobs(session, days):
    await session.exec(update(Blob).values(expires_at=Blob.expires_at - timedelta(days=days)))
    await session.commit()


def count_files(settings):
    return len(list(settings.blob_directory.iterdir()))


async def test_recipient_downloads_the_uploaded_bytes(client, create_blob, bob):
    assert (await create_blob()).json() == {"offset": len(CONTENT), "expiresInSeconds": 604_800}
    response = await client.get(PATH, headers=bob.headers)
    assert (response.content, response.headers["Cache-Control"]) == (CONTENT, "no-store")


@pytest.mark.parametrize(
    ("byte_range", "start", "stop"),
    [("10-19", 10, 20), ("299990-", 299_990, 300_000), ("5-999999", 5, 300_000)],
)
async def test_download_resumes_with_a_range(client, create_blob, bob, byte_range, start, stop):
    await create_blob()
    response = await client.get(PATH, headers=bob.headers | {"Range": f"bytes={byte_range}"})
    assert (response.status_code, response.content) == (206, CONTENT[start:stop])


async def test_range_past_the_end_is_refused(client, create_blob, bob):
    await create_blob()
    response = await client.get(PATH, headers=bob.headers | {"Range": "bytes=300000-"})
    assert response.status_code == 416


async def test_upload_resumes_beside_a_half_open_request(client, server_port, alice, bob):
    _, writer = await send_upload_headers(server_port, alice, bob, len(CONTENT))
    writer.write(CONTENT[:1234])
    async with asyncio.timeout(30):
        while (await client.put(PATH, headers=alice.headers)).json().get("offset") != 1234:
            continue
    await upload_remainder(client, alice, 1234)
    writer.close()
    assert (await client.get(PATH, headers=bob.headers)).content == CONTENT


async def test_upload_continues_on_another_server(
    client, create_blob, settings, gateways, alice, bob
):
    await create_blob(CONTENT[:1000])
    other_app = create_app(settings, gateways)
    transport = httpx.ASGITransport(other_app)
    async with (
        other_app.router.lifespan_context(other_app),
        httpx.AsyncClient(transport=transport, base_url="http://test") as other_client,
    ):
        await upload_remainder(other_client, alice, 1000)
    assert (await client.get(PATH, headers=bob.headers)).content == CONTENT


async def test_write_that_would_leave_a_gap_returns_the_stored_offset(client, create_blob, alice):
    await create_blob(CONTENT[:1000])
    assert (await upload_remainder(client, alice, 299_000)).json()["offset"] == 1000


async def test_complete_blob_cannot_be_overwritten(client, create_blob, bob):
    await create_blob()
    await create_blob(b"other bytes")
    assert (await client.get(PATH, headers=bob.headers)).content == CONTENT


async def test_incomplete_blob_cannot_be_read(client, create_blob, bob):
    await create_blob(CONTENT[:1000])
    assert (await client.get(PATH, headers=bob.headers)).status_code == 410


async def test_only_the_uploader_writes(create_blob, bob):
    await create_blob(CONTENT[:1000])
    assert (await create_blob(b"other bytes", uploader=bob)).status_code == 403


async def test_only_a_recipient_reads(client, create_blob, carol):
    await create_blob()
    assert (await client.get(PATH, headers=carol.headers)).status_code == 403


async def test_last_confirmation_deletes_the_blob(client, create_blob, settings, alice, bob, carol):
    await create_blob(recipients=(bob, carol))
    for account in (alice, bob, bob):
        await client.post(f"{PATH}/confirm", headers=account.headers)
    assert (await client.get(PATH, headers=carol.headers)).status_code == 200
    await client.post(f"{PATH}/confirm", headers=carol.headers)
    assert (await client.get(PATH, headers=carol.headers)).status_code == 410
    assert count_files(settings) == 0


@pytest.mark.parametrize(("age_days", "expected_status"), [(6, 200), (7, 410)])
async def test_blob_expires_after_seven_days(
    client, create_blob, session, bob, age_days, expected_status
):
    await create_blob()
    await age_blobs(session, age_days)
    assert (await client.get(PATH, headers=bob.headers)).status_code == expected_status


@pytest.mark.parametrize(("age_days", "expected_file_count"), [(1, 2), (2, 1), (7, 0)])
async def test_job_deletes_abandoned_uploads_and_expired_blobs(
    create_blob, session, settings, age_days, expected_file_count
):
    await create_blob()
    await create_blob(CONTENT[:1000], OTHER_PATH)
    await age_blobs(session, age_days)
    await delete_expired_blobs(session, BlobStorage(settings))
    assert count_files(settings) == expected_file_count


@pytest.mark.parametrize(
    ("size", "expected_code"),
    [(MAX_BLOB_BYTES + 1, b"payload_too_large"), (700_001, b"blob_quota_exceeded")],
)
async def test_limits_refuse_before_the_body(server_port, alice, bob, size, expected_code):
    reader, writer = await send_upload_headers(server_port, alice, bob, size)
    response = await asyncio.wait_for(reader.readuntil(b"}"), 30)
    writer.close()
    assert response.startswith(b"HTTP/1.1 413")
    assert expected_code in response


async def test_quota_holds_for_concurrent_uploads(create_blob):
    paths = [f"/blobs/{index:020}" for index in range(5)]
    responses = await asyncio.gather(*(create_blob(b"", path) for path in paths))
    assert sorted(response.status_code for response in responses) == [200, 200, 413, 413, 413]


async def test_chunked_body_cannot_exceed_the_declared_size(create_blob):
    async def generate_body():
        yield CONTENT + b"x"

    assert (await create_blob(generate_body())).status_code == 413


async def test_low_disk_space_leaves_the_upload_resumable(client, create_blob, settings, alice):
    await create_blob(CONTENT[:299_000])
    settings.blob_min_free_bytes = 10**18
    assert (await upload_remainder(client, alice, 299_000)).json()["code"] == "server_storage_full"
    settings.blob_min_free_bytes = 0
    assert (await upload_remainder(client, alice, 299_000)).json()["offset"] == len(CONTENT)


async def test_failed_write_reports_a_full_disk(client, create_blob, alice, monkeypatch):
    def raise_disk_full(*args):
        raise OSError(errno.ENOSPC, "No space left on device")

    await create_blob(CONTENT[:299_000])
    monkeypatch.setattr(aiofiles, "open", raise_disk_full)
    assert (await upload_remainder(client, alice, 299_000)).status_code == 507


async def test_deleting_a_users_blobs_keeps_those_that_others_await(
    create_blob, session, settings, alice, bob, carol
):
    await create_blob()
    await create_blob(path="/blobs/" + "a" * 20, uploader=bob, recipients=(alice,))
    await create_blob(path=OTHER_PATH, uploader=bob, recipients=(alice, carol))
    await delete_user_blobs(session, BlobStorage(settings), alice.id)
    assert (await session.exec(select(Blob.key))).all() == ["K" * 20]
    assert count_files(settings) == 1
