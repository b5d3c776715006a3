"""Which times can be booked. The grid and the check of a requested time both come from here."""

from bisect import bisect_right
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from operator import attrgetter
from uuid import UUID

from tamnat.clock import Interval
from tamnat.stores.hours import OpeningCalendar


class DayStatus(StrEnum):
    FREE = auto()
    FULL = auto()
    CLOSED = auto()


@dataclass(frozen=True)
class StaffCalendar:
    """`bookings` include their buffers, and are sorted and disjoint."""

    staff_id: UUID
    working_weekdays: Collection[int]
    bookings: Sequence[Interval]
    time_off: Sequence[Interval]

    def has_booking(self, start: datetime, end: datetime) -> bool:
        index = bisect_right(self.bookings, start, key=attrgetter("end"))
        return index < len(self.bookings) and self.bookings[index].start < end

    def has_time_off(self, start: datetime, end: datetime) -> bool:
        return any(interval.start < end and start < interval.end for interval in self.time_off)


@dataclass(frozen=True)
class SlotSearch:
    """One service at one branch. Its buffer may run into a break, time off or closing."""

    opening_calendar: OpeningCalendar
    staff_calendars: Sequence[StaffCalendar]
    slot_length: timedelta
    duration: timedelta
    buffer: timedelta
    earliest_start: datetime
    last_date: date

    def list_working_staff(self, business_date: date) -> list[StaffCalendar]:
        weekday = business_date.isoweekday()
        return [staff for staff in self.staff_calendars if weekday in staff.working_weekdays]

    def is_staff_free(self, staff: StaffCalendar, start: datetime) -> bool:
        end = start + self.duration
        return not (staff.has_booking(start, end + self.buffer) or staff.has_time_off(start, end))

    def list_free_staff_ids(self, business_date: date, start: datetime) -> list[UUID]:
        working_staff = self.list_working_staff(business_date)
        return [staff.staff_id for staff in working_staff if self.is_staff_free(staff, start)]

    def is_within_hours(self, open_intervals: list[Interval], start: datetime) -> bool:
        service_interval = Interval(start, start + self.duration)
        return any(interval.contains(service_interval) for interval in open_intervals)

    def iterate_grid(self, business_date: date) -> Iterator[datetime]:
        """Yields the starts that hours and the booking window allow, whether free or not."""
        open_intervals = self.opening_calendar.list_open_intervals(business_date)
        if not open_intervals or business_date > self.last_date:
            return
        start = open_intervals[0].start
        while start < open_intervals[-1].end:
            if start >= self.earliest_start and self.is_within_hours(open_intervals, start):
                yield start
            start += self.slot_length

    def iterate_free_slots(self, business_date: date) -> Iterator[datetime]:
        working_staff = self.list_working_staff(business_date)
        for start in self.iterate_grid(business_date):
            if any(self.is_staff_free(staff, start) for staff in working_staff):
                yield start

    def get_day_status(self, business_date: date) -> DayStatus:
        if any(self.iterate_free_slots(business_date)):
            return DayStatus.FREE
        if self.list_working_staff(business_date) and any(self.iterate_grid(business_date)):
            return DayStatus.FULL
        return DayStatus.CLOSED

    def find_earliest_start(self, business_date: date) -> datetime | None:
        """Ignores the grid. A free period begins only at an opening or when a busy one ends."""
        open_intervals = self.opening_calendar.list_open_intervals(business_date)
        earliest_minute = self.earliest_start.replace(second=0, microsecond=0)
        candidates = {earliest_minute, *(interval.start for interval in open_intervals)}
        for staff in self.staff_calendars:
            candidates.update(interval.end for interval in (*staff.bookings, *staff.time_off))
        for start in sorted(candidates):
            if (
                start >= earliest_minute
                and self.is_within_hours(open_intervals, start)
                and self.list_free_staff_ids(business_date, start)
            ):
                return start
        return None
