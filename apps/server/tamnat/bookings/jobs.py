"""Each job claims one due row, so that several processes never handle the same one."""

from typing import Any

from sqlmodel import select

from tamnat.bookings import waitlist
from tamnat.bookings.cancellation import expire_hold, mark_no_show
from tamnat.bookings.deadlines import calculate_no_show_deadline, get_next_reminder_time
from tamnat.bookings.models import Booking, BookingStatus, WaitlistEntry
from tamnat.bookings.notifications import notify_customer
from tamnat.notifications.models import NotificationKind
from tamnat.stores.service import get_branch
from tamnat.transaction import Transaction


async def claim_due_booking(
    transaction: Transaction, status: BookingStatus, deadline_column: Any
) -> Booking | None:
    statement = (
        select(Booking)
        .where(Booking.status == status, deadline_column <= transaction.now)
        .order_by(deadline_column)
    )
    return await transaction.claim_row(statement)


async def release_expired_hold(transaction: Transaction) -> bool:
    booking = await claim_due_booking(
        transaction, BookingStatus.PENDING_DEPOSIT, Booking.hold_expires_at
    )
    if booking is None:
        return False
    await expire_hold(transaction, booking)
    return True


async def send_due_reminder(transaction: Transaction) -> bool:
    booking = await claim_due_booking(
        transaction, BookingStatus.CONFIRMED, Booking.next_reminder_at
    )
    if booking is None:
        return False
    # After downtime, reminders that are both overdue become one, and none follows the start.
    booking.next_reminder_at = get_next_reminder_time(booking.start, after=transaction.now)
    if transaction.now < booking.start:
        title = "อย่าลืมนัดของคุณ" if booking.next_reminder_at else "ใกล้ถึงเวลานัดแล้ว"
        await notify_customer(transaction, booking, NotificationKind.REMINDER, title)
    return True


async def mark_overdue_no_show(transaction: Transaction) -> bool:
    booking = await claim_due_booking(
        transaction, BookingStatus.CONFIRMED, Booking.no_show_deadline
    )
    if booking is None:
        return False
    # The branch may have extended its hours since the deadline was stored.
    branch = await get_branch(transaction, booking.branch_id)
    booking.no_show_deadline = calculate_no_show_deadline(booking, branch.calendar)
    if booking.no_show_deadline <= transaction.now:
        await mark_no_show(transaction, booking)
    return True


async def check_due_waitlist_entry(transaction: Transaction) -> bool:
    statement = select(WaitlistEntry).where(WaitlistEntry.next_check_at <= transaction.now)
    entry = await transaction.claim_row(statement)
    if entry is None:
        return False
    await waitlist.check_entry(transaction, entry)
    return True
