from collections.abc import Collection
from functools import cache, partial
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, exists, func
from sqlalchemy.dialects.postgresql import insert as upsert
from sqlmodel import col, insert, select, update

from tamnat.notifications.models import Notification, NotificationKind, NotificationPreference
from tamnat.notifications.schemas import NotificationContent, NotificationRead, Preferences
from tamnat.pagination import SERIAL_KEY, Keyset, Page, PageParams
from tamnat.transaction import Transaction

# A kind that is absent here, such as a change to money, can't be turned off.
PREFERENCE_BY_KIND = {
    NotificationKind.REMINDER: col(NotificationPreference.reminders),
    NotificationKind.QUEUE: col(NotificationPreference.queue),
    NotificationKind.PROMOTION: col(NotificationPreference.promos),
}

NEWEST_FIRST = Keyset([Notification.id], SERIAL_KEY)
SHARED_COLUMN_NAMES = ["kind", "title", "body", "subject", "mentioned_user_id", "created_at"]


@cache
def build_insert_statement(kind: NotificationKind) -> Any:
    """Inserts the bound values once for each of `user_ids` who has not turned `kind` off."""
    user_id = func.unnest(bindparam("user_ids", type_=ARRAY(Uuid))).column_valued("recipient_id")
    values = [
        bindparam(name, type_=getattr(Notification, name).type) for name in SHARED_COLUMN_NAMES
    ]
    rows = select(user_id, *values)
    if kind in PREFERENCE_BY_KIND:
        is_recipient = col(NotificationPreference.user_id) == user_id
        rows = rows.where(~exists().where(is_recipient, ~PREFERENCE_BY_KIND[kind]))
    return (
        insert(Notification)
        .from_select(["user_id", *SHARED_COLUMN_NAMES], rows)
        .returning(col(Notification.id), col(Notification.user_id))
        .execution_options(dml_strategy="raw")
    )


async def notify_users(
    transaction: Transaction,
    user_ids: Collection[UUID],
    content: NotificationContent,
    *,
    mentioned_user_id: UUID | None = None,
) -> None:
    """Writes an inbox row for each user who allows `content.kind`, and pushes it after commit."""
    if not user_ids:
        return
    values = {
        **content.model_dump(mode="json", exclude_none=True),
        "mentioned_user_id": mentioned_user_id,
        "created_at": transaction.now,
    }
    rows = await transaction.session.exec(
        build_insert_statement(content.kind), params={**values, "user_ids": list(set(user_ids))}
    )
    send_push = transaction.context.push_service.send_push
    for notification_id, user_id in rows:
        notification = NotificationRead(**values, id=notification_id, read_at=None)
        transaction.run_after_commit(partial(send_push, user_id, notification.to_json()))


async def list_notifications(
    transaction: Transaction, user_id: UUID, params: PageParams
) -> Page[NotificationRead]:
    statement = select(Notification).where(Notification.user_id == user_id)
    rows = await transaction.session.exec(NEWEST_FIRST.select_page(statement, params))
    return NEWEST_FIRST.build_page([NotificationRead.model_validate(row) for row in rows], params)


async def count_unread_notifications(transaction: Transaction, user_id: UUID) -> int:
    statement = select(func.count()).where(
        Notification.user_id == user_id, col(Notification.read_at).is_(None)
    )
    return (await transaction.session.exec(statement)).one()


async def mark_notifications_read(
    transaction: Transaction, user_id: UUID, notification_id: int | None
) -> None:
    statement = update(Notification).where(
        col(Notification.user_id) == user_id, col(Notification.read_at).is_(None)
    )
    if notification_id is not None:
        statement = statement.where(col(Notification.id) == notification_id)
    await transaction.session.exec(statement.values(read_at=transaction.now))


async def get_preferences(transaction: Transaction, user_id: UUID) -> Preferences:
    stored_preference = await transaction.find_row(NotificationPreference, user_id)
    return Preferences.model_validate(stored_preference or NotificationPreference(user_id=user_id))


async def save_preferences(transaction: Transaction, user_id: UUID, body: Preferences) -> None:
    await transaction.session.exec(
        upsert(NotificationPreference)
        .values(user_id=user_id, **body.model_dump())
        .on_conflict_do_update(index_elements=["user_id"], set_=body.model_dump())
    )
