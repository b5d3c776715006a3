import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from tamnat.accounts.mailer import SmtpMailer


class RecordingHandler:
    def __init__(self):
        self.mails = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.mails.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
async def received_mails(production_settings):
    handler = RecordingHandler()
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(handler, hostname="test"), "127.0.0.1", 0)
    production_settings.smtp_port = server.sockets[0].getsockname()[1]
    yield handler.mails
    server.close()


async def test_mail_arrives_with_thai_text_intact(production_settings, received_mails):
    mailer = SmtpMailer(production_settings)

    await mailer.send_mail(recipient="mali@example.com", subject="รหัสของคุณ", body="รหัส 123456")

    [mail] = received_mails
    assert (mail["To"], mail["Subject"]) == ("mali@example.com", "รหัสของคุณ")
    assert mail.get_content().strip() == "รหัส 123456"
