"""Incremental parsing of an uploaded export, with memory use independent of its size."""

import codecs
from collections.abc import Iterator
from typing import BinaryIO

import ijson
from pydantic import ValidationError

from railsight.account.schemas import ExportHeader
from railsight.core.errors import DomainError, ErrorCode

MAX_VALUE_BYTES = 512 * 1024
MAX_VALUE_DEPTH = 32
DEPTH_CHANGES = {"start_map": 1, "start_array": 1, "end_map": -1, "end_array": -1}


def build_file_error(reason: str) -> DomainError:
    return DomainError(ErrorCode.IMPORT_FILE_INVALID, f"file is not a Railsight export: {reason}.")


class ExportReader:
    """Yields the items of the file's `records` array, then checks its header fields."""

    def __init__(self, file: BinaryIO) -> None:
        file.seek(0)
        # Windows editors add a byte order mark when they save the file.
        if file.read(len(codecs.BOM_UTF8)) != codecs.BOM_UTF8:
            file.seek(0)
        self.file = file
        self.value_bytes = 0
        self.events = ijson.basic_parse(self, use_float=True)

    def read(self, size: int) -> bytes:
        """Feed the parser, refusing a single value that is too large to hold in memory."""
        if self.value_bytes > MAX_VALUE_BYTES:
            raise build_file_error(f"a value exceeds {MAX_VALUE_BYTES} bytes")
        chunk = self.file.read(size)
        self.value_bytes += len(chunk)
        return chunk

    def __iter__(self) -> Iterator[object]:
        try:
            yield from self.read_document()
        except (ijson.JSONError, UnicodeError) as error:
            raise build_file_error("invalid JSON") from error

    def read_document(self) -> Iterator[object]:
        header: dict[str, object] = {}
        has_records = False
        self.expect_event("start_map", "the top level is not an object")
        for event, key in self.events:
            if event != "map_key":
                continue
            if key == "records":
                has_records = True
                yield from self.read_records()
            else:
                value = self.read_value(*next(self.events))
                if key in ExportHeader.model_fields:
                    header[key] = value
        try:
            ExportHeader.model_validate(header)
        except ValidationError as error:
            raise build_file_error("format or version is missing or unsupported") from error
        if not has_records:
            raise build_file_error("records is missing")

    def read_records(self) -> Iterator[object]:
        self.expect_event("start_array", "records is not an array")
        for event, value in self.events:
            if event == "end_array":
                return
            yield self.read_value(event, value)

    def expect_event(self, expected_event: str, failure_reason: str) -> None:
        event, _ = next(self.events)
        if event != expected_event:
            raise build_file_error(failure_reason)

    def read_value(self, event: str, value: object) -> object:
        """Build the JSON value that starts with the given parser event."""
        builder = ijson.ObjectBuilder()
        depth = 0
        while True:
            builder.event(event, value)
            depth += DEPTH_CHANGES.get(event, 0)
            if depth == 0:
                self.value_bytes = 0
                return builder.value
            if depth > MAX_VALUE_DEPTH:
                raise build_file_error(f"nesting exceeds {MAX_VALUE_DEPTH} levels")
            event, value = next(self.events)
