"""Signs data as the App Store does, with a generated certificate chain."""

import base64
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

# The certificates have expired since this date, as those of an old transaction have.
SIGNED_AT = datetime(2024, 1, 1, tzinfo=UTC)


def issue_certificate(common_name, issuer, is_ca, marker_oid=None):
    """Return a (certificate, key) pair. `issuer` is such a pair, or None for a root."""
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={common_name}")
    issuer_name, issuer_key = (issuer[0].subject, issuer[1]) if issuer else (subject, key)
    builder = x509.CertificateBuilder(
        issuer_name=issuer_name,
        subject_name=subject,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=SIGNED_AT - timedelta(days=1),
        not_valid_after=SIGNED_AT + timedelta(days=1),
    ).add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, SHA256()), key


class AppleSigner:
    def __init__(
        self,
        leaf_oid="1.2.840.113635.100.6.11.1",
        intermediate_oid="1.2.840.113635.100.6.2.1",
        is_intermediate_ca=True,
    ):
        root = issue_certificate("Root", None, True)
        intermediate = issue_certificate("Intermediate", root, is_intermediate_ca, intermediate_oid)
        leaf_certificate, self.key = issue_certificate("Leaf", intermediate, False, leaf_oid)
        self.chain = [leaf_certificate, intermediate[0], root[0]]

    @property
    def root_sha256(self):
        return self.chain[-1].fingerprint(SHA256()).hex()

    def sign_payload(self, payload):
        x5c = [base64.b64encode(item.public_bytes(Encoding.DER)).decode() for item in self.chain]
        claims = {"signedDate": int(SIGNED_AT.timestamp() * 1000)} | payload
        return jwt.encode(claims, jwt.Key.load(self.key, "ES256"), "ES256", headers={"x5c": x5c})
