"""The only code that changes a balance."""

from uuid import UUID

from sqlmodel import select

from tamnat.errors import ConflictError, ErrorCode
from tamnat.notifications.formatting import format_baht
from tamnat.notifications.models import NotificationKind
from tamnat.notifications.schemas import NotificationContent, NotificationSubject
from tamnat.notifications.service import notify_users
from tamnat.stores.customers import CustomerKey
from tamnat.stores.schemas import StoreEvent
from tamnat.stores.service import get_store
from tamnat.transaction import Transaction
from tamnat.wallet.models import Wallet, WalletEntry, WalletEntryType

TITLE_BY_ENTRY_TYPE = {
    WalletEntryType.TOPUP: "เติมเงินสำเร็จ",
    WalletEntryType.PAYMENT: "จ่ายค่าบริการจากกระเป๋าเงิน",
    WalletEntryType.DEPOSIT: "จ่ายมัดจำแล้ว",
    WalletEntryType.REFUND: "ได้รับเงินคืนเข้ากระเป๋าเงิน",
    WalletEntryType.ADJUSTMENT: "ร้านปรับยอดเงินของคุณ",
    WalletEntryType.PAYOUT: "ร้านโอนเงินคืนแล้ว",
}


def check_expected_amount(name: str, expected_satang: int | None, actual_satang: int) -> None:
    """Refuses to move money on terms other than those that the user was shown."""
    if expected_satang not in (None, actual_satang):
        message = f"{name} is {actual_satang}, but the request expected {expected_satang}"
        raise ConflictError(ErrorCode.AMOUNT_CHANGED, message)


async def get_balance_satang(transaction: Transaction, key: CustomerKey) -> int:
    wallet = await transaction.find_row(Wallet, key)
    return wallet.balance_satang if wallet else 0


async def lock_wallet(transaction: Transaction, key: CustomerKey) -> Wallet:
    return await transaction.lock_or_insert_row(Wallet, key)


async def find_entry_by_request(
    transaction: Transaction, wallet: Wallet, request_id: UUID
) -> WalletEntry | None:
    """`wallet` is locked, so a simultaneous repeat of the request has already committed."""
    statement = select(WalletEntry).where(
        WalletEntry.request_id == request_id,
        WalletEntry.store_id == wallet.store_id,
        WalletEntry.customer_id == wallet.customer_id,
    )
    return (await transaction.session.exec(statement)).first()


async def create_entry(
    transaction: Transaction,
    wallet: Wallet,
    entry_type: WalletEntryType,
    amount_satang: int,
    *,
    note: str,
    booking_id: UUID | None = None,
    operator_id: UUID | None = None,
    request_id: UUID | None = None,
    transferred_satang: int | None = None,
) -> None:
    """Creates an entry that is settled at once."""
    entry = WalletEntry(
        store_id=wallet.store_id,
        customer_id=wallet.customer_id,
        type=entry_type,
        amount_satang=amount_satang,
        transferred_satang=transferred_satang,
        note=note,
        booking_id=booking_id,
        operator_id=operator_id,
        request_id=request_id,
        at=transaction.now,
    )
    await settle_entry(transaction, wallet, entry)


async def settle_entry(transaction: Transaction, wallet: Wallet, entry: WalletEntry) -> None:
    """Applies `entry` to `wallet`, which the caller has locked."""
    if wallet.balance_satang + entry.amount_satang < 0:
        message = f"balance_satang {wallet.balance_satang} is less than {-entry.amount_satang}"
        raise ConflictError(ErrorCode.INSUFFICIENT_BALANCE, message)

    wallet.balance_satang += entry.amount_satang
    entry.settled_at = transaction.now
    transaction.session.add(entry)
    emit_wallet_update(transaction, wallet)

    if entry.operator_id is not None:
        sign = "+" if entry.amount_satang > 0 else "-"
        detail = (
            f"{sign}{format_baht(entry.amount_satang)} คงเหลือ {format_baht(wallet.balance_satang)}"
        )
        await notify_wallet_change(transaction, wallet, TITLE_BY_ENTRY_TYPE[entry.type], detail)


def emit_wallet_update(transaction: Transaction, wallet: Wallet) -> None:
    event = StoreEvent(store_id=wallet.store_id)
    transaction.emit_to_users([wallet.customer_id], "wallet:update", event)


async def notify_wallet_change(
    transaction: Transaction, wallet: Wallet, title: str, detail: str
) -> None:
    store = await get_store(transaction, wallet.store_id)
    content = NotificationContent(
        kind=NotificationKind.WALLET,
        title=title,
        body=f"{store.name} · {detail}",
        subject=NotificationSubject(store_id=store.id),
    )
    await notify_users(transaction, [wallet.customer_id], content)
