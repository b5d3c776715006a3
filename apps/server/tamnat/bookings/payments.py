"""Money that moves between a wallet and a booking before checkout. The booking is locked."""

from datetime import datetime
from uuid import UUID

from tamnat.bookings.deadlines import is_refundable
from tamnat.bookings.events import emit_queue_updates
from tamnat.bookings.models import Booking
from tamnat.bookings.notifications import notify_customer, notify_operators
from tamnat.bookings.transitions import BookingAction, apply_action
from tamnat.notifications.models import NotificationKind
from tamnat.transaction import Transaction
from tamnat.wallet.models import Wallet, WalletEntryType
from tamnat.wallet.service import create_entry, find_entry_by_request, lock_wallet

NEW_BOOKING_TITLE = "มีการจองใหม่"


def calculate_cancellation_forfeit(booking: Booking, now: datetime) -> int:
    return 0 if is_refundable(booking, now) else booking.paid_deposit_satang


async def lock_customer_wallet(transaction: Transaction, booking: Booking) -> Wallet:
    assert booking.customer_key is not None, "a guest's booking has no wallet"
    return await lock_wallet(transaction, booking.customer_key)


async def create_booking_entry(
    transaction: Transaction,
    wallet: Wallet,
    booking: Booking,
    entry_type: WalletEntryType,
    amount_satang: int,
    *,
    operator_id: UUID | None = None,
    request_id: UUID | None = None,
) -> None:
    await create_entry(
        transaction,
        wallet,
        entry_type,
        amount_satang,
        note=booking.service_name,
        booking_id=booking.id,
        operator_id=operator_id,
        request_id=request_id,
    )


async def debit_deposit(
    transaction: Transaction, wallet: Wallet, booking: Booking, request_id: UUID | None = None
) -> None:
    amount_satang = -booking.deposit_satang
    await create_booking_entry(
        transaction, wallet, booking, WalletEntryType.DEPOSIT, amount_satang, request_id=request_id
    )


async def confirm_hold(
    transaction: Transaction, wallet: Wallet, booking: Booking, request_id: UUID | None = None
) -> None:
    apply_action(booking, BookingAction.PAY_DEPOSIT, transaction.now)
    booking.hold_expires_at = None
    booking.is_deposit_paid = True
    await debit_deposit(transaction, wallet, booking, request_id)
    await emit_queue_updates(transaction, booking)
    title = "จ่ายมัดจำแล้ว การจองได้รับการยืนยัน"
    await notify_customer(transaction, booking, NotificationKind.BOOKING, title)
    await notify_operators(transaction, booking, NEW_BOOKING_TITLE, actor_id=booking.customer_id)


async def pay_deposit(transaction: Transaction, booking: Booking, request_id: UUID) -> None:
    wallet = await lock_customer_wallet(transaction, booking)
    if not await find_entry_by_request(transaction, wallet, request_id):
        await confirm_hold(transaction, wallet, booking, request_id)


async def prepay_booking(transaction: Transaction, booking: Booking, request_id: UUID) -> None:
    wallet = await lock_customer_wallet(transaction, booking)
    if await find_entry_by_request(transaction, wallet, request_id):
        return
    apply_action(booking, BookingAction.PREPAY, transaction.now)
    due_satang = booking.due_satang
    await create_booking_entry(
        transaction, wallet, booking, WalletEntryType.PAYMENT, -due_satang, request_id=request_id
    )
    booking.prepaid_satang += due_satang
    await emit_queue_updates(transaction, booking)


async def refund_booking(
    transaction: Transaction, booking: Booking, *, forfeit_satang: int, operator_id: UUID | None
) -> None:
    """Returns what `booking` holds, less `forfeit_satang`, to the wallet."""
    refund_satang = booking.held_satang - forfeit_satang
    booking.forfeited_satang = forfeit_satang
    if refund_satang == 0:
        return
    booking.refunded_satang += refund_satang
    wallet = await lock_customer_wallet(transaction, booking)
    await create_booking_entry(
        transaction, wallet, booking, WalletEntryType.REFUND, refund_satang, operator_id=operator_id
    )
