"""Bearer tokens: signed JWTs that are valid while their `tokens` row exists."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from jose import JWTError, jwt
from pydantic import SecretStr
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from railsight.auth.models import Token
from railsight.core.errors import DomainError, ErrorCode
from railsight.events.notifications import notify_devices

ALGORITHM = "HS256"
AUDIENCE = "railsight-api"
TOKEN_LIFETIME = timedelta(days=90)
REQUIRED_CLAIMS = {f"require_{claim}": True for claim in ("exp", "sub", "aud", "jti")}


async def create_token(session: AsyncSession, user_id: UUID) -> Token:
    token = Token(user_id=user_id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    session.add(token)
    await session.flush()
    return token


def encode_token(token: Token, secret: SecretStr) -> str:
    claims = {
        "sub": str(token.user_id),
        "jti": str(token.id),
        "aud": AUDIENCE,
        "exp": token.expires_at,
    }
    return jwt.encode(claims, secret.get_secret_value(), ALGORITHM)


async def authenticate_token(session: AsyncSession, encoded_token: str, secret: SecretStr) -> Token:
    try:
        claims = jwt.decode(
            encoded_token, secret.get_secret_value(), [ALGORITHM], REQUIRED_CLAIMS, AUDIENCE
        )
        token_id, user_id = UUID(claims["jti"]), UUID(claims["sub"])
    # python-jose parses the header before the signature check and does not catch RecursionError.
    except (JWTError, ValueError, RecursionError) as error:
        raise DomainError(ErrorCode.UNAUTHORIZED, "The token is invalid or expired.") from error
    token = await session.get(Token, token_id)
    if token is None or token.user_id != user_id:
        raise DomainError(ErrorCode.UNAUTHORIZED, "The token is revoked.")
    return token


async def revoke_token(session: AsyncSession, token: Token) -> None:
    await session.execute(delete(Token).where(Token.id == token.id))
    await notify_devices(session, token.user_id)
    await session.commit()
