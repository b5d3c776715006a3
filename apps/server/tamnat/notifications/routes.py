from fastapi import APIRouter

from tamnat.accounts.dependencies import CurrentUser
from tamnat.notifications import service
from tamnat.notifications.schemas import NotificationRead, Preferences, ReadMarkCreate
from tamnat.pagination import Page, PageQuery
from tamnat.schemas import CountRead
from tamnat.transaction import RequestTransaction

router = APIRouter(prefix="/me/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    transaction: RequestTransaction, user: CurrentUser, params: PageQuery
) -> Page[NotificationRead]:
    return await service.list_notifications(transaction, user.id, params)


@router.get("/unread-count")
async def count_unread_notifications(
    transaction: RequestTransaction, user: CurrentUser
) -> CountRead:
    return CountRead(count=await service.count_unread_notifications(transaction, user.id))


@router.post("/read", status_code=204)
async def mark_notifications_read(
    transaction: RequestTransaction, user: CurrentUser, body: ReadMarkCreate
) -> None:
    await service.mark_notifications_read(transaction, user.id, body.notification_id)


@router.get("/preferences")
async def get_preferences(transaction: RequestTransaction, user: CurrentUser) -> Preferences:
    return await service.get_preferences(transaction, user.id)


@router.put("/preferences")
async def update_preferences(
    transaction: RequestTransaction, user: CurrentUser, body: Preferences
) -> Preferences:
    await service.save_preferences(transaction, user.id, body)
    return body
