"""Bearer tokens, shared by the HTTP API and the relay."""

from datetime import timedelta

import jwt
from pydantic import SecretStr
from sqlmodel.ext.asyncio.session import AsyncSession

from pipit.clock import get_utc_now
from pipit.errors import DomainError
from pipit.users.models import User

ALGORITHM = "HS256"
# A satellite link carries no SMS, so a phone must be able to return without a new code.
TOKEN_LIFETIME = timedelta(days=365)


class InvalidTokenError(DomainError):
    status_code = 401
    code = "token_invalid"

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class RevokedTokenError(InvalidTokenError):
    code = "token_revoked"


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def create_token(user: User, secret_key: SecretStr) -> str:
    claims = {"sub": user.id, "ver": user.token_version, "exp": get_utc_now() + TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(secret_key), ALGORITHM, headers={"typ": None})


async def authenticate_token(session: AsyncSession, token: str, secret_key: SecretStr) -> User:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret_key),
            [ALGORITHM],
            options={"require": ["sub", "ver", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise InvalidTokenError("The token is missing, malformed or expired") from None
    user = await session.get(User, claims["sub"])
    if user is None:
        raise InvalidTokenError("The token's account does not exist")
    if user.token_version != claims["ver"]:
        raise RevokedTokenError("The token was revoked by a later sign-in or a sign-out")
    return user
