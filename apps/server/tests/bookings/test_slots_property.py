"""Compares the slot function with a reference that checks every minute of a day."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import uuid4

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from tamnat.bookings.slots import SlotSearch, StaffCalendar
from tamnat.clock import Interval, to_instant
from tamnat.stores.hours import DayHours, OpeningCalendar

FRIDAY = date(2027, 1, 15)
MINUTES_PER_DAY = 1440


@dataclass
class StaffCase:
    is_working: bool
    bookings: list[range]
    time_off: list[range]


@dataclass
class DayCase:
    """Times are minutes from the business date's midnight."""

    hours: range
    break_minutes: range
    slot_minutes: int
    duration_minutes: int
    buffer_minutes: int
    earliest_minute: int
    staff: list[StaffCase]


@st.composite
def draw_disjoint_ranges(draw, max_count):
    minutes = st.integers(0, 2 * MINUTES_PER_DAY // 5).map(lambda step: step * 5)
    bounds = sorted(draw(st.sets(minutes, max_size=2 * max_count)))
    return [range(start, end) for start, end in zip(bounds[::2], bounds[1::2], strict=False)]


@st.composite
def draw_day_case(draw):
    opening = draw(st.integers(0, MINUTES_PER_DAY // 5 - 1)) * 5
    closing = opening + draw(st.integers(6, MINUTES_PER_DAY // 5)) * 5
    break_bounds = sorted(
        draw(st.lists(st.integers(opening + 1, closing - 1), min_size=2, max_size=2))
    )
    staff_case = st.builds(
        StaffCase, st.booleans(), draw_disjoint_ranges(8), draw_disjoint_ranges(2)
    )
    return DayCase(
        hours=range(opening, closing),
        break_minutes=draw(st.sampled_from([range(0), range(*break_bounds)])),
        slot_minutes=draw(st.sampled_from([5, 15, 20, 30, 45, 60])),
        duration_minutes=draw(st.sampled_from([5, 17, 30, 60, 90, 180])),
        buffer_minutes=draw(st.sampled_from([0, 10, 30])),
        earliest_minute=draw(st.integers(0, MINUTES_PER_DAY)),
        staff=draw(st.lists(staff_case, min_size=1, max_size=3)),
    )


def calculate_reference_slots(case):
    open_minutes = set(case.hours) - set(case.break_minutes)
    slots = set()
    for staff in filter(lambda staff: staff.is_working, case.staff):
        working_minutes = open_minutes.difference(*staff.time_off)
        booked_minutes = set().union(*staff.bookings)
        for start in case.hours[:: case.slot_minutes]:
            end = start + case.duration_minutes
            if (
                start >= case.earliest_minute
                and working_minutes.issuperset(range(start, end))
                and booked_minutes.isdisjoint(range(start, end + case.buffer_minutes))
            ):
                slots.add(convert_to_instant(start))
    return sorted(slots)


def convert_to_instant(minute):
    return to_instant(FRIDAY) + timedelta(minutes=minute)


def convert_to_intervals(ranges):
    return [
        Interval(convert_to_instant(item.start), convert_to_instant(item.stop)) for item in ranges
    ]


def format_minute(minute):
    return f"{minute // 60 % 24:02d}:{minute % 60:02d}"


def build_search(case):
    hours = DayHours(
        weekday=5,
        open=format_minute(case.hours.start),
        close=format_minute(case.hours.stop),
        break_start=format_minute(case.break_minutes.start) if case.break_minutes else None,
        break_end=format_minute(case.break_minutes.stop) if case.break_minutes else None,
    )
    return SlotSearch(
        opening_calendar=OpeningCalendar([hours]),
        staff_calendars=[
            StaffCalendar(
                staff_id=uuid4(),
                working_weekdays=[5] if staff.is_working else [],
                bookings=convert_to_intervals(staff.bookings),
                time_off=convert_to_intervals(staff.time_off),
            )
            for staff in case.staff
        ],
        slot_length=timedelta(minutes=case.slot_minutes),
        duration=timedelta(minutes=case.duration_minutes),
        buffer=timedelta(minutes=case.buffer_minutes),
        earliest_start=convert_to_instant(case.earliest_minute),
        last_date=FRIDAY,
    )


@seed(20270115)
@settings(max_examples=500, deadline=None, database=None)
@given(draw_day_case())
def test_free_slots_match_reference(case):
    assert list(build_search(case).iterate_free_slots(FRIDAY)) == calculate_reference_slots(case)
