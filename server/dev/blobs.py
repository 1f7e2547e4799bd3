"""Lets tests make the stored blobs older."""

from datetime import timedelta

from fastapi import APIRouter
from sqlmodel import col, update

from pipit.blobs.dependencies import BlobStorageDep
from pipit.blobs.models import Blob
from pipit.blobs.service import delete_expired_blobs
from pipit.dependencies import SessionDep

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.post("/age-blobs", status_code=204)
async def age_blobs(days: int, session: SessionDep, storage: BlobStorageDep) -> None:
    await session.exec(update(Blob).values(expires_at=col(Blob.expires_at) - timedelta(days=days)))
    await delete_expired_blobs(session, storage)
