import asyncio
from datetime import UTC, datetime

from aiosmtplib import SMTPException
from celery import shared_task

from railsight.auth.codes import generate_code, hash_code
from railsight.auth.mail import build_code_message, send_message
from railsight.auth.models import SignInCode
from railsight.auth.service import is_code_pending
from railsight.core.database import open_database
from railsight.core.settings import Settings, get_settings


# The retries wait 1, 2, 4, 8 and 16 seconds, so they end before the player can request a resend.
@shared_task(
    autoretry_for=(SMTPException, OSError), max_retries=5, retry_backoff=True, retry_jitter=False
)
def send_sign_in_code(code_id: int) -> None:
    asyncio.run(generate_and_mail_code(get_settings(), code_id))


async def generate_and_mail_code(settings: Settings, code_id: int) -> None:
    """Generate the code here, so that it never enters the broker. A retry generates a new one."""
    async with (
        open_database(settings.database_url) as session_factory,
        session_factory() as session,
    ):
        row = await session.get(SignInCode, code_id, with_for_update=True)
        if row is None or not is_code_pending(row, datetime.now(UTC)):
            return
        code = generate_code()
        row.code_hash = hash_code(code, settings.token_secret)
        await session.commit()
    message = build_code_message(settings, row.email, row.language, code)
    await send_message(settings, row.email, message)
