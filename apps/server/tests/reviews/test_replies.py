import pytest

from tests.factories import create_store
from tests.helpers import get_error


@pytest.fixture
def reply_url(store, review):
    return f"/stores/{store['id']}/reviews/{review['id']}/reply"


async def test_latest_reply_is_listed(owner_client, staff_client, reply_url, list_reviews):
    await owner_client.put(reply_url, json={"text": "ขอบคุณ"})

    await staff_client.put(reply_url, json={"text": "ขอบคุณค่ะ"})

    assert (await list_reviews())["items"][0]["reply"] == "ขอบคุณค่ะ"


async def test_only_first_reply_notifies_author(context, owner_client, customer_client, reply_url):
    context.push_service.pushes.clear()

    await owner_client.put(reply_url, json={"text": "ขอบคุณ"})
    await owner_client.put(reply_url, json={"text": "ขอบคุณค่ะ"})

    [(user_id, notification)] = context.push_service.pushes
    assert (user_id, notification["kind"]) == (customer_client.user.id, "review_reply")


async def test_reply_to_deleted_author_sends_no_notification(
    context, owner_client, customer_client, reply_url
):
    await customer_client.post_json("/me/deletion")
    context.push_service.pushes.clear()

    response = await owner_client.put(reply_url, json={"text": "ขอบคุณค่ะ"})

    assert (response.status_code, context.push_service.pushes) == (200, [])


async def test_blank_reply_is_refused(owner_client, reply_url):
    response = await owner_client.put(reply_url, json={"text": " "})

    assert get_error(response) == (422, "validation_failed")


async def test_customer_cannot_reply(customer_client, reply_url):
    response = await customer_client.put(reply_url, json={"text": "ขอบคุณค่ะ"})

    assert get_error(response) == (403, "forbidden")


async def test_another_store_cannot_reply(other_client, review):
    other_store = await create_store(other_client)
    url = f"/stores/{other_store['id']}/reviews/{review['id']}/reply"

    assert get_error(await other_client.put(url, json={"text": "ขอบคุณค่ะ"})) == (404, "not_found")
