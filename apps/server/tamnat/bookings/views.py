"""Reads bookings as screens show them."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import Bundle
from sqlmodel import col, select

from tamnat.accounts.models import User
from tamnat.bookings.deadlines import get_refund_deadline, list_reminder_times
from tamnat.bookings.models import IS_ACTIVE, Booking, BookingStatus, Receipt
from tamnat.bookings.payments import calculate_cancellation_forfeit
from tamnat.bookings.positions import calculate_queue_position, load_queues
from tamnat.bookings.schemas import (
    BookingEntry,
    BookingListParams,
    BookingRead,
    BranchContact,
    ReceiptRead,
)
from tamnat.bookings.transitions import list_allowed_actions
from tamnat.catalog.models import Staff
from tamnat.pagination import INSTANT_KEY, Keyset, Page, PageParams
from tamnat.stores.models import Branch, Store
from tamnat.stores.views import build_store_summary
from tamnat.transaction import Transaction

EARLIEST_FIRST = Keyset([Booking.start, Booking.id], INSTANT_KEY, is_descending=False)
LATEST_FIRST = Keyset([Booking.start, Booking.id], INSTANT_KEY)

ENTRY_QUERY = (
    select(Booking, Staff.name, User.name, User.phone)
    .join(Staff, col(Staff.id) == Booking.staff_id)
    .outerjoin(User, col(User.id) == Booking.customer_id)
)
BRANCH_CONTACT: Any = Bundle(
    "branch", *(getattr(Branch, name) for name in BranchContact.model_fields)
)
DETAIL_QUERY: Any = (
    ENTRY_QUERY.add_columns(Store, BRANCH_CONTACT, Receipt)
    .join(Store, col(Store.id) == Booking.store_id)
    .join(Branch, col(Branch.id) == Booking.branch_id)
    .outerjoin(Receipt, col(Receipt.booking_id) == Booking.id)
)
DETAIL_BY_ID_QUERY = DETAIL_QUERY.where(Booking.id == bindparam("id"))
CLOSED_STATUSES = [BookingStatus.COMPLETED, BookingStatus.CANCELLED, BookingStatus.NO_SHOW]


class DetailRow(NamedTuple):
    """The columns of `DETAIL_QUERY`."""

    booking: Booking
    staff_name: str
    user_name: str | None
    user_phone: str | None
    store: Store
    branch: Branch | BranchContact
    receipt: Receipt | None = None


def build_entry_fields(
    now: datetime, booking: Booking, staff_name: str, user_name: str | None, user_phone: str | None
) -> dict[str, Any]:
    """Takes a row of `ENTRY_QUERY` after `now`."""
    return {
        **dict(booking),
        "actions": list_allowed_actions(booking, now),
        "staff_name": staff_name,
        "customer_name": user_name or booking.guest_name,
        "customer_phone": user_phone or booking.guest_phone,
    }


async def list_entries(transaction: Transaction, *conditions: Any) -> list[BookingEntry]:
    statement = ENTRY_QUERY.where(*conditions).order_by(*EARLIEST_FIRST.columns)
    return await fetch_entries(transaction, statement)


async def list_entry_page(
    transaction: Transaction, *conditions: Any, order: Keyset, params: PageParams
) -> Page[BookingEntry]:
    statement = order.select_page(ENTRY_QUERY.where(*conditions), params)
    return order.build_page(await fetch_entries(transaction, statement), params)


async def fetch_entries(transaction: Transaction, statement: Any) -> list[BookingEntry]:
    rows = await transaction.session.exec(statement)
    return [BookingEntry(**build_entry_fields(transaction.now, *row)) for row in rows]


def build_booking_read(
    transaction: Transaction, row: DetailRow, queue: list[Booking]
) -> BookingRead:
    booking, now = row.booking, transaction.now
    return BookingRead(
        **build_entry_fields(now, booking, row.staff_name, row.user_name, row.user_phone),
        store=build_store_summary(transaction, row.store),
        branch=BranchContact.model_validate(row.branch),
        queue=calculate_queue_position(booking, queue, now),
        reminder_times=list_pending_reminder_times(booking, now),
        due_satang=booking.due_satang,
        held_satang=booking.held_satang,
        cancellation_forfeit_satang=calculate_cancellation_forfeit(booking, now),
        refund_deadline=get_refund_deadline(booking),
        receipt=ReceiptRead.model_validate(row.receipt) if row.receipt else None,
    )


async def fetch_booking_reads(
    transaction: Transaction, statement: Any, **params: object
) -> list[BookingRead]:
    rows = [DetailRow(*row) for row in await transaction.session.exec(statement, params=params)]
    waiting = [row.booking for row in rows if row.booking.status == BookingStatus.WAITING]
    queue = await load_queues(transaction, waiting, {booking.staff_id for booking in waiting})
    return [build_booking_read(transaction, row, queue) for row in rows]


def list_pending_reminder_times(booking: Booking, now: datetime) -> list[datetime]:
    is_confirmed = booking.status == BookingStatus.CONFIRMED
    return list_reminder_times(booking.start, after=now) if is_confirmed else []


async def get_booking_read(transaction: Transaction, booking_id: UUID) -> BookingRead:
    [booking_read] = await fetch_booking_reads(transaction, DETAIL_BY_ID_QUERY, id=booking_id)
    return booking_read


async def list_customer_bookings(
    transaction: Transaction, customer_id: UUID, params: BookingListParams
) -> Page[BookingRead]:
    order = EARLIEST_FIRST if params.is_upcoming else LATEST_FIRST
    statement = DETAIL_QUERY.where(
        Booking.customer_id == customer_id,
        IS_ACTIVE if params.is_upcoming else col(Booking.status).in_(CLOSED_STATUSES),
    )
    booking_reads = await fetch_booking_reads(transaction, order.select_page(statement, params))
    return order.build_page(booking_reads, params)
