"""Connects the slot rules to stored branches, staff and bookings."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import chain
from typing import Any, Self
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from tamnat.bookings.calendars import (
    ServiceTiming,
    load_calendars_by_shortest_service,
    load_qualified_calendars,
)
from tamnat.bookings.models import Booking
from tamnat.bookings.schemas import DayAvailability, ServiceChoice, SlotsRead
from tamnat.bookings.slots import SlotSearch, StaffCalendar
from tamnat.catalog.models import Service
from tamnat.catalog.schemas import MAX_BUFFER_MINUTES
from tamnat.clock import Interval, list_dates, to_bangkok_date, to_instant
from tamnat.errors import ConflictError, ErrorCode
from tamnat.stores.hours import ONE_DAY
from tamnat.stores.models import Branch, Store
from tamnat.stores.service import get_branch
from tamnat.transaction import Transaction

CUSTOMER_NOTICE = timedelta(minutes=30)
OPERATOR_NOTICE = timedelta(0)
BOOKING_WINDOW = timedelta(days=30)

BRANCH_SERVICE_QUERY = (
    select(Branch, Service)
    .join(Service, col(Service.store_id) == Branch.store_id)
    .where(Branch.id == bindparam("branch_id"), Service.id == bindparam("service_id"))
)
BRANCH_SERVICE_LOCK_QUERY = (
    BRANCH_SERVICE_QUERY.add_columns(Store)
    .join(Store, col(Store.id) == Branch.store_id)
    .with_for_update(key_share=True, of=Branch)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class SlotQuery:
    """The criteria for a new or moved booking. A null `staff_id` is any qualified staff."""

    branch: Branch
    service_id: UUID
    timing: ServiceTiming
    staff_id: UUID | None
    notice: timedelta
    ignored_booking_id: UUID | None = None

    @classmethod
    def from_service(
        cls, branch: Branch, service: Service, staff_id: UUID | None, notice: timedelta
    ) -> Self:
        if not (service.active and branch.active):
            message = f"service {service.id} or branch {branch.id} is inactive"
            raise ConflictError(ErrorCode.SERVICE_UNAVAILABLE, message)
        timing = ServiceTiming(service.duration_min, service.buffer_minutes)
        return cls(branch, service.id, timing, staff_id, notice)


async def fetch_branch_service_row(
    transaction: Transaction, statement: Any, branch_id: UUID, service_id: UUID
) -> Any:
    params = {"branch_id": branch_id, "service_id": service_id}
    row = (await transaction.session.exec(statement, params=params)).first()
    if row is None:
        message = f"branch {branch_id} has no service {service_id}"
        raise ConflictError(ErrorCode.SERVICE_UNAVAILABLE, message)
    return row


async def load_branch_service(
    transaction: Transaction, branch_id: UUID, service_id: UUID
) -> tuple[Branch, Service]:
    row = await fetch_branch_service_row(transaction, BRANCH_SERVICE_QUERY, branch_id, service_id)
    return row.Branch, row.Service


async def lock_branch_with_service(
    transaction: Transaction, branch_id: UUID, service_id: UUID
) -> tuple[Store, Branch, Service]:
    row = await fetch_branch_service_row(
        transaction, BRANCH_SERVICE_LOCK_QUERY, branch_id, service_id
    )
    return row.Store, row.Branch, row.Service


async def build_service_query(
    transaction: Transaction, branch_id: UUID, choice: ServiceChoice, notice: timedelta
) -> SlotQuery:
    branch, service = await load_branch_service(transaction, branch_id, choice.service_id)
    return SlotQuery.from_service(branch, service, choice.staff_id, notice)


async def build_move_query(
    transaction: Transaction, booking: Booking, staff_id: UUID | None, notice: timedelta
) -> SlotQuery:
    """Uses the duration that `booking` was made with, and treats its own time as free."""
    branch = await get_branch(transaction, booking.branch_id)
    timing = ServiceTiming(booking.duration_min, booking.buffer_minutes)
    return SlotQuery(branch, booking.service_id, timing, staff_id, notice, booking.id)


def build_search(
    branch: Branch,
    timing: ServiceTiming,
    calendars: list[StaffCalendar],
    *,
    now: datetime,
    notice: timedelta,
) -> SlotSearch:
    return SlotSearch(
        opening_calendar=branch.calendar,
        staff_calendars=calendars,
        slot_length=timedelta(minutes=branch.slot_minutes),
        duration=timedelta(minutes=timing.duration_min),
        buffer=timedelta(minutes=timing.buffer_minutes),
        earliest_start=now + notice,
        last_date=to_bangkok_date(now) + BOOKING_WINDOW,
    )


def get_period_end(branch: Branch, last_date: date) -> datetime:
    """Returns the latest time that a new booking on or before `last_date` can block."""
    closing_time = branch.calendar.get_closing_time(last_date) or to_instant(last_date + ONE_DAY)
    return closing_time + timedelta(minutes=MAX_BUFFER_MINUTES)


async def load_search(
    transaction: Transaction, query: SlotQuery, first_date: date, last_date: date
) -> SlotSearch:
    period = Interval(to_instant(first_date), get_period_end(query.branch, last_date))
    return await load_period_search(transaction, query, period)


async def load_period_search(
    transaction: Transaction, query: SlotQuery, period: Interval
) -> SlotSearch:
    calendars = await load_qualified_calendars(
        transaction,
        period,
        branch_id=query.branch.id,
        service_id=query.service_id,
        ignored_booking_id=query.ignored_booking_id,
    )
    if query.staff_id is not None:
        calendars = [calendar for calendar in calendars if calendar.staff_id == query.staff_id]
    return build_search(
        query.branch, query.timing, calendars, now=transaction.now, notice=query.notice
    )


async def list_free_slots(
    transaction: Transaction, query: SlotQuery, business_date: date
) -> SlotsRead:
    search = await load_search(transaction, query, business_date, business_date)
    return SlotsRead(starts=list(search.iterate_free_slots(business_date)))


async def list_day_availability(
    transaction: Transaction, query: SlotQuery
) -> list[DayAvailability]:
    first_date = query.branch.calendar.get_business_date(transaction.now)
    last_date = to_bangkok_date(transaction.now) + BOOKING_WINDOW
    search = await load_search(transaction, query, first_date, last_date)
    return [
        DayAvailability(date=business_date, status=search.get_day_status(business_date))
        for business_date in list_dates(first_date, last_date)
    ]


async def find_next_free_times(
    transaction: Transaction, branches: list[Branch]
) -> dict[UUID, datetime]:
    """Returns each branch's first slot today or tomorrow, for a staff member's shortest service."""
    if not branches:
        return {}
    now = transaction.now
    tomorrow = to_bangkok_date(now) + ONE_DAY
    branches_by_id = {branch.id: branch for branch in branches}
    period = Interval(now, max(get_period_end(branch, tomorrow) for branch in branches))
    groups = await load_calendars_by_shortest_service(transaction, period, list(branches_by_id))

    next_free_times: dict[UUID, datetime] = {}
    for (branch_id, timing), calendars in groups.items():
        branch = branches_by_id[branch_id]
        search = build_search(branch, timing, calendars, now=now, notice=CUSTOMER_NOTICE)
        dates = list_dates(branch.calendar.get_business_date(now), tomorrow)
        if start := next(chain.from_iterable(map(search.iterate_free_slots, dates)), None):
            next_free_times[branch_id] = min(start, next_free_times.get(branch_id, start))
    return next_free_times
