from uuid import uuid4

from tests.helpers import get_error


async def test_favourite_added_twice_is_listed_once(follower_client, store, favourite_url):
    response = await follower_client.put(favourite_url)

    assert response.status_code == 204
    assert await follower_client.get_json("/me/favourites") == [store["id"]]


async def test_removal_affects_only_own_favourite(
    follower_client, other_client, store, favourite_url
):
    await other_client.put(favourite_url)

    await follower_client.delete(favourite_url)

    assert await follower_client.get_json("/me/favourites") == []
    assert await other_client.get_json("/me/favourites") == [store["id"]]


async def test_favourite_store_has_a_card(follower_client, branch, staff):
    [card] = await follower_client.get_json("/discovery/favourites")

    assert card["branchId"] == branch["id"]


async def test_operator_sees_follower_count(follower_client, staff_client, store):
    assert await staff_client.get_json(f"/stores/{store['id']}/follower-count") == {"count": 1}


async def test_follower_is_not_listed_as_store_customer(follower_client, owner_client, store):
    assert (await owner_client.get_json(f"/stores/{store['id']}/customers"))["items"] == []


async def test_favourite_requires_sign_in(anonymous_client, favourite_url):
    assert get_error(await anonymous_client.put(favourite_url)) == (401, "unauthenticated")


async def test_unknown_store_is_refused(customer_client):
    assert get_error(await customer_client.put(f"/me/favourites/{uuid4()}")) == (404, "not_found")
