from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from pipit.schemas import KEY_LENGTH, KEY_PATTERN, ApiModel, unpack_keys

MAX_RECIPIENT_COUNT = 255

BlobKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{20}$")]


class UploadParameters(ApiModel):
    offset: int = Field(default=0, ge=0, description="The position of the body in the blob")
    size: int | None = Field(default=None, gt=0, description="Creates a blob of this many bytes")
    recipients: str = Field(
        default="",
        pattern=rf"^({KEY_PATTERN})*$",
        max_length=KEY_LENGTH * MAX_RECIPIENT_COUNT,
        description="The ids of users who may read the blob, joined without a separator",
    )

    @model_validator(mode="after")
    def require_size_with_recipients(self) -> Self:
        if (self.size is None) != (self.recipients == ""):
            raise ValueError("size and recipients must be given together")
        return self

    def get_recipient_ids(self) -> list[str]:
        return unpack_keys(self.recipients)


class UploadStatus(ApiModel):
    offset: int
    expires_in_seconds: int
