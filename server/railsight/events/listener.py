import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

import psycopg

from railsight.auth.models import Token
from railsight.core.database import CONNECT_TIMEOUT_SECONDS
from railsight.events.notifications import CHANNEL, Notification

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 60


@dataclass(frozen=True)
class Subscription:
    token_id: UUID
    # An event rather than a queue: any number of notifications needs only one pull.
    notified: asyncio.Event = field(default_factory=asyncio.Event)


class NotificationListener:
    """Distributes notifications from one database connection to this process's WebSockets."""

    def __init__(self) -> None:
        self.subscriptions_by_user: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, token: Token) -> Iterator[asyncio.Event]:
        subscription = Subscription(token.id)
        subscriptions = self.subscriptions_by_user.setdefault(token.user_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription.notified
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self.subscriptions_by_user[token.user_id]

    async def listen_forever(self, database_url: str) -> None:
        while True:
            try:
                await self.listen_until_disconnected(database_url)
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed, reconnecting: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_disconnected(self, database_url: str) -> None:
        async with await psycopg.AsyncConnection.connect(
            database_url.replace("postgresql+psycopg", "postgresql", 1),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # PostgreSQL does not replay the notifications sent while disconnected.
            for user_id in self.subscriptions_by_user:
                self.dispatch_notification(Notification(user_id=user_id, excluded_token_id=None))
            async for message in connection.notifies():
                self.dispatch_notification(Notification.model_validate_json(message.payload))

    def dispatch_notification(self, notification: Notification) -> None:
        for subscription in self.subscriptions_by_user.get(notification.user_id, ()):
            if subscription.token_id != notification.excluded_token_id:
                subscription.notified.set()


@asynccontextmanager
async def run_listener(database_url: str) -> AsyncIterator[NotificationListener]:
    listener = NotificationListener()
    task = asyncio.create_task(listener.listen_forever(database_url))
    try:
        yield listener
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
