from datetime import datetime

from sqlmodel import Field, SQLModel


class DeliveryHint(SQLModel, table=True):
    """Records that the phone of `peer_id` holds something for `user_id`. It has no content."""

    __tablename__ = "delivery_hint"

    user_id: str = Field(primary_key=True, foreign_key="user_account.id", ondelete="CASCADE")
    peer_id: str = Field(
        primary_key=True, foreign_key="user_account.id", ondelete="CASCADE", index=True
    )
    expires_at: datetime = Field(index=True)
