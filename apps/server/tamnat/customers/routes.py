from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from tamnat.accounts.dependencies import CurrentUser
from tamnat.bookings.models import Booking
from tamnat.bookings.schemas import BookingEntry
from tamnat.bookings.views import LATEST_FIRST, list_entry_page
from tamnat.customers import adjustments, directory, store_accounts
from tamnat.customers.schemas import (
    BalanceAdjustment,
    CustomerDetail,
    CustomerListParams,
    CustomerRead,
    NoteWrite,
    PayoutCreate,
    PointsAdjustment,
    StoreAccount,
)
from tamnat.loyalty.memberships import list_points_entries
from tamnat.loyalty.schemas import PointsEntryRead
from tamnat.pagination import Page, PageQuery
from tamnat.schemas import FromQuery
from tamnat.stores.access import Operator, Owner
from tamnat.stores.customers import CustomerKey, OwnCustomerKey, get_customer, lock_customer
from tamnat.transaction import RequestTransaction
from tamnat.wallet.history import list_customer_entries
from tamnat.wallet.schemas import WalletEntryRead

router = APIRouter(tags=["customers"])


async def require_store_customer(
    transaction: RequestTransaction, operator: Operator, customer_id: UUID
) -> CustomerKey:
    key = CustomerKey(operator.store_id, customer_id)
    await get_customer(transaction, key)
    return key


StoreCustomerKey = Annotated[CustomerKey, Depends(require_store_customer)]


@router.get("/me/store-accounts")
async def list_store_accounts(
    transaction: RequestTransaction, user: CurrentUser, params: PageQuery
) -> Page[StoreAccount]:
    return await store_accounts.list_accounts(transaction, user.id, params)


@router.get("/me/stores/{store_id}/account")
async def get_store_account(transaction: RequestTransaction, key: OwnCustomerKey) -> StoreAccount:
    return await store_accounts.get_account(transaction, key)


@router.get("/stores/{store_id}/customers")
async def list_customers(
    transaction: RequestTransaction, operator: Operator, params: FromQuery[CustomerListParams]
) -> Page[CustomerRead]:
    return await directory.list_customers(transaction, operator.store_id, params)


@router.get("/stores/{store_id}/customers/{customer_id}")
async def get_customer_detail(
    transaction: RequestTransaction, key: StoreCustomerKey
) -> CustomerDetail:
    return await directory.get_customer_detail(transaction, key)


@router.put("/stores/{store_id}/customers/{customer_id}/note", status_code=204)
async def update_customer_note(
    transaction: RequestTransaction, key: StoreCustomerKey, body: NoteWrite
) -> None:
    customer = await lock_customer(transaction, key)
    customer.note = body.note


@router.get("/stores/{store_id}/customers/{customer_id}/bookings")
async def list_customer_bookings(
    transaction: RequestTransaction, key: StoreCustomerKey, params: PageQuery
) -> Page[BookingEntry]:
    conditions = (Booking.store_id == key.store_id, Booking.customer_id == key.customer_id)
    return await list_entry_page(transaction, *conditions, order=LATEST_FIRST, params=params)


@router.get("/stores/{store_id}/customers/{customer_id}/wallet-entries")
async def list_customer_wallet_entries(
    transaction: RequestTransaction, _owner: Owner, key: StoreCustomerKey, params: PageQuery
) -> Page[WalletEntryRead]:
    return await list_customer_entries(transaction, key, params)


@router.get("/stores/{store_id}/customers/{customer_id}/points-entries")
async def list_customer_points_entries(
    transaction: RequestTransaction, _owner: Owner, key: StoreCustomerKey, params: PageQuery
) -> Page[PointsEntryRead]:
    return await list_points_entries(transaction, key, params)


@router.post("/stores/{store_id}/customers/{customer_id}/balance-adjustments", status_code=204)
async def adjust_balance(
    transaction: RequestTransaction, owner: Owner, key: StoreCustomerKey, body: BalanceAdjustment
) -> None:
    await adjustments.adjust_balance(transaction, key, owner.user_id, body)


@router.post("/stores/{store_id}/customers/{customer_id}/points-adjustments", status_code=204)
async def adjust_points(
    transaction: RequestTransaction, owner: Owner, key: StoreCustomerKey, body: PointsAdjustment
) -> None:
    await adjustments.adjust_points(transaction, key, owner.user_id, body)


@router.post("/stores/{store_id}/customers/{customer_id}/payouts", status_code=204)
async def record_payout(
    transaction: RequestTransaction, owner: Owner, key: StoreCustomerKey, body: PayoutCreate
) -> None:
    await adjustments.record_payout(transaction, key, owner.user_id, body)
