"""Every action on a booking, the statuses that allow it, and the status that it leads to."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto

from tamnat.bookings.deadlines import is_hold_valid, is_no_show_due, is_refundable
from tamnat.bookings.models import Booking
from tamnat.bookings.models import BookingStatus as Status
from tamnat.clock import to_bangkok_date
from tamnat.errors import ConflictError, ErrorCode


class BookingAction(StrEnum):
    # The customer's
    PAY_DEPOSIT = auto()
    PREPAY = auto()
    RESCHEDULE = auto()
    CANCEL = auto()
    REVIEW = auto()
    # An operator's
    CHECK_IN = auto()
    CALL = auto()
    COMPLETE = auto()
    MARK_NO_SHOW = auto()
    MOVE = auto()
    CANCEL_BY_STORE = auto()


@dataclass(frozen=True)
class Transition:
    """A null `target` leaves the status as it is."""

    sources: set[Status]
    target: Status | None
    guard: Callable[[Booking, datetime], bool] = lambda _booking, _now: True


def has_business_date_begun(booking: Booking, now: datetime) -> bool:
    return booking.business_date <= to_bangkok_date(now)


def is_unreviewed(booking: Booking, _now: datetime) -> bool:
    return booking.review_stars is None


def has_amount_due(booking: Booking, _now: datetime) -> bool:
    return booking.due_satang > 0


BEFORE_CHECK_IN = {Status.PENDING_DEPOSIT, Status.CONFIRMED}
IN_QUEUE = {Status.WAITING, Status.CALLED}

TRANSITIONS = {
    BookingAction.PAY_DEPOSIT: Transition(
        {Status.PENDING_DEPOSIT}, Status.CONFIRMED, is_hold_valid
    ),
    BookingAction.PREPAY: Transition({Status.CONFIRMED}, None, has_amount_due),
    BookingAction.RESCHEDULE: Transition(BEFORE_CHECK_IN, None, is_refundable),
    BookingAction.CANCEL: Transition({*BEFORE_CHECK_IN, Status.WAITING}, Status.CANCELLED),
    BookingAction.REVIEW: Transition({Status.COMPLETED}, None, is_unreviewed),
    BookingAction.CHECK_IN: Transition({Status.CONFIRMED}, Status.WAITING, has_business_date_begun),
    BookingAction.CALL: Transition({Status.WAITING}, Status.CALLED),
    BookingAction.COMPLETE: Transition({*IN_QUEUE, Status.NO_SHOW}, Status.COMPLETED),
    BookingAction.MARK_NO_SHOW: Transition(
        {Status.CONFIRMED, Status.CALLED}, Status.NO_SHOW, is_no_show_due
    ),
    BookingAction.MOVE: Transition({*BEFORE_CHECK_IN, *IN_QUEUE}, None),
    BookingAction.CANCEL_BY_STORE: Transition(
        {*BEFORE_CHECK_IN, *IN_QUEUE, Status.NO_SHOW}, Status.CANCELLED
    ),
}


def is_action_allowed(booking: Booking, action: BookingAction, now: datetime) -> bool:
    transition = TRANSITIONS[action]
    return booking.status in transition.sources and transition.guard(booking, now)


def list_allowed_actions(booking: Booking, now: datetime) -> list[BookingAction]:
    return [action for action in TRANSITIONS if is_action_allowed(booking, action, now)]


def require_action(booking: Booking, action: BookingAction, now: datetime) -> None:
    if not is_action_allowed(booking, action, now):
        message = f"action {action} is not allowed now on a booking with status {booking.status}"
        raise ConflictError(ErrorCode.ACTION_NOT_ALLOWED, message)


def apply_action(booking: Booking, action: BookingAction, now: datetime) -> None:
    require_action(booking, action, now)
    booking.status = TRANSITIONS[action].target or booking.status
