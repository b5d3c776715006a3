import re

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.factories import BRANCH_BODY
from tests.helpers import get_error
from tests.reliability import mocks
from tests.reliability.clients import build_client, generate_email, request_code, start_line_sign_in
from tests.reliability.database_faults import reject_rows
from tests.reliability.dataset import build_message_payload, upload_slip

CHAT_TEXT = "private-chat-text"
POSITION = {"lat": 13.712345, "lng": 100.598765}


@pytest.fixture
def read_log(server):
    """Returns a function that reads what the server has logged since this fixture ran."""
    offset = len(server.read_log())
    return lambda: server.read_log()[offset:]


def list_logged_values(log, values):
    return [value for value in values if str(value) in log]


async def test_request_is_logged_without_query_string(anonymous_client, read_log):
    await anonymous_client.get_json("/discovery/branches", **POSITION)

    assert re.search(r"INFO tamnat.requests: GET /discovery/branches 200 \d+ms\n", read_log())
    assert list_logged_values(read_log(), POSITION.values()) == []


async def test_unknown_path_is_not_logged(anonymous_client, read_log):
    await anonymous_client.get("/private-path")

    assert "GET - 404" in read_log()


async def test_signed_url_is_not_logged(customer_client, read_log):
    slip = await upload_slip(customer_client)

    response = await customer_client.get(slip["url"])

    assert "GET /media/{key}/{variant} 200" in read_log()
    assert list_logged_values(read_log(), [slip["key"], response.url.params["signature"]]) == []


async def test_email_sign_in_logs_no_credential(read_log, factory, smtp_server, open_socket):
    client = await factory.create_client()
    await open_socket(client)

    email, code = smtp_server.codes_by_recipient.popitem()
    assert list_logged_values(read_log(), [email, code, client.token]) == []


async def test_line_sign_in_logs_no_credential(anonymous_client, read_log):
    credentials = await start_line_sign_in(anonymous_client)

    await anonymous_client.get("/auth/line/callback", params=credentials)
    session = await anonymous_client.post_json("/auth/line/sessions", **credentials)

    line_secrets = [mocks.LINE_ACCESS_TOKEN, mocks.LINE_ID_TOKEN, mocks.LINE_CHANNEL_SECRET]
    secrets = [*credentials.values(), *line_secrets, session["token"]]
    assert list_logged_values(read_log(), secrets) == []


async def test_refused_socket_logs_no_token(server, open_socket, read_log):
    with pytest.raises(SocketConnectionError):
        await open_socket(build_client(server, "private-token"))

    assert "private-token" not in read_log()


async def test_sent_message_is_not_logged(customer_client, store, open_socket, read_log):
    socket = await open_socket(customer_client)

    await socket.call("message:send", build_message_payload(customer_client, store, CHAT_TEXT))

    assert CHAT_TEXT not in read_log()


async def test_failed_socket_handler_logs_cause_without_chat_text(
    customer_client, store, open_socket, database, read_log
):
    socket = await open_socket(customer_client)
    payload = build_message_payload(customer_client, store, CHAT_TEXT)

    with reject_rows(database, "messages", "text", CHAT_TEXT):
        reply = await socket.call("message:send", payload)

    assert reply["error"]["code"] == "internal_error"
    assert "psycopg.errors.CheckViolation: fault" in read_log()
    assert list_logged_values(read_log(), [CHAT_TEXT, customer_client.token]) == []


@pytest.fixture
async def failed_response(read_log, owner_client, store, database):
    url, headers = f"/stores/{store['id']}/branches", {"Origin": "https://app.example.com"}
    with reject_rows(database, "branches", "store_id", store["id"]):
        return await owner_client.post(url, json=BRANCH_BODY | POSITION, headers=headers)


@pytest.mark.usefixtures("failed_response")
def test_failed_request_logs_traceback_without_coordinates(owner_client, read_log):
    assert "in create_branch" in read_log()
    assert list_logged_values(read_log(), [*POSITION.values(), owner_client.token]) == []


def test_failed_request_returns_error_that_browser_can_read(failed_response):
    assert get_error(failed_response) == (500, "internal_error")
    assert failed_response.headers["Access-Control-Allow-Origin"] == "https://app.example.com"


async def test_smtp_failure_is_logged_without_recipient(anonymous_client, smtp_server, read_log):
    email = generate_email()
    smtp_server.refusals_by_recipient[email] = f"450 {email} is greylisted"

    await request_code(anonymous_client, email)

    assert "SMTP delivery failed with SMTPRecipientsRefused" in read_log()
    assert email not in read_log()
