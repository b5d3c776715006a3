from fastapi import APIRouter

from tamnat.bookings import cancellation
from tamnat.bookings.access import BookingOperator, lock_booking
from tamnat.bookings.schemas import BookingRead
from tamnat.bookings.views import get_booking_read
from tamnat.queue import service
from tamnat.queue.schemas import QueueRead
from tamnat.stores.access import BranchOperator
from tamnat.transaction import RequestTransaction

router = APIRouter(tags=["queue"])


@router.get("/branches/{branch_id}/queue")
async def get_queue(transaction: RequestTransaction, access: BranchOperator) -> QueueRead:
    return await service.get_queue(transaction, access.branch)


@router.post("/bookings/{booking_id}/check-in")
async def check_in_booking(transaction: RequestTransaction, access: BookingOperator) -> BookingRead:
    await lock_booking(transaction, access.booking)
    await service.check_in_booking(transaction, access.booking)
    return await get_booking_read(transaction, access.booking.id)


@router.post("/bookings/{booking_id}/call")
async def call_booking(transaction: RequestTransaction, access: BookingOperator) -> BookingRead:
    await lock_booking(transaction, access.booking)
    await service.call_booking(transaction, access.booking)
    return await get_booking_read(transaction, access.booking.id)


@router.post("/bookings/{booking_id}/mark-no-show")
async def mark_no_show(transaction: RequestTransaction, access: BookingOperator) -> BookingRead:
    await lock_booking(transaction, access.booking)
    await cancellation.mark_no_show(transaction, access.booking, access.operator.user_id)
    return await get_booking_read(transaction, access.booking.id)
