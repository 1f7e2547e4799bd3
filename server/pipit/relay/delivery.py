"""Forwards envelopes between phones, and tells a phone when a peer holds something for it."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from pipit import metrics
from pipit.database import SessionFactory
from pipit.gateways.push import PushGateway
from pipit.relay import hints
from pipit.relay.reply_timers import ReplyTimers
from pipit.relay.routing import SocketRouter
from pipit.relay.schemas import PendingEntry, SendEntry
from pipit.relay.throttling import PairThrottle, UserPair
from pipit.settings import Settings
from pipit.users.models import User

logger = logging.getLogger(__name__)


class DeliveryService:
    def __init__(
        self,
        settings: Settings,
        session_factory: SessionFactory,
        router: SocketRouter,
        push_gateway: PushGateway | None,
    ) -> None:
        self._session_factory = session_factory
        self._router = router
        self._push_gateway = push_gateway
        self._reply_timers = ReplyTimers(
            self._handle_reply_timeout, settings.relay_reply_timeout_seconds
        )
        self._pushes = PairThrottle(self._send_push, settings.relay_push_interval_seconds)
        self._requests = PairThrottle(
            self._forward_request, settings.relay_request_interval_seconds
        )
        router.observe_event("msg:deliver", self._record_reply)
        router.observe_connects(self._reply_timers.expire_recipient_timers)

    async def forward_messages(self, sender_id: str, entries: list[SendEntry]) -> list[str]:
        return await self._forward_envelopes("msg:send", sender_id, entries)

    async def forward_reads(self, sender_id: str, entries: list[SendEntry]) -> list[str]:
        without_push = [(recipient_id, envelope, False) for recipient_id, envelope, _ in entries]
        return await self._forward_envelopes("msg:read", sender_id, without_push)

    async def forward_reply(self, recipient_id: str, sender_id: str, envelope: bytes) -> None:
        # With a socket, the sender's process records the reply as it emits it.
        if not await self._router.emit_to_user(sender_id, "msg:deliver", recipient_id, envelope):
            self._record_reply(sender_id, recipient_id, envelope)

    async def forward_offer(self, caller_id: str, callee_id: str, envelope: bytes) -> list[str]:
        return await self._forward_envelopes("call:offer", caller_id, [(callee_id, envelope, True)])

    async def forward_signal(
        self, event: str, sender_id: str, recipient_id: str, envelope: bytes
    ) -> None:
        await self._router.emit_to_user(recipient_id, event, sender_id, envelope)

    async def store_hints(self, sender_id: str, entries: list[PendingEntry]) -> list[str]:
        """Store and announce a hint per entry. Return the recipient ids that have no account."""
        should_push = dict(entries)
        # Commit first: a recipient that connects now finds either the row or the event.
        async with self._session_factory() as session:
            known_ids = await hints.save_hints(session, sender_id, should_push.keys())
        for recipient_id in known_ids:
            await self._router.emit_to_user(recipient_id, "msg:pending", [sender_id])
            if should_push[recipient_id]:
                self._pushes.schedule_action(sender_id, recipient_id)
        return sorted(should_push.keys() - known_ids)

    async def request_envelopes(self, requester_id: str, peer_ids: list[str]) -> None:
        for peer_id in peer_ids:
            self._requests.schedule_action(requester_id, peer_id)

    def cancel_tasks(self) -> None:
        self._reply_timers.cancel_timers()
        self._pushes.cancel_actions()
        self._requests.cancel_actions()

    async def _forward_envelopes(
        self, event: str, sender_id: str, entries: list[SendEntry]
    ) -> list[str]:
        undelivered: list[PendingEntry] = []
        for recipient_id, envelope, should_push in entries:
            # Before the emit: through Redis, the reply can arrive before the emit returns.
            self._reply_timers.add_envelope((sender_id, recipient_id), should_push)
            if not await self._router.emit_to_user(recipient_id, event, sender_id, envelope):
                self._reply_timers.remove_envelope((sender_id, recipient_id))
                undelivered.append((recipient_id, should_push))
        return await self.store_hints(sender_id, undelivered) if undelivered else []

    def _record_reply(self, sender_id: str, recipient_id: str, envelope: bytes) -> None:
        self._reply_timers.remove_envelope((sender_id, recipient_id))

    async def _handle_reply_timeout(self, pair: UserPair, should_push: bool) -> None:
        sender_id, recipient_id = pair
        async with self._disconnect_on_failure(sender_id):
            await self.store_hints(sender_id, [(recipient_id, should_push)])

    async def _forward_request(self, requester_id: str, peer_id: str) -> None:
        async with self._disconnect_on_failure(requester_id):
            async with self._session_factory() as session:
                # Delete first: the peer's answer may store a new hint, which must survive.
                await hints.delete_hints(session, requester_id, [peer_id])
                has_socket = await self._router.emit_to_user(peer_id, "msg:request", requester_id)
                # Commit last: after a failure, the hint makes the requester ask again.
                await session.commit()
            if not has_socket:
                self._pushes.schedule_action(requester_id, peer_id)

    async def _send_push(self, source_id: str, target_id: str) -> None:
        if self._push_gateway is None:
            return
        async with self._session_factory() as session:
            user = await session.get(User, target_id)
        if user and user.push_token:
            await self._push_gateway.send_push(user.push_token)

    @asynccontextmanager
    async def _disconnect_on_failure(self, user_id: str) -> AsyncIterator[None]:
        """Close the socket of `user_id` after an error, so that its reconnect repeats the work."""
        try:
            yield
        except Exception:
            metrics.RELAY_FAILURES.inc()
            logger.exception("A deferred relay action failed")
            await self._router.disconnect_user(user_id)
