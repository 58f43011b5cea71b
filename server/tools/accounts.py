from datetime import UTC, datetime

import psycopg
from pydantic import SecretStr

from railsight.auth.models import Token
from railsight.auth.tokens import TOKEN_LIFETIME, encode_token


def insert_token(connection: psycopg.Connection, email: str, secret: str) -> str:
    """Create a bearer token, and its user if absent, directly in the database."""
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    connection.execute(
        "INSERT INTO users (id, email) VALUES (gen_random_uuid(), %s) ON CONFLICT DO NOTHING",
        [email],
    )
    [(token_id, user_id)] = connection.execute(
        "INSERT INTO tokens (id, user_id, expires_at)"
        " SELECT gen_random_uuid(), id, %s FROM users WHERE email = %s RETURNING id, user_id",
        [expires_at, email],
    )
    token = Token(id=token_id, user_id=user_id, expires_at=expires_at)
    return encode_token(token, SecretStr(secret))
