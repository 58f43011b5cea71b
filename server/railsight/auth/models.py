from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, func
from sqlalchemy.orm import Mapped, mapped_column

from railsight.core.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The version of the user's latest record write.
    sync_version: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # Part of every cursor. Replacing it after a database restore invalidates the user's cursors.
    sync_epoch: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())


class Token(Base):
    """An issued bearer token, identified by its `jti` claim. Deleting the row revokes it."""

    __tablename__ = "tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInCode(Base):
    """One request for a code. Rows outlive the code because the rate limits count them."""

    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    client_network: Mapped[str] = mapped_column(index=True)
    language: Mapped[str]
    # Null until the worker generates the code.
    code_hash: Mapped[str | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
