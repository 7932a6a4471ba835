"""Outgoing e-mail."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib
import structlog

from clasp.errors import UnavailableError
from clasp.settings import Settings

logger = structlog.get_logger()

SMTP_TIMEOUT_SECONDS = 10


async def send_mail(settings: Settings, *, recipient: str, subject: str, body: str) -> None:
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(body)
    try:
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The exception's text can contain the recipient's address.
        logger.error("mail_delivery_failed", error_type=type(error).__name__)
        raise UnavailableError("mail_unavailable", "The e-mail could not be sent.") from None
