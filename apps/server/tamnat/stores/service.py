from datetime import date, timedelta
from uuid import UUID

from sqlmodel import col, select

from tamnat.accounts.models import User
from tamnat.accounts.service import require_complete_profile
from tamnat.clock import to_bangkok_date
from tamnat.errors import ConflictError, ErrorCode, InvalidInputError
from tamnat.media.service import replace_photos
from tamnat.realtime import get_slots_room
from tamnat.stores.categories import SEARCH_TERMS_BY_CATEGORY
from tamnat.stores.geometry import calculate_unit_vector
from tamnat.stores.models import Branch, Role, StaffRole, Store
from tamnat.stores.schemas import BranchWrite, ClosedDatesUpdate, SlotsUpdateEvent, StoreWrite
from tamnat.text import build_search_text
from tamnat.transaction import Transaction

# Bounds each list that is returned whole: branches, services, staff, rewards and invitations.
MAX_CATALOG_SIZE = 200
MAX_CLOSED_DATE_COUNT = 500
CLOSED_DATE_RETENTION = timedelta(days=31)


async def get_store(transaction: Transaction, store_id: UUID) -> Store:
    return await transaction.get_row(Store, store_id)


async def get_branch(transaction: Transaction, branch_id: UUID) -> Branch:
    return await transaction.get_row(Branch, branch_id)


async def list_branches(transaction: Transaction, store_id: UUID) -> list[Branch]:
    statement = (
        select(Branch)
        .where(Branch.store_id == store_id)
        .order_by(col(Branch.created_at), col(Branch.id))
        # The access check may have loaded a branch before the caller took the store's lock.
        .execution_options(populate_existing=True)
    )
    return list(await transaction.session.exec(statement))


def require_open_store(store: Store) -> None:
    if store.closed_at is not None:
        raise ConflictError(ErrorCode.STORE_CLOSED, f"store {store.id} has closed")


async def lock_open_store(transaction: Transaction, store_id: UUID) -> Store:
    """A closure can commit between a request's access check and this lock."""
    store = await transaction.lock_row(Store, store_id)
    require_open_store(store)
    return store


def check_catalog_size(resource: str, row_count: int) -> None:
    if row_count >= MAX_CATALOG_SIZE:
        message = f"the limit is {MAX_CATALOG_SIZE} {resource} per store"
        raise ConflictError(ErrorCode.CATALOG_LIMIT_REACHED, message)


async def create_store(transaction: Transaction, owner: User, body: StoreWrite) -> Store:
    require_complete_profile(owner)
    await replace_photos(transaction, old_keys=[], new_keys=body.photo_keys, uploader_id=owner.id)
    store = Store(**dict(body), owner_id=owner.id, created_at=transaction.now)
    await transaction.insert_row(store)
    await transaction.insert_row(
        StaffRole(store_id=store.id, user_id=owner.id, role=Role.OWNER, created_at=transaction.now)
    )
    return store


async def update_store(transaction: Transaction, operator: StaffRole, body: StoreWrite) -> Store:
    store = await lock_open_store(transaction, operator.store_id)
    await replace_photos(
        transaction,
        old_keys=store.photo_keys,
        new_keys=body.photo_keys,
        uploader_id=operator.user_id,
    )
    store.sqlmodel_update(dict(body))
    for branch in await list_branches(transaction, store.id):
        update_search_columns(store, branch)
    return store


async def create_branch(transaction: Transaction, store_id: UUID, body: BranchWrite) -> Branch:
    store = await lock_open_store(transaction, store_id)
    check_catalog_size("branches", len(await list_branches(transaction, store_id)))
    branch = Branch(**dict(body), store_id=store_id, created_at=transaction.now)
    update_search_columns(store, branch)
    await transaction.insert_row(branch)
    return branch


async def update_branch(transaction: Transaction, branch: Branch, body: BranchWrite) -> None:
    store = await lock_open_store(transaction, branch.store_id)
    await transaction.lock_row(Branch, branch.id)
    branch.sqlmodel_update(dict(body))
    update_search_columns(store, branch)
    emit_slots_update(transaction, branch.id)


async def update_closed_dates(
    transaction: Transaction, branch_id: UUID, body: ClosedDatesUpdate
) -> Branch:
    branch = await transaction.lock_row(Branch, branch_id)
    oldest_date = to_bangkok_date(transaction.now) - CLOSED_DATE_RETENTION
    dates = {closed_date for closed_date in branch.closed_dates if closed_date >= oldest_date}
    changed_dates = set(body.dates)
    branch.closed_dates = sorted(dates | changed_dates if body.is_closed else dates - changed_dates)
    if len(branch.closed_dates) > MAX_CLOSED_DATE_COUNT:
        message = f"the limit is {MAX_CLOSED_DATE_COUNT} closed dates per branch"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message)
    emit_slots_update(transaction, branch.id)
    return branch


def update_search_columns(store: Store, branch: Branch) -> None:
    branch.unit_vector = calculate_unit_vector(lat=branch.lat, lng=branch.lng)
    branch.name_search_text = build_search_text(
        store.name, branch.name, branch.address, *SEARCH_TERMS_BY_CATEGORY[store.category]
    )


def emit_slots_update(
    transaction: Transaction, branch_id: UUID, business_date: date | None = None
) -> None:
    event = SlotsUpdateEvent(branch_id=branch_id, date=business_date)
    transaction.emit_to_rooms([get_slots_room(branch_id)], "slots:update", event)
