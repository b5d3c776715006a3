"""Amounts and times as notifications print them."""

from datetime import date, datetime

from tamnat.clock import BANGKOK
from tamnat.money import SATANG_PER_BAHT

MONTH_ABBREVIATIONS = [
    "ม.ค.", "ก.พ.", "มี.ค.", "เม.ย.", "พ.ค.", "มิ.ย.", "ก.ค.", "ส.ค.", "ก.ย.", "ต.ค.", "พ.ย.", "ธ.ค.",
]  # fmt: skip


def format_baht(amount_satang: int) -> str:
    """Omits the sign, which the sentence around the amount expresses."""
    baht, satang = divmod(abs(amount_satang), SATANG_PER_BAHT)
    return f"฿{baht:,}.{satang:02d}" if satang else f"฿{baht:,}"


def format_date(value: date) -> str:
    return f"{value.day} {MONTH_ABBREVIATIONS[value.month - 1]}"


def format_date_time(instant: datetime) -> str:
    local_time = instant.astimezone(BANGKOK)
    return f"{format_date(local_time)} {local_time:%H:%M} น."
