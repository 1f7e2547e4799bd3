"""SMS through Kannel's HTTP interface."""

import logging
from datetime import timedelta

import httpx
from pydantic import HttpUrl, SecretStr

from pipit.auth.service import CODE_LIFETIME
from pipit.auth.sms_text import format_code_text
from pipit.gateways.sms import SmsUnavailableError, SmsUnconfirmedError, SmsUnsupportedError
from pipit.settings import EnvironmentSettings

logger = logging.getLogger(__name__)

REQUEST_TIMEOUT_SECONDS = 10
QUEUED_PREFIX = "3: Queued"
NOT_ROUTABLE_PREFIX = "Not routable"
GSM_CODING = "0"
UCS2_CODING = "2"


class KannelSettings(EnvironmentSettings):
    kannel_url: HttpUrl
    kannel_username: str
    kannel_password: SecretStr
    kannel_sender: str = "Pipit"


class KannelSmsGateway:
    def __init__(self, settings: KannelSettings) -> None:
        self._settings = settings

    async def send_code(self, phone_e164: str, code: str, locale: str) -> None:
        try:
            response = await self._post_message(phone_e164, format_code_text(code, locale))
        except (httpx.ConnectError, httpx.ConnectTimeout) as error:
            logger.error("Kannel is unreachable")
            raise SmsUnavailableError("The SMS gateway is unreachable") from error
        except httpx.HTTPError as error:
            logger.error("Kannel did not answer")
            raise SmsUnconfirmedError("The SMS gateway did not answer") from error
        if response.text.startswith(NOT_ROUTABLE_PREFIX):
            raise SmsUnsupportedError("The SMS gateway has no route to phoneE164")
        if not response.is_success:
            logger.error("Kannel refused a message with status %d", response.status_code)
            raise SmsUnavailableError("The SMS gateway did not accept the message")
        if response.text.startswith(QUEUED_PREFIX):
            logger.warning("Kannel queued a message because its SMSC is disconnected")

    async def _post_message(self, phone_e164: str, text: str) -> httpx.Response:
        # Headers and a body keep the password and the code out of logged URLs.
        headers = {
            "Content-Type": "text/plain; charset=UTF-8",
            "X-Kannel-Coding": GSM_CODING if text.isascii() else UCS2_CODING,
            "X-Kannel-Username": self._settings.kannel_username,
            "X-Kannel-Password": self._settings.kannel_password.get_secret_value(),
            "X-Kannel-From": self._settings.kannel_sender,
            "X-Kannel-To": phone_e164,
            "X-Kannel-Validity": str(CODE_LIFETIME // timedelta(minutes=1)),
        }
        async with httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False) as client:
            return await client.post(str(self._settings.kannel_url), headers=headers, content=text)
