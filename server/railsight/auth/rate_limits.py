"""Sign-in limits, counted in `sign_in_codes` so that they hold across API processes."""

import math
from collections.abc import Sequence
from datetime import datetime, timedelta
from ipaddress import IPv6Address, ip_address, ip_network

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from railsight.auth.models import SignInCode
from railsight.core.errors import DomainError, ErrorCode

RESEND_INTERVAL = timedelta(seconds=60)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_FAILURES_PER_CODE = 5
HOURLY_FAILURES_PER_ADDRESS = 10


def get_client_network(host: str) -> str:
    """Return the rate limit key of `host`. An IPv6 subscriber controls a whole /64 network."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, 64), strict=False))
    return str(address)


async def lock_recent_codes(
    session: AsyncSession, column: InstrumentedAttribute[str], value: str, now: datetime
) -> Sequence[SignInCode]:
    """Return the window's rows where `column` equals `value`, newest first.

    An advisory lock serializes callers until commit. Row locks would not block an insert.
    """
    lock_key = func.hashtextextended(f"{column.key}:{value}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    codes = await session.scalars(
        select(SignInCode)
        .where(column == value, SignInCode.created_at > now - RATE_LIMIT_WINDOW)
        .order_by(SignInCode.id.desc())
    )
    return codes.all()


def count_seconds_until(deadline: datetime, now: datetime) -> int:
    return math.ceil((deadline - now).total_seconds())


def check_resend_interval(codes: Sequence[SignInCode], now: datetime) -> None:
    """A used code imposes no interval, so that a second device can sign in immediately."""
    if not codes or codes[0].is_used:
        return
    resend_at = codes[0].created_at + RESEND_INTERVAL
    if now < resend_at:
        raise DomainError(
            ErrorCode.RESEND_TOO_SOON,
            f"A code was requested less than {RESEND_INTERVAL.seconds} seconds ago.",
            count_seconds_until(resend_at, now),
        )


def check_hourly_limit(
    event_times: Sequence[datetime], limit: int, event_name: str, now: datetime
) -> None:
    """`event_times` holds the window's events, newest first."""
    if len(event_times) >= limit:
        raise DomainError(
            ErrorCode.RATE_LIMITED,
            f"The limit of {limit} {event_name} per hour is reached.",
            count_seconds_until(event_times[limit - 1] + RATE_LIMIT_WINDOW, now),
        )


def check_request_limit(codes: Sequence[SignInCode], limit: int, now: datetime) -> None:
    check_hourly_limit([code.created_at for code in codes], limit, "code requests", now)


def check_failure_limit(codes: Sequence[SignInCode], now: datetime) -> None:
    """Sum the failures of all recent codes, so that a resend does not reset the count."""
    failure_times = [code.created_at for code in codes for _ in range(code.failure_count)]
    check_hourly_limit(failure_times, HOURLY_FAILURES_PER_ADDRESS, "incorrect codes", now)
