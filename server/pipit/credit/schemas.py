from datetime import datetime

from pydantic import Field

from pipit.credit.models import TransactionKind
from pipit.schemas import ApiModel


class Transaction(ApiModel):
    id: int
    kind: TransactionKind
    amount_minor: int
    balance_after_minor: int
    created_at: datetime


class CreditPack(ApiModel):
    product_id: str
    amount_minor: int


class Credit(ApiModel):
    balance_minor: int
    currency: str
    account_token: str
    is_dial_out_enabled: bool
    stores: list[str] = Field(description="The stores whose receipts this server verifies")
    packs: list[CreditPack]
    transactions: list[Transaction]


class TopUpRequest(ApiModel):
    store: str = Field(pattern=r"^[a-z-]{1,32}$")
    product_id: str = Field(pattern=r"^[A-Za-z0-9_.]{1,100}$")
    receipt: str = Field(
        pattern=r"^[A-Za-z0-9_-][A-Za-z0-9_.-]*$",
        max_length=20_000,
        description="The App Store's signed transaction, or Google Play's purchase token",
    )


class StoreNotification(ApiModel):
    signed_payload: str
