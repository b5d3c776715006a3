import pytest

from tests.booking_helpers import request_action, revoke_staff_role, run_action
from tests.factories import create_store
from tests.helpers import get_error

BOOKING_ROUTE_PREFIX = "/bookings/{booking_id}"


@pytest.fixture
async def other_owner_client(other_client):
    await create_store(other_client)
    return other_client


@pytest.fixture
async def revoked_client(owner_client, staff_client, store):
    await revoke_staff_role(owner_client, store, staff_client)
    return staff_client


@pytest.fixture
async def other_customer_client(other_client, create_booking):
    await create_booking(other_client, "10:00")
    return other_client


@pytest.fixture(params=["other_owner_client", "revoked_client", "other_customer_client"])
def unauthorized_client(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def collect_booking_route_errors(app, booking):
    """Returns a function that requests every route of `booking`, and collects the errors."""

    async def send_requests(client):
        return {
            get_error(await client.request(method, path.format(booking_id=booking["id"]), json={}))
            for path, operations in app.openapi()["paths"].items()
            if path.startswith(BOOKING_ROUTE_PREFIX)
            for method in operations
        }

    return send_requests


async def test_booking_is_not_found_on_any_route(unauthorized_client, collect_booking_route_errors):
    assert await collect_booking_route_errors(unauthorized_client) == {(404, "not_found")}


async def test_every_booking_route_requires_sign_in(anonymous_client, collect_booking_route_errors):
    assert await collect_booking_route_errors(anonymous_client) == {(401, "unauthenticated")}


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "queue"), ("GET", "schedule"), ("GET", "conflicts"), ("POST", "bookings")],
)
async def test_branch_bookings_are_forbidden(unauthorized_client, branch, method, path):
    url = f"/branches/{branch['id']}/{path}"

    assert get_error(await unauthorized_client.request(method, url, json={})) == (403, "forbidden")


@pytest.mark.parametrize("action", ["check-in", "call", "mark-no-show", "move", "cancel-by-store"])
async def test_customer_cannot_run_operator_action(customer_client, booking, action):
    assert get_error(await request_action(customer_client, booking, action)) == (404, "not_found")


@pytest.mark.parametrize("action", ["cancel", "reschedule", "prepay"])
async def test_operator_cannot_run_customer_action(owner_client, booking, action):
    assert get_error(await request_action(owner_client, booking, action)) == (404, "not_found")


async def test_branch_subscriber_receives_no_booking_event(
    unauthorized_client, customer_client, branch, booking, connect_socket
):
    socket = await connect_socket(unauthorized_client.token)
    await socket.call("slots:subscribe", {"branchId": branch["id"]})

    await run_action(customer_client, booking, "cancel")

    assert len(await socket.list_received_payloads("slots:update")) == 1
    assert await socket.list_received_payloads("queue:update") == []
    assert await socket.list_received_payloads("notification:new") == []


async def test_open_socket_receives_nothing_after_revocation(
    owner_client, staff_client, customer_client, store, create_booking, connect_socket
):
    socket = await connect_socket(staff_client.token)
    await revoke_staff_role(owner_client, store, staff_client)

    await create_booking(customer_client)

    assert await socket.list_received_payloads("queue:update") == []
    assert await socket.list_received_payloads("notification:new") == []
