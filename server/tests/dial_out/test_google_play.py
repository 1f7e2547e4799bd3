import json
from urllib.parse import parse_qsl

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dev.fakes import FakeSmsGateway
from pipit.credit.purchases import apply_store_refunds
from pipit.gateways import Gateways
from pipit.gateways.environment import add_dial_out_gateways
from pipit.gateways.google_play import GooglePlayGateway, GooglePlaySettings

PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
CLIENT_EMAIL = "pipit@example.iam.gserviceaccount.com"
TOKEN_URL = "https://oauth2.googleapis.com/token"
PURCHASES_PATH = "/androidpublisher/v3/applications/com.example.pipit/purchases/"


class GoogleApiMock:
    """OAuth for service accounts, purchases.products and purchases.voidedpurchases."""

    def __init__(self):
        self.purchases = {}
        self.voided_pages = {None: {}}
        self.acknowledge_status = 204

    def handle_request(self, request):
        if request.url == TOKEN_URL:
            return self.issue_token(dict(parse_qsl(request.content.decode())))
        assert request.url.host == "androidpublisher.googleapis.com"
        assert request.headers["Authorization"] == "Bearer access-token"
        match request.method, request.url.path.removeprefix(PURCHASES_PATH).split("/"):
            case "GET", ["products", "credit_5", "tokens", token] if token in self.purchases:
                return httpx.Response(200, json=self.purchases[token])
            case "POST", ["products", "credit_5", "tokens", "token.1:acknowledge"]:
                if self.acknowledge_status == 204:
                    self.purchases["token.1"]["acknowledgementState"] = 1
                return httpx.Response(self.acknowledge_status)
            case "GET", ["voidedpurchases"]:
                return httpx.Response(200, json=self.voided_pages[request.url.params.get("token")])
        return httpx.Response(400, json={"error": {"code": 400, "message": "Invalid Value"}})

    def issue_token(self, form):
        assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        key = jwt.Key.load(PRIVATE_KEY.public_key(), "RS256")
        claims = jwt.decode(form["assertion"], key, ["RS256"], audience=TOKEN_URL)
        assert claims["iss"] == CLIENT_EMAIL
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        return httpx.Response(200, json={"access_token": "access-token", "expires_in": 3599})


@pytest.fixture
def google():
    return GoogleApiMock()


@pytest.fixture
def gateways(google, tmp_path, monkeypatch):
    pem = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
    key_path = tmp_path / "key.json"
    key_path.write_text(json.dumps({"client_email": CLIENT_EMAIL, "private_key": pem}))
    monkeypatch.setenv("GOOGLE_PLAY_PACKAGE_NAME", "com.example.pipit")
    monkeypatch.setenv("GOOGLE_PLAY_KEY_FILE", str(key_path))
    gateway = GooglePlayGateway(GooglePlaySettings(), httpx.MockTransport(google.handle_request))
    return Gateways(sms=FakeSmsGateway(), stores={"google-play": gateway})


@pytest.fixture
async def purchase(google, caller):
    google.purchases["token.1"] = {
        "kind": "androidpublisher#productPurchase",
        "purchaseState": 0,
        "consumptionState": 0,
        "acknowledgementState": 0,
        "obfuscatedExternalAccountId": (await caller.get_credit())["accountToken"],
    }
    return google.purchases["token.1"]


async def submit_token(caller):
    return await caller.submit_receipt("token.1", store="google-play")


async def test_purchase_is_credited(caller, purchase):
    await submit_token(caller)
    assert await caller.list_amounts() == [500]


async def test_purchase_is_acknowledged(caller, purchase):
    await submit_token(caller)
    assert purchase["acknowledgementState"] == 1


async def test_failed_acknowledgement_is_repeated_without_a_second_credit(caller, purchase, google):
    google.acknowledge_status = 503
    assert (await submit_token(caller)).json()["code"] == "store_unavailable"
    google.acknowledge_status = 204
    assert (await submit_token(caller)).status_code == 200
    assert (purchase["acknowledgementState"], await caller.list_amounts()) == (1, [500])


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"purchaseType": 0}, "purchase_unpaid"),
        ({"purchaseState": 1}, "purchase_unpaid"),
        ({"purchaseState": 2}, "purchase_pending"),
        ({"productId": "credit_2"}, "receipt_invalid"),
        ({"obfuscatedExternalAccountId": "other"}, "purchase_of_other_account"),
    ],
)
async def test_purchase_credits_nothing(caller, purchase, changes, expected_code):
    purchase.update(changes)
    assert (await submit_token(caller)).json()["code"] == expected_code
    assert (purchase["acknowledgementState"], await caller.list_amounts()) == (0, [])


async def test_unknown_token_is_invalid(caller):
    assert (await submit_token(caller)).json()["code"] == "receipt_invalid"


async def test_voided_purchase_on_a_later_page_is_refunded_once(
    caller, purchase, google, session, gateways
):
    await submit_token(caller)
    google.voided_pages = {
        None: {
            "voidedPurchases": [{"purchaseToken": "token.0"}],
            "tokenPagination": {"nextPageToken": "page-2"},
        },
        "page-2": {"voidedPurchases": [{"purchaseToken": "token.1"}]},
    }
    for _ in range(2):
        await apply_store_refunds(session, gateways.stores)
    assert await caller.list_amounts() == [500, -500]


def test_unreadable_key_file_stops_the_server_and_names_the_setting(gateways, monkeypatch):
    monkeypatch.setenv("GOOGLE_PLAY_KEY_FILE", "missing.json")
    with pytest.raises(SystemExit, match="GOOGLE_PLAY_KEY_FILE"):
        add_dial_out_gateways(gateways)
