from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select

from tamnat.catalog.models import Staff, TimeOff
from tamnat.catalog.schemas import TimeOffCreate
from tamnat.stores.service import emit_slots_update
from tamnat.transaction import Transaction


async def list_time_off(
    transaction: Transaction, *, branch_id: UUID, ends_after: datetime
) -> list[TimeOff]:
    statement = (
        select(TimeOff)
        .join(Staff)
        .where(Staff.branch_id == branch_id, TimeOff.end > ends_after)
        .order_by(col(TimeOff.start))
    )
    return list(await transaction.session.exec(statement))


def create_time_off(transaction: Transaction, staff: Staff, body: TimeOffCreate) -> TimeOff:
    time_off = TimeOff(staff_id=staff.id, start=body.start, end=body.end)
    transaction.session.add(time_off)
    emit_slots_update(transaction, staff.branch_id)
    return time_off


async def delete_time_off(transaction: Transaction, staff: Staff, time_off_id: UUID) -> None:
    await transaction.session.exec(
        delete(TimeOff).where(col(TimeOff.id) == time_off_id, col(TimeOff.staff_id) == staff.id)
    )
    emit_slots_update(transaction, staff.branch_id)
