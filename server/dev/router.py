"""Lets the headless client and the tests read what the SMS fake has sent."""

from fastapi import APIRouter

from dev.fakes import FakeSmsGateway
from pipit.auth.schemas import CodeRequest


def create_sms_router(sms: FakeSmsGateway) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.post("/latest-code")
    async def get_latest_code(body: CodeRequest) -> dict[str, str | None]:
        return {"code": sms.latest_codes.get(body.phone_e164)}

    return router
