from typing import Annotated, Any, Literal

from pydantic import BeforeValidator, ConfigDict, Field, PlainValidator

from railsight.core.schemas import RequestModel, ResponseModel
from railsight.sync.payloads import KnownPayload, RecordId

MAX_PUSH_RECORD_COUNT = 500
# JavaScript's Number.MAX_SAFE_INTEGER. It exceeds the largest Date, so a record written with any
# clock is accepted and leaves a later `updatedAt` available for the next edit.
MAX_UPDATED_AT = 2**53 - 1

JsonObject = dict[str, Any]


def keep_value(value: object) -> object:
    """A validator that only carries a `json_schema_input_type` into the OpenAPI document."""
    return value


class SyncRecord(ResponseModel):
    """One version of a record. The greatest (`updatedAt`, `revision`) pair wins."""

    model_config = ConfigDict(strict=True)

    type: str = Field(
        pattern=r"^[a-z][A-Za-z0-9]{0,31}$",
        description="Selects the schema of `data`. Unknown types are stored without one.",
        examples=["game"],
    )
    id: RecordId
    updated_at: int = Field(ge=0, le=MAX_UPDATED_AT, description="Unix time in milliseconds.")
    revision: str = Field(
        pattern=r"^[A-Za-z0-9_-]{1,64}$",
        description="Random per write. Breaks a tie on `updatedAt`, in ASCII order.",
    )
    data: Annotated[
        JsonObject | None,
        BeforeValidator(keep_value, json_schema_input_type=KnownPayload | JsonObject | None),
        Field(description="Null for a tombstone. Unknown fields are preserved."),
    ]


class PushRequest(RequestModel):
    # `parse_record` validates each item, so that an invalid record blocks no other.
    records: list[
        Annotated[object, PlainValidator(keep_value, json_schema_input_type=SyncRecord)]
    ] = Field(max_length=MAX_PUSH_RECORD_COUNT)


class AcceptedResult(ResponseModel):
    """The server stores this version, from this push or an earlier one."""

    status: Literal["accepted"] = "accepted"


class SupersededResult(ResponseModel):
    """The server stores a later version."""

    status: Literal["superseded"] = "superseded"
    winner: SyncRecord


class RejectedResult(ResponseModel):
    """The record is invalid. Repeating it has the same result."""

    status: Literal["rejected"] = "rejected"
    field: str = Field(description="A path in the record, such as `data.points`.")
    message: str


PushResult = Annotated[
    AcceptedResult | SupersededResult | RejectedResult, Field(discriminator="status")
]


class PushResponse(ResponseModel):
    results: list[PushResult] = Field(description="One result per record, in request order.")
    previous_cursor: str = Field(description="The cursor of the last change before this push.")
    cursor: str = Field(
        description="Replaces a client's cursor that equals `previousCursor`, so that its next "
        "pull omits the pushed records."
    )


class PullResponse(ResponseModel):
    records: list[SyncRecord]
    cursor: str = Field(description="The opaque `since` value of the next pull.")
    has_more: bool
