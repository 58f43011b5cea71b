from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from railsight.auth.models import User
from railsight.core.errors import DomainError, ErrorCode


async def get_user(session: AsyncSession, user_id: UUID, *, for_update: bool = False) -> User:
    """Load an authenticated user, whom a concurrent request may have deleted."""
    user = await session.get(User, user_id, with_for_update=for_update, populate_existing=True)
    if user is None:
        raise DomainError(ErrorCode.UNAUTHORIZED, "The account is deleted.")
    return user
