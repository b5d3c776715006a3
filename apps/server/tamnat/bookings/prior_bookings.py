"""The stored bookings that a new one may repeat, or that count towards its customer's limits."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, null, union_all
from sqlmodel import select

from tamnat.bookings.models import IS_ACTIVE, Booking, BookingStatus
from tamnat.errors import ConflictError, ErrorCode, InvalidInputError
from tamnat.stores.customers import CustomerKey
from tamnat.transaction import Transaction

MAX_ACTIVE_BOOKING_COUNT = 10

# With OR instead of a union, PostgreSQL scans the index entries of the whole store.
PRIOR_BOOKINGS_QUERY: Any = union_all(
    select(Booking.id, Booking.status).where(
        Booking.created_by_id == bindparam("user_id"), Booking.request_id == bindparam("request_id")
    ),
    select(null(), Booking.status).where(
        Booking.store_id == bindparam("store_id", None),
        Booking.customer_id == bindparam("customer_id", None),
        IS_ACTIVE,
    ),
)


@dataclass(frozen=True)
class PriorBookings:
    repeated_booking_id: UUID | None
    active_statuses: list[BookingStatus]

    def check_limits(self, new_status: BookingStatus) -> None:
        if len(self.active_statuses) >= MAX_ACTIVE_BOOKING_COUNT:
            message = (
                f"the limit is {MAX_ACTIVE_BOOKING_COUNT} active bookings per customer and store"
            )
            raise InvalidInputError(ErrorCode.BOOKING_LIMIT_REACHED, message)
        if new_status == BookingStatus.PENDING_DEPOSIT and new_status in self.active_statuses:
            message = "the limit is 1 unpaid hold per customer and store"
            raise ConflictError(ErrorCode.HOLD_EXISTS, message)


async def load_prior_bookings(
    transaction: Transaction, key: CustomerKey | None, *, user_id: UUID, request_id: UUID
) -> PriorBookings:
    """The caller holds the locks of the branch and the customer. A guest has no `key`."""
    params = {"user_id": user_id, "request_id": request_id, **(key._asdict() if key else {})}
    rows = (await transaction.session.exec(PRIOR_BOOKINGS_QUERY, params=params)).all()
    return PriorBookings(
        repeated_booking_id=next((row.id for row in rows if row.id), None),
        active_statuses=[row.status for row in rows if row.id is None],
    )
