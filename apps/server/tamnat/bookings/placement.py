"""Assigns a booking's time and staff member. The caller holds the branch's lock."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlmodel import col, select

from tamnat.bookings.availability import SlotQuery, load_period_search, load_search
from tamnat.bookings.deadlines import calculate_no_show_deadline, get_next_reminder_time
from tamnat.bookings.models import Booking, BookingStatus
from tamnat.bookings.slots import SlotSearch
from tamnat.catalog.models import Staff
from tamnat.clock import Interval
from tamnat.errors import ConflictError, ErrorCode
from tamnat.stores.service import emit_slots_update
from tamnat.transaction import Transaction

BOOKED_MINUTES = (
    select(Booking.staff_id, func.sum(Booking.duration_min).label("total"))
    .where(
        Booking.store_id == bindparam("store_id"),
        Booking.branch_id == bindparam("branch_id"),
        Booking.business_date == bindparam("business_date"),
        Booking.status != BookingStatus.CANCELLED,
        Booking.status != BookingStatus.NO_SHOW,
    )
    .group_by(col(Booking.staff_id))
    .subquery()
)
STAFF_BY_BOOKED_MINUTES_QUERY = (
    select(Staff.id, Staff.name)
    .outerjoin(BOOKED_MINUTES, BOOKED_MINUTES.c.staff_id == Staff.id)
    .where(Staff.branch_id == bindparam("branch_id"))
    .order_by(BOOKED_MINUTES.c.total.nulls_first(), col(Staff.created_at), col(Staff.name))
)


@dataclass(frozen=True)
class Placement:
    """A time that satisfies `query`, and the staff who are free then."""

    query: SlotQuery
    business_date: date
    start: datetime
    free_staff_ids: list[UUID]


def require_qualified_staff(query: SlotQuery, search: SlotSearch) -> None:
    if not search.staff_calendars:
        message = f"staff {query.staff_id or 'any'} does not perform service {query.service_id}"
        raise ConflictError(ErrorCode.STAFF_UNAVAILABLE, message)


async def load_day_search(
    transaction: Transaction, query: SlotQuery, business_date: date
) -> SlotSearch:
    search = await load_search(transaction, query, business_date, business_date)
    require_qualified_staff(query, search)
    return search


async def find_slot_placement(
    transaction: Transaction, query: SlotQuery, start: datetime
) -> Placement:
    business_date = query.branch.calendar.get_business_date(start)
    search = await load_day_search(transaction, query, business_date)
    if start not in search.iterate_grid(business_date):
        message = f"start {start.isoformat()} is outside the grid or the booking window"
        raise ConflictError(ErrorCode.SLOT_UNAVAILABLE, message)
    return build_placement(query, search, business_date, start)


async def find_reassignment(
    transaction: Transaction, query: SlotQuery, booking: Booking
) -> Placement:
    """Keeps the time of `booking`, which may be in the past, off the grid or outside the hours."""
    period = Interval(booking.start, booking.blocked_end)
    search = await load_period_search(transaction, query, period)
    require_qualified_staff(query, search)
    return build_placement(query, search, booking.business_date, booking.start)


def build_placement(
    query: SlotQuery, search: SlotSearch, business_date: date, start: datetime
) -> Placement:
    free_staff_ids = search.list_free_staff_ids(business_date, start)
    if not free_staff_ids:
        raise ConflictError(ErrorCode.SLOT_TAKEN, f"no staff is free at {start.isoformat()}")
    return Placement(query, business_date, start, free_staff_ids)


async def find_earliest_placement(transaction: Transaction, query: SlotQuery) -> Placement:
    business_date = query.branch.calendar.get_business_date(transaction.now)
    search = await load_day_search(transaction, query, business_date)
    start = search.find_earliest_start(business_date)
    if start is None:
        message = f"no free time remains on business date {business_date}"
        raise ConflictError(ErrorCode.NO_FREE_TIME, message)
    return build_placement(query, search, business_date, start)


async def select_least_booked_staff(
    transaction: Transaction, placement: Placement
) -> tuple[UUID, str]:
    """Returns the staff member's id and name."""
    params = {
        "store_id": placement.query.branch.store_id,
        "branch_id": placement.query.branch.id,
        "business_date": placement.business_date,
    }
    rows = await transaction.session.exec(STAFF_BY_BOOKED_MINUTES_QUERY, params=params)
    return next((staff_id, name) for staff_id, name in rows if staff_id in placement.free_staff_ids)


async def apply_placement(transaction: Transaction, booking: Booking, placement: Placement) -> None:
    """A booking that is moved keeps its staff member, if that one is free."""
    if booking.staff_id not in placement.free_staff_ids:
        booking.staff_id, _ = await select_least_booked_staff(transaction, placement)
    branch = placement.query.branch
    booking.business_date = placement.business_date
    booking.start = placement.start
    booking.end = booking.start + timedelta(minutes=booking.duration_min)
    booking.blocked_end = booking.end + timedelta(minutes=booking.buffer_minutes)
    booking.next_reminder_at = get_next_reminder_time(booking.start, after=transaction.now)
    booking.no_show_deadline = calculate_no_show_deadline(booking, branch.calendar)
    emit_slots_update(transaction, branch.id, booking.business_date)
