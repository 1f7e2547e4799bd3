from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from pipit.errors import DomainError, NotFoundError
from pipit.groups.models import GroupRevision
from pipit.users.models import User


class NotGroupAdminError(DomainError):
    status_code = 403
    code = "not_group_admin"


class RevisionConflictError(DomainError):
    status_code = 409
    code = "revision_conflict"


async def find_latest_revision(session: AsyncSession, group_id: str) -> GroupRevision | None:
    revisions = select(GroupRevision).where(GroupRevision.group_id == group_id)
    latest = revisions.order_by(col(GroupRevision.version).desc()).limit(1)
    return (await session.exec(latest)).first()


def require_admin(revision: GroupRevision, user_id: str) -> None:
    # Account deletion can empty admin_ids. Only the phones know which member is next in line.
    if revision.admin_ids and user_id not in revision.admin_ids:
        raise NotGroupAdminError(f"User {user_id} is not an admin of group {revision.group_id}")


async def get_revision(session: AsyncSession, group_id: str, version: int) -> GroupRevision:
    revision = await session.get(GroupRevision, (group_id, version))
    if revision is None:
        raise NotFoundError(f"Group {group_id} has no version {version}")
    return revision


async def get_latest_revision(session: AsyncSession, group_id: str, user_id: str) -> GroupRevision:
    revision = await find_latest_revision(session, group_id)
    if revision is None:
        raise NotFoundError(f"Group {group_id} does not exist")
    require_admin(revision, user_id)
    return revision


async def lock_existing_users(session: AsyncSession, user_ids: list[str]) -> list[str]:
    """Return the `user_ids` that have an account. Their deletion waits for this transaction."""
    query = select(User.id).where(col(User.id).in_(user_ids))
    return list(await session.exec(query.with_for_update(read=True, key_share=True)))


async def commit_revision(session: AsyncSession, revision: GroupRevision, user_id: str) -> None:
    """Store `revision` if it follows the latest one, of which `user_id` must be an admin."""
    latest = await find_latest_revision(session, revision.group_id)
    if latest:
        require_admin(latest, user_id)
    next_version = latest.version + 1 if latest else 1
    if revision.version != next_version:
        raise RevisionConflictError(f"The next version is {next_version}, not {revision.version}")
    # The phone may not know of a deletion, and a deleted admin could never pass the role on.
    revision.admin_ids = await lock_existing_users(session, revision.admin_ids)
    # The primary key decides between concurrent admins.
    inserted_rows = await session.exec(
        insert(GroupRevision)
        .values(revision.model_dump())
        .on_conflict_do_nothing()
        .returning(col(GroupRevision.version))
    )
    if inserted_rows.first() is None:
        raise RevisionConflictError(f"Version {revision.version} already exists")
    await session.commit()


async def remove_admin(session: AsyncSession, user_id: str) -> None:
    """Remove `user_id` from the admin_ids of every revision. The caller commits."""
    admin_ids = col(GroupRevision.admin_ids)
    await session.exec(
        update(GroupRevision)
        .where(admin_ids.contains([user_id]))
        .values(admin_ids=func.array_remove(admin_ids, user_id))
    )
