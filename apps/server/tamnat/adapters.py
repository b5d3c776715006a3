"""The interfaces whose implementations an entry point hands to `create_app`."""

from dataclasses import dataclass, field
from pathlib import Path
from typing import Any, Protocol
from uuid import UUID


class Mailer(Protocol):
    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None: ...


@dataclass(frozen=True)
class LineIdentity:
    """A user whom LINE has verified. `access_token` is never stored."""

    line_id: str
    display_name: str | None
    channel_id: str
    access_token: str = field(repr=False)


class LineClient(Protocol):
    def build_authorization_url(
        self, *, state: str, nonce: str, code_challenge: str, disable_auto_login: bool
    ) -> str: ...

    async def exchange_code(self, *, code: str, code_verifier: str, nonce: str) -> LineIdentity: ...

    async def verify_liff_token(self, *, id_token: str, access_token: str) -> LineIdentity: ...

    async def deauthorize_user(self, identity: LineIdentity) -> None: ...


class PushService(Protocol):
    async def send_push(self, user_id: UUID, notification: dict[str, Any]) -> None: ...


class MediaStorage(Protocol):
    async def save_file(self, name: str, content: bytes) -> None: ...

    async def delete_file(self, name: str) -> None: ...

    def get_path(self, name: str) -> Path: ...
