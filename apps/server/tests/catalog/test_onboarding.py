URL = "/me/unfinished-store"


async def test_store_without_staff_is_unfinished(owner_client, store, branch, service):
    assert (await owner_client.get_json(URL))["id"] == store["id"]


async def test_store_with_staff_is_finished(owner_client, staff):
    assert await owner_client.get_json(URL) is None


async def test_unfinished_store_is_not_returned_to_staff_role(staff_client):
    assert await staff_client.get_json(URL) is None


async def test_unfinished_store_is_not_returned_to_another_user(other_client, store):
    assert await other_client.get_json(URL) is None
