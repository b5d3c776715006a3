"""Route parameters that load a booking for someone who may see it. Anyone else gets a 404."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from tamnat.accounts.dependencies import CurrentUser
from tamnat.bookings.models import Booking
from tamnat.errors import NotFoundError
from tamnat.stores.access import find_operator
from tamnat.stores.models import Branch, StaffRole
from tamnat.transaction import RequestTransaction, Transaction


@dataclass(frozen=True)
class BookingAccess:
    booking: Booking
    operator: StaffRole


async def get_booking(
    transaction: RequestTransaction, _user: CurrentUser, booking_id: UUID
) -> Booking:
    return await transaction.get_row(Booking, booking_id)


UncheckedBooking = Annotated[Booking, Depends(get_booking)]


async def require_booking_customer(user: CurrentUser, booking: UncheckedBooking) -> Booking:
    if booking.customer_id != user.id:
        raise NotFoundError("booking", booking.id)
    return booking


async def require_booking_operator(
    transaction: RequestTransaction, user: CurrentUser, booking: UncheckedBooking
) -> BookingAccess:
    operator = await find_operator(transaction, store_id=booking.store_id, user_id=user.id)
    if operator is None:
        raise NotFoundError("booking", booking.id)
    return BookingAccess(booking, operator)


async def require_booking_reader(
    transaction: RequestTransaction, user: CurrentUser, booking: UncheckedBooking
) -> Booking:
    if booking.customer_id != user.id:
        await require_booking_operator(transaction, user, booking)
    return booking


OwnBooking = Annotated[Booking, Depends(require_booking_customer)]
BookingOperator = Annotated[BookingAccess, Depends(require_booking_operator)]
ReadableBooking = Annotated[Booking, Depends(require_booking_reader)]


async def lock_booking(transaction: Transaction, booking: Booking) -> None:
    """Locks the branch and then `booking`, and refreshes `booking` to its committed state."""
    await transaction.lock_row(Branch, booking.branch_id)
    await transaction.lock_row(Booking, booking.id)
