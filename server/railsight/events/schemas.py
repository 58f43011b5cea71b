from enum import IntEnum
from typing import Literal

from pydantic import Field

from railsight.core.schemas import RequestModel, ResponseModel


class AuthenticateMessage(RequestModel):
    type: Literal["authenticate"]
    token: str = Field(max_length=2048)


class EventMessage(ResponseModel):
    type: Literal["ready", "changed"]


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_MESSAGE = 4400
    UNAUTHORIZED = 4401
    AUTHENTICATION_TIMEOUT = 4408
