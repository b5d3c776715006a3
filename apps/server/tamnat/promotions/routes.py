from uuid import UUID

from fastapi import APIRouter

from tamnat.accounts.dependencies import CurrentUser
from tamnat.pagination import Page, PageQuery
from tamnat.promotions import favourites, service
from tamnat.promotions.schemas import PromotionRead, PromotionWrite
from tamnat.schemas import CountRead
from tamnat.stores.access import Operator
from tamnat.stores.customers import OwnCustomerKey
from tamnat.transaction import RequestTransaction

router = APIRouter(tags=["promotions"])


@router.get("/me/favourites")
async def list_favourite_store_ids(
    transaction: RequestTransaction, user: CurrentUser
) -> list[UUID]:
    return await favourites.list_store_ids(transaction, user.id)


@router.put("/me/favourites/{store_id}", status_code=204)
async def add_favourite(transaction: RequestTransaction, key: OwnCustomerKey) -> None:
    await favourites.add_favourite(transaction, key)


@router.delete("/me/favourites/{store_id}", status_code=204)
async def remove_favourite(transaction: RequestTransaction, key: OwnCustomerKey) -> None:
    await favourites.remove_favourite(transaction, key)


@router.get("/stores/{store_id}/follower-count")
async def count_followers(transaction: RequestTransaction, operator: Operator) -> CountRead:
    return CountRead(count=await favourites.count_followers(transaction, operator.store_id))


@router.get("/stores/{store_id}/promotions")
async def list_promotions(
    transaction: RequestTransaction, operator: Operator, params: PageQuery
) -> Page[PromotionRead]:
    return await service.list_promotions(transaction, operator.store_id, params)


@router.post("/stores/{store_id}/promotions", status_code=201)
async def create_promotion(
    transaction: RequestTransaction, operator: Operator, body: PromotionWrite
) -> PromotionRead:
    promotion = await service.create_promotion(transaction, operator.store_id, body)
    return PromotionRead.model_validate(promotion)


@router.put("/stores/{store_id}/promotions/{promotion_id}")
async def update_promotion(
    transaction: RequestTransaction, operator: Operator, promotion_id: UUID, body: PromotionWrite
) -> PromotionRead:
    """Followers who have been notified are not notified again."""
    promotion = await service.lock_promotion(transaction, operator.store_id, promotion_id)
    return PromotionRead.model_validate(promotion.sqlmodel_update(body.model_dump()))


@router.delete("/stores/{store_id}/promotions/{promotion_id}", status_code=204)
async def delete_promotion(
    transaction: RequestTransaction, operator: Operator, promotion_id: UUID
) -> None:
    promotion = await service.lock_promotion(transaction, operator.store_id, promotion_id)
    await transaction.session.delete(promotion)
