"""The interface to the phone network."""

from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class EndReason(StrEnum):
    HUNG_UP = "hung_up"
    REMOTE_HUNG_UP = "remote_hung_up"
    BUSY = "busy"
    NO_ANSWER = "no_answer"
    UNREACHABLE = "unreachable"
    OUT_OF_CREDIT = "out_of_credit"
    TIME_LIMIT = "time_limit"
    CONNECTION_LOST = "connection_lost"
    FAILED = "failed"


@dataclass(frozen=True)
class CallRequest:
    caller_e164: str
    callee_e164: str
    sdp_offer: str
    max_duration_seconds: int


@dataclass(frozen=True)
class Ringing:
    """With `sdp_answer`, the network plays audio before the call is answered."""

    sdp_answer: str | None = None


@dataclass(frozen=True)
class Answered:
    sdp_answer: str | None = None


@dataclass(frozen=True)
class MediaStarted:
    """The phone's audio is arriving, for the first time or after a gap."""


@dataclass(frozen=True)
class MediaStopped:
    """The phone's last audio arrived at most `silence_seconds` ago."""

    silence_seconds: float


@dataclass(frozen=True)
class Ended:
    reason: EndReason


CarrierEvent = Ringing | Answered | MediaStarted | MediaStopped | Ended


class CarrierCall(Protocol):
    async def receive_event(self) -> CarrierEvent:
        """Return the next event. Cancelling the wait must not lose one."""

    async def send_tone(self, tone: str) -> None:
        """Send the DTMF `tone`: a digit, * or #."""


class CarrierGateway(Protocol):
    def place_call(self, request: CallRequest) -> AbstractAsyncContextManager[CarrierCall]:
        """Dial on entering the context, and hang up on leaving it."""
