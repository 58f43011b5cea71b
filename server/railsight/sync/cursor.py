import re

from railsight.auth.models import User
from railsight.core.errors import DomainError, ErrorCode


def format_cursor(user: User, version: int) -> str:
    return f"{user.sync_epoch.hex}.{version}"


def parse_cursor(user: User, cursor: str) -> int:
    """Return the version in `cursor`, if the user's current history could have issued it."""
    match = re.fullmatch(rf"{user.sync_epoch.hex}\.([0-9]{{1,18}})", cursor)
    if match is None or int(match[1]) > user.sync_version:
        raise DomainError(
            ErrorCode.CURSOR_INVALID,
            "since belongs to another account or epoch. Push all records and pull without it.",
        )
    return int(match[1])
