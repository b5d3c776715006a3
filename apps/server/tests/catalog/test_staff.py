import pytest

from tests.booking_helpers import create_time_off
from tests.factories import create_branch, create_service, create_store, update_staff
from tests.helpers import encode_image, get_error, parse_time


@pytest.fixture
def time_off_url(branch, staff):
    return f"/branches/{branch['id']}/staff/{staff['id']}/time-off"


async def test_staff_has_portfolio(owner_client, staff):
    photo = (await owner_client.upload_file(encode_image())).json()

    updated_staff = await update_staff(owner_client, staff, photoKeys=[photo["key"]])

    assert [image["key"] for image in updated_staff["photos"]] == [photo["key"]]


async def test_service_of_another_store_is_refused(owner_client, other_client, branch):
    other_service = await create_service(other_client, await create_store(other_client))
    body = {"name": "ช่างเอก", "serviceIds": [other_service["id"]]}

    response = await owner_client.post(f"/branches/{branch['id']}/staff", json=body)

    assert get_error(response) == (422, "validation_failed")


async def test_staff_of_another_branch_is_not_found(other_client, staff):
    other_branch = await create_branch(other_client, await create_store(other_client))
    url = f"/branches/{other_branch['id']}/staff/{staff['id']}"

    assert get_error(await other_client.put(url, json=staff)) == (404, "not_found")


async def test_only_working_weekdays_have_slots(owner_client, staff, list_slot_times):
    await update_staff(owner_client, staff, workingWeekdays=[6])

    assert await list_slot_times("2027-01-15") == []
    assert len(await list_slot_times("2027-01-16")) == 15


async def test_deactivated_staff_has_no_slots(owner_client, staff, list_slot_times):
    await update_staff(owner_client, staff, active=False)

    assert await list_slot_times() == []


async def test_time_off_removes_overlapping_slots(owner_client, staff, list_slot_times):
    await create_time_off(owner_client, staff, "11:00", "17:00")

    assert await list_slot_times() == ["10:00", "17:00"]


async def test_deleted_time_off_restores_slots(owner_client, staff, time_off_url, list_slot_times):
    time_off = await create_time_off(owner_client, staff, "11:00", "17:00")

    await owner_client.delete(f"{time_off_url}/{time_off['id']}")

    assert len(await list_slot_times()) == 15


async def test_ended_time_off_is_not_listed(owner_client, branch, staff):
    await create_time_off(owner_client, staff, "08:00", "09:00")
    current_time_off = await create_time_off(owner_client, staff, "08:00", "12:00")

    assert await owner_client.get_json(f"/branches/{branch['id']}/time-off") == [current_time_off]


async def test_empty_time_off_is_refused(owner_client, time_off_url):
    body = {"start": parse_time("12:00"), "end": parse_time("12:00")}

    assert get_error(await owner_client.post(time_off_url, json=body)) == (422, "validation_failed")
