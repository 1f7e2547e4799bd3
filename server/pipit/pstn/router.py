from typing import Annotated, cast

from fastapi import APIRouter, Depends, Query, Request
from limits import RateLimitItemPerHour

from pipit.auth.dependencies import CurrentUserDep
from pipit.dependencies import GatewaysDep, RateLimiterDep, SessionDep
from pipit.errors import DomainError
from pipit.gateways.carrier import CallRequest, EndReason
from pipit.phone_numbers import InvalidPhoneNumberError
from pipit.pstn import rates, service
from pipit.pstn.models import PstnCall, Rate
from pipit.pstn.schemas import CallId, CallStatus, DialRequest, RateResponse, ToneRequest
from pipit.pstn.supervisor import CallSupervisor

# Unanswered calls are free, so only this limits them.
DIAL_LIMIT = RateLimitItemPerHour(30)

router = APIRouter(tags=["pstn"])


class DialOutDisabledError(DomainError):
    status_code = 403
    code = "dial_out_disabled"


async def get_call_supervisor(request: Request) -> CallSupervisor:
    return cast(CallSupervisor, request.app.state.call_supervisor)


CallSupervisorDep = Annotated[CallSupervisor, Depends(get_call_supervisor)]


@router.get("/rates", response_model=RateResponse)
async def get_rate(
    prefix: Annotated[str, Query(pattern=r"^[+ ]?[0-9]{1,15}$")],
    user: CurrentUserDep,
    session: SessionDep,
) -> Rate:
    """Return the longest match. A complete number is refused as it would be when dialled."""
    # A plus sign that was not percent-encoded arrives as a space.
    digits = prefix.lstrip("+ ")
    try:
        return await rates.find_number_rate(session, f"+{digits}")
    except InvalidPhoneNumberError:
        return await rates.find_prefix_rate(session, digits)


@router.post("/pstn/dial", status_code=201, response_model=CallStatus)
async def dial_number(
    body: DialRequest,
    user: CurrentUserDep,
    session: SessionDep,
    gateways: GatewaysDep,
    rate_limiter: RateLimiterDep,
    supervisor: CallSupervisorDep,
) -> PstnCall:
    """Start a call. Its progress follows as `pstn:state` events on the relay socket."""
    if gateways.carrier is None:
        raise DialOutDisabledError("This server has no carrier")
    rate = await rates.find_number_rate(session, body.phone_e164)
    await rate_limiter.enforce_limit(DIAL_LIMIT, "dial", user.id)
    call = await service.open_call(session, user.id, body.call_id, rate)
    request = CallRequest(
        caller_e164=user.phone_e164,
        callee_e164=body.phone_e164,
        sdp_offer=body.sdp_offer,
        max_duration_seconds=call.max_duration_seconds,
    )
    supervisor.start_call(call, gateways.carrier, request)
    return call


@router.get("/pstn/calls/{call_id}", response_model=CallStatus)
async def get_call_status(call_id: CallId, user: CurrentUserDep, session: SessionDep) -> PstnCall:
    return await service.lock_call(session, user.id, call_id)


@router.post("/pstn/calls/{call_id}/hangup", response_model=CallStatus)
async def hang_up_call(call_id: CallId, user: CurrentUserDep, session: SessionDep) -> PstnCall:
    """End the call if it is still open, and return its final duration and charge."""
    call = await service.lock_call(session, user.id, call_id)
    await service.settle_call(session, call, EndReason.HUNG_UP)
    return call


@router.post("/pstn/calls/{call_id}/dtmf", status_code=204)
async def send_tones(
    call_id: CallId, body: ToneRequest, user: CurrentUserDep, session: SessionDep
) -> None:
    call = await service.lock_call(session, user.id, call_id)
    await service.queue_tones(session, call, body.tones)
