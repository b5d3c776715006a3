"""Reads a user's inbox and recorded pushes."""


async def list_notification_titles(client):
    """Newest first."""
    return [item["title"] for item in (await client.get_json("/me/notifications"))["items"]]


def list_pushes(context, client, kind):
    return [
        push
        for user_id, push in context.push_service.pushes
        if user_id == client.user.id and push["kind"] == kind
    ]


def list_push_titles(context, client, kind):
    return [push["title"] for push in list_pushes(context, client, kind)]
