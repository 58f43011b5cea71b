from collections.abc import Iterable
from enum import StrEnum, auto


class ErrorCode(StrEnum):
    """Stable identifiers that the app translates. Released values must not change."""

    INVALID_REQUEST = auto()
    CODE_INCORRECT = auto()
    CODE_EXPIRED = auto()
    CODE_ATTEMPTS_EXHAUSTED = auto()
    RESEND_TOO_SOON = auto()
    RATE_LIMITED = auto()
    UNAUTHORIZED = auto()
    CURSOR_INVALID = auto()
    PAYLOAD_TOO_LARGE = auto()
    IMPORT_FILE_INVALID = auto()
    NOT_FOUND = auto()
    TIMEOUT = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


class DomainError(Exception):
    """A refusal by a service. `error_handling` converts it to an HTTP response."""

    def __init__(
        self, code: ErrorCode, message: str, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.retry_after_seconds = retry_after_seconds


def format_field_path(location: Iterable[str | int]) -> str:
    """Join a Pydantic error location into a path such as `data.cue.x`."""
    return ".".join(str(part) for part in location)
