from datetime import timedelta

import pytest
from icalendar import Calendar

from tests.booking_helpers import run_action
from tests.factories import update_branch
from tests.helpers import parse_time


@pytest.fixture
def download_event(anonymous_client, customer_client, booking):
    async def send_requests():
        file = await run_action(customer_client, booking, "calendar-file")
        response = await anonymous_client.get(file["url"])
        assert response.headers["content-type"].startswith("text/calendar")
        [event] = Calendar.from_ical(response.content).walk("VEVENT")
        return event

    return send_requests


async def test_event_describes_booking(download_event):
    event = await download_event()

    assert event["summary"] == "ตัดผม · ใบเตย แฮร์สตูดิโอ"
    assert (event.start, event.end) == (parse_time("14:00"), parse_time("15:00"))


async def test_event_has_both_alarms(download_event):
    event = await download_event()

    triggers = [alarm["trigger"].dt for alarm in event.walk("VALARM")]
    assert triggers == [timedelta(hours=-24), timedelta(hours=-1)]


async def test_address_with_separators_stays_text(owner_client, branch, download_event):
    await update_branch(owner_client, branch, address="55, ชั้น 2; ห้อง 3\nEND:VEVENT")

    assert (await download_event())["location"] == "สาขาทองหล่อ 55, ชั้น 2; ห้อง 3\nEND:VEVENT"
