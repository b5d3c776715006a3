from uuid import uuid4

import pytest

from tests.factories import (
    create_branch,
    create_service,
    create_staff,
    create_store,
    update_branch,
)
from tests.helpers import get_error


@pytest.fixture
def shop_url(store):
    return f"/discovery/stores/{store['id']}"


def list_ids(rows):
    return [row["id"] for row in rows]


async def test_shop_is_readable_without_sign_in(
    anonymous_client, shop_url, store, service, staff, promotion
):
    shop = await anonymous_client.get_json(shop_url)

    assert (shop["store"], shop["staff"], shop["promotions"]) == (store, [staff], [promotion])
    assert shop["branches"][0]["serviceIds"] == [service["id"]]


async def test_nearest_branch_is_first(anonymous_client, owner_client, shop_url, store, branch):
    await create_branch(owner_client, store, lat=13.74)

    shop = await anonymous_client.get_json(shop_url, lat=13.74, lng=100.58)

    assert [branch["distanceMeters"] for branch in shop["branches"]] == [0, 1112]


async def test_inactive_service_and_staff_are_hidden(
    anonymous_client, owner_client, shop_url, store, branch, service, staff
):
    await create_service(owner_client, store, active=False)
    await create_staff(owner_client, branch, service, active=False)

    shop = await anonymous_client.get_json(shop_url)

    assert (list_ids(shop["services"]), list_ids(shop["staff"])) == ([service["id"]], [staff["id"]])


async def test_inactive_branch_is_hidden_with_its_staff(
    anonymous_client, owner_client, shop_url, branch, staff
):
    await update_branch(owner_client, branch, active=False)

    shop = await anonymous_client.get_json(shop_url)

    assert (shop["branches"], shop["staff"]) == ([], [])


async def test_unknown_shop_is_not_found(anonymous_client):
    response = await anonymous_client.get(f"/discovery/stores/{uuid4()}")

    assert get_error(response) == (404, "not_found")


async def test_comparison_lists_offers_in_requested_order(
    anonymous_client, other_client, branch, service, staff, promotion
):
    other_store = await create_store(other_client)
    other_branch = await create_branch(other_client, other_store)
    other_service = await create_service(other_client, other_store)
    await create_staff(other_client, other_branch, other_service)

    first, second = await anonymous_client.get_json(
        "/discovery/comparison", branchIds=[other_branch["id"], branch["id"]]
    )

    assert (list_ids(first["services"]), first["promotions"]) == ([other_service["id"]], [])
    assert (list_ids(second["services"]), second["promotions"]) == ([service["id"]], [promotion])


@pytest.mark.parametrize("branch_count", [1, 4])
async def test_comparison_takes_two_or_three_branches(anonymous_client, branch_count):
    params = {"branchIds": [uuid4()] * branch_count}

    response = await anonymous_client.get("/discovery/comparison", params=params)

    assert get_error(response) == (422, "validation_failed")
