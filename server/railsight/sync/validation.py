import json
import math
import re

from pydantic import ValidationError

from railsight.core.errors import format_field_path
from railsight.sync.payloads import PAYLOAD_MODELS
from railsight.sync.schemas import JsonObject, RejectedResult, SyncRecord

MAX_DATA_BYTES = 32 * 1024
MAX_DATA_DEPTH = 8
MAX_INTEGER_BITS = 63
# NUL and unpaired surrogates, which PostgreSQL text and UTF-8 cannot represent.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")

FieldPath = tuple[str | int, ...]


class InvalidFieldError(Exception):
    def __init__(self, path: FieldPath, message: str) -> None:
        super().__init__(message)
        self.path = path


def serialize_json(value: object) -> str:
    return json.dumps(value, ensure_ascii=False, separators=(",", ":"))


def parse_record(value: object) -> SyncRecord | RejectedResult:
    """Validate one client-supplied JSON value as a record."""
    try:
        record = parse_envelope(value)
        if record.data is not None:
            check_data(record.type, record.data)
    except InvalidFieldError as error:
        return RejectedResult(field=format_field_path(error.path), message=str(error))
    return record


def parse_envelope(value: object) -> SyncRecord:
    try:
        return SyncRecord.model_validate(value, by_name=False)
    except ValidationError as error:
        raise convert_validation_error(error, ()) from error


def check_data(record_type: str, data: JsonObject) -> None:
    check_storable(data, ("data",))
    if len(serialize_json(data).encode()) > MAX_DATA_BYTES:
        raise InvalidFieldError(("data",), f"data exceeds {MAX_DATA_BYTES} bytes")
    if record_type in PAYLOAD_MODELS:
        try:
            PAYLOAD_MODELS[record_type].model_validate(data)
        except ValidationError as error:
            raise convert_validation_error(error, ("data",)) from error


def check_storable(value: object, path: FieldPath) -> None:
    """Apply the limits that also hold for fields and record types without a schema."""
    if isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
        raise InvalidFieldError(path, "text contains NUL or an unpaired surrogate")
    if isinstance(value, float) and not math.isfinite(value):
        raise InvalidFieldError(path, "number is not finite")
    # The import's parser fails on larger integers, which would make an export unrestorable.
    if isinstance(value, int) and value.bit_length() > MAX_INTEGER_BITS:
        raise InvalidFieldError(path, f"integer exceeds {MAX_INTEGER_BITS} bits")
    if isinstance(value, dict | list):
        if len(path) > MAX_DATA_DEPTH:
            raise InvalidFieldError(path, f"nesting exceeds {MAX_DATA_DEPTH} levels")
        for key, item in value.items() if isinstance(value, dict) else enumerate(value):
            check_storable(key, path)
            check_storable(item, (*path, key))


def convert_validation_error(error: ValidationError, prefix: FieldPath) -> InvalidFieldError:
    detail = error.errors(include_url=False)[0]
    return InvalidFieldError((*prefix, *detail["loc"]), detail["msg"])
