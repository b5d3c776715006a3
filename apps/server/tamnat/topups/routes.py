from uuid import UUID

from fastapi import APIRouter

from tamnat.accounts.dependencies import CurrentUser
from tamnat.pagination import Page, PageQuery
from tamnat.schemas import CountRead, FromQuery, SerialId
from tamnat.stores.access import Operator
from tamnat.stores.customers import OwnCustomerKey
from tamnat.topups import listing, review, submission
from tamnat.topups.rules import calculate_topup
from tamnat.topups.schemas import PendingTopup, TopupAmount, TopupCreate, TopupQuote, TopupRejection
from tamnat.transaction import RequestTransaction
from tamnat.wallet.history import get_entry_read
from tamnat.wallet.payment_settings import list_tiers
from tamnat.wallet.schemas import WalletEntryRead

router = APIRouter(tags=["topups"])


@router.get("/me/stores/{store_id}/topup-quote")
async def quote_topup(
    transaction: RequestTransaction, key: OwnCustomerKey, params: FromQuery[TopupAmount]
) -> TopupQuote:
    return calculate_topup(params.amount_baht, await list_tiers(transaction, key.store_id))


@router.post("/me/stores/{store_id}/topups", status_code=201)
async def submit_topup(
    transaction: RequestTransaction, user: CurrentUser, store_id: UUID, body: TopupCreate
) -> WalletEntryRead:
    entry = await submission.submit_topup(transaction, user, store_id, body)
    return await get_entry_read(transaction, entry.id)


@router.get("/stores/{store_id}/topups/pending")
async def list_pending_topups(
    transaction: RequestTransaction, operator: Operator, params: PageQuery
) -> Page[PendingTopup]:
    """Slips that an unpaid hold awaits come first, then the oldest."""
    return await listing.list_pending_topups(transaction, operator.store_id, params)


@router.get("/stores/{store_id}/topups/pending-count")
async def count_pending_topups(transaction: RequestTransaction, operator: Operator) -> CountRead:
    return CountRead(count=await listing.count_pending_topups(transaction, operator.store_id))


@router.get("/stores/{store_id}/topups/reviewed")
async def list_reviewed_topups(
    transaction: RequestTransaction, operator: Operator, params: PageQuery
) -> Page[WalletEntryRead]:
    return await listing.list_reviewed_topups(transaction, operator.store_id, params)


@router.get("/stores/{store_id}/topups/{topup_id}")
async def get_topup(
    transaction: RequestTransaction, operator: Operator, topup_id: SerialId
) -> WalletEntryRead:
    entry = await review.get_topup(transaction, operator.store_id, topup_id)
    return await get_entry_read(transaction, entry.id)


@router.post("/stores/{store_id}/topups/{topup_id}/approve")
async def approve_topup(
    transaction: RequestTransaction, operator: Operator, topup_id: SerialId
) -> WalletEntryRead:
    entry = await review.get_topup(transaction, operator.store_id, topup_id)
    await review.approve_topup(transaction, operator, entry)
    return await get_entry_read(transaction, entry.id)


@router.post("/stores/{store_id}/topups/{topup_id}/reject")
async def reject_topup(
    transaction: RequestTransaction, operator: Operator, topup_id: SerialId, body: TopupRejection
) -> WalletEntryRead:
    entry = await review.get_topup(transaction, operator.store_id, topup_id)
    await review.reject_topup(transaction, operator, entry, body.reason)
    return await get_entry_read(transaction, entry.id)
