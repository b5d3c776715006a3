import pytest

from tests.booking_helpers import run_action
from tests.notification_helpers import list_push_titles

INBOX_URL = "/me/notifications"
ALL_OFF = {"reminders": False, "queue": False, "promos": False}


@pytest.fixture
async def notifications(owner_client, customer_client, booking):
    """The customer's two unread notifications, newest first."""
    await run_action(owner_client, booking, "check-in")
    await run_action(owner_client, booking, "call")
    return (await customer_client.get_json(INBOX_URL))["items"]


async def count_unread_notifications(client):
    return (await client.get_json(f"{INBOX_URL}/unread-count"))["count"]


async def test_inbox_pages_newest_first(customer_client, notifications):
    first_page = await customer_client.get_json(INBOX_URL, limit=1)
    last_page = await customer_client.get_json(INBOX_URL, cursor=first_page["nextCursor"])

    assert [item["title"] for item in first_page["items"]] == ["ถึงคิวของคุณแล้ว เชิญคิวที่ 1"]
    assert [item["title"] for item in last_page["items"]] == ["เช็กอินแล้ว คุณได้คิวที่ 1"]
    assert last_page["nextCursor"] is None


async def test_notification_identifies_booking(booking, notifications):
    assert notifications[0]["body"] == "ใบเตย แฮร์สตูดิโอ · ตัดผม\n15 ม.ค. 14:00 น. · สาขาทองหล่อ"
    assert notifications[0]["subject"]["bookingId"] == booking["id"]


async def test_marking_one_leaves_other_unread(customer_client, notifications):
    await customer_client.post_json(f"{INBOX_URL}/read", notificationId=notifications[0]["id"])

    assert await count_unread_notifications(customer_client) == 1


async def test_marking_all_affects_only_own_inbox(owner_client, customer_client, notifications):
    await customer_client.post_json(f"{INBOX_URL}/read")

    assert (
        await count_unread_notifications(customer_client),
        await count_unread_notifications(owner_client),
    ) == (0, 1)


async def test_another_user_cannot_mark_notification(customer_client, other_client, notifications):
    await other_client.post_json(f"{INBOX_URL}/read", notificationId=notifications[0]["id"])

    assert await count_unread_notifications(customer_client) == 2


async def test_inbox_omits_notifications_of_other_users(other_client, notifications):
    assert await other_client.get_json(INBOX_URL) == {"items": [], "nextCursor": None}


async def test_push_over_socket_equals_inbox_row(
    owner_client, customer_client, booking, connect_socket
):
    socket = await connect_socket(customer_client.token)

    await run_action(owner_client, booking, "check-in")

    push = await socket.wait_for_event("notification:new")
    assert [push] == (await customer_client.get_json(INBOX_URL))["items"]


async def test_new_booking_notifies_every_operator(context, owner_client, staff_client, booking):
    assert list_push_titles(context, owner_client, "store_booking") == ["มีการจองใหม่"]
    assert list_push_titles(context, staff_client, "store_booking") == ["มีการจองใหม่"]


async def test_preferences_are_on_by_default(customer_client):
    preferences = await customer_client.get_json(f"{INBOX_URL}/preferences")

    assert preferences == {"reminders": True, "queue": True, "promos": True}


async def test_latest_preferences_are_stored(customer_client):
    await customer_client.put(f"{INBOX_URL}/preferences", json=ALL_OFF | {"queue": True})
    await customer_client.put(f"{INBOX_URL}/preferences", json=ALL_OFF)

    assert await customer_client.get_json(f"{INBOX_URL}/preferences") == ALL_OFF


async def test_queue_preference_stops_queue_notifications(owner_client, customer_client, booking):
    await customer_client.put(f"{INBOX_URL}/preferences", json=ALL_OFF)

    await run_action(owner_client, booking, "check-in")

    assert await count_unread_notifications(customer_client) == 0


async def test_store_cancellation_ignores_preferences(
    context, owner_client, customer_client, booking
):
    await customer_client.put(f"{INBOX_URL}/preferences", json=ALL_OFF)

    await run_action(owner_client, booking, "cancel-by-store", reason="ไฟดับ")

    assert list_push_titles(context, customer_client, "booking") == ["ร้านยกเลิกการจอง"]
