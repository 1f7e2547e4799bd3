from fastapi import APIRouter
from sqlmodel import select

from pipit.dependencies import SessionDep, SocketRouterDep
from pipit.errors import ServiceUnavailableError
from pipit.schemas import ApiModel

router = APIRouter(prefix="/health", tags=["health"])


class HealthResponse(ApiModel):
    status: str


@router.get("")
async def check_readiness(session: SessionDep, socket_router: SocketRouterDep) -> HealthResponse:
    """Answer 503 while this process lacks PostgreSQL or its Redis subscription."""
    await session.exec(select(1))
    if not socket_router.is_ready:
        raise ServiceUnavailableError("Redis is unavailable")
    return HealthResponse(status="ok")


@router.get("/live")
async def check_liveness() -> HealthResponse:
    """Answer while the event loop runs, whatever the state of PostgreSQL and Redis."""
    return HealthResponse(status="ok")
