"""Notifications to a booking's customer and operators."""

from uuid import UUID

from tamnat.accounts.models import User
from tamnat.bookings.models import Booking
from tamnat.notifications.formatting import format_date_time
from tamnat.notifications.models import NotificationKind
from tamnat.notifications.schemas import NotificationContent, NotificationSubject
from tamnat.notifications.service import notify_users
from tamnat.stores.access import list_operator_ids
from tamnat.stores.service import get_branch, get_store
from tamnat.transaction import Transaction


async def build_content(
    transaction: Transaction,
    booking: Booking,
    kind: NotificationKind,
    title: str,
    *,
    party_name: str,
    detail: str = "",
) -> NotificationContent:
    branch = await get_branch(transaction, booking.branch_id)
    lines = [
        f"{party_name} · {booking.service_name}",
        f"{format_date_time(booking.start)} · {branch.name}",
        detail,
    ]
    subject = NotificationSubject(
        store_id=booking.store_id,
        branch_id=booking.branch_id,
        booking_id=booking.id,
        business_date=booking.business_date,
    )
    return NotificationContent(
        kind=kind, title=title, body="\n".join(lines).strip(), subject=subject
    )


async def notify_customer(
    transaction: Transaction, booking: Booking, kind: NotificationKind, title: str, detail: str = ""
) -> None:
    if booking.customer_id is None:
        return
    store = await get_store(transaction, booking.store_id)
    content = await build_content(
        transaction, booking, kind, title, party_name=store.name, detail=detail
    )
    await notify_users(transaction, [booking.customer_id], content)


async def notify_operators(
    transaction: Transaction, booking: Booking, title: str, *, actor_id: UUID | None
) -> None:
    """Skips `actor_id`, the user who made the change."""
    customer_name = booking.guest_name
    if booking.customer_id is not None:
        customer_name = (await transaction.get_row(User, booking.customer_id)).name
    content = await build_content(
        transaction,
        booking,
        NotificationKind.STORE_BOOKING,
        title,
        party_name=customer_name or "ลูกค้า",
    )
    operator_ids = set(await list_operator_ids(transaction, booking.store_id)) - {actor_id}
    await notify_users(transaction, operator_ids, content, mentioned_user_id=booking.customer_id)
