"""Opening hours and business dates. A business date is the date on which its hours began."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from itertools import chain
from typing import Annotated, Self

from pydantic import Field, model_validator

from tamnat.clock import Interval, list_dates, to_bangkok_date, to_instant
from tamnat.schemas import ApiModel, IsoWeekday

ONE_DAY = timedelta(days=1)
# The last checkouts and the day's report come after closing.
CLOSING_GRACE_PERIOD = timedelta(hours=1)

TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", examples=["09:30"])]


def parse_offset(time_of_day: str) -> timedelta:
    parsed_time = time.fromisoformat(time_of_day)
    return timedelta(hours=parsed_time.hour, minutes=parsed_time.minute)


class DayHours(ApiModel):
    """One weekday, in Bangkok time. A time at or before `open` is on the next day."""

    weekday: IsoWeekday
    open: TimeOfDay
    close: TimeOfDay
    break_start: TimeOfDay | None = None
    break_end: TimeOfDay | None = None

    def get_offset(self, time_of_day: str) -> timedelta:
        """Returns the time from the business date's midnight to a `time_of_day` after opening."""
        offset = parse_offset(time_of_day)
        return offset + ONE_DAY if time_of_day <= self.open else offset

    @model_validator(mode="after")
    def validate_break(self) -> Self:
        if self.break_start is None and self.break_end is None:
            return self
        if self.break_start is None or self.break_end is None:
            raise ValueError("breakStart and breakEnd must be given together")
        start, end, close = map(self.get_offset, (self.break_start, self.break_end, self.close))
        if not start < end < close:
            raise ValueError(
                f"break {self.break_start}-{self.break_end} must be inside {self.open}-{self.close}"
            )
        return self


def validate_week(hours: list[DayHours]) -> list[DayHours]:
    hours_by_weekday = {day.weekday: day for day in hours}
    if len(hours_by_weekday) < len(hours):
        raise ValueError("hours must have at most one entry per weekday")
    for day in hours:
        next_day = hours_by_weekday.get(day.weekday % 7 + 1)
        if next_day and day.get_offset(day.close) > ONE_DAY + parse_offset(next_day.open):
            raise ValueError(
                f"weekday {day.weekday} closes at {day.close}, "
                f"after the next day opens at {next_day.open}"
            )
    return sorted(hours, key=lambda day: day.weekday)


@dataclass(frozen=True)
class OpeningCalendar:
    """A weekday with no entry in `hours` is closed."""

    hours: Sequence[DayHours]
    closed_dates: Collection[date] = ()

    def list_open_intervals(self, business_date: date) -> list[Interval]:
        """Returns no interval on a closed date, two on a date with a break, and otherwise one."""
        weekday = business_date.isoweekday()
        day = next((day for day in self.hours if day.weekday == weekday), None)
        if day is None or business_date in self.closed_dates:
            return []
        midnight = to_instant(business_date)
        opening, closing = midnight + parse_offset(day.open), midnight + day.get_offset(day.close)
        if day.break_start is None or day.break_end is None:
            return [Interval(opening, closing)]
        return [
            Interval(opening, midnight + day.get_offset(day.break_start)),
            Interval(midnight + day.get_offset(day.break_end), closing),
        ]

    def get_closing_time(self, business_date: date) -> datetime | None:
        intervals = self.list_open_intervals(business_date)
        return intervals[-1].end if intervals else None

    def get_business_date(self, instant: datetime) -> date:
        calendar_date = to_bangkok_date(instant)
        previous_closing = self.get_closing_time(calendar_date - ONE_DAY)
        if previous_closing is None or instant >= previous_closing + CLOSING_GRACE_PERIOD:
            return calendar_date
        intervals = self.list_open_intervals(calendar_date)
        has_reopened = any(interval.start <= instant for interval in intervals)
        return calendar_date if has_reopened else calendar_date - ONE_DAY

    def is_open(self, instant: datetime) -> bool:
        intervals = self.list_open_intervals(self.get_business_date(instant))
        return any(interval.start <= instant < interval.end for interval in intervals)

    def find_next_status_change(self, instant: datetime) -> datetime | None:
        """Returns the next opening or closing after `instant`, if there is one within a week."""
        is_open_now = self.is_open(instant)
        first_date = self.get_business_date(instant)
        for business_date in list_dates(first_date, first_date + timedelta(weeks=1)):
            for boundary in chain.from_iterable(self.list_open_intervals(business_date)):
                if boundary > instant and self.is_open(boundary) != is_open_now:
                    return boundary
        return None
