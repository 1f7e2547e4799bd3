from datetime import datetime
from enum import StrEnum

from sqlmodel import BigInteger, Field, Index, SQLModel, String, text

from pipit.gateways.carrier import EndReason


class CallState(StrEnum):
    CONNECTING = "connecting"
    RINGING = "ringing"
    ACTIVE = "active"
    ENDED = "ended"


class Rate(SQLModel, table=True):
    # The leading digits of an E.164 number, without the plus sign.
    prefix: str = Field(primary_key=True)
    per_minute_minor: int
    currency: str


class PstnCall(SQLModel, table=True):
    """The billing state of a call, shared by all server processes. The number is not stored."""

    __tablename__ = "pstn_call"
    __table_args__ = (
        Index(
            "ix_pstn_call_open", "user_id", unique=True, postgresql_where=text("state != 'ended'")
        ),
    )

    user_id: str = Field(primary_key=True, foreign_key="user_account.id", ondelete="CASCADE")
    id: str = Field(primary_key=True)
    state: CallState = Field(default=CallState.CONNECTING, sa_type=String)
    end_reason: EndReason | None = Field(default=None, sa_type=String)
    per_minute_minor: int
    max_duration_seconds: int = 0
    # The billable time at the last heartbeat, so that any process can settle the call.
    duration_seconds: int = 0
    charge_minor: int = Field(default=0, sa_type=BigInteger)
    # By the database's clock.
    heartbeat_at: datetime
    sdp_answer: str | None = None
    pending_tones: str = ""
