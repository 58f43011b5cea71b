from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from railsight.auth.models import Token
from railsight.auth.users import get_user
from railsight.sync.cursor import format_cursor, parse_cursor
from railsight.sync.merge import Merge, get_write_order, open_merge
from railsight.sync.repository import list_changes
from railsight.sync.schemas import (
    AcceptedResult,
    PullResponse,
    PushResponse,
    PushResult,
    RejectedResult,
    SupersededResult,
    SyncRecord,
)
from railsight.sync.validation import parse_record


async def push_records(
    session: AsyncSession, token: Token, values: Sequence[object]
) -> PushResponse:
    parsed_values = [parse_record(value) for value in values]
    records = [value for value in parsed_values if isinstance(value, SyncRecord)]
    async with open_merge(session, token, records) as merge:
        for record in records:
            merge.apply_record(record)
    user = merge.user
    return PushResponse(
        results=[get_push_result(merge, value) for value in parsed_values],
        previous_cursor=format_cursor(user, user.sync_version - len(merge.changes)),
        cursor=format_cursor(user, user.sync_version),
    )


def get_push_result(merge: Merge, value: SyncRecord | RejectedResult) -> PushResult:
    if isinstance(value, RejectedResult):
        return value
    winner = merge.get_winner(value)
    if winner is not None and get_write_order(winner) > get_write_order(value):
        return SupersededResult(winner=winner)
    return AcceptedResult()


async def pull_records(session: AsyncSession, token: Token, cursor: str | None) -> PullResponse:
    user = await get_user(session, token.user_id)
    version = parse_cursor(user, cursor) if cursor else 0
    records: list[SyncRecord] = []
    if version < user.sync_version:
        records, version = await list_changes(session, user.id, version)
    return PullResponse(
        records=records,
        cursor=format_cursor(user, version),
        has_more=bool(records) and version < user.sync_version,
    )
