"""The blobs' files. Processes share the directory without locks: every write names its offset,
and a repeated request writes the same bytes to the same position."""

import asyncio
import contextlib
import errno
import os
import shutil
from collections.abc import AsyncIterator, Iterator
from pathlib import Path

import aiofiles
import aiofiles.os

from pipit.blobs.errors import BlobGoneError, StorageFullError
from pipit.errors import PayloadTooLargeError
from pipit.settings import Settings

READ_BUFFER_BYTES = 256 * 1024


@contextlib.contextmanager
def translate_disk_full_error() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise StorageFullError from error
        raise


class BlobStorage:
    def __init__(self, settings: Settings) -> None:
        self._directory = settings.blob_directory
        self._min_free_bytes = settings.blob_min_free_bytes

    async def create_file(self, key: str) -> None:
        with translate_disk_full_error():
            await aiofiles.os.makedirs(self._directory, mode=0o700, exist_ok=True)
            await asyncio.to_thread(self._get_path(key).write_bytes, b"")

    async def has_file(self, key: str) -> bool:
        return await aiofiles.os.path.exists(self._get_path(key))

    async def get_size(self, key: str) -> int:
        try:
            return await aiofiles.os.path.getsize(self._get_path(key))
        except FileNotFoundError as error:
            raise BlobGoneError from error

    async def require_free_space(self, byte_count: int) -> None:
        usage = await asyncio.to_thread(shutil.disk_usage, self._directory)
        if usage.free - byte_count < self._min_free_bytes:
            raise StorageFullError

    async def write_stream(
        self, key: str, offset: int, size_bytes: int, stream: AsyncIterator[bytes]
    ) -> None:
        """Write `stream` at `offset`. The bytes of an interrupted stream are kept."""
        try:
            with translate_disk_full_error():
                async with aiofiles.open(self._get_path(key), "r+b") as file:
                    await file.seek(offset)
                    async for data in stream:
                        offset += len(data)
                        if offset > size_bytes:
                            raise PayloadTooLargeError(f"The blob has only {size_bytes} bytes")
                        await file.write(data)
                        await file.flush()
                    if offset == size_bytes:
                        await asyncio.to_thread(os.fsync, file.fileno())
        except FileNotFoundError as error:
            raise BlobGoneError from error

    async def read_range(self, key: str, byte_range: range) -> AsyncIterator[bytes]:
        async with aiofiles.open(self._get_path(key), "rb") as file:
            await file.seek(byte_range.start)
            for offset in byte_range[::READ_BUFFER_BYTES]:
                yield await file.read(min(READ_BUFFER_BYTES, byte_range.stop - offset))

    async def delete_file(self, key: str) -> None:
        with contextlib.suppress(FileNotFoundError):
            await aiofiles.os.remove(self._get_path(key))

    def _get_path(self, key: str) -> Path:
        # Hex keeps keys that differ only in case apart on a case-insensitive file system.
        return self._directory / key.encode().hex()
