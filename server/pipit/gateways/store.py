"""The interfaces to the app stores that sell credit packs."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Protocol, runtime_checkable

from pipit.errors import DomainError


class InvalidReceiptError(DomainError):
    code = "receipt_invalid"


class UnpaidPurchaseError(DomainError):
    """An authentic purchase that will never be credited: free, cancelled or refunded."""

    code = "purchase_unpaid"


class PendingPurchaseError(DomainError):
    status_code = 409
    code = "purchase_pending"


class StoreUnavailableError(DomainError):
    status_code = 503
    code = "store_unavailable"


@dataclass(frozen=True)
class Purchase:
    id: str
    product_id: str
    quantity: int
    account_token: str | None
    needs_acknowledgement: bool = False


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, product_id: str, receipt: str) -> Purchase:
        """Return the paid purchase that `receipt` proves, or raise one of this module's errors."""


@runtime_checkable
class PurchaseAcknowledger(Protocol):
    """A store that refunds a purchase unless the seller acknowledges it."""

    async def acknowledge_purchase(self, purchase: Purchase) -> None: ...


@runtime_checkable
class RefundFeed(Protocol):
    """A store that must be polled for refunds."""

    async def list_refunded_purchase_ids(self) -> list[str]: ...


@runtime_checkable
class RefundNotifier(Protocol):
    """A store that posts signed notifications."""

    def read_refunded_purchase_id(self, signed_payload: str) -> str | None:
        """Return None if the authentic `signed_payload` is not the refund of a paid purchase."""


# Keyed by the name that the app's billing adapter sends as `store`.
Stores = Mapping[str, ReceiptVerifier]
