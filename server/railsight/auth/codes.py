"""Generation and hashing of sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from passlib.context import CryptContext
from pydantic import SecretStr

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)

crypt_context = CryptContext(schemes=["pbkdf2_sha256"], pbkdf2_sha256__rounds=50_000)


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def compute_code_hmac(code: str, secret: SecretStr) -> str:
    """Key the code, since a database reader could enumerate all unkeyed six-digit hashes."""
    key = secret.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{code}".encode(), "sha256").hexdigest()


def hash_code(code: str, secret: SecretStr) -> str:
    return crypt_context.hash(compute_code_hmac(code, secret))


def matches_code_hash(code: str, code_hash: str, secret: SecretStr) -> bool:
    return crypt_context.verify(compute_code_hmac(code, secret), code_hash)
