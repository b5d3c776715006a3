"""A store's bookings and wallet entries as a spreadsheet."""

import asyncio
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col

from tamnat.bookings import views as booking_views
from tamnat.bookings.models import Booking, BookingStatus, CancellationCause, CounterMethod, Receipt
from tamnat.media.service import NewFile
from tamnat.money import SATANG_PER_BAHT
from tamnat.phone import format_national_number
from tamnat.reports.sales import match_period
from tamnat.reports.schemas import ReportParams
from tamnat.reports.workbook import Cell, Sheet, write_workbook
from tamnat.stores.models import Branch
from tamnat.transaction import Transaction
from tamnat.wallet import history as wallet_history
from tamnat.wallet.models import WalletEntry, WalletEntryStatus, WalletEntryType

XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
DELETED_USER_NAME = "ผู้ใช้ที่ลบบัญชีแล้ว"

BOOKING_HEADERS = [
    "วันทำการ", "เวลานัด", "สาขา", "คิว", "ลูกค้า", "เบอร์โทร", "บริการ", "ผู้ให้บริการ", "สถานะ",
    "ราคาตอนจอง", "มัดจำที่ไม่คืน", "ราคาจริง", "ส่วนลด", "ยอดขาย", "จ่ายจากกระเป๋าเงิน",
    "จ่ายที่ร้าน", "วิธีจ่ายที่ร้าน", "เหตุผลที่เปลี่ยนราคา",
]  # fmt: skip
WALLET_HEADERS = [
    "เวลา", "ลูกค้า", "รายการ", "สถานะ", "ยอดที่เปลี่ยนในกระเป๋าเงิน", "โบนัส", "ยอดโอน",
    "ผู้ทำรายการ", "หมายเหตุ",
]  # fmt: skip

BOOKING_STATUS_LABELS = {
    BookingStatus.PENDING_DEPOSIT: "รอมัดจำ",
    BookingStatus.CONFIRMED: "ยืนยันแล้ว",
    BookingStatus.WAITING: "รอคิว",
    BookingStatus.CALLED: "เรียกแล้ว",
    BookingStatus.COMPLETED: "เสร็จสิ้น",
    BookingStatus.CANCELLED: "ยกเลิกแล้ว",
    BookingStatus.NO_SHOW: "ไม่มาตามนัด",
}
# The overview does not count an expired hold as a cancellation.
EXPIRED_HOLD_LABEL = "หมดเวลาจ่ายมัดจำ"
COUNTER_METHOD_LABELS = {
    CounterMethod.CASH: "เงินสด",
    CounterMethod.TRANSFER: "โอน",
    CounterMethod.CARD: "บัตร",
    None: None,
}
ENTRY_TYPE_LABELS = {
    WalletEntryType.TOPUP: "เติมเงิน",
    WalletEntryType.PAYMENT: "จ่ายค่าบริการ",
    WalletEntryType.DEPOSIT: "มัดจำ",
    WalletEntryType.REFUND: "คืนเงินเข้ากระเป๋า",
    WalletEntryType.ADJUSTMENT: "ปรับยอด",
    WalletEntryType.PAYOUT: "โอนคืนลูกค้า",
}
ENTRY_STATUS_LABELS = {
    WalletEntryStatus.PENDING: "รอตรวจสลิป",
    WalletEntryStatus.APPROVED: "อนุมัติแล้ว",
    WalletEntryStatus.REJECTED: "ไม่อนุมัติ",
    WalletEntryStatus.DONE: "สำเร็จ",
}

BOOKING_QUERY: Any = (
    booking_views.ENTRY_QUERY.add_columns(col(Branch.name), Receipt)
    .join(Branch, col(Branch.id) == Booking.branch_id)
    .outerjoin(Receipt, col(Receipt.booking_id) == Booking.id)
    .order_by(col(Booking.start))
)
# A settled entry is dated as in the wallet statement, so that the two agree.
ENTRY_TIME = func.coalesce(col(WalletEntry.settled_at), col(WalletEntry.at))


def convert_to_baht(amount_satang: int | None) -> Decimal | None:
    return None if amount_satang is None else Decimal(amount_satang) / SATANG_PER_BAHT


def build_booking_row(
    booking: Booking,
    staff_name: str,
    user_name: str | None,
    user_phone: str | None,
    branch_name: str,
    receipt: Receipt | None,
) -> list[Cell]:
    phone = user_phone or booking.guest_phone
    is_expired_hold = booking.cancellation_cause == CancellationCause.HOLD_EXPIRED
    return [
        booking.business_date,
        booking.start,
        branch_name,
        booking.queue_no,
        user_name or booking.guest_name or DELETED_USER_NAME,
        format_national_number(phone) if phone else None,
        booking.service_name,
        staff_name,
        EXPIRED_HOLD_LABEL if is_expired_hold else BOOKING_STATUS_LABELS[booking.status],
        convert_to_baht(booking.price_satang),
        convert_to_baht(booking.forfeited_satang),
        *(build_receipt_cells(receipt) if receipt else []),
    ]


def build_receipt_cells(receipt: Receipt) -> list[Cell]:
    return [
        convert_to_baht(receipt.final_price_satang),
        convert_to_baht(receipt.discount_satang),
        convert_to_baht(receipt.paid_satang),
        convert_to_baht(receipt.paid_satang - receipt.counter_satang),
        convert_to_baht(receipt.counter_satang),
        COUNTER_METHOD_LABELS[receipt.counter_method],
        receipt.price_reason,
    ]


def build_wallet_row(
    entry: WalletEntry, customer_name: str | None, operator_name: str | None
) -> list[Cell]:
    return [
        entry.settled_at or entry.at,
        customer_name or DELETED_USER_NAME,
        ENTRY_TYPE_LABELS[entry.type],
        ENTRY_STATUS_LABELS[entry.status],
        convert_to_baht(entry.amount_satang if entry.settled_at else 0),
        convert_to_baht(entry.bonus_satang if entry.settled_at else 0),
        convert_to_baht(entry.transferred_satang),
        operator_name,
        entry.reject_reason or entry.note,
    ]


def build_workbook(booking_rows: list[Any], wallet_rows: list[Any]) -> bytes:
    return write_workbook(
        [
            Sheet("การจอง", BOOKING_HEADERS, [build_booking_row(*row) for row in booking_rows]),
            Sheet("กระเป๋าเงิน", WALLET_HEADERS, [build_wallet_row(*row) for row in wallet_rows]),
        ]
    )


async def export_period(transaction: Transaction, store_id: UUID, params: ReportParams) -> NewFile:
    session = transaction.session
    start, end = params.interval
    booking_rows = await session.exec(BOOKING_QUERY.where(match_period(Booking, store_id, params)))
    wallet_rows = await session.exec(
        wallet_history.ENTRY_QUERY.where(
            WalletEntry.store_id == store_id, start <= ENTRY_TIME, end > ENTRY_TIME
        ).order_by(ENTRY_TIME, col(WalletEntry.id))
    )
    content = await asyncio.to_thread(build_workbook, list(booking_rows), list(wallet_rows))
    return NewFile(f"tamnat-{params.first_date}-{params.last_date}.xlsx", XLSX_MIME, content)
