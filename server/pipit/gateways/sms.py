from typing import Protocol

from pipit.errors import DomainError


class SmsUnavailableError(DomainError):
    status_code = 503
    code = "sms_unavailable"


class SmsUnconfirmedError(SmsUnavailableError):
    """The gateway received the request and did not answer, so it may have sent the message."""


class SmsUnsupportedError(DomainError):
    code = "sms_unsupported"


class SmsGateway(Protocol):
    async def send_code(self, phone_e164: str, code: str, locale: str) -> None:
        """Send `code` to `phone_e164` in `locale`, or raise one of this module's errors."""
