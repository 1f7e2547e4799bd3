from typing import Protocol


class PushGateway(Protocol):
    async def send_push(self, push_token: str) -> None:
        """Send a push without content, which makes the app connect to the relay."""
