import pytest

from tests.factories import create_service, update_service
from tests.helpers import format_time, get_error


@pytest.fixture
async def service(owner_client, store):
    return await create_service(owner_client, store, bufferMinutes=15)


async def test_buffer_separates_slots_from_booking(
    customer_client, create_booking, list_slot_times
):
    await create_booking(customer_client, "11:30")

    assert (await list_slot_times())[:2] == ["10:00", "13:00"]


async def test_start_inside_buffer_is_refused(other_client, booking, request_booking):
    assert get_error(await request_booking(other_client, "15:00")) == (409, "slot_taken")


async def test_buffer_may_run_past_closing(customer_client, request_booking):
    assert (await request_booking(customer_client, "17:00")).status_code == 201


async def test_buffer_is_hidden_from_customer(customer_client, store, booking):
    shop = await customer_client.get_json(f"/discovery/stores/{store['id']}")

    assert (format_time(booking["end"]), booking["durationMin"]) == ("15:00", 60)
    assert "bufferMinutes" not in booking | shop["services"][0]


async def test_booking_keeps_buffer_after_service_changes(
    owner_client, store, service, booking, list_slot_times
):
    await update_service(owner_client, store, service, bufferMinutes=0)

    assert "15:00" not in await list_slot_times()
