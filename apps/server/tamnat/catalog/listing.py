"""A store's whole catalog, and the columns that Discover derives from it."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select

from tamnat.catalog.models import Service, Staff
from tamnat.stores.models import Branch, Store
from tamnat.stores.service import emit_slots_update, list_branches, lock_open_store
from tamnat.text import build_search_text
from tamnat.transaction import Transaction


@dataclass(frozen=True)
class Catalog:
    """Includes inactive rows."""

    store: Store
    branches: list[Branch]
    services: list[Service]
    staff: list[Staff]


async def list_services(transaction: Transaction, store_ids: list[UUID]) -> list[Service]:
    statement = (
        select(Service)
        .where(col(Service.store_id).in_(store_ids))
        .order_by(col(Service.created_at), col(Service.name))
    )
    return list(await transaction.session.exec(statement))


async def list_staff(transaction: Transaction, branch_ids: list[UUID]) -> list[Staff]:
    statement = (
        select(Staff)
        .where(col(Staff.branch_id).in_(branch_ids))
        .order_by(col(Staff.created_at), col(Staff.name))
    )
    return list(await transaction.session.exec(statement))


async def load_catalog(transaction: Transaction, store: Store) -> Catalog:
    branches = await list_branches(transaction, store.id)
    return Catalog(
        store=store,
        branches=branches,
        services=await list_services(transaction, [store.id]),
        staff=await list_staff(transaction, [branch.id for branch in branches]),
    )


async def lock_catalog(transaction: Transaction, store_id: UUID) -> Catalog:
    """The store's row lock serializes edits, so that derived columns reflect all of them."""
    return await load_catalog(transaction, await lock_open_store(transaction, store_id))


def filter_offered_services(services: list[Service], staff: list[Staff]) -> list[Service]:
    """Returns the active `services` that an active member of `staff` performs."""
    performed_ids = {
        service_id for member in staff if member.active for service_id in member.service_ids
    }
    return [service for service in services if service.active and service.id in performed_ids]


def filter_branch_services(
    services: list[Service], staff: list[Staff], branch_id: UUID
) -> list[Service]:
    branch_staff = [member for member in staff if member.branch_id == branch_id]
    return filter_offered_services(services, branch_staff)


def publish_catalog(transaction: Transaction, catalog: Catalog) -> None:
    for staff in catalog.staff:
        shortest_service = min(
            filter_offered_services(catalog.services, [staff]),
            key=lambda service: service.duration_min + service.buffer_minutes,
            default=None,
        )
        staff.shortest_service_id = shortest_service.id if shortest_service else None

    for branch in catalog.branches:
        services = filter_branch_services(catalog.services, catalog.staff, branch.id)
        branch.price_from_baht = min((service.price_baht for service in services), default=None)
        branch.service_search_text = build_search_text(*(service.name for service in services))
        emit_slots_update(transaction, branch.id)
