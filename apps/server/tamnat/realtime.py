"""The Socket.IO server and its room names."""

from uuid import UUID

from socketio import AsyncRedisManager, AsyncServer

from tamnat.config import Settings

# A response waits for its events to be published, so an unresponsive Redis must fail fast.
REDIS_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 1}


def create_socket_server(settings: Settings) -> AsyncServer:
    # React Native sends the server's own address as the WebSocket's Origin.
    origins = [settings.public_url, *settings.cors_origins]
    client_manager = None
    if settings.redis_url:
        client_manager = AsyncRedisManager(settings.redis_url, redis_options=REDIS_OPTIONS)
    return AsyncServer(
        async_mode="asgi",
        transports=["websocket"],
        cors_allowed_origins="*" if "*" in origins else origins,
        client_manager=client_manager,
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_slots_room(branch_id: UUID) -> str:
    return f"slots:{branch_id}"
