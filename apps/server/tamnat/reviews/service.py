from statistics import fmean
from uuid import UUID

from sqlmodel import select

from tamnat.accounts.models import User
from tamnat.bookings.models import Booking
from tamnat.bookings.transitions import BookingAction, apply_action
from tamnat.errors import ConflictError, ErrorCode, NotFoundError
from tamnat.notifications.models import NotificationKind
from tamnat.notifications.schemas import NotificationContent, NotificationSubject
from tamnat.notifications.service import notify_users
from tamnat.pagination import INSTANT_KEY, Keyset, Page, PageParams
from tamnat.reviews.models import Review
from tamnat.reviews.schemas import ReviewCreate, ReviewRead
from tamnat.stores.access import list_operator_ids
from tamnat.stores.models import Store
from tamnat.stores.service import get_store
from tamnat.transaction import Transaction

NEWEST_FIRST = Keyset([Review.created_at, Review.id], INSTANT_KEY)


async def list_reviews(
    transaction: Transaction, store_id: UUID, params: PageParams
) -> Page[ReviewRead]:
    statement = select(Review, User.name).join(User).where(Review.store_id == store_id)
    rows = await transaction.session.exec(NEWEST_FIRST.select_page(statement, params))
    items = [ReviewRead(**dict(review), author_name=name) for review, name in rows]
    return NEWEST_FIRST.build_page(items, params)


def add_rating(store: Store, stars: int) -> None:
    star_counts = list(store.star_counts)
    star_counts[stars - 1] += 1
    store.star_counts = star_counts
    store.rating_average = fmean([1, 2, 3, 4, 5], weights=star_counts)


async def create_review(
    transaction: Transaction, author: User, booking: Booking, body: ReviewCreate
) -> ReviewRead:
    store = await transaction.lock_row(Store, booking.store_id)
    await transaction.lock_row(Booking, booking.id)
    if booking.review_stars is not None:
        raise ConflictError(ErrorCode.REVIEW_EXISTS, f"booking {booking.id} already has a review")
    apply_action(booking, BookingAction.REVIEW, transaction.now)

    review = Review(
        **body.model_dump(),
        booking_id=booking.id,
        store_id=store.id,
        customer_id=author.id,
        service_name=booking.service_name,
        created_at=transaction.now,
    )
    transaction.session.add(review)
    booking.review_stars = body.stars
    add_rating(store, body.stars)

    content = NotificationContent(
        kind=NotificationKind.STORE_REVIEW,
        title=f"มีรีวิวใหม่ {body.stars} ดาว",
        body=f"{author.name} · {booking.service_name}",
        subject=NotificationSubject(store_id=store.id),
    )
    operator_ids = await list_operator_ids(transaction, store.id)
    await notify_users(transaction, operator_ids, content, mentioned_user_id=author.id)
    return ReviewRead(**dict(review), author_name=author.name)


async def save_reply(
    transaction: Transaction, store_id: UUID, review_id: UUID, text: str
) -> ReviewRead:
    review = await transaction.lock_row(Review, review_id)
    if review.store_id != store_id:
        raise NotFoundError("review", review_id)
    author = await transaction.get_row(User, review.customer_id)
    if review.reply is None and author.deleted_at is None:
        store = await get_store(transaction, store_id)
        content = NotificationContent(
            kind=NotificationKind.REVIEW_REPLY,
            title="ร้านตอบรีวิวของคุณ",
            body=f"{store.name}\n{text}",
            subject=NotificationSubject(store_id=store_id),
        )
        await notify_users(transaction, [author.id], content)
    review.reply = text
    return ReviewRead(**dict(review), author_name=author.name)
