from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from tamnat.loyalty.schemas import MAX_POINTS, LoyaltySettings, MembershipRead
from tamnat.money import to_satang
from tamnat.pagination import PageParams
from tamnat.schemas import MAX_AMOUNT_BAHT, ApiModel, Paragraph, Reason, SearchQuery
from tamnat.stores.schemas import StoreSummary

MAX_ADJUSTMENT_SATANG = to_satang(MAX_AMOUNT_BAHT)


def require_nonzero(value: int) -> int:
    if value == 0:
        raise ValueError("an adjustment must not be 0")
    return value


NonZero = Annotated[int, AfterValidator(require_nonzero)]


class StoreAccount(ApiModel):
    """What a customer holds at one store."""

    store_id: UUID
    store: StoreSummary
    last_active_at: datetime | None
    branch_count: int
    accepts_topups: bool
    balance_satang: int
    membership: MembershipRead
    loyalty_settings: LoyaltySettings
    active_voucher_count: int


class CustomerListParams(PageParams):
    query: SearchQuery = ""
    has_balance: bool = Field(default=False, description="True omits empty wallets.")


class CustomerRead(ApiModel):
    """A customer as one store sees them."""

    customer_id: UUID
    name: str
    phone: str
    note: str
    last_active_at: datetime
    visit_count: int
    no_show_count: int
    balance_satang: int
    membership: MembershipRead


class CustomerDetail(CustomerRead):
    granted_bonus_satang: int = Field(description="Top-up bonuses since the last payout.")


class NoteWrite(ApiModel):
    note: Paragraph


class BalanceAdjustment(ApiModel):
    request_id: UUID
    amount_satang: NonZero = Field(ge=-MAX_ADJUSTMENT_SATANG, le=MAX_ADJUSTMENT_SATANG)
    reason: Reason


class PointsAdjustment(ApiModel):
    request_id: UUID
    delta: NonZero = Field(ge=-MAX_POINTS, le=MAX_POINTS)
    reason: Reason


class PayoutCreate(ApiModel):
    request_id: UUID
    expected_balance_satang: int = Field(ge=1, le=2**53)
    transferred_satang: int = Field(ge=0, le=2**53)
    note: Paragraph = ""
