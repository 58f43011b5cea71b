import time

from railsight.core.errors import DomainError, ErrorCode

TRANSFER_TIMEOUT_SECONDS = 120


class TransferDeadline:
    """The time limit of an export or import. It is polled, so it also stops a worker thread."""

    def __init__(self) -> None:
        self.expires_at = time.monotonic() + TRANSFER_TIMEOUT_SECONDS

    def check_time(self) -> None:
        if time.monotonic() >= self.expires_at:
            raise DomainError(
                ErrorCode.TIMEOUT, f"The transfer exceeded {TRANSFER_TIMEOUT_SECONDS} seconds."
            )
