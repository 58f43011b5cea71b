from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncSession

from railsight.auth.models import Token, User
from railsight.auth.users import get_user
from railsight.events.notifications import notify_devices
from railsight.sync.repository import RecordKey, find_records, get_record_key, upsert_records
from railsight.sync.schemas import SyncRecord


def get_write_order(record: SyncRecord) -> tuple[int, str]:
    """Python compares strings by code point, independently of the database collation."""
    return record.updated_at, record.revision


class Merge:
    """Last-write-wins resolution of incoming records against the stored ones."""

    def __init__(self, user: User, stored_records: dict[RecordKey, SyncRecord]) -> None:
        self.user = user
        self.stored_records = stored_records
        self.changes: dict[RecordKey, SyncRecord] = {}

    def get_winner(self, record: SyncRecord) -> SyncRecord | None:
        """Return the latest version so far that has the key of `record`."""
        key = get_record_key(record)
        return self.changes.get(key) or self.stored_records.get(key)

    def apply_record(self, record: SyncRecord) -> None:
        winner = self.get_winner(record)
        if winner is None or get_write_order(record) > get_write_order(winner):
            self.changes[get_record_key(record)] = record


@asynccontextmanager
async def open_merge(
    session: AsyncSession, token: Token, records: Iterable[SyncRecord]
) -> AsyncIterator[Merge]:
    """Provide a merge over the stored versions of `records`, and commit its changes on exit.

    The user's row stays locked until the commit, so versions become visible in ascending order
    and a cursor never passes an uncommitted write.
    """
    user = await get_user(session, token.user_id, for_update=True)
    keys = {get_record_key(record) for record in records}
    merge = Merge(user, await find_records(session, user.id, keys))
    yield merge
    if merge.changes:
        await upsert_records(session, user.id, merge.changes.values(), user.sync_version + 1)
        user.sync_version += len(merge.changes)
        await notify_devices(session, user.id, excluded_token_id=token.id)
    await session.commit()
