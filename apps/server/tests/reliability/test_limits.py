"""Each limit's error names it. Counted limits are exceeded by simultaneous requests."""

import asyncio
import json
from collections import Counter
from io import BytesIO

import pytest
from PIL import Image

from tamnat.media.limits import MEGABYTE
from tests.factories import create_staff
from tests.helpers import get_error
from tests.reliability.clients import REQUEST_TIMEOUT_SECONDS, generate_email, request_code
from tests.reliability.dataset import build_booking_body, build_message_payload


def count_errors(responses):
    return Counter(
        (response.status_code, response.json()["message"])
        for response in responses
        if response.is_error
    )


async def send_headers_only(server, target, content_type, size_bytes):
    """Returns the status code and the message of a reply that arrives before any of the body."""
    reader, writer = await asyncio.open_connection("127.0.0.1", server.port)
    writer.write(
        f"POST {target} HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\n"
        f"Content-Type: {content_type}\r\nContent-Length: {size_bytes}\r\n\r\n".encode()
    )
    response = await asyncio.wait_for(reader.read(), REQUEST_TIMEOUT_SECONDS)
    writer.close()
    head, body = response.split(b"\r\n\r\n")
    return int(head.split()[1]), json.loads(body)["message"]


async def generate_chunks(size_bytes):
    yield b" " * size_bytes


@pytest.mark.parametrize(
    ("target", "content_type", "limit_megabytes"),
    [
        ("/auth/email/codes", "application/json", 1),
        ("/media?purpose=slip", "multipart/form-data; boundary=b", 5),
        ("/media?purpose=chat", "multipart/form-data; boundary=b", 20),
        ("/media?purpose=photo", "multipart/form-data; boundary=b", 20),
    ],
)
async def test_oversize_body_is_refused_unread(server, target, content_type, limit_megabytes):
    size_bytes = limit_megabytes * MEGABYTE + 20_000

    reply = await send_headers_only(server, target, content_type, size_bytes)

    assert reply == (413, f"the size limit is {limit_megabytes} MB")


async def test_oversize_body_without_content_length_is_refused(anonymous_client):
    content = generate_chunks(MEGABYTE + 1)

    response = await anonymous_client.post("/auth/email/codes", content=content)

    assert get_error(response) == (413, "body_too_large")


async def test_page_size_above_one_hundred_is_refused(anonymous_client):
    response = await anonymous_client.get("/discovery/branches", params={"limit": 101})

    message = "query.limit: Input should be less than or equal to 100"
    assert count_errors([response]) == {(422, message): 1}


async def test_image_above_fifty_megapixels_is_refused(customer_client):
    buffer = BytesIO()
    Image.new("1", (10_000, 5_001)).save(buffer, "PNG")

    response = await customer_client.upload_file(buffer.getvalue())

    assert count_errors([response]) == {(413, "the limit is 50 megapixels, got 10000x5001"): 1}


async def test_chat_text_above_maximum_length_is_refused(customer_client, store, open_socket):
    socket = await open_socket(customer_client)
    payload = build_message_payload(customer_client, store, "ก" * 2001)

    reply = await socket.call("message:send", payload)

    assert reply["error"]["message"] == "text: String should have at most 2000 characters"


async def test_email_receives_one_code_a_minute(anonymous_client):
    email = generate_email()

    responses = await asyncio.gather(*(request_code(anonymous_client, email) for _ in range(4)))

    assert count_errors(responses) == {(429, "the limit is 1 code a minute per email"): 3}


async def request_code_in_past(client, database, email):
    response = await request_code(client, email)
    query = "UPDATE email_codes SET created_at = created_at - interval '1 minute' WHERE email = %s"
    database.execute(query, [email])
    return response


async def test_email_receives_five_codes_an_hour(anonymous_client, database):
    email = generate_email()

    responses = [await request_code_in_past(anonymous_client, database, email) for _ in range(6)]

    assert count_errors(responses) == {(429, "the limit is 5 codes an hour per email"): 1}


async def test_forwarded_ip_address_is_limited_to_sixty_codes_an_hour(anonymous_client):
    requests = (request_code(anonymous_client, generate_email()) for _ in range(63))

    responses = await asyncio.gather(*requests)

    assert count_errors(responses) == {(429, "the limit is 60 codes an hour per IP address"): 3}


async def test_uploads_above_hourly_limit_are_refused(customer_client):
    requests = (customer_client.upload_file(b"text", "chat") for _ in range(123))

    responses = await asyncio.gather(*requests)

    assert count_errors(responses) == {(429, "the limit is 120 uploads an hour per user"): 3}


async def test_messages_above_sixty_a_minute_are_refused(customer_client, store, open_socket):
    socket = await open_socket(customer_client)
    payloads = [build_message_payload(customer_client, store, "สวัสดี") for _ in range(63)]

    replies = await asyncio.gather(*(socket.call("message:send", payload) for payload in payloads))

    messages = [reply["error"]["message"] for reply in replies if "error" in reply]
    assert messages == ["the limit is 60 messages a minute per user"] * 3


async def test_active_bookings_above_ten_are_refused(
    owner_client, customer_client, branch, service
):
    await asyncio.gather(*(create_staff(owner_client, branch, service) for _ in range(11)))
    bodies = [build_booking_body(branch, service) for _ in range(13)]

    responses = await asyncio.gather(
        *(customer_client.post("/bookings", json=body) for body in bodies)
    )

    message = "the limit is 10 active bookings per customer and store"
    assert count_errors(responses) == {(422, message): 3}
