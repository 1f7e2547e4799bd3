"""The Socket.IO server: authenticates sockets, and validates and dispatches their events."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import partial
from typing import Any

import socketio
from limits import RateLimitItemPerMinute
from pydantic import TypeAdapter, ValidationError
from redis.asyncio import Redis
from starlette import status

from pipit import metrics
from pipit.auth.tokens import authenticate_token
from pipit.calls.service import issue_turn_credentials
from pipit.database import SessionFactory
from pipit.errors import DomainError
from pipit.gateways.push import PushGateway
from pipit.rate_limiter import RateLimiter
from pipit.relay import hints, schemas
from pipit.relay.delivery import DeliveryService
from pipit.relay.manager import RoomlessManager
from pipit.relay.packet import MALFORMED_EVENT, CompactPacket
from pipit.relay.redis_routing import RedisSocketRouter
from pipit.relay.routing import Connection, SocketRouter
from pipit.relay.throttling import TokenBucket
from pipit.relay.websocket import AUTHENTICATED_SCOPE_KEY, WebSocketGuard
from pipit.settings import Settings

logger = logging.getLogger(__name__)

PING_INTERVAL_SECONDS = 240
# A pong waits behind the largest envelope, which takes about 140 s at 2.4 kbps.
PING_TIMEOUT_SECONDS = 180
CONNECT_LIMIT = RateLimitItemPerMinute(60)

EventAction = Callable[..., Awaitable[list[str] | None]]


class RelayServer:
    def __init__(
        self,
        settings: Settings,
        session_factory: SessionFactory,
        rate_limiter: RateLimiter,
        push_gateway: PushGateway | None,
        redis: Redis | None,
    ) -> None:
        self._settings = settings
        self._session_factory = session_factory
        self._rate_limiter = rate_limiter
        self._connections: dict[str, Connection] = {}
        self._socket_server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=RoomlessManager(),
            serializer=CompactPacket,
            transports=["websocket"],
            # Concurrent handlers would reorder a socket's envelopes.
            async_handlers=False,
            ping_interval=PING_INTERVAL_SECONDS,
            ping_timeout=PING_TIMEOUT_SECONDS,
            max_http_buffer_size=schemas.MAX_FRAME_BYTES,
            # React Native always sends an Origin. Sockets authenticate by token, not by cookie.
            cors_allowed_origins=[],
        )
        self.router = (
            RedisSocketRouter(self._socket_server, redis)
            if redis
            else SocketRouter(self._socket_server)
        )
        self._delivery = DeliveryService(settings, session_factory, self.router, push_gateway)
        self.asgi_app = WebSocketGuard(
            socketio.ASGIApp(self._socket_server), settings.relay_authentication_timeout_seconds
        )
        self._register_handlers()

    @asynccontextmanager
    async def run_relay(self) -> AsyncIterator[None]:
        metrics.RELAY_SOCKETS.set_function(lambda: len(self._connections))
        async with self.router.run_routing():
            try:
                yield
            finally:
                self._delivery.cancel_tasks()

    def _register_handlers(self) -> None:
        self._socket_server.on("connect", self._handle_connect)
        self._socket_server.on("disconnect", self._handle_disconnect)
        self._socket_server.on(MALFORMED_EVENT, self._handle_malformed_packet)
        delivery = self._delivery
        self._register_event("msg:send", schemas.SEND_ARGUMENTS, delivery.forward_messages)
        self._register_event("msg:read", schemas.SEND_ARGUMENTS, delivery.forward_reads)
        self._register_event("msg:deliver", schemas.ENVELOPE_ARGUMENTS, delivery.forward_reply)
        self._register_event("msg:pending", schemas.PENDING_ARGUMENTS, delivery.store_hints)
        self._register_event("msg:request", schemas.REQUEST_ARGUMENTS, delivery.request_envelopes)
        self._register_event("call:offer", schemas.ENVELOPE_ARGUMENTS, delivery.forward_offer)
        for event in ("call:answer", "call:ice", "call:end"):
            action = partial(delivery.forward_signal, event)
            self._register_event(event, schemas.ENVELOPE_ARGUMENTS, action)
        issue_credentials = partial(issue_turn_credentials, self._settings)
        self._register_event("call:turn", schemas.NO_ARGUMENTS, issue_credentials)

    def _register_event(self, event: str, schema: TypeAdapter[Any], action: EventAction) -> None:
        event_counter = metrics.RELAY_EVENTS.labels(event)

        async def handle_event(socket_id: str, *raw_arguments: object) -> list[str] | None:
            event_counter.inc()
            connection = self._connections[socket_id]
            try:
                arguments = schema.validate_python(raw_arguments)
                entry_count = sum(len(value) for value in arguments if isinstance(value, list))
                await connection.event_bucket.consume_tokens(max(1, entry_count))
                # The ack lists unknown recipient ids, and is empty when there are none.
                return await action(connection.user_id, *arguments) or None
            except ValidationError as error:
                reason = f"Invalid {event}: {error.errors()[0]['msg']}"
                await connection.close(status.WS_1008_POLICY_VIOLATION, reason)
            except Exception:
                metrics.RELAY_FAILURES.inc()
                logger.exception("The %s handler failed", event)
                await connection.close(status.WS_1011_INTERNAL_ERROR, f"{event} failed")
            return None

        self._socket_server.on(event, handle_event)

    async def _handle_connect(
        self, socket_id: str, environ: dict[str, Any], auth: dict[str, object] | None
    ) -> None:
        try:
            await self._accept_socket(socket_id, environ, str((auth or {}).get("token")))
        except Exception as error:
            await self._handle_disconnect(socket_id)
            if isinstance(error, DomainError):
                raise socketio.exceptions.ConnectionRefusedError(error.code) from None
            metrics.RELAY_FAILURES.inc()
            logger.exception("The connect handler failed")
            raise socketio.exceptions.ConnectionRefusedError("unavailable") from None

    async def _accept_socket(self, socket_id: str, environ: dict[str, Any], token: str) -> None:
        secret_key = self._settings.secret_key
        async with self._session_factory() as session:
            user_id = (await authenticate_token(session, token, secret_key)).id
        await self._rate_limiter.enforce_limit(CONNECT_LIMIT, "connect", user_id)
        event_bucket = TokenBucket(self._settings.relay_events_per_second)
        connection = Connection(socket_id, user_id, environ["asgi.send"], event_bucket)
        self._connections[socket_id] = connection
        await self.router.register_connection(connection)
        async with self._session_factory() as session:
            # A sign-in between the first check and the registration found no socket to close.
            await authenticate_token(session, token, secret_key)
            # After the registration, so that a concurrent hint arrives as either a row or an event.
            peer_ids = await hints.list_hinted_peer_ids(session, user_id)
        if peer_ids:
            await self.router.emit_to_user(user_id, "msg:pending", peer_ids)
        await self.router.announce_connect(user_id)
        environ["asgi.scope"][AUTHENTICATED_SCOPE_KEY] = True

    async def _handle_disconnect(self, socket_id: str, reason: str | None = None) -> None:
        connection = self._connections.pop(socket_id, None)
        if connection:
            await self.router.unregister_connection(connection)

    async def _handle_malformed_packet(self, socket_id: str) -> None:
        connection = self._connections[socket_id]
        await connection.close(status.WS_1008_POLICY_VIOLATION, "Malformed packet")
