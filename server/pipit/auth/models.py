from datetime import datetime

from sqlmodel import Field, SQLModel


class LoginCode(SQLModel, table=True):
    """One number's current code and wrong attempts. Both hashes are keyed with SECRET_KEY."""

    __tablename__ = "login_code"

    phone_hash: str = Field(primary_key=True)
    code_hash: str
    expires_at: datetime = Field(index=True)
    failed_attempt_count: int = 0
    locked_until: datetime | None = None
