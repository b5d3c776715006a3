import asyncio
from datetime import timedelta

import pytest

from tests.booking_helpers import revoke_staff_role
from tests.helpers import get_error, sort_status_codes


@pytest.fixture
def invitations_url(store):
    return f"/stores/{store['id']}/invitations"


@pytest.fixture
async def invitation(owner_client, invitations_url):
    return await owner_client.post_json(invitations_url)


async def accept_invitation(client, code):
    return await client.post("/me/operated-stores", json={"code": code})


async def test_invitation_grants_staff_role(owner_client, other_client, store, invitation):
    await accept_invitation(other_client, invitation["code"])

    team = await owner_client.get_json(f"/stores/{store['id']}/team")
    roles = [(operator["name"], operator["role"]) for operator in team["operators"]]
    assert (roles, team["invitations"]) == ([("ใบเตย", "owner"), ("แพร", "staff")], [])


async def test_team_lists_unused_invitation(owner_client, store, invitation):
    team = await owner_client.get_json(f"/stores/{store['id']}/team")

    assert team["invitations"] == [invitation]


async def test_code_is_accepted_in_lower_case_with_separators(other_client, invitation):
    code = invitation["code"].lower()

    assert (await accept_invitation(other_client, f" {code[:4]}-{code[4:]} ")).status_code == 201


async def test_code_is_accepted_for_one_of_two_simultaneous_users(
    customer_client, other_client, invitation
):
    responses = await asyncio.gather(
        accept_invitation(customer_client, invitation["code"]),
        accept_invitation(other_client, invitation["code"]),
    )

    assert sort_status_codes(responses) == [201, 422]


async def test_simultaneous_codes_grant_one_role(owner_client, other_client, invitations_url):
    invitations = await asyncio.gather(*(owner_client.post_json(invitations_url) for _ in range(4)))

    responses = await asyncio.gather(
        *(accept_invitation(other_client, invitation["code"]) for invitation in invitations)
    )

    assert sort_status_codes(responses) == [201, 409, 409, 409]


async def test_code_expires_after_seven_days(other_client, invitation, clock):
    clock.advance_time(timedelta(days=7))

    response = await accept_invitation(other_client, invitation["code"])

    assert get_error(response) == (422, "invitation_invalid")


async def test_deleted_code_is_refused(owner_client, other_client, invitations_url, invitation):
    await owner_client.delete(f"{invitations_url}/{invitation['id']}")

    response = await accept_invitation(other_client, invitation["code"])

    assert get_error(response) == (422, "invitation_invalid")


async def test_operator_does_not_consume_code(owner_client, other_client, invitation):
    response = await accept_invitation(owner_client, invitation["code"])

    assert get_error(response) == (409, "already_operator")
    assert (await accept_invitation(other_client, invitation["code"])).status_code == 201


@pytest.mark.parametrize(("elapsed_days", "expected_status_code"), [(6, 409), (7, 201)])
async def test_limit_counts_unexpired_invitations(
    owner_client,
    invitations_url,
    invitation,
    clock,
    monkeypatch,
    elapsed_days,
    expected_status_code,
):
    monkeypatch.setattr("tamnat.stores.service.MAX_CATALOG_SIZE", 1)
    clock.advance_time(timedelta(days=elapsed_days))

    assert (await owner_client.post(invitations_url)).status_code == expected_status_code


@pytest.mark.parametrize(("method", "path"), [("POST", "invitations"), ("GET", "team")])
async def test_staff_role_cannot_manage_team(staff_client, store, method, path):
    response = await staff_client.request(method, f"/stores/{store['id']}/{path}")

    assert get_error(response) == (403, "forbidden")


async def test_staff_role_cannot_revoke(factory, owner_client, staff_client, store):
    colleague_client = await factory.create_staff_client(owner_client, store)

    response = await revoke_staff_role(staff_client, store, colleague_client)

    assert get_error(response) == (403, "forbidden")


async def test_revoked_user_operates_no_store(owner_client, staff_client, store):
    await revoke_staff_role(owner_client, store, staff_client)

    assert await staff_client.get_json("/me/operated-stores") == []


async def test_revocation_emits_team_update(owner_client, staff_client, store, connect_socket):
    socket = await connect_socket(staff_client.token)

    await revoke_staff_role(owner_client, store, staff_client)

    assert await socket.wait_for_event("team:update") == {"storeId": store["id"]}


async def test_owner_role_cannot_be_revoked(owner_client, store):
    response = await revoke_staff_role(owner_client, store, owner_client)

    assert get_error(response) == (404, "not_found")
