from dataclasses import dataclass
from uuid import uuid4

from tests.helpers import WAIT_TIMEOUT_SECONDS, ApiClient, SocketClient


@dataclass
class ChatClient:
    """One user's view of one conversation."""

    client: ApiClient
    socket: SocketClient
    store_id: str
    customer_id: str

    @property
    def url(self):
        return f"/conversations/{self.store_id}/{self.customer_id}"

    async def request_send(self, text=None, **fields):
        """Returns the acknowledgement of `message:send`."""
        payload = {
            "requestId": str(uuid4()),
            "storeId": self.store_id,
            "customerId": self.customer_id,
            "text": text,
        }
        return await self.socket.call(
            "message:send", payload | fields, timeout=WAIT_TIMEOUT_SECONDS
        )

    async def send_message(self, text=None, **fields):
        """Like `request_send`, but fails on an error and returns the message."""
        acknowledgement = await self.request_send(text, **fields)
        assert "data" in acknowledgement, acknowledgement
        return acknowledgement["data"]

    async def send_messages(self, *texts):
        return [await self.send_message(text) for text in texts]

    async def send_file(self, content, file_name):
        response = await self.client.upload_file(content, "chat", file_name)
        return (await self.send_message(fileKey=response.json()["key"]))["file"]

    async def list_messages(self, **params):
        return await self.client.get_json(f"{self.url}/messages", **params)

    async def list_texts(self, **params):
        return [message["text"] for message in (await self.list_messages(**params))["items"]]

    async def mark_read(self, message):
        await self.client.post_json(f"{self.url}/read", lastMessageId=message["id"])


async def open_chat(connect_socket, client, store, customer_client):
    socket = await connect_socket(client.token)
    return ChatClient(client, socket, store["id"], str(customer_client.user.id))
