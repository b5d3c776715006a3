"""Everything that outlives a request."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from socketio import AsyncServer
from sqlalchemy.ext.asyncio import AsyncEngine

from tamnat.adapters import LineClient, Mailer, MediaStorage, PushService
from tamnat.clock import Clock
from tamnat.config import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    engine: AsyncEngine
    socket_server: AsyncServer
    clock: Clock
    mailer: Mailer
    line_client: LineClient
    push_service: PushService
    media_storage: MediaStorage

    @property
    def secret_key(self) -> str:
        return self.settings.secret_key.get_secret_value()


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
