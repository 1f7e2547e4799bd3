"""Opens and settles call rows. Any process may call these functions for any call."""

import math
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pipit.credit.ledger import get_or_create_account, post_transaction, require_currency
from pipit.credit.models import TransactionKind
from pipit.errors import DomainError, NotFoundError, RateLimitError
from pipit.gateways.carrier import EndReason
from pipit.pstn.models import CallState, PstnCall, Rate

SECONDS_PER_MINUTE = 60
MAX_CALL_SECONDS = 4 * 60 * SECONDS_PER_MINUTE
MAX_PENDING_TONES = 64
HEARTBEAT_TIMEOUT = timedelta(seconds=30)


class LowBalanceError(DomainError):
    status_code = 402
    code = "low_balance"


class CallInProgressError(DomainError):
    status_code = 409
    code = "dial_out_in_progress"


class CallNotActiveError(DomainError):
    status_code = 409
    code = "call_not_active"


def calculate_charge(duration_seconds: int, per_minute_minor: int) -> int:
    return math.ceil(duration_seconds / SECONDS_PER_MINUTE) * per_minute_minor


async def open_call(session: AsyncSession, user_id: str, call_id: str, rate: Rate) -> PstnCall:
    """Insert the account's one open call, limited to the whole minutes that its balance covers."""
    statement = insert(PstnCall).values(
        user_id=user_id, id=call_id, per_minute_minor=rate.per_minute_minor, heartbeat_at=func.now()
    )
    call = await session.scalar(statement.on_conflict_do_nothing().returning(PstnCall))
    if call is None:
        raise CallInProgressError("The account has an open call, or has used this callId before")
    # Read after the insert, which waits for the previous call's charge to be committed.
    account = await get_or_create_account(session, user_id, rate.currency)
    require_currency(account, rate.currency)
    minute_count = account.balance_minor // rate.per_minute_minor
    if minute_count < 1:
        raise LowBalanceError(
            f"The balance {account.balance_minor} is below the rate {rate.per_minute_minor}"
        )
    call.max_duration_seconds = min(minute_count * SECONDS_PER_MINUTE, MAX_CALL_SECONDS)
    await session.commit()
    return call


async def lock_call(session: AsyncSession, user_id: str, call_id: str) -> PstnCall:
    call = await session.get(
        PstnCall, (user_id, call_id), with_for_update=True, populate_existing=True
    )
    if call is None:
        raise NotFoundError(f"The account has no call {call_id}")
    return call


async def settle_call(session: AsyncSession, call: PstnCall, reason: EndReason) -> None:
    """End the locked `call` and charge its recorded duration, unless it has ended already."""
    if call.state != CallState.ENDED:
        call.state, call.end_reason = CallState.ENDED, reason
        call.sdp_answer, call.pending_tones = None, ""
        call.charge_minor = calculate_charge(call.duration_seconds, call.per_minute_minor)
        if call.charge_minor:
            kind = TransactionKind.CALL_CHARGE
            await post_transaction(session, call.user_id, kind, -call.charge_minor)
    await session.commit()


async def queue_tones(session: AsyncSession, call: PstnCall, tones: str) -> None:
    """Leave `tones` in the locked `call` for the process that supervises it."""
    if call.state != CallState.ACTIVE:
        raise CallNotActiveError(f"Tones need an active call, but its state is {call.state}")
    if len(call.pending_tones + tones) > MAX_PENDING_TONES:
        raise RateLimitError(retry_after_seconds=10)
    call.pending_tones += tones
    await session.commit()


async def settle_abandoned_calls(session: AsyncSession) -> None:
    """Settle the calls of crashed processes. A live process keeps its calls' heartbeats recent."""
    query = (
        select(PstnCall)
        .where(PstnCall.state != CallState.ENDED)
        .where(col(PstnCall.heartbeat_at) < func.now() - HEARTBEAT_TIMEOUT)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while call := (await session.exec(query)).first():
        await settle_call(session, call, EndReason.FAILED)
