from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from railsight.core.database import Base


class Record(Base):
    """The winning version of one record."""

    __tablename__ = "records"
    __table_args__ = (Index(None, "user_id", "version", unique=True),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    type: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    updated_at: Mapped[int] = mapped_column(BigInteger)
    revision: Mapped[str]
    # JSON text, or null for a tombstone. No query reads into it.
    data: Mapped[str | None]
    # The value of `users.sync_version` that this write consumed.
    version: Mapped[int] = mapped_column(BigInteger)
