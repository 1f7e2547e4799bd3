from typing import Annotated

from fastapi import APIRouter, Path
from limits import RateLimitItemPerHour

from pipit.auth.dependencies import CurrentUserDep
from pipit.dependencies import RateLimiterDep, SessionDep
from pipit.groups import service
from pipit.groups.models import GroupRevision
from pipit.groups.schemas import LatestRevision, RevisionCreate, RevisionHash

REVISION_LIMIT = RateLimitItemPerHour(600)

GroupId = Annotated[str, Path(pattern=r"^[0-9a-f]{12}$")]
Version = Annotated[int, Path(ge=1, lt=2**31)]

router = APIRouter(prefix="/groups/{group_id}/revisions", tags=["groups"])


@router.get("/latest", response_model=LatestRevision)
async def get_latest_revision(
    group_id: GroupId, user: CurrentUserDep, session: SessionDep
) -> GroupRevision:
    """Return the latest revision, to a user who may commit the next one."""
    return await service.get_latest_revision(session, group_id, user.id)


@router.get("/{version}", response_model=RevisionHash)
async def get_revision_hash(
    group_id: GroupId, version: Version, user: CurrentUserDep, session: SessionDep
) -> GroupRevision:
    """Return the hash against which a phone checks a state that it received."""
    return await service.get_revision(session, group_id, version)


@router.put("/{version}", status_code=204)
async def commit_revision(
    group_id: GroupId,
    version: Version,
    body: RevisionCreate,
    user: CurrentUserDep,
    session: SessionDep,
    rate_limiter: RateLimiterDep,
) -> None:
    """Accept only the next version, from an admin of the latest one. Version 1 creates a group."""
    await rate_limiter.enforce_limit(REVISION_LIMIT, "group-revision", user.id)
    revision = GroupRevision(group_id=group_id, version=version, **body.model_dump())
    await service.commit_revision(session, revision, user.id)
