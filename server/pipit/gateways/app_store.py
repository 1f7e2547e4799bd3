"""Verifies the App Store's signed transactions and version 2 server notifications, offline."""

import base64
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.hazmat.primitives.hashes import SHA256

from pipit.gateways.store import InvalidReceiptError, Purchase, UnpaidPurchaseError
from pipit.settings import EnvironmentSettings

APPLE_ROOT_CA_G3_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
# Apple's root also issues developers' certificates, which lack these two extensions.
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    InvalidSignature,
    UnsupportedAlgorithm,
    KeyError,
    OSError,
    OverflowError,
    TypeError,
    ValueError,
)


class AppStoreSettings(EnvironmentSettings):
    app_store_bundle_id: str


def verify_certificate_chain(
    encoded_chain: list[str], root_sha256: str, signed_at: datetime
) -> EllipticCurvePublicKey:
    """Return the leaf's public key, or raise one of VERIFICATION_ERRORS."""
    chain = [x509.load_der_x509_certificate(base64.b64decode(item)) for item in encoded_chain]
    leaf, intermediate, root = chain
    if root.fingerprint(SHA256()).hex() != root_sha256:
        raise ValueError("The root certificate is not trusted")
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise ValueError("The intermediate certificate is not a CA")
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
    for certificate in chain:
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise ValueError("A certificate was not valid at signedDate")
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise ValueError("The leaf certificate has no elliptic curve key")
    return public_key


class AppStoreGateway:
    def __init__(
        self, settings: AppStoreSettings, root_sha256: str = APPLE_ROOT_CA_G3_SHA256
    ) -> None:
        self._bundle_id = settings.app_store_bundle_id
        self._root_sha256 = root_sha256

    async def verify_receipt(self, product_id: str, receipt: str) -> Purchase:
        transaction = self._decode_transaction(receipt)
        if (transaction.get("productId"), transaction.get("type")) != (product_id, "Consumable"):
            raise InvalidReceiptError(f"The transaction is not for the consumable {product_id}")
        if transaction["environment"] != "Production":
            raise UnpaidPurchaseError("The transaction is not from the production environment")
        if "revocationDate" in transaction:
            raise UnpaidPurchaseError("The transaction was refunded")
        return Purchase(
            id=transaction["transactionId"],
            product_id=product_id,
            quantity=transaction["quantity"],
            account_token=transaction.get("appAccountToken"),
        )

    def read_refunded_purchase_id(self, signed_payload: str) -> str | None:
        notification = self._decode_signed_data(signed_payload)
        if notification.get("notificationType") != "REFUND":
            return None
        transaction = self._decode_transaction(notification["data"]["signedTransactionInfo"])
        return transaction["transactionId"] if transaction["environment"] == "Production" else None

    def _decode_transaction(self, signed_transaction: str) -> dict[str, Any]:
        transaction = self._decode_signed_data(signed_transaction)
        if transaction.get("bundleId") != self._bundle_id:
            raise InvalidReceiptError(f"The transaction's bundleId is not {self._bundle_id}")
        return transaction

    def _decode_signed_data(self, signed_data: str) -> dict[str, Any]:
        try:
            unverified = jwt.decode_complete(signed_data, options={"verify_signature": False})
            signed_at = datetime.fromtimestamp(unverified["payload"]["signedDate"] / 1000, UTC)
            encoded_chain = unverified["header"]["x5c"]
            public_key = verify_certificate_chain(encoded_chain, self._root_sha256, signed_at)
            return jwt.decode(signed_data, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])
        except VERIFICATION_ERRORS as error:
            raise InvalidReceiptError("The data is not signed by the App Store") from error
