"""The slips that an operator sees."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func
from sqlmodel import and_, col, select

from tamnat.bookings.models import Booking, BookingStatus
from tamnat.pagination import Keyset, Page, PageParams
from tamnat.schemas import SerialId
from tamnat.topups.schemas import PendingTopup
from tamnat.transaction import Transaction
from tamnat.wallet.history import ENTRY_QUERY, build_entry_read, list_entries
from tamnat.wallet.models import IS_REVIEWED, WalletEntry, WalletEntryStatus
from tamnat.wallet.schemas import WalletEntryRead

IS_PENDING = col(WalletEntry.status) == WalletEntryStatus.PENDING

PENDING_QUERY: Any = (
    ENTRY_QUERY.add_columns(col(Booking.hold_expires_at))
    .outerjoin(
        Booking,
        and_(
            Booking.store_id == WalletEntry.store_id,
            Booking.customer_id == WalletEntry.customer_id,
            Booking.status == BookingStatus.PENDING_DEPOSIT,
        ),
    )
    .where(IS_PENDING)
)
HOLDS_FIRST = Keyset(
    [col(Booking.hold_expires_at).is_(None).label("has_no_hold"), WalletEntry.id],
    TypeAdapter(tuple[bool, SerialId]),
    is_descending=False,
)


async def list_pending_topups(
    transaction: Transaction, store_id: UUID, params: PageParams
) -> Page[PendingTopup]:
    statement = HOLDS_FIRST.select_page(
        PENDING_QUERY.where(WalletEntry.store_id == store_id), params
    )
    items = [
        PendingTopup(**dict(build_entry_read(transaction, *entry_row)), hold_expires_at=expires_at)
        for *entry_row, expires_at in await transaction.session.exec(statement)
    ]
    return HOLDS_FIRST.build_page(items, params)


async def count_pending_topups(transaction: Transaction, store_id: UUID) -> int:
    statement = select(func.count()).where(WalletEntry.store_id == store_id, IS_PENDING)
    return (await transaction.session.exec(statement)).one()


async def list_reviewed_topups(
    transaction: Transaction, store_id: UUID, params: PageParams
) -> Page[WalletEntryRead]:
    is_in_store = col(WalletEntry.store_id) == store_id
    return await list_entries(transaction, is_in_store, IS_REVIEWED, params=params)
