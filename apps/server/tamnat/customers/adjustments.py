"""The owner's corrections to a customer's balance and points."""

from uuid import UUID

from tamnat.customers.schemas import BalanceAdjustment, PayoutCreate, PointsAdjustment
from tamnat.errors import ErrorCode, InvalidInputError
from tamnat.loyalty.memberships import change_points, has_entry_for_request, lock_membership
from tamnat.loyalty.models import PointsReason
from tamnat.notifications.models import NotificationKind
from tamnat.notifications.schemas import NotificationContent, NotificationSubject
from tamnat.notifications.service import notify_users
from tamnat.stores.customers import CustomerKey, lock_customer
from tamnat.stores.service import get_store
from tamnat.transaction import Transaction
from tamnat.wallet.models import WalletEntryType
from tamnat.wallet.service import (
    check_expected_amount,
    create_entry,
    find_entry_by_request,
    lock_wallet,
)


async def adjust_balance(
    transaction: Transaction, key: CustomerKey, owner_id: UUID, body: BalanceAdjustment
) -> None:
    await lock_customer(transaction, key)
    wallet = await lock_wallet(transaction, key)
    if await find_entry_by_request(transaction, wallet, body.request_id):
        return
    await create_entry(
        transaction,
        wallet,
        WalletEntryType.ADJUSTMENT,
        body.amount_satang,
        note=body.reason,
        operator_id=owner_id,
        request_id=body.request_id,
    )


async def record_payout(
    transaction: Transaction, key: CustomerKey, owner_id: UUID, body: PayoutCreate
) -> None:
    """Empties the wallet. The owner may transfer less than the balance, keeping back the bonus."""
    wallet = await lock_wallet(transaction, key)
    if await find_entry_by_request(transaction, wallet, body.request_id):
        return
    balance_satang = wallet.balance_satang
    check_expected_amount("balance_satang", body.expected_balance_satang, balance_satang)
    if body.transferred_satang > balance_satang:
        message = (
            f"transferredSatang must be at most {balance_satang}, got {body.transferred_satang}"
        )
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message)
    await create_entry(
        transaction,
        wallet,
        WalletEntryType.PAYOUT,
        -balance_satang,
        note=body.note,
        operator_id=owner_id,
        request_id=body.request_id,
        transferred_satang=body.transferred_satang,
    )


async def adjust_points(
    transaction: Transaction, key: CustomerKey, owner_id: UUID, body: PointsAdjustment
) -> None:
    membership = await lock_membership(transaction, key)
    if await has_entry_for_request(transaction, membership, body.request_id):
        return
    change_points(
        transaction,
        membership,
        PointsReason.ADJUST,
        body.delta,
        note=body.reason,
        operator_id=owner_id,
        request_id=body.request_id,
    )
    store = await get_store(transaction, key.store_id)
    content = NotificationContent(
        kind=NotificationKind.MEMBERSHIP,
        title=f"ร้านปรับแต้มของคุณ {body.delta:+,} แต้ม",
        body=f"{store.name} · {body.reason}",
        subject=NotificationSubject(store_id=store.id),
    )
    await notify_users(transaction, [key.customer_id], content)
