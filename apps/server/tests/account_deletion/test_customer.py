import pytest

from tests.account_deletion.helpers import (
    list_stored_variants,
    list_tables_containing,
)
from tests.chat.helpers import open_chat
from tests.helpers import TEST_DATE, encode_image, get_error, wait_until
from tests.money_helpers import serve_booking


@pytest.fixture
async def chat_files(connect_socket, owner_client, customer_client, store):
    """An image from the customer and a document from the store."""
    customer_chat = await open_chat(connect_socket, customer_client, store, customer_client)
    owner_chat = await open_chat(connect_socket, owner_client, store, customer_client)
    image = await customer_chat.send_file(encode_image(), "มะลิ.jpg")
    document = await owner_chat.send_file(b"%PDF-1.7", "ใบเสร็จคุณมะลิ.pdf")
    await customer_chat.send_message(f"มะลิ 0812345678 {customer_client.user.email}")
    return image, document


@pytest.fixture
async def booking_history(owner_client, customer_client, store, approved_topup, create_booking):
    """A booking that the store cancelled, and one that it completed, with a review and a reply."""
    cancelled_booking = await create_booking(customer_client)
    await owner_client.post_json(
        f"/bookings/{cancelled_booking['id']}/cancel-by-store", reason="คุณมะลิโทรมายกเลิก"
    )
    booking = await create_booking(customer_client)
    await serve_booking(
        owner_client,
        booking,
        finalPriceSatang=40_000,
        priceReason="ส่วนลดคุณมะลิ",
        counterSatang=30_000,
    )
    review = await customer_client.post_json(
        f"/bookings/{booking['id']}/review", stars=5, text="มะลิชอบมาก"
    )
    reply_url = f"/stores/{store['id']}/reviews/{review['id']}/reply"
    (await owner_client.put(reply_url, json={"text": "ขอบคุณคุณมะลิค่ะ"})).raise_for_status()


@pytest.fixture
async def history(owner_client, customer_client, store, account, chat_files, booking_history):
    """Has the customer's details wherever text can be typed, and leaves no blocker."""
    email = customer_client.user.email
    note_url = f"{account.customer_url}/note"
    await customer_client.post_json("/auth/email/codes", email=email)
    (await customer_client.put(f"/me/favourites/{store['id']}")).raise_for_status()
    (await owner_client.put(note_url, json={"note": "คุณมะลิแพ้น้ำยา"})).raise_for_status()
    (await account.request_points_adjustment(10, reason=f"วันเกิดคุณมะลิ {email}")).raise_for_status()
    (await account.request_payout(20_000, 20_000, note="มะลิ 0812345678")).raise_for_status()


async def get_reports(owner_client, store):
    url = f"/stores/{store['id']}/reports"
    return [
        await owner_client.get_json(f"{url}/{name}", firstDate=TEST_DATE, lastDate=TEST_DATE)
        for name in ("overview", "sales", "wallet-statement")
    ]


@pytest.mark.parametrize("value", ["มะลิ", "812345678"], ids=["name", "phone"])
async def test_profile_value_remains_in_no_table(context, customer_client, history, value):
    assert "messages" in await list_tables_containing(context, value)

    await customer_client.post_json("/me/deletion")

    assert await list_tables_containing(context, value) == []


async def test_email_remains_in_no_table(context, customer_client, history):
    await customer_client.post_json("/me/deletion")

    assert await list_tables_containing(context, customer_client.user.email) == []


async def test_only_store_records_refer_to_deleted_user(context, customer_client, history):
    await customer_client.post_json("/me/deletion")

    assert await list_tables_containing(context, str(customer_client.user.id)) == [
        "bookings",
        "memberships",
        "points_entries",
        "reviews",
        "users",
        "wallet_entries",
        "wallets",
    ]


async def test_store_totals_are_unchanged(owner_client, customer_client, store, history):
    expected_reports = await get_reports(owner_client, store)

    await customer_client.post_json("/me/deletion")

    assert await get_reports(owner_client, store) == expected_reports


async def test_review_stays_without_name(anonymous_client, customer_client, store, history):
    await customer_client.post_json("/me/deletion")

    [review] = (await anonymous_client.get_json(f"/stores/{store['id']}/reviews"))["items"]
    assert (review["authorName"], review["stars"]) == (None, 5)
    assert (review["text"], review["reply"]) == ("***ชอบมาก", "ขอบคุณคุณ***ค่ะ")


@pytest.mark.parametrize("value", ["081-234-5678", "+66 81 234 5678", "MALI (มะลิ) *+"])
async def test_ledger_note_is_redacted_as_typed(
    context, customer_client, account, approved_topup, value
):
    await customer_client.put("/me", json={"name": "Mali (มะลิ) *+", "phone": "0812345678"})
    await account.request_payout(30_000, 30_000, note=f"โอนคืน {value} แล้ว")

    await customer_client.post_json("/me/deletion")

    assert await list_tables_containing(context, "โอนคืน *** แล้ว") == ["wallet_entries"]


async def test_chat_files_of_both_sides_are_deleted(context, customer_client, chat_files):
    image, document = chat_files

    await customer_client.post_json("/me/deletion")

    assert list_stored_variants(context, image["key"]) == []
    assert list_stored_variants(context, document["key"]) == []


async def test_signed_url_of_deleted_file_is_not_found(owner_client, customer_client, chat_files):
    await customer_client.post_json("/me/deletion")

    assert get_error(await owner_client.get(chat_files[0]["url"])) == (404, "not_found")


async def test_slip_is_deleted(context, customer_client, approved_topup, history):
    await customer_client.post_json("/me/deletion")

    assert list_stored_variants(context, approved_topup["slip"]["key"]) == []


async def test_unattached_upload_is_deleted(context, customer_client):
    upload = (await customer_client.upload_file(encode_image())).json()

    await customer_client.post_json("/me/deletion")

    assert list_stored_variants(context, upload["key"]) == []


async def test_chat_of_another_customer_is_kept(
    context, connect_socket, customer_client, other_client, store, chat_files
):
    other_chat = await open_chat(connect_socket, other_client, store, other_client)
    image = await other_chat.send_file(encode_image(), "แบบผม.jpg")

    await customer_client.post_json("/me/deletion")

    assert len((await other_chat.list_messages())["items"]) == 1
    assert list_stored_variants(context, image["key"]) == [".original", ".thumbnail"]


async def test_deletion_revokes_token(customer_client):
    await customer_client.post_json("/me/deletion")

    assert get_error(await customer_client.get("/me")) == (401, "unauthenticated")


async def test_deletion_closes_sockets_of_every_session(
    anonymous_client, connect_socket, line_user_client, line_credentials
):
    second_session = await anonymous_client.post_json("/auth/line/sessions", **line_credentials)
    first_socket = await connect_socket(line_user_client.token)
    second_socket = await connect_socket(second_session["token"])

    await line_user_client.post_json("/me/deletion", lineCredentials=line_credentials)

    await wait_until(lambda: not first_socket.connected and not second_socket.connected)
    assert (first_socket.namespaces, second_socket.namespaces) == ({}, {})
