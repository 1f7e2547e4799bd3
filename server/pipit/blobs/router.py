from typing import Annotated

from fastapi import APIRouter, Header, Query, Request
from fastapi.responses import StreamingResponse
from starlette.requests import ClientDisconnect

from pipit.auth.dependencies import CurrentUserDep
from pipit.blobs import service
from pipit.blobs.dependencies import BlobStorageDep
from pipit.blobs.errors import BlobRangeError
from pipit.blobs.schemas import BlobKey, UploadParameters, UploadStatus
from pipit.dependencies import SessionDep, SettingsDep
from pipit.errors import DomainError, ErrorResponse

MEDIA_TYPE = "application/octet-stream"
BINARY_CONTENT = {"content": {MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}

RangeHeader = Annotated[
    str | None, Header(alias="Range", pattern=r"^bytes=[0-9]{1,12}-[0-9]{0,12}$")
]

router = APIRouter(prefix="/blobs", tags=["blobs"])


def parse_range(range_header: str, size_bytes: int) -> range:
    first, last = range_header.removeprefix("bytes=").split("-")
    byte_range = range(int(first), min(int(last) + 1, size_bytes) if last else size_bytes)
    if not byte_range:
        raise BlobRangeError(f"Range must select some of the blob's {size_bytes} bytes")
    return byte_range


@router.put(
    "/{blob_key}",
    responses={507: {"model": ErrorResponse}},
    openapi_extra={"requestBody": BINARY_CONTENT},
)
async def upload_blob(
    blob_key: BlobKey,
    parameters: Annotated[UploadParameters, Query()],
    request: Request,
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    storage: BlobStorageDep,
    content_length: Annotated[int, Header(include_in_schema=False)] = 0,
) -> UploadStatus:
    """Write the body at `offset` and return the offset to continue from. The body may be empty."""
    if parameters.size:
        await service.create_blob(
            session,
            storage,
            blob_key,
            uploader_id=user.id,
            size_bytes=parameters.size,
            quota_bytes=settings.blob_quota_bytes,
        )
    blob = await service.get_writable_blob(session, storage, blob_key, user.id)
    if parameters.recipients:
        await service.add_recipients(session, blob_key, parameters.get_recipient_ids())
    try:
        return await service.write_blob(
            session,
            storage,
            blob,
            offset=parameters.offset,
            byte_count=content_length,
            stream=request.stream(),
        )
    except ClientDisconnect as error:
        raise DomainError("The connection closed before the end of the body") from error


@router.get(
    "/{blob_key}",
    response_class=StreamingResponse,
    responses={200: BINARY_CONTENT, 206: BINARY_CONTENT},
)
async def download_blob(
    blob_key: BlobKey,
    user: CurrentUserDep,
    session: SessionDep,
    storage: BlobStorageDep,
    range_header: RangeHeader = None,
) -> StreamingResponse:
    blob = await service.get_readable_blob(session, storage, blob_key, user.id)
    byte_range = parse_range(range_header or "bytes=0-", blob.size_bytes)
    headers = {"Content-Length": str(len(byte_range))}
    if range_header:
        headers["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{blob.size_bytes}"
    content = storage.read_range(blob_key, byte_range)
    return StreamingResponse(content, 206 if range_header else 200, headers, MEDIA_TYPE)


@router.post("/{blob_key}/confirm", status_code=204)
async def confirm_download(
    blob_key: BlobKey, user: CurrentUserDep, session: SessionDep, storage: BlobStorageDep
) -> None:
    """Record that the caller has verified and saved the blob. The last confirmation deletes it."""
    await service.confirm_download(session, storage, blob_key, user.id)
