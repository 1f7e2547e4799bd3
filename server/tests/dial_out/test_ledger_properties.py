import secrets

from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings
from sqlmodel import select

from pipit.credit.ledger import get_or_create_account
from pipit.credit.models import CreditTransaction
from pipit.credit.purchases import credit_purchase, refund_purchase
from pipit.gateways.carrier import EndReason
from pipit.gateways.store import UnpaidPurchaseError
from pipit.pstn.models import Rate
from pipit.pstn.service import LowBalanceError, lock_call, open_call, settle_call
from pipit.users.models import User

# A purchase is identified by its amount, so that operations often repeat one.
AMOUNTS = strategies.sampled_from([1, 200, 500, 1000])
OPERATIONS = strategies.one_of(
    strategies.tuples(strategies.sampled_from(["credit", "refund"]), AMOUNTS),
    strategies.tuples(
        strategies.just("call"), strategies.integers(1, 300), strategies.integers(0, 600)
    ),
)


def calculate_expected_balance(operations):
    balance, credited, refunded = 0, set(), set()
    for operation in operations:
        match operation:
            case ("credit", amount) if amount not in credited | refunded:
                balance += amount
                credited.add(amount)
            case ("refund", amount):
                balance -= amount if amount in credited - refunded else 0
                refunded.add(amount)
            case ("call", rate, seconds):
                for _ in range(0, seconds, 60):
                    balance -= rate if balance >= rate else 0
    return balance


async def apply_operation(session, user_id, operation):
    match operation:
        case ("credit", amount):
            await credit_purchase(session, "fake", f"{user_id}-{amount}", user_id, amount)
        case ("refund", amount):
            await refund_purchase(session, "fake", f"{user_id}-{amount}")
        case ("call", per_minute_minor, seconds):
            rate = Rate(prefix="44", per_minute_minor=per_minute_minor, currency="USD")
            call = await open_call(session, user_id, secrets.token_hex(4), rate)
            call.duration_seconds = min(seconds, call.max_duration_seconds)
            for reason in (EndReason.HUNG_UP, EndReason.FAILED):
                await settle_call(session, await lock_call(session, user_id, call.id), reason)


@hypothesis_settings(
    max_examples=40,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(operations=strategies.lists(OPERATIONS, min_size=4, max_size=16))
async def test_balance_equals_the_ledger_sum_and_the_model(session, operations):
    user = User(phone_e164=secrets.token_hex(8), phone_hash="", public_identity_key="")
    user_id = user.id
    session.add(user)
    await session.flush()
    await get_or_create_account(session, user_id, "USD")
    await session.commit()

    for operation in operations:
        try:
            await apply_operation(session, user_id, operation)
        except (LowBalanceError, UnpaidPurchaseError):
            await session.rollback()

    account = await get_or_create_account(session, user_id, "USD")
    amounts = await session.exec(select(CreditTransaction.amount_minor).filter_by(user_id=user_id))
    assert account.balance_minor == sum(amounts) == calculate_expected_balance(operations)
