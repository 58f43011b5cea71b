import unicodedata
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from railsight.auth.codes import CODE_LENGTH
from railsight.core.schemas import RequestModel, ResponseModel

Language = Literal["en", "tr", "ko", "vi"]


def normalize_email(text: str) -> str:
    # Turkish keyboards capitalize "i" as "İ", which `str.lower` does not map back to ASCII.
    address = unicodedata.normalize("NFKC", text).strip().replace("İ", "i").lower()
    validated = validate_email(address, allow_smtputf8=False, check_deliverability=False)
    return f"{validated.ascii_local_part}@{validated.ascii_domain}"


def normalize_code(text: str) -> str:
    code = "".join(unicodedata.normalize("NFKC", text).split())
    if len(code) != CODE_LENGTH or not (code.isascii() and code.isdigit()):
        raise ValueError(f"code must have {CODE_LENGTH} digits")
    return code


EmailAddress = Annotated[
    str,
    Field(max_length=320, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


class CodeRequest(RequestModel):
    email: EmailAddress
    language: Language = "en"


class CodeResponse(ResponseModel):
    resend_after_seconds: int
    expires_in_seconds: int


class VerifyRequest(RequestModel):
    email: EmailAddress
    code: Annotated[
        str,
        Field(max_length=32, description="Six digits. Spaces are ignored.", examples=["123456"]),
        AfterValidator(normalize_code),
    ]


class UserResponse(ResponseModel):
    id: UUID
    email: str


class VerifyResponse(ResponseModel):
    token: str
    expires_at: datetime
    user: UserResponse
