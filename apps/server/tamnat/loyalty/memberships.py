"""Memberships, and the only code that changes points."""

from uuid import UUID

from sqlmodel import col, select

from tamnat.accounts.models import User
from tamnat.errors import ConflictError, ErrorCode
from tamnat.loyalty.models import Level, Membership, PointsEntry, PointsReason
from tamnat.loyalty.rules import calculate_level, get_threshold_satang, list_higher_levels
from tamnat.loyalty.schemas import LoyaltySettings, MembershipRead, NextLevel, PointsEntryRead
from tamnat.notifications.models import NotificationKind
from tamnat.notifications.schemas import NotificationContent, NotificationSubject
from tamnat.notifications.service import notify_users
from tamnat.pagination import SERIAL_KEY, Keyset, Page, PageParams
from tamnat.stores.customers import CustomerKey
from tamnat.stores.models import Store
from tamnat.stores.schemas import StoreEvent
from tamnat.stores.service import lock_open_store
from tamnat.transaction import Transaction

LEVEL_NAMES = {Level.GOLD: "โกลด์", Level.PLATINUM: "แพลทินัม"}
NEWEST_FIRST = Keyset([PointsEntry.id], SERIAL_KEY)


async def lock_membership(transaction: Transaction, key: CustomerKey) -> Membership:
    return await transaction.lock_or_insert_row(Membership, key)


def change_points(
    transaction: Transaction,
    membership: Membership,
    reason: PointsReason,
    delta: int,
    *,
    note: str,
    booking_id: UUID | None = None,
    operator_id: UUID | None = None,
    request_id: UUID | None = None,
) -> None:
    """Applies `delta` to `membership`, which the caller has locked."""
    if membership.points + delta < 0:
        message = f"points {membership.points} is less than {-delta}"
        raise ConflictError(ErrorCode.INSUFFICIENT_POINTS, message)
    membership.points += delta
    transaction.session.add(
        PointsEntry(
            store_id=membership.store_id,
            customer_id=membership.customer_id,
            delta=delta,
            reason=reason,
            note=note,
            booking_id=booking_id,
            operator_id=operator_id,
            request_id=request_id,
            at=transaction.now,
        )
    )
    emit_loyalty_update(transaction, CustomerKey(membership.store_id, membership.customer_id))


def emit_loyalty_update(transaction: Transaction, key: CustomerKey) -> None:
    transaction.emit_to_users(
        [key.customer_id], "loyalty:update", StoreEvent(store_id=key.store_id)
    )


async def has_entry_for_request(
    transaction: Transaction, membership: Membership, request_id: UUID
) -> bool:
    statement = select(PointsEntry.id).where(
        PointsEntry.request_id == request_id,
        PointsEntry.store_id == membership.store_id,
        PointsEntry.customer_id == membership.customer_id,
    )
    return await transaction.session.scalar(statement) is not None


async def record_spend(
    transaction: Transaction, store: Store, membership: Membership, paid_satang: int
) -> None:
    membership.lifetime_spend_satang += paid_satang
    emit_loyalty_update(transaction, CustomerKey(store.id, membership.customer_id))
    await update_level(transaction, store, membership)


async def update_level(transaction: Transaction, store: Store, membership: Membership) -> None:
    level = calculate_level(store, membership)
    if level == membership.level:
        return
    membership.level = level
    emit_loyalty_update(transaction, CustomerKey(store.id, membership.customer_id))
    content = NotificationContent(
        kind=NotificationKind.MEMBERSHIP,
        title=f"ยินดีด้วย คุณเป็นสมาชิก{LEVEL_NAMES[level]}แล้ว",
        body=store.name,
        subject=NotificationSubject(store_id=store.id),
    )
    await notify_users(transaction, [membership.customer_id], content)


async def save_settings(transaction: Transaction, store_id: UUID, body: LoyaltySettings) -> None:
    """Members who already meet a lowered threshold rise at once."""
    store = await lock_open_store(transaction, store_id)
    store.sqlmodel_update(body.model_dump())
    memberships = await transaction.session.exec(
        select(Membership)
        .where(
            Membership.store_id == store_id,
            Membership.level != Level.PLATINUM,
            Membership.lifetime_spend_satang >= get_threshold_satang(store, Level.GOLD),
        )
        .with_for_update(key_share=True)
    )
    for membership in memberships.all():
        await update_level(transaction, store, membership)


def build_membership_read(store: Store, membership: Membership | None) -> MembershipRead:
    """A customer has no `membership` row before the first change to their points."""
    level = membership.level if membership else Level.SILVER
    next_levels = [
        NextLevel(level=higher_level, threshold_satang=get_threshold_satang(store, higher_level))
        for higher_level in list_higher_levels(level)
    ]
    return MembershipRead(
        points=membership.points if membership else 0,
        level=level,
        lifetime_spend_satang=membership.lifetime_spend_satang if membership else 0,
        next_level=next_levels[0] if next_levels else None,
    )


async def list_points_entries(
    transaction: Transaction, key: CustomerKey, params: PageParams
) -> Page[PointsEntryRead]:
    statement = (
        select(PointsEntry, User.name)
        .outerjoin(User, col(User.id) == PointsEntry.operator_id)
        .where(PointsEntry.store_id == key.store_id, PointsEntry.customer_id == key.customer_id)
    )
    rows = await transaction.session.exec(NEWEST_FIRST.select_page(statement, params))
    items = [PointsEntryRead(**dict(entry), operator_name=name) for entry, name in rows]
    return NEWEST_FIRST.build_page(items, params)
