"""Detects a recipient that does not answer its envelopes, whose socket may be half-open."""

import asyncio
from collections.abc import Callable, Coroutine
from dataclasses import dataclass

from pipit.relay.throttling import UserPair

TimeoutHandler = Callable[[UserPair, bool], Coroutine[None, None, None]]


@dataclass(slots=True)
class ReplyTimer:
    handle: asyncio.TimerHandle
    should_push: bool
    unanswered_count: int = 1


class ReplyTimers:
    """One timer per (sender id, recipient id), which calls `on_timeout(pair, should_push)`.

    A timer runs in the sender's process, so it outlives a crash of the recipient's. A crash of
    the sender's process closes the sender's socket, and its reconnect stores the hint.
    """

    def __init__(self, on_timeout: TimeoutHandler, timeout_seconds: float) -> None:
        self._on_timeout = on_timeout
        self._timeout_seconds = timeout_seconds
        self._timers: dict[UserPair, ReplyTimer] = {}
        self._tasks: set[asyncio.Task[None]] = set()

    def add_envelope(self, pair: UserPair, should_push: bool) -> None:
        loop = asyncio.get_running_loop()
        handle = loop.call_later(self._timeout_seconds, self._expire_timer, pair)
        timer = ReplyTimer(handle, should_push)
        if previous := self._timers.get(pair):
            previous.handle.cancel()
            timer.should_push |= previous.should_push
            timer.unanswered_count += previous.unanswered_count
        self._timers[pair] = timer

    def remove_envelope(self, pair: UserPair) -> None:
        if timer := self._timers.get(pair):
            timer.unanswered_count -= 1
            if timer.unanswered_count == 0:
                self._timers.pop(pair).handle.cancel()

    def expire_recipient_timers(self, recipient_id: str) -> None:
        """Stop waiting for `recipient_id`, whose new socket cannot answer earlier envelopes."""
        for pair in [pair for pair in self._timers if pair[1] == recipient_id]:
            self._timers[pair].handle.cancel()
            self._expire_timer(pair)

    def cancel_timers(self) -> None:
        for timer in self._timers.values():
            timer.handle.cancel()
        for task in self._tasks:
            task.cancel()

    def _expire_timer(self, pair: UserPair) -> None:
        task = asyncio.create_task(self._on_timeout(pair, self._timers.pop(pair).should_push))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)
