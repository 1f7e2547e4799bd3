import jwt
import pytest

from dev.fakes import FakeSmsGateway
from pipit.gateways import Gateways
from pipit.gateways.app_store import AppStoreGateway, AppStoreSettings
from pipit.gateways.store import InvalidReceiptError, UnpaidPurchaseError
from tests.dial_out.apple_signer import AppleSigner

SETTINGS = AppStoreSettings(app_store_bundle_id="com.example.pipit")
SIGNER = AppleSigner()
GATEWAY = AppStoreGateway(SETTINGS, SIGNER.root_sha256)
TRANSACTION = {
    "transactionId": "2000000123456789",
    "bundleId": "com.example.pipit",
    "productId": "credit_5",
    "quantity": 1,
    "type": "Consumable",
    "environment": "Production",
}


@pytest.fixture
def gateways():
    return Gateways(sms=FakeSmsGateway(), stores={"app-store": GATEWAY})


async def submit_transaction(caller, **changes):
    account_token = (await caller.get_credit())["accountToken"]
    receipt = SIGNER.sign_payload(TRANSACTION | {"appAccountToken": account_token} | changes)
    return await caller.submit_receipt(receipt, store="app-store")


async def post_notification(client, notification_type, signer=SIGNER, **changes):
    data = {"signedTransactionInfo": signer.sign_payload(TRANSACTION | changes)}
    payload = signer.sign_payload({"notificationType": notification_type, "data": data})
    return await client.post("/credit/notifications/app-store", json={"signedPayload": payload})


async def test_transaction_credits_the_pack_times_its_quantity(caller):
    await submit_transaction(caller, quantity=3, price=1)
    assert await caller.list_amounts() == [1500]


async def test_transaction_without_an_account_token_credits_nobody(caller):
    response = await caller.submit_receipt(SIGNER.sign_payload(TRANSACTION), store="app-store")
    assert response.json()["code"] == "purchase_of_other_account"


async def test_repeated_refund_notification_adds_one_ledger_row(caller, client):
    await submit_transaction(caller)
    for _ in range(2):
        assert (await post_notification(client, "REFUND", revocationDate=1)).status_code == 204
    assert await caller.list_amounts() == [500, -500]


async def test_other_notifications_refund_nothing(caller, client):
    await submit_transaction(caller)
    assert (await post_notification(client, "CONSUMPTION_REQUEST")).status_code == 204
    assert (await post_notification(client, "REFUND", environment="Sandbox")).status_code == 204
    assert (await post_notification(client, "REFUND", AppleSigner())).status_code == 400
    assert await caller.list_amounts() == [500]


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        ({"environment": "Sandbox"}, UnpaidPurchaseError),
        ({"revocationDate": 1704067200000}, UnpaidPurchaseError),
        ({"bundleId": "com.example.other"}, InvalidReceiptError),
        ({"productId": "credit_2"}, InvalidReceiptError),
        ({"type": "Non-Consumable"}, InvalidReceiptError),
        ({"signedDate": 0}, InvalidReceiptError),
        ({"signedDate": 10**30}, InvalidReceiptError),
        ({"signedDate": None}, InvalidReceiptError),
    ],
)
async def test_transaction_is_refused(changes, expected_error):
    with pytest.raises(expected_error):
        await GATEWAY.verify_receipt("credit_5", SIGNER.sign_payload(TRANSACTION | changes))


@pytest.mark.parametrize(
    "options", [{"leaf_oid": None}, {"intermediate_oid": None}, {"is_intermediate_ca": False}]
)
async def test_other_certificates_under_the_trusted_root_are_refused(options):
    signer = AppleSigner(**options)
    gateway = AppStoreGateway(SETTINGS, signer.root_sha256)
    with pytest.raises(InvalidReceiptError):
        await gateway.verify_receipt("credit_5", signer.sign_payload(TRANSACTION))


@pytest.mark.parametrize("untrusted_count", [0, 1, 2, 3])
async def test_each_signature_from_the_payload_to_the_root_is_checked(untrusted_count):
    signer = AppleSigner()
    signer.chain[untrusted_count:] = SIGNER.chain[untrusted_count:]
    with pytest.raises(InvalidReceiptError):
        await GATEWAY.verify_receipt("credit_5", signer.sign_payload(TRANSACTION))


@pytest.mark.parametrize("receipt", ["text", jwt.encode(TRANSACTION, None, "none")])
async def test_unsigned_receipt_is_refused(receipt):
    with pytest.raises(InvalidReceiptError):
        await GATEWAY.verify_receipt("credit_5", receipt)
