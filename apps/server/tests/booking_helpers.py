"""Requests that tests of bookings, the queue and the schedule share."""

from uuid import uuid4

from tests.helpers import parse_time


async def request_action(client, booking, action, **body):
    return await client.post(f"/bookings/{booking['id']}/{action}", json=body)


async def run_action(client, booking, action, **body):
    """Like `request_action`, but fails on an error response and returns the JSON."""
    return await client.post_json(f"/bookings/{booking['id']}/{action}", **body)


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


def list_pushes(context, client, kind):
    return [
        push
        for user_id, push in context.push_service.pushes
        if user_id == client.user.id and push["kind"] == kind
    ]


def list_push_titles(context, client, kind):
    return [push["title"] for push in list_pushes(context, client, kind)]
