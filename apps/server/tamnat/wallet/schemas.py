import re
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from tamnat.media.schemas import ImageRead
from tamnat.phone import format_national_number, parse_mobile_number
from tamnat.schemas import ApiModel, CleanText, Name
from tamnat.text import remove_separators
from tamnat.wallet.models import WalletEntryStatus, WalletEntryType

MIN_TOPUP_BAHT = 100
MAX_TOPUP_BAHT = 50_000

TopupBaht = Annotated[int, Field(ge=MIN_TOPUP_BAHT, le=MAX_TOPUP_BAHT)]


def parse_account_number(text: str) -> str:
    digits = remove_separators(text)
    if not re.fullmatch("[0-9]{10,15}", digits):
        raise ValueError("bankAccountNumber must have 10 to 15 digits")
    return digits


def parse_promptpay_id(text: str) -> str:
    """Accepts a national or tax id (13 digits), an e-wallet id (15) or a mobile number."""
    digits = remove_separators(text)
    if re.fullmatch("[0-9]{13}|[0-9]{15}", digits):
        return digits
    return format_national_number(parse_mobile_number(text))


class WalletEntryRead(ApiModel):
    id: int
    type: WalletEntryType
    status: WalletEntryStatus
    amount_satang: int
    bonus_satang: int
    transferred_satang: int | None
    note: str
    reject_reason: str | None
    booking_id: UUID | None
    customer_id: UUID
    customer_name: str | None
    operator_name: str | None
    slip: ImageRead | None
    at: datetime


class Tier(ApiModel):
    min_baht: TopupBaht
    bonus_pct: int = Field(ge=1, le=100)


class PaymentSettings(ApiModel):
    bank_code: str | None = Field(pattern="^[0-9]{3}$")
    bank_account_number: Annotated[str, CleanText, AfterValidator(parse_account_number)] | None
    bank_account_name: Name | None
    promptpay_id: Annotated[str, CleanText, AfterValidator(parse_promptpay_id)] | None
    deposit_baht: int = Field(ge=0, le=MAX_TOPUP_BAHT)
    tiers: list[Tier] = Field(max_length=10)

    @model_validator(mode="after")
    def validate_combination(self) -> Self:
        if (self.bank_code is None) != (self.bank_account_number is None):
            raise ValueError("bankCode and bankAccountNumber must be given together")
        if (self.bank_account_number or self.promptpay_id) and not self.bank_account_name:
            raise ValueError("bankAccountName is required with bankAccountNumber or promptpayId")
        if len({tier.min_baht for tier in self.tiers}) < len(self.tiers):
            raise ValueError("each of tiers must have a different minBaht")
        return self
