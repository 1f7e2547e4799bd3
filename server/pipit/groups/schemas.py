from pydantic import Field

from pipit.schemas import ApiModel, UserId

MAX_GROUP_MEMBERS = 256


class RevisionHash(ApiModel):
    state_hash: str = Field(
        pattern=r"^[A-Za-z0-9+/]{43}=$", description="SHA-256 of the salted state, in base64"
    )


class RevisionCreate(RevisionHash):
    admin_ids: list[UserId] = Field(max_length=MAX_GROUP_MEMBERS)


class LatestRevision(ApiModel):
    version: int
    admin_ids: list[str]
