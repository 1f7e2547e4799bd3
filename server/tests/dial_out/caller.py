import asyncio
import secrets

from tests.polling import wait_until

# A London landline at 0.02 a minute, which the fake carrier leaves ringing.
LANDLINE = "+442079460080"
CALL_ID = "call-1"
CALL_PATH = f"/pstn/calls/{CALL_ID}"


class Caller:
    """One account's requests to the credit and dial-out API."""

    def __init__(self, client, account, carrier=None):
        self.client = client
        self.account = account
        self.carrier = carrier

    async def get(self, path, **params):
        return await self.client.get(path, params=params, headers=self.account.headers)

    async def post(self, path, **body):
        return await self.client.post(path, json=body, headers=self.account.headers)

    async def get_credit(self, **params):
        return (await self.get("/credit", **params)).raise_for_status().json()

    async def list_amounts(self):
        """Return the ledger's amounts, oldest first, which must add up to the balance."""
        credit = await self.get_credit(limit=100)
        amounts = [row["amountMinor"] for row in reversed(credit["transactions"])]
        assert sum(amounts) == credit["balanceMinor"]
        return amounts

    async def create_receipt(self, product_id="credit_5", purchase_id=None):
        account_token = (await self.get_credit())["accountToken"]
        return f"{purchase_id or secrets.token_hex(4)}.{account_token}.{product_id}"

    async def submit_receipt(self, receipt, product_id="credit_5", store="fake"):
        return await self.post("/credit/topup", store=store, productId=product_id, receipt=receipt)

    async def top_up(self):
        (await self.submit_receipt(await self.create_receipt())).raise_for_status()

    async def dial_number(self, phone_e164=LANDLINE, call_id=CALL_ID):
        return await self.post("/pstn/dial", callId=call_id, phoneE164=phone_e164, sdpOffer="v=0")

    async def start_ringing_call(self, phone_e164=LANDLINE):
        """Buy 5.00 of credit, dial, and return the fake carrier's side of the call."""
        await self.top_up()
        (await self.dial_number(phone_e164)).raise_for_status()
        await wait_until(lambda: self.carrier.calls)
        return self.carrier.calls[0]

    async def start_answered_call(self, phone_e164=LANDLINE):
        carrier_call = await self.start_ringing_call(phone_e164)
        carrier_call.answer_call()
        await self.wait_for_status(state="active")
        return carrier_call

    async def hang_up(self):
        return await self.post(f"{CALL_PATH}/hangup")

    async def wait_for_status(self, **expected):
        async with asyncio.timeout(30):
            while True:
                status = (await self.get(CALL_PATH)).json()
                if expected.items() <= status.items():
                    return status
                await asyncio.sleep(0.05)
