import base64
import secrets
from dataclasses import dataclass

ALICE_PHONE = "+12025550101"
BOB_PHONE = "+12025550102"


@dataclass
class Account:
    id: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


async def request_code(client, sms, phone_e164):
    response = await client.post("/auth/code", json={"phoneE164": phone_e164})
    response.raise_for_status()
    return sms.latest_codes[phone_e164]


async def verify_code(client, phone_e164, code):
    key = base64.b64encode(secrets.token_bytes(32)).decode()
    body = {"phoneE164": phone_e164, "code": code, "publicIdentityKey": key}
    return await client.post("/auth/verify", json=body)


async def sign_in_account(client, sms, phone_e164):
    response = await verify_code(client, phone_e164, await request_code(client, sms, phone_e164))
    body = response.raise_for_status().json()
    return Account(body["userId"], body["token"])
