from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from tamnat.reports.sales import sum_column
from tamnat.reports.schemas import ReportParams, WalletStatement
from tamnat.transaction import Transaction
from tamnat.wallet.models import WalletEntry, WalletEntryType

IS_IN_PERIOD = col(WalletEntry.settled_at) >= bindparam("start")
AMOUNT_BEFORE_BONUS = WalletEntry.amount_satang - WalletEntry.bonus_satang
MOVEMENT_COLUMNS = [
    sum_column(AMOUNT_BEFORE_BONUS, IS_IN_PERIOD, WalletEntry.type == entry_type).label(
        f"{entry_type}_satang"
    )
    for entry_type in WalletEntryType
]
STATEMENT_QUERY = select(
    sum_column(WalletEntry.amount_satang, ~IS_IN_PERIOD).label("opening_satang"),
    sum_column(WalletEntry.bonus_satang, IS_IN_PERIOD).label("bonus_satang"),
    sum_column(WalletEntry.amount_satang).label("closing_satang"),
    *MOVEMENT_COLUMNS,
).where(
    WalletEntry.store_id == bindparam("store_id"), col(WalletEntry.settled_at) < bindparam("end")
)


async def get_wallet_statement(
    transaction: Transaction, store_id: UUID, params: ReportParams
) -> WalletStatement:
    """A wallet belongs to the whole store, so `params.branch_id` does not apply."""
    rows = await transaction.session.exec(
        STATEMENT_QUERY, params={"store_id": store_id, **params.interval._asdict()}
    )
    return WalletStatement.model_validate(rows.one())
