from tests.account_deletion.helpers import close_store, list_stored_variants, list_tables_containing
from tests.chat.helpers import open_chat
from tests.factories import update_branch, update_staff
from tests.helpers import encode_image
from tests.money_helpers import save_payment_settings, serve_booking

PROFILE = {"name": "สมศรี ใจดี", "phone": "0834567890"}


async def test_former_owner_remains_in_no_table(context, owner_client, store, branch, booking):
    await save_payment_settings(
        owner_client, store, bankAccountName="สมศรี ใจดี", promptpayId="0834567890"
    )
    await owner_client.put("/me", json=PROFILE)
    await update_branch(owner_client, branch, phone="0834567890")
    await serve_booking(owner_client, booking, counterSatang=50_000)
    await close_store(owner_client, store)

    await owner_client.post_json("/me/deletion")

    assert await list_tables_containing(context, "สมศรี") == []
    assert await list_tables_containing(context, "834567890") == []


async def test_former_staff_name_remains_in_no_table(
    context, connect_socket, staff_client, customer_client, store, booking
):
    await staff_client.put("/me", json=PROFILE)
    await serve_booking(staff_client, booking, counterSatang=50_000)
    staff_chat = await open_chat(connect_socket, staff_client, store, customer_client)
    await staff_chat.send_message("ขอบคุณค่ะ")

    await staff_client.post_json("/me/deletion")

    assert await list_tables_containing(context, "สมศรี") == []


async def test_deleted_staff_is_removed_from_team(owner_client, staff_client, store):
    await staff_client.post_json("/me/deletion")

    team = await owner_client.get_json(f"/stores/{store['id']}/team")
    assert [operator["role"] for operator in team["operators"]] == ["owner"]


async def test_customer_keeps_file_from_deleted_staff(
    connect_socket, staff_client, customer_client, store, booking
):
    staff_chat = await open_chat(connect_socket, staff_client, store, customer_client)
    await staff_chat.send_file(b"%PDF-1.7", "ราคา.pdf")

    await staff_client.post_json("/me/deletion")

    [message] = (await customer_client.get_json(f"{staff_chat.url}/messages"))["items"]
    assert message["senderName"] is None
    assert (await customer_client.get(message["file"]["url"])).content == b"%PDF-1.7"


async def test_store_keeps_photo_uploaded_by_deleted_staff(context, staff_client, staff):
    photo = (await staff_client.upload_file(encode_image())).json()
    await update_staff(staff_client, staff, photoKeys=[photo["key"]])

    await staff_client.post_json("/me/deletion")

    assert list_stored_variants(context, photo["key"]) == [".original", ".thumbnail"]


async def test_ledger_keeps_topup_approved_by_deleted_staff(staff_client, account, pending_topup):
    await account.request_approval(pending_topup, staff_client)

    await staff_client.post_json("/me/deletion")

    [entry] = await account.list_items("wallet-entries")
    assert (entry["status"], entry["operatorName"]) == ("approved", None)
