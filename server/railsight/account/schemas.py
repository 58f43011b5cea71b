from datetime import datetime
from typing import Literal

from pydantic import Field

from railsight.core.schemas import ResponseModel
from railsight.sync.schemas import SyncRecord


class ExportHeader(ResponseModel):
    format: Literal["railsight-export"]
    version: Literal[1]


class ExportFile(ExportHeader):
    exported_at: datetime
    records: list[SyncRecord]


class ImportResponse(ResponseModel):
    restored_count: int = Field(description="Records that were missing, deleted or older.")
    unchanged_count: int = Field(description="Records stored in the same or a later version.")
    rejected_count: int = Field(description="Invalid records.")
