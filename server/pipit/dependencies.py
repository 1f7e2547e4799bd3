"""Request dependencies for the objects that create_app stores in `app.state`."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from pipit.gateways import Gateways
from pipit.rate_limiter import RateLimiter
from pipit.relay.routing import SocketRouter
from pipit.settings import Settings


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with request.app.state.session_factory() as session:
        yield session


async def get_settings(request: Request) -> Settings:
    return cast(Settings, request.app.state.settings)


async def get_gateways(request: Request) -> Gateways:
    return cast(Gateways, request.app.state.gateways)


async def get_rate_limiter(request: Request) -> RateLimiter:
    return cast(RateLimiter, request.app.state.rate_limiter)


async def get_socket_router(request: Request) -> SocketRouter:
    return cast(SocketRouter, request.app.state.socket_router)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
SettingsDep = Annotated[Settings, Depends(get_settings)]
GatewaysDep = Annotated[Gateways, Depends(get_gateways)]
RateLimiterDep = Annotated[RateLimiter, Depends(get_rate_limiter)]
SocketRouterDep = Annotated[SocketRouter, Depends(get_socket_router)]
ClientAddressDep = Annotated[str, Depends(get_client_address)]
