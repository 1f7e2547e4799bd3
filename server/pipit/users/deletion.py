from pydantic import SecretStr
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from pipit.auth.models import LoginCode
from pipit.auth.service import compute_keyed_hash
from pipit.blobs.service import delete_user_blobs
from pipit.blobs.storage import BlobStorage
from pipit.groups.service import remove_admin
from pipit.users.models import User


async def delete_user(
    session: AsyncSession, storage: BlobStorage, user: User, secret_key: SecretStr
) -> None:
    """Delete every row and file about `user`. Ledger rows remain, without the user id."""
    # First, because it commits: after a later failure the user can still repeat the request.
    await delete_user_blobs(session, storage, user.id)
    phone_hash = compute_keyed_hash(user.phone_e164, secret_key)
    await session.exec(delete(LoginCode).where(col(LoginCode.phone_hash) == phone_hash))
    # Foreign keys cascade to the other tables.
    await session.exec(delete(User).where(col(User.id) == user.id))
    # After the deletion, which waits for a concurrent revision that lists the user.
    await remove_admin(session, user.id)
    await session.commit()
