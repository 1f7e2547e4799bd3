"""Stand-ins for the SMS and push gateways."""


class FakeSmsGateway:
    def __init__(self) -> None:
        self.latest_codes: dict[str, str] = {}

    async def send_code(self, phone_e164: str, code: str) -> None:
        self.latest_codes[phone_e164] = code
        print(f"[fake SMS] {phone_e164}: your Pipit code is {code}", flush=True)


class FakePushGateway:
    def __init__(self) -> None:
        self.pushed_tokens: list[str] = []

    async def send_push(self, push_token: str) -> None:
        self.pushed_tokens.append(push_token)
