"""The production `Mailer`."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from tamnat.config import ProductionSettings
from tamnat.errors import ErrorCode, InvalidInputError, UpstreamError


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
        except aiosmtplib.SMTPRecipientsRefused as error:
            message = "the SMTP server refused the recipient"
            raise InvalidInputError(ErrorCode.MAIL_RECIPIENT_REFUSED, message) from error
        except (aiosmtplib.SMTPException, OSError) as error:
            message = f"SMTP delivery failed with {type(error).__name__}"
            raise UpstreamError(ErrorCode.MAIL_UNAVAILABLE, message) from error
