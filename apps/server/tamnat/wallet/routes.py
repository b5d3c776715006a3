from uuid import UUID

from fastapi import APIRouter

from tamnat.accounts.dependencies import CurrentUser
from tamnat.pagination import Page, PageQuery
from tamnat.stores.access import Owner
from tamnat.stores.customers import OwnCustomerKey
from tamnat.stores.service import get_store
from tamnat.transaction import RequestTransaction
from tamnat.wallet import history, payment_settings
from tamnat.wallet.schemas import PaymentSettings, WalletEntryRead

router = APIRouter(tags=["wallet"])


@router.get("/me/stores/{store_id}/wallet-entries")
async def list_own_wallet_entries(
    transaction: RequestTransaction, key: OwnCustomerKey, params: PageQuery
) -> Page[WalletEntryRead]:
    return await history.list_customer_entries(transaction, key, params)


@router.get("/stores/{store_id}/payment-settings")
async def get_payment_settings(
    transaction: RequestTransaction, _user: CurrentUser, store_id: UUID
) -> PaymentSettings:
    """Any signed-in user may read these: they are the instructions for a top-up."""
    return await payment_settings.get_settings(transaction, await get_store(transaction, store_id))


@router.put("/stores/{store_id}/payment-settings")
async def update_payment_settings(
    transaction: RequestTransaction, owner: Owner, body: PaymentSettings
) -> PaymentSettings:
    await payment_settings.save_settings(transaction, owner.store_id, body)
    return body
