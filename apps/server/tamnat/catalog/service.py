from collections.abc import Sequence
from uuid import UUID

from tamnat.catalog.listing import Catalog, lock_catalog, publish_catalog
from tamnat.catalog.models import Service, Staff
from tamnat.catalog.schemas import ServiceWrite, StaffWrite
from tamnat.errors import ErrorCode, InvalidInputError, NotFoundError
from tamnat.media.service import replace_photos
from tamnat.stores.access import BranchAccess
from tamnat.stores.service import check_catalog_size
from tamnat.transaction import Transaction


async def get_service(transaction: Transaction, *, store_id: UUID, service_id: UUID) -> Service:
    service = await transaction.find_row(Service, service_id)
    if service is None or service.store_id != store_id:
        raise NotFoundError("service", service_id)
    return service


async def get_staff(transaction: Transaction, *, branch_id: UUID, staff_id: UUID) -> Staff:
    staff = await transaction.find_row(Staff, staff_id)
    if staff is None or staff.branch_id != branch_id:
        raise NotFoundError("staff", staff_id)
    return staff


async def create_service(transaction: Transaction, store_id: UUID, body: ServiceWrite) -> Service:
    catalog = await lock_catalog(transaction, store_id)
    check_catalog_size("services", len(catalog.services))
    service = Service(**body.model_dump(), store_id=store_id, created_at=transaction.now)
    await transaction.insert_row(service)
    catalog.services.append(service)
    assign_service(catalog, service.id, body.staff_ids)
    publish_catalog(transaction, catalog)
    return service


async def update_service(
    transaction: Transaction, store_id: UUID, service_id: UUID, body: ServiceWrite
) -> Service:
    catalog = await lock_catalog(transaction, store_id)
    service = await get_service(transaction, store_id=store_id, service_id=service_id)
    service.sqlmodel_update(body.model_dump())
    assign_service(catalog, service.id, body.staff_ids)
    publish_catalog(transaction, catalog)
    return service


async def create_staff(transaction: Transaction, access: BranchAccess, body: StaffWrite) -> Staff:
    catalog = await lock_catalog(transaction, access.branch.store_id)
    check_catalog_size("staff", len(catalog.staff))
    check_ids("serviceIds", body.service_ids, catalog.services)
    await replace_photos(
        transaction, old_keys=[], new_keys=body.photo_keys, uploader_id=access.operator.user_id
    )
    staff = Staff(**body.model_dump(), branch_id=access.branch.id, created_at=transaction.now)
    transaction.session.add(staff)
    catalog.staff.append(staff)
    publish_catalog(transaction, catalog)
    return staff


async def update_staff(
    transaction: Transaction, access: BranchAccess, staff_id: UUID, body: StaffWrite
) -> Staff:
    catalog = await lock_catalog(transaction, access.branch.store_id)
    staff = await get_staff(transaction, branch_id=access.branch.id, staff_id=staff_id)
    check_ids("serviceIds", body.service_ids, catalog.services)
    await replace_photos(
        transaction,
        old_keys=staff.photo_keys,
        new_keys=body.photo_keys,
        uploader_id=access.operator.user_id,
    )
    staff.sqlmodel_update(body.model_dump())
    publish_catalog(transaction, catalog)
    return staff


def check_ids(field_name: str, ids: list[UUID], store_rows: Sequence[Service | Staff]) -> None:
    if unknown_ids := set(ids) - {row.id for row in store_rows}:
        message = f"{field_name} must belong to the store, got {', '.join(map(str, unknown_ids))}"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message)


def assign_service(catalog: Catalog, service_id: UUID, staff_ids: list[UUID] | None) -> None:
    if staff_ids is None:
        return
    check_ids("staffIds", staff_ids, catalog.staff)
    for staff in catalog.staff:
        other_ids = [other_id for other_id in staff.service_ids if other_id != service_id]
        staff.service_ids = [*other_ids, service_id] if staff.id in staff_ids else other_ids
