"""Turns store purchases and refunds into ledger rows, each at most once."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from pipit.credit.ledger import get_or_create_account, post_transaction, require_currency
from pipit.credit.models import CreditTransaction, StorePurchase, TransactionKind
from pipit.credit.schemas import TopUpRequest
from pipit.errors import DomainError
from pipit.gateways.store import (
    InvalidReceiptError,
    PurchaseAcknowledger,
    RefundFeed,
    Stores,
    UnpaidPurchaseError,
)
from pipit.settings import CreditSettings


class StoreDisabledError(DomainError):
    status_code = 403
    code = "top_up_disabled"


class ForeignPurchaseError(DomainError):
    status_code = 403
    code = "purchase_of_other_account"


async def redeem_receipt(
    session: AsyncSession,
    settings: CreditSettings,
    stores: Stores,
    user_id: str,
    request: TopUpRequest,
) -> CreditTransaction:
    store = stores.get(request.store)
    if store is None:
        raise StoreDisabledError(f"This server does not accept purchases from {request.store}")
    if request.product_id not in settings.credit_packs:
        raise InvalidReceiptError(f"productId {request.product_id} is not a credit pack")
    account = await get_or_create_account(session, user_id, settings.credit_currency)
    require_currency(account, settings.credit_currency)
    # Releases the database connection while the store responds.
    await session.commit()

    purchase = await store.verify_receipt(request.product_id, request.receipt)
    if (purchase.account_token or "").lower() != account.account_token:
        raise ForeignPurchaseError("The purchase was made for another account")
    amount_minor = settings.credit_packs[purchase.product_id] * purchase.quantity
    transaction = await credit_purchase(session, request.store, purchase.id, user_id, amount_minor)
    # If this fails, the app keeps the purchase and submits it again.
    if purchase.needs_acknowledgement and isinstance(store, PurchaseAcknowledger):
        await store.acknowledge_purchase(purchase)
    return transaction


async def lock_purchase(session: AsyncSession, store_name: str, purchase_id: str) -> StorePurchase:
    values = StorePurchase(store=store_name, purchase_id=purchase_id).model_dump()
    await session.exec(insert(StorePurchase).values(values).on_conflict_do_nothing())
    return await session.get_one(
        StorePurchase, (store_name, purchase_id), with_for_update=True, populate_existing=True
    )


async def credit_purchase(
    session: AsyncSession, store_name: str, purchase_id: str, user_id: str, amount_minor: int
) -> CreditTransaction:
    """Credit a verified purchase. A repeated call returns the first call's ledger row."""
    purchase = await lock_purchase(session, store_name, purchase_id)
    if purchase.is_refunded:
        raise UnpaidPurchaseError("The purchase was refunded")
    if purchase.transaction_id is None:
        transaction = await post_transaction(session, user_id, TransactionKind.TOPUP, amount_minor)
        purchase.user_id, purchase.transaction_id = user_id, transaction.id
    else:
        transaction = await session.get_one(CreditTransaction, purchase.transaction_id)
    await session.commit()
    return transaction


async def refund_purchase(session: AsyncSession, store_name: str, purchase_id: str) -> None:
    """Debit a credited purchase, even below zero. One that is not credited yet never will be."""
    purchase = await lock_purchase(session, store_name, purchase_id)
    if purchase.user_id is not None and not purchase.is_refunded:
        top_up = await session.get_one(CreditTransaction, purchase.transaction_id)
        amount_minor = -top_up.amount_minor
        await post_transaction(session, purchase.user_id, TransactionKind.REFUND, amount_minor)
    purchase.is_refunded = True
    await session.commit()


async def apply_store_refunds(session: AsyncSession, stores: Stores) -> None:
    for store_name, store in stores.items():
        if isinstance(store, RefundFeed):
            for purchase_id in await store.list_refunded_purchase_ids():
                await refund_purchase(session, store_name, purchase_id)
