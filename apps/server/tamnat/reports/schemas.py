from datetime import timedelta
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tamnat.clock import Interval, to_instant
from tamnat.schemas import ApiModel, CalendarDate

MAX_PERIOD = timedelta(days=366)


class ReportParams(ApiModel):
    """An inclusive range of business dates. A null `branchId` is every branch."""

    first_date: CalendarDate
    last_date: CalendarDate
    branch_id: UUID | None = None

    @property
    def length(self) -> timedelta:
        return self.last_date - self.first_date + timedelta(days=1)

    @property
    def interval(self) -> Interval:
        return Interval(to_instant(self.first_date), to_instant(self.first_date + self.length))

    @model_validator(mode="after")
    def validate_length(self) -> Self:
        if not timedelta(0) < self.length <= MAX_PERIOD:
            raise ValueError(
                f"firstDate to lastDate must span 1-{MAX_PERIOD.days} days, got {self.length.days}"
            )
        return self


class Totals(ApiModel):
    """Sales are what customers paid, after vouchers. Forfeits are not sales."""

    sales_satang: int = 0
    booking_count: int = Field(default=0, description="Every booking but an expired hold.")
    completed_count: int = 0
    cancelled_count: int = 0
    no_show_count: int = 0
    forfeited_satang: int = 0
    discount_satang: int = 0


class DailyTotals(Totals):
    date: CalendarDate


class Overview(ApiModel):
    totals: Totals
    previous_totals: Totals = Field(description="For the period of the same length just before.")
    days: list[DailyTotals]


class SalesGroup(ApiModel):
    id: UUID
    name: str
    completed_count: int
    sales_satang: int


class SalesByMethod(ApiModel):
    """`walletSatang` includes deposits and prepayments, less overpayments returned."""

    wallet_satang: int
    cash_satang: int
    transfer_satang: int
    card_satang: int


class SalesBreakdown(ApiModel):
    by_service: list[SalesGroup]
    by_staff: list[SalesGroup]
    by_method: SalesByMethod


class WalletStatement(ApiModel):
    """All of a store's wallets, by calendar date. Opening plus the signed movements is closing."""

    opening_satang: int
    topup_satang: int
    bonus_satang: int
    deposit_satang: int
    payment_satang: int
    refund_satang: int
    adjustment_satang: int
    payout_satang: int
    closing_satang: int
