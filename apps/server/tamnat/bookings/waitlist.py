"""Notifies waitlisted customers when a full date has a free slot."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update

from tamnat.bookings.availability import (
    CUSTOMER_NOTICE,
    SlotQuery,
    build_service_query,
    load_branch_service,
    load_search,
)
from tamnat.bookings.models import WaitlistEntry
from tamnat.bookings.schemas import WaitlistEntryCreate, WaitlistEntryRead
from tamnat.bookings.slots import DayStatus
from tamnat.catalog.models import Service, Staff
from tamnat.errors import ConflictError, ErrorCode
from tamnat.notifications.formatting import format_date
from tamnat.notifications.models import NotificationKind
from tamnat.notifications.schemas import NotificationContent, NotificationSubject
from tamnat.notifications.service import notify_users
from tamnat.stores.models import Branch, Store
from tamnat.stores.service import emit_slots_update, get_store
from tamnat.stores.views import build_store_summary
from tamnat.transaction import Transaction

# Finds time that a change to hours or staff freed; a change to a booking triggers a check at once.
CHECK_INTERVAL = timedelta(minutes=5)

REQUEST_CHECK_STATEMENT = (
    update(WaitlistEntry)
    .where(
        col(WaitlistEntry.branch_id) == bindparam("freed_branch_id"),
        col(WaitlistEntry.business_date) == bindparam("freed_date"),
    )
    .values(next_check_at=bindparam("now"))
    .execution_options(synchronize_session=False)
)


async def get_day_status(
    transaction: Transaction, query: SlotQuery, business_date: date
) -> DayStatus:
    search = await load_search(transaction, query, business_date, business_date)
    return search.get_day_status(business_date)


async def join_waitlist(
    transaction: Transaction, customer_id: UUID, body: WaitlistEntryCreate
) -> None:
    query = await build_service_query(transaction, body.branch_id, body, CUSTOMER_NOTICE)
    status = await get_day_status(transaction, query, body.date)
    if status != DayStatus.FULL:
        raise ConflictError(ErrorCode.DATE_NOT_FULL, f"date {body.date} is {status}, not full")
    entry = WaitlistEntry(
        customer_id=customer_id,
        branch_id=body.branch_id,
        service_id=body.service_id,
        staff_id=body.staff_id,
        business_date=body.date,
        next_check_at=transaction.now,
    )
    statement = insert(WaitlistEntry).values(entry.model_dump()).on_conflict_do_nothing()
    await transaction.session.exec(statement)


async def leave_waitlist(transaction: Transaction, customer_id: UUID, entry_id: UUID) -> None:
    statement = delete(WaitlistEntry).filter_by(id=entry_id, customer_id=customer_id)
    await transaction.session.exec(statement)


async def list_entries(transaction: Transaction, customer_id: UUID) -> list[WaitlistEntryRead]:
    statement: Any = (
        select(WaitlistEntry, Store)
        .add_columns(col(Branch.name), col(Service.name), col(Staff.name))
        .join(Branch, col(Branch.id) == WaitlistEntry.branch_id)
        .join(Store, col(Store.id) == Branch.store_id)
        .join(Service, col(Service.id) == WaitlistEntry.service_id)
        .outerjoin(Staff, col(Staff.id) == WaitlistEntry.staff_id)
        .where(col(WaitlistEntry.customer_id) == customer_id)
        .order_by(col(WaitlistEntry.business_date), col(WaitlistEntry.id))
    )
    rows = await transaction.session.exec(statement)
    return [
        WaitlistEntryRead(
            **dict(entry),
            store=build_store_summary(transaction, store),
            branch_name=branch_name,
            service_name=service_name,
            staff_name=staff_name,
        )
        for entry, store, branch_name, service_name, staff_name in rows
    ]


async def publish_freed_time(
    transaction: Transaction, branch_id: UUID, business_date: date
) -> None:
    """Refreshes open grids, and makes the date's waitlist entries due for a check."""
    emit_slots_update(transaction, branch_id, business_date)
    params = {"freed_branch_id": branch_id, "freed_date": business_date, "now": transaction.now}
    await transaction.session.exec(REQUEST_CHECK_STATEMENT, params=params)


async def check_entry(transaction: Transaction, entry: WaitlistEntry) -> None:
    branch, service = await load_branch_service(transaction, entry.branch_id, entry.service_id)
    is_expired = entry.business_date < branch.calendar.get_business_date(transaction.now)
    if is_expired or not (branch.active and service.active):
        await transaction.session.delete(entry)
        return

    query = SlotQuery.from_service(branch, service, entry.staff_id, CUSTOMER_NOTICE)
    if await get_day_status(transaction, query, entry.business_date) != DayStatus.FREE:
        entry.next_check_at = transaction.now + CHECK_INTERVAL
        return

    store = await get_store(transaction, branch.store_id)
    content = NotificationContent(
        kind=NotificationKind.WAITLIST,
        title=f"วันที่ {format_date(entry.business_date)} มีเวลาว่างแล้ว",
        body=f"{store.name} · {service.name} · ใครจองก่อนได้ก่อน",
        subject=NotificationSubject(store_id=store.id, **dict(entry)),
    )
    await notify_users(transaction, [entry.customer_id], content)
    await transaction.session.delete(entry)
