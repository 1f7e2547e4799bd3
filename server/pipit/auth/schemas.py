from pydantic import Field

from pipit.auth.sms_text import FALLBACK_LANGUAGE
from pipit.schemas import ApiModel


class PhoneNumberRequest(ApiModel):
    phone_e164: str = Field(max_length=32, examples=["+12025550142"])


class CodeRequest(PhoneNumberRequest):
    locale: str = Field(
        default=FALLBACK_LANGUAGE, description="A BCP 47 tag, which selects the language of the SMS"
    )


class VerifyRequest(PhoneNumberRequest):
    code: str = Field(pattern=r"^[0-9]{6}$")
    public_identity_key: str = Field(
        pattern=r"^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$",
        description="A 32-byte X25519 public key in canonical base64",
    )
    idempotency_key: str | None = Field(
        default=None,
        pattern=r"^[A-Za-z0-9+/]{24}$",
        description="18 secret random bytes in base64, which allow a retry after a lost response",
    )


class TokenResponse(ApiModel):
    token: str


class VerifyResponse(TokenResponse):
    user_id: str
    display_name: str | None
    avatar_ref: str | None
