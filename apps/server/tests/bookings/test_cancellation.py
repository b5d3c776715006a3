from tests.booking_helpers import request_action, run_action
from tests.helpers import get_error
from tests.notification_helpers import list_push_titles, list_pushes


async def test_cancellation_frees_slot(customer_client, booking, list_slot_times):
    await run_action(customer_client, booking, "cancel")

    assert "14:00" in await list_slot_times()


async def test_cancelled_booking_is_listed_as_past(customer_client, booking):
    await run_action(customer_client, booking, "cancel")

    [past_booking] = (await customer_client.get_json("/me/bookings", isUpcoming=False))["items"]
    assert (past_booking["status"], past_booking["cancellationCause"]) == ("cancelled", "customer")
    assert (await customer_client.get_json("/me/bookings"))["items"] == []


async def test_repeated_cancellation_notifies_operators_once(
    context, customer_client, booking, staff_client
):
    await run_action(customer_client, booking, "cancel")
    await run_action(customer_client, booking, "cancel")

    assert list_push_titles(context, staff_client, "store_booking") == ["ลูกค้ายกเลิกการจอง"]


async def test_store_cancellation_requires_reason(owner_client, booking):
    response = await request_action(owner_client, booking, "cancel-by-store", reason=" ")

    assert get_error(response) == (422, "validation_failed")


async def test_store_cancellation_gives_customer_its_reason(
    context, owner_client, customer_client, booking
):
    cancelled_booking = await run_action(owner_client, booking, "cancel-by-store", reason="ช่างป่วย")

    [push] = list_pushes(context, customer_client, "booking")
    assert cancelled_booking["cancellationReason"] == "ช่างป่วย"
    assert "เหตุผล: ช่างป่วย" in push["body"]
