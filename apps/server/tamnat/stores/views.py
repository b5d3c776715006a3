"""Response schemas built from store and branch rows."""

from datetime import datetime

from tamnat.media.links import build_image_read, build_signed_url
from tamnat.media.schemas import MediaVariant
from tamnat.stores.models import Branch, Store
from tamnat.stores.schemas import BranchRead, Rating, StoreRead, StoreSummary
from tamnat.transaction import Transaction


def build_store_summary(transaction: Transaction, store: Store) -> StoreSummary:
    cover_url = None
    if store.photo_keys:
        cover_url = build_signed_url(transaction, store.photo_keys[0], MediaVariant.THUMBNAIL)
    return StoreSummary(
        id=store.id,
        name=store.name,
        category=store.category,
        cover_url=cover_url,
        is_closed=store.closed_at is not None,
    )


def build_rating(store: Store) -> Rating:
    review_count = sum(store.star_counts)
    average = store.rating_average if review_count else None
    return Rating(average=average, count=review_count, star_counts=store.star_counts)


def build_store_read(transaction: Transaction, store: Store) -> StoreRead:
    return StoreRead(
        **dict(build_store_summary(transaction, store)),
        description=store.description,
        photos=[build_image_read(transaction, key) for key in store.photo_keys],
        rating=build_rating(store),
        deposit_baht=store.deposit_baht,
        accepts_topups=store.accepts_topups,
    )


def build_branch_read(branch: Branch, now: datetime) -> BranchRead:
    return BranchRead(
        **dict(branch),
        is_bookable=branch.is_bookable,
        business_date=branch.calendar.get_business_date(now),
        is_open=branch.calendar.is_open(now),
        open_status_changes_at=branch.calendar.find_next_status_change(now),
    )
