import base64
import hashlib
from collections.abc import Sequence

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pipit.errors import DomainError, NotFoundError, PayloadTooLargeError
from pipit.users.models import Avatar, User, generate_id

PHONE_HASH_BYTES = 6
MAX_AVATAR_BYTES = 24_000


class InvalidAvatarError(DomainError):
    code = "invalid_avatar"


def hash_phone_number(phone_e164: str) -> str:
    """Return the lookup hash. It is short, so the app compares each result's whole number."""
    digest = hashlib.sha256(phone_e164.encode()).digest()
    return base64.urlsafe_b64encode(digest[:PHONE_HASH_BYTES]).decode()


async def find_users_by_hash(session: AsyncSession, phone_hashes: list[str]) -> Sequence[User]:
    return (await session.exec(select(User).where(col(User.phone_hash).in_(phone_hashes)))).all()


async def find_users_by_id(session: AsyncSession, user_ids: list[str]) -> Sequence[User]:
    return (await session.exec(select(User).where(col(User.id).in_(user_ids)))).all()


async def save_avatar(session: AsyncSession, user: User, image: bytes) -> None:
    if len(image) > MAX_AVATAR_BYTES:
        raise PayloadTooLargeError(f"An avatar must be at most {MAX_AVATAR_BYTES} bytes")
    if image[:4] != b"RIFF" or image[8:12] != b"WEBP":
        raise InvalidAvatarError("An avatar must be a WebP image")
    await session.exec(
        insert(Avatar)
        .values(user_id=user.id, image=image)
        .on_conflict_do_update(index_elements=["user_id"], set_={"image": image})
    )
    user.avatar_ref = generate_id()
    await session.commit()


async def delete_avatar(session: AsyncSession, user: User) -> None:
    await session.exec(delete(Avatar).where(col(Avatar.user_id) == user.id))
    user.avatar_ref = None
    await session.commit()


async def get_avatar_image(session: AsyncSession, user_id: str) -> bytes:
    avatar = await session.get(Avatar, user_id)
    if avatar is None:
        raise NotFoundError(f"User {user_id} has no avatar")
    return avatar.image
