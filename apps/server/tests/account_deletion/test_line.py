from unittest.mock import AsyncMock

from dev.logins import derive_line_id
from tamnat.errors import ErrorCode, UpstreamError
from tests.account_deletion.helpers import list_tables_containing
from tests.helpers import get_error

LINE_ID = derive_line_id("customer")


async def request_deletion(client, credentials):
    return await client.post("/me/deletion", json={"lineCredentials": credentials})


async def test_liff_credentials_deauthorize_line(context, line_user_client, line_credentials):
    response = await request_deletion(line_user_client, line_credentials)

    assert (response.status_code, context.line_client.deauthorized_line_ids) == (204, [LINE_ID])


async def test_authorization_code_deauthorizes_line(context, line_user_client):
    authorization = await line_user_client.post_json(
        "/auth/line/authorizations", returnUrl="tamnat://line-callback"
    )

    response = await request_deletion(line_user_client, authorization | {"code": "customer"})

    assert (response.status_code, context.line_client.deauthorized_line_ids) == (204, [LINE_ID])


async def test_line_id_remains_in_no_table(context, line_user_client, line_credentials):
    assert await list_tables_containing(context, LINE_ID) == ["users"]

    await request_deletion(line_user_client, line_credentials)

    assert await list_tables_containing(context, LINE_ID) == []


async def test_next_sign_in_creates_new_account(
    anonymous_client, line_user_client, line_credentials
):
    await request_deletion(line_user_client, line_credentials)

    session = await anonymous_client.post_json("/auth/line/sessions", **line_credentials)

    assert session["user"]["id"] != str(line_user_client.user.id)


async def test_line_account_requires_credentials(line_user_client):
    assert get_error(await request_deletion(line_user_client, None)) == (422, "validation_failed")


async def test_credentials_of_another_user_are_refused(context, line_user_client, line_credentials):
    response = await request_deletion(line_user_client, line_credentials | {"idToken": "owner"})

    assert get_error(response) == (403, "line_account_mismatch")
    assert context.line_client.deauthorized_line_ids == []


async def test_blocked_deletion_does_not_deauthorize(
    context, line_user_client, line_credentials, create_booking
):
    await create_booking(line_user_client)

    response = await request_deletion(line_user_client, line_credentials)

    assert (response.status_code, context.line_client.deauthorized_line_ids) == (409, [])


async def test_line_outage_keeps_account(monkeypatch, context, line_user_client, line_credentials):
    error = UpstreamError(ErrorCode.LINE_UNAVAILABLE, "LINE answered 500")
    monkeypatch.setattr(context.line_client, "deauthorize_user", AsyncMock(side_effect=error))

    response = await request_deletion(line_user_client, line_credentials)

    assert get_error(response) == (503, "line_unavailable")
    assert (await line_user_client.get_json("/me"))["name"] == "มะลิ"


async def test_booking_made_during_line_call_blocks_deletion(
    monkeypatch, context, line_user_client, line_credentials, create_booking
):
    monkeypatch.setattr(
        context.line_client, "deauthorize_user", lambda _identity: create_booking(line_user_client)
    )

    response = await request_deletion(line_user_client, line_credentials)

    assert get_error(response) == (409, "deletion_blocked")
