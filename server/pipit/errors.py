"""Domain errors and their mapping to HTTP responses."""

import logging
from typing import ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from pipit.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    detail: str


class DomainError(Exception):
    """A refused request. The app selects its message by `code`."""

    status_code: ClassVar[int] = 400
    code: ClassVar[str] = "bad_request"

    def get_headers(self) -> dict[str, str]:
        return {}


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"


class PayloadTooLargeError(DomainError):
    status_code = 413
    code = "payload_too_large"


class ServiceUnavailableError(DomainError):
    status_code = 503
    code = "unavailable"


class RateLimitError(DomainError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Too many attempts; retry after {retry_after_seconds} seconds")
        self.retry_after_seconds = retry_after_seconds

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
        body = {"code": error.code, "detail": str(error)}
        return JSONResponse(body, error.status_code, error.get_headers())

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(RedisError)
    async def handle_storage_error(request: Request, error: Exception) -> JSONResponse:
        message = f"{'Redis' if isinstance(error, RedisError) else 'PostgreSQL'} is unavailable"
        logger.error(message, exc_info=error)
        return await handle_domain_error(request, ServiceUnavailableError(message))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        body = {"code": "http_error", "detail": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # FastAPI's default response repeats the input, which the phone would pay for twice.
        causes = [f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors()]
        return JSONResponse({"code": "invalid_request", "detail": "; ".join(causes)}, 422)
