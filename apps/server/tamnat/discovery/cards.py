from collections.abc import Sequence

from tamnat.bookings.availability import find_next_free_times
from tamnat.discovery.schemas import BranchCard, Origin
from tamnat.promotions.service import list_running_promotions
from tamnat.stores.geometry import calculate_distance_meters
from tamnat.stores.models import Branch, Store
from tamnat.stores.views import build_rating, build_store_summary
from tamnat.transaction import Transaction


def measure_distance(origin: Origin, branch: Branch) -> int | None:
    vector = origin.unit_vector
    return calculate_distance_meters(vector, branch.unit_vector) if vector else None


async def build_cards(
    transaction: Transaction, rows: Sequence[tuple[Branch, Store]], origin: Origin
) -> list[BranchCard]:
    next_free_times = await find_next_free_times(transaction, [branch for branch, _ in rows])
    promotions = await list_running_promotions(transaction, [store.id for _, store in rows])
    # Promotions are listed newest first, and the newest is the badge.
    titles_by_store_id = {promotion.store_id: promotion.title for promotion in reversed(promotions)}
    return [
        BranchCard(
            store=build_store_summary(transaction, store),
            branch_id=branch.id,
            branch_name=branch.name,
            lat=branch.lat,
            lng=branch.lng,
            distance_meters=measure_distance(origin, branch),
            rating=build_rating(store),
            price_from_baht=branch.price_from_baht,
            promotion_title=titles_by_store_id.get(store.id),
            next_free_at=next_free_times.get(branch.id),
        )
        for branch, store in rows
    ]
