"""The times at which a booking's options change."""

from datetime import datetime, timedelta

from tamnat.bookings.models import Booking
from tamnat.stores.hours import OpeningCalendar

HOLD_DURATION = timedelta(minutes=15)
REFUND_CUTOFF = timedelta(hours=2)
NO_SHOW_GRACE_AFTER_START = timedelta(minutes=30)
NO_SHOW_GRACE_AFTER_CALL = timedelta(minutes=10)
REMINDER_OFFSETS = [timedelta(hours=24), timedelta(hours=1)]


def list_reminder_times(start: datetime, *, after: datetime) -> list[datetime]:
    return [start - offset for offset in REMINDER_OFFSETS if start - offset > after]


def get_next_reminder_time(start: datetime, *, after: datetime) -> datetime | None:
    return min(list_reminder_times(start, after=after), default=None)


def get_refund_deadline(booking: Booking) -> datetime | None:
    """Returns None if the customer has no deposit at stake."""
    if booking.paid_deposit_satang == 0 or booking.is_moved_by_store:
        return None
    return booking.start - REFUND_CUTOFF


def is_refundable(booking: Booking, now: datetime) -> bool:
    deadline = get_refund_deadline(booking)
    return deadline is None or now <= deadline


def is_hold_valid(booking: Booking, now: datetime) -> bool:
    return booking.hold_expires_at is None or now < booking.hold_expires_at


def is_no_show_due(booking: Booking, now: datetime) -> bool:
    if booking.called_at is not None and now < booking.called_at + NO_SHOW_GRACE_AFTER_CALL:
        return False
    return now >= booking.start + NO_SHOW_GRACE_AFTER_START


def calculate_no_show_deadline(booking: Booking, calendar: OpeningCalendar) -> datetime:
    """Returns when a job marks `booking`, if no operator has handled it."""
    closing_time = calendar.get_closing_time(booking.business_date) or booking.end
    return max(closing_time, booking.start + NO_SHOW_GRACE_AFTER_START)
