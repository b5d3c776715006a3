"""A waiting customer's position and estimated wait."""

import math
from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from tamnat.bookings.models import IS_ACTIVE, Booking, BookingStatus
from tamnat.bookings.schemas import QueuePosition
from tamnat.transaction import Transaction

ONE_MINUTE = timedelta(minutes=1)

QUEUE_QUERY = select(Booking).where(
    col(Booking.branch_id).in_(bindparam("branch_ids")),
    col(Booking.business_date).in_(bindparam("business_dates")),
    col(Booking.staff_id).in_(bindparam("staff_ids")),
    col(Booking.queue_no).is_not(None),
    IS_ACTIVE,
)


async def load_queues(
    transaction: Transaction, bookings: Collection[Booking], staff_ids: Collection[UUID]
) -> list[Booking]:
    """Returns the waiting and called entries of `staff_ids`, on the dates of `bookings`."""
    if not bookings:
        return []
    params = {
        "branch_ids": list({booking.branch_id for booking in bookings}),
        "business_dates": list({booking.business_date for booking in bookings}),
        "staff_ids": list(staff_ids),
    }
    return list(await transaction.session.exec(QUEUE_QUERY, params=params))


def calculate_remaining_time(booking: Booking, now: datetime) -> timedelta:
    elapsed_time = now - booking.called_at if booking.called_at else timedelta(0)
    return max(booking.duration_min * ONE_MINUTE - elapsed_time, timedelta(0))


def calculate_queue_position(
    booking: Booking, queue: Sequence[Booking], now: datetime
) -> QueuePosition | None:
    if booking.status != BookingStatus.WAITING:
        return None
    staff_queue = [
        entry
        for entry in queue
        if entry.staff_id == booking.staff_id and entry.business_date == booking.business_date
    ]
    called = [entry for entry in staff_queue if entry.status == BookingStatus.CALLED]
    waiting_ahead = [
        entry
        for entry in staff_queue
        if entry.status == BookingStatus.WAITING and entry.start < booking.start
    ]
    remaining_times = (calculate_remaining_time(entry, now) for entry in called + waiting_ahead)
    estimated_wait = max(sum(remaining_times, timedelta(0)), booking.start - now)
    return QueuePosition(
        position=len(waiting_ahead), estimated_wait_minutes=math.ceil(estimated_wait / ONE_MINUTE)
    )
