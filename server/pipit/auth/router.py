from fastapi import APIRouter

from pipit import metrics
from pipit.auth import service
from pipit.auth.dependencies import CurrentUserDep
from pipit.auth.schemas import CodeRequest, TokenResponse, VerifyRequest, VerifyResponse
from pipit.auth.sms_limits import SmsLimiter
from pipit.auth.tokens import create_token
from pipit.dependencies import (
    ClientAddressDep,
    GatewaysDep,
    RateLimiterDep,
    SessionDep,
    SettingsDep,
    SocketRouterDep,
)
from pipit.errors import DomainError
from pipit.phone_numbers import parse_phone_e164

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def request_code(
    body: CodeRequest,
    client_address: ClientAddressDep,
    session: SessionDep,
    settings: SettingsDep,
    gateways: GatewaysDep,
    rate_limiter: RateLimiterDep,
) -> None:
    """Send a six-digit code by SMS. It is valid once, for 10 minutes."""
    sms_limiter = SmsLimiter(rate_limiter, settings)
    try:
        async with sms_limiter.reserve_message(body.phone_e164, client_address):
            code = await service.create_code(session, body.phone_e164, settings.secret_key)
            await gateways.sms.send_code(body.phone_e164, code, body.locale)
    except DomainError as error:
        metrics.CODE_REQUESTS.labels(error.code).inc()
        raise
    metrics.CODE_REQUESTS.labels("sent").inc()


@router.post("/verify")
async def verify_code(
    body: VerifyRequest, session: SessionDep, settings: SettingsDep, socket_router: SocketRouterDep
) -> VerifyResponse:
    """Exchange a code for a token. Earlier tokens are revoked and their socket is closed."""
    parse_phone_e164(body.phone_e164)
    user = await service.redeem_code(session, body, settings.secret_key)
    await socket_router.disconnect_user(user.id)
    metrics.SIGN_INS.inc()
    return VerifyResponse(
        user_id=user.id,
        token=create_token(user, settings.secret_key),
        display_name=user.display_name,
        avatar_ref=user.avatar_ref,
    )


@router.post("/renew")
async def renew_token(user: CurrentUserDep, settings: SettingsDep) -> TokenResponse:
    """Issue a token for another year. The old one stays valid, in case the response is lost."""
    return TokenResponse(token=create_token(user, settings.secret_key))


@router.post("/sign-out", status_code=204)
async def sign_out(
    user: CurrentUserDep, session: SessionDep, socket_router: SocketRouterDep
) -> None:
    service.revoke_tokens(user)
    await session.commit()
    await socket_router.disconnect_user(user.id)
