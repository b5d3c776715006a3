"""Changes a booking's time or staff member. The caller has locked the booking."""

from uuid import UUID

from tamnat.bookings.availability import CUSTOMER_NOTICE, OPERATOR_NOTICE, build_move_query
from tamnat.bookings.events import emit_queue_updates
from tamnat.bookings.models import Booking
from tamnat.bookings.notifications import notify_customer, notify_operators
from tamnat.bookings.placement import (
    Placement,
    apply_placement,
    find_reassignment,
    find_slot_placement,
)
from tamnat.bookings.schemas import RescheduleRequest
from tamnat.bookings.transitions import BEFORE_CHECK_IN, BookingAction, apply_action
from tamnat.bookings.waitlist import publish_freed_time
from tamnat.catalog.service import get_staff
from tamnat.errors import ConflictError, ErrorCode
from tamnat.notifications.models import NotificationKind
from tamnat.transaction import Transaction


async def reschedule_by_customer(
    transaction: Transaction, booking: Booking, body: RescheduleRequest
) -> None:
    # A repeat succeeds even if the first request moved the booking to within REFUND_CUTOFF.
    is_repeat = body.start == booking.start and body.staff_id in (None, booking.staff_id)
    if is_repeat and booking.status in BEFORE_CHECK_IN:
        return

    apply_action(booking, BookingAction.RESCHEDULE, transaction.now)
    query = await build_move_query(transaction, booking, body.staff_id, CUSTOMER_NOTICE)
    placement = await find_slot_placement(transaction, query, body.start)
    await change_placement(transaction, booking, placement)
    booking.is_any_staff = body.staff_id is None
    await notify_operators(transaction, booking, "ลูกค้าเลื่อนนัด", actor_id=booking.customer_id)


async def move_by_store(
    transaction: Transaction, booking: Booking, body: RescheduleRequest, operator_id: UUID
) -> None:
    apply_action(booking, BookingAction.MOVE, transaction.now)
    is_time_changed = body.start != booking.start
    query = await build_move_query(transaction, booking, body.staff_id, OPERATOR_NOTICE)
    if is_time_changed:
        placement = await find_slot_placement(transaction, query, body.start)
    else:
        placement = await find_reassignment(transaction, query, booking)
        if booking.staff_id in placement.free_staff_ids:
            return

    await change_placement(transaction, booking, placement)
    # A customer who chose "any" staff still has what they booked after a reassignment.
    if is_time_changed or not booking.is_any_staff:
        booking.is_moved_by_store = True
    title = "ร้านเลื่อนเวลานัด" if is_time_changed else "ร้านเปลี่ยนผู้ให้บริการ"
    staff = await get_staff(transaction, branch_id=booking.branch_id, staff_id=booking.staff_id)
    detail = f"ผู้ให้บริการ: {staff.name}"
    await notify_customer(transaction, booking, NotificationKind.BOOKING, title, detail)
    await notify_operators(transaction, booking, title, actor_id=operator_id)


async def change_placement(
    transaction: Transaction, booking: Booking, placement: Placement
) -> None:
    if booking.queue_no is not None and placement.business_date != booking.business_date:
        message = f"a checked-in booking must stay on business date {booking.business_date}"
        raise ConflictError(ErrorCode.QUEUE_DATE_FIXED, message)

    previous_staff_id = booking.staff_id
    await publish_freed_time(transaction, booking.branch_id, booking.business_date)
    await apply_placement(transaction, booking, placement)
    await emit_queue_updates(transaction, booking, previous_staff_id=previous_staff_id)
