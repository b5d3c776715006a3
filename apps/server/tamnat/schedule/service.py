from datetime import date
from uuid import UUID

from tamnat.bookings.availability import OPERATOR_NOTICE, SlotQuery, lock_branch_with_service
from tamnat.bookings.creation import build_booking
from tamnat.bookings.events import emit_queue_updates
from tamnat.bookings.models import BookingSource, BookingStatus
from tamnat.bookings.notifications import notify_customer, notify_operators
from tamnat.bookings.payments import NEW_BOOKING_TITLE
from tamnat.bookings.placement import apply_placement, find_earliest_placement, find_slot_placement
from tamnat.bookings.prior_bookings import load_prior_bookings
from tamnat.catalog.listing import list_staff
from tamnat.catalog.schemas import TimeOffRead
from tamnat.catalog.time_off import list_time_off
from tamnat.clock import to_instant
from tamnat.notifications.models import NotificationKind
from tamnat.queue.service import check_in_booking, list_day_entries
from tamnat.schedule.schemas import IntervalRead, OperatorBookingCreate, ScheduleRead, ScheduleStaff
from tamnat.stores.access import BranchAccess
from tamnat.stores.customers import CustomerKey, lock_customer
from tamnat.stores.hours import ONE_DAY
from tamnat.stores.models import Branch
from tamnat.transaction import Transaction


async def get_schedule(
    transaction: Transaction, branch: Branch, business_date: date
) -> ScheduleRead:
    open_intervals = branch.calendar.list_open_intervals(business_date)
    day_start = open_intervals[0].start if open_intervals else to_instant(business_date)
    day_end = open_intervals[-1].end if open_intervals else day_start + ONE_DAY

    entries = await list_day_entries(transaction, branch.id, business_date)
    booked_staff_ids = {entry.staff_id for entry in entries}
    time_off = await list_time_off(transaction, branch_id=branch.id, ends_after=day_start)
    return ScheduleRead(
        open_intervals=[IntervalRead(**interval._asdict()) for interval in open_intervals],
        staff=[
            ScheduleStaff(
                id=staff.id,
                name=staff.name,
                is_working=staff.active and business_date.isoweekday() in staff.working_weekdays,
            )
            for staff in await list_staff(transaction, [branch.id])
            if staff.active or staff.id in booked_staff_ids
        ],
        entries=entries,
        time_off=[TimeOffRead.model_validate(entry) for entry in time_off if entry.start < day_end],
    )


async def create_operator_booking(
    transaction: Transaction, access: BranchAccess, body: OperatorBookingCreate
) -> UUID:
    operator_id = access.operator.user_id
    _, branch, service = await lock_branch_with_service(
        transaction, access.branch.id, body.service_id
    )
    key = CustomerKey(branch.store_id, body.customer_id) if body.customer_id else None
    if key:
        customer = await lock_customer(transaction, key)
        customer.last_active_at = transaction.now
    prior_bookings = await load_prior_bookings(
        transaction, key, user_id=operator_id, request_id=body.request_id
    )
    if prior_bookings.repeated_booking_id:
        return prior_bookings.repeated_booking_id
    prior_bookings.check_limits(BookingStatus.CONFIRMED)

    query = SlotQuery.from_service(branch, service, body.staff_id, OPERATOR_NOTICE)
    if body.start is None:
        placement = await find_earliest_placement(transaction, query)
    else:
        placement = await find_slot_placement(transaction, query, body.start)

    booking = build_booking(
        transaction, branch, service, user_id=operator_id, request_id=body.request_id
    )
    booking.source = BookingSource.WALK_IN if body.start is None else BookingSource.PHONE
    booking.customer_id = body.customer_id
    booking.guest_name = body.guest_name
    booking.guest_phone = body.guest_phone
    booking.is_any_staff = body.staff_id is None
    await apply_placement(transaction, booking, placement)
    transaction.session.add(booking)

    if booking.source == BookingSource.WALK_IN:
        await check_in_booking(transaction, booking)
    else:
        await emit_queue_updates(transaction, booking)
        await notify_customer(transaction, booking, NotificationKind.BOOKING, "ร้านจองคิวให้คุณแล้ว")
    await notify_operators(transaction, booking, NEW_BOOKING_TITLE, actor_id=operator_id)
    return booking.id
