from collections.abc import Sequence
from typing import Annotated

from fastapi import APIRouter, Body, Query, Response
from limits import RateLimitItemPerDay

from pipit.auth.dependencies import CurrentUserDep
from pipit.blobs.dependencies import BlobStorageDep
from pipit.dependencies import RateLimiterDep, SessionDep, SettingsDep, SocketRouterDep
from pipit.schemas import KEY_LENGTH, KEY_PATTERN, UserId, unpack_keys
from pipit.users import service
from pipit.users.deletion import delete_user
from pipit.users.models import User
from pipit.users.schemas import Profile, ProfileUpdate, PushTokenUpdate

MAX_KEYS_PER_REQUEST = 400

PackedKeys = Annotated[
    str,
    Query(
        pattern=rf"^({KEY_PATTERN})+$",
        max_length=KEY_LENGTH * MAX_KEYS_PER_REQUEST,
        description=f"Values of {KEY_LENGTH} characters each, joined without a separator",
    ),
]

router = APIRouter(prefix="/users", tags=["users"])


@router.get("/lookup", response_model=list[Profile])
async def look_up_users(
    hashes: PackedKeys,
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
) -> Sequence[User]:
    """Find users by number hash: the first 6 bytes of SHA-256 of E.164, in base64url."""
    phone_hashes = unpack_keys(hashes)
    limit = RateLimitItemPerDay(settings.lookups_per_user_per_day)
    await rate_limiter.enforce_limit(limit, "lookup", user.id, cost=len(phone_hashes))
    return await service.find_users_by_hash(session, phone_hashes)


@router.get("", response_model=list[Profile])
async def list_profiles(
    ids: PackedKeys,
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
) -> Sequence[User]:
    """Return the profiles of `ids`. Unknown ids are omitted."""
    user_ids = unpack_keys(ids)
    # Counted apart from number lookups, so that a large address book cannot block delivery.
    limit = RateLimitItemPerDay(settings.lookups_per_user_per_day)
    await rate_limiter.enforce_limit(limit, "profile", user.id, cost=len(user_ids))
    return await service.find_users_by_id(session, user_ids)


@router.get("/me", response_model=Profile)
async def get_own_profile(user: CurrentUserDep) -> User:
    return user


@router.patch("/me", response_model=Profile)
async def update_profile(body: ProfileUpdate, user: CurrentUserDep, session: SessionDep) -> User:
    user.display_name = body.display_name
    await session.commit()
    return user


@router.delete("/me", status_code=204)
async def delete_account(
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    storage: BlobStorageDep,
    socket_router: SocketRouterDep,
) -> None:
    """Delete the account with its uploads and credit, and close its socket."""
    await delete_user(session, storage, user, settings.secret_key)
    await socket_router.disconnect_user(user.id)


@router.put("/me/avatar", status_code=204)
async def upload_avatar(
    image: Annotated[bytes, Body(media_type="image/webp")],
    user: CurrentUserDep,
    session: SessionDep,
) -> None:
    await service.save_avatar(session, user, image)


@router.delete("/me/avatar", status_code=204)
async def delete_avatar(user: CurrentUserDep, session: SessionDep) -> None:
    await service.delete_avatar(session, user)


@router.put("/me/push-token", status_code=204)
async def update_push_token(
    body: PushTokenUpdate, user: CurrentUserDep, session: SessionDep
) -> None:
    user.push_token = body.push_token
    await session.commit()


@router.get(
    "/{user_id}/avatar", response_class=Response, responses={200: {"content": {"image/webp": {}}}}
)
async def get_avatar(user_id: UserId, user: CurrentUserDep, session: SessionDep) -> Response:
    return Response(await service.get_avatar_image(session, user_id), media_type="image/webp")
