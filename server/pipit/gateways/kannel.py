"""SMS through Kannel's HTTP interface."""

import httpx
from pydantic import HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from pipit.gateways.sms import SmsUnavailableError

REQUEST_TIMEOUT_SECONDS = 10


class KannelSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    kannel_url: HttpUrl
    kannel_username: str
    kannel_password: SecretStr
    kannel_sender: str = "Pipit"


class KannelSmsGateway:
    def __init__(self, settings: KannelSettings) -> None:
        self._settings = settings

    async def send_code(self, phone_e164: str, code: str) -> None:
        # Headers and a body keep the password and the code out of logged URLs.
        headers = {
            "Content-Type": "text/plain",
            "X-Kannel-Username": self._settings.kannel_username,
            "X-Kannel-Password": self._settings.kannel_password.get_secret_value(),
            "X-Kannel-From": self._settings.kannel_sender,
            "X-Kannel-To": phone_e164,
        }
        try:
            async with httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS) as client:
                response = await client.post(
                    str(self._settings.kannel_url),
                    headers=headers,
                    content=f"Your Pipit code is {code}",
                )
            response.raise_for_status()
        except httpx.HTTPError as error:
            raise SmsUnavailableError("The SMS gateway did not accept the message") from error
