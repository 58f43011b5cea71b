from datetime import UTC, datetime

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from railsight.auth import rate_limits
from railsight.auth.codes import CODE_LIFETIME, matches_code_hash
from railsight.auth.models import SignInCode, User
from railsight.auth.schemas import CodeRequest, UserResponse, VerifyRequest, VerifyResponse
from railsight.auth.tokens import create_token, encode_token
from railsight.core.errors import DomainError, ErrorCode
from railsight.core.settings import Settings


async def create_code_request(
    session: AsyncSession, settings: Settings, request: CodeRequest, client_host: str
) -> int:
    """Store the request if the rate limits allow it, and return its row id."""
    now = datetime.now(UTC)
    network = rate_limits.get_client_network(client_host)
    address_codes = await rate_limits.lock_recent_codes(
        session, SignInCode.email, request.email, now
    )
    network_codes = await rate_limits.lock_recent_codes(
        session, SignInCode.client_network, network, now
    )
    rate_limits.check_failure_limit(address_codes, now)
    rate_limits.check_request_limit(address_codes, settings.hourly_codes_per_address, now)
    rate_limits.check_request_limit(network_codes, settings.hourly_codes_per_ip, now)
    rate_limits.check_resend_interval(address_codes, now)

    code = SignInCode(
        email=request.email, client_network=network, language=request.language, created_at=now
    )
    session.add(code)
    await session.commit()
    return code.id


async def verify_code(
    session: AsyncSession, settings: Settings, request: VerifyRequest
) -> VerifyResponse:
    """Exchange the address's newest code for a token, creating the user at first sign-in."""
    await consume_code(session, settings, request)
    # `consume_code` holds the address's lock, so no concurrent request inserts this user.
    user = await session.scalar(select(User).where(User.email == request.email))
    if user is None:
        user = User(email=request.email)
        session.add(user)
        await session.flush()
    token = await create_token(session, user.id)
    await session.commit()
    return VerifyResponse(
        token=encode_token(token, settings.token_secret),
        expires_at=token.expires_at,
        user=UserResponse(id=user.id, email=user.email),
    )


async def consume_code(session: AsyncSession, settings: Settings, request: VerifyRequest) -> None:
    """Mark the newest code as used, or commit a failure and raise."""
    now = datetime.now(UTC)
    codes = await rate_limits.lock_recent_codes(session, SignInCode.email, request.email, now)
    rate_limits.check_failure_limit(codes, now)
    if not codes or not is_code_pending(codes[0], now):
        raise DomainError(ErrorCode.CODE_EXPIRED, "The address has no unused, unexpired code.")

    code = codes[0]
    check_remaining_attempts(code)
    if code.code_hash is not None and await run_in_threadpool(
        matches_code_hash, request.code, code.code_hash, settings.token_secret
    ):
        code.is_used = True
        return

    code.failure_count += 1
    await session.commit()
    check_remaining_attempts(code)
    raise DomainError(ErrorCode.CODE_INCORRECT, "The code is incorrect.")


def is_code_pending(code: SignInCode, now: datetime) -> bool:
    return not code.is_used and now < code.created_at + CODE_LIFETIME


def check_remaining_attempts(code: SignInCode) -> None:
    if code.failure_count >= rate_limits.MAX_FAILURES_PER_CODE:
        raise DomainError(
            ErrorCode.CODE_ATTEMPTS_EXHAUSTED,
            f"The code is invalid after {code.failure_count} incorrect attempts.",
        )
