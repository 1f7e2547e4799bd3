"""Stand-ins for the carrier and the app stores, and made-up rates."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import replace
from pathlib import Path

from pydantic_settings import BaseSettings
from sqlalchemy import NullPool
from sqlmodel import create_engine, select

from pipit.database import parse_database_url
from pipit.gateways import Gateways
from pipit.gateways.carrier import (
    Answered,
    CallRequest,
    CarrierEvent,
    Ended,
    EndReason,
    MediaStarted,
    Ringing,
)
from pipit.gateways.environment import add_dial_out_gateways
from pipit.gateways.store import InvalidReceiptError, Purchase
from pipit.pstn.import_rates import replace_rates
from pipit.pstn.models import Rate
from pipit.pstn.rate_file import parse_rate_file
from pipit.settings import CreditSettings

SAMPLE_RATES_PATH = Path(__file__).with_name("sample_rates.csv")
ANSWER_DELAY_SECONDS = 2
BUSY_SUFFIX = "86"
UNANSWERED_SUFFIX = "80"


class FakeCarrierCall:
    def __init__(self, request: CallRequest) -> None:
        self.request = request
        self.events: asyncio.Queue[CarrierEvent] = asyncio.Queue()
        self.tones = ""
        self.is_hung_up = False

    def answer_call(self) -> None:
        self.events.put_nowait(MediaStarted())
        self.events.put_nowait(Answered())

    async def receive_event(self) -> CarrierEvent:
        return await self.events.get()

    async def send_tone(self, tone: str) -> None:
        self.tones += tone
        print(f"[fake carrier] tones: {self.tones}", flush=True)


class FakeCarrierGateway:
    """Answers after 2 s, without audio, unless the number has one of the suffixes above."""

    def __init__(self) -> None:
        self.calls: list[FakeCarrierCall] = []

    @asynccontextmanager
    async def place_call(self, request: CallRequest) -> AsyncIterator[FakeCarrierCall]:
        call = FakeCarrierCall(request)
        self.calls.append(call)
        call.events.put_nowait(Ringing())
        if request.callee_e164.endswith(BUSY_SUFFIX):
            call.events.put_nowait(Ended(EndReason.BUSY))
        elif not request.callee_e164.endswith(UNANSWERED_SUFFIX):
            asyncio.get_running_loop().call_later(ANSWER_DELAY_SECONDS, call.answer_call)
        try:
            yield call
        finally:
            call.is_hung_up = True
            print("[fake carrier] hung up", flush=True)


class FakeStoreGateway:
    """Accepts the receipts of dev/fakes/billing.js: PURCHASE_ID.ACCOUNT_TOKEN.PRODUCT_ID."""

    async def verify_receipt(self, product_id: str, receipt: str) -> Purchase:
        match receipt.split(".", 2):
            case [purchase_id, account_token, paid_product_id] if paid_product_id == product_id:
                return Purchase(purchase_id, product_id, quantity=1, account_token=account_token)
        raise InvalidReceiptError(f"The receipt is not a fake receipt for {product_id}")


class FakeGatewaySettings(BaseSettings):
    """Set either to false to see the app as it is on a server without that gateway."""

    fake_carrier: bool = True
    fake_store: bool = True


def add_dev_dial_out_gateways(gateways: Gateways) -> Gateways:
    """Add the fakes. A real carrier that the environment configures replaces the fake one."""
    settings = FakeGatewaySettings()
    gateways = add_dial_out_gateways(gateways)
    if settings.fake_carrier and gateways.carrier is None:
        gateways = replace(gateways, carrier=FakeCarrierGateway())
    if settings.fake_store:
        gateways = replace(gateways, stores={**gateways.stores, "fake": FakeStoreGateway()})
    return gateways


def load_sample_rates(settings: CreditSettings) -> None:
    """Import the sample rates, unless the database has rates."""
    engine = create_engine(parse_database_url(settings.database_url), poolclass=NullPool)
    with engine.connect() as connection:
        has_rates = connection.execute(select(Rate).limit(1)).first() is not None
    if not has_rates:
        rates = parse_rate_file(SAMPLE_RATES_PATH.read_bytes(), settings.credit_currency)
        replace_rates(settings.database_url, rates)
