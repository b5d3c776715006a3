import pytest

from tests.helpers import get_error
from tests.reliability.clients import generate_email, request_code, start_line_sign_in

FAULTS = ["down", "slow"]


async def submit_credentials(client, credentials):
    return await client.post("/auth/line/sessions", json=credentials)


@pytest.mark.parametrize("fault", FAULTS)
async def test_smtp_fault_is_retryable_at_once(anonymous_client, smtp_server, fault):
    email = generate_email()

    async with smtp_server.inject_fault(fault):
        failed_response = await request_code(anonymous_client, email)
    retry_response = await request_code(anonymous_client, email)

    assert get_error(failed_response) == (503, "mail_unavailable")
    assert retry_response.status_code == 204


@pytest.mark.parametrize(
    ("smtp_reply", "expected_error"),
    [
        ("450 Greylisted", (503, "mail_unavailable")),
        ("550 No such user", (422, "mail_recipient_refused")),
    ],
)
async def test_only_permanent_smtp_refusal_is_client_error(
    anonymous_client, smtp_server, smtp_reply, expected_error
):
    email = generate_email()
    smtp_server.refusals_by_recipient[email] = smtp_reply

    assert get_error(await request_code(anonymous_client, email)) == expected_error


@pytest.mark.parametrize("fault", FAULTS)
async def test_line_fault_is_retryable_with_same_code(anonymous_client, line_server, fault):
    credentials = await start_line_sign_in(anonymous_client)

    async with line_server.inject_fault(fault):
        failed_response = await submit_credentials(anonymous_client, credentials)
    retry_response = await submit_credentials(anonymous_client, credentials)

    assert get_error(failed_response) == (503, "line_unavailable")
    assert retry_response.status_code == 201
