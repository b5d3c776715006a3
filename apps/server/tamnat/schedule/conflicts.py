"""Upcoming bookings that a change to hours, closed dates or staff has made impossible."""

from sqlalchemy import any_, exists, extract, func, literal
from sqlalchemy.dialects.postgresql import TSTZMULTIRANGE, TSTZRANGE, Range
from sqlmodel import and_, col, select

from tamnat.bookings.availability import BOOKING_WINDOW
from tamnat.bookings.models import IS_ACTIVE, Booking
from tamnat.bookings.schemas import BookingEntry
from tamnat.bookings.views import EARLIEST_FIRST, list_entries
from tamnat.catalog.models import Staff, TimeOff
from tamnat.clock import list_dates, to_bangkok_date
from tamnat.pagination import Page, PageParams
from tamnat.stores.hours import ONE_DAY
from tamnat.stores.models import Branch
from tamnat.transaction import Transaction

ACTIVE_IDS_QUERY = select(Booking.id).join(Staff).where(IS_ACTIVE).correlate(None)
BOOKING_RANGE = func.tstzrange(Booking.start, Booking.end, type_=TSTZRANGE)
IS_STAFF_AVAILABLE = and_(
    col(Staff.active),
    col(Booking.service_id) == any_(col(Staff.service_ids)),
    extract("isodow", col(Booking.business_date)) == any_(col(Staff.working_weekdays)),
    ~exists().where(
        col(TimeOff.staff_id) == Booking.staff_id,
        col(TimeOff.start) < Booking.end,
        col(TimeOff.end) > Booking.start,
    ),
)


async def list_conflicts(
    transaction: Transaction, branch: Branch, params: PageParams
) -> Page[BookingEntry]:
    today = to_bangkok_date(transaction.now)
    open_ranges = [
        Range(interval.start, interval.end)
        for business_date in list_dates(today - ONE_DAY, today + BOOKING_WINDOW)
        for interval in branch.calendar.list_open_intervals(business_date)
    ]
    is_within_hours = BOOKING_RANGE.contained_by(literal(open_ranges, TSTZMULTIRANGE))
    # Every upcoming booking is checked from an index, and only the page's rows are fetched.
    conflict_ids = ACTIVE_IDS_QUERY.where(
        Staff.branch_id == branch.id,
        Booking.end > transaction.now,
        ~and_(is_within_hours, IS_STAFF_AVAILABLE),
    )
    page_ids = EARLIEST_FIRST.select_page(conflict_ids, params)
    entries = await list_entries(transaction, col(Booking.id).in_(page_ids))
    return EARLIEST_FIRST.build_page(entries, params)
