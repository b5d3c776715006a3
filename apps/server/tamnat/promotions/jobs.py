from uuid import UUID

from sqlmodel import col, select

from tamnat.notifications.models import NotificationKind
from tamnat.notifications.schemas import NotificationContent, NotificationSubject
from tamnat.notifications.service import notify_users
from tamnat.promotions.models import Favourite, Promotion
from tamnat.stores.service import get_store
from tamnat.transaction import Transaction

# Small, so that a batch occupies the event loop for milliseconds.
BATCH_SIZE = 100


async def send_promotion_batch(transaction: Transaction) -> bool:
    promotion = await transaction.claim_row(
        select(Promotion).where(
            col(Promotion.sent_at).is_(None),
            Promotion.starts_at <= transaction.now,
            Promotion.ends_at > transaction.now,
        )
    )
    if promotion is None:
        return False

    follower_ids = await list_next_follower_ids(transaction, promotion)
    if not follower_ids:
        promotion.sent_at = transaction.now
        return True

    store = await get_store(transaction, promotion.store_id)
    content = NotificationContent(
        kind=NotificationKind.PROMOTION,
        title=promotion.title,
        body=f"{store.name}\n{promotion.body}".strip(),
        subject=NotificationSubject(store_id=store.id),
    )
    await notify_users(transaction, follower_ids, content)
    promotion.last_notified_customer_id = follower_ids[-1]
    return True


async def list_next_follower_ids(transaction: Transaction, promotion: Promotion) -> list[UUID]:
    statement = (
        select(Favourite.customer_id)
        .where(Favourite.store_id == promotion.store_id)
        .order_by(col(Favourite.customer_id))
        .limit(BATCH_SIZE)
    )
    if promotion.last_notified_customer_id is not None:
        statement = statement.where(Favourite.customer_id > promotion.last_notified_customer_id)
    return list(await transaction.session.exec(statement))
