"""Requests that change bookings, availability and roles."""

from uuid import uuid4

from tests.helpers import parse_success, parse_time, post_with_request_id


async def request_action(client, booking, action, **fields):
    return await post_with_request_id(client, f"/bookings/{booking['id']}/{action}", **fields)


async def run_action(client, booking, action, **fields):
    """Like `request_action`, but fails on an error response and returns the JSON."""
    return parse_success(await request_action(client, booking, action, **fields))


async def get_booking(client, booking):
    return await client.get_json(f"/bookings/{booking['id']}")


async def request_operator_booking(client, branch, service, **fields):
    """Without `fields`, adds a guest's walk-in."""
    body = {"requestId": uuid4(), "serviceId": service["id"], "start": None, "guestName": "สมชาย"}
    return await client.post(f"/branches/{branch['id']}/bookings", json=body | fields)


async def create_time_off(client, staff, start_time, end_time):
    url = f"/branches/{staff['branchId']}/staff/{staff['id']}/time-off"
    return await client.post_json(url, start=parse_time(start_time), end=parse_time(end_time))


async def request_closed_dates(client, branch, dates, *, is_closed=True):
    body = {"dates": dates, "isClosed": is_closed}
    return await client.patch(f"/branches/{branch['id']}/closed-dates", json=body)


async def revoke_staff_role(owner_client, store, staff_client):
    return await owner_client.delete(f"/stores/{store['id']}/team/{staff_client.user.id}")
