"""Verifies purchases through the Google Play Developer API, version 3."""

import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from typing import Annotated
from urllib.parse import quote

import httpx
import jwt
from pydantic import BaseModel, BeforeValidator, Field, SecretStr
from pydantic_settings import NoDecode

from pipit.gateways.store import (
    InvalidReceiptError,
    PendingPurchaseError,
    Purchase,
    StoreUnavailableError,
    UnpaidPurchaseError,
)
from pipit.settings import EnvironmentSettings

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
TOKEN_URL = "https://oauth2.googleapis.com/token"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME_SECONDS = 600
REQUEST_TIMEOUT_SECONDS = 10
STATE_PURCHASED = 0
STATE_PENDING = 2
UNKNOWN_TOKEN_STATUSES = {400, 404, 410}


class ServiceAccountKey(BaseModel):
    client_email: str
    private_key: SecretStr


def read_key_file(path: str) -> ServiceAccountKey:
    try:
        return ServiceAccountKey.model_validate_json(Path(path).read_bytes())
    except (OSError, ValueError):
        raise ValueError("must be the path of a service account's JSON key") from None


class GooglePlaySettings(EnvironmentSettings):
    google_play_package_name: str = Field(pattern=r"^[A-Za-z0-9_.]+$")
    google_play_key_file: Annotated[ServiceAccountKey, NoDecode, BeforeValidator(read_key_file)]


def build_purchase_path(product_id: str, purchase_token: str) -> str:
    return f"products/{quote(product_id, safe='')}/tokens/{quote(purchase_token, safe='')}"


class GooglePlayGateway:
    def __init__(
        self, settings: GooglePlaySettings, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        self._base_url = f"{API_URL}/applications/{settings.google_play_package_name}/purchases/"
        self._key = settings.google_play_key_file
        self._transport = transport

    async def verify_receipt(self, product_id: str, receipt: str) -> Purchase:
        async with self._open_client() as client:
            response = await client.get(build_purchase_path(product_id, receipt))
            if response.status_code in UNKNOWN_TOKEN_STATUSES:
                raise InvalidReceiptError("Google Play does not know the purchase token")
            resource = response.raise_for_status().json()
        if resource.get("productId", product_id) != product_id:
            raise InvalidReceiptError(f"The purchase is not for the product {product_id}")
        if resource["purchaseState"] == STATE_PENDING:
            raise PendingPurchaseError("The purchase has not been paid yet")
        # purchaseType is absent from a paid purchase, and 0 in a test purchase.
        if resource["purchaseState"] != STATE_PURCHASED or "purchaseType" in resource:
            raise UnpaidPurchaseError("The purchase was cancelled, or was free")
        return Purchase(
            id=receipt,
            product_id=product_id,
            quantity=resource.get("quantity", 1),
            account_token=resource.get("obfuscatedExternalAccountId"),
            needs_acknowledgement=not resource["acknowledgementState"],
        )

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        path = f"{build_purchase_path(purchase.product_id, purchase.id)}:acknowledge"
        async with self._open_client() as client:
            (await client.post(path, json={})).raise_for_status()

    async def list_refunded_purchase_ids(self) -> list[str]:
        """Return the purchases that were voided in the last 30 days."""
        purchase_ids: list[str] = []
        params: dict[str, str] = {}
        async with self._open_client() as client:
            while True:
                response = await client.get("voidedpurchases", params=params)
                page = response.raise_for_status().json()
                purchase_ids += [item["purchaseToken"] for item in page.get("voidedPurchases", [])]
                page_token = page.get("tokenPagination", {}).get("nextPageToken")
                if not page_token:
                    return purchase_ids
                params = {"token": page_token}

    @asynccontextmanager
    async def _open_client(self) -> AsyncIterator[httpx.AsyncClient]:
        """Yield an authorized client, and convert its errors to StoreUnavailableError."""
        try:
            async with httpx.AsyncClient(
                base_url=self._base_url, timeout=REQUEST_TIMEOUT_SECONDS, transport=self._transport
            ) as client:
                client.headers["Authorization"] = f"Bearer {await self._fetch_access_token(client)}"
                yield client
        except httpx.HTTPError as error:
            raise StoreUnavailableError("The Google Play Developer API request failed") from error

    async def _fetch_access_token(self, client: httpx.AsyncClient) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._key.client_email,
            "scope": OAUTH_SCOPE,
            "aud": TOKEN_URL,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        signing_key = jwt.Key.load(self._key.private_key.get_secret_value(), "RS256")
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, signing_key, "RS256"),
        }
        response = await client.post(TOKEN_URL, data=form)
        return str(response.raise_for_status().json()["access_token"])
