import pytest

from tests.booking_helpers import revoke_staff_role
from tests.chat.helpers import open_chat
from tests.helpers import get_error


async def test_other_customer_receives_no_events(customer_chat, owner_chat, other_chat):
    await owner_chat.mark_read(await customer_chat.send_message("สวัสดี"))

    assert await other_chat.socket.list_received_payloads("message:new") == []
    assert await other_chat.socket.list_received_payloads("message:read") == []


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "messages"), ("GET", "header"), ("POST", "read")]
)
async def test_other_customer_cannot_open_conversation(customer_chat, other_client, method, path):
    body = {"lastMessageId": (await customer_chat.send_message("สวัสดี"))["id"]}

    response = await other_client.request(method, f"{customer_chat.url}/{path}", json=body)

    assert get_error(response) == (403, "forbidden")


async def test_other_customer_cannot_write_in_conversation(customer_chat, other_chat):
    acknowledgement = await other_chat.request_send("สวัสดี", customerId=customer_chat.customer_id)

    assert acknowledgement["error"]["code"] == "forbidden"


async def test_customer_cannot_list_store_inbox(customer_client, store):
    response = await customer_client.get(f"/stores/{store['id']}/conversations")

    assert get_error(response) == (403, "forbidden")


async def test_store_cannot_write_to_user_who_is_not_its_customer(owner_chat):
    assert (await owner_chat.request_send("สวัสดี"))["error"]["code"] == "not_found"


async def test_store_cannot_read_header_of_user_who_is_not_its_customer(owner_client, owner_chat):
    assert get_error(await owner_client.get(f"{owner_chat.url}/header")) == (404, "not_found")


@pytest.fixture
async def revoked_chat(connect_socket, owner_client, staff_client, customer_client, store):
    """Its socket was opened before the staff role was revoked."""
    chat = await open_chat(connect_socket, staff_client, store, customer_client)
    await revoke_staff_role(owner_client, store, staff_client)
    return chat


async def test_revoked_staff_receives_no_message(customer_chat, revoked_chat):
    await customer_chat.send_message("สวัสดี")

    assert await revoked_chat.socket.list_received_payloads("message:new") == []


async def test_revoked_staff_cannot_send(booking, revoked_chat):
    assert (await revoked_chat.request_send("สวัสดี"))["error"]["code"] == "forbidden"
