import secrets
from datetime import datetime

from sqlmodel import Field, SQLModel

from pipit.clock import get_utc_now


def generate_id() -> str:
    """Return 8 random URL-safe characters."""
    return secrets.token_urlsafe(6)


class User(SQLModel, table=True):
    __tablename__ = "user_account"

    id: str = Field(default_factory=generate_id, primary_key=True)
    phone_e164: str = Field(unique=True)
    phone_hash: str = Field(index=True)
    display_name: str | None = None
    avatar_ref: str | None = None
    public_identity_key: str
    # A token is valid while it carries this value, so an increment revokes all earlier tokens.
    token_version: int = 1
    push_token: str | None = None
    created_at: datetime = Field(default_factory=get_utc_now)


class Avatar(SQLModel, table=True):
    user_id: str = Field(primary_key=True, foreign_key="user_account.id", ondelete="CASCADE")
    image: bytes
