from uuid import UUID

from sqlmodel import col, select

from tamnat.catalog.listing import (
    filter_branch_services,
    list_services,
    list_staff,
    load_catalog,
)
from tamnat.catalog.schemas import ServiceRead
from tamnat.catalog.views import build_staff_read
from tamnat.discovery.cards import build_cards, measure_distance
from tamnat.discovery.schemas import (
    BranchCard,
    BranchComparison,
    ComparisonParams,
    Origin,
    Shop,
    ShopBranch,
)
from tamnat.promotions.models import Favourite
from tamnat.promotions.service import list_running_promotions
from tamnat.stores.models import Branch, Store
from tamnat.stores.service import get_store
from tamnat.stores.views import build_branch_read, build_store_read
from tamnat.transaction import Transaction

ACTIVE_BRANCH_QUERY = select(Branch, Store).join(Store).where(Branch.active)


async def get_shop(transaction: Transaction, store_id: UUID, origin: Origin) -> Shop:
    catalog = await load_catalog(transaction, await get_store(transaction, store_id))
    branches = [
        ShopBranch(
            **dict(build_branch_read(branch, transaction.now)),
            distance_meters=measure_distance(origin, branch),
            service_ids=[
                service.id
                for service in filter_branch_services(catalog.services, catalog.staff, branch.id)
            ],
        )
        for branch in catalog.branches
        if branch.active
    ]
    active_branch_ids = {branch.id for branch in branches}
    return Shop(
        store=build_store_read(transaction, catalog.store),
        branches=sorted(branches, key=lambda branch: branch.distance_meters or 0),
        services=[
            ServiceRead.model_validate(service) for service in catalog.services if service.active
        ],
        staff=[
            build_staff_read(transaction, staff)
            for staff in catalog.staff
            if staff.active and staff.branch_id in active_branch_ids
        ],
        promotions=await list_running_promotions(transaction, [store_id]),
    )


async def compare_branches(
    transaction: Transaction, params: ComparisonParams
) -> list[BranchComparison]:
    statement = ACTIVE_BRANCH_QUERY.where(col(Branch.id).in_(params.branch_ids))
    cards = await build_cards(
        transaction, (await transaction.session.exec(statement)).all(), params
    )
    store_ids = [card.store.id for card in cards]
    services = await list_services(transaction, store_ids)
    staff = await list_staff(transaction, params.branch_ids)
    promotions = await list_running_promotions(transaction, store_ids)
    return [
        BranchComparison(
            **dict(card),
            services=[
                ServiceRead.model_validate(service)
                for service in filter_branch_services(services, staff, card.branch_id)
            ],
            promotions=[
                promotion for promotion in promotions if promotion.store_id == card.store.id
            ],
        )
        for card in sorted(cards, key=lambda card: params.branch_ids.index(card.branch_id))
    ]


async def list_favourite_cards(
    transaction: Transaction, customer_id: UUID, origin: Origin
) -> list[BranchCard]:
    """Returns one card for each favourite store: its nearest branch, preferring a bookable one."""
    rows = await transaction.session.exec(
        ACTIVE_BRANCH_QUERY.join(Favourite)
        .where(Favourite.customer_id == customer_id)
        .order_by(col(Favourite.created_at).desc(), col(Branch.created_at))
    )
    ranked_rows = sorted(
        rows, key=lambda row: (not row[0].is_bookable, measure_distance(origin, row[0]) or 0)
    )
    rows_by_store_id: dict[UUID, tuple[Branch, Store]] = {}
    for branch, store in ranked_rows:
        rows_by_store_id.setdefault(store.id, (branch, store))
    return await build_cards(transaction, list(rows_by_store_id.values()), origin)
