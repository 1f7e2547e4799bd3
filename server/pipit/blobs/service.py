from collections.abc import AsyncIterator
from datetime import timedelta

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, exists, func, literal, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from pipit.blobs.errors import BlobAccessError, BlobGoneError, BlobQuotaError
from pipit.blobs.models import Blob, BlobRecipient
from pipit.blobs.schemas import UploadStatus
from pipit.blobs.storage import BlobStorage
from pipit.clock import get_utc_now
from pipit.errors import PayloadTooLargeError
from pipit.users.models import User

# A file of 100 MB and the authentication tags of its chunks.
MAX_BLOB_BYTES = 100_100_000
MAX_BLOBS_PER_USER = 10_000
BLOB_LIFETIME = timedelta(days=7)
IDLE_UPLOAD_LIFETIME = timedelta(days=2)

IS_FULLY_FETCHED = col(Blob.is_complete) & ~exists().where(col(BlobRecipient.blob_key) == Blob.key)


async def delete_blobs(
    session: AsyncSession, storage: BlobStorage, condition: ColumnElement[bool]
) -> None:
    deleted = await session.exec(delete(Blob).where(condition).returning(col(Blob.key)))
    # Before the commit, so that a crash leaves no file without a row.
    for key in deleted.scalars():
        await storage.delete_file(key)
    await session.commit()


async def delete_expired_blobs(session: AsyncSession, storage: BlobStorage) -> None:
    """Delete expired blobs, abandoned uploads, and blobs that nobody is left to fetch."""
    await delete_blobs(session, storage, (col(Blob.expires_at) <= get_utc_now()) | IS_FULLY_FETCHED)


async def delete_user_blobs(session: AsyncSession, storage: BlobStorage, user_id: str) -> None:
    """Delete the blobs that `user_id` uploaded or was the last recipient of, and commit."""
    await session.exec(delete(BlobRecipient).where(col(BlobRecipient.user_id) == user_id))
    await delete_blobs(session, storage, (col(Blob.uploader_id) == user_id) | IS_FULLY_FETCHED)


async def find_available_blob(session: AsyncSession, storage: BlobStorage, key: str) -> Blob | None:
    blob = await session.get(Blob, key)
    if blob and (blob.expires_at <= get_utc_now() or not await storage.has_file(key)):
        await delete_blobs(session, storage, col(Blob.key) == key)
        return None
    return blob


async def enforce_quota(
    session: AsyncSession, user_id: str, size_bytes: int, quota_bytes: int
) -> None:
    if size_bytes > MAX_BLOB_BYTES:
        raise PayloadTooLargeError(f"size must be at most {MAX_BLOB_BYTES} bytes")
    # The row lock makes the user's concurrent uploads pass this check one at a time.
    await session.exec(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
    usage = select(func.count(), func.coalesce(func.sum(Blob.size_bytes), 0))
    blob_count, used_bytes = (await session.exec(usage.where(Blob.uploader_id == user_id))).one()
    if blob_count >= MAX_BLOBS_PER_USER or used_bytes + size_bytes > quota_bytes:
        raise BlobQuotaError(f"A user may store {MAX_BLOBS_PER_USER} blobs and {quota_bytes} bytes")


async def create_blob(
    session: AsyncSession,
    storage: BlobStorage,
    key: str,
    *,
    uploader_id: str,
    size_bytes: int,
    quota_bytes: int,
) -> None:
    """Create an empty blob, unless `key` names one already."""
    if await find_available_blob(session, storage, key):
        return
    await enforce_quota(session, uploader_id, size_bytes, quota_bytes)
    expires_at = get_utc_now() + IDLE_UPLOAD_LIFETIME
    blob = Blob(key=key, uploader_id=uploader_id, size_bytes=size_bytes, expires_at=expires_at)
    statement = insert(Blob).values(blob.model_dump()).on_conflict_do_nothing()
    if (await session.exec(statement.returning(col(Blob.key)))).first():
        await storage.create_file(key)
    await session.commit()


async def get_writable_blob(
    session: AsyncSession, storage: BlobStorage, key: str, user_id: str
) -> Blob:
    blob = await find_available_blob(session, storage, key)
    if not blob:
        raise BlobGoneError
    if blob.uploader_id != user_id:
        raise BlobAccessError("Only the uploader may write the blob")
    return blob


async def get_readable_blob(
    session: AsyncSession, storage: BlobStorage, key: str, user_id: str
) -> Blob:
    blob = await find_available_blob(session, storage, key)
    if not blob or not blob.is_complete:
        raise BlobGoneError
    if not await session.get(BlobRecipient, (key, user_id)):
        raise BlobAccessError("Only a recipient may read the blob")
    return blob


async def add_recipients(session: AsyncSession, key: str, user_ids: list[str]) -> None:
    """Let `user_ids` read the blob. Unknown ids are ignored."""
    rows = select(literal(key), User.id).where(col(User.id).in_(user_ids))
    statement = insert(BlobRecipient).from_select(["blob_key", "user_id"], rows)
    await session.exec(statement.on_conflict_do_nothing())
    await session.commit()


async def write_blob(
    session: AsyncSession,
    storage: BlobStorage,
    blob: Blob,
    *,
    offset: int,
    byte_count: int,
    stream: AsyncIterator[bytes],
) -> UploadStatus:
    """Write `stream` at `offset`, unless the blob is complete or the write would leave a gap."""
    if offset + byte_count > blob.size_bytes:
        raise PayloadTooLargeError(f"The blob has only {blob.size_bytes} bytes")
    if blob.is_complete:
        return create_upload_status(blob.size_bytes, blob.expires_at - get_utc_now())
    # Returns the connection to the pool, because a body can take minutes to arrive.
    await session.commit()
    stored_bytes = await storage.get_size(blob.key)
    await storage.require_free_space(blob.size_bytes - stored_bytes)
    if offset <= stored_bytes:
        await storage.write_stream(blob.key, offset, blob.size_bytes, stream)
    return await record_progress(session, blob, await storage.get_size(blob.key))


async def record_progress(session: AsyncSession, blob: Blob, stored_bytes: int) -> UploadStatus:
    is_complete = stored_bytes == blob.size_bytes
    lifetime = BLOB_LIFETIME if is_complete else IDLE_UPLOAD_LIFETIME
    await session.exec(
        update(Blob)
        .where(col(Blob.key) == blob.key, ~col(Blob.is_complete))
        .values(is_complete=is_complete, expires_at=get_utc_now() + lifetime)
    )
    await session.commit()
    return create_upload_status(stored_bytes, lifetime)


def create_upload_status(offset: int, lifetime: timedelta) -> UploadStatus:
    return UploadStatus(offset=offset, expires_in_seconds=int(lifetime.total_seconds()))


async def confirm_download(
    session: AsyncSession, storage: BlobStorage, key: str, user_id: str
) -> None:
    # Without the row lock, the last two recipients could each see the other as remaining.
    await session.get(Blob, key, with_for_update=True)
    await session.exec(delete(BlobRecipient).filter_by(blob_key=key, user_id=user_id))
    await delete_blobs(session, storage, (col(Blob.key) == key) & IS_FULLY_FETCHED)
