"""Amounts are integers in minor units, which are hundredths of the currency."""

import uuid
from datetime import datetime
from enum import StrEnum

from sqlmodel import BigInteger, Field, SQLModel, String

from pipit.clock import get_utc_now


class TransactionKind(StrEnum):
    TOPUP = "topup"
    CALL_CHARGE = "call_charge"
    REFUND = "refund"


class CreditAccount(SQLModel, table=True):
    __tablename__ = "credit_account"

    user_id: str = Field(primary_key=True, foreign_key="user_account.id", ondelete="CASCADE")
    balance_minor: int = Field(default=0, sa_type=BigInteger)
    currency: str
    # The app hands this to the store, which binds a purchase to the account.
    account_token: str = Field(default_factory=lambda: str(uuid.uuid4()))


class CreditTransaction(SQLModel, table=True):
    """A ledger row. It outlives its account, so it holds nothing else that identifies a person."""

    __tablename__ = "credit_transaction"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    user_id: str | None = Field(foreign_key="user_account.id", ondelete="SET NULL", index=True)
    kind: TransactionKind = Field(sa_type=String)
    amount_minor: int = Field(sa_type=BigInteger)
    balance_after_minor: int = Field(sa_type=BigInteger)
    currency: str
    created_at: datetime = Field(default_factory=get_utc_now)


class StorePurchase(SQLModel, table=True):
    """A credited purchase or, without `transaction_id`, one that was refunded before that."""

    __tablename__ = "store_purchase"

    store: str = Field(primary_key=True)
    purchase_id: str = Field(primary_key=True)
    user_id: str | None = Field(
        default=None, foreign_key="user_account.id", ondelete="CASCADE", index=True
    )
    transaction_id: int | None = Field(
        default=None, foreign_key="credit_transaction.id", sa_type=BigInteger
    )
    is_refunded: bool = False
