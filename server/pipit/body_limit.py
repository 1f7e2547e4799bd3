"""Bounds request bodies, which FastAPI reads into memory before it authenticates."""

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 64_000


def is_body_limited(scope: Scope) -> bool:
    # The blob routes authenticate first, and stream a body within the blob's declared size.
    return scope["type"] == "http" and not scope["path"].startswith("/blobs/")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > MAX_BODY_BYTES:
                raise HTTPException(413, f"The body must be at most {MAX_BODY_BYTES} bytes")
            return message

        await self._app(scope, receive_within_limit if is_body_limited(scope) else receive, send)
