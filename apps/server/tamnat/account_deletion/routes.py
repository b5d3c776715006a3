from fastapi import APIRouter

from tamnat.account_deletion import blockers, service, store_closure
from tamnat.account_deletion.schemas import Blocker, DeletionRequest
from tamnat.accounts.dependencies import BearerToken, CurrentUser
from tamnat.context import Context
from tamnat.stores.access import Owner
from tamnat.transaction import RequestTransaction

router = APIRouter(tags=["account deletion"])


@router.get("/me/deletion/blockers")
async def list_deletion_blockers(
    transaction: RequestTransaction, user: CurrentUser
) -> list[Blocker]:
    return await blockers.list_account_blockers(transaction, user.id)


@router.post("/me/deletion", status_code=204)
async def delete_account(context: Context, token: BearerToken, body: DeletionRequest) -> None:
    await service.delete_account(context, token, body.line_credentials)


@router.get("/stores/{store_id}/closure/blockers")
async def list_closure_blockers(transaction: RequestTransaction, owner: Owner) -> list[Blocker]:
    return await blockers.list_store_blockers(transaction, owner.store_id)


@router.post("/stores/{store_id}/closure", status_code=204)
async def close_store(transaction: RequestTransaction, owner: Owner) -> None:
    await store_closure.close_store(transaction, owner.store_id)
