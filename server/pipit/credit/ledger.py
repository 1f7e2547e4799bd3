"""The only code that changes a balance. The caller commits."""

from collections.abc import Sequence

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pipit.credit.models import CreditAccount, CreditTransaction, TransactionKind
from pipit.errors import DomainError


class CurrencyMismatchError(DomainError):
    status_code = 409
    code = "currency_mismatch"


def require_currency(account: CreditAccount, currency: str) -> None:
    if account.currency != currency:
        raise CurrencyMismatchError(f"The account is in {account.currency}, not in {currency}")


async def get_or_create_account(
    session: AsyncSession, user_id: str, currency: str
) -> CreditAccount:
    values = CreditAccount(user_id=user_id, currency=currency).model_dump()
    await session.exec(insert(CreditAccount).values(values).on_conflict_do_nothing())
    return await session.get_one(CreditAccount, user_id, populate_existing=True)


async def post_transaction(
    session: AsyncSession, user_id: str, kind: TransactionKind, amount_minor: int
) -> CreditTransaction:
    """Add a ledger row, and add the signed `amount_minor` to the balance under a row lock."""
    account = await session.get_one(
        CreditAccount, user_id, with_for_update=True, populate_existing=True
    )
    account.balance_minor += amount_minor
    transaction = CreditTransaction(
        user_id=user_id,
        kind=kind,
        amount_minor=amount_minor,
        balance_after_minor=account.balance_minor,
        currency=account.currency,
    )
    session.add(transaction)
    await session.flush()
    return transaction


async def list_transactions(
    session: AsyncSession, user_id: str, limit: int, before_id: int | None
) -> Sequence[CreditTransaction]:
    """Return up to `limit` rows with an id below `before_id`, newest first."""
    query = select(CreditTransaction).where(CreditTransaction.user_id == user_id)
    if before_id is not None:
        query = query.where(col(CreditTransaction.id) < before_id)
    query = query.order_by(col(CreditTransaction.id).desc()).limit(limit)
    return (await session.exec(query)).all()
