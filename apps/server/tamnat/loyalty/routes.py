from uuid import UUID

from fastapi import APIRouter

from tamnat.loyalty import memberships, rewards, vouchers
from tamnat.loyalty.schemas import (
    LoyaltySettings,
    PointsEntryRead,
    RewardRead,
    RewardWrite,
    VoucherCreate,
    VoucherListParams,
    VoucherLookup,
    VoucherRead,
)
from tamnat.pagination import Page, PageQuery
from tamnat.schemas import Code, FromQuery
from tamnat.stores.access import Operator, Owner
from tamnat.stores.customers import OwnCustomerKey
from tamnat.stores.service import get_store
from tamnat.transaction import RequestTransaction

router = APIRouter(tags=["loyalty"])


@router.get("/me/stores/{store_id}/points-entries")
async def list_own_points_entries(
    transaction: RequestTransaction, key: OwnCustomerKey, params: PageQuery
) -> Page[PointsEntryRead]:
    return await memberships.list_points_entries(transaction, key, params)


@router.get("/me/stores/{store_id}/rewards")
async def list_offered_rewards(
    transaction: RequestTransaction, key: OwnCustomerKey
) -> list[RewardRead]:
    store_rewards = await rewards.list_rewards(transaction, key.store_id)
    return [RewardRead.model_validate(reward) for reward in store_rewards if reward.active]


@router.get("/me/stores/{store_id}/vouchers")
async def list_vouchers(
    transaction: RequestTransaction, key: OwnCustomerKey, params: FromQuery[VoucherListParams]
) -> Page[VoucherRead]:
    return await vouchers.list_vouchers(transaction, key, params)


@router.post("/me/stores/{store_id}/vouchers", status_code=201)
async def redeem_reward(
    transaction: RequestTransaction, key: OwnCustomerKey, body: VoucherCreate
) -> VoucherRead:
    voucher = await rewards.redeem_reward(transaction, key, body)
    return vouchers.build_voucher_read(voucher, transaction.now)


@router.get("/stores/{store_id}/loyalty-settings")
async def get_loyalty_settings(transaction: RequestTransaction, store_id: UUID) -> LoyaltySettings:
    return LoyaltySettings.model_validate(await get_store(transaction, store_id))


@router.put("/stores/{store_id}/loyalty-settings")
async def update_loyalty_settings(
    transaction: RequestTransaction, owner: Owner, body: LoyaltySettings
) -> LoyaltySettings:
    await memberships.save_settings(transaction, owner.store_id, body)
    return body


@router.get("/stores/{store_id}/rewards")
async def list_rewards(transaction: RequestTransaction, operator: Operator) -> list[RewardRead]:
    store_rewards = await rewards.list_rewards(transaction, operator.store_id)
    return [RewardRead.model_validate(reward) for reward in store_rewards]


@router.post("/stores/{store_id}/rewards", status_code=201)
async def create_reward(
    transaction: RequestTransaction, operator: Operator, body: RewardWrite
) -> RewardRead:
    reward = await rewards.create_reward(transaction, operator.store_id, body)
    return RewardRead.model_validate(reward)


@router.put("/stores/{store_id}/rewards/{reward_id}")
async def update_reward(
    transaction: RequestTransaction, operator: Operator, reward_id: UUID, body: RewardWrite
) -> RewardRead:
    reward = await rewards.update_reward(transaction, operator.store_id, reward_id, body)
    return RewardRead.model_validate(reward)


@router.get("/stores/{store_id}/vouchers/{code}")
async def get_voucher(
    transaction: RequestTransaction, operator: Operator, code: Code
) -> VoucherLookup:
    voucher = await vouchers.get_voucher(transaction, operator.store_id, code)
    return await vouchers.build_voucher_lookup(transaction, voucher)


@router.post("/stores/{store_id}/vouchers/{code}/fulfill")
async def fulfill_item_voucher(
    transaction: RequestTransaction, operator: Operator, code: Code
) -> VoucherLookup:
    voucher = await vouchers.get_voucher(transaction, operator.store_id, code)
    await vouchers.fulfill_item_voucher(transaction, voucher)
    return await vouchers.build_voucher_lookup(transaction, voucher)
