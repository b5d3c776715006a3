from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func
from sqlmodel import select

from tamnat.bookings.events import emit_queue_updates
from tamnat.bookings.models import IS_ACTIVE, Booking, BookingStatus
from tamnat.bookings.notifications import notify_customer
from tamnat.bookings.schemas import BookingEntry
from tamnat.bookings.transitions import BookingAction, apply_action
from tamnat.bookings.views import list_entries
from tamnat.notifications.models import NotificationKind
from tamnat.queue.schemas import QueueRead
from tamnat.stores.models import Branch
from tamnat.transaction import Transaction

# Without autoflush, a walk-in is inserted once, with its number.
LAST_QUEUE_NO_QUERY = (
    select(func.max(Booking.queue_no))
    .where(Booking.branch_id == bindparam("branch_id"))
    .where(Booking.business_date == bindparam("business_date"))
    .execution_options(autoflush=False)
)


async def list_day_entries(
    transaction: Transaction, branch_id: UUID, business_date: date
) -> list[BookingEntry]:
    return await list_entries(
        transaction,
        Booking.branch_id == branch_id,
        Booking.business_date == business_date,
        Booking.status != BookingStatus.CANCELLED,
    )


async def get_queue(transaction: Transaction, branch: Branch) -> QueueRead:
    business_date = branch.calendar.get_business_date(transaction.now)
    overdue_entries = await list_entries(
        transaction,
        Booking.branch_id == branch.id,
        Booking.business_date < business_date,
        IS_ACTIVE,
    )
    return QueueRead(
        business_date=business_date,
        entries=await list_day_entries(transaction, branch.id, business_date),
        overdue_entries=overdue_entries,
    )


async def check_in_booking(transaction: Transaction, booking: Booking) -> None:
    """The caller holds the branch's lock, which makes queue numbers consecutive."""
    params = {"branch_id": booking.branch_id, "business_date": booking.business_date}
    last_queue_no = await transaction.session.scalar(LAST_QUEUE_NO_QUERY, params)
    apply_action(booking, BookingAction.CHECK_IN, transaction.now)
    booking.queue_no = (last_queue_no or 0) + 1
    booking.checked_in_at = transaction.now
    await emit_queue_updates(transaction, booking)
    title = f"เช็กอินแล้ว คุณได้คิวที่ {booking.queue_no}"
    await notify_customer(transaction, booking, NotificationKind.QUEUE, title)


async def call_booking(transaction: Transaction, booking: Booking) -> None:
    apply_action(booking, BookingAction.CALL, transaction.now)
    booking.called_at = transaction.now
    await emit_queue_updates(transaction, booking)
    title = f"ถึงคิวของคุณแล้ว เชิญคิวที่ {booking.queue_no}"
    await notify_customer(transaction, booking, NotificationKind.QUEUE, title)
