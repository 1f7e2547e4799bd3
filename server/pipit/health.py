from fastapi import APIRouter
from sqlalchemy.exc import OperationalError
from sqlmodel import select

from pipit.dependencies import SessionDep
from pipit.errors import DomainError
from pipit.schemas import ApiModel

router = APIRouter(tags=["health"])


class DatabaseUnavailableError(DomainError):
    status_code = 503
    code = "database_unavailable"


class HealthResponse(ApiModel):
    status: str


@router.get("/health")
async def check_health(session: SessionDep) -> HealthResponse:
    try:
        await session.exec(select(1))
    except OperationalError:
        raise DatabaseUnavailableError("PostgreSQL is unreachable") from None
    return HealthResponse(status="ok")
