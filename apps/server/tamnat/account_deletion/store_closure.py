from uuid import UUID

from sqlmodel import col, delete, select, update

from tamnat.account_deletion.blockers import list_store_blockers, require_no_blockers
from tamnat.bookings.models import WaitlistEntry
from tamnat.catalog.models import Staff
from tamnat.errors import ErrorCode
from tamnat.media.service import delete_media
from tamnat.promotions.models import Favourite, Promotion
from tamnat.stores.access import list_operator_ids
from tamnat.stores.models import Branch, Invitation, StaffRole, Store
from tamnat.stores.schemas import StoreEvent
from tamnat.transaction import Transaction


async def close_store(transaction: Transaction, store_id: UUID) -> None:
    """Customers keep their history. Contact and bank details go, as they are often the owner's."""
    session = transaction.session
    store = await transaction.lock_row(Store, store_id)
    # This locks the branches, so no booking can be added after the check below.
    await session.exec(
        update(Branch).where(col(Branch.store_id) == store_id).values(active=False, phone="")
    )
    require_no_blockers(await list_store_blockers(transaction, store_id), ErrorCode.CLOSURE_BLOCKED)

    store.closed_at = transaction.now
    store.deposit_baht = 0
    store.bank_code = store.bank_account_number = store.bank_account_name = None
    store.promptpay_id = None

    operator_ids = await list_operator_ids(transaction, store_id)
    transaction.emit_to_users(operator_ids, "team:update", StoreEvent(store_id=store_id))
    for model in (StaffRole, Invitation, Promotion, Favourite):
        await session.exec(delete(model).filter_by(store_id=store_id))
    branch_ids = select(Branch.id).where(Branch.store_id == store_id)
    await session.exec(delete(WaitlistEntry).where(col(WaitlistEntry.branch_id).in_(branch_ids)))
    await unpublish_staff(transaction, store_id)


async def unpublish_staff(transaction: Transaction, store_id: UUID) -> None:
    """Nobody can edit a closed store, so its staff's names and portfolios must not stay public."""
    statement = select(Staff).join(Branch).where(Branch.store_id == store_id)
    for staff in await transaction.session.exec(statement):
        await delete_media(transaction, staff.photo_keys)
        staff.photo_keys = []
        staff.active = False
