import asyncio
from datetime import timedelta

import pytest
from sqlmodel import select

from tamnat.accounts.models import EmailCode
from tamnat.errors import ErrorCode, UpstreamError
from tamnat.transaction import begin_transaction
from tests.helpers import get_error, sort_status_codes

EMAIL = "mali@example.com"


async def request_code(client, email=EMAIL):
    return await client.post("/auth/email/codes", json={"email": email})


async def submit_code(client, code, email=EMAIL):
    return await client.post("/auth/email/sessions", json={"email": email, "code": code})


async def submit_wrong_codes(client, count):
    return await asyncio.gather(*(submit_code(client, "wrong") for _ in range(count)))


async def request_codes_each_minute(client, clock, count):
    for _ in range(count):
        await request_code(client)
        clock.advance_time(timedelta(minutes=1))


@pytest.fixture
async def code(anonymous_client, context):
    await request_code(anonymous_client)
    return context.mailer.get_latest_code(EMAIL)


async def test_code_signs_in_new_user(anonymous_client, code):
    user = (await submit_code(anonymous_client, code)).json()["user"]

    assert (user["email"], user["isProfileComplete"]) == (EMAIL, False)


async def test_address_ignores_case_and_spaces(anonymous_client, code):
    response = await submit_code(anonymous_client, code, " Mali@Example.com ")

    assert response.json()["user"]["email"] == EMAIL


async def test_address_with_mime_encoded_word_is_refused(anonymous_client):
    response = await request_code(anonymous_client, "=?utf-8?q?mali?=@example.com")

    assert get_error(response) == (422, "validation_failed")


async def test_code_accepts_thai_digits(anonymous_client, code):
    thai_code = code.translate(str.maketrans("0123456789", "๐๑๒๓๔๕๖๗๘๙"))

    assert (await submit_code(anonymous_client, thai_code)).status_code == 201


async def test_code_is_single_use(anonymous_client, code):
    await submit_code(anonymous_client, code)

    assert get_error(await submit_code(anonymous_client, code)) == (422, "code_expired")


async def test_code_expires_after_ten_minutes(anonymous_client, clock, code):
    clock.advance_time(timedelta(minutes=10))

    assert get_error(await submit_code(anonymous_client, code)) == (422, "code_expired")


async def test_fifth_attempt_can_succeed(anonymous_client, code):
    await submit_wrong_codes(anonymous_client, 4)

    assert (await submit_code(anonymous_client, code)).status_code == 201


async def test_sixth_attempt_is_refused(anonymous_client, code):
    await submit_wrong_codes(anonymous_client, 5)

    assert get_error(await submit_code(anonymous_client, code)) == (429, "code_attempts_exceeded")


async def test_code_is_stored_as_hash(context, code):
    async with begin_transaction(context) as transaction:
        code_hash = await transaction.session.scalar(select(EmailCode.code_hash))

    assert len(bytes.fromhex(code_hash)) == 32


async def test_simultaneous_requests_send_one_code(anonymous_client):
    responses = await asyncio.gather(*(request_code(anonymous_client) for _ in range(3)))

    assert sort_status_codes(responses) == [204, 429, 429]


async def test_sixth_code_in_an_hour_is_refused(anonymous_client, clock):
    await request_codes_each_minute(anonymous_client, clock, 5)

    assert get_error(await request_code(anonymous_client)) == (429, "code_rate_limited")


async def test_sixty_first_code_from_one_ip_address_is_refused(anonymous_client):
    emails = [f"user{index}@example.com" for index in range(60)]
    await asyncio.gather(*(request_code(anonymous_client, email) for email in emails))

    assert get_error(await request_code(anonymous_client)) == (429, "code_rate_limited")


async def test_unsent_code_that_was_guessed_at_counts_toward_limit(
    anonymous_client, context, monkeypatch
):
    async def fail_after_guess(**_mail):
        await submit_code(anonymous_client, "wrong")
        raise UpstreamError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed")

    monkeypatch.setattr(context.mailer, "send_mail", fail_after_guess)
    await request_code(anonymous_client)

    assert get_error(await request_code(anonymous_client)) == (429, "code_resend_too_soon")
