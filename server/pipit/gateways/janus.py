"""Dial-out through the SIP plugin of Janus, over its WebSocket API.

Each call has its own WebSocket. Janus hangs up when it closes, also if this process is killed.
"""

import asyncio
import json
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Annotated, Any

from pydantic import Field, SecretStr, WebsocketUrl
from websockets import ConnectionClosed, Subprotocol
from websockets.asyncio.client import ClientConnection, connect

from pipit.gateways.carrier import (
    Answered,
    CallRequest,
    CarrierCall,
    CarrierEvent,
    Ended,
    EndReason,
    MediaStarted,
    MediaStopped,
    Ringing,
)
from pipit.settings import EnvironmentSettings

SETUP_TIMEOUT_SECONDS = 5
CLOSE_TIMEOUT_SECONDS = 2
KEEPALIVE_INTERVAL_SECONDS = 25
# With no_media_timer = 1, Janus reports missing media 1 to 2 s after the last packet.
MEDIA_DETECTION_SECONDS = 2
# Kamailio's limit is a backstop, and must not fire before the server's own.
PROXY_DURATION_MARGIN_SECONDS = 5

END_REASONS_BY_SIP_STATUS = {
    200: EndReason.REMOTE_HUNG_UP,
    404: EndReason.UNREACHABLE,
    408: EndReason.NO_ANSWER,
    410: EndReason.UNREACHABLE,
    480: EndReason.NO_ANSWER,
    484: EndReason.UNREACHABLE,
    486: EndReason.BUSY,
    487: EndReason.NO_ANSWER,
    600: EndReason.BUSY,
    603: EndReason.BUSY,
    604: EndReason.UNREACHABLE,
}

SipHost = Annotated[str, Field(pattern=r"^[A-Za-z0-9.-]+(:[0-9]+)?$")]
Message = dict[str, Any]


class JanusSettings(EnvironmentSettings):
    janus_url: WebsocketUrl
    janus_api_secret: SecretStr
    sip_proxy: SipHost
    sip_trunk_host: SipHost
    # Empty for a trunk that authenticates by IP address.
    sip_username: str = ""
    sip_password: SecretStr = SecretStr("")


class JanusError(Exception):
    pass


def get_plugin_data(message: Message) -> Message:
    return dict(message.get("plugindata", {}).get("data", {}))


def convert_to_event(message: Message) -> CarrierEvent | None:
    sdp_answer = message.get("jsep", {}).get("sdp")
    match get_plugin_data(message).get("result", message):
        case {"event": "ringing" | "progress"}:
            return Ringing(sdp_answer)
        case {"event": "accepted"}:
            return Answered(sdp_answer)
        case {"event": "hangup", "code": sip_status}:
            return Ended(END_REASONS_BY_SIP_STATUS.get(sip_status, EndReason.FAILED))
        case {"janus": "media", "receiving": is_receiving}:
            return MediaStarted() if is_receiving else MediaStopped(MEDIA_DETECTION_SECONDS)
        case {"janus": "hangup", "reason": "DTLS alert"}:
            return Ended(EndReason.HUNG_UP)
        case {"janus": "hangup", "reason": "ICE failed"}:
            return Ended(EndReason.CONNECTION_LOST)
        case {"janus": "timeout" | "detached"}:
            return Ended(EndReason.FAILED)
    return None


class JanusCall:
    def __init__(self, websocket: ClientConnection, settings: JanusSettings) -> None:
        self._websocket = websocket
        self._settings = settings
        self._common_fields: Message = {"apisecret": settings.janus_api_secret.get_secret_value()}

    async def open_session(self, caller_e164: str) -> None:
        await self._send_request("create")
        self._common_fields["session_id"] = (await self._receive_message())["data"]["id"]
        await self._send_request("attach", plugin="janus.plugin.sip")
        self._common_fields["handle_id"] = (await self._receive_message())["data"]["id"]
        # A guest sends no SIP REGISTER; this only sets the caller ID and the proxy.
        body = {
            "request": "register",
            "type": "guest",
            "username": f"sip:{caller_e164}@{self._settings.sip_trunk_host}",
            "outbound_proxy": f"sip:{self._settings.sip_proxy}",
        }
        await self._send_request("message", body=body)
        await self._receive_message()

    async def send_invite(self, request: CallRequest) -> None:
        max_duration_seconds = request.max_duration_seconds + PROXY_DURATION_MARGIN_SECONDS
        body = {
            "request": "call",
            "uri": f"sip:{request.callee_e164}@{self._settings.sip_trunk_host}",
            "headers": {"X-Max-Duration": str(max_duration_seconds)},
        }
        if self._settings.sip_username:
            body["authuser"] = self._settings.sip_username
            body["secret"] = self._settings.sip_password.get_secret_value()
        jsep = {"type": "offer", "sdp": request.sdp_offer, "trickle": False}
        await self._send_request("message", body=body, jsep=jsep)

    async def send_keepalives(self) -> None:
        # receive_event reports the closed connection.
        with suppress(ConnectionClosed):
            while True:
                await asyncio.sleep(KEEPALIVE_INTERVAL_SECONDS)
                await self._send_request("keepalive")

    async def receive_event(self) -> CarrierEvent:
        while True:
            if event := convert_to_event(await self._receive_message()):
                return event

    async def send_tone(self, tone: str) -> None:
        await self._send_request("message", body={"request": "dtmf_info", "digit": tone})

    async def _send_request(self, request_type: str, **fields: object) -> None:
        request = {"janus": request_type, "transaction": secrets.token_hex(6), **fields}
        await self._websocket.send(json.dumps(self._common_fields | request))

    async def _receive_message(self) -> Message:
        """Return the next message other than an ack, or raise JanusError if it is an error."""
        while True:
            message: Message = json.loads(await self._websocket.recv())
            # Error texts can contain the dialled number, so only the code is reported.
            error_code = message.get("error", {}).get("code")
            if error_code := error_code or get_plugin_data(message).get("error_code"):
                raise JanusError(f"Janus refused a request with error code {error_code}")
            if message["janus"] != "ack":
                return message


class JanusCarrierGateway:
    def __init__(self, settings: JanusSettings) -> None:
        self._settings = settings

    @asynccontextmanager
    async def place_call(self, request: CallRequest) -> AsyncIterator[CarrierCall]:
        async with connect(
            str(self._settings.janus_url),
            subprotocols=[Subprotocol("janus-protocol")],
            proxy=None,
            open_timeout=SETUP_TIMEOUT_SECONDS,
            close_timeout=CLOSE_TIMEOUT_SECONDS,
        ) as websocket:
            call = JanusCall(websocket, self._settings)
            async with asyncio.timeout(SETUP_TIMEOUT_SECONDS):
                await call.open_session(request.caller_e164)
                await call.send_invite(request)
            keepalive_task = asyncio.create_task(call.send_keepalives())
            try:
                yield call
            finally:
                keepalive_task.cancel()
