from typing import Annotated

import regex
from pydantic import AfterValidator, Field

from pipit.schemas import ApiModel

MAX_NAME_GRAPHEMES = 40
MAX_NAME_BYTES = 1024


def validate_display_name(name: str) -> str:
    name = " ".join(name.split())
    if regex.search(r"[\p{Cc}\p{Cs}]", name):
        raise ValueError("must not contain control characters")
    if len(name.encode()) > MAX_NAME_BYTES:
        raise ValueError(f"must be at most {MAX_NAME_BYTES} bytes")
    if not 1 <= len(regex.findall(r"\X", name)) <= MAX_NAME_GRAPHEMES:
        raise ValueError(f"must have 1 to {MAX_NAME_GRAPHEMES} characters")
    return name


class ProfileUpdate(ApiModel):
    display_name: Annotated[str, AfterValidator(validate_display_name)]


class PushTokenUpdate(ApiModel):
    push_token: str = Field(pattern=r"^[!-~]+$", max_length=4096)


class Profile(ApiModel):
    id: str
    phone_e164: str
    display_name: str | None
    avatar_ref: str | None
    public_identity_key: str
