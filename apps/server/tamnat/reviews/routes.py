from uuid import UUID

from fastapi import APIRouter

from tamnat.accounts.dependencies import CurrentUser
from tamnat.bookings.access import OwnBooking
from tamnat.pagination import Page, PageQuery
from tamnat.reviews import service
from tamnat.reviews.schemas import ReplyWrite, ReviewCreate, ReviewRead
from tamnat.stores.access import Operator
from tamnat.transaction import RequestTransaction

router = APIRouter(tags=["reviews"])


@router.get("/stores/{store_id}/reviews")
async def list_reviews(
    transaction: RequestTransaction, store_id: UUID, params: PageQuery
) -> Page[ReviewRead]:
    return await service.list_reviews(transaction, store_id, params)


@router.post("/bookings/{booking_id}/review", status_code=201)
async def create_review(
    transaction: RequestTransaction, user: CurrentUser, booking: OwnBooking, body: ReviewCreate
) -> ReviewRead:
    return await service.create_review(transaction, user, booking, body)


@router.put("/stores/{store_id}/reviews/{review_id}/reply")
async def save_reply(
    transaction: RequestTransaction, operator: Operator, review_id: UUID, body: ReplyWrite
) -> ReviewRead:
    return await service.save_reply(transaction, operator.store_id, review_id, body.text)
