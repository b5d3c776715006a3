from uuid import UUID

from fastapi import APIRouter

from tamnat.accounts.dependencies import CurrentUser
from tamnat.catalog import onboarding, service, time_off, views
from tamnat.catalog.schemas import (
    ServiceSetup,
    ServiceWrite,
    StaffRead,
    StaffWrite,
    StoreSetup,
    TimeOffCreate,
    TimeOffRead,
)
from tamnat.stores.access import BranchOperator, Operator
from tamnat.stores.schemas import StoreRead
from tamnat.stores.views import build_store_read
from tamnat.transaction import RequestTransaction

router = APIRouter(tags=["catalog"])


@router.get("/me/unfinished-store")
async def find_unfinished_store(
    transaction: RequestTransaction, user: CurrentUser
) -> StoreRead | None:
    """Returns the user's own store that has no staff yet, so that its first run can resume."""
    store = await onboarding.find_unfinished_store(transaction, user.id)
    return None if store is None else build_store_read(transaction, store)


@router.get("/stores/{store_id}/setup")
async def get_store_setup(transaction: RequestTransaction, operator: Operator) -> StoreSetup:
    return await views.get_store_setup(transaction, operator)


@router.post("/stores/{store_id}/services", status_code=201)
async def create_service(
    transaction: RequestTransaction, operator: Operator, body: ServiceWrite
) -> ServiceSetup:
    created_service = await service.create_service(transaction, operator.store_id, body)
    return ServiceSetup.model_validate(created_service)


@router.put("/stores/{store_id}/services/{service_id}")
async def update_service(
    transaction: RequestTransaction, operator: Operator, service_id: UUID, body: ServiceWrite
) -> ServiceSetup:
    updated_service = await service.update_service(transaction, operator.store_id, service_id, body)
    return ServiceSetup.model_validate(updated_service)


@router.post("/branches/{branch_id}/staff", status_code=201)
async def create_staff(
    transaction: RequestTransaction, access: BranchOperator, body: StaffWrite
) -> StaffRead:
    staff = await service.create_staff(transaction, access, body)
    return views.build_staff_read(transaction, staff)


@router.put("/branches/{branch_id}/staff/{staff_id}")
async def update_staff(
    transaction: RequestTransaction, access: BranchOperator, staff_id: UUID, body: StaffWrite
) -> StaffRead:
    staff = await service.update_staff(transaction, access, staff_id, body)
    return views.build_staff_read(transaction, staff)


@router.get("/branches/{branch_id}/time-off")
async def list_time_off(
    transaction: RequestTransaction, access: BranchOperator
) -> list[TimeOffRead]:
    """Lists the time off that has not ended."""
    entries = await time_off.list_time_off(
        transaction, branch_id=access.branch.id, ends_after=transaction.now
    )
    return [TimeOffRead.model_validate(entry) for entry in entries]


@router.post("/branches/{branch_id}/staff/{staff_id}/time-off", status_code=201)
async def create_time_off(
    transaction: RequestTransaction, access: BranchOperator, staff_id: UUID, body: TimeOffCreate
) -> TimeOffRead:
    staff = await service.get_staff(transaction, branch_id=access.branch.id, staff_id=staff_id)
    return TimeOffRead.model_validate(time_off.create_time_off(transaction, staff, body))


@router.delete("/branches/{branch_id}/staff/{staff_id}/time-off/{time_off_id}", status_code=204)
async def delete_time_off(
    transaction: RequestTransaction, access: BranchOperator, staff_id: UUID, time_off_id: UUID
) -> None:
    staff = await service.get_staff(transaction, branch_id=access.branch.id, staff_id=staff_id)
    await time_off.delete_time_off(transaction, staff, time_off_id)
