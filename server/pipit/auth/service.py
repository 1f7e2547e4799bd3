import hashlib
import hmac
import math
import secrets
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pipit.auth.models import LoginCode
from pipit.auth.schemas import VerifyRequest
from pipit.clock import get_utc_now
from pipit.errors import DomainError, RateLimitError
from pipit.users.models import User
from pipit.users.service import hash_phone_number

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
LOCK_DURATION = timedelta(minutes=5)


class WrongCodeError(DomainError):
    code = "wrong_code"


class ExpiredCodeError(DomainError):
    code = "code_expired"


class TooManyWrongCodesError(RateLimitError):
    code = "too_many_wrong_codes"


def compute_keyed_hash(text: str, secret_key: SecretStr) -> str:
    return hmac.digest(secret_key.get_secret_value().encode(), text.encode(), hashlib.sha256).hex()


def raise_if_locked(login_code: LoginCode | None) -> None:
    now = get_utc_now()
    if login_code and login_code.locked_until and login_code.locked_until > now:
        raise TooManyWrongCodesError(math.ceil((login_code.locked_until - now).total_seconds()))


async def create_code(session: AsyncSession, phone_e164: str, secret_key: SecretStr) -> str:
    """Replace the code of `phone_e164`, keeping its count of wrong attempts."""
    phone_hash = compute_keyed_hash(phone_e164, secret_key)
    raise_if_locked(await session.get(LoginCode, phone_hash))
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": compute_keyed_hash(f"{phone_e164}:{code}", secret_key),
        "expires_at": get_utc_now() + CODE_LIFETIME,
    }
    await session.exec(
        insert(LoginCode)
        .values(phone_hash=phone_hash, **values)
        .on_conflict_do_update(index_elements=["phone_hash"], set_=values)
    )
    await session.commit()
    return code


async def consume_code(
    session: AsyncSession, request: VerifyRequest, secret_key: SecretStr
) -> bool:
    """Invalidate a correct code in the caller's transaction, or count a wrong one and raise.

    Return whether `request` is a retry of the one that has already consumed the code.
    """
    # The row lock serialises concurrent attempts, so each one is counted.
    login_code = await session.get(
        LoginCode, compute_keyed_hash(request.phone_e164, secret_key), with_for_update=True
    )
    raise_if_locked(login_code)
    if login_code is None or login_code.expires_at <= get_utc_now():
        raise ExpiredCodeError("The number has no unexpired code")
    code_hash = compute_keyed_hash(f"{request.phone_e164}:{request.code}", secret_key)
    request_hash = compute_keyed_hash(request.model_dump_json(), secret_key)
    if hmac.compare_digest(login_code.code_hash, request_hash):
        return True
    if hmac.compare_digest(login_code.code_hash, code_hash):
        if request.idempotency_key:
            login_code.code_hash = request_hash
            login_code.failed_attempt_count = 0
        else:
            await session.delete(login_code)
        return False
    login_code.failed_attempt_count += 1
    if login_code.failed_attempt_count % MAX_FAILED_ATTEMPTS == 0:
        login_code.locked_until = get_utc_now() + LOCK_DURATION
    await session.commit()
    raise_if_locked(login_code)
    raise WrongCodeError("The code does not match")


async def sign_in_user(session: AsyncSession, phone_e164: str, public_identity_key: str) -> User:
    """Create the account of `phone_e164`, or move it to the phone that holds the given key."""
    query = select(User).where(User.phone_e164 == phone_e164).with_for_update()
    user = (await session.exec(query)).first()
    if user is None:
        user = User(
            phone_e164=phone_e164,
            phone_hash=hash_phone_number(phone_e164),
            public_identity_key=public_identity_key,
        )
        session.add(user)
    else:
        user.public_identity_key = public_identity_key
        revoke_tokens(user)
    await session.commit()
    return user


async def redeem_code(session: AsyncSession, request: VerifyRequest, secret_key: SecretStr) -> User:
    """Sign in. A retry revokes no token, because it can arrive after a later one has succeeded."""
    is_retry = await consume_code(session, request, secret_key)
    if not is_retry:
        return await sign_in_user(session, request.phone_e164, request.public_identity_key)
    user = (await session.exec(select(User).where(User.phone_e164 == request.phone_e164))).first()
    await session.commit()
    if user is None:
        raise ExpiredCodeError("The account that used the code is deleted")
    return user


def revoke_tokens(user: User) -> None:
    user.token_version += 1
    user.push_token = None


async def delete_expired_codes(session: AsyncSession) -> None:
    # A row outlives its code by LOCK_DURATION, so that the clean-up never ends a lock early.
    threshold = get_utc_now() - LOCK_DURATION
    await session.exec(delete(LoginCode).where(col(LoginCode.expires_at) < threshold))
    await session.commit()
