from fastapi import APIRouter

from tamnat.accounts.dependencies import CurrentUser
from tamnat.bookings import cancellation, creation, payments, rescheduling
from tamnat.bookings.access import OwnBooking, ReadableBooking, lock_booking
from tamnat.bookings.calendar_file import build_calendar_file
from tamnat.bookings.schemas import (
    BookingCreate,
    BookingListParams,
    BookingQuote,
    BookingRead,
    CancelRequest,
    PaymentRequest,
    QuoteParams,
    RescheduleRequest,
)
from tamnat.bookings.views import get_booking_read, list_customer_bookings
from tamnat.media.models import MediaPurpose
from tamnat.media.schemas import FileRead
from tamnat.media.service import save_media
from tamnat.pagination import Page
from tamnat.schemas import FromQuery
from tamnat.stores.customers import OwnCustomerKey
from tamnat.transaction import RequestTransaction

router = APIRouter(tags=["bookings"])


@router.get("/me/stores/{store_id}/booking-quote")
async def quote_booking(
    transaction: RequestTransaction, key: OwnCustomerKey, params: FromQuery[QuoteParams]
) -> BookingQuote:
    return await creation.quote_booking(transaction, key, params)


@router.get("/me/bookings")
async def list_own_bookings(
    transaction: RequestTransaction, user: CurrentUser, params: FromQuery[BookingListParams]
) -> Page[BookingRead]:
    return await list_customer_bookings(transaction, user.id, params)


@router.post("/bookings", status_code=201)
async def create_booking(
    transaction: RequestTransaction, user: CurrentUser, body: BookingCreate
) -> BookingRead:
    return await creation.create_booking(transaction, user, body)


@router.get("/bookings/{booking_id}")
async def get_booking(transaction: RequestTransaction, booking: ReadableBooking) -> BookingRead:
    return await get_booking_read(transaction, booking.id)


@router.post("/bookings/{booking_id}/cancel")
async def cancel_booking(
    transaction: RequestTransaction, booking: OwnBooking, body: CancelRequest
) -> BookingRead:
    await lock_booking(transaction, booking)
    await cancellation.cancel_by_customer(transaction, booking, body.expected_forfeit_satang)
    return await get_booking_read(transaction, booking.id)


@router.post("/bookings/{booking_id}/reschedule")
async def reschedule_booking(
    transaction: RequestTransaction, booking: OwnBooking, body: RescheduleRequest
) -> BookingRead:
    await lock_booking(transaction, booking)
    await rescheduling.reschedule_by_customer(transaction, booking, body)
    return await get_booking_read(transaction, booking.id)


@router.post("/bookings/{booking_id}/pay-deposit")
async def pay_deposit(
    transaction: RequestTransaction, booking: OwnBooking, body: PaymentRequest
) -> BookingRead:
    await lock_booking(transaction, booking)
    await payments.pay_deposit(transaction, booking, body.request_id)
    return await get_booking_read(transaction, booking.id)


@router.post("/bookings/{booking_id}/prepay")
async def prepay_booking(
    transaction: RequestTransaction, booking: OwnBooking, body: PaymentRequest
) -> BookingRead:
    await lock_booking(transaction, booking)
    await payments.prepay_booking(transaction, booking, body.request_id)
    return await get_booking_read(transaction, booking.id)


@router.post("/bookings/{booking_id}/calendar-file", status_code=201)
async def create_calendar_file(
    transaction: RequestTransaction, user: CurrentUser, booking: OwnBooking
) -> FileRead:
    file = build_calendar_file(await get_booking_read(transaction, booking.id), transaction.now)
    return await save_media(transaction, file, uploader_id=user.id, purpose=MediaPurpose.DOWNLOAD)
