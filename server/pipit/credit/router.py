from typing import Annotated

from fastapi import APIRouter, Query
from limits import RateLimitItemPerHour

from pipit.auth.dependencies import CurrentUserDep
from pipit.credit import ledger, purchases
from pipit.credit.models import CreditTransaction
from pipit.credit.schemas import Credit, CreditPack, StoreNotification, TopUpRequest, Transaction
from pipit.dependencies import GatewaysDep, RateLimiterDep, SessionDep, SettingsDep
from pipit.errors import NotFoundError
from pipit.gateways.store import RefundNotifier

TOP_UP_LIMIT = RateLimitItemPerHour(60)
MAX_TRANSACTION_ID = 2**53

router = APIRouter(prefix="/credit", tags=["credit"])


@router.get("")
async def get_credit(
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    gateways: GatewaysDep,
    limit: Annotated[int, Query(ge=0, le=100)] = 10,
    before: Annotated[int | None, Query(ge=0, le=MAX_TRANSACTION_ID)] = None,
) -> Credit:
    """Return the balance, and the newest `limit` transactions with an id below `before`."""
    account = await ledger.get_or_create_account(session, user.id, settings.credit_currency)
    transactions = await ledger.list_transactions(session, user.id, limit, before)
    await session.commit()
    return Credit(
        balance_minor=account.balance_minor,
        currency=account.currency,
        account_token=account.account_token,
        is_dial_out_enabled=gateways.carrier is not None,
        stores=list(gateways.stores),
        packs=[
            CreditPack(product_id=product_id, amount_minor=amount_minor)
            for product_id, amount_minor in settings.credit_packs.items()
        ],
        transactions=[Transaction.model_validate(transaction) for transaction in transactions],
    )


@router.post("/topup", response_model=Transaction)
async def top_up_credit(
    body: TopUpRequest,
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    gateways: GatewaysDep,
    rate_limiter: RateLimiterDep,
) -> CreditTransaction:
    """Credit a store purchase. Submitting it again returns the same transaction."""
    await rate_limiter.enforce_limit(TOP_UP_LIMIT, "topup", user.id)
    return await purchases.redeem_receipt(session, settings, gateways.stores, user.id, body)


@router.post("/notifications/{store_name}", status_code=204)
async def receive_store_notification(
    store_name: str, body: StoreNotification, session: SessionDep, gateways: GatewaysDep
) -> None:
    """Apply a refund that a store reports. The store's signature authenticates the request."""
    store = gateways.stores.get(store_name)
    if not isinstance(store, RefundNotifier):
        raise NotFoundError("This server takes no notifications from that store")
    if purchase_id := store.read_refunded_purchase_id(body.signed_payload):
        await purchases.refund_purchase(session, store_name, purchase_id)
