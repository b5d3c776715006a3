from datetime import datetime
from uuid import UUID

from pydantic import Field

from tamnat.schemas import ApiModel, Reason
from tamnat.wallet.schemas import TopupBaht, WalletEntryRead


class TopupAmount(ApiModel):
    amount_baht: TopupBaht


class TopupQuote(ApiModel):
    bonus_satang: int
    credit_satang: int


class TopupCreate(TopupAmount):
    request_id: UUID
    slip_key: UUID


class TopupRejection(ApiModel):
    reason: Reason


class PendingTopup(WalletEntryRead):
    hold_expires_at: datetime | None = Field(description="Set if a booking awaits this money.")

    @property
    def has_no_hold(self) -> bool:
        return self.hold_expires_at is None
