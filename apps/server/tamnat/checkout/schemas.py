from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tamnat.bookings.models import CounterMethod
from tamnat.loyalty.models import Level
from tamnat.schemas import ApiModel, Code, Reason, Satang


class CheckoutParams(ApiModel):
    final_price_satang: Satang | None = Field(default=None, description="Null is the booked price.")
    voucher_code: Code | None = Field(default=None, description="For a booking with no voucher.")


class Bill(ApiModel):
    final_price_satang: int
    discount_satang: int
    paid_satang: int
    deposit_satang: int
    prepaid_satang: int
    due_satang: int
    overpaid_satang: int


class CheckoutQuote(Bill):
    """`level` is null, and the wallet amounts and points are 0, for a guest."""

    voucher_title: str | None = None
    balance_satang: int = 0
    max_wallet_satang: int = 0
    earned_points: int = 0
    level: Level | None = None


class CheckoutRequest(CheckoutParams):
    """`walletSatang` and `counterSatang` must add up to the quote's `dueSatang`."""

    request_id: UUID
    price_reason: Reason | None = None
    wallet_satang: Satang = 0
    counter_satang: Satang = 0
    counter_method: CounterMethod | None = None

    @model_validator(mode="after")
    def validate_counter_method(self) -> Self:
        if self.counter_satang > 0 and self.counter_method is None:
            raise ValueError("counterMethod is required when counterSatang is above 0")
        return self
