from collections.abc import Collection
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from pipit.clock import get_utc_now
from pipit.relay.models import DeliveryHint
from pipit.users.models import User

HINT_LIFETIME = timedelta(days=30)


async def save_hints(
    session: AsyncSession, sender_id: str, recipient_ids: Collection[str]
) -> list[str]:
    """Commit a hint for each of `recipient_ids` that has an account, and return those ids."""
    # A fixed order keeps concurrent upserts from deadlocking.
    query = select(User.id).where(col(User.id).in_(recipient_ids)).order_by(User.id)
    known_ids = list(await session.exec(query))
    if known_ids:
        expires_at = get_utc_now() + HINT_LIFETIME
        rows = [
            {"user_id": user_id, "peer_id": sender_id, "expires_at": expires_at}
            for user_id in known_ids
        ]
        await session.exec(
            insert(DeliveryHint)
            .values(rows)
            .on_conflict_do_update(
                index_elements=["user_id", "peer_id"], set_={"expires_at": expires_at}
            )
        )
        await session.commit()
    return known_ids


async def list_hinted_peer_ids(session: AsyncSession, user_id: str) -> list[str]:
    query = select(DeliveryHint.peer_id).where(DeliveryHint.user_id == user_id)
    return list(await session.exec(query))


async def delete_hints(session: AsyncSession, user_id: str, peer_ids: Collection[str]) -> None:
    """Delete in the caller's transaction."""
    await session.exec(
        delete(DeliveryHint).where(
            col(DeliveryHint.user_id) == user_id, col(DeliveryHint.peer_id).in_(peer_ids)
        )
    )


async def delete_expired_hints(session: AsyncSession) -> None:
    await session.exec(delete(DeliveryHint).where(col(DeliveryHint.expires_at) < get_utc_now()))
    await session.commit()
