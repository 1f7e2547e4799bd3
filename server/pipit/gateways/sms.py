from typing import Protocol

from pipit.errors import DomainError


class SmsUnavailableError(DomainError):
    status_code = 503
    code = "sms_unavailable"


class SmsGateway(Protocol):
    async def send_code(self, phone_e164: str, code: str) -> None:
        """Send the sign-in `code` to `phone_e164`, or raise SmsUnavailableError."""
