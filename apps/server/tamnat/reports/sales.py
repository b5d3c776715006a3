"""Sales and booking figures, by business date."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import func
from sqlmodel import and_, col, select

from tamnat.bookings.models import Booking, BookingStatus, CancellationCause, CounterMethod, Receipt
from tamnat.catalog.models import Service, Staff
from tamnat.clock import list_dates
from tamnat.reports.schemas import (
    DailyTotals,
    Overview,
    ReportParams,
    SalesBreakdown,
    SalesByMethod,
    SalesGroup,
    Totals,
)
from tamnat.transaction import Transaction


def sum_column(column: Any, *conditions: Any) -> Any:
    return func.coalesce(func.sum(column).filter(*conditions), 0)


def count_status(status: BookingStatus) -> Any:
    return func.count().filter(col(Booking.status) == status)


DAILY_BOOKING_COLUMNS: list[Any] = [
    col(Booking.business_date).label("date"),
    func.count().label("booking_count"),
    count_status(BookingStatus.COMPLETED).label("completed_count"),
    count_status(BookingStatus.CANCELLED).label("cancelled_count"),
    count_status(BookingStatus.NO_SHOW).label("no_show_count"),
    sum_column(Booking.forfeited_satang).label("forfeited_satang"),
]
DAILY_BOOKINGS_QUERY: Any = (
    select(*DAILY_BOOKING_COLUMNS)
    .where(col(Booking.cancellation_cause).is_distinct_from(CancellationCause.HOLD_EXPIRED))
    .group_by(col(Booking.business_date))
)
DAILY_SALES_QUERY: Any = select(
    col(Receipt.business_date).label("date"),
    sum_column(Receipt.paid_satang).label("sales_satang"),
    sum_column(Receipt.discount_satang).label("discount_satang"),
).group_by(col(Receipt.business_date))

SALES_BY_METHOD_QUERY = select(
    sum_column(Receipt.paid_satang - Receipt.counter_satang).label("wallet_satang"),
    *(
        sum_column(Receipt.counter_satang, Receipt.counter_method == method).label(
            f"{method}_satang"
        )
        for method in CounterMethod
    ),
)


def match_period(
    model: type[Booking | Receipt],
    store_id: UUID,
    params: ReportParams,
    first_date: date | None = None,
) -> Any:
    """Builds the condition for rows in the period, or from an earlier `first_date`."""
    condition = and_(
        model.store_id == store_id,
        col(model.business_date).between(first_date or params.first_date, params.last_date),
    )
    return and_(condition, model.branch_id == params.branch_id) if params.branch_id else condition


def sum_totals(days: Sequence[DailyTotals]) -> Totals:
    return Totals(**{name: sum(getattr(day, name) for day in days) for name in Totals.model_fields})


async def load_daily_totals(
    transaction: Transaction, store_id: UUID, params: ReportParams
) -> dict[date, DailyTotals]:
    """Covers the period and the one of the same length before it."""
    fields_by_date: dict[date, dict[str, Any]] = defaultdict(dict)
    for model, query in ((Booking, DAILY_BOOKINGS_QUERY), (Receipt, DAILY_SALES_QUERY)):
        condition = match_period(model, store_id, params, params.first_date - params.length)
        for row in await transaction.session.exec(query.where(condition)):
            fields_by_date[row.date] |= row._asdict()
    return {key: DailyTotals(**fields) for key, fields in fields_by_date.items()}


async def get_overview(transaction: Transaction, store_id: UUID, params: ReportParams) -> Overview:
    days_by_date = await load_daily_totals(transaction, store_id, params)
    days = [
        days_by_date.get(business_date, DailyTotals(date=business_date))
        for business_date in list_dates(params.first_date, params.last_date)
    ]
    previous_days = [day for day in days_by_date.values() if day.date < params.first_date]
    return Overview(totals=sum_totals(days), previous_totals=sum_totals(previous_days), days=days)


async def group_sales(
    transaction: Transaction, condition: Any, model: type[Service | Staff], foreign_key: Any
) -> list[SalesGroup]:
    groups = (
        select(
            foreign_key.label("id"),
            func.count().label("completed_count"),
            func.sum(Receipt.paid_satang).label("sales_satang"),
        )
        .where(condition)
        .group_by(foreign_key)
        .subquery()
    )
    # With a join, PostgreSQL overestimates the number of groups and scans all of `model`.
    name = select(model.name).where(model.id == groups.c.id).scalar_subquery().label("name")
    statement = select(name, *groups.c).order_by(groups.c.sales_satang.desc(), name)
    return [SalesGroup.model_validate(row) for row in await transaction.session.exec(statement)]


async def get_breakdown(
    transaction: Transaction, store_id: UUID, params: ReportParams
) -> SalesBreakdown:
    condition = match_period(Receipt, store_id, params)
    method_rows = await transaction.session.exec(SALES_BY_METHOD_QUERY.where(condition))
    return SalesBreakdown(
        by_service=await group_sales(transaction, condition, Service, Receipt.service_id),
        by_staff=await group_sales(transaction, condition, Staff, Receipt.staff_id),
        by_method=SalesByMethod.model_validate(method_rows.one()),
    )
