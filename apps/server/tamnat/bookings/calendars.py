"""Reads staff members' bookings and time off, in one query for any number of them."""

from collections import defaultdict
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, bindparam, func
from sqlalchemy.dialects.postgresql import array
from sqlmodel import col, select

from tamnat.bookings.models import IS_ACTIVE, Booking
from tamnat.bookings.slots import StaffCalendar
from tamnat.catalog.models import Service, Staff, TimeOff
from tamnat.catalog.schemas import MAX_BUFFER_MINUTES, MAX_DURATION_MINUTES
from tamnat.clock import Interval
from tamnat.transaction import Transaction

LONGEST_BOOKING = timedelta(minutes=MAX_DURATION_MINUTES + MAX_BUFFER_MINUTES)


class ServiceTiming(NamedTuple):
    duration_min: int
    buffer_minutes: int


def select_intervals(start: Any, end: Any, *conditions: Any) -> ColumnElement[Any]:
    """Builds a column that holds the sorted [start, end] pairs that overlap the bound period."""
    pairs = (
        select(array([start, end]))
        .where(start < bindparam("period_end"), end > bindparam("period_start"), *conditions)
        .order_by(start)
    )
    return func.array(pairs.scalar_subquery())


CALENDAR_COLUMNS: list[Any] = [
    Staff.id,
    Staff.working_weekdays,
    select_intervals(
        Booking.start,
        Booking.blocked_end,
        Booking.staff_id == Staff.id,
        Booking.start > bindparam("index_lower_bound"),
        col(Booking.id).is_distinct_from(bindparam("ignored_booking_id", None)),
        IS_ACTIVE,
    ),
    select_intervals(TimeOff.start, TimeOff.end, TimeOff.staff_id == Staff.id),
]

QUALIFIED_STAFF_QUERY = (
    select(*CALENDAR_COLUMNS)
    .where(
        Staff.branch_id == bindparam("branch_id"),
        Staff.active,
        bindparam("service_id", type_=Uuid) == any_(col(Staff.service_ids)),
    )
    .order_by(col(Staff.created_at), col(Staff.name))
)

SHORTEST_SERVICE_QUERY = (
    select(Staff.branch_id, Service.duration_min, Service.buffer_minutes, *CALENDAR_COLUMNS)
    .join(Service, col(Service.id) == Staff.shortest_service_id)
    .where(col(Staff.branch_id).in_(bindparam("branch_ids")))
)


def build_period_params(period: Interval) -> dict[str, Any]:
    return {
        "period_start": period.start,
        "period_end": period.end,
        "index_lower_bound": period.start - LONGEST_BOOKING,
    }


def build_calendar(
    staff_id: UUID,
    working_weekdays: list[int],
    booking_pairs: list[list[datetime]],
    time_off_pairs: list[list[datetime]],
) -> StaffCalendar:
    return StaffCalendar(
        staff_id=staff_id,
        working_weekdays=working_weekdays,
        bookings=[Interval(*pair) for pair in booking_pairs],
        time_off=[Interval(*pair) for pair in time_off_pairs],
    )


async def load_qualified_calendars(
    transaction: Transaction,
    period: Interval,
    *,
    branch_id: UUID,
    service_id: UUID,
    ignored_booking_id: UUID | None,
) -> list[StaffCalendar]:
    params = {
        **build_period_params(period),
        "branch_id": branch_id,
        "service_id": service_id,
        "ignored_booking_id": ignored_booking_id,
    }
    rows = await transaction.session.exec(QUALIFIED_STAFF_QUERY, params=params)
    return [build_calendar(*row) for row in rows]


async def load_calendars_by_shortest_service(
    transaction: Transaction, period: Interval, branch_ids: list[UUID]
) -> dict[tuple[UUID, ServiceTiming], list[StaffCalendar]]:
    """Groups bookable staff by their branch and the timing of their shortest service."""
    params = {**build_period_params(period), "branch_ids": branch_ids}
    calendars = defaultdict(list)
    rows: Any = await transaction.session.exec(SHORTEST_SERVICE_QUERY, params=params)
    for branch_id, duration_min, buffer_minutes, *calendar_values in rows:
        timing = ServiceTiming(duration_min, buffer_minutes)
        calendars[branch_id, timing].append(build_calendar(*calendar_values))
    return calendars
