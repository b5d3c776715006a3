from datetime import date

import pytest

from tamnat.bookings.models import Booking
from tamnat.bookings.transitions import list_allowed_actions
from tests.booking_helpers import get_booking, request_action
from tests.helpers import get_error, parse_time

EXPECTED_ACTIONS_BY_STATUS = {
    "pending_deposit": "pay_deposit reschedule cancel move cancel_by_store",
    "confirmed": "prepay reschedule cancel check_in mark_no_show move cancel_by_store",
    "waiting": "cancel call complete move cancel_by_store",
    "called": "complete mark_no_show move cancel_by_store",
    "completed": "review",
    "cancelled": "",
    "no_show": "complete cancel_by_store",
}


@pytest.mark.parametrize(("status", "expected_actions"), EXPECTED_ACTIONS_BY_STATUS.items())
def test_status_determines_allowed_actions(status, expected_actions):
    booking = Booking(
        status=status, business_date=date(2027, 1, 15), start=parse_time("14:00"), price_satang=100
    )

    assert list_allowed_actions(booking, parse_time("14:30")) == expected_actions.split()


async def test_illegal_action_changes_nothing(owner_client, booking):
    response = await request_action(owner_client, booking, "call")

    assert get_error(response) == (409, "action_not_allowed")
    assert await get_booking(owner_client, booking) == booking
