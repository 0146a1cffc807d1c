from enum import IntEnum
from uuid import UUID

from pydantic import Field

from roomcue.schemas import ResponseModel


class ReportDays(IntEnum):
    """The length of a report in office days, today included."""

    TODAY = 1
    WEEK = 7
    MONTH = 30


class _WaitTimes(ResponseModel):
    count: int = Field(description="Every request sent, answered or not.")
    median_seconds: float | None = Field(description="Null if no request was answered.")


class HourWaitTimes(_WaitTimes):
    hour: int


class SignalWaitTimes(_WaitTimes):
    signal_type_id: UUID


class RoomWaitTimes(_WaitTimes):
    room_id: UUID


class WaitTimeReportResponse(_WaitTimes):
    p90_seconds: float | None
    by_hour: list[HourWaitTimes]
    by_signal: list[SignalWaitTimes]
    by_room: list[RoomWaitTimes]
