from datetime import date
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
    late_count: int = Field(description="The requests that had no answer by their `lateAt`.")
    unanswered_count: int = Field(
        description="The requests with no answer that expired, or were cancelled after 1 minute."
    )
    median_seconds: float | None = Field(description="Null if no request was answered.")
    p90_seconds: float | None = Field(
        description="The shortest actual wait that at least 90% of the waits do not exceed."
    )
    median_done_seconds: float | None = Field(
        description="The median time from `createdAt` to `doneAt`. Null if no request is done."
    )


class HourWaitTimes(_WaitTimes):
    hour: int


class WeekdayWaitTimes(_WaitTimes):
    weekday: int = Field(description="1 is Monday, and 7 is Sunday.")


class SignalWaitTimes(_WaitTimes):
    signal_type_id: UUID


class RoomWaitTimes(_WaitTimes):
    room_id: UUID


class MemberWaitTimes(_WaitTimes):
    member_id: UUID = Field(description="The member who answered first.")


class WaitTimeReportResponse(_WaitTimes):
    start_date: date
    end_date: date
    by_hour: list[HourWaitTimes]
    by_weekday: list[WeekdayWaitTimes]
    by_signal: list[SignalWaitTimes]
    by_room: list[RoomWaitTimes]
    by_member: list[MemberWaitTimes]
