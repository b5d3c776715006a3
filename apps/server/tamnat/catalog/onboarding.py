"""A store's first run is unfinished until the store has staff, who are never deleted."""

from uuid import UUID

from sqlalchemy import exists
from sqlmodel import col, select

from tamnat.catalog.models import Staff
from tamnat.stores.models import Branch, Role, StaffRole, Store
from tamnat.transaction import Transaction


async def find_unfinished_store(transaction: Transaction, owner_id: UUID) -> Store | None:
    has_staff = exists().where(col(Branch.store_id) == Store.id, col(Staff.branch_id) == Branch.id)
    statement = (
        select(Store)
        .join(StaffRole)
        .where(StaffRole.user_id == owner_id, StaffRole.role == Role.OWNER, ~has_staff)
        .order_by(col(Store.created_at).desc())
        .limit(1)
    )
    return (await transaction.session.exec(statement)).first()
