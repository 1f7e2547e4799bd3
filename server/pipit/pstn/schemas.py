from typing import Annotated

from pydantic import Field, StringConstraints, computed_field

from pipit.gateways.carrier import EndReason
from pipit.pstn.models import CallState
from pipit.schemas import ApiModel

WARNING_SECONDS = 10

CallId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{6,36}$")]


class RateResponse(ApiModel):
    prefix: str
    per_minute_minor: int
    currency: str


class DialRequest(ApiModel):
    call_id: CallId = Field(description="Chosen by the app, so it can hang up without a response")
    phone_e164: str
    sdp_offer: str = Field(pattern=r"^[ -~\r\n]+$", max_length=16_000)


class ToneRequest(ApiModel):
    tones: str = Field(pattern=r"^[0-9*#]{1,32}$")


class CallStatus(ApiModel):
    """Also the argument of the relay event `pstn:state`."""

    id: str
    state: CallState
    per_minute_minor: int
    max_duration_seconds: int
    duration_seconds: int
    charge_minor: int = Field(description="0 until the call has ended")
    end_reason: EndReason | None = None
    sdp_answer: str | None = None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def is_ending_soon(self) -> bool:
        remaining_seconds = self.max_duration_seconds - self.duration_seconds
        return self.state == CallState.ACTIVE and remaining_seconds <= WARNING_SECONDS
