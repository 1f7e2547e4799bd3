"""Runs the calls that were dialled through this process.

On each heartbeat a call writes its progress to its row, and reads back what other processes have
left there: a settlement, which makes it hang up, or tones to send.
"""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from sqlmodel import func
from sqlmodel.ext.asyncio.session import AsyncSession

from pipit.database import SessionFactory
from pipit.errors import NotFoundError
from pipit.gateways.carrier import CallRequest, CarrierCall, CarrierGateway, EndReason
from pipit.pstn.meter import CallMeter
from pipit.pstn.models import CallState, PstnCall
from pipit.pstn.schemas import CallStatus
from pipit.pstn.service import lock_call, settle_call
from pipit.relay.routing import SocketRouter

logger = logging.getLogger(__name__)

# Also the gap between tones, since a heartbeat sends one.
HEARTBEAT_INTERVAL_SECONDS = 0.3


class SupervisedCall:
    def __init__(
        self, call: PstnCall, session_factory: SessionFactory, socket_router: SocketRouter
    ) -> None:
        self._user_id = call.user_id
        self._call_id = call.id
        self._session_factory = session_factory
        self._socket_router = socket_router
        self._meter = CallMeter(call.max_duration_seconds)
        self._emitted_status = CallStatus.model_validate(call)

    async def run_call(self, carrier: CarrierGateway, request: CallRequest) -> None:
        try:
            async with carrier.place_call(request) as carrier_call:
                try:
                    await self._follow_call(carrier_call)
                finally:
                    # The time that the hang-up and the settlement take is not billed.
                    self.stop_call()
        except NotFoundError:
            # The account was deleted, and the row with it.
            return
        except Exception:
            logger.exception("A dial-out call failed")
        try:
            await self._settle_call()
        except Exception:
            logger.exception("A dial-out call was left for settle_abandoned_calls")

    def stop_call(self) -> None:
        self._meter.stop_timing(EndReason.FAILED)

    async def _follow_call(self, carrier_call: CarrierCall) -> None:
        while self._meter.get_end_reason() is None:
            async with self._session_factory() as session:
                call = await self._record_progress(session)
                tone, call.pending_tones = call.pending_tones[:1], call.pending_tones[1:]
                status = CallStatus.model_validate(call)
                call.sqlmodel_update({"heartbeat_at": func.now()})
                await session.commit()
            if status.state == CallState.ENDED:
                return
            if tone:
                await carrier_call.send_tone(tone)
            await self._emit_status(status)
            with suppress(TimeoutError):
                async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                    self._meter.apply_event(await carrier_call.receive_event())

    async def _settle_call(self) -> None:
        reason = self._meter.stop_timing(EndReason.FAILED)
        async with self._session_factory() as session:
            call = await self._record_progress(session)
            await settle_call(session, call, reason)
        await self._emit_status(CallStatus.model_validate(call))

    async def _record_progress(self, session: AsyncSession) -> PstnCall:
        call = await lock_call(session, self._user_id, self._call_id)
        if call.state != CallState.ENDED:
            call.state = self._meter.state
            call.sdp_answer = self._meter.sdp_answer
            call.duration_seconds = self._meter.get_billable_seconds()
        return call

    async def _emit_status(self, status: CallStatus) -> None:
        """Emit `status` if more than its duration has changed. The SDP answer is sent once."""
        previous, self._emitted_status = self._emitted_status, status
        has_new_answer = status.sdp_answer != previous.sdp_answer
        has_new_warning = status.is_ending_soon != previous.is_ending_soon
        if has_new_answer or has_new_warning or status.state != previous.state:
            excluded_fields = set() if has_new_answer else {"sdp_answer"}
            payload = status.model_dump(
                mode="json", by_alias=True, exclude_none=True, exclude=excluded_fields
            )
            await self._socket_router.emit_to_user(self._user_id, "pstn:state", payload)


class CallSupervisor:
    def __init__(self, session_factory: SessionFactory, socket_router: SocketRouter) -> None:
        self._session_factory = session_factory
        self._socket_router = socket_router
        self._calls: dict[asyncio.Task[None], SupervisedCall] = {}

    def start_call(self, call: PstnCall, carrier: CarrierGateway, request: CallRequest) -> None:
        supervised_call = SupervisedCall(call, self._session_factory, self._socket_router)
        task = asyncio.create_task(supervised_call.run_call(carrier, request))
        self._calls[task] = supervised_call
        task.add_done_callback(self._calls.pop)

    @asynccontextmanager
    async def end_calls_on_exit(self) -> AsyncIterator[None]:
        """Hang up and settle every call of this process when the context exits."""
        yield
        for supervised_call in self._calls.values():
            supervised_call.stop_call()
        await asyncio.gather(*self._calls)
