import asyncio


async def count_store_unread_messages(chat):
    url = f"/stores/{chat.store_id}/conversations/unread-count"
    return (await chat.client.get_json(url))["count"]


async def count_customer_unread_messages(chat):
    return (await chat.client.get_json("/me/conversations/unread-count"))["count"]


async def test_store_unread_count_sums_conversations(customer_chat, other_chat, owner_chat):
    await customer_chat.send_messages("1", "2")
    await other_chat.send_message("3")

    assert await count_store_unread_messages(owner_chat) == 3


async def test_receipt_leaves_later_messages_unread(customer_chat, owner_chat):
    first_message, _ = await customer_chat.send_messages("1", "2")

    await owner_chat.mark_read(first_message)

    messages = (await customer_chat.list_messages())["items"]
    assert [message["readAt"] for message in messages] == [None, "2027-01-15T02:00:00Z"]
    assert await count_store_unread_messages(owner_chat) == 1


async def test_receipt_clears_only_reader_unread_count(customer_chat, owner_chat):
    await customer_chat.send_message("ว่างไหมคะ")
    reply = await owner_chat.send_message("ว่างค่ะ")

    await customer_chat.mark_read(reply)

    assert await count_customer_unread_messages(customer_chat) == 0
    assert await count_store_unread_messages(owner_chat) == 1


async def test_sender_receives_read_event(customer_chat, owner_chat):
    message = await customer_chat.send_message("สวัสดี")

    await owner_chat.mark_read(message)

    assert await customer_chat.socket.wait_for_event("message:read") == {
        "storeId": customer_chat.store_id,
        "customerId": customer_chat.customer_id,
        "readerSide": "store",
        "lastMessageId": message["id"],
        "readAt": "2027-01-15T02:00:00Z",
    }


async def test_simultaneous_receipts_count_once(customer_chat, owner_chat, staff_chat):
    message = await customer_chat.send_message("สวัสดี")

    await asyncio.gather(owner_chat.mark_read(message), staff_chat.mark_read(message))

    assert await count_store_unread_messages(owner_chat) == 0
    assert len(await customer_chat.socket.list_received_payloads("message:read")) == 1


async def test_receipt_does_not_affect_other_conversation(customer_chat, other_chat, owner_chat):
    await other_chat.send_message("1")

    await owner_chat.mark_read(await customer_chat.send_message("2"))

    assert await count_store_unread_messages(owner_chat) == 1
