import asyncio
from uuid import UUID, uuid4

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tamnat.account_deletion.service import delete_personal_data
from tamnat.account_deletion.store_closure import close_store
from tamnat.accounts.sessions import create_session
from tamnat.bookings.creation import create_booking
from tamnat.bookings.schemas import BookingCreate
from tamnat.stores.models import Branch
from tamnat.transaction import begin_transaction
from tests.account_deletion.helpers import list_tables_containing
from tests.chat.helpers import open_chat
from tests.factories import STORE_BODY
from tests.helpers import get_error, parse_time, wait_for_blocked_query
from tests.money_helpers import request_payment_settings


@pytest.fixture
def send_during_deletion(context, customer_client):
    """Returns a function that starts a request before the customer's deletion commits."""

    async def send_request(request):
        async with begin_transaction(context) as transaction:
            await delete_personal_data(transaction, customer_client.user.id)
            request_task = asyncio.create_task(request)
            await wait_for_blocked_query(context.engine)
        return await request_task

    return send_request


@pytest.fixture
def send_during_closure(context, store):
    """Returns a function that starts a request before the store's closure commits."""

    async def send_request(request):
        async with begin_transaction(context) as transaction:
            await close_store(transaction, UUID(store["id"]))
            request_task = asyncio.create_task(request)
            await wait_for_blocked_query(context.engine)
        return await request_task

    return send_request


async def test_handshake_during_deletion_is_refused_without_server_error(
    connect_socket, customer_client, send_during_deletion, caplog
):
    with pytest.raises(SocketConnectionError):
        await send_during_deletion(connect_socket(customer_client.token))

    assert "IntegrityError" not in caplog.text


async def test_store_message_sent_during_deletion_is_refused(
    context, connect_socket, owner_client, customer_client, store, account, send_during_deletion
):
    owner_chat = await open_chat(connect_socket, owner_client, store, customer_client)

    acknowledgement = await send_during_deletion(owner_chat.request_send("สวัสดีค่ะคุณมะลิ"))

    assert acknowledgement["error"]["code"] == "not_found"
    assert await list_tables_containing(context, str(customer_client.user.id)) == ["users"]


async def test_booking_during_deletion_is_refused(
    customer_client, request_booking, send_during_deletion
):
    response = await send_during_deletion(request_booking(customer_client))

    assert get_error(response) == (401, "unauthenticated")


async def test_store_creation_during_deletion_is_refused(customer_client, send_during_deletion):
    response = await send_during_deletion(customer_client.post("/stores", json=STORE_BODY))

    assert get_error(response) == (401, "unauthenticated")


async def test_upload_during_deletion_is_refused(customer_client, send_during_deletion):
    response = await send_during_deletion(customer_client.upload_file(b"text", "chat"))

    assert get_error(response) == (401, "unauthenticated")


async def test_profile_update_during_deletion_is_not_stored(
    context, customer_client, send_during_deletion
):
    profile = {"name": "มะลิวัลย์", "phone": "0812345678"}

    await send_during_deletion(customer_client.put("/me", json=profile))

    assert await list_tables_containing(context, "มะลิวัลย์") == []


async def test_session_created_after_deletion_is_refused(context, customer_client):
    await customer_client.post_json("/me/deletion")
    async with begin_transaction(context) as transaction:
        token = create_session(transaction, customer_client.user).token

    response = await customer_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "unauthenticated")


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


async def test_deletion_waits_for_authenticated_booking_request(
    context, customer_client, branch, request_booking
):
    async with begin_transaction(context) as transaction:
        await transaction.lock_row(Branch, UUID(branch["id"]))
        booking_task = asyncio.create_task(request_booking(customer_client))
        await wait_for_blocked_query(context.engine)
        deletion_task = asyncio.create_task(customer_client.post("/me/deletion", json={}))
        await wait_for_blocked_query(context.engine, query_count=2)

    assert (await booking_task).status_code == 201
    assert get_error(await deletion_task) == (409, "deletion_blocked")


async def test_branch_update_during_closure_is_refused(owner_client, branch, send_during_closure):
    response = await send_during_closure(owner_client.put(f"/branches/{branch['id']}", json=branch))

    assert get_error(response) == (409, "store_closed")


async def test_bank_details_saved_during_closure_are_refused(
    owner_client, store, send_during_closure
):
    response = await send_during_closure(request_payment_settings(owner_client, store))

    assert get_error(response) == (409, "store_closed")
