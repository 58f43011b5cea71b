import asyncio
from datetime import UTC, datetime

from celery import shared_task
from sqlalchemy import Boolean, column, delete, func, select, table

from railsight.auth.models import SignInCode, Token
from railsight.auth.rate_limits import RATE_LIMIT_WINDOW
from railsight.core.database import open_database
from railsight.core.settings import get_settings

# Celery's SQLAlchemy transport creates this table and marks consumed messages as invisible.
broker_messages = table("kombu_message", column("visible", Boolean))


@shared_task
def delete_expired_rows() -> None:
    asyncio.run(delete_rows_expired_at(datetime.now(UTC)))


async def delete_rows_expired_at(now: datetime) -> None:
    async with (
        open_database(get_settings().database_url) as session_factory,
        session_factory.begin() as session,
    ):
        await session.execute(
            delete(SignInCode).where(SignInCode.created_at <= now - RATE_LIMIT_WINDOW)
        )
        await session.execute(delete(Token).where(Token.expires_at <= now))
        # The table does not exist when CELERY_BROKER_URL selects another broker.
        if await session.scalar(select(func.to_regclass(broker_messages.name).is_not(None))):
            await session.execute(delete(broker_messages).where(~broker_messages.c.visible))
