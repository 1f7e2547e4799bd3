"""Short-lived credentials for the operator's coturn, in its `use-auth-secret` scheme."""

import base64
import hmac
from datetime import timedelta

from pipit.clock import get_utc_now
from pipit.settings import Settings, split_list_setting

# An ICE restart allocates again with the credentials from the start of its call.
CREDENTIAL_LIFETIME = timedelta(hours=4)


async def issue_turn_credentials(settings: Settings, user_id: str) -> list[str]:
    """Return `[username, credential, *urls]`, or an empty list if TURN is not configured."""
    if settings.turn_urls is None or settings.turn_secret is None:
        return []
    expires_at = get_utc_now() + CREDENTIAL_LIFETIME
    username = f"{int(expires_at.timestamp())}:{user_id}"
    digest = hmac.digest(
        settings.turn_secret.get_secret_value().encode(), username.encode(), "sha1"
    )
    urls = split_list_setting(settings.turn_urls)
    return [username, base64.b64encode(digest).decode(), *urls]
