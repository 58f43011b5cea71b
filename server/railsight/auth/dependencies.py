from typing import Annotated

from fastapi import Depends
from fastapi.security import OAuth2PasswordBearer

from railsight.auth.models import Token
from railsight.auth.tokens import authenticate_token
from railsight.core.database import SessionDep
from railsight.core.settings import SettingsDep

bearer_scheme = OAuth2PasswordBearer(
    tokenUrl="auth/verify",
    scheme_name="BearerToken",
    description="The `token` that `POST /auth/verify` returns.",
)


async def get_current_token(
    encoded_token: Annotated[str, Depends(bearer_scheme)],
    session: SessionDep,
    settings: SettingsDep,
) -> Token:
    return await authenticate_token(session, encoded_token, settings.token_secret)


CurrentToken = Annotated[Token, Depends(get_current_token, scope="function")]
