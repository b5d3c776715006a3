from uuid import UUID

from sqlmodel import col, select

from tamnat.reports.sales import sum_column
from tamnat.reports.schemas import ReportParams, WalletStatement
from tamnat.transaction import Transaction
from tamnat.wallet.models import WalletEntry, WalletEntryType


async def get_wallet_statement(
    transaction: Transaction, store_id: UUID, params: ReportParams
) -> WalletStatement:
    """A wallet belongs to the whole store, so `params.branch_id` does not apply."""
    settled_at = col(WalletEntry.settled_at)
    is_in_period = settled_at >= params.interval.start
    amount_before_bonus = WalletEntry.amount_satang - WalletEntry.bonus_satang
    movements = [
        sum_column(amount_before_bonus, is_in_period, WalletEntry.type == entry_type).label(
            f"{entry_type}_satang"
        )
        for entry_type in WalletEntryType
    ]
    statement = select(
        sum_column(WalletEntry.amount_satang, ~is_in_period).label("opening_satang"),
        sum_column(WalletEntry.bonus_satang, is_in_period).label("bonus_satang"),
        sum_column(WalletEntry.amount_satang).label("closing_satang"),
        *movements,
    ).where(WalletEntry.store_id == store_id, settled_at < params.interval.end)
    return WalletStatement.model_validate((await transaction.session.exec(statement)).one())
