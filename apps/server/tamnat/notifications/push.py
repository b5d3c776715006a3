"""The production `PushService`. There is no push vendor, so it reaches open apps only."""

from typing import Any
from uuid import UUID

from socketio import AsyncServer

from tamnat.realtime import get_user_room


class SocketPushService:
    def __init__(self, socket_server: AsyncServer) -> None:
        self.socket_server = socket_server

    async def send_push(self, user_id: UUID, notification: dict[str, Any]) -> None:
        await self.socket_server.emit("notification:new", notification, to=get_user_room(user_id))
