from functools import cache
from typing import Annotated, Literal

from fastapi import Depends
from pydantic import Field, NameEmail, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

POSTGRESQL_SCHEMES = ("postgres", "postgresql", "postgresql+psycopg")


class DatabaseSettings(BaseSettings):
    """The settings that migrations need."""

    # Validation errors are logged, and the inputs contain secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, url: str) -> str:
        scheme, _, address = url.strip().partition("://")
        if scheme not in POSTGRESQL_SCHEMES:
            raise ValueError("DATABASE_URL must start with postgresql://")
        return f"postgresql+psycopg://{address}"


class Settings(DatabaseSettings):
    """The settings of the API and the worker, read from environment variables."""

    token_secret: SecretStr = Field(min_length=32)
    celery_broker_url: str | None = Field(default=None, repr=False)
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: NameEmail
    hourly_codes_per_address: PositiveInt = 6
    hourly_codes_per_ip: PositiveInt = 60


@cache
def get_settings() -> Settings:
    return Settings()


async def provide_settings() -> Settings:
    """FastAPI would run the synchronous `get_settings` in a thread on every request."""
    return get_settings()


SettingsDep = Annotated[Settings, Depends(provide_settings)]
