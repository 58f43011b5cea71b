"""Queries on `records`. Each one is restricted to a single user."""

import json
from collections.abc import Collection
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import JSON, Row, Text, cast, column, func, literal, select, true, tuple_
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from railsight.core.routing import MEBIBYTE
from railsight.sync.models import Record
from railsight.sync.schemas import SyncRecord
from railsight.sync.validation import serialize_json

MAX_PAGE_RECORD_COUNT = 1000
MAX_PAGE_DATA_BYTES = MEBIBYTE
EXPORT_PAGE_RECORD_COUNT = 250
RECORD_COLUMNS = (Record.type, Record.id, Record.updated_at, Record.revision, Record.data)

RecordKey = tuple[str, str]


class ChangePage(NamedTuple):
    records: list[SyncRecord]
    last_version: int


def get_record_key(record: SyncRecord) -> RecordKey:
    return record.type, record.id


def convert_row(row: Row[*tuple[Any, ...]]) -> SyncRecord:
    return SyncRecord(
        type=row.type,
        id=row.id,
        updated_at=row.updated_at,
        revision=row.revision,
        data=None if row.data is None else json.loads(row.data),
    )


async def find_records(
    session: AsyncSession, user_id: UUID, keys: Collection[RecordKey]
) -> dict[RecordKey, SyncRecord]:
    requested = (
        func.unnest(
            literal([record_type for record_type, _ in keys], ARRAY(Text)),
            literal([record_id for _, record_id in keys], ARRAY(Text)),
        )
        .table_valued("type", "id")
        .render_derived()
    )
    # LATERAL with LIMIT forces one index lookup per key. With a plain join, the planner scans
    # all of the user's rows while the table statistics still show few.
    match = (
        select(*RECORD_COLUMNS)
        .where(
            Record.user_id == user_id,
            Record.type == requested.c.type,
            Record.id == requested.c.id,
        )
        .limit(1)
        .lateral()
    )
    rows = await session.execute(select(match).select_from(requested.join(match, true())))
    return {(row.type, row.id): convert_row(row) for row in rows}


async def upsert_records(
    session: AsyncSession, user_id: UUID, records: Collection[SyncRecord], first_version: int
) -> None:
    """Write `records`, whose keys must be distinct, with consecutive versions."""
    values = [
        {**vars(record), "version": version}
        for version, record in enumerate(records, first_version)
    ]
    # One JSON parameter keeps the statement constant, and is faster to encode than arrays.
    columns = [column(item.key, item.type) for item in (*RECORD_COLUMNS, Record.version)]
    rows = (
        func.json_to_recordset(cast(literal(serialize_json(values), Text), JSON))
        .table_valued(*columns)
        .render_derived(with_types=True)
    )
    statement = insert(Record).from_select(
        ["user_id", *rows.c.keys()], select(literal(user_id), rows)
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Record.user_id, Record.type, Record.id],
            set_={
                name: statement.excluded[name]
                for name in ("updated_at", "revision", "data", "version")
            },
        )
    )


async def list_changes(session: AsyncSession, user_id: UUID, after_version: int) -> ChangePage:
    """Return the next page in version order, limited by record count and by data size."""
    data_bytes = func.coalesce(func.octet_length(Record.data), 0)
    candidates = (
        select(
            *RECORD_COLUMNS,
            Record.version,
            func.sum(data_bytes).over(order_by=Record.version, rows=(None, 0)).label("page_bytes"),
        )
        .where(Record.user_id == user_id, Record.version > after_version)
        .order_by(Record.version)
        .limit(MAX_PAGE_RECORD_COUNT)
        .subquery()
    )
    result = await session.execute(
        select(candidates)
        .where(candidates.c.page_bytes <= MAX_PAGE_DATA_BYTES)
        .order_by(candidates.c.version)
    )
    rows = result.all()
    last_version = rows[-1].version if rows else after_version
    return ChangePage([convert_row(row) for row in rows], last_version)


async def list_live_records(
    session: AsyncSession, user_id: UUID, after_key: RecordKey
) -> list[SyncRecord]:
    """Return the next page of undeleted records in key order, which edits do not change."""
    rows = await session.execute(
        select(*RECORD_COLUMNS)
        .where(
            Record.user_id == user_id,
            tuple_(Record.type, Record.id) > after_key,
            Record.data.is_not(None),
        )
        .order_by(Record.type, Record.id)
        .limit(EXPORT_PAGE_RECORD_COUNT)
    )
    return [convert_row(row) for row in rows]
