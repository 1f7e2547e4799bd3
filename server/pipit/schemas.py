"""The base class and field types that request and response models share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

# A key is a user id or the lookup hash of a number.
KEY_LENGTH = 8
KEY_PATTERN = rf"[A-Za-z0-9_-]{{{KEY_LENGTH}}}"

UserId = Annotated[str, StringConstraints(pattern=rf"^{KEY_PATTERN}$")]


def unpack_keys(packed: str) -> list[str]:
    """Split keys that are joined without a separator."""
    return [packed[index : index + KEY_LENGTH] for index in range(0, len(packed), KEY_LENGTH)]


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, from_attributes=True)
