"""An operator approves or rejects a slip."""

from uuid import UUID

from sqlmodel import col, select

from tamnat.bookings.cancellation import expire_hold
from tamnat.bookings.deadlines import is_hold_valid
from tamnat.bookings.models import Booking, BookingStatus, CancellationCause
from tamnat.bookings.notifications import notify_customer
from tamnat.bookings.payments import confirm_hold
from tamnat.errors import ConflictError, ErrorCode, NotFoundError
from tamnat.notifications.models import NotificationKind
from tamnat.stores.access import forbid_self_service, list_operator_ids
from tamnat.stores.customers import CustomerKey, lock_customer
from tamnat.stores.models import StaffRole
from tamnat.stores.schemas import StoreEvent
from tamnat.transaction import Transaction
from tamnat.wallet.models import Wallet, WalletEntry, WalletEntryStatus, WalletEntryType
from tamnat.wallet.service import (
    emit_wallet_update,
    lock_wallet,
    notify_wallet_change,
    settle_entry,
)


async def get_topup(transaction: Transaction, store_id: UUID, topup_id: int) -> WalletEntry:
    entry = await transaction.find_row(WalletEntry, topup_id)
    if entry is None or entry.store_id != store_id or entry.type != WalletEntryType.TOPUP:
        raise NotFoundError("top-up", topup_id)
    return entry


async def approve_topup(transaction: Transaction, operator: StaffRole, entry: WalletEntry) -> None:
    forbid_self_service(operator, entry.customer_id)
    # The approval may confirm a hold, whose lock comes before the wallet's.
    hold = await lock_hold(transaction, CustomerKey(entry.store_id, entry.customer_id))
    wallet = await lock_topup(transaction, entry)
    if entry.status == WalletEntryStatus.APPROVED:
        return

    await record_decision(transaction, operator, entry, WalletEntryStatus.APPROVED)
    await settle_entry(transaction, wallet, entry)
    if hold is None:
        await offer_expired_hold(transaction, await find_latest_booking(transaction, entry))
    elif not is_hold_valid(hold, transaction.now):
        await expire_hold(transaction, hold)
        await offer_expired_hold(transaction, hold)
    elif wallet.balance_satang >= hold.deposit_satang:
        await confirm_hold(transaction, wallet, hold)


async def reject_topup(
    transaction: Transaction, operator: StaffRole, entry: WalletEntry, reason: str
) -> None:
    wallet = await lock_topup(transaction, entry)
    if entry.status == WalletEntryStatus.REJECTED:
        return
    await record_decision(transaction, operator, entry, WalletEntryStatus.REJECTED)
    entry.reject_reason = reason
    emit_wallet_update(transaction, wallet)
    await notify_wallet_change(transaction, wallet, "ร้านไม่อนุมัติสลิปเติมเงิน", f"เหตุผล: {reason}")


async def lock_topup(transaction: Transaction, entry: WalletEntry) -> Wallet:
    wallet = await lock_wallet(transaction, CustomerKey(entry.store_id, entry.customer_id))
    await transaction.session.refresh(entry)
    return wallet


async def record_decision(
    transaction: Transaction, operator: StaffRole, entry: WalletEntry, status: WalletEntryStatus
) -> None:
    if entry.status != WalletEntryStatus.PENDING:
        message = f"top-up {entry.id} is already {entry.status}"
        raise ConflictError(ErrorCode.TOPUP_ALREADY_REVIEWED, message)
    await emit_topups_update(transaction, entry.store_id)
    entry.status = status
    entry.operator_id = operator.user_id


async def emit_topups_update(transaction: Transaction, store_id: UUID) -> None:
    operator_ids = await list_operator_ids(transaction, store_id)
    transaction.emit_to_users(operator_ids, "topups:update", StoreEvent(store_id=store_id))


async def lock_hold(transaction: Transaction, key: CustomerKey) -> Booking | None:
    """The customer's lock waits for a hold that is being created.

    The branch's lock is not needed, because a hold already occupies its slot.
    """
    await lock_customer(transaction, key)
    statement = select(Booking).filter_by(**key._asdict(), status=BookingStatus.PENDING_DEPOSIT)
    return (await transaction.session.exec(statement.with_for_update(key_share=True))).first()


async def find_latest_booking(transaction: Transaction, entry: WalletEntry) -> Booking | None:
    statement = (
        select(Booking)
        .where(Booking.store_id == entry.store_id, Booking.customer_id == entry.customer_id)
        .order_by(col(Booking.created_at).desc())
        .limit(1)
    )
    return (await transaction.session.exec(statement)).first()


async def offer_expired_hold(transaction: Transaction, booking: Booking | None) -> None:
    """Invites the customer to book again, if `booking` is an expired hold that has not started."""
    if (
        booking is not None
        and booking.cancellation_cause == CancellationCause.HOLD_EXPIRED
        and booking.start > transaction.now
    ):
        title = "เงินเข้ากระเป๋าแล้ว จองอีกครั้งได้เลย"
        await notify_customer(transaction, booking, NotificationKind.BOOKING, title)
