from datetime import datetime

from sqlmodel import Field, SQLModel


class Blob(SQLModel, table=True):
    """An encrypted file. The length of the stored file is the upload's offset."""

    key: str = Field(primary_key=True)
    # A cascade would leave the file behind, so the row outlives its uploader until the clean-up.
    uploader_id: str | None = Field(foreign_key="user_account.id", ondelete="SET NULL", index=True)
    size_bytes: int
    is_complete: bool = False
    expires_at: datetime = Field(index=True)


class BlobRecipient(SQLModel, table=True):
    """A user who may read the blob and has not confirmed a download of it."""

    __tablename__ = "blob_recipient"

    blob_key: str = Field(primary_key=True, foreign_key="blob.key", ondelete="CASCADE")
    user_id: str = Field(
        primary_key=True, foreign_key="user_account.id", ondelete="CASCADE", index=True
    )
