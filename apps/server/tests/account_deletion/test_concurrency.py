import asyncio
from uuid import uuid4

from tamnat.account_deletion.service import delete_personal_data
from tamnat.bookings.creation import create_booking
from tamnat.bookings.schemas import BookingCreate
from tamnat.transaction import begin_transaction
from tests.account_deletion.helpers import list_tables_containing
from tests.chat.helpers import open_chat
from tests.helpers import get_error, parse_time, wait_for_blocked_query


async def test_store_message_sent_during_deletion_is_refused(
    context, connect_socket, owner_client, customer_client, store, account
):
    owner_chat = await open_chat(connect_socket, owner_client, store, customer_client)

    async with begin_transaction(context) as transaction:
        await delete_personal_data(transaction, customer_client.user.id)
        send_task = asyncio.create_task(owner_chat.request_send("สวัสดีค่ะคุณมะลิ"))
        await wait_for_blocked_query(context.engine)

    assert (await send_task)["error"]["code"] == "not_found"
    assert await list_tables_containing(context, str(customer_client.user.id)) == ["users"]


async def test_uncommitted_first_booking_blocks_deletion(
    context, customer_client, branch, service, staff
):
    body = BookingCreate(
        requestId=uuid4(), branchId=branch["id"], serviceId=service["id"], start=parse_time("14:00")
    )

    async with begin_transaction(context) as transaction:
        await create_booking(transaction, customer_client.user, body)
        deletion_task = asyncio.create_task(customer_client.post("/me/deletion", json={}))
        await wait_for_blocked_query(context.engine)

    assert get_error(await deletion_task) == (409, "deletion_blocked")
