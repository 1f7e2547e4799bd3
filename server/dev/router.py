"""Lets the dev clients and the tests read what the SMS and push fakes have sent."""

import asyncio

from fastapi import APIRouter, WebSocket

from dev.fakes import FakePushGateway, FakeSmsGateway
from pipit.auth.schemas import PhoneNumberRequest


def create_sms_router(sms: FakeSmsGateway) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.post("/latest-code")
    async def get_latest_code(body: PhoneNumberRequest) -> dict[str, str | None]:
        return {"code": sms.latest_codes.get(body.phone_e164)}

    return router


def create_push_router(push: FakePushGateway) -> APIRouter:
    router = APIRouter(prefix="/dev")

    async def forward_pushes(websocket: WebSocket, push_token: str) -> None:
        while True:
            await push.wait_for_push(push_token)
            await websocket.send_text("push")

    @router.websocket("/pushes/{push_token}")
    async def stream_pushes(websocket: WebSocket, push_token: str) -> None:
        await websocket.accept()
        forwarding = asyncio.create_task(forward_pushes(websocket, push_token))
        try:
            # The client sends nothing, so the next message is its disconnect.
            await websocket.receive()
        finally:
            forwarding.cancel()

    return router
