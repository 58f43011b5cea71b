from collections.abc import AsyncIterator
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from railsight.account.schemas import ExportFile
from railsight.account.timeout import TransferDeadline
from railsight.auth.models import SignInCode, User
from railsight.auth.users import get_user
from railsight.core.database import SessionFactory
from railsight.events.notifications import notify_devices
from railsight.sync.repository import get_record_key, list_live_records


async def stream_export(
    session_factory: SessionFactory, user_id: UUID, exported_at: datetime
) -> AsyncIterator[str]:
    """Yield an `ExportFile` as JSON, one record per line.

    A failure aborts the response before the closing brackets, so a partial file is invalid JSON.
    """
    deadline = TransferDeadline()
    empty_file = ExportFile(
        format="railsight-export", version=1, exported_at=exported_at, records=[]
    )
    yield empty_file.model_dump_json().removesuffix("]}")
    separator = "\n"
    last_key = ("", "")
    while True:
        deadline.check_time()
        # A session per page holds no connection while a slow client downloads.
        async with session_factory() as session:
            records = await list_live_records(session, user_id, last_key)
        if not records:
            break
        yield separator + ",\n".join(record.model_dump_json() for record in records)
        separator = ",\n"
        last_key = get_record_key(records[-1])
    yield "\n]}\n"


async def delete_account(session: AsyncSession, user_id: UUID) -> None:
    """Delete the user. Foreign keys cascade to the records and tokens."""
    user = await get_user(session, user_id)
    # Codes first: a concurrent sign-in also locks its code row before the user row.
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await session.execute(delete(User).where(User.id == user_id))
    await notify_devices(session, user_id)
    await session.commit()
