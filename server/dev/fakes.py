"""Stand-ins for the SMS and push gateways."""

import asyncio
from collections import defaultdict

from pipit.auth.sms_text import format_code_text


class FakeSmsGateway:
    def __init__(self) -> None:
        self.latest_codes: dict[str, str] = {}

    async def send_code(self, phone_e164: str, code: str, locale: str) -> None:
        self.latest_codes[phone_e164] = code
        print(f"[fake SMS] {phone_e164}: {format_code_text(code, locale)}", flush=True)


class FakePushGateway:
    def __init__(self) -> None:
        self.pushed_tokens: list[str] = []
        self._pending_pushes: defaultdict[str, asyncio.Event] = defaultdict(asyncio.Event)

    async def send_push(self, push_token: str) -> None:
        self.pushed_tokens.append(push_token)
        self._pending_pushes[push_token].set()

    async def wait_for_push(self, push_token: str) -> None:
        """Consume the next push. Those sent while nothing waits collapse into one."""
        await self._pending_pushes[push_token].wait()
        self._pending_pushes[push_token].clear()
