from uuid import UUID, uuid4

import pytest

from tamnat.catalog import service as catalog_service
from tamnat.catalog.schemas import ServiceWrite
from tamnat.stores.service import get_branch
from tamnat.transaction import begin_transaction
from tests.factories import SERVICE_BODY, create_service, create_store, update_service
from tests.helpers import get_error


async def get_setup(client, store):
    return await client.get_json(f"/stores/{store['id']}/setup")


@pytest.mark.parametrize(
    "fields",
    [
        {"name": ""},
        {"priceBaht": -1},
        {"priceBaht": 99.5},
        {"durationMin": 0},
        {"durationMin": 721},
        {"bufferMinutes": -5},
        {"bufferMinutes": 121},
        {"staffIds": [uuid4()]},
    ],
)
async def test_invalid_service_is_refused(owner_client, store, fields):
    url = f"/stores/{store['id']}/services"

    response = await owner_client.post(url, json=SERVICE_BODY | fields)

    assert get_error(response) == (422, "validation_failed")


async def test_branch_without_staff_is_not_bookable(owner_client, store, branch, service):
    assert (await get_setup(owner_client, store))["branches"][0]["isBookable"] is False


async def test_branch_with_qualified_staff_is_bookable(owner_client, store, staff):
    assert (await get_setup(owner_client, store))["branches"][0]["isBookable"] is True


async def test_new_service_is_assigned_to_given_staff(owner_client, store, service, staff):
    new_service = await create_service(owner_client, store, staffIds=[staff["id"]])

    [stored_staff] = (await get_setup(owner_client, store))["staff"]
    assert stored_staff["serviceIds"] == [service["id"], new_service["id"]]


@pytest.mark.parametrize(("staff_ids", "expected_service_count"), [(None, 1), ([], 0)])
async def test_only_given_staff_ids_replace_assignments(
    owner_client, store, service, staff, staff_ids, expected_service_count
):
    await update_service(owner_client, store, service, staffIds=staff_ids)

    [stored_staff] = (await get_setup(owner_client, store))["staff"]
    assert len(stored_staff["serviceIds"]) == expected_service_count


async def test_deactivated_service_stays_in_setup(owner_client, store, service):
    await update_service(owner_client, store, service, active=False)

    assert (await get_setup(owner_client, store))["services"] == [service | {"active": False}]


async def test_service_of_another_store_is_not_found(other_client, service):
    other_store = await create_store(other_client)
    url = f"/stores/{other_store['id']}/services/{service['id']}"

    assert get_error(await other_client.put(url, json=service)) == (404, "not_found")


async def test_overlapping_edits_leave_branch_bookable(
    context, owner_client, store, branch, service, staff
):
    async with begin_transaction(context) as transaction:
        stale_branch = await get_branch(transaction, UUID(branch["id"]))
        await update_service(owner_client, store, service, active=False)
        await catalog_service.create_service(
            transaction, stale_branch.store_id, ServiceWrite(**SERVICE_BODY, staffIds=[staff["id"]])
        )

    assert (await get_setup(owner_client, store))["branches"][0]["isBookable"] is True
