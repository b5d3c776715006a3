import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories import create_store


async def test_acknowledgement_is_stored_message(customer_chat):
    message = await customer_chat.send_message("ว่างไหมคะ")

    assert (message["side"], message["senderName"]) == ("customer", "มะลิ")
    assert (await customer_chat.list_messages())["items"] == [message]


async def test_every_operator_receives_customer_message(customer_chat, owner_chat, staff_chat):
    message = await customer_chat.send_message("ว่างไหมคะ")

    expected_events = [message | {"storeName": "ใบเตย แฮร์สตูดิโอ"}]
    assert await owner_chat.socket.list_received_payloads("message:new") == expected_events
    assert await staff_chat.socket.list_received_payloads("message:new") == expected_events


async def test_customer_receives_store_message(booking, customer_chat, staff_chat):
    await staff_chat.send_message("ว่างค่ะ")

    event = await customer_chat.socket.wait_for_event("message:new")
    assert (event["side"], event["senderName"], event["text"]) == ("store", "ฝน", "ว่างค่ะ")


async def test_second_device_of_sender_receives_message(customer_chat, connect_socket):
    second_socket = await connect_socket(customer_chat.client.token)

    await customer_chat.send_message("ว่างไหมคะ")

    assert (await second_socket.wait_for_event("message:new"))["text"] == "ว่างไหมคะ"


async def test_events_arrive_in_sending_order(customer_chat, owner_chat):
    await customer_chat.send_messages("1", "2", "3")

    events = await owner_chat.socket.list_received_payloads("message:new")
    assert [event["text"] for event in events] == ["1", "2", "3"]


async def test_repeat_after_reconnection_returns_first_message(customer_chat, connect_socket):
    message = await customer_chat.send_message("ครั้งแรก")
    await customer_chat.socket.disconnect()
    customer_chat.socket = await connect_socket(customer_chat.client.token)

    repeat = await customer_chat.send_message("ครั้งที่สอง", requestId=message["requestId"])

    assert repeat == message
    assert await customer_chat.list_texts() == ["ครั้งแรก"]


async def test_simultaneous_repeats_deliver_one_message(customer_chat, owner_chat):
    request_id = str(uuid4())

    await asyncio.gather(
        customer_chat.send_message("สวัสดี", requestId=request_id),
        customer_chat.send_message("สวัสดี", requestId=request_id),
    )

    assert await owner_chat.list_texts() == ["สวัสดี"]
    assert len(await owner_chat.socket.list_received_payloads("message:new")) == 1


async def test_request_id_is_unique_across_conversations(customer_chat, other_client):
    other_store = await create_store(other_client)
    request_id = str(uuid4())

    first, second = await asyncio.gather(
        customer_chat.send_message("สวัสดี", requestId=request_id),
        customer_chat.send_message("สวัสดี", requestId=request_id, storeId=other_store["id"]),
    )

    assert first == second


@pytest.mark.parametrize(
    "text",
    ["ก" * 2000, "<b>100%</b> 'x' \\ 💇‍♀️", "บรรทัดแรก\nบรรทัดที่สอง"],
    ids=["at_limit", "markup", "multiline"],
)
async def test_text_is_stored_unchanged(customer_chat, text):
    await customer_chat.send_message(text)

    assert await customer_chat.list_texts() == [text]


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"text": "ก" * 2001}, id="over_limit"),
        pytest.param({"text": " \n "}, id="blank"),
        pytest.param({"text": "\u200b\n\u200b"}, id="blank_with_zero_width_spaces"),
        pytest.param({"text": "a\x00b"}, id="nul"),
        pytest.param({"text": "a\ud83d"}, id="lone_surrogate"),
        pytest.param({}, id="no_content"),
        pytest.param({"text": "a", "fileKey": str(uuid4())}, id="text_and_file"),
        pytest.param({"text": "a", "requestId": None}, id="no_request_id"),
    ],
)
async def test_invalid_message_is_refused(customer_chat, fields):
    acknowledgement = await customer_chat.request_send(**fields)

    assert acknowledgement["error"]["code"] == "validation_failed"


async def test_message_to_unknown_store_is_refused(customer_chat):
    acknowledgement = await customer_chat.request_send("สวัสดี", storeId=str(uuid4()))

    assert acknowledgement["error"]["code"] == "not_found"


@pytest.fixture
async def sixty_messages(customer_chat):
    return await customer_chat.send_messages(*["สวัสดี"] * 60)


async def test_sixty_first_message_in_a_minute_is_refused(customer_chat, sixty_messages):
    acknowledgement = await customer_chat.request_send("อีกครั้ง")

    assert acknowledgement["error"] == {
        "code": "message_rate_limited",
        "message": "the limit is 60 messages a minute per user",
    }


async def test_rate_limit_ends_after_a_minute(customer_chat, clock, sixty_messages):
    clock.advance_time(timedelta(minutes=1))

    assert (await customer_chat.send_message("อีกครั้ง"))["text"] == "อีกครั้ง"


async def test_repeat_is_acknowledged_at_rate_limit(customer_chat, sixty_messages):
    last_message = sixty_messages[-1]

    repeat = await customer_chat.send_message("สวัสดี", requestId=last_message["requestId"])

    assert repeat == last_message
