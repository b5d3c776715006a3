from urllib.parse import unquote

import pytest

from tamnat.media.limits import MEGABYTE
from tests.helpers import encode_image


async def test_recipient_downloads_file_with_thai_name(customer_chat, owner_client, owner_chat):
    await customer_chat.send_file(b"%PDF-1.7", "ใบรับรอง แพทย์.pdf")
    file = (await owner_chat.socket.wait_for_event("message:new"))["file"]

    response = await owner_client.get(file["url"])

    assert (file["fileName"], file["mime"]) == ("ใบรับรอง แพทย์.pdf", "application/pdf")
    assert unquote(response.headers["Content-Disposition"]).endswith("utf-8''ใบรับรอง แพทย์.pdf")
    assert response.content == b"%PDF-1.7"


async def test_image_is_served_inline_as_jpeg(customer_chat, owner_client):
    file = await customer_chat.send_file(encode_image("PNG"), "แบบผม.png")

    response = await owner_client.get(file["thumbnailUrl"])

    assert response.headers["Content-Type"] == "image/jpeg"
    assert unquote(response.headers["Content-Disposition"]) == "inline; filename*=utf-8''แบบผม.jpg"


@pytest.mark.parametrize(
    ("content", "file_name"),
    [
        (b"<html><script>alert(1)</script></html>", "page.html"),
        (b'<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>', "logo.svg"),
        (b"<html><script>alert(1)</script></html>", "photo.jpg"),
    ],
    ids=["html", "svg", "html_named_jpg"],
)
async def test_markup_is_served_as_binary_attachment(
    customer_chat, owner_client, content, file_name
):
    file = await customer_chat.send_file(content, file_name)

    headers = (await owner_client.get(file["url"])).headers

    assert file["thumbnailUrl"] is None
    assert headers["Content-Type"] == "application/octet-stream"
    assert headers["Content-Disposition"] == f'attachment; filename="{file_name}"'
    assert headers["X-Content-Type-Options"] == "nosniff"


async def test_file_of_twenty_megabytes_is_sent(customer_chat):
    file = await customer_chat.send_file(bytes(20 * MEGABYTE), "video.mp4")

    assert file["sizeBytes"] == 20_971_520


@pytest.mark.parametrize(
    ("content", "expected_kind"), [(encode_image(), "image"), (b"a", "file")], ids=["image", "file"]
)
async def test_chat_list_names_attachment_kind(customer_chat, content, expected_kind):
    await customer_chat.send_file(content, "ไฟล์")

    [conversation] = (await customer_chat.client.get_json("/me/conversations"))["items"]

    assert (conversation["lastKind"], conversation["lastText"]) == (expected_kind, None)


async def test_repeated_file_message_returns_first_message(customer_client, customer_chat):
    file_key = (await customer_client.upload_file(b"a", "chat")).json()["key"]
    message = await customer_chat.send_message(fileKey=file_key)

    repeat = await customer_chat.send_message(fileKey=file_key, requestId=message["requestId"])

    assert repeat == message


async def test_upload_of_another_user_cannot_be_sent(customer_chat, other_client):
    file_key = (await other_client.upload_file(b"a", "chat")).json()["key"]

    acknowledgement = await customer_chat.request_send(fileKey=file_key)

    assert acknowledgement["error"]["code"] == "media_unavailable"
