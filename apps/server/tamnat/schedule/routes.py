from fastapi import APIRouter

from tamnat.bookings import availability, cancellation, rescheduling
from tamnat.bookings.access import BookingOperator, lock_booking
from tamnat.bookings.availability import OPERATOR_NOTICE, build_move_query, build_service_query
from tamnat.bookings.schemas import (
    BookingEntry,
    BookingRead,
    DayAvailability,
    DayChoice,
    RescheduleRequest,
    ServiceChoice,
    ServiceDayChoice,
    SlotsRead,
    StaffChoice,
)
from tamnat.bookings.views import get_booking_read
from tamnat.pagination import Page, PageQuery
from tamnat.schedule import conflicts, service
from tamnat.schedule.schemas import OperatorBookingCreate, ScheduleRead, StoreCancelRequest
from tamnat.schemas import CalendarDate, FromQuery
from tamnat.stores.access import BranchOperator
from tamnat.transaction import RequestTransaction

router = APIRouter(tags=["schedule"])


@router.get("/branches/{branch_id}/schedule")
async def get_schedule(
    transaction: RequestTransaction, access: BranchOperator, date: CalendarDate
) -> ScheduleRead:
    return await service.get_schedule(transaction, access.branch, date)


@router.get("/branches/{branch_id}/conflicts")
async def list_conflicts(
    transaction: RequestTransaction, access: BranchOperator, params: PageQuery
) -> Page[BookingEntry]:
    return await conflicts.list_conflicts(transaction, access.branch, params)


@router.post("/branches/{branch_id}/bookings", status_code=201)
async def create_operator_booking(
    transaction: RequestTransaction, access: BranchOperator, body: OperatorBookingCreate
) -> BookingRead:
    booking_id = await service.create_operator_booking(transaction, access, body)
    return await get_booking_read(transaction, booking_id)


@router.post("/bookings/{booking_id}/move")
async def move_booking(
    transaction: RequestTransaction, access: BookingOperator, body: RescheduleRequest
) -> BookingRead:
    """An unchanged `start` with another `staffId` reassigns the booking."""
    await lock_booking(transaction, access.booking)
    await rescheduling.move_by_store(transaction, access.booking, body, access.operator.user_id)
    return await get_booking_read(transaction, access.booking.id)


@router.post("/bookings/{booking_id}/cancel-by-store")
async def cancel_booking_by_store(
    transaction: RequestTransaction, access: BookingOperator, body: StoreCancelRequest
) -> BookingRead:
    await lock_booking(transaction, access.booking)
    await cancellation.cancel_by_store(
        transaction, access.booking, operator_id=access.operator.user_id, reason=body.reason
    )
    return await get_booking_read(transaction, access.booking.id)


@router.get("/branches/{branch_id}/operator-availability/days")
async def list_operator_days(
    transaction: RequestTransaction, access: BranchOperator, params: FromQuery[ServiceChoice]
) -> list[DayAvailability]:
    query = await build_service_query(transaction, access.branch.id, params, OPERATOR_NOTICE)
    return await availability.list_day_availability(transaction, query)


@router.get("/branches/{branch_id}/operator-availability/slots")
async def list_operator_slots(
    transaction: RequestTransaction, access: BranchOperator, params: FromQuery[ServiceDayChoice]
) -> SlotsRead:
    query = await build_service_query(transaction, access.branch.id, params, OPERATOR_NOTICE)
    return await availability.list_free_slots(transaction, query, params.date)


@router.get("/bookings/{booking_id}/operator-availability/days")
async def list_move_days(
    transaction: RequestTransaction, access: BookingOperator, params: FromQuery[StaffChoice]
) -> list[DayAvailability]:
    query = await build_move_query(transaction, access.booking, params.staff_id, OPERATOR_NOTICE)
    return await availability.list_day_availability(transaction, query)


@router.get("/bookings/{booking_id}/operator-availability/slots")
async def list_move_slots(
    transaction: RequestTransaction, access: BookingOperator, params: FromQuery[DayChoice]
) -> SlotsRead:
    query = await build_move_query(transaction, access.booking, params.staff_id, OPERATOR_NOTICE)
    return await availability.list_free_slots(transaction, query, params.date)
