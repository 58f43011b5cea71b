from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "account_changed"


class Notification(BaseModel):
    user_id: UUID
    excluded_token_id: UUID | None


async def notify_devices(
    session: AsyncSession, user_id: UUID, excluded_token_id: UUID | None = None
) -> None:
    """Make the user's WebSockets recheck their tokens and announce a change.

    PostgreSQL delivers the notification to every API process when `session` commits.
    """
    notification = Notification(user_id=user_id, excluded_token_id=excluded_token_id)
    await session.execute(select(func.pg_notify(CHANNEL, notification.model_dump_json())))
