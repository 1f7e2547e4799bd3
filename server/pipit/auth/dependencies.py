from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pipit.auth.tokens import authenticate_token
from pipit.dependencies import SessionDep, SettingsDep
from pipit.users.models import User

bearer_scheme = HTTPBearer(auto_error=False)


async def get_current_user(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    session: SessionDep,
    settings: SettingsDep,
) -> User:
    token = credentials.credentials if credentials else ""
    return await authenticate_token(session, token, settings.secret_key)


CurrentUserDep = Annotated[User, Depends(get_current_user)]
