import secrets
import time
from collections.abc import Iterator
from typing import BinaryIO

from fastapi.concurrency import iterate_in_threadpool, run_in_threadpool
from sqlalchemy.ext.asyncio import AsyncSession

from railsight.account.export_reader import ExportReader, build_file_error
from railsight.account.schemas import ImportResponse
from railsight.account.timeout import TransferDeadline
from railsight.auth.models import Token
from railsight.core.routing import MEBIBYTE
from railsight.sync.merge import open_merge
from railsight.sync.schemas import MAX_PUSH_RECORD_COUNT, MAX_UPDATED_AT, SyncRecord
from railsight.sync.validation import parse_record

MAX_BATCH_BYTES = MEBIBYTE
# More than the smallest valid records that fit in the upload limit.
MAX_FILE_RECORD_COUNT = 1_000_000


async def import_records(session: AsyncSession, token: Token, file: BinaryIO) -> ImportResponse:
    """Restore the records of an export. Repeating an interrupted import completes it.

    Each batch is one transaction, so that the user's other devices can push in between.
    """
    deadline = TransferDeadline()
    # Releases the connection that authenticated the request while the file is checked.
    await session.commit()
    record_count = await run_in_threadpool(count_file_records, file, deadline)
    valid_count = restored_count = 0
    async for records in iterate_in_threadpool(read_valid_batches(file, deadline)):
        valid_count += len(records)
        restored_count += await restore_records(session, token, records)
    return ImportResponse(
        restored_count=restored_count,
        unchanged_count=valid_count - restored_count,
        rejected_count=record_count - valid_count,
    )


def count_file_records(file: BinaryIO, deadline: TransferDeadline) -> int:
    """Read the whole file before the first write, so that a damaged file changes nothing."""
    record_count = 0
    for _ in ExportReader(file):
        deadline.check_time()
        record_count += 1
        if record_count > MAX_FILE_RECORD_COUNT:
            raise build_file_error(f"records has more than {MAX_FILE_RECORD_COUNT} items")
    return record_count


def read_valid_batches(file: BinaryIO, deadline: TransferDeadline) -> Iterator[list[SyncRecord]]:
    batch: list[SyncRecord] = []
    batch_offset = 0
    for value in ExportReader(file):
        deadline.check_time()
        record = parse_record(value)
        if isinstance(record, SyncRecord):
            batch.append(record)
        if len(batch) == MAX_PUSH_RECORD_COUNT or file.tell() - batch_offset > MAX_BATCH_BYTES:
            yield batch
            batch, batch_offset = [], file.tell()
    yield batch


async def restore_records(session: AsyncSession, token: Token, records: list[SyncRecord]) -> int:
    """Merge `records` and return the number of changes. An import never deletes."""
    async with open_merge(session, token, records) as merge:
        for record in records:
            if record.data is None:
                continue
            stored = merge.get_winner(record)
            is_live = stored is not None and stored.data is not None
            merge.apply_record(record if is_live else create_later_version(record, stored))
    return len(merge.changes)


def create_later_version(record: SyncRecord, tombstone: SyncRecord | None) -> SyncRecord:
    """Copy `record` with an `updatedAt` that wins even against a device whose clock is ahead."""
    latest_updated_at = max(record.updated_at, tombstone.updated_at if tombstone else 0)
    updated_at = min(max(time.time_ns() // 1_000_000, latest_updated_at + 1), MAX_UPDATED_AT)
    return record.model_copy(update={"updated_at": updated_at, "revision": secrets.token_hex(8)})
