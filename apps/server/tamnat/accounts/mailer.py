"""The production `Mailer`."""

import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from tamnat.config import ProductionSettings
from tamnat.errors import AppError, ErrorCode, InvalidInputError, UpstreamError


class SmtpMailer:
    def __init__(self, settings: ProductionSettings) -> None:
        self.settings = settings

    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        settings = self.settings
        mail = EmailMessage()
        mail["From"] = settings.smtp_sender
        mail["To"] = recipient
        mail["Subject"] = subject
        mail["Date"] = formatdate()
        mail["Message-ID"] = make_msgid(domain=mail["From"].addresses[0].domain)
        mail.set_content(body, cte="base64")
        try:
            # The timeout of aiosmtplib applies to each command, not to the whole delivery.
            async with asyncio.timeout(settings.upstream_timeout_seconds):
                await aiosmtplib.send(
                    mail,
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=settings.smtp_password.get_secret_value(),
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                    timeout=settings.upstream_timeout_seconds,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise convert_smtp_error(error) from error


def convert_smtp_error(error: Exception) -> AppError:
    # A 4xx reply, such as greylisting, is temporary.
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused) and error.recipients[0].code >= 500:
        message = "the SMTP server refused the recipient"
        return InvalidInputError(ErrorCode.MAIL_RECIPIENT_REFUSED, message)
    message = f"SMTP delivery failed with {type(error).__name__}"
    return UpstreamError(ErrorCode.MAIL_UNAVAILABLE, message)
