"""A customer submits a slip."""

import asyncio
from uuid import UUID

from sqlmodel import col, or_, select

from tamnat.accounts.models import User
from tamnat.accounts.service import require_complete_profile
from tamnat.errors import ConflictError, ErrorCode
from tamnat.media.models import Media, MediaPurpose
from tamnat.media.schemas import MediaVariant
from tamnat.media.service import attach_media, get_storage_name
from tamnat.money import to_satang
from tamnat.notifications.formatting import format_baht
from tamnat.notifications.models import NotificationKind
from tamnat.notifications.schemas import NotificationContent, NotificationSubject
from tamnat.notifications.service import notify_users
from tamnat.stores.access import list_operator_ids
from tamnat.stores.customers import CustomerKey, register_customer
from tamnat.stores.service import lock_open_store
from tamnat.topups.review import emit_topups_update
from tamnat.topups.rules import calculate_topup
from tamnat.topups.schemas import TopupCreate
from tamnat.topups.slip_reference import read_slip_reference
from tamnat.transaction import Transaction
from tamnat.wallet.models import WalletEntry, WalletEntryStatus, WalletEntryType
from tamnat.wallet.payment_settings import list_tiers
from tamnat.wallet.service import emit_wallet_update, find_entry_by_request, lock_wallet


async def submit_topup(
    transaction: Transaction, customer: User, store_id: UUID, body: TopupCreate
) -> WalletEntry:
    require_complete_profile(customer)
    # The store's lock serializes the duplicate check across customers, and excludes a closure.
    store = await lock_open_store(transaction, store_id)
    key = CustomerKey(store_id, customer.id)
    await register_customer(transaction, key)
    wallet = await lock_wallet(transaction, key)
    if existing_entry := await find_entry_by_request(transaction, wallet, body.request_id):
        return existing_entry
    if not store.accepts_topups:
        raise ConflictError(
            ErrorCode.BANK_DETAILS_REQUIRED, f"store {store_id} has no bank details"
        )

    slip = await attach_media(
        transaction, body.slip_key, uploader_id=customer.id, purpose=MediaPurpose.SLIP
    )
    quote = calculate_topup(body.amount_baht, await list_tiers(transaction, store_id))
    entry = WalletEntry(
        store_id=store_id,
        customer_id=customer.id,
        type=WalletEntryType.TOPUP,
        status=WalletEntryStatus.PENDING,
        amount_satang=quote.credit_satang,
        bonus_satang=quote.bonus_satang,
        transferred_satang=to_satang(body.amount_baht),
        request_id=body.request_id,
        slip_key=slip.key,
        slip_hash=slip.sha256,
        slip_reference=await find_slip_reference(transaction, slip),
        at=transaction.now,
    )
    await refuse_duplicate_slip(transaction, entry)
    await transaction.insert_row(entry)

    emit_wallet_update(transaction, wallet)
    await emit_topups_update(transaction, store_id)
    content = NotificationContent(
        kind=NotificationKind.STORE_TOPUP,
        title="มีสลิปรอตรวจ",
        body=f"{customer.name} · เติมเงิน {format_baht(to_satang(body.amount_baht))}",
        subject=NotificationSubject(store_id=store_id),
    )
    operator_ids = await list_operator_ids(transaction, store_id)
    await notify_users(transaction, operator_ids, content, mentioned_user_id=customer.id)
    return entry


async def find_slip_reference(transaction: Transaction, slip: Media) -> str | None:
    storage_name = get_storage_name(slip.key, MediaVariant.ORIGINAL)
    image_path = transaction.context.media_storage.get_path(storage_name)
    return await asyncio.to_thread(read_slip_reference, image_path)


async def refuse_duplicate_slip(transaction: Transaction, entry: WalletEntry) -> None:
    matches = [col(WalletEntry.slip_hash) == entry.slip_hash]
    if entry.slip_reference is not None:
        matches.append(col(WalletEntry.slip_reference) == entry.slip_reference)
    statement = select(WalletEntry.id).where(
        WalletEntry.store_id == entry.store_id,
        WalletEntry.status != WalletEntryStatus.REJECTED,
        or_(*matches),
    )
    if await transaction.session.scalar(statement):
        message = "a slip with the same hash or QR reference is pending or approved in this store"
        raise ConflictError(ErrorCode.SLIP_DUPLICATE, message)
