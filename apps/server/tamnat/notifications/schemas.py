from datetime import date, datetime
from uuid import UUID

from tamnat.notifications.models import NotificationKind
from tamnat.schemas import ApiModel, SerialId


class NotificationSubject(ApiModel):
    """What a tap opens."""

    store_id: UUID
    branch_id: UUID | None = None
    booking_id: UUID | None = None
    service_id: UUID | None = None
    staff_id: UUID | None = None
    business_date: date | None = None


class NotificationContent(ApiModel):
    kind: NotificationKind
    title: str
    body: str
    subject: NotificationSubject


class NotificationRead(NotificationContent):
    id: int
    created_at: datetime
    read_at: datetime | None


class ReadMarkCreate(ApiModel):
    """Without `notificationId`, every notification is marked."""

    notification_id: SerialId | None = None


class Preferences(ApiModel):
    reminders: bool
    queue: bool
    promos: bool
