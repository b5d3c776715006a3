"""The socket events that follow a change to a booking."""

from uuid import UUID

from tamnat.bookings.models import Booking, BookingStatus
from tamnat.bookings.positions import calculate_queue_position, load_queues
from tamnat.bookings.schemas import QueueUpdateEvent
from tamnat.stores.access import list_operator_ids
from tamnat.transaction import Transaction


async def emit_queue_updates(
    transaction: Transaction, booking: Booking, *, previous_staff_id: UUID | None = None
) -> None:
    """Emits to the customer, the operators and each customer whose position may have changed."""
    staff_ids = {booking.staff_id, previous_staff_id or booking.staff_id}
    queue = await load_queues(transaction, [booking], staff_ids) if booking.queue_no else []
    operator_ids = await list_operator_ids(transaction, booking.store_id)
    emit_queue_update(transaction, booking, queue, operator_ids)
    for entry in queue:
        if entry.status == BookingStatus.WAITING and entry.id != booking.id:
            emit_queue_update(transaction, entry, queue, operator_ids=[])


def emit_queue_update(
    transaction: Transaction, booking: Booking, queue: list[Booking], operator_ids: list[UUID]
) -> None:
    queue_position = calculate_queue_position(booking, queue, transaction.now)
    event = QueueUpdateEvent(
        booking_id=booking.id,
        status=booking.status,
        position=queue_position.position if queue_position else None,
        customer_id=booking.customer_id,
        branch_id=booking.branch_id,
    )
    customer_ids = [booking.customer_id] if booking.customer_id else []
    transaction.emit_to_users([*customer_ids, *operator_ids], "queue:update", event)
