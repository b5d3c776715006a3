"""What must be settled before an account is deleted or a store is closed."""

from typing import Any, Literal, NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, literal, union_all
from sqlmodel import col, select

from tamnat.account_deletion.schemas import Blocker, BlockerKind
from tamnat.bookings.models import IS_ACTIVE, Booking
from tamnat.errors import ConflictError, ErrorCode
from tamnat.stores.models import Store
from tamnat.transaction import Transaction
from tamnat.wallet.models import Wallet, WalletEntry, WalletEntryStatus


class Obligation(NamedTuple):
    """A row of `model` blocks while `condition` holds."""

    kind: BlockerKind
    model: Any
    condition: Any
    amount: Any


OBLIGATIONS = [
    Obligation(
        BlockerKind.PENDING_TOPUP,
        WalletEntry,
        WalletEntry.status == WalletEntryStatus.PENDING,
        WalletEntry.transferred_satang,
    ),
    Obligation(BlockerKind.ACTIVE_BOOKING, Booking, IS_ACTIVE, literal(0)),
    Obligation(BlockerKind.BALANCE, Wallet, Wallet.balance_satang > 0, Wallet.balance_satang),
]


def select_obligations(party_column: Literal["customer_id", "store_id"]) -> Any:
    """One statement has one snapshot, so it can't miss a top-up that becomes a balance."""
    statements = [
        select(Store.id, Store.name, func.count(), func.sum(amount))
        .add_columns(literal(kind.value), literal(index).label("kind_index"))
        .join(model, model.store_id == Store.id)
        .where(getattr(model, party_column) == bindparam("party_id"), condition)
        .group_by(col(Store.id))
        for index, (kind, model, condition, amount) in enumerate(OBLIGATIONS)
    ]
    return union_all(*statements).order_by("kind_index")


STORE_OBLIGATIONS_QUERY = select_obligations("store_id")
CUSTOMER_OBLIGATIONS_QUERY = select_obligations("customer_id")


async def list_obligations(transaction: Transaction, query: Any, party_id: UUID) -> list[Blocker]:
    rows = await transaction.session.exec(query, params={"party_id": party_id})
    return [
        Blocker(kind=kind, store_id=store_id, store_name=name, count=count, amount_satang=total)
        for store_id, name, count, total, kind, _ in rows
    ]


async def list_store_blockers(transaction: Transaction, store_id: UUID) -> list[Blocker]:
    return await list_obligations(transaction, STORE_OBLIGATIONS_QUERY, store_id)


async def list_account_blockers(transaction: Transaction, user_id: UUID) -> list[Blocker]:
    blockers = await list_obligations(transaction, CUSTOMER_OBLIGATIONS_QUERY, user_id)
    open_stores = await transaction.session.exec(
        select(Store).where(Store.owner_id == user_id, col(Store.closed_at).is_(None))
    )
    kind = BlockerKind.OPEN_STORE
    return blockers + [
        Blocker(kind=kind, store_id=store.id, store_name=store.name, count=1, amount_satang=0)
        for store in open_stores
    ]


def require_no_blockers(blockers: list[Blocker], code: ErrorCode) -> None:
    if blockers:
        kinds = ", ".join(sorted({blocker.kind for blocker in blockers}))
        raise ConflictError(code, f"blocked by {kinds}")
