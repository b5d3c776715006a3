"""Who operates a store. Roles are read on every request, so revocation is immediate."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import bindparam
from sqlmodel import select

from tamnat.accounts.dependencies import CurrentUser
from tamnat.errors import ErrorCode, ForbiddenError
from tamnat.stores.models import Branch, Role, StaffRole
from tamnat.stores.service import get_branch
from tamnat.transaction import RequestTransaction, Transaction

OPERATORS_QUERY = select(StaffRole).where(StaffRole.store_id == bindparam("store_id"))


@dataclass(frozen=True)
class BranchAccess:
    branch: Branch
    operator: StaffRole


def get_operator_id_cache(transaction: Transaction) -> dict[UUID, list[UUID]]:
    """By store id. A transaction often checks access, emits an event and sends a notification."""
    cache: dict[UUID, list[UUID]] = transaction.session.info.setdefault("operator_ids", {})
    return cache


async def load_operators(transaction: Transaction, store_id: UUID) -> dict[UUID, StaffRole]:
    rows = await transaction.session.exec(OPERATORS_QUERY, params={"store_id": store_id})
    operators_by_user_id = {operator.user_id: operator for operator in rows}
    get_operator_id_cache(transaction)[store_id] = list(operators_by_user_id)
    return operators_by_user_id


async def find_operator(
    transaction: Transaction, *, store_id: UUID, user_id: UUID
) -> StaffRole | None:
    return (await load_operators(transaction, store_id)).get(user_id)


async def list_operator_ids(transaction: Transaction, store_id: UUID) -> list[UUID]:
    cached_ids = get_operator_id_cache(transaction).get(store_id)
    return list(cached_ids or await load_operators(transaction, store_id))


async def require_operator(
    transaction: RequestTransaction, user: CurrentUser, store_id: UUID
) -> StaffRole:
    operator = await find_operator(transaction, store_id=store_id, user_id=user.id)
    if operator is None:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"user is not an operator of store {store_id}")
    return operator


Operator = Annotated[StaffRole, Depends(require_operator)]


async def require_owner(operator: Operator) -> StaffRole:
    if operator.role != Role.OWNER:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"role must be owner, got {operator.role}")
    return operator


Owner = Annotated[StaffRole, Depends(require_owner)]


async def require_branch_operator(
    transaction: RequestTransaction, user: CurrentUser, branch_id: UUID
) -> BranchAccess:
    branch = await get_branch(transaction, branch_id)
    return BranchAccess(branch, await require_operator(transaction, user, branch.store_id))


BranchOperator = Annotated[BranchAccess, Depends(require_branch_operator)]


def forbid_self_service(operator: StaffRole, customer_id: UUID | None) -> None:
    """The owner is exempt: the money at stake is the owner's."""
    if operator.role == Role.STAFF and operator.user_id == customer_id:
        message = "role staff can't approve its own slip or check out its own booking"
        raise ForbiddenError(ErrorCode.SELF_SERVICE_FORBIDDEN, message)
