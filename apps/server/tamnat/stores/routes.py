from uuid import UUID

from fastapi import APIRouter

from tamnat.accounts.dependencies import CurrentUser
from tamnat.stores import service, team
from tamnat.stores.access import BranchOperator, Operator, Owner
from tamnat.stores.schemas import (
    BranchRead,
    BranchWrite,
    ClosedDatesUpdate,
    InvitationAcceptance,
    InvitationRead,
    OperatedStore,
    StoreRead,
    StoreWrite,
    TeamRead,
)
from tamnat.stores.views import build_branch_read, build_store_read
from tamnat.transaction import RequestTransaction

router = APIRouter(tags=["stores"])


@router.post("/stores", status_code=201)
async def create_store(
    transaction: RequestTransaction, user: CurrentUser, body: StoreWrite
) -> StoreRead:
    return build_store_read(transaction, await service.create_store(transaction, user, body))


@router.put("/stores/{store_id}")
async def update_store(
    transaction: RequestTransaction, operator: Operator, body: StoreWrite
) -> StoreRead:
    return build_store_read(transaction, await service.update_store(transaction, operator, body))


@router.post("/stores/{store_id}/branches", status_code=201)
async def create_branch(
    transaction: RequestTransaction, operator: Operator, body: BranchWrite
) -> BranchRead:
    branch = await service.create_branch(transaction, operator.store_id, body)
    return build_branch_read(branch, transaction.now)


@router.put("/branches/{branch_id}")
async def update_branch(
    transaction: RequestTransaction, access: BranchOperator, body: BranchWrite
) -> BranchRead:
    await service.update_branch(transaction, access.branch, body)
    return build_branch_read(access.branch, transaction.now)


@router.patch("/branches/{branch_id}/closed-dates")
async def update_closed_dates(
    transaction: RequestTransaction, access: BranchOperator, body: ClosedDatesUpdate
) -> BranchRead:
    branch = await service.update_closed_dates(transaction, access.branch.id, body)
    return build_branch_read(branch, transaction.now)


@router.get("/me/operated-stores")
async def list_operated_stores(
    transaction: RequestTransaction, user: CurrentUser
) -> list[OperatedStore]:
    return await team.list_operated_stores(transaction, user.id)


@router.post("/me/operated-stores", status_code=201)
async def accept_invitation(
    transaction: RequestTransaction, user: CurrentUser, body: InvitationAcceptance
) -> OperatedStore:
    return await team.accept_invitation(transaction, user, body.code)


@router.get("/stores/{store_id}/team")
async def get_team(transaction: RequestTransaction, owner: Owner) -> TeamRead:
    return await team.get_team(transaction, owner.store_id)


@router.delete("/stores/{store_id}/team/{user_id}", status_code=204)
async def revoke_staff_role(transaction: RequestTransaction, owner: Owner, user_id: UUID) -> None:
    await team.revoke_staff_role(transaction, owner.store_id, user_id)


@router.post("/stores/{store_id}/invitations", status_code=201)
async def create_invitation(transaction: RequestTransaction, owner: Owner) -> InvitationRead:
    return InvitationRead.model_validate(await team.create_invitation(transaction, owner.store_id))


@router.delete("/stores/{store_id}/invitations/{invitation_id}", status_code=204)
async def delete_invitation(
    transaction: RequestTransaction, owner: Owner, invitation_id: UUID
) -> None:
    await team.delete_invitation(transaction, owner.store_id, invitation_id)
