"""Times one call. It does no I/O."""

import math
from time import monotonic

from pipit.gateways.carrier import (
    Answered,
    CarrierEvent,
    Ended,
    EndReason,
    MediaStarted,
    MediaStopped,
    Ringing,
)
from pipit.pstn.models import CallState
from pipit.pstn.service import MAX_CALL_SECONDS

RING_TIMEOUT_SECONDS = 60
MEDIA_TIMEOUT_SECONDS = 25
# Ending this early keeps the carrier from billing a further minute.
HANGUP_MARGIN_SECONDS = 0.5


class CallMeter:
    def __init__(self, max_duration_seconds: int) -> None:
        self.state = CallState.CONNECTING
        self.sdp_answer: str | None = None
        self._max_duration_seconds = max_duration_seconds
        self._dialled_at = monotonic()
        self._answered_at: float | None = None
        # None while the phone's media is arriving.
        self._media_stopped_at: float | None = self._dialled_at
        self._end_reason: EndReason | None = None

    def apply_event(self, event: CarrierEvent) -> None:
        match event:
            case Ringing(sdp_answer) if self._answered_at is None:
                self.state = CallState.RINGING
                self.sdp_answer = self.sdp_answer or sdp_answer
            case Answered(sdp_answer) if self._answered_at is None:
                self.state = CallState.ACTIVE
                self.sdp_answer = self.sdp_answer or sdp_answer
                self._answered_at = monotonic()
            case MediaStarted() if self._end_reason is None:
                self._media_stopped_at = None
            case MediaStopped(silence_seconds) if self._media_stopped_at is None:
                self._media_stopped_at = monotonic() - silence_seconds
            case Ended(reason):
                self.stop_timing(reason)

    def stop_timing(self, default_reason: EndReason) -> EndReason:
        """Fix the duration and return the end reason: `default_reason` unless there is one."""
        self._end_reason = self.get_end_reason() or default_reason
        self._media_stopped_at = self._get_last_media_time()
        return self._end_reason

    def get_billable_seconds(self) -> int:
        """Return the time from the answer to the phone's last media, rounded up."""
        if self._answered_at is None:
            return 0
        seconds = math.ceil(self._get_last_media_time() - self._answered_at)
        return min(max(seconds, 0), self._max_duration_seconds)

    def get_end_reason(self) -> EndReason | None:
        """Return why the call must end now, or None if it continues."""
        now = monotonic()
        if self._end_reason:
            return self._end_reason
        if self._answered_at is None:
            return EndReason.NO_ANSWER if now - self._dialled_at >= RING_TIMEOUT_SECONDS else None
        if now - max(self._get_last_media_time(), self._answered_at) >= MEDIA_TIMEOUT_SECONDS:
            return EndReason.CONNECTION_LOST
        if now - self._answered_at >= self._max_duration_seconds - HANGUP_MARGIN_SECONDS:
            is_capped = self._max_duration_seconds == MAX_CALL_SECONDS
            return EndReason.TIME_LIMIT if is_capped else EndReason.OUT_OF_CREDIT
        return None

    def _get_last_media_time(self) -> float:
        return monotonic() if self._media_stopped_at is None else self._media_stopped_at
