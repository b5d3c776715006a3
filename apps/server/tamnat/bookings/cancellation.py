"""The ways in which a booking ends without its service. The caller has locked the booking."""

from uuid import UUID

from tamnat.bookings.events import emit_queue_updates
from tamnat.bookings.models import Booking, BookingStatus, CancellationCause
from tamnat.bookings.notifications import notify_customer, notify_operators
from tamnat.bookings.payments import calculate_cancellation_forfeit, refund_booking
from tamnat.bookings.transitions import BookingAction, apply_action
from tamnat.bookings.waitlist import publish_freed_time
from tamnat.loyalty.vouchers import release_voucher
from tamnat.notifications.formatting import format_baht
from tamnat.notifications.models import NotificationKind
from tamnat.transaction import Transaction
from tamnat.wallet.service import check_expected_amount


async def cancel_by_customer(
    transaction: Transaction, booking: Booking, expected_forfeit_satang: int | None
) -> None:
    if booking.cancellation_cause == CancellationCause.CUSTOMER:
        return
    was_hold = booking.status == BookingStatus.PENDING_DEPOSIT
    apply_action(booking, BookingAction.CANCEL, transaction.now)
    forfeit_satang = calculate_cancellation_forfeit(booking, transaction.now)
    check_expected_amount("forfeit_satang", expected_forfeit_satang, forfeit_satang)

    booking.cancellation_cause = CancellationCause.CUSTOMER
    await release_booking(transaction, booking, forfeit_satang=forfeit_satang)
    await notify_customer(
        transaction, booking, NotificationKind.QUEUE, "ยกเลิกการจองแล้ว", describe_forfeit(booking)
    )
    if not was_hold:
        await notify_operators(
            transaction, booking, "ลูกค้ายกเลิกการจอง", actor_id=booking.customer_id
        )


async def cancel_by_store(
    transaction: Transaction, booking: Booking, *, operator_id: UUID, reason: str
) -> None:
    if booking.cancellation_cause == CancellationCause.STORE:
        return
    apply_action(booking, BookingAction.CANCEL_BY_STORE, transaction.now)
    booking.cancellation_cause = CancellationCause.STORE
    booking.cancellation_reason = reason
    # A deleted customer's no-show has no wallet to refund, so its deposit stays forfeited.
    forfeit_satang = 0 if booking.customer_key else booking.held_satang
    await release_booking(
        transaction, booking, forfeit_satang=forfeit_satang, operator_id=operator_id
    )
    title = "ร้านยกเลิกการจอง"
    await notify_customer(transaction, booking, NotificationKind.BOOKING, title, f"เหตุผล: {reason}")
    await notify_operators(transaction, booking, title, actor_id=operator_id)


async def expire_hold(transaction: Transaction, booking: Booking) -> None:
    apply_action(booking, BookingAction.CANCEL, transaction.now)
    booking.cancellation_cause = CancellationCause.HOLD_EXPIRED
    await release_booking(transaction, booking, forfeit_satang=0)
    detail = "หากโอนเงินแล้ว เงินจะเข้ากระเป๋าเมื่อร้านอนุมัติสลิป และใช้จองใหม่ได้"
    await notify_customer(transaction, booking, NotificationKind.BOOKING, "หมดเวลาจ่ายมัดจำ", detail)


async def mark_no_show(
    transaction: Transaction, booking: Booking, operator_id: UUID | None = None
) -> None:
    apply_action(booking, BookingAction.MARK_NO_SHOW, transaction.now)
    forfeit_satang = calculate_cancellation_forfeit(booking, transaction.now)
    await release_booking(
        transaction, booking, forfeit_satang=forfeit_satang, operator_id=operator_id
    )
    await notify_customer(
        transaction, booking, NotificationKind.BOOKING, "คุณไม่ได้มาตามนัด", describe_forfeit(booking)
    )


async def release_booking(
    transaction: Transaction,
    booking: Booking,
    *,
    forfeit_satang: int,
    operator_id: UUID | None = None,
) -> None:
    """Releases the money, the voucher and the slot that `booking` holds."""
    await refund_booking(
        transaction, booking, forfeit_satang=forfeit_satang, operator_id=operator_id
    )
    if booking.voucher_id:
        await release_voucher(transaction, booking.voucher_id)
        booking.voucher_id = None
        booking.discount_satang = 0
    await publish_freed_time(transaction, booking.branch_id, booking.business_date)
    await emit_queue_updates(transaction, booking)


def describe_forfeit(booking: Booking) -> str:
    forfeited_satang = booking.forfeited_satang
    return f"ไม่ได้รับมัดจำ {format_baht(forfeited_satang)} คืน" if forfeited_satang else ""
