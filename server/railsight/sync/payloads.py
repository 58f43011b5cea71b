"""The payload of each record type. Mirrors `src/domain/records/schemas.ts` and `limits.ts`."""

from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, ConfigDict, Field

from railsight.core.schemas import RequestModel

DRILL_ATTEMPT_COUNT = 10


def check_instant(text: str) -> str:
    datetime.fromisoformat(text)
    return text


def check_calendar_date(text: str) -> str:
    date.fromisoformat(text)
    return text


SystemId = Literal[
    "ballFirst", "corner5", "plus", "reverse", "crossTable", "endRail", "ticky", "umbrella"
]
MissType = Literal["short", "long", "thin", "thick", "kiss"]
# PostgreSQL text cannot contain NUL.
RecordId = Annotated[str, Field(min_length=1, max_length=64, pattern=r"^[^\x00]*$")]
Instant = Annotated[
    str,
    Field(
        pattern=r"^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}(\.\d+)?Z$",
        json_schema_extra={"format": "date-time"},
    ),
    AfterValidator(check_instant),
]
CalendarDate = Annotated[
    str,
    Field(pattern=r"^\d{4}-\d{2}-\d{2}$", json_schema_extra={"format": "date"}),
    AfterValidator(check_calendar_date),
]
Name = Annotated[str, Field(max_length=80)]
PointCount = Annotated[int, Field(ge=0, le=999)]
DayCount = Annotated[int, Field(ge=0, le=100_000)]
TableLevel = Annotated[int, Field(ge=1, le=5)]
TipCount = Annotated[float, Field(ge=-3.5, le=3.5)]
Fraction = Annotated[float, Field(ge=0, le=1)]
ArrivalDiamonds = Annotated[float, Field(ge=0, le=9)]
OffsetDiamonds = Annotated[float, Field(ge=-2, le=2)]


class Payload(RequestModel):
    """Validates only. The server stores the client's JSON, so undeclared fields are preserved."""

    # Coercion would accept values, such as "3" for 3, that the app's schemas reject.
    model_config = ConfigDict(strict=True)


class StoredPoint(Payload):
    x: Annotated[float, Field(ge=0, le=2)]
    y: Fraction


class Spin(Payload):
    side_tips: TipCount
    vertical_tips: TipCount


class PositionData(Payload):
    cue: StoredPoint
    ob1: StoredPoint
    ob2: StoredPoint
    cue_color: Literal["white", "yellow"]
    is_red_first: bool
    table_profile_id: RecordId
    system_id: SystemId | None
    spin: Spin | None
    speed_level: Annotated[float, Field(ge=1, le=5)] | None
    thickness_eighths: Annotated[int, Field(ge=1, le=8)] | None
    note: Annotated[str, Field(max_length=2000)]
    created_at: Instant


class TableProfileData(Payload):
    name: Annotated[Name, Field(min_length=1)]
    cloth_speed: TableLevel
    cushion_response: TableLevel
    observed_arrivals: Annotated[list[ArrivalDiamonds], Field(min_length=3, max_length=3)] | None
    offsets: dict[SystemId, OffsetDiamonds]
    corner_points: Annotated[list[Fraction], Field(min_length=8, max_length=8)] | None


class AttemptData(Payload):
    position_id: RecordId | None
    system_id: SystemId
    made: bool
    miss_type: MissType | None
    date: Instant


class DrillResultData(Payload):
    drill_id: RecordId
    system_id: SystemId
    date: Instant
    made: Annotated[int, Field(ge=0, le=DRILL_ATTEMPT_COUNT)]
    miss_types: Annotated[list[MissType], Field(max_length=DRILL_ATTEMPT_COUNT)]
    star: Literal["none", "bronze", "silver", "gold"]


class GameData(Payload):
    date: CalendarDate
    opponent: Name
    points: PointCount
    innings: Annotated[int, Field(ge=1, le=999)]
    high_run: PointCount | None
    opponent_points: PointCount | None
    linked_drill_ids: Annotated[list[RecordId], Field(max_length=64)]
    created_at: Instant


class GoalData(Payload):
    metric: Literal["average", "systemAccuracy"]
    system_id: SystemId | None
    target: Annotated[float, Field(gt=0, le=10)]
    deadline: CalendarDate
    created_at: Instant


class DailyEntryData(Payload):
    date: CalendarDate
    system_id: SystemId
    answer: Annotated[float, Field(ge=-100, le=100)]
    direction_rad: Annotated[float, Field(ge=-7, le=7)]
    correct: bool


class StreakData(Payload):
    current: DayCount
    best: DayCount
    freezes: Annotated[int, Field(ge=0, le=2)]
    last_date: CalendarDate


PAYLOAD_MODELS: dict[str, type[Payload]] = {
    "position": PositionData,
    "tableProfile": TableProfileData,
    "attempt": AttemptData,
    "drillResult": DrillResultData,
    "game": GameData,
    "goal": GoalData,
    "dailyEntry": DailyEntryData,
    "streak": StreakData,
}

KnownPayload = (
    PositionData
    | TableProfileData
    | AttemptData
    | DrillResultData
    | GameData
    | GoalData
    | DailyEntryData
    | StreakData
)
