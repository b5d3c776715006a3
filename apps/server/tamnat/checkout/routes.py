from fastapi import APIRouter

from tamnat.bookings.access import BookingOperator
from tamnat.bookings.schemas import BookingRead
from tamnat.bookings.views import get_booking_read
from tamnat.checkout import service
from tamnat.checkout.schemas import CheckoutParams, CheckoutQuote, CheckoutRequest
from tamnat.schemas import FromQuery
from tamnat.transaction import RequestTransaction

router = APIRouter(tags=["checkout"])


@router.get("/bookings/{booking_id}/checkout-quote")
async def quote_checkout(
    transaction: RequestTransaction, access: BookingOperator, params: FromQuery[CheckoutParams]
) -> CheckoutQuote:
    return await service.quote_checkout(transaction, access.booking, params)


@router.post("/bookings/{booking_id}/complete")
async def complete_booking(
    transaction: RequestTransaction, access: BookingOperator, body: CheckoutRequest
) -> BookingRead:
    await service.complete_booking(transaction, access, body)
    return await get_booking_read(transaction, access.booking.id)
