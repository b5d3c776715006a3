"""Adapters that replace the clock, SMTP and push in development and tests."""

import logging
import re
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from tamnat.adapters import PushService

logger = logging.getLogger("dev")


class ManualClock:
    """Returns a constant time until it is set or advanced."""

    def __init__(self, time: datetime) -> None:
        self.set_time(time)

    def get_time(self) -> datetime:
        return self.time

    def set_time(self, time: datetime) -> None:
        self.time = time.astimezone(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self.time += duration


class LoggingMailer:
    def __init__(self) -> None:
        self.bodies_by_recipient: dict[str, str] = {}

    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        self.bodies_by_recipient[recipient] = body
        logger.info("Sign-in code for %s: %s", recipient, self.get_latest_code(recipient))

    def get_latest_code(self, recipient: str) -> str:
        codes: list[str] = re.findall("[0-9]{6}", self.bodies_by_recipient[recipient])
        return codes[0]


class LoggingPushService:
    """Logs and records each push, then passes it to `delegate`."""

    def __init__(self, delegate: PushService) -> None:
        self.delegate = delegate
        self.pushes: list[tuple[UUID, dict[str, Any]]] = []

    async def send_push(self, user_id: UUID, notification: dict[str, Any]) -> None:
        logger.info("Push to user %s: %s", user_id, notification["title"])
        self.pushes.append((user_id, notification))
        await self.delegate.send_push(user_id, notification)
