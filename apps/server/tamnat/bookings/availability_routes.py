from uuid import UUID

from fastapi import APIRouter

from tamnat.accounts.dependencies import CurrentUser
from tamnat.bookings import availability, waitlist
from tamnat.bookings.access import OwnBooking
from tamnat.bookings.availability import CUSTOMER_NOTICE, build_move_query, build_service_query
from tamnat.bookings.schemas import (
    DayAvailability,
    DayChoice,
    ServiceChoice,
    ServiceDayChoice,
    SlotsRead,
    StaffChoice,
    WaitlistEntryCreate,
    WaitlistEntryRead,
)
from tamnat.schemas import FromQuery
from tamnat.transaction import RequestTransaction

router = APIRouter(tags=["availability"])


@router.get("/branches/{branch_id}/availability/days")
async def list_available_days(
    transaction: RequestTransaction, branch_id: UUID, params: FromQuery[ServiceChoice]
) -> list[DayAvailability]:
    query = await build_service_query(transaction, branch_id, params, CUSTOMER_NOTICE)
    return await availability.list_day_availability(transaction, query)


@router.get("/branches/{branch_id}/availability/slots")
async def list_free_slots(
    transaction: RequestTransaction, branch_id: UUID, params: FromQuery[ServiceDayChoice]
) -> SlotsRead:
    query = await build_service_query(transaction, branch_id, params, CUSTOMER_NOTICE)
    return await availability.list_free_slots(transaction, query, params.date)


@router.get("/bookings/{booking_id}/availability/days")
async def list_reschedule_days(
    transaction: RequestTransaction, booking: OwnBooking, params: FromQuery[StaffChoice]
) -> list[DayAvailability]:
    query = await build_move_query(transaction, booking, params.staff_id, CUSTOMER_NOTICE)
    return await availability.list_day_availability(transaction, query)


@router.get("/bookings/{booking_id}/availability/slots")
async def list_reschedule_slots(
    transaction: RequestTransaction, booking: OwnBooking, params: FromQuery[DayChoice]
) -> SlotsRead:
    query = await build_move_query(transaction, booking, params.staff_id, CUSTOMER_NOTICE)
    return await availability.list_free_slots(transaction, query, params.date)


@router.get("/me/waitlist")
async def list_waitlist_entries(
    transaction: RequestTransaction, user: CurrentUser
) -> list[WaitlistEntryRead]:
    return await waitlist.list_entries(transaction, user.id)


@router.post("/me/waitlist", status_code=204)
async def join_waitlist(
    transaction: RequestTransaction, user: CurrentUser, body: WaitlistEntryCreate
) -> None:
    await waitlist.join_waitlist(transaction, user.id, body)


@router.delete("/me/waitlist/{entry_id}", status_code=204)
async def leave_waitlist(
    transaction: RequestTransaction, user: CurrentUser, entry_id: UUID
) -> None:
    await waitlist.leave_waitlist(transaction, user.id, entry_id)
