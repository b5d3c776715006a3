from datetime import timedelta

from tests.chat.helpers import open_chat


async def test_new_conversation_has_no_messages(customer_chat, other_chat):
    await other_chat.send_message("สวัสดี")

    assert await customer_chat.list_messages() == {"items": [], "nextCursor": None}


async def test_messages_of_both_sides_are_listed_newest_first(customer_chat, owner_chat):
    await customer_chat.send_message("1")
    await owner_chat.send_message("2")
    await customer_chat.send_message("3")

    assert await owner_chat.list_texts() == ["3", "2", "1"]


async def test_new_message_does_not_shift_older_page(customer_chat):
    await customer_chat.send_messages("1", "2", "3", "4")
    first_page = await customer_chat.list_messages(limit=2)

    await customer_chat.send_message("5")

    assert await customer_chat.list_texts(cursor=first_page["nextCursor"]) == ["2", "1"]


async def test_chat_list_summarizes_last_message(customer_client, customer_chat, owner_chat):
    await customer_chat.send_message("ว่างไหมคะ")
    await owner_chat.send_messages("ว่างค่ะ", "มาได้เลย")

    [conversation] = (await customer_client.get_json("/me/conversations"))["items"]

    assert conversation["store"]["name"] == "ใบเตย แฮร์สตูดิโอ"
    assert (conversation["lastSide"], conversation["lastText"]) == ("store", "มาได้เลย")
    assert conversation["unreadCount"] == 2


async def test_inbox_pages_by_latest_message(owner_client, store, clock, customer_chat, other_chat):
    await customer_chat.send_message("1")
    await other_chat.send_message("2")
    clock.advance_time(timedelta(seconds=1))
    await customer_chat.send_message("3")
    url = f"/stores/{store['id']}/conversations"

    first_page = await owner_client.get_json(url, limit=1)
    second_page = await owner_client.get_json(url, cursor=first_page["nextCursor"])

    conversations = first_page["items"] + second_page["items"]
    assert [item["customerName"] for item in conversations] == ["มะลิ", "แพร"]


async def test_operator_own_conversation_is_unread_for_colleagues_only(
    connect_socket, owner_client, staff_client, store
):
    own_chat = await open_chat(connect_socket, owner_client, store, owner_client)
    url = f"/stores/{store['id']}/conversations/unread-count"

    await own_chat.send_message("ทดสอบ")

    assert await owner_client.get_json(url) == {"count": 0}
    assert await staff_client.get_json(url) == {"count": 1}


async def test_customer_header_has_branch_phone(customer_client, branch, customer_chat):
    header = await customer_client.get_json(f"{customer_chat.url}/header")

    assert header["contactPhone"] == "+6621234567"


async def test_operator_header_has_customer_phone(owner_client, booking, owner_chat):
    header = await owner_client.get_json(f"{owner_chat.url}/header")

    assert (header["customerName"], header["contactPhone"]) == ("มะลิ", "+66812345678")
